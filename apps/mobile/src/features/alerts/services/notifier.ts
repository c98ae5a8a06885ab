import { MINUTE } from '@rigdeck/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { currentLocale } from '@/lib/i18n';
import { alertStrings } from '../strings';
import type { Notifier } from './notifier-types';

let shownLately: { text: string; remote: boolean; at: number }[] = [];

/** While the app is open a push may come both by the live socket and by the phone's push service. */
function isEcho({ content, trigger }: Notifications.NotificationRequest): boolean {
  const text = `${content.title}\n${content.body}`;
  const remote = trigger !== null && 'type' in trigger && trigger.type === 'push';
  shownLately = shownLately.filter(({ at }) => Date.now() - at < MINUTE);
  const twin = shownLately.findIndex((shown) => shown.text === text && shown.remote !== remote);
  if (twin >= 0) shownLately.splice(twin, 1);
  else shownLately.push({ text, remote, at: Date.now() });
  return twin >= 0;
}

// With no handler, a notification stays hidden while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => {
    const show = !isEcho(request);
    return {
      shouldShowBanner: show,
      shouldShowList: show,
      shouldPlaySound: show,
      shouldSetBadge: false,
    };
  },
});

/** One for each severity, so that warnings can be silenced alone. Setting one again renames it. */
async function setChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const t = alertStrings[currentLocale()];
  await Notifications.setNotificationChannelAsync('critical', {
    name: t('criticalChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync('warning', {
    name: t('warningChannel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const notifier: Notifier = {
  // Not `status`: Android says "denied" before it has ever asked.
  async readPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'blocked';
  },

  async askPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await setChannels();
    await Notifications.requestPermissionsAsync();
  },

  async readDeviceToken() {
    await setChannels();
    // It throws in a build with no push credentials, and Alert settings then says so.
    const device = await Notifications.getDevicePushTokenAsync().catch(() => null);
    return device && { token: device.data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  async present({ id, severity, title, body, data }) {
    await setChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: severity } : null,
    });
  },

  watchTaps(onTap) {
    let handledId: string | undefined;
    const handle = (response: Notifications.NotificationResponse | null): void => {
      const request = response?.notification.request;
      if (!request || request.identifier === handledId) return;
      handledId = request.identifier;
      Notifications.clearLastNotificationResponse();
      onTap(request.content.data);
    };
    const taps = Notifications.addNotificationResponseReceivedListener(handle);
    handle(Notifications.getLastNotificationResponse());
    return () => taps.remove();
  },

  async withdrawAll() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
  },
};
