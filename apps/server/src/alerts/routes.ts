import { alertApi, DAY, HOUR, SECOND } from '@rigdeck/contract';
import { sql, type RawBuilder } from 'kysely';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { publishToOwners } from '../platform/events';
import type { Api } from '../platform/http/api';
import { notFound } from '../platform/http/api-error';
import { releaseHeldGroups } from './notify';
import { readAlertRules, saveAlertRules } from './rules';
import { listAlerts } from './view';

const ALERTS_KEPT_MS = 30 * DAY;

function acknowledge(ctx: Context, userId: string, which: RawBuilder<boolean>): Promise<number> {
  return ctx.db.transaction().execute(async (trx) => {
    const alerts = await trx
      .updateTable('alerts')
      .set({
        acknowledged: true,
        // Nothing else would ever clear it.
        cleared_at: sql`coalesce(cleared_at,
          case when type = 'scheduleMissed' then ${ctx.clock.now()}::timestamptz end)`,
      })
      .where('user_id', '=', userId)
      .where(which)
      .returning(['id', 'user_id'])
      .execute();
    await publishToOwners(trx, 'alerts', alerts);
    return alerts.length;
  });
}

async function dropOld({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db.deleteFrom('alerts').where('cleared_at', '<', after(now, -ALERTS_KEPT_MS)).execute();
}

export function installAlerts(api: Api, ctx: Context): void {
  const { db, jobs } = ctx;
  api.serve(alertApi.list, ({ caller, query, locale }) =>
    listAlerts(db, caller.userId, locale, query),
  );
  api.serve(alertApi.acknowledge, async ({ caller, params }) => {
    if ((await acknowledge(ctx, caller.userId, sql`id = ${params.id}`)) === 0) throw notFound();
  });
  api.serve(alertApi.acknowledgeAll, async ({ caller, body }) => {
    await acknowledge(
      ctx,
      caller.userId,
      sql`not acknowledged and created_at <= ${new Date(body.upTo)}`,
    );
  });
  api.serve(alertApi.readRules, async ({ caller: { userId } }) => ({
    userId,
    ...(await readAlertRules(db, userId)),
  }));
  api.serve(alertApi.saveRules, async ({ caller: { userId }, body }) => ({
    userId,
    ...(await saveAlertRules(db, userId, body)),
  }));

  jobs.every(SECOND, 'held alerts', () => releaseHeldGroups(ctx));
  jobs.every(HOUR, 'old alerts', () => dropOld(ctx));
}
