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
  return (
    <View style={styles.hero}>
      <View style={styles.words}>
        <Figure
          hero
          {...format.hashrate(hashrateThs)}
          color={live ? colors.ink : colors.muted}
          label={t(live ? 'totalHashrate' : 'lastTotalHashrate')}
        />
        <Tappable
          role="link"
          onPress={() => navigation.navigate('Tabs', { screen: 'Alerts' })}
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
