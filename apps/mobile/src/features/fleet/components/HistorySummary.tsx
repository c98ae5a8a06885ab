import type { ReadingHistory } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { artColors, colors, radius, space } from '@/lib/theme';
import { AppText, Figure } from '@/shared/components';
import { historyStrings } from '../history-strings';

type Shares = NonNullable<ReadingHistory['timeShares']>;

const shareColors: [keyof Shares, string][] = [
  ['hashing', artColors.running],
  ['idle', artColors.faulty],
  ['asleep', artColors.hibernating],
  ['unseen', colors.outline],
];

function TimeShares({ shares }: { shares: Shares }): ReactElement {
  const { t, format } = useStrings(historyStrings);
  const shown = shareColors.filter(([name]) => name !== 'idle' || shares.idle > 0);
  return (
    <>
      <View aria-hidden style={styles.bar}>
        {shown.map(([name, backgroundColor]) => (
          <View key={name} style={{ width: `${shares[name] * 100}%`, backgroundColor }} />
        ))}
      </View>
      <View style={styles.line}>
        {shown.map(([name, backgroundColor]) => (
          <View key={name} style={styles.share}>
            <View style={[styles.dot, { backgroundColor }]} />
            <AppText variant="caption" tabular>
              {`${t(name)} ${format.number(shares[name] * 100, 1)}%`}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

export function HistorySummary({ history }: { history: ReadingHistory }): ReactElement {
  const { t, format } = useStrings(historyStrings);
  const { energyKwh, estimatedEnergyKwh, isEnergyIncomplete: isIncomplete, timeShares } = history;
  const isEstimate = estimatedEnergyKwh > 0;
  const kwh = isEstimate ? (energyKwh ?? 0) + estimatedEnergyKwh : energyKwh;
  const notes = [isEstimate && t('estimated'), isIncomplete && t('incomplete')].filter(Boolean);
  return (
    <View style={styles.summary}>
      <View style={[styles.line, styles.figures]}>
        <Figure {...format.hashrate(history.meanHashrateThs)} label={t('meanHashrate')} />
        <View style={styles.energy}>
          <Figure {...format.energy(kwh, { isEstimate, isIncomplete })} label={t('energy')} />
        </View>
      </View>
      {notes.length > 0 && (
        <AppText variant="caption" muted>
          {notes.join(' ')}
        </AppText>
      )}
      {timeShares && <TimeShares shares={timeShares} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: space.sm,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  figures: { columnGap: space.xl },
  energy: { flexShrink: 1 },
  bar: { flexDirection: 'row', height: 8, borderRadius: radius.pill, overflow: 'hidden' },
  share: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
