import { useEffect } from 'react';
import { fleetOutdated } from '@/lib/live-changes';
import { useSession } from '@/stores/session';
import { keepSnapshot } from '../services/keep-snapshot';
import { startLiveLink } from '../services/live-link';
import { readFleet, refreshAll } from '../services/read-fleet';

/** Fills the fleet store for as long as it is mounted: first from the phone, then from the server. */
export function useLiveFleet(): void {
  const userId = useSession((session) => session.account?.userId);
  useEffect(() => (userId ? keepSnapshot(userId) : undefined), [userId]);
  useEffect(() => (userId ? startLiveLink() : undefined), [userId]);
  useEffect(() => fleetOutdated.subscribe(() => void readFleet()), []);
}

/** For pulling a screen down. */
export const useRefreshAll = (): (() => Promise<void>) => refreshAll;
