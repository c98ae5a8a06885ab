import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { Pill, Tappable } from '@/shared/components';
import { useFleet } from '@/stores/fleet';
import { fleetStrings } from '../strings';

export function ActiveAlertsLink(): ReactElement {
  const { t } = useStrings(fleetStrings);
  const navigation = useNavigation();
  const count = useFleet((fleet) => fleet.totals?.activeAlertCount ?? 0);
  const params = { show: count > 0 ? 'active' : 'all' } as const;
  return (
    <Tappable
      role="link"
      onPress={() => navigation.navigate('Tabs', { screen: 'Alerts', params })}
      style={styles.link}
    >
      <Pill tone={count > 0 ? 'danger' : 'neutral'} label={t('activeAlerts', { count })} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, maxWidth: '100%', alignSelf: 'flex-start', justifyContent: 'center' },
});
