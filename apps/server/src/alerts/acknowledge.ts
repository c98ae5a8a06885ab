import type { AlertSelection } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import { anyOf } from '../platform/db/database';
import { publishToOwners } from '../platform/events';
import { notFound } from '../platform/http/api-error';
import { clearAlerts } from './raise';
import { ALERTS_PER_TRANSACTION, isActive, isCritical } from './conditions';

function acknowledge(ctx: Context, userId: string, ids: string[]): Promise<number> {
  return ctx.db.transaction().execute(async (trx) => {
    const locked = await trx
      .selectFrom('alerts')
      .select('id')
      .where('user_id', '=', userId)
      .where('id', '=', anyOf(ids))
      .orderBy('id')
      .forUpdate()
      .execute();
    const alerts = await trx
      .updateTable('alerts')
      // A critical notice still goes, since its trouble may have worsened after the owner looked.
      .set(({ ref }) => ({
        acknowledged: true,
        needs_notice: isCritical.and(ref('needs_notice')).$castTo<boolean>(),
      }))
      .where('id', '=', anyOf(locked.map(({ id }) => id)))
      .returning(['id', 'user_id', 'machine_id', 'type', 'cleared_at'])
      .execute();
    await publishToOwners(trx, 'alerts', alerts);
    const missed = alerts.filter((alert) => alert.type === 'scheduleMissed' && !alert.cleared_at);
    await clearAlerts(ctx, trx, missed);
    return alerts.length;
  });
}

export async function acknowledgeOne(ctx: Context, userId: string, id: string): Promise<void> {
  if ((await acknowledge(ctx, userId, [id])) === 0) throw notFound();
}

export async function acknowledgeSelection(
  ctx: Context,
  userId: string,
  { upTo, type, agentId, ids }: AlertSelection,
): Promise<void> {
  let next = ctx.db
    .selectFrom('alerts')
    .select('id')
    .where('user_id', '=', userId)
    .where(isActive)
    .where('created_at', '<=', new Date(upTo))
    .limit(ALERTS_PER_TRANSACTION);
  if (type) next = next.where('type', '=', type);
  if (ids) next = next.where('id', '=', anyOf(ids));
  if (agentId) {
    const machines = ctx.db.selectFrom('machines').select('id').where('agent_id', '=', agentId);
    next = next.where('machine_id', 'in', machines);
  }
  for (;;) {
    const some = (await next.execute()).map(({ id }) => id);
    await acknowledge(ctx, userId, some);
    if (some.length < ALERTS_PER_TRANSACTION) return;
  }
}
