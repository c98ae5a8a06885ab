// A copied data folder gives two processes one secret. A process that is new may be a restart, and
// gets the link. One that returns after losing it shows that two are running.
import { SECOND } from '@rigdeck/contract';
import { uniq } from 'es-toolkit';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { tellOwners } from './link-state';

const PROCESSES_KEPT = 16;
/** A copy that is turned away tries again within 30 s. */
export const COPY_GONE_AFTER_MS = 90 * SECOND;

/** Gives the link to this process, and returns the count of handovers. Null turns it away. */
export function handOver(ctx: Context, agentId: string, processId: string): Promise<number | null> {
  return ctx.db.transaction().execute(async (trx) => {
    const agent = await trx
      .selectFrom('agents')
      .select([
        'id',
        'user_id',
        'server_id',
        'process_id',
        'process_ids',
        'handovers',
        'copy_seen_at',
      ])
      .where('id', '=', agentId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const update = trx.updateTable('agents').where('id', '=', agentId);
    const seen = uniq([...agent.process_ids, agent.process_id]);
    if (seen.includes(processId) && processId !== agent.process_id) {
      await update.set({ copy_seen_at: ctx.clock.now() }).execute();
      if (!agent.copy_seen_at) await tellOwners(trx, [agent]);
      // The older one keeps the link, so that the two do not take it from each other for ever.
      if (agent.server_id && seen.indexOf(processId) > seen.indexOf(agent.process_id)) return null;
    }
    const handovers = agent.handovers + 1;
    const kept = uniq([...seen, processId]).slice(-PROCESSES_KEPT);
    await update.set({ process_id: processId, process_ids: kept, handovers }).execute();
    return handovers;
  });
}

export async function forgetStoppedCopies({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const single = await db
    .updateTable('agents')
    .set({ copy_seen_at: null })
    .where('copy_seen_at', 'is not', null)
    .where(({ not, between }) =>
      not(between('copy_seen_at', after(now, -COPY_GONE_AFTER_MS), after(now, COPY_GONE_AFTER_MS))),
    )
    .returning(['id', 'user_id'])
    .execute();
  await tellOwners(db, single);
}
