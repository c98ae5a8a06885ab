// Which of a machine's pools are trusted, and which are foreign.
import { isReportOfPool, type Report, type ReportedPool } from '@rigdeck/contract';
import { isEqual, uniqWith } from 'es-toolkit';
import type { Tables } from '../../platform/db/database';

export const chosenPoolColumns = ['applied_pools', 'applying_pools', 'unconfirmed_pools'] as const;
export type ChosenPools = Pick<Tables['machines'], (typeof chosenPoolColumns)[number]>;

/** `spare`: in a slot, and not in use. */
export type ForeignPool = ReportedPool & { spare?: boolean };

/** What a machine's reports have shown. */
export interface SeenPools {
  slots: ReportedPool[];
  /** Each from its first report that had any. They count until the owner chooses pools. */
  learnedInUse?: ReportedPool[];
  learnedSlots?: ReportedPool[];
  /** The time of the last done apply that is accounted for here. */
  appliedAt?: number;
  /** The one in use comes first. */
  foreign: ForeignPool[];
}

export const noPoolsSeen: SeenPools = { slots: [], foreign: [] };

export const isAmong = (pools: readonly ReportedPool[], pool: ReportedPool): boolean =>
  pools.some((known) => isReportOfPool(pool, known));

export const learnedPoolsOf = ({
  learnedInUse = [],
  learnedSlots = [],
}: SeenPools): ReportedPool[] => [
  ...learnedSlots,
  ...learnedInUse.filter((pool) => !isAmong(learnedSlots, pool)),
];

export function trustedPoolsOf(chosen: ChosenPools, seen: SeenPools): ReportedPool[] {
  const { applied_pools, applying_pools, unconfirmed_pools } = chosen;
  const sets = [applied_pools ?? learnedPoolsOf(seen), applying_pools, unconfirmed_pools];
  return uniqWith(
    sets.flatMap((pools) => pools ?? []),
    isEqual,
  );
}

function learn(chosen: ChosenPools, seen: SeenPools, inUse: ReportedPool[]): SeenPools {
  if (chosen.applied_pools) return seen;
  // A pool that the half already learned shows to be foreign must not get in through the other.
  const trusted = trustedPoolsOf(chosen, seen);
  const foreign = [
    ...seen.foreign,
    ...(seen.learnedInUse ? inUse : []),
    ...(seen.learnedSlots ? seen.slots : []),
  ].filter((pool) => !isAmong(trusted, pool));
  const isClean = (pool: ReportedPool): boolean =>
    !foreign.some((other) => isAmong([other], pool) || isAmong([pool], other));
  const [learnedInUse, learnedSlots] = [inUse.filter(isClean), seen.slots.filter(isClean)];
  return {
    ...(learnedInUse.length > 0 && { learnedInUse }),
    ...(learnedSlots.length > 0 && { learnedSlots }),
    ...seen,
  };
}

/** A done apply read every slot back. Reports may list none after it, as in sleep or a start. */
export function afterApply(seen: SeenPools, applied: ReportedPool[], appliedAt: number): SeenPools {
  return seen.appliedAt === appliedAt ? seen : { ...seen, appliedAt, slots: applied, foreign: [] };
}

export function seePools(
  chosen: ChosenPools,
  before: SeenPools,
  report: Pick<Report, 'pool' | 'pools'>,
): SeenPools {
  const reportedInUse = report.pool?.url ? [report.pool] : [];
  const slots = report.pools?.filter(({ url }) => url) ?? before.slots;
  const seen = learn(chosen, { ...before, slots }, reportedInUse);
  // A missing reading clears nothing, unless the slots show that the pool has gone.
  const inUse =
    reportedInUse.length > 0
      ? reportedInUse
      : before.foreign.filter((pool) => !pool.spare && !isAmong(before.slots, pool));
  const spares = slots
    .filter((slot) => !inUse.some((pool) => isAmong([pool], slot)))
    .map((slot) => ({ ...slot, spare: true }));
  const trusted = trustedPoolsOf(chosen, seen);
  return { ...seen, foreign: [...inUse, ...spares].filter((pool) => !isAmong(trusted, pool)) };
}

export function backupUrlOf(slots: ReportedPool[], inUse: Report['pool']): string | undefined {
  return inUse && slots.findIndex((slot) => isAmong([slot], inUse)) > 0 ? inUse.url : undefined;
}
