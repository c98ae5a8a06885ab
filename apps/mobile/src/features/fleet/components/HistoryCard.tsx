import { historyRangeSchema, type HistoryRange } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppText, Card, Chip, QueryView } from '@/shared/components';
import { historyStrings } from '../history-strings';
import { useReadingHistory } from '../hooks/use-history';
import type { ChartLine, HistorySubject } from '../rules/series';
import { HistoryChart } from './HistoryChart';
import { HistorySummary } from './HistorySummary';

interface HistoryCardProps {
  subject: HistorySubject;
  lines: readonly ChartLine[];
}

export function HistoryCard({ subject, lines }: HistoryCardProps): ReactElement {
  const { t } = useStrings(historyStrings);
  const [range, setRange] = useState<HistoryRange>('24h');
  const query = useReadingHistory(subject, range);
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <AppText variant="section">{t('history')}</AppText>
        <View role="radiogroup" style={styles.ranges}>
          {historyRangeSchema.options.map((each) => (
            <Chip
              key={each}
              label={t(each)}
              selected={each === range}
              onPress={() => setRange(each)}
            />
          ))}
        </View>
      </View>
      <QueryView query={query}>
        {(history) =>
          history.points.length > 0 ? (
            <>
              <HistorySummary history={history} />
              <HistoryChart history={history} lines={lines} />
            </>
          ) : (
            <AppText muted>{t('noReadings')}</AppText>
          )
        }
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingTop: space.md },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  ranges: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
});
