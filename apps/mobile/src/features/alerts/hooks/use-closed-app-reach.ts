import { noticeApi } from '@rigdeck/contract';
import { useQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/api';
import { queryKeys } from '@/lib/query-keys';
import { useServerInfo } from '@/shared/hooks/use-server-info';
import { backgroundCheck } from '../services/background-check';
import { notifier } from '../services/notifier';
import { usePermission } from '../services/permission';

type ClosedAppReach =
  'asNotification' | 'byChecking' | 'cannotCheck' | 'notAllowed' | 'notInBrowser';

async function registerDevice(): Promise<boolean> {
  const body = await notifier.readDeviceToken();
  if (body) await callApi(noticeApi.savePushToken, { body });
  return body !== null;
}

/**
 * How an alert gets to this phone while the app is closed. Undefined until that is known.
 * The token is registered anew whenever the app comes to the front, since phones change it.
 */
export function useClosedAppReach(): ClosedAppReach | undefined {
  const permission = usePermission();
  const enabled = permission === 'granted';
  const server = useServerInfo();
  const registered = useQuery({ queryKey: queryKeys.pushToken, queryFn: registerDevice, enabled });
  const canCheck = useQuery({
    queryKey: queryKeys.backgroundCheck,
    queryFn: backgroundCheck.isPossible,
    enabled,
  });

  if (permission === 'browser') return 'notInBrowser';
  if (!enabled) return permission && 'notAllowed';
  if (registered.data && server?.push === 'webhook') return 'asNotification';
  if (canCheck.isPending) return undefined;
  return canCheck.data ? 'byChecking' : 'cannotCheck';
}
