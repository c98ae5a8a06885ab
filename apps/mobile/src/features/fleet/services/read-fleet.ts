import { coalesce, type FleetPage, type Machine, machineApi } from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { liveResync } from '@/lib/live-changes';
import { noteServerTime, replaceFleet, useFleet } from '@/stores/fleet';
import { useSession } from '@/stores/session';

async function readAllPages(): Promise<void> {
  const userId = useSession.getState().account?.userId;
  try {
    await replaceFleet(async () => {
      const machines = new Map<string, Machine>();
      let page: FleetPage | undefined;
      let totals: FleetPage['totals'];
      do {
        page = await callApi(machineApi.list, { query: { after: page?.next ?? undefined } });
        totals ??= page.totals;
        for (const machine of page.items) machines.set(machine.id, machine);
      } while (page.next);
      noteServerTime(page.serverTime);
      return { machines, totals: totals ?? null };
    });
  } catch (failure) {
    if (useSession.getState().account?.userId !== userId) return;
    useFleet.setState({ confirmed: false, failure });
  }
}

/**
 * Reads the whole fleet into the store, where a failure lands too. Reads never overlap, so replies
 * cannot cross. One that is under way may be too old for the caller, so one more follows it.
 */
export const readFleet = coalesce(readAllPages);

/** The fleet, and whatever else the open screens show. */
export function refreshAll(): Promise<void> {
  liveResync.emit();
  return readFleet();
}
