import type { Context } from '../platform/context';
import { updateQueues } from './store/transaction';

/** Ends the commands whose time has run out. Loading a queue expires those that are not acked. */
export async function endOverdueCommands(ctx: Context): Promise<void> {
  const overdue = await ctx.db
    .selectFrom('commands')
    .select(['user_id', 'machine_id'])
    .where('due_at', '<=', ctx.clock.now())
    .execute();
  await updateQueues(ctx, overdue, (queues) => queues.forEach((queue) => queue.failUnconfirmed()));
}
