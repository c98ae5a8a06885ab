import type { Batch } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors, radius, space, tones } from '@/lib/theme';
import { Announcement, AppText, Figure, FigureCard } from '@/shared/components';
import { batchStrings } from '../batch-strings';
import { progressStrings } from '../progress-strings';
import { endedUndone, wasNotNeeded } from '../rules/progress';
import { wordAsker } from '../rules/wording';
import { BatchPill } from './BatchPill';

export function BatchSummaryCard({ batch }: { batch: Batch }): ReactElement {
  const { t, locale, format } = useStrings(progressStrings);
  const { pending, results, shed, hold } = batch;
  const notNeeded = results.filter(wasNotNeeded).length;
  const total = batch.total - notNeeded;
  const undone = results.filter(endedUndone).length;
  const done = total - undone - pending;
  const headline = t('doneOf', { done, total });
  const notes = [
    notNeeded > 0 && t('notNeeded', { count: notNeeded }),
    shed?.unknownPowerCount &&
      batchStrings[locale]('loadUnknown', { count: shed.unknownPowerCount }),
    hold?.reason === 'manual' &&
      !batch.restoredBy &&
      t(hold.until ? 'askedUntil' : 'askedUntilWoken', { when: format.dateTime(hold.until) }),
  ].filter(Boolean);
  return (
    <FigureCard style={styles.card}>
      {pending === 0 && <Announcement message={headline} />}
      <View style={styles.head}>
        <View style={styles.words}>
          <AppText variant="figure">{headline}</AppText>
          <AppText variant="caption" muted>
            {`${format.dateTime(batch.createdAt)} · ${wordAsker(batch, locale)}`}
          </AppText>
        </View>
        <BatchPill batch={batch} finishedTone={undone > 0 ? 'warning' : 'good'} />
      </View>
      <View
        role="progressbar"
        aria-label={headline}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={total - pending}
        style={styles.track}
      >
        <View style={{ flexGrow: done, backgroundColor: tones.good.text }} />
        <View style={{ flexGrow: undone, backgroundColor: tones.danger.text }} />
        <View style={{ flexGrow: pending }} />
      </View>
      {shed && done > 0 && (
        <Figure
          {...format.powerSum({ ...shed, estimatedPowerW: shed.estimatedPowerW ?? 0 })}
          label={batchStrings[locale]('loadShed')}
        />
      )}
      {notes.length > 0 && (
        <AppText variant="caption" muted>
          {notes.join(' ')}
        </AppText>
      )}
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  words: { flexShrink: 1 },
  track: {
    height: 10,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
});
