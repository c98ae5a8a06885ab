import type { Batch } from '@rigdeck/contract';
import type { Context } from '../../platform/context';
import { notFound } from '../../platform/http/api-error';
import { planCancellation } from '../store/cancel';
import { whereCommand } from '../store/commands';
import { inCommandTransaction, updateQueues } from '../store/transaction';
import { readBatch } from './view';

async function cancelCommandsOf(ctx: Context, id: string): Promise<void> {
  const { machines, applyTo } = await planCancellation(ctx.db, whereCommand('batch_id', '=', id));
  await updateQueues(ctx, machines, applyTo);
  await ctx.db.updateTable('batches').set({ is_stopping: false }).where('id', '=', id).execute();
}

export async function stopBatch(ctx: Context, userId: string, id: string): Promise<Batch> {
  await inCommandTransaction(ctx, [userId], ({ trx }) =>
    trx
      .updateTable('batches')
      .set({ plan: null, is_stopping: true })
      .where('id', '=', id)
      .where('user_id', '=', userId)
      .returning('id')
      .executeTakeFirstOrThrow(notFound),
  );
  await cancelCommandsOf(ctx, id);
  return readBatch(ctx.db, userId, id);
}

export async function finishInterruptedStops(ctx: Context): Promise<void> {
  const stopping = await ctx.db
    .selectFrom('batches')
    .select('id')
    .where(({ ref }) => ref('is_stopping'))
    .execute();
  for (const { id } of stopping) await cancelCommandsOf(ctx, id);
}
