import { useNavigation } from '@react-navigation/native';
import { alertMessage, displayNameOf, type MachineAlert } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAgents } from '@/features/binding/hooks/use-agents';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { Button } from '@/shared/components';
import { useCanSwitch, useFleet } from '@/stores/fleet';
import { selectOnly, stopSelecting } from '@/stores/selection';
import type { AlertListRow } from '../rules/folds';
import { alertStrings } from '../strings';
import { AlertCard } from './AlertCard';

const NAMED_IN_FOLD = 3;

/** From the fleet where it is known, so that a new name shows at once. */
function useMachineNames(alerts: MachineAlert[]): string {
  return useFleet(({ machines }) =>
    alerts
      .map(({ machineId, machineName }) => {
        const machine = machines.get(machineId);
        return machine ? displayNameOf(machine) : machineName;
      })
      .join(', '),
  );
}

export function AlertRow({ row }: { row: AlertListRow }): ReactElement {
  const { locale } = useStrings(alertStrings);
  const navigation = useNavigation();
  const [alert] = row.alerts;
  return (
    <AlertCard
      row={row}
      subject={useMachineNames(row.alerts)}
      message={alertMessage(alert, locale)}
      onPress={() => navigation.navigate('MachineDetail', { machineId: alert.machineId })}
    />
  );
}

interface AlertFoldRowProps {
  row: AlertListRow;
  isOpen: boolean;
  onToggle: () => void;
}

export function AlertFoldRow({ row, isOpen, onToggle }: AlertFoldRowProps): ReactElement {
  const { t } = useStrings(alertStrings);
  const navigation = useNavigation();
  const canSwitch = useCanSwitch();
  const agents = useAgents();
  const site = agents.length > 1 && agents.find(({ id }) => id === row.alerts[0].agentId)?.name;
  const byMachine = new Map(row.alerts.map((alert) => [alert.machineId, alert]));
  const names = useMachineNames([...byMachine.values()].slice(0, NAMED_IN_FOLD));
  const unnamed = byMachine.size - NAMED_IN_FOLD;
  const repeats =
    row.alerts.length > byMachine.size && t('alertCount', { count: row.alerts.length });
  const select = (): void => {
    // A selection that was begun for a pool profile would offer only that.
    stopSelecting();
    selectOnly(byMachine.keys());
    navigation.navigate('Tabs', { screen: 'Fleet' });
  };
  return (
    <AlertCard
      row={row}
      subject={[t('machineCount', { count: byMachine.size }), repeats, site]
        .filter(Boolean)
        .join(' · ')}
      message={unnamed > 0 ? t('andMore', { names, count: unnamed }) : names}
      onPress={onToggle}
    >
      <View style={styles.actions}>
        <Button
          compact
          variant="secondary"
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          label={t(isOpen ? 'closeFold' : 'openFold')}
          onPress={onToggle}
          style={styles.action}
        />
        <Button
          compact
          variant="secondary"
          icon="checkbox-outline"
          label={t('selectMachines')}
          disabled={!canSwitch}
          onPress={select}
          style={styles.action}
        />
      </View>
    </AlertCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
