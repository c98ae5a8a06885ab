import { defaultWaveSettings, SECOND, type WaveSettings } from '@rigdeck/contract';
import { sql } from 'kysely';
import { after } from '../../platform/clock';
import { jsonb, type Db } from '../../platform/db/database';
import { groupBy } from '../../platform/group-by';
import type { CommandQueue } from '../rules/queue';
import type { CommandRow } from '../tables';

interface Transaction {
  trx: Db;
  now: Date;
}

/** An account's places at one instant. A place is taken from the sending until an interval after the ack. */
export interface Wave {
  userId: string;
  free: number;
  /** When a place may next come free. */
  nextAt: Date;
  /** Set while commands wait for a wave. */
  dueAt: Date | null;
}

export interface Waiter {
  queue: CommandQueue;
  command: CommandRow;
}

export function waitersOf(queues: CommandQueue[]): Waiter[] {
  return queues.flatMap((queue) =>
    queue.pending
      .filter((each) => each.waiting_for === 'wave')
      .map((command) => ({ queue, command })),
  );
}

export async function readWaves({ trx, now }: Transaction, userIds: string[]): Promise<Wave[]> {
  const { rows } = await sql<
    WaveSettings & Pick<Wave, 'userId' | 'dueAt'> & { taken: number; oldest: Date | null }
  >`
    select account as "userId", due_at as "dueAt", size, "intervalS", taken, oldest
    from unnest(${userIds}::uuid[]) as account
    left join waves on waves.user_id = account
    cross join jsonb_to_record(coalesce(settings, ${jsonb(defaultWaveSettings)}))
      as chosen (size int, "intervalS" int)
    cross join lateral (
      select count(*)::int as taken, min(wave_at) as oldest from commands
      where user_id = account and wave_at > ${now}::timestamptz - "intervalS" * interval '1 second'
    ) as places`.execute(trx);
  return rows.map(({ userId, dueAt, size, intervalS, taken, oldest }) => ({
    userId,
    dueAt,
    free: Math.max(0, size - taken),
    nextAt: after(oldest && oldest < now ? oldest : now, intervalS * SECOND),
  }));
}

/** Gives the free places to the first waiters, and says whether that was all of them. */
export function fill(wave: Wave, waiters: Waiter[]): boolean {
  const chosen = waiters.slice(0, wave.free);
  for (const { queue, command } of chosen) queue.release(command);
  wave.free -= chosen.length;
  return chosen.length === waiters.length;
}

export async function setWavesDue(db: Db, waves: Pick<Wave, 'userId' | 'dueAt'>[]): Promise<void> {
  if (waves.length === 0) return;
  await sql`insert into waves (user_id, due_at)
    select * from jsonb_to_recordset(${jsonb(waves)}) as wave ("userId" uuid, "dueAt" timestamptz)
    on conflict (user_id) do update set due_at = excluded.due_at`.execute(db);
}

/** Commands that have just become ready go at once where places are free and nobody else waits. */
export async function fillOpenWaves(
  transaction: Transaction,
  queues: CommandQueue[],
): Promise<void> {
  const arrivals = waitersOf(queues).filter(({ queue, command }) => queue.changed.has(command));
  if (arrivals.length === 0) return;
  const byUser = groupBy(arrivals, ({ command }) => command.user_id);
  const waves = await readWaves(transaction, [...byUser.keys()]);
  const full = waves.filter((wave) => !wave.dueAt && !fill(wave, byUser.get(wave.userId) ?? []));
  await setWavesDue(
    transaction.trx,
    full.map(({ userId, nextAt }) => ({ userId, dueAt: nextAt })),
  );
}

export async function readWaveSettings(db: Db, userId: string): Promise<WaveSettings> {
  const row = await db
    .selectFrom('waves')
    .select('settings')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return row?.settings ?? defaultWaveSettings;
}

/** Waiting commands go by the new settings at once. */
export async function saveWaveSettings(
  { trx, now }: Transaction,
  userId: string,
  settings: WaveSettings,
): Promise<void> {
  const due_at = sql<Date>`case when waves.due_at > ${now} then ${now} else waves.due_at end`;
  await trx
    .insertInto('waves')
    .values({ user_id: userId, settings })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ settings, due_at }))
    .execute();
}
