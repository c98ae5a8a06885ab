import { useNavigation } from '@react-navigation/native';
import { alertMessage, alertTitles, type MachineAlert } from '@rigdeck/contract';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { sizes, space } from '@/lib/theme';
import { showErrorToast } from '@/lib/toast';
import { AppText, Card, IconTile, Pill, RoundButton, Tappable } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { useFleet } from '@/stores/fleet';
import { stateOf } from '../rules/feed';
import { acknowledgeOne } from '../services/alerts';
import { alertStrings } from '../strings';
import { alertIcons } from './alert-icons';
import { SwipeToAcknowledge } from './SwipeToAcknowledge';

const severityTones = { critical: 'danger', warning: 'warning' } as const;

export function AlertRow({ alert }: { alert: MachineAlert }): ReactElement {
  const { t, locale, format } = useStrings(alertStrings);
  const navigation = useNavigation();
  const online = useOnline();
  const { id, type, machineId, severity, createdAt } = alert;
  const machine = useFleet(({ machines }) => machines.get(machineId)?.name) ?? alert.machineName;
  const title = alertTitles[type][locale];
  const state = stateOf(alert);
  const tone = state === 'active' ? severityTones[severity] : 'neutral';
  const acknowledge = (): void => void acknowledgeOne(id).catch(showErrorToast);
  // A browser takes the end of a swipe for a click.
  const [moving, setMoving] = useRecyclingState(false, [id]);
  const open = (): void => {
    if (!moving) navigation.navigate('MachineDetail', { machineId });
  };

  return (
    <SwipeToAcknowledge
      alertId={id}
      enabled={online && state === 'active'}
      onSwipe={acknowledge}
      onMoving={setMoving}
    >
      <Card role="listitem" style={styles.card}>
        <Tappable style={styles.content} onPress={open}>
          <View style={[styles.head, state === 'active' && styles.besideButton]}>
            <IconTile name={alertIcons[type]} tone={tone} />
            <View style={styles.names}>
              <AppText variant="heading">{title}</AppText>
              <AppText muted>{machine}</AppText>
            </View>
          </View>
          <AppText muted={state !== 'active'}>{alertMessage(alert, locale)}</AppText>
          <View style={styles.facts}>
            <Pill label={t(severity)} tone={tone} />
            <AppText variant="label" muted={state !== 'active'}>
              {t(state)}
            </AppText>
            <AppText variant="caption" muted tabular style={styles.time}>
              {format.dateTime(createdAt)}
            </AppText>
          </View>
        </Tappable>
        {state === 'active' && (
          <View style={styles.button}>
            <RoundButton
              icon="checkmark"
              label={t('acknowledgeNamed', { title, machine })}
              disabled={!online}
              onPress={acknowledge}
            />
          </View>
        )}
      </Card>
    </SwipeToAcknowledge>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { gap: space.sm + 2, padding: space.lg },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  besideButton: { paddingRight: sizes.target + space.sm },
  names: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  time: { marginLeft: 'auto' },
  button: { position: 'absolute', top: space.lg, right: space.lg },
});
