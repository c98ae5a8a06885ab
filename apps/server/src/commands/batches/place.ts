// A batch is stored first, and its commands are then made a few hundred at a time. Whoever finds one
// unfinished goes on with it, so a batch that was interrupted still ends whole.
import { setsMode, type CommandError, type HoldRequest, type Order } from '@rigdeck/contract';
import type { Context } from '../../platform/context';
import { jsonb, type Db } from '../../platform/db/database';
import type { Asker } from '../rules/command';
import {
  inCommandTransaction,
  MACHINES_PER_TRANSACTION,
  type CommandTransaction,
} from '../store/transaction';
import { stepOf, type BatchPlan, type BatchRow } from './steps';

export interface NewBatch {
  id: string;
  asker: Asker;
  order: Order;
  plan: BatchPlan;
  machineIds: string[];
  dueAt: Date;
  hold?: HoldRequest | null;
  restores?: string;
  firing?: string;
}

/** Says whether it was stored, which it is not when its id or firing is taken. Follow it with `placeBatches`. */
export async function storeBatch(db: Db, batch: NewBatch): Promise<boolean> {
  const { id, asker, order, plan, machineIds, dueAt, hold, restores, firing } = batch;
  const stored = await db
    .insertInto('batches')
    .values({
      id,
      ...asker,
      ...order,
      plan,
      hold,
      restores,
      firing,
      is_restorable: setsMode(order, 'hibernating'),
      created_at: dueAt,
      total: machineIds.length,
      machine_ids: jsonb(machineIds),
      placed: 0,
      skipped: {},
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return stored !== undefined;
}

/** Deals with the batch's next machines, and says whether any are left. */
async function placeSome(
  tx: CommandTransaction,
  batch: BatchRow,
  plan: BatchPlan,
): Promise<boolean> {
  const progress = await tx.trx
    .selectFrom('batches')
    .select('placed')
    .where('id', '=', batch.id)
    .where('plan', 'is not', null)
    .executeTakeFirst();
  if (!progress) return false;
  const [from, to] = [
    progress.placed,
    Math.min(progress.placed + MACHINES_PER_TRANSACTION, batch.total),
  ];
  const step = await stepOf(tx, batch, plan, [from, to]);
  const skipped: Record<string, CommandError> = {};
  for (const queue of await tx.load(batch.machine_ids.slice(from, to))) {
    const outcome = step(queue);
    if (typeof outcome === 'string') skipped[queue.machine.id] = outcome;
  }
  await tx.trx
    .updateTable('batches')
    .set((eb) => ({
      placed: to,
      plan: to === batch.total ? null : undefined,
      skipped: Object.keys(skipped).length > 0 ? eb('skipped', '||', jsonb(skipped)) : undefined,
    }))
    .where('id', '=', batch.id)
    .execute();
  return to < batch.total;
}

/** Finishes the account's batches, oldest first, so that no later order is undone by an earlier one. */
export async function placeBatches(ctx: Context, userId: string): Promise<void> {
  const unfinished = await ctx.db
    .selectFrom('batches')
    .selectAll()
    .where('user_id', '=', userId)
    .where('plan', 'is not', null)
    .orderBy('seq')
    .$narrowType<{ plan: BatchPlan }>()
    .execute();
  for (const batch of unfinished) {
    for (let hasMore = true; hasMore;) {
      hasMore = await inCommandTransaction(ctx, [userId], (tx) => placeSome(tx, batch, batch.plan));
    }
  }
}

export async function placeInterruptedBatches(ctx: Context): Promise<void> {
  const owners = await ctx.db
    .selectFrom('batches')
    .select('user_id')
    .distinct()
    .where('plan', 'is not', null)
    .execute();
  for (const { user_id } of owners) await placeBatches(ctx, user_id);
}
