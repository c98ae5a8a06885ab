// A chart is a row of stretches of time: stored rollups added up by the database, and then the
// last minutes, which are still raw.
import { DAY, SECOND } from '@rigdeck/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { BUCKET_MS, startOf } from '../partitions';
import type { Scope, StoredReading } from '../reading-blocks';
import { eachSpan, secondOf, type Period } from '../rollups/spans';
import type { GroupRollup, MachineRollup, Rollup } from '../tables';

/** A whole number of any range's steps, and short enough that a tap never waits long behind it. */
const READ_AT_ONCE_MS = 8 * DAY;

export interface Stretch extends Rollup, Period {
  chip_temp?: number | null;
  unseen_s?: number;
  /** The part of `unmetered_s` that rated watts account for, and the energy that they give. */
  estimated_s: number;
  estimated_j: number;
}

export type Steps = Period & { stepMs: number };

/** A rollup's column in raw SQL, under a name that the compiler checks. */
export const column = (name: keyof (MachineRollup & GroupRollup)): RawBuilder<number> =>
  sql.ref(name);

export const sumOf = (value: RawBuilder<unknown>): RawBuilder<number> => sql`sum(${value})::float8`;

export function meanOf(name: keyof Rollup): RawBuilder<number> {
  const [value, seconds] = [column(name), column('covered_s')];
  return sql`sum(${value} * ${seconds}) / sum(${seconds}) filter (where ${value} is not null)`;
}

const sharedSums = {
  hashrate: meanOf('hashrate'),
  // Over all of the covered time, so that it gives the energy.
  power: sql`sum(${column('power')} * ${column('covered_s')}) / sum(${column('covered_s')})`,
  covered_s: sumOf(column('covered_s')),
  hashing_s: sumOf(column('hashing_s')),
  idle_s: sumOf(column('idle_s')),
  asleep_s: sumOf(column('asleep_s')),
  unmetered_s: sumOf(column('unmetered_s')),
};

type OwnSums = {
  [Name in keyof Omit<Stretch, keyof Period | keyof typeof sharedSums>]: RawBuilder<unknown>;
};

/** Adds up the rows of `rollups` for each step. A stretch ends with its step or with the last row. */
export async function readStretches(
  db: Db,
  rollups: Expression<Rollup & { ts: Date }>,
  ownSums: OwnSums,
  { fromMs, toMs, stepMs }: Steps,
): Promise<Stretch[]> {
  const sums = Object.entries({ ...sharedSums, ...ownSums }).map(
    ([name, value]) => sql`${value} as ${sql.id(name)}`,
  );
  const stretches: Stretch[] = [];
  let endMs = fromMs;
  for (let ms = startOf(fromMs, stepMs); ms < toMs; ms += READ_AT_ONCE_MS) {
    const { rows } = await sql<Omit<Stretch, keyof Period> & { step: Date; last: Date }>`
      select date_bin(${`${stepMs} ms`}::interval, ts, 'epoch') as step, max(ts) as last, ${sql.join(sums)}
      from ${rollups} as rollups
      where ts >= ${new Date(Math.max(ms, fromMs))} and ts < ${new Date(ms + READ_AT_ONCE_MS)}
      group by 1 order by 1`.execute(db);
    for (const { step, last, ...figures } of rows) {
      const startMs = step.getTime();
      if (startMs >= toMs) break;
      stretches.push({ ...figures, fromMs: Math.max(startMs, fromMs), toMs: startMs + stepMs });
      endMs = last.getTime() + BUCKET_MS;
    }
  }
  const last = stretches.at(-1);
  if (last) last.toMs = endMs;
  return stretches;
}

export interface StepTally {
  add(reading: StoredReading, fromS: number, toS: number): void;
  figures(): Omit<Stretch, keyof Period>;
}

/** The same out of raw readings, with a new tally for each step. */
export async function tallyStretches(
  ctx: Context,
  scope: Scope,
  steps: Steps,
  newTally: (startS: number, lengthS: number) => StepTally,
): Promise<Stretch[]> {
  const [firstS, stepS] = [secondOf(steps.fromMs), secondOf(steps.stepMs)];
  const tallies = new Map<number, StepTally>();
  await eachSpan(ctx, scope, steps, (reading, fromS, toS) => {
    for (let startS = firstS + startOf(fromS - firstS, stepS); startS < toS; startS += stepS) {
      let tally = tallies.get(startS);
      if (!tally) tallies.set(startS, (tally = newTally(startS, stepS)));
      tally.add(reading, Math.max(fromS, startS), Math.min(toS, startS + stepS));
    }
  });
  return [...tallies]
    .sort(([a], [b]) => a - b)
    .map(([startS, tally]) => ({
      ...tally.figures(),
      fromMs: startS * SECOND,
      toMs: Math.min((startS + stepS) * SECOND, steps.toMs),
    }));
}
