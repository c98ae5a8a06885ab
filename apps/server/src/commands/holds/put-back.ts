import { OFFLINE_AFTER_MS } from '@rigdeck/contract';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { insertRows } from '../../platform/db/bulk';
import { anyOf, type Db, type Tables } from '../../platform/db/database';
import { answerWake } from '../rules/keep-asleep';
import { updateQueues } from '../store/transaction';

/** For ingest: these machines were last seen asleep, and now report that they run. */
export async function noteWakes(trx: Db, wakes: Tables['seen_wakes'][]): Promise<void> {
  if (wakes.length === 0) return;
  await insertRows(trx, 'seen_wakes', ['machine_id', 'user_id', 'after_reboot'], wakes).execute();
}

export async function answerWakes(ctx: Context): Promise<void> {
  const machines = await ctx.db
    .selectFrom('seen_wakes')
    .select(['user_id', 'machine_id'])
    .execute();
  await updateQueues(ctx, machines, async (queues, tx) => {
    // Taken under the account's lock, so that only one server answers each.
    const wakes = await tx.trx
      .deleteFrom('seen_wakes')
      .where('machine_id', '=', anyOf(queues.map(({ machine }) => machine.id)))
      .returning(['machine_id', 'after_reboot'])
      .execute();
    for (const { machine_id, after_reboot } of wakes) {
      const queue = tx.queues.get(machine_id);
      if (queue) answerWake(queue, after_reboot);
    }
  });
}

/** Looks again at machines that were offline or failed to sleep. Saving a queue does the rest. */
export async function checkSleepers(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const due = await ctx.db
    .selectFrom('machines')
    .innerJoin('latest_reports', 'machine_id', 'id')
    .select(['machines.user_id', 'machine_id'])
    .where('sleep_check_at', '<=', now)
    .where('seen_at', '>', after(now, -OFFLINE_AFTER_MS))
    .execute();
  await updateQueues(ctx, due);
}
