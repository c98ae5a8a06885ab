import type { Machine } from '@rigdeck/contract';
import { fleetSize, useFleet } from '@/stores/fleet';

/** How many machines are on this one's relay, if every one of them is offline. Otherwise 0. */
export function useSilentRelaySize({ status, agentId }: Machine): number {
  return useFleet(({ machines, totals }) => {
    const whole = totals !== null && machines.size === fleetSize(totals);
    if (status !== 'offline' || !whole) return 0;
    const onRelay = [...machines.values()].filter((other) => other.agentId === agentId);
    return onRelay.every((other) => other.status === 'offline') ? onRelay.length : 0;
  });
}
