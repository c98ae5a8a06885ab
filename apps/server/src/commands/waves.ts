import { defaultWaveSettings, GRACE_MS, type WaveSettings } from '@rigdeck/contract';
import type { SelectQueryBuilder } from 'kysely';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Db, Tables } from '../platform/db/database';
import { isAwaitingWave } from './store/commands';
import {
  inCommandTransaction,
  MACHINES_PER_TRANSACTION,
  updateQueues,
  type CommandTransaction,
  type MachineRef,
} from './store/transaction';
import { awaitedPlaces, readWaves, setWavesDue } from './store/waves';

/** The account's machines that wait for a wave, in the order in which they get places. */
const selectWaiting = (
  db: Db,
  userId: string,
): SelectQueryBuilder<Tables, 'commands', MachineRef> =>
  db
    .selectFrom('commands')
    .select(['user_id', 'machine_id'])
    .where('user_id', '=', userId)
    .where(isAwaitingWave)
    .orderBy('group_size')
    .orderBy('seq');

/** Fills some of the free places, and says whether more may be left to fill. */
async function fillSomePlaces(
  tx: CommandTransaction,
  userId: string,
  lookAhead: number,
): Promise<boolean> {
  const [wave] = await readWaves(tx.trx, tx.now, [userId]);
  if (!wave?.dueAt || wave.dueAt > tx.now) return false;
  const { places } = wave;
  const awaited = await awaitedPlaces(tx.trx, wave);
  const machineIds: string[] = [];
  for (const agentId of awaited.filter((id) => places.freeFor(id) > 0)) {
    const room = MACHINES_PER_TRANSACTION - machineIds.length;
    if (room === 0) break;
    const first = await selectWaiting(tx.trx, userId)
      .$if(agentId !== null, (query) => query.where('agent_id', '=', agentId))
      .limit(Math.min(room, places.freeFor(agentId) + lookAhead))
      .execute();
    machineIds.push(...first.map((row) => row.machine_id));
  }
  const queues = await tx.load(machineIds);
  for (const queue of queues) queue.advance();
  places.fill(queues);
  if (queues.length > 0) return true;
  await setWavesDue(tx.trx, [{ user_id: userId, due_at: places.nextFreeAt(awaited) }]);
  return false;
}

export async function sendDueWaves(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const due = await ctx.db
    .selectFrom('waves')
    .select(['user_id', 'due_at'])
    .where('due_at', '<=', now)
    .execute();
  for (const { user_id: userId, due_at: dueAt } of due) {
    if (dueAt && after(dueAt, GRACE_MS) < now) {
      const waiting = await selectWaiting(ctx.db, userId).execute();
      await updateQueues(ctx, waiting, (queues) => queues.forEach((queue) => queue.expireStale()));
    }
    // Machines found offline leave the queue without a place, so later rounds look further ahead.
    let lookAhead = 0;
    while (
      await inCommandTransaction(ctx, [userId], (tx) => fillSomePlaces(tx, userId, lookAhead))
    ) {
      lookAhead = MACHINES_PER_TRANSACTION;
    }
  }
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
export function saveWaveSettings(
  ctx: Context,
  userId: string,
  changes: Partial<WaveSettings>,
): Promise<WaveSettings> {
  return inCommandTransaction(ctx, [userId], async ({ trx, now }) => {
    const settings = { ...(await readWaveSettings(trx, userId)), ...changes };
    await trx
      .insertInto('waves')
      .values({ user_id: userId, settings })
      .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ settings }))
      .execute();
    await trx
      .updateTable('waves')
      .set({ due_at: now })
      .where('user_id', '=', userId)
      .where('due_at', '>', now)
      .execute();
    return settings;
  });
}
