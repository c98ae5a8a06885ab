import { randomUUID } from 'node:crypto';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { noticeApi, serverApi } from '@rigdeck/contract';
import { act, configure, render, waitFor } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { AppProviders } from '@/AppProviders';
import { settle } from '@/features/fleet/testing/settle';
import { liveChanges, liveResync } from '@/lib/live-changes';
import { navigationRef } from '@/lib/navigation-ref';
import { queryCache } from '@/lib/query-cache';
import { forgetSession } from '@/lib/session';
import { useToast } from '@/lib/toast';
import { useFleet } from '@/stores/fleet';
import { answer, NO_REPLY, signInAsOwner } from '@/testing/fake-server';
import { DeliveryWays } from '../components/DeliveryWays';
import { usePushes } from './use-pushes';

configure({ asyncUtilTimeout: 20_000 });
const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
const [[TASK_NAME, runBackgroundCheck]] = jest.requireMock('expo-task-manager').tasks;

const Stack = createNativeStackNavigator();
const Blank = () => null;
function Pushes() {
  usePushes();
  return <DeliveryWays />;
}

async function startApp() {
  const app = render(
    <AppProviders>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={Blank} />
          <Stack.Screen name="MachineDetail" component={Blank} />
        </Stack.Navigator>
        <Pushes />
      </NavigationContainer>
    </AppProviders>,
  );
  await waitFor(() => expect(queryCache.isFetching()).toBe(0));
  return app;
}

const aPush = (data = {}, severity = 'critical') => ({
  severity,
  id: randomUUID(),
  title: 'Too hot',
  body: 'A board reached 90 °C.',
  data: { type: 'overTemp', count: 1, ...data },
});
const shown = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
const tapOn = ({ id, data }) => ({
  notification: { request: { identifier: id, content: { data } } },
});

beforeEach(async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No push credentials'));
  answer(serverApi.info, { push: 'webhook' });
  await signInAsOwner();
});

test('with no device token, the socket and the background check show each push once', async () => {
  await startApp();
  await waitFor(() =>
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(TASK_NAME, {
      minimumInterval: 15,
    }),
  );
  const [live, missed] = [aPush(), aPush({ type: 'offline' }, 'warning')];
  const checks = answer(noticeApi.listPushes, { items: [missed, live], next: null });
  liveResync.emit();
  liveChanges.emit({ pushes: [live] });
  const { Success } = BackgroundTask.BackgroundTaskResult;
  expect(await Promise.all([runBackgroundCheck(), runBackgroundCheck()])).toEqual([
    Success,
    Success,
  ]);

  const android = Platform.OS === 'android';
  expect(shown()).toMatchObject([
    { identifier: live.id, trigger: android ? { channelId: 'critical' } : null },
    { identifier: missed.id, trigger: android ? { channelId: 'warning' } : null },
  ]);
  expect(new Set(Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id))).toEqual(
    new Set(android ? ['critical', 'warning'] : []),
  );
  expect(Date.parse(checks[0].query.since)).not.toBeNaN();
  expect(useToast.getState().toast).toBeNull();
});

test('Alert settings says that there is no push token, and whether the background check has run', async () => {
  const app = await startApp();
  expect(await app.findByText(/has no push token/)).toBeOnTheScreen();
  expect(app.getByText(/It has not run yet/)).toBeOnTheScreen();
  await act(runBackgroundCheck);
  expect(await app.findByText(/It last ran/)).toBeOnTheScreen();
});

test('a server that is out of reach is not taken for a missing push token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
  const lost = answer(noticeApi.savePushToken, NO_REPLY);
  const app = await startApp();
  await waitFor(() => expect(lost).toHaveLength(1));
  await settle();
  expect(app.queryByText(/has no push token/)).toBeNull();
  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});

test('a push from a gap in the socket is fetched, but none when the app opens', async () => {
  await startApp();
  const missed = aPush();
  const checks = answer(noticeApi.listPushes, { items: [missed], next: null });
  liveResync.emit();
  liveResync.emit();
  await waitFor(() => expect(shown()).toMatchObject([{ identifier: missed.id }]));
  expect(checks).toHaveLength(1);
});

test('a device that real pushes reach registers its token, and hides their echoes', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
  const saved = answer(noticeApi.savePushToken);
  await startApp();
  await waitFor(() => expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalled());
  expect(saved[0].body).toEqual({ token: 'device-token', platform: Platform.OS });

  const arrives = async (trigger) =>
    (await handleNotification({ request: { content: aPush(), trigger } })).shouldShowBanner;
  expect(await arrives(null)).toBe(true);
  expect(await arrives({ type: 'push' })).toBe(false);
  expect(await arrives({ type: 'push' })).toBe(true);
});

test('a tap opens its machine, also from a cold start, and a group opens Alerts', async () => {
  const machineId = randomUUID();
  const coldTap = tapOn(aPush({ machineId }));
  Notifications.getLastNotificationResponse.mockReturnValueOnce(coldTap);
  await startApp();
  const [[onTap]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  act(() => onTap(coldTap));
  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'MachineDetail', params: { machineId } },
  ]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();

  act(() => onTap(tapOn(aPush({ count: 412 }))));
  expect(navigationRef.getRootState().routes).toMatchObject([{ params: { screen: 'Alerts' } }]);
});

test('permission is asked with the first machine, and only once', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  const app = await startApp();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  act(() => useFleet.setState({ machines: new Map([['id', {}]]) }));
  await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalled());

  app.unmount();
  await startApp();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('signing out withdraws the notifications and ends the background check', async () => {
  const app = await startApp();
  liveResync.emit();
  app.unmount();
  await forgetSession();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(TASK_NAME);

  const checks = answer(noticeApi.listPushes, { items: [aPush()], next: null });
  await signInAsOwner();
  await runBackgroundCheck();
  expect(checks).toEqual([]);
});
