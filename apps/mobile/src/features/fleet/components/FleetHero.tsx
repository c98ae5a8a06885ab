import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { Figure, MinerDrawing, Pill, Tappable } from '@/shared/components';
import { useFleet } from '@/stores/fleet';
import { fleetStrings } from '../strings';

export function FleetHero(): ReactElement {
  const { t, format } = useStrings(fleetStrings);
  const navigation = useNavigation();
  const hashrateThs = useFleet((fleet) => fleet.totals?.hashrateThs);
  const count = useFleet((fleet) => fleet.totals?.activeAlertCount ?? 0);
  const live = useFleet((fleet) => fleet.confirmed);
  const total = format.hashrate(hashrateThs);
  const caption = t(live ? 'totalHashrate' : 'lastTotalHashrate');
  const scaledUp = total.unit === 'PH/s' || total.unit === 'EH/s';
  return (
    <View style={styles.hero}>
      <View style={styles.words}>
        <Figure
          hero
          {...total}
          color={live ? colors.ink : colors.muted}
          label={scaledUp ? `${caption}: ${format.number(hashrateThs)}\u00a0TH/s` : caption}
        />
        <Tappable
          role="link"
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Alerts',
              params: { show: count > 0 ? 'active' : 'all' },
            })
          }
          style={styles.alerts}
        >
          <Pill tone={count > 0 ? 'danger' : 'neutral'} label={t('activeAlerts', { count })} />
        </Tappable>
      </View>
      <MinerDrawing size={116} standing={live ? 'online' : 'offline'} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  alerts: { alignSelf: 'flex-start', justifyContent: 'center' },
});
