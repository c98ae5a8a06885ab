import { useNavigation } from '@react-navigation/native';
import type { MachineAlert } from '@rigdeck/contract';
import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { space } from '@/lib/theme';
import {
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  OfflineNotice,
  Page,
  QueryView,
  RoundButton,
  TabTitle,
} from '@/shared/components';
import { usePull } from '@/shared/hooks/use-pull';
import { useOnline } from '@/stores/connectivity';
import { useFleet } from '@/stores/fleet';
import { showErrorToast } from '@/stores/toast';
import { AlertRow } from '../components/AlertRow';
import { NotificationsOffBanner } from '../components/NotificationsOffBanner';
import { useAlertFeed } from '../hooks/use-alert-feed';
import { acknowledgeUpTo } from '../services/alerts';
import { alertStrings } from '../strings';

const NEAR_TOP = 40;
/** The list's own anchoring would leave new alerts hidden above a reader who is at the top. */
const unanchored = { disabled: true };

const drawRow = ({ item }: { item: MachineAlert }): ReactElement => <AlertRow alert={item} />;
const idOf = ({ id }: MachineAlert): string => id;

export function AlertsScreen(): ReactElement {
  const { t } = useStrings(alertStrings);
  const { t: common } = useStrings(commonStrings);
  const navigation = useNavigation();
  const online = useOnline();
  const feed = useAlertFeed();
  const count = useFleet(({ totals }) => totals?.activeAlertCount);
  const acknowledgeAll = useMutation({ mutationFn: acknowledgeUpTo, onError: showErrorToast });
  const pull = usePull(feed.refetch);
  // While the reader is further down, newer alerts wait, so that no row moves under a finger.
  const [heldAt, setHeldAt] = useState<string>();
  const shown = heldAt ? feed.data?.filter(({ createdAt }) => createdAt <= heldAt) : feed.data;
  const alertsInView = shown?.length ? shown : feed.data;
  const newest = alertsInView?.[0];
  const loadMore = (): void => void feed.fetchNextPage({ cancelRefetch: false });

  const noteScroll = (offset: number): void =>
    setHeldAt(offset < NEAR_TOP ? undefined : newest?.createdAt);

  const header = (
    <TabTitle
      title={common('alerts')}
      subtitle={count === undefined ? undefined : t('activeCount', { count })}
      action={
        <RoundButton
          icon="options-outline"
          label={t('settings')}
          onPress={() => navigation.navigate('AlertSettings')}
        />
      }
    />
  );
  const listEnd = feed.isFetchNextPageError ? (
    <ErrorState error={feed.error} onRetry={loadMore} />
  ) : (
    <LoadingState />
  );

  return (
    <Page header={header}>
      <View style={styles.top}>
        <OfflineNotice />
        <NotificationsOffBanner />
        {newest && Boolean(count) && (
          <Button
            compact
            variant="secondary"
            icon="checkmark-done"
            label={t('acknowledgeAll')}
            busy={acknowledgeAll.isPending}
            disabled={!online}
            onPress={() => acknowledgeAll.mutate(newest.createdAt)}
          />
        )}
      </View>
      <QueryView query={feed}>
        {(alerts) =>
          alerts.length === 0 ? (
            <EmptyState icon="notifications-outline" title={t('empty')} message={t('emptyHint')} />
          ) : (
            <FlashList
              role="list"
              onScroll={({ nativeEvent }) => noteScroll(nativeEvent.contentOffset.y)}
              data={alertsInView}
              renderItem={drawRow}
              keyExtractor={idOf}
              maintainVisibleContentPosition={unanchored}
              {...pull}
              onEndReached={feed.hasNextPage ? loadMore : undefined}
              onEndReachedThreshold={2}
              ListFooterComponent={feed.hasNextPage ? listEnd : null}
              contentContainerStyle={styles.list}
            />
          )
        }
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.edge, paddingVertical: space.xs },
  list: { paddingHorizontal: space.edge, paddingTop: space.sm },
});
