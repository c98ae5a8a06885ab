import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { alertViewSchema } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import type { TabRoutes } from '@/lib/routes';
import { commonStrings } from '@/lib/strings';
import { space } from '@/lib/theme';
import {
  Button,
  Chip,
  OfflineNotice,
  Page,
  QueryView,
  RoundButton,
  TabTitle,
} from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { useFleet } from '@/stores/fleet';
import { AlertList } from '../components/AlertList';
import { NotificationsOffBanner } from '../components/NotificationsOffBanner';
import { useAcknowledge } from '../hooks/use-acknowledge';
import { useAlertFeed } from '../hooks/use-alert-feed';
import { useSteadyList } from '../hooks/use-steady-list';
import { alertStrings } from '../strings';

export function AlertsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Alerts'>): ReactElement {
  const { t, locale } = useStrings(alertStrings);
  const { navigate } = useNavigation();
  const online = useOnline();
  const view = alertViewSchema.catch('all').parse(route.params?.show);
  const feed = useAlertFeed(view);
  const count = useFleet(({ totals }) => totals?.activeAlertCount);
  const acknowledgeAll = useAcknowledge();
  const { shown, waitingCount, noteScroll, showWaiting, listKey } = useSteadyList(
    feed.data ?? [],
    view,
  );
  const newestAt = shown[0]?.createdAt;

  const header = (
    <TabTitle
      title={commonStrings[locale]('alerts')}
      subtitle={count === undefined ? undefined : t('activeCount', { count })}
      action={
        <RoundButton
          icon="options-outline"
          label={t('settings')}
          onPress={() => navigate('AlertSettings')}
        />
      }
    />
  );
  return (
    <Page header={header}>
      <View style={styles.top}>
        <OfflineNotice />
        <NotificationsOffBanner />
        {(view !== 'all' || shown.length > 0) && (
          <View style={styles.tools}>
            <View role="radiogroup" style={styles.views}>
              {alertViewSchema.options.map((show) => (
                <Chip
                  key={show}
                  label={t(`${show}View`)}
                  selected={show === view}
                  onPress={() => navigation.setParams({ show })}
                />
              ))}
            </View>
            {/* Not among the critical ones, where it would take the hidden warnings too. */}
            {newestAt && Boolean(count) && view !== 'critical' && (
              <Button
                variant="plain"
                label={t('acknowledgeAll')}
                busy={acknowledgeAll.isPending}
                disabled={!online}
                // Alerts that were waiting are not acknowledged unseen. They come into sight.
                onPress={() =>
                  acknowledgeAll.mutate({ upTo: newestAt }, { onSuccess: showWaiting })
                }
                style={styles.acknowledge}
              />
            )}
          </View>
        )}
      </View>
      <View style={styles.list}>
        <QueryView query={feed}>
          {() => (
            <AlertList key={listKey} feed={feed} alerts={shown} view={view} onScroll={noteScroll} />
          )}
        </QueryView>
        {waitingCount > 0 && (
          <Button
            compact
            icon="arrow-up"
            label={t('newCount', { count: waitingCount })}
            onPress={showWaiting}
            style={styles.cue}
          />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.xs, paddingHorizontal: space.edge },
  list: { flex: 1 },
  cue: { position: 'absolute', top: space.sm, alignSelf: 'center' },
  tools: { flexDirection: 'row', flexWrap: 'wrap' },
  acknowledge: { marginLeft: 'auto', maxWidth: '100%' },
  views: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: space.xs },
});
