import { isDeepStrictEqual } from 'node:util';
import {
  limits,
  type EndpointReply,
  type Schedule,
  type scheduleApi,
  type ScheduleRule,
} from '@rigdeck/contract';
import { scheduleConflictOf } from '@rigdeck/contract/schedule-conflicts';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { MACHINES_PER_TRANSACTION } from '../commands/store/transaction';
import { lockFleets } from '../machines/fleet-lock';
import type { Context } from '../platform/context';
import { anyOf, jsonb, type Db } from '../platform/db/database';
import { groupBy } from '../platform/group-by';
import { ApiError, refuseTakenId } from '../platform/http/api-error';
import { runsAround } from './runs';

type Outcome = EndpointReply<typeof scheduleApi.addToMany>;
type Objection = Omit<Outcome['skipped'][number], 'machineId'>;

interface Timetable {
  canSwitch: boolean;
  rules: Schedule[];
}

export async function readRules(db: Db, userId: string, machineIds: string[]): Promise<Schedule[]> {
  const rows = await db
    .selectFrom('schedules')
    .select(['id', 'machine_id', 'rule'])
    .where('machine_id', '=', anyOf(machineIds))
    .where('user_id', '=', userId)
    .orderBy(sql`rule->>'time'`)
    .orderBy('id')
    .execute();
  return rows.map(({ id, machine_id: machineId, rule }) => ({ id, machineId, ...rule }));
}

/** By machine id, of those that are the account's. They stay as they are until `trx` ends. */
async function lockTimetables(
  trx: Db,
  userId: string,
  machineIds: string[],
): Promise<Map<string, Timetable>> {
  await lockFleets(trx, userId);
  const machines = await trx
    .selectFrom('machines')
    .select(['id', 'abilities'])
    .where('id', '=', anyOf(machineIds))
    .where('user_id', '=', userId)
    .execute();
  const rules = groupBy(await readRules(trx, userId, machineIds), (rule) => rule.machineId);
  return new Map(
    machines.map(({ id, abilities }) => [
      id,
      { canSwitch: abilities.capabilities.includes('setMode'), rules: rules.get(id) ?? [] },
    ]),
  );
}

function objectionTo(
  rule: ScheduleRule & { id?: string },
  timetable: Timetable | undefined,
  now: Date,
): Objection | null {
  if (!timetable) return { error: 'not_found' };
  if (rule.enabled && !timetable.canSwitch) return { error: 'unsupported' };
  const others = timetable.rules.filter(({ id }) => id !== rule.id);
  if (others.length >= limits.schedulesPerMachine) return { error: 'too_many_schedules' };
  const conflict = scheduleConflictOf(rule, others, now);
  return conflict && { error: 'schedule_conflict', conflict };
}

const isAlready = (rule: ScheduleRule, other: Schedule): boolean =>
  isDeepStrictEqual({ ...other, ...rule }, other);

const firstRunOf = (rule: ScheduleRule, now: Date): Date | null =>
  rule.enabled ? runsAround(rule, now).next : null;

export function saveRule(ctx: Context, userId: string, schedule: Schedule): Promise<Schedule> {
  const { id, machineId, ...rule } = schedule;
  return ctx.db.transaction().execute(async (trx) => {
    const timetable = (await lockTimetables(trx, userId, [machineId])).get(machineId);
    const old = timetable?.rules.find((each) => each.id === id);
    // A repeat must not move a run that has just come due.
    if (old && isAlready(rule, old)) return old;
    const now = ctx.clock.now();
    const objection = objectionTo(schedule, timetable, now);
    if (objection) throw new ApiError(objection.error, { conflict: objection.conflict });
    const values = { rule: jsonb(rule), next_run_at: firstRunOf(rule, now) };
    if (old) await trx.updateTable('schedules').set(values).where('id', '=', id).execute();
    else {
      await trx
        .insertInto('schedules')
        .values({ id, machine_id: machineId, user_id: userId, ...values })
        .execute()
        .catch(refuseTakenId);
    }
    return schedule;
  });
}

export async function addToMany(
  ctx: Context,
  userId: string,
  named: string[],
  rule: ScheduleRule,
): Promise<Outcome> {
  const machineIds = [...new Set(named)];
  const skipped: Outcome['skipped'] = [];
  for (const some of chunk(machineIds, MACHINES_PER_TRANSACTION)) {
    await ctx.db.transaction().execute(async (trx) => {
      const timetables = await lockTimetables(trx, userId, some);
      const now = ctx.clock.now();
      const accepted: string[] = [];
      for (const machineId of some) {
        const timetable = timetables.get(machineId);
        if (timetable?.rules.some((other) => isAlready(rule, other))) continue;
        const objection = objectionTo(rule, timetable, now);
        if (objection) skipped.push({ machineId, ...objection });
        else accepted.push(machineId);
      }
      await sql`insert into schedules (machine_id, user_id, rule, next_run_at)
        select id, ${userId}, ${jsonb(rule)}, ${firstRunOf(rule, now)}
        from unnest(${accepted}::uuid[]) as id`.execute(trx);
    });
  }
  return { added: machineIds.length - skipped.length, skipped };
}
