import { DAY, GRACE_MS } from '@rigdeck/contract';
import { sql } from 'kysely';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import {
  inCommandTransaction,
  MACHINES_PER_TRANSACTION,
  updateQueues,
  type CommandTransaction,
} from './store/transaction';
import { isPending } from './tables';
import { fill, readWaves, setWavesDue, waitersOf } from './store/waves';

const KEPT_FOR_MS = 90 * DAY;

/** Ends the commands whose time has run out. */
export async function sweepLapsed(ctx: Context): Promise<void> {
  const lapsed = await ctx.db
    .selectFrom('commands')
    .select(['user_id', 'machine_id'])
    .where('due_at', '<=', ctx.clock.now())
    .execute();
  await updateQueues(ctx, lapsed, (queue) => queue.failUnconfirmed());
}

/** The machines at the front of an account's queue for a wave. */
async function frontOf(
  { trx }: CommandTransaction,
  userId: string,
  count: number | null,
): Promise<string[]> {
  const { rows } = await sql<{ machine_id: string }>`
    select machine_id from commands where user_id = ${userId} and waiting_for = 'wave'
    order by group_size, seq limit ${count}`.execute(trx);
  return rows.map((row) => row.machine_id);
}

async function sendWave(tx: CommandTransaction, userId: string): Promise<void> {
  const [wave] = await readWaves(tx, [userId]);
  if (!wave?.dueAt || wave.dueAt > tx.now) return;
  if (after(wave.dueAt, GRACE_MS) < tx.now) {
    for (const queue of await tx.load(await frontOf(tx, userId, null))) queue.expireStale();
    await tx.settle();
  }
  // Those found offline leave the queue without a place, and a longer stretch of it is looked at.
  for (let count = wave.free + 1; wave.free > 0; count += MACHINES_PER_TRANSACTION) {
    const queues = await tx.load(await frontOf(tx, userId, count));
    if (queues.length === 0) return setWavesDue(tx.trx, [{ userId, dueAt: null }]);
    for (const queue of queues) queue.advance();
    fill(wave, waitersOf(queues));
    await tx.settle();
  }
  await setWavesDue(tx.trx, [{ userId, dueAt: wave.nextAt }]);
}

export async function sendDueWaves(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('waves')
    .select('user_id')
    .where('due_at', '<=', ctx.clock.now())
    .execute();
  for (const { user_id: userId } of due) {
    await inCommandTransaction(ctx, [userId], (tx) => sendWave(tx, userId));
  }
}

export async function dropOldCommands({ db, clock }: Context): Promise<void> {
  const cutoff = after(clock.now(), -KEPT_FOR_MS);
  await db.deleteFrom('batches').where('created_at', '<', cutoff).execute();
  for (let dropped = MACHINES_PER_TRANSACTION; dropped === MACHINES_PER_TRANSACTION;) {
    const { numAffectedRows } = await sql`delete from commands where id = any(array(
      select id from commands where created_at < ${cutoff} and not ${isPending}
      limit ${MACHINES_PER_TRANSACTION} for update skip locked))`.execute(db);
    dropped = Number(numAffectedRows);
  }
}
