import type { AlertView, MachineAlert } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { Button, EmptyState, ErrorState, LiveList } from '@/shared/components';
import { usePull } from '@/shared/hooks/use-pull';
import type { AlertFeed } from '../hooks/use-alert-feed';
import { foldAlerts, type AlertListRow } from '../rules/folds';
import { alertStrings } from '../strings';
import { AlertFoldRow, AlertRow } from './AlertRow';

interface AlertListProps {
  feed: AlertFeed;
  /** Those of the feed that are shown. */
  alerts: MachineAlert[];
  view: AlertView;
  onScroll: (offset: number) => void;
}

export function AlertList({ feed, alerts, view, onScroll }: AlertListProps): ReactElement {
  const { t } = useStrings(alertStrings);
  const { loadMore, error, isFetching } = feed;
  const pull = usePull(feed.refetch);
  const [openKeys, setOpenKeys] = useState<ReadonlySet<string>>(new Set());
  const toggle = (key: string): void => {
    const keys = new Set(openKeys);
    if (!keys.delete(key)) keys.add(key);
    setOpenKeys(keys);
  };
  const drawRow = ({ item: row }: { item: AlertListRow }): ReactElement =>
    row.alerts.length > 1 ? (
      <AlertFoldRow row={row} isOpen={openKeys.has(row.key)} onToggle={() => toggle(row.key)} />
    ) : (
      <AlertRow row={row} />
    );
  // On request, since a folded list is always at its end and would load the whole month.
  const listEnd =
    loadMore &&
    (error && !isFetching ? (
      <ErrorState error={error} onRetry={loadMore} />
    ) : (
      <Button variant="plain" label={t('older')} busy={isFetching} onPress={loadMore} />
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
      data={foldAlerts(alerts, openKeys)}
      renderItem={drawRow}
      keyExtractor={({ key }) => key}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      ListFooterComponent={listEnd}
      contentContainerStyle={styles.list}
      {...pull}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.edge, paddingTop: space.sm },
});
