import { useEffect } from 'react';
import { liveResync } from '@/lib/live-changes';
import { queryCache } from '@/lib/query-cache';

/** Mounted for as long as the user is signed in: the place for a feature's app-wide hooks. */
export function SignedInEffects(): null {
  useEffect(() => liveResync.subscribe(() => void queryCache.invalidateQueries()), []);
  return null;
}
