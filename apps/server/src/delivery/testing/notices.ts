import type { Severity } from '@rigdeck/contract';
import type { StandIn } from '../../testing/stand-in';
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
