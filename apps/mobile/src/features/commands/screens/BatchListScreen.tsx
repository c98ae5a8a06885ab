import { useNavigation } from '@react-navigation/native';
import type { BatchSummary } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { EmptyState, GroupRow, LiveList, Page, QueryView, TopBar } from '@/shared/components';
import { BatchPill } from '../components/BatchPill';
import { CardRow } from '../components/CardRow';
import { OlderButton } from '../components/OlderButton';
import { useBatchList } from '../hooks/use-batches';
import { progressStrings } from '../progress-strings';
import { wordBatch } from '../rules/batches';
import { nameOfOrder, orderIcons } from '../rules/orders';
import { wordAsker } from '../rules/wording';

function BatchRow({ batch }: { batch: BatchSummary }): ReactElement {
  const { t, locale, format } = useStrings(progressStrings);
  const navigation = useNavigation();
  return (
    <GroupRow
      icon={batch.restores ? 'arrow-undo' : orderIcons[nameOfOrder(batch)]}
      title={t('batchOf', { order: wordBatch(batch, locale), count: batch.total })}
      subtitle={`${format.dateTime(batch.createdAt)} · ${wordAsker(batch, locale)}`}
      value={batch.pending > 0 || batch.restoredBy ? <BatchPill batch={batch} /> : undefined}
      onPress={() => navigation.navigate('BatchProgress', { batchId: batch.id })}
    />
  );
}

export function BatchListScreen(): ReactElement {
  const { t } = useStrings(progressStrings);
  const query = useBatchList();
  return (
    <Page header={<TopBar title={t('batches')} />}>
      <QueryView query={query}>
        {(batches) =>
          batches.length === 0 ? (
            <EmptyState
              icon="albums-outline"
              title={t('noBatches')}
              message={t('noBatchesMessage')}
            />
          ) : (
            <LiveList
              data={batches}
              keyExtractor={({ id }) => id}
              contentContainerStyle={styles.list}
              ListFooterComponent={<OlderButton query={query} />}
              renderItem={({ item, index }) => (
                <CardRow index={index} count={batches.length}>
                  <BatchRow batch={item} />
                </CardRow>
              )}
            />
          )
        }
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.edge, paddingTop: space.sm, paddingBottom: space.xl },
});
