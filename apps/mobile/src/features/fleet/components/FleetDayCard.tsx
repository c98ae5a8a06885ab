import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors, radius, shadows, space } from '@/lib/theme';
import { AppText, FigureCard, Tappable } from '@/shared/components';
import type { ShownTotals } from '../hooks/use-shown-totals';
import type { Measure } from '../rules/series';
import { fleetStrings } from '../strings';
import { FleetCurve, type FleetCurveProps } from './FleetCurve';
import { TotalHashrate } from './FleetHero';

const measures = ['hashrateThs', 'tempC', 'powerW'] as const;
/** Three share a small phone's line, unless the text is large. */
const CELL_WIDTH = 72;

type TotalsProps = FleetCurveProps & { totals: ShownTotals };

function LackingPower({ count }: { count: number }): ReactElement | null {
  const { t, format } = useStrings(fleetStrings);
  if (count === 0) return null;
  return (
    <AppText variant="caption" muted>
      {t('lackingPower', { count, shown: format.number(count) })}
    </AppText>
  );
}

export function FleetDayCard({ totals, ...curve }: TotalsProps): ReactElement {
  const { t, format } = useStrings(fleetStrings);
  const { fontScale } = useWindowDimensions();
  const [shown, setShown] = useState<Measure>('hashrateThs');
  const figures = {
    hashrateThs: format.hashrate(totals.hashrateThs),
    tempC: format.temperature(totals.avgTempC),
    powerW: format.powerSum(totals),
  };
  return (
    <FigureCard style={styles.card}>
      <FleetCurve {...curve} measure={shown} />
      <View role="radiogroup" style={styles.line}>
        {measures.map((measure) => (
          <Tappable
            key={measure}
            role="radio"
            aria-checked={measure === shown}
            onPress={() => setShown(measure)}
            style={[
              styles.cell,
              { flexBasis: CELL_WIDTH * fontScale },
              measure === shown && styles.selected,
            ]}
          >
            <AppText variant="caption" muted={measure !== shown} centered>
              {t(measure)}
            </AppText>
            <AppText variant="strong" tabular centered>
              {figures[measure].text}
            </AppText>
          </Tappable>
        ))}
      </View>
      <LackingPower count={totals.unknownPowerCount} />
    </FigureCard>
  );
}

/** The same figures in a third of the height. */
export function CompactDayCard({ totals, ...curve }: TotalsProps): ReactElement {
  const { t, format } = useStrings(fleetStrings);
  const figures = { tempC: format.temperature(totals.avgTempC), powerW: format.powerSum(totals) };
  return (
    <FigureCard style={styles.compact}>
      <View style={styles.line}>
        <View style={styles.hashrate}>
          <TotalHashrate totals={totals} />
        </View>
        <View style={styles.curve}>
          <FleetCurve {...curve} measure="hashrateThs" small />
        </View>
      </View>
      <View style={styles.others}>
        {(['tempC', 'powerW'] as const).map((measure) => (
          <AppText key={measure} variant="caption" muted>
            {`${t(measure)} `}
            <AppText variant="label" tabular>
              {figures[measure].text}
            </AppText>
          </AppText>
        ))}
      </View>
      <LackingPower count={totals.unknownPowerCount} />
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.xs },
  compact: { paddingVertical: space.sm, gap: space.xs / 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.cell,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, boxShadow: shadows.accent },
  hashrate: { flexShrink: 1, minWidth: '50%' },
  curve: { flexGrow: 1, flexBasis: 96 },
  others: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
