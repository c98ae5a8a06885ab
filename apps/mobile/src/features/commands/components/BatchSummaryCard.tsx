import type { Batch } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors, radius, space, tones } from '@/lib/theme';
import { AppText, FigureCard, Pill } from '@/shared/components';
import { batchStrings } from '../batch-strings';

export function BatchSummaryCard({ batch, done }: { batch: Batch; done: number }): ReactElement {
  const { t, format } = useStrings(batchStrings);
  const { pending, total } = batch;
  const undone = total - done - pending;
  const headline = t('doneOf', { done, total });
  return (
    <FigureCard style={styles.card}>
      <View style={styles.head}>
        <View style={styles.words}>
          <AppText variant="figure">{headline}</AppText>
          <AppText variant="caption" muted>
            {format.dateTime(batch.createdAt)}
          </AppText>
        </View>
        {pending > 0 ? (
          <Pill tone="info" label={t('underWay')} />
        ) : (
          <Pill tone={undone > 0 ? 'warning' : 'good'} label={t('finished')} />
        )}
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
