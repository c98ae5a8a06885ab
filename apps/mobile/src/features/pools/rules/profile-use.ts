import {
  accountOfWorker,
  fillWorker,
  isReportOfPool,
  isSamePoolUrl,
  type Machine,
  type PoolProfile,
  type ReportedPool,
} from '@rigdeck/contract';

const isSamePool = (a: ReportedPool, b: ReportedPool): boolean =>
  a.worker === b.worker && isSamePoolUrl(a.url, b.url);

/** Some firmware repeats a pool in its spare slots. */
export const withoutRepeats = (pools: readonly ReportedPool[]): ReportedPool[] =>
  pools.filter((pool, index) => pools.findIndex((other) => isSamePool(pool, other)) === index);

/** Its slots by priority, and any other pool that it was seen to use. */
export function presentPools({ pools = [], latest, foreignPool }: Machine): ReportedPool[] {
  return withoutRepeats([...pools, latest?.pool ?? [], foreignPool ?? []].flat());
}

/** Undefined for a machine that has reported no pool. */
function hasProfile(machine: Machine, profile: PoolProfile): boolean | undefined {
  const present = presentPools(machine);
  if (present.length === 0) return undefined;
  const wanted = withoutRepeats(
    profile.pools.map(({ url, worker }) => ({ url, worker: fillWorker(worker, machine.serial) })),
  );
  // An older agent reports only the pool in use.
  if (!machine.pools)
    return present.every((pool) => wanted.some((any) => isReportOfPool(pool, any)));
  return (
    present.length === wanted.length &&
    present.every((pool, slot) => wanted[slot] && isReportOfPool(pool, wanted[slot]))
  );
}

export interface ProfileUse {
  /** How many machines report exactly its pools. */
  activeCount: number;
  /** The machines that it was last applied to, and that report other pools. */
  outdatedIds: string[];
}

/** By profile id. */
export function countProfileUses(
  machines: Iterable<Machine>,
  profiles: readonly PoolProfile[],
): Map<string, ProfileUse> {
  const uses = profiles.map((profile) => ({
    profile,
    accounts: new Set(profile.pools.map(({ worker }) => accountOfWorker(worker))),
    use: { activeCount: 0, outdatedIds: [] as string[] },
  }));
  for (const machine of machines) {
    const account = accountOfWorker((machine.pools?.[0] ?? machine.latest?.pool)?.worker ?? '');
    for (const { profile, accounts, use } of uses) {
      const wasApplied = profile.id === machine.activePoolProfileId;
      // Spares a large fleet the full comparison with every profile.
      if (!wasApplied && !accounts.has(account)) continue;
      const has = hasProfile(machine, profile);
      if (has) use.activeCount += 1;
      else if (has === false && wasApplied) use.outdatedIds.push(machine.id);
    }
  }
  return new Map(uses.map(({ profile, use }) => [profile.id, use]));
}
