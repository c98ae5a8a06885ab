import { SECOND } from '@rigdeck/contract';
import { isOnline, useConnectivity } from '@/stores/connectivity';

/** How often to fetch what is under way. With the socket up this only covers a missed frame. */
export function usePollInterval(): number | false {
  return useConnectivity((link) => isOnline(link) && (link.socketUp ? 15 : 3) * SECOND);
}
