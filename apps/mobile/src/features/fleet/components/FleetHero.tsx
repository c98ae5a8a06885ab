import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import { Figure, MinerDrawing } from '@/shared/components';
import type { ShownTotals } from '../hooks/use-shown-totals';
import { fleetStrings } from '../strings';
import { ActiveAlertsLink } from './ActiveAlertsLink';

/** A total in PH/s or EH/s has its TH/s in the caption. */
export function TotalHashrate({
  totals,
  hero,
}: {
  totals: ShownTotals;
  hero?: boolean;
}): ReactElement {
  const { format } = useStrings(fleetStrings);
  const { hashrateThs, caption, isLive } = totals;
  const total = format.hashrate(hashrateThs);
  const scaledUp = total.unit === 'PH/s' || total.unit === 'EH/s';
  return (
    <Figure
      hero={hero}
      {...total}
      color={isLive ? colors.ink : colors.muted}
      label={scaledUp ? `${caption}: ${format.number(hashrateThs)}\u00a0TH/s` : caption}
    />
  );
}

export function FleetHero({ totals }: { totals: ShownTotals }): ReactElement {
  return (
    <View style={styles.hero}>
      <View style={styles.words}>
        <TotalHashrate hero totals={totals} />
        <ActiveAlertsLink />
      </View>
      <MinerDrawing size={116} standing={totals.isLive ? 'online' : 'offline'} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
