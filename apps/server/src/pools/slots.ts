import { fillWorker, type PoolProfileInput, type PoolSlot } from '@rigdeck/contract';
import type { Keys } from '../platform/keys';

export function sealPools(keys: Keys, rowId: string, pools: PoolSlot[]): string {
  return keys.seal(JSON.stringify(pools), rowId);
}

/** Of a profile, or of a pending setPools command. */
export function unsealPools(
  keys: Keys,
  row: { id: string; sealed_pools: string | null },
): PoolSlot[] {
  return JSON.parse(keys.unseal(row.sealed_pools ?? '', row.id)) as PoolSlot[];
}

export function slotsFor(pools: PoolSlot[], serial: string): PoolSlot[] {
  return pools.map((pool) => ({ ...pool, worker: fillWorker(pool.worker, serial) }));
}

/** A password that was left out stays with its URL, wherever that now stands in the list. */
export function withKeptPasswords(pools: PoolProfileInput['pools'], old: PoolSlot[]): PoolSlot[] {
  const unmatched = new Set(old);
  function take(url: string, worker?: string): PoolSlot | undefined {
    const match = [...unmatched].find(
      (slot) => slot.url === url && slot.worker === (worker ?? slot.worker),
    );
    if (match) unmatched.delete(match);
    return match;
  }
  const unchanged = pools.map(({ url, worker }) => take(url, worker));
  return pools.map(({ url, worker, password }, position) => {
    const earlier = unchanged[position] ?? take(url);
    return { url, worker, password: password ?? earlier?.password ?? '' };
  });
}
