import { SECOND, type HistoryRange, type ReadingHistory } from '@rigdeck/contract';
import { sumBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { readRatedPowers } from '../../machines/rated-power';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { notFound } from '../../platform/http/api-error';
import { readAccount } from '../rollups/bucket';
import { historyOf, type Cohort } from './chart';
import { startOf } from '../partitions';
import { rawStepsOf, stepsOf } from './ranges';
import type { Scope } from '../reading-blocks';
import {
  column,
  meanOf,
  readStretches,
  sumOf,
  tallyStretches,
  type Steps,
  type Stretch,
} from './stretches';
import { asReal, GroupTally } from '../rollups/tally';

/** A larger fleet's chart ends with its last rollup, since adding up its raw readings is slow. */
const MOST_MACHINES_READ_RAW = 200;

type RatedPowers = [model: string, watts: number][];

async function readCohorts(db: Db, { userId, agentId }: Scope): Promise<Cohort[]> {
  let machines = db.selectFrom('machines').where('user_id', '=', userId);
  if (agentId) {
    await db
      .selectFrom('agents')
      .select('id')
      .where((eb) => eb.and({ id: agentId, user_id: userId }))
      .executeTakeFirstOrThrow(notFound);
    machines = machines.where('agent_id', '=', agentId);
  }
  const rows = await machines
    .select(({ fn }) => ['bound_at', fn.countAll().as('count')])
    .groupBy('bound_at')
    .execute();
  return rows.map(({ bound_at, count }) => ({
    sinceMs: startOf(bound_at.getTime(), SECOND),
    count: Number(count),
  }));
}

/** Rated watts are applied when history is read, so giving or correcting them covers the past too. */
function estimatedSum(weights: RatedPowers): RawBuilder<number> {
  const terms = weights.map(
    ([model, weight]) =>
      sql`coalesce((${column('unmetered_hashing')} -> ${model}::text)::int8, 0) * ${weight}::float8`,
  );
  return sumOf(sql.join([sql`0`, ...terms], sql` + `));
}

async function tallyRaw(
  ctx: Context,
  scope: Scope,
  steps: Steps,
  rated: RatedPowers,
): Promise<Stretch[]> {
  const { machines, maxTempC } = await readAccount(ctx.db, scope);
  return tallyStretches(ctx, scope, steps, (startS, lengthS) => {
    const tally = new GroupTally(startS, lengthS, maxTempC);
    return {
      add: (reading, fromS, toS) =>
        tally.add(reading, fromS, toS, machines.get(reading.machineKey)?.model),
      figures() {
        const rollup = tally.rollup();
        const seconds = new Map(Object.entries(rollup.unmetered_hashing ?? {}));
        return {
          ...rollup,
          estimated_s: sumBy(rated, ([model]) => seconds.get(model) ?? 0),
          estimated_j: sumBy(rated, ([model, watts]) => (seconds.get(model) ?? 0) * watts),
        };
      },
    };
  });
}

/** Of the whole account, or of one site. */
export async function fleetHistory(
  ctx: Context,
  scope: Scope,
  range: HistoryRange,
): Promise<ReadingHistory> {
  const { db } = ctx;
  const cohorts = await readCohorts(db, scope);
  const rated = [...(await readRatedPowers(db, scope.userId))];
  const steps = stepsOf(range, ctx.clock.now());
  const rolled = await readStretches(
    db,
    db
      .selectFrom('fleet_rollups')
      .selectAll()
      .where('user_id', '=', scope.userId)
      .where('scope_id', '=', scope.agentId ?? scope.userId),
    {
      temp: meanOf('temp'),
      unseen_s: sumOf(column('unseen_s')),
      estimated_s: estimatedSum(rated.map(([model]) => [model, 1])),
      estimated_j: estimatedSum(rated),
    },
    steps,
  );
  const rawSteps = rawStepsOf(range, steps, rolled);
  const readsRaw =
    rolled.length === 0 || sumBy(cohorts, ({ count }) => count) <= MOST_MACHINES_READ_RAW;
  return historyOf({
    ...steps,
    stretches: readsRaw ? [...rolled, ...(await tallyRaw(ctx, scope, rawSteps, rated))] : rolled,
    knownUntilMs: readsRaw ? steps.toMs : rawSteps.fromMs,
    cohorts,
    temperaturesOf: ({ temp }) => ({ tempC: temp && asReal(temp) }),
  });
}
