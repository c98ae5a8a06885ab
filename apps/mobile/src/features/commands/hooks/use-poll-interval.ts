import { SECOND } from '@rigdeck/contract';
import { useOnline } from '@/stores/connectivity';

/** How often to fetch progress. With the socket up this only covers a frame that got lost. */
export function usePollInterval(): (underWay: boolean) => number | false {
  const online = useOnline();
  const socketUp = false;
  return (underWay) => {
    if (!online) return false;
    if (socketUp) return underWay && 15 * SECOND;
    return underWay ? 3 * SECOND : 15 * SECOND;
  };
}
