import { randomUUID } from 'node:crypto';
import type { Context } from '../../platform/context';
import { placeBatches, storeBatch } from '../batches/place';
import { serverAsks } from '../rules/command';
import { modeOrder } from '../rules/enqueue';
import { inCommandTransaction, type CommandTransaction } from '../store/transaction';

async function storeEndingBatch(
  { trx }: CommandTransaction,
  userId: string,
  dueAt: Date,
): Promise<void> {
  const underWay = await trx
    .selectFrom('batches')
    .select('id')
    .where('user_id', '=', userId)
    .where('plan', 'is not', null)
    .where('source', '=', 'hold')
    .executeTakeFirst();
  if (underWay) return;
  const { machineIds } = await trx
    .selectFrom('machines')
    .select(({ fn }) => fn.agg<string[] | null>('json_agg', ['id']).as('machineIds'))
    .where('user_id', '=', userId)
    .where('hold_until', '<=', dueAt)
    .executeTakeFirstOrThrow();
  if (!machineIds) return;
  await storeBatch(trx, {
    id: randomUUID(),
    asker: serverAsks(userId, 'hold'),
    order: modeOrder('running'),
    plan: { kind: 'holdEnd' },
    machineIds,
    dueAt,
  });
}

/** Ends the holds whose time was up at `dueAt`, as one batch for each account. */
export async function endTimedHolds(ctx: Context, dueAt: Date): Promise<void> {
  const owners = await ctx.db
    .selectFrom('machines')
    .select('user_id')
    .distinct()
    .where('hold_until', '<=', dueAt)
    .execute();
  for (const { user_id: userId } of owners) {
    await inCommandTransaction(ctx, [userId], (tx) => storeEndingBatch(tx, userId, dueAt));
    await placeBatches(ctx, userId);
  }
}
