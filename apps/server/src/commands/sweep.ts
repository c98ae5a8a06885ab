import { DAY, GRACE_MS } from '@rigdeck/contract';
import { sql } from 'kysely';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { atDesk, CHUNK, revisit, type Desk } from './desk';
import { isPending } from './tables';
import { fill, readWaves, setWavesDue, waitersOf } from './waves';

const KEPT_FOR_MS = 90 * DAY;

/** Ends the commands whose time has run out. */
export async function sweepLapsed(ctx: Context): Promise<void> {
  const lapsed = await ctx.db
    .selectFrom('commands')
    .select(['user_id', 'machine_id'])
    .where('due_at', '<=', ctx.clock.now())
    .execute();
  await revisit(ctx, lapsed, (line) => line.failUnconfirmed());
}

/** The machines at the front of an account's queue for a wave. */
async function frontOf({ trx }: Desk, userId: string, count: number | null): Promise<string[]> {
  const { rows } = await sql<{ machine_id: string }>`
    select machine_id from commands where user_id = ${userId} and waiting_for = 'wave'
    order by group_size, seq limit ${count}`.execute(trx);
  return rows.map((row) => row.machine_id);
}

async function sendWave(desk: Desk, userId: string): Promise<void> {
  const [wave] = await readWaves(desk, [userId]);
  if (!wave?.dueAt || wave.dueAt > desk.now) return;
  if (after(wave.dueAt, GRACE_MS) < desk.now) {
    for (const line of await desk.load(await frontOf(desk, userId, null))) line.expireStale();
    await desk.settle();
  }
  // Those found offline leave the queue without a place, and a longer stretch of it is looked at.
  for (let count = wave.free + 1; wave.free > 0; count += CHUNK) {
    const lines = await desk.load(await frontOf(desk, userId, count));
    if (lines.length === 0) return setWavesDue(desk.trx, [{ userId, dueAt: null }]);
    for (const line of lines) line.advance();
    fill(wave, waitersOf(lines));
    await desk.settle();
  }
  await setWavesDue(desk.trx, [{ userId, dueAt: wave.nextAt }]);
}

export async function sendDueWaves(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('waves')
    .select('user_id')
    .where('due_at', '<=', ctx.clock.now())
    .execute();
  for (const { user_id: userId } of due) {
    await atDesk(ctx, [userId], (desk) => sendWave(desk, userId));
  }
}

export async function dropOldCommands({ db, clock }: Context): Promise<void> {
  const cutoff = after(clock.now(), -KEPT_FOR_MS);
  await db.deleteFrom('batches').where('created_at', '<', cutoff).execute();
  for (let dropped = CHUNK; dropped === CHUNK;) {
    const { numAffectedRows } = await sql`delete from commands where id = any(array(
      select id from commands where created_at < ${cutoff} and not ${isPending}
      limit ${CHUNK} for update skip locked))`.execute(db);
    dropped = Number(numAffectedRows);
  }
}
