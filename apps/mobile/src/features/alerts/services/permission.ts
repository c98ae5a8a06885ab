import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';
import { notifier } from './notifier';

const ASKED_ITEM = 'rigdeck.notifications-asked';

export async function turnOnNotifications(permission: 'askable' | 'blocked'): Promise<void> {
  if (permission === 'blocked') return Linking.openSettings();
  await AsyncStorage.setItem(ASKED_ITEM, 'yes');
  await notifier.askPermission();
  await queryCache.invalidateQueries({ queryKey: queryKeys.notifyPermission });
}

/** Android would let us ask again after a no. From then on only the banner does. */
export async function askUnlessAskedBefore(): Promise<void> {
  if (!(await AsyncStorage.getItem(ASKED_ITEM))) await turnOnNotifications('askable');
}
