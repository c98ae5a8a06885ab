import { SECOND, worseHeat, type HistoryRange, type ReadingHistory } from '@rigdeck/contract';
import { sql } from 'kysely';
import { readAlertRules } from '../../alerts/settings';
import { unpackKeyFigures } from '../../machines/packed-report';
import { readRatedPowers } from '../../machines/rated-power';
import type { Context } from '../../platform/context';
import { notFound } from '../../platform/http/api-error';
import { historyOf } from './chart';
import { startOf } from '../partitions';
import { rawStepsOf, stepsOf } from './ranges';
import { column, readStretches, sumOf, tallyStretches, type StepTally } from './stretches';
import { MachineTally } from '../rollups/tally';

function stepTally(ratedPowerW: number): StepTally {
  const tally = new MachineTally();
  return {
    add: (reading, fromS, toS) => tally.add(reading, fromS, toS),
    figures() {
      const rollup = tally.rollup();
      const seconds = ratedPowerW > 0 ? rollup.unmetered_hashing_s : 0;
      return { ...rollup, estimated_s: seconds, estimated_j: seconds * ratedPowerW };
    },
  };
}

export async function machineHistory(
  ctx: Context,
  userId: string,
  machineId: string,
  range: HistoryRange,
): Promise<ReadingHistory> {
  const { db } = ctx;
  const machine = await db
    .selectFrom('machines')
    .leftJoin('latest_reports', 'machine_id', 'id')
    .select(['agent_id', 'model', 'bound_at', 'key_figures'])
    .where('id', '=', machineId)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow(notFound);
  const { maxTempC } = await readAlertRules(db, userId);
  const chipLimitC = machine.key_figures ? unpackKeyFigures(machine.key_figures).chipLimitC : null;
  const ratedPowerW = (await readRatedPowers(db, userId)).get(machine.model) ?? 0;

  const steps = stepsOf(range, ctx.clock.now());
  const estimatedS = ratedPowerW > 0 ? sumOf(column('unmetered_hashing_s')) : sql`0`;
  const rolled = await readStretches(
    db,
    db.selectFrom('machine_rollups').selectAll().where('machine_id', '=', machineId),
    {
      temp: sql`max(${column('temp')})`,
      chip_temp: sql`max(${column('chip_temp')})`,
      estimated_s: estimatedS,
      estimated_j: sql`${estimatedS} * ${ratedPowerW}`,
    },
    steps,
  );
  const scope = { userId, agentId: machine.agent_id, machineId };
  const raw = await tallyStretches(ctx, scope, rawStepsOf(range, steps, rolled), () =>
    stepTally(ratedPowerW),
  );
  return historyOf({
    ...steps,
    stretches: [...rolled, ...raw],
    knownUntilMs: steps.toMs,
    cohorts: [{ sinceMs: startOf(machine.bound_at.getTime(), SECOND), count: 1 }],
    temperaturesOf({ temp: boardTempC, chip_temp: chipTempC = null }) {
      const heat = worseHeat({ boardTempC, chipTempC, chipLimitC }, maxTempC);
      return { tempC: heat?.tempC ?? null, boardTempC, chipTempC };
    },
  });
}
