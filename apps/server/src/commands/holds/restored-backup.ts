import { OFFLINE_AFTER_MS } from '@rigdeck/contract';
import { chunk } from 'es-toolkit';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { afterRestoredBackup } from '../rules/intent';
import { CommandTransaction, MACHINES_PER_TRANSACTION } from '../store/transaction';

/** Nothing that was pending in a backup runs, and each machine is held until it reports running. */
export async function distrustRestoredCommands(ctx: Context, trx: Db): Promise<void> {
  await trx.updateTable('batches').set({ plan: null }).where('plan', 'is not', null).execute();
  await trx.updateTable('waves').set({ due_at: null }).execute();
  await trx.deleteFrom('seen_wakes').execute();
  // However new the backup is, no machine counts as online before it has reported again.
  const offlineSince = after(ctx.clock.now(), -OFFLINE_AFTER_MS);
  await trx
    .updateTable('latest_reports')
    .set({ seen_at: offlineSince })
    .where('seen_at', '>', offlineSince)
    .execute();

  const machines = await trx.selectFrom('machines').select(['id', 'user_id', 'intent']).execute();
  for (const some of chunk(machines, MACHINES_PER_TRANSACTION)) {
    const tx = await CommandTransaction.open(
      ctx,
      trx,
      some.map((row) => row.user_id),
      false,
    );
    // As stored, since ending a hibernate that was not acked would let its fault hold lapse.
    const intents = new Map(some.map(({ id, intent }) => [id, intent]));
    for (const queue of await tx.load([...intents.keys()])) {
      queue.forgetPending();
      queue.machine.intent = afterRestoredBackup(intents.get(queue.machine.id) ?? {});
    }
    await tx.save();
  }
}
