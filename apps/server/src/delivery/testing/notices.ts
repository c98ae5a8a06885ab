import { randomUUID } from 'node:crypto';
import type { Severity } from '@rigdeck/contract';
import type { StandIn } from '../../testing/stand-in';
import { sealSecrets } from '../destination-rows';
import { sendNotice } from '../send-notice';

export function notify(
  { ctx }: StandIn,
  { userId }: { userId: string },
  title: string,
  severity: Severity = 'critical',
) {
  const words = { en: { title, body: 'Too hot' }, 'pt-BR': { title, body: 'Máquina quente' } };
  const notice = { severity, words, data: { type: 'overTemp' as const, count: 2 } };
  return ctx.db.transaction().execute((trx) => sendNotice(ctx, trx, userId, notice));
}

/** Its loopback address is not listed, so nothing is ever sent to it. Gives its id. */
export async function addIdleDestination({ ctx }: StandIn, { userId }: { userId: string }) {
  const id = randomUUID();
  await ctx.db
    .insertInto('destinations')
    .values({
      id,
      user_id: userId,
      host: 'localhost',
      sealed: sealSecrets(ctx.keys, id, { url: 'https://localhost/' }),
      format: 'json',
      min_severity: 'critical',
      created_at: ctx.clock.now(),
    })
    .execute();
  return id;
}
