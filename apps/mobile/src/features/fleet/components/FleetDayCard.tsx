import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors, radius, shadows, space } from '@/lib/theme';
import { AppText, FigureCard, Tappable } from '@/shared/components';
import { useFleet } from '@/stores/fleet';
import { useDay } from '../hooks/use-history';
import { measureFormats, seriesOf, wordRange, type Measure } from '../rules/series';
import { fleetStrings } from '../strings';
import { DayCurve } from './DayCurve';

const measures: Measure[] = ['hashrateThs', 'tempC', 'powerW'];

interface CellProps {
  measure: Measure;
  selected: boolean;
  onPress: () => void;
}

function TotalCell({ measure, selected, onPress }: CellProps): ReactElement {
  const { t, format } = useStrings(fleetStrings);
  const total = useFleet((fleet) => fleet.totals?.[measure === 'tempC' ? 'avgTempC' : measure]);
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.cell, selected && styles.selected]}
    >
      <AppText variant="caption" muted={!selected} centered>
        {t(measure)}
      </AppText>
      <AppText variant="strong" tabular centered>
        {format[measureFormats[measure]](total).text}
      </AppText>
    </Tappable>
  );
}

export function FleetDayCard(): ReactElement {
  const { t, locale } = useStrings(fleetStrings);
  const [shown, setShown] = useState<Measure>('hashrateThs');
  const { data, error } = useDay();
  const series = data && seriesOf(data, shown);
  const absence = data ? t('noReadings') : error ? t('historyFailed') : '';
  return (
    <FigureCard style={styles.card}>
      <View style={styles.caption}>
        <AppText variant="label">{t('lastDay')}</AppText>
        <AppText variant="caption" muted tabular>
          {series ? wordRange(series, shown, locale) : absence}
        </AppText>
      </View>
      <DayCurve spots={series?.spots ?? []} />
      <View role="radiogroup" style={styles.cells}>
        {measures.map((measure) => (
          <TotalCell
            key={measure}
            measure={measure}
            selected={measure === shown}
            onPress={() => setShown(measure)}
          />
        ))}
      </View>
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.xs },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
  },
  cells: { flexDirection: 'row', gap: space.sm },
  cell: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.cell,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, boxShadow: shadows.accent },
});
