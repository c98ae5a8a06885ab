import { GRACE_MS, type Mode, type ScheduleAction, type ScheduleRule } from '@rigdeck/contract';
import { sql } from 'kysely';
import {
  inCommandTransaction,
  MACHINES_PER_TRANSACTION,
  type CommandTransaction,
} from '../commands/store/transaction';
import { enqueue } from '../commands/send';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { anyOf, jsonb } from '../platform/db/database';
import { groupBy } from '../platform/group-by';
import { runsAround, type Runs } from './runs';

const modeAfter: Record<ScheduleAction, Mode> = {
  powerOn: 'running',
  wake: 'running',
  powerOff: 'hibernating',
  hibernate: 'hibernating',
};

interface DueRule extends Runs {
  id: string;
  machine_id: string;
  rule: ScheduleRule;
}

/** Moves these machines' due rules on to their next runs. Under the lock, so only one server gets them. */
async function takeDueRules(
  { trx, now, userIds }: CommandTransaction,
  machineIds: string[],
): Promise<DueRule[]> {
  const rows = await trx
    .selectFrom('schedules')
    .select(['id', 'machine_id', 'rule'])
    .where('machine_id', '=', anyOf(machineIds))
    .where('user_id', '=', anyOf(userIds))
    .where('next_run_at', '<=', now)
    .execute();
  // A fleet's rules are mostly alike, and calendar arithmetic is slow.
  const due = [...groupBy(rows, ({ rule }) => JSON.stringify(rule)).values()].flatMap((alike) => {
    let runs: Runs | undefined;
    return alike.map((row) => ({ ...row, ...(runs ??= runsAround(row.rule, now)) }));
  });
  await sql`update schedules set next_run_at = moved.next
    from jsonb_to_recordset(${jsonb(due.map(({ id, next }) => ({ id, next })))})
      as moved (id uuid, next timestamptz)
    where schedules.id = moved.id`.execute(trx);
  return due;
}

async function fire(tx: CommandTransaction, machineIds: string[]): Promise<void> {
  const due = await takeDueRules(tx, machineIds);
  // Times that daylight saving skips fall on one instant, and the later on the clock wins.
  due.sort((a, b) => +a.last - +b.last || a.rule.time.localeCompare(b.rule.time));
  const latest = new Map(due.map((each) => [each.machine_id, each]));
  const queues = await tx.load([...latest.keys()]);
  const byUser = groupBy(queues, (queue) => queue.machine.user_id);
  for (const [machineId, { rule, last }] of latest) {
    const queue = tx.queues.get(machineId);
    if (!queue) continue;
    const userId = queue.machine.user_id;
    const command = enqueue(tx, queue, {
      order: { type: 'setMode', payload: { mode: modeAfter[rule.action] } },
      origin: {
        user_id: userId,
        session_id: null,
        requested_by: null,
        rule: { action: rule.action, time: rule.time },
        batch_id: null,
        group_size: byUser.get(userId)?.length ?? 1,
      },
    });
    const refusal = queue.refusalOf('setMode', 0);
    if (after(last, GRACE_MS) <= tx.now) queue.end(command, 'expired', 'not_started');
    else if (refusal) queue.end(command, 'failed', refusal);
  }
}

export async function fireDueRules(ctx: Context): Promise<void> {
  for (let found = MACHINES_PER_TRANSACTION; found === MACHINES_PER_TRANSACTION;) {
    const due = await ctx.db
      .selectFrom('schedules')
      .select(['user_id', 'machine_id'])
      .where('next_run_at', '<=', ctx.clock.now())
      .limit(MACHINES_PER_TRANSACTION)
      .execute();
    found = due.length;
    if (found === 0) return;
    const machineIds = due.map((row) => row.machine_id);
    const userIds = due.map((row) => row.user_id);
    await inCommandTransaction(ctx, userIds, (tx) => fire(tx, machineIds));
  }
}
