import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors, space } from '@/lib/theme';
import { AppText, Icon, Tappable } from '@/shared/components';
import type { FleetListState } from '../hooks/use-fleet-list';
import { useReadingHistory } from '../hooks/use-history';
import { seriesOf, wordRange, type Measure } from '../rules/series';
import { fleetStrings } from '../strings';
import { DayCurve } from './DayCurve';

export interface FleetCurveProps {
  list: FleetListState;
  isHistoryOpen: boolean;
  onToggleHistory: () => void;
}

/** The last day of the fleet or the chosen site, whatever the list is filtered by. It opens the history. */
export function FleetCurve({
  list: { site, isFiltered },
  isHistoryOpen,
  onToggleHistory,
  measure,
  small,
}: FleetCurveProps & { measure: Measure; small?: boolean }): ReactElement {
  const { t, locale } = useStrings(fleetStrings);
  const { data, error } = useReadingHistory({ agentId: site?.id }, '24h');
  const series = data && seriesOf(data, measure);
  const absence = data ? t('noReadings') : error ? t('historyFailed') : '';
  return (
    <Tappable aria-expanded={isHistoryOpen} onPress={onToggleHistory}>
      <View style={[styles.caption, small && styles.atEnd]}>
        <View style={styles.title}>
          <AppText variant="label" style={styles.words}>
            {t(!isFiltered ? 'lastDay' : site ? 'lastDayOfSite' : 'lastDayOfFleet')}
          </AppText>
          <Icon
            name={isHistoryOpen ? 'chevron-up' : 'chevron-down'}
            size={14}
            color={colors.muted}
          />
        </View>
        {!small && (
          <AppText variant="caption" muted tabular>
            {series ? wordRange(series, measure, locale) : absence}
          </AppText>
        )}
      </View>
      <DayCurve spots={series?.spots ?? []} height={small ? 28 : 48} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
  },
  atEnd: { justifyContent: 'flex-end', paddingHorizontal: 0 },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs / 2 },
  words: { flexShrink: 1 },
});
