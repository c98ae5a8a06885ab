import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';
import { notifier } from './notifier';
import type { NotifyPermission } from './notifier-types';

const ASKED_ITEM = 'rigdeck.notifications-asked';

/** Read again whenever the app comes to the front, as it does from the phone's settings. */
export function usePermission(): NotifyPermission | undefined {
  return useQuery({
    queryKey: queryKeys.notifyPermission,
    queryFn: notifier.readPermission,
    staleTime: 0,
  }).data;
}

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
