import { ACK_WINDOW_MS } from '@rigdeck/contract';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { isPending } from './store/commands';
import { updateQueues } from './store/transaction';

/** Times that a wrong date put in the future would make commands wait, and then run late. */
export async function mendCommandTimes(ctx: Context, setBackMs: number): Promise<void> {
  const { db } = ctx;
  const now = ctx.clock.now();
  const machines = await db
    .selectFrom('commands')
    .select(['user_id', 'machine_id'])
    .where(isPending)
    .where('updated_at', '>', now)
    .union(
      db
        .selectFrom('machines')
        .select(['user_id', 'id as machine_id'])
        .where('sleep_check_at', '>', now),
    )
    .execute();
  await updateQueues(ctx, machines, (queues) =>
    queues.forEach((queue) => queue.setBack(setBackMs)),
  );
  await db
    .updateTable('commands')
    .set({ wave_at: now })
    .where('wave_at', '>', after(now, ACK_WINDOW_MS))
    .execute();
  await db.updateTable('waves').set({ due_at: now }).where('due_at', '>', now).execute();
}
