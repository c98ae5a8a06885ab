import { randomUUID } from 'node:crypto';
import { modeAfterAction, type ScheduleRule } from '@rigdeck/contract';
import { chunk } from 'es-toolkit';
import { placeBatches, storeBatch } from '../commands/batches/place';
import { serverAsks } from '../commands/rules/command';
import { modeOrder } from '../commands/rules/enqueue';
import { inCommandTransaction, MACHINES_PER_TRANSACTION } from '../commands/store/transaction';
import type { Context } from '../platform/context';
import { anyOf, type Db } from '../platform/db/database';
import { inChunks } from '../platform/db/in-chunks';
import { groupBy } from '../platform/group-by';
import { runsAround, type Runs } from './runs';

/** One rule of an account that is due, with every machine that has it. */
interface DueRule extends Runs {
  rule: ScheduleRule;
  rows: [scheduleId: string, machineId: string][];
}

/** Earliest first. Times that daylight saving skips fall on one instant, in the clock's order. */
async function readDueRules(db: Db, userId: string, now: Date): Promise<DueRule[]> {
  const groups = await db
    .selectFrom('schedules')
    .select(({ fn }) => [
      'rule',
      fn
        .agg<DueRule['rows']>('json_agg', [fn('json_build_array', ['id', 'machine_id'])])
        .as('rows'),
    ])
    .where('user_id', '=', userId)
    .where('next_run_at', '<=', now)
    .groupBy('rule')
    .execute();
  return groups
    .map((group) => ({ ...group, ...runsAround(group.rule, now) }))
    .sort((a, b) => +a.last - +b.last || a.rule.time.localeCompare(b.rule.time));
}

async function fireAccountsRules(ctx: Context, userId: string, now: Date): Promise<void> {
  const dueRules = await readDueRules(ctx.db, userId, now);
  const latest = new Map(
    dueRules.flatMap((due) => due.rows.map(([, machineId]) => [machineId, due])),
  );
  for (const due of dueRules) {
    const rows = due.rows.filter(([, machineId]) => latest.get(machineId) === due);
    if (rows.length === 0) continue;
    const { action, time } = due.rule;
    await inCommandTransaction(ctx, [userId], ({ trx }) =>
      storeBatch(trx, {
        id: randomUUID(),
        firing: JSON.stringify([userId, due.rule, due.last]),
        asker: serverAsks(userId, 'schedule'),
        order: modeOrder(modeAfterAction[action]),
        plan: { kind: 'rule', rule: { action, time }, scheduleIds: rows.map(([id]) => id) },
        machineIds: rows.map(([, machineId]) => machineId),
        dueAt: due.last,
      }),
    );
  }
  await placeBatches(ctx, userId);
  // Last, and earliest first: after a crash, no rule that was outdated by a later one is left due alone.
  for (const { rows, next } of dueRules) {
    for (const some of chunk(rows, MACHINES_PER_TRANSACTION)) {
      await inCommandTransaction(ctx, [userId], ({ trx }) =>
        trx
          .updateTable('schedules')
          .set({ next_run_at: next })
          .where('id', '=', anyOf(some.map(([id]) => id)))
          .where('next_run_at', '<=', now)
          .execute(),
      );
    }
  }
}

export async function fireDueRules(ctx: Context, now: Date): Promise<void> {
  const owners = await ctx.db
    .selectFrom('schedules')
    .select('user_id')
    .distinct()
    .where('next_run_at', '<=', now)
    .execute();
  for (const { user_id } of owners) await fireAccountsRules(ctx, user_id, now);
}

/** Sets every rule to its first run after `now`, whatever has or has not fired by another date. */
export async function resumeRulesFrom(db: Db, now: Date): Promise<void> {
  await db.updateTable('batches').set({ firing: null }).where('created_at', '>', now).execute();
  const enabled = db
    .selectFrom('schedules')
    .select(['id', 'rule'])
    .where('next_run_at', 'is not', null)
    .orderBy('id');
  for await (const some of inChunks(MACHINES_PER_TRANSACTION, (after, limit) =>
    enabled.where('id', '>', after).limit(limit).execute(),
  )) {
    for (const alike of groupBy(some, ({ rule }) => JSON.stringify(rule)).values()) {
      const { rule } = alike[0] as { rule: ScheduleRule };
      const { next } = runsAround(rule, now);
      await db
        .updateTable('schedules')
        .set({ next_run_at: next })
        .where('id', '=', anyOf(alike.map(({ id }) => id)))
        .where('rule', '=', rule)
        .where('next_run_at', '<>', next)
        .execute();
    }
  }
}
