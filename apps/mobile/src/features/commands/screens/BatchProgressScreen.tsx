import type { Batch, BatchResult } from '@rigdeck/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import type { RouteProps } from '@/lib/routes';
import { space } from '@/lib/theme';
import { showErrorToast } from '@/lib/toast';
import {
  Button,
  Chip,
  EmptyState,
  LiveList,
  OfflineNotice,
  Page,
  QueryView,
  TopBar,
} from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { useFleet } from '@/stores/fleet';
import { batchStrings } from '../batch-strings';
import { BatchSheet } from '../components/BatchSheet';
import { BatchSummaryCard } from '../components/BatchSummaryCard';
import { CardRow } from '../components/CardRow';
import { ProgressLine } from '../components/ProgressLine';
import { useBatch } from '../hooks/use-batches';
import { nameOfOrder } from '../rules/orders';
import { endedUndone, isCancellable, isPending } from '../rules/progress';
import { wordProgress } from '../rules/wording';
import { stopBatch } from '../services/batches';
import { commandStrings } from '../strings';

const FILTERS = ['all', 'pending', 'notDone'] as const;

function ResultLine({ result }: { result: BatchResult }): ReactElement {
  const { t, locale } = useStrings(batchStrings);
  const name = useFleet((fleet) => fleet.machines.get(result.machineId)?.name);
  return (
    <ProgressLine still title={name ?? t('unknownMachine')} {...wordProgress(result, locale)} />
  );
}

function Results({ batch }: { batch: Batch }): ReactElement {
  const { t, format } = useStrings(batchStrings);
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
          <BatchSummaryCard
            batch={batch}
            done={results.length - groups.pending.length - groups.notDone.length}
          />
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

function BatchControls({
  batch,
  onRetried,
}: {
  batch: Batch;
  onRetried: (batchId: string) => void;
}): ReactElement {
  const { t } = useStrings(batchStrings);
  const online = useOnline();
  const [retrying, setRetrying] = useState(false);
  const stopping = useMutation({ mutationFn: stopBatch, onError: showErrorToast });
  const undoneIds = batch.results.filter(endedUndone).map(({ machineId }) => machineId);
  const stoppable = batch.results.some(isCancellable);
  return (
    <>
      {stoppable && (
        <Button
          compact
          variant="danger"
          icon="stop"
          label={t('stop')}
          busy={stopping.isPending}
          disabled={!online}
          onPress={() => stopping.mutate(batch.id)}
        />
      )}
      {undoneIds.length > 0 && (
        <Button
          variant={stoppable ? 'plain' : 'primary'}
          label={t('retryFailed', { count: undoneIds.length })}
          disabled={!online}
          onPress={() => setRetrying(true)}
        />
      )}
      {retrying && (
        <BatchSheet
          order={batch}
          machineIds={undoneIds}
          onStarted={onRetried}
          onClose={() => setRetrying(false)}
        />
      )}
    </>
  );
}

export function BatchProgressScreen({
  route,
  navigation,
}: RouteProps<'BatchProgress'>): ReactElement {
  const { t, locale } = useStrings(batchStrings);
  const query = useBatch(route.params.batchId);
  const batch = query.data;
  return (
    <Page
      header={<TopBar title={batch ? commandStrings[locale](nameOfOrder(batch)) : t('progress')} />}
      footer={
        batch && (
          <BatchControls
            batch={batch}
            onRetried={(batchId) => navigation.replace('BatchProgress', { batchId })}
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
