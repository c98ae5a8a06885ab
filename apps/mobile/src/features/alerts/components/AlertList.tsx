import type { AlertView, MachineAlert } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { EmptyState, ErrorState, LiveList, LoadingState } from '@/shared/components';
import { usePull } from '@/shared/hooks/use-pull';
import type { AlertFeed } from '../hooks/use-alert-feed';
import { alertStrings } from '../strings';
import { AlertRow } from './AlertRow';

const drawRow = ({ item }: { item: MachineAlert }): ReactElement => <AlertRow alert={item} />;
const idOf = ({ id }: MachineAlert): string => id;

interface AlertListProps extends AlertFeed {
  view: AlertView;
  onScroll: (offset: number) => void;
}

export function AlertList({
  query,
  alerts,
  loadMore,
  view,
  onScroll,
}: AlertListProps): ReactElement {
  const { t } = useStrings(alertStrings);
  const pull = usePull(query.refetch);
  const listEnd =
    loadMore &&
    (query.isError && !query.isFetching ? (
      <ErrorState error={query.error} onRetry={loadMore} />
    ) : (
      <LoadingState />
    ));
  if (alerts.length === 0) {
    return (
      listEnd ?? (
        <EmptyState
          icon="notifications-outline"
          title={t(`${view}Empty`)}
          message={t('emptyHint')}
        />
      )
    );
  }
  return (
    <LiveList
      role="list"
      data={alerts}
      renderItem={drawRow}
      keyExtractor={idOf}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      ListFooterComponent={listEnd}
      contentContainerStyle={styles.list}
      {...pull}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.edge, paddingTop: space.sm },
});
