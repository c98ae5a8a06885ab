import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  MinerDrawing,
  Page,
  RoundButton,
} from '@/shared/components';
import { usePull } from '@/shared/hooks/use-pull';
import { useCanSwitch, useFleet } from '@/stores/fleet';
import { useSelection } from '@/stores/selection';
import { ActiveAlertsLink } from '../components/ActiveAlertsLink';
import { FleetList } from '../components/FleetList';
import { FleetTitle, StaleBanner } from '../components/Freshness';
import { SelectionBar } from '../components/SelectionBar';
import { useIsCompact } from '../hooks/use-fleet-list';
import { useRefreshAll } from '../hooks/use-live-fleet';
import { fleetStrings } from '../strings';

function NoMachines({ add }: { add: Parameters<typeof RoundButton>[0] }): ReactElement {
  const { t } = useStrings(fleetStrings);
  const known = useFleet((fleet) => fleet.totals !== null);
  const failure = useFleet((fleet) => fleet.failure);
  const { refreshing, onRefresh } = usePull(useRefreshAll());
  if (!known) {
    return failure && !refreshing ? (
      <ErrorState error={failure} onRetry={onRefresh} />
    ) : (
      <LoadingState />
    );
  }
  return (
    <EmptyState
      art={<MinerDrawing size={180} />}
      title={t('noMachines')}
      message={t('noMachinesHint')}
      action={add}
    />
  );
}

export function DashboardScreen(): ReactElement {
  const { t } = useStrings(fleetStrings);
  const navigation = useNavigation();
  const canSwitch = useCanSwitch();
  const hasMachines = useFleet((fleet) => fleet.totals !== null && fleet.machines.size > 0);
  const selecting = useSelection((selection) => selection.selecting);
  const isCompact = useIsCompact();
  const add = {
    icon: 'add',
    label: t('addMachine'),
    disabled: !canSwitch,
    onPress: () => navigation.navigate('AddMachine'),
  } as const;
  const actions = (
    <View style={styles.actions}>
      {isCompact && <ActiveAlertsLink />}
      <RoundButton {...add} />
    </View>
  );
  return (
    <Page
      header={<FleetTitle action={hasMachines && actions} />}
      footer={selecting && <SelectionBar />}
    >
      <View style={styles.banner}>
        <StaleBanner />
      </View>
      {hasMachines ? <FleetList /> : <NoMachines add={add} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: { maxWidth: '62%', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  banner: { paddingHorizontal: space.edge },
});
