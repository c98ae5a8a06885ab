import {
  accountOfWorker,
  limits,
  type Machine,
  type PoolProfile,
  type ReportedPool,
} from '@rigdeck/contract';
import { presentPools, withoutRepeats } from './profile-use';

const payeeOf = ({ url, worker }: ReportedPool): string => `${url} ${accountOfWorker(worker)}`;

/** Every pool and account that these machines pay. Workers that differ after the dot are one line. */
export function payeesOf(machines: readonly Machine[]): ReportedPool[] {
  const payees = new Map<string, ReportedPool>();
  for (const pool of machines.flatMap(presentPools)) {
    const isAlike = (payees.get(payeeOf(pool)) ?? pool).worker === pool.worker;
    payees.set(
      payeeOf(pool),
      isAlike ? pool : { ...pool, worker: `${accountOfWorker(pool.worker)}.…` },
    );
  }
  return [...payees.values()];
}

/** Machines that go back to the same pools. */
export interface PutBackGroup {
  key: string;
  machineIds: string[];
  pools: ReportedPool[];
  /** Their last profile. Without one, `pools` are their trusted pools, for a new profile. */
  profile?: PoolProfile;
}

export function putBackGroups(
  machines: readonly Machine[],
  profiles: readonly PoolProfile[],
): PutBackGroup[] {
  const groups = new Map<string, PutBackGroup>();
  for (const { id, activePoolProfileId, trustedPools = [], poolSlots } of machines) {
    const profile = profiles.find((saved) => saved.id === activePoolProfileId);
    const slotCount = Math.min(poolSlots || Infinity, limits.poolsPerProfile);
    const pools = profile?.pools ?? withoutRepeats(trustedPools).slice(0, slotCount);
    const key = profile?.id ?? pools.map(payeeOf).join();
    const group = groups.get(key) ?? { key, machineIds: [], pools, profile };
    group.machineIds.push(id);
    // One profile has one worker for all, so names that differ become the serial.
    group.pools = group.pools.map((pool, slot) =>
      pool.worker === pools[slot]?.worker
        ? pool
        : { ...pool, worker: `${accountOfWorker(pool.worker)}.{serial}` },
    );
    groups.set(key, group);
  }
  return [...groups.values()];
}
