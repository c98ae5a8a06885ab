import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { alertViewSchema, type AlertView } from '@rigdeck/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import type { TabRoutes } from '@/lib/routes';
import { commonStrings } from '@/lib/strings';
import { space } from '@/lib/theme';
import { showErrorToast } from '@/lib/toast';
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
import { useAlertFeed } from '../hooks/use-alert-feed';
import { acknowledgeUpTo } from '../services/alerts';
import { alertStrings } from '../strings';

const NEAR_TOP = 40;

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
  const acknowledgeAll = useMutation({ mutationFn: acknowledgeUpTo, onError: showErrorToast });
  // While the reader is further down, newer alerts wait, so that no row moves under a finger.
  const [hold, setHold] = useState<{ view: AlertView; at: string | undefined }>();
  if (hold && hold.view !== view) setHold(undefined);
  const held = feed.alerts.filter(({ createdAt }) => createdAt <= (hold?.at ?? ''));
  const alerts = held.length > 0 ? held : feed.alerts;
  const newestAt = alerts[0]?.createdAt;
  const noteScroll = (offset: number): void =>
    setHold((before) => (offset < NEAR_TOP ? undefined : (before ?? { view, at: newestAt })));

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
        {(view !== 'all' || alerts.length > 0) && (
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
                onPress={() => acknowledgeAll.mutate(newestAt)}
                style={styles.acknowledge}
              />
            )}
          </View>
        )}
      </View>
      <QueryView query={feed.query}>
        {() => <AlertList key={view} {...feed} alerts={alerts} view={view} onScroll={noteScroll} />}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.xs, paddingHorizontal: space.edge },
  tools: { flexDirection: 'row', flexWrap: 'wrap' },
  acknowledge: { marginLeft: 'auto' },
  views: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: space.xs },
});
