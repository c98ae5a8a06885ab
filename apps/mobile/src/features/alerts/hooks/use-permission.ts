import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { notifier } from '../services/notifier';
import type { NotifyPermission } from '../services/notifier-types';
import { turnOnNotifications } from '../services/permission';

/** Read again whenever the app comes to the front, as it does from the phone's settings. */
export function usePermission(): NotifyPermission | undefined {
  return useQuery({
    queryKey: queryKeys.notifyPermission,
    queryFn: notifier.readPermission,
    staleTime: 0,
  }).data;
}

/** Undefined unless notifications are off. */
export function useTurnOnNotifications(): (() => void) | undefined {
  const permission = usePermission();
  if (permission !== 'askable' && permission !== 'blocked') return undefined;
  return () => void turnOnNotifications(permission);
}
