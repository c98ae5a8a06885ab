import { useQuery } from '@tanstack/react-query';
import { failedWith } from '@/lib/api-error';
import { queryKeys } from '@/lib/query-keys';
import { useServerInfo } from '@/shared/hooks/use-server-info';
import { writeDeviceNote } from '../services/device-notes';
import { registerPushToken } from '../services/pushes';
import { useDestinations } from './use-destinations';
import { useDeviceNote } from './use-device-note';
import { usePermission } from './use-permission';

/** With `noGateway` or `noPushToken`, the app falls back on its background check. */
type ClosedAppReach =
  'asNotification' | 'noGateway' | 'noPushToken' | 'notAllowed' | 'notInBrowser';

export const needsBackgroundCheck = (reach: ClosedAppReach | undefined): boolean =>
  reach === 'noGateway' || reach === 'noPushToken';

/**
 * How an alert gets to this phone while the app is closed. Undefined until that is known.
 * The token is registered anew whenever the app comes to the front, since phones change it.
 */
export function useClosedAppReach(): ClosedAppReach | undefined {
  const permission = usePermission();
  const enabled = permission === 'granted';
  const server = useServerInfo();
  const registered = useQuery({
    queryKey: queryKeys.pushToken,
    queryFn: registerPushToken,
    enabled,
  });

  if (permission === 'browser') return 'notInBrowser';
  if (!enabled) return permission && 'notAllowed';
  const unanswered = registered.data === undefined && failedWith(registered.error, 'network');
  if (registered.isPending || unanswered) return undefined;
  if (!registered.data) return 'noPushToken';
  return server && (server.push === 'webhook' ? 'asNotification' : 'noGateway');
}

/** Due once: while neither a push nor a destination can reach a closed app, until it is seen. */
export function useClosedAppWarning(): { isDue: boolean; markSeen: () => void } {
  const reach = useClosedAppReach();
  const destinations = useDestinations().data;
  const seen = useDeviceNote('closedAppWarningSeen');
  const hasNoPush = reach !== undefined && reach !== 'asNotification';
  return {
    isDue:
      seen === null && hasNoPush && destinations?.some(({ lastFailure }) => !lastFailure) === false,
    markSeen: () => void writeDeviceNote('closedAppWarningSeen', true),
  };
}
