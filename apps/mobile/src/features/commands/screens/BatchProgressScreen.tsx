import { type Batch, type BatchResult, displayNameOf } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import type { RouteProps } from '@/lib/routes';
import { space } from '@/lib/theme';
import {
  Chip,
  EmptyState,
  LiveList,
  OfflineNotice,
  Page,
  QueryView,
  TopBar,
} from '@/shared/components';
import { useMachine } from '@/stores/fleet';
import { BatchControls } from '../components/BatchControls';
import { BatchSummaryCard } from '../components/BatchSummaryCard';
import { CardRow } from '../components/CardRow';
import { ProgressLine } from '../components/ProgressLine';
import { useBatch } from '../hooks/use-batches';
import { progressStrings } from '../progress-strings';
import { wordBatch } from '../rules/batches';
import { endedUndone, isPending } from '../rules/progress';
import { wordProgress } from '../rules/wording';

const FILTERS = ['all', 'pending', 'notDone'] as const;

function ResultLine({ result }: { result: BatchResult }): ReactElement {
  const { t, locale } = useStrings(progressStrings);
  const machine = useMachine(result.machineId);
  return (
    <ProgressLine
      still
      title={machine ? displayNameOf(machine) : t('unknownMachine')}
      {...wordProgress(result, locale)}
    />
  );
}

function Results({ batch }: { batch: Batch }): ReactElement {
  const { t, format } = useStrings(progressStrings);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const { results } = batch;
  const groups = {
    all: results,
    pending: results.filter(isPending),
    notDone: results.filter(endedUndone),
  };
  const shown = groups[filter];
  return (
    <LiveList
      data={shown}
      keyExtractor={({ machineId }) => machineId}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineNotice />
          <BatchSummaryCard batch={batch} />
          <View role="radiogroup" style={styles.filters}>
            {FILTERS.map((name) => (
              <Chip
                key={name}
                label={t(name)}
                count={format.number(groups[name].length)}
                selected={name === filter}
                onPress={() => setFilter(name)}
              />
            ))}
          </View>
        </View>
      }
      ListEmptyComponent={<EmptyState title={t('noneHere')} />}
      renderItem={({ item, index }) => (
        <CardRow index={index} count={shown.length}>
          <ResultLine result={item} />
        </CardRow>
      )}
    />
  );
}

export function BatchProgressScreen({
  route,
  navigation,
}: RouteProps<'BatchProgress'>): ReactElement {
  const { t, locale } = useStrings(progressStrings);
  const query = useBatch(route.params.batchId);
  const batch = query.data;
  return (
    <Page
      header={<TopBar title={batch ? wordBatch(batch, locale) : t('progress')} />}
      footer={
        batch && (
          <BatchControls
            batch={batch}
            onOpen={(batchId) => navigation.replace('BatchProgress', { batchId })}
          />
        )
      }
    >
      <QueryView query={query}>{(loaded) => <Results batch={loaded} />}</QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.edge, paddingVertical: space.sm },
  header: { gap: space.md, paddingBottom: space.md },
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
