import { defaultAlertRules, MINUTE, OFFLINE_AFTER_MS } from '@rigdeck/contract';
import { chunk } from 'es-toolkit';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { anyOf, type Db, type Tables } from '../platform/db/database';
import { ALERTS_PER_TRANSACTION, isOpen, isWanted } from './conditions';
import { sendOfflineNotices } from './notices/send-notices';
import { raiseAlerts } from './raise';
import { checkSites } from './site-outages';

const OUTAGE_ENDED = 'outage_ended';

/** Reports could not be taken until now, so silence before this is not the machines' own. */
export async function noteOutageEnded(db: Db, now: Date): Promise<void> {
  const value = now.toISOString();
  await db
    .insertInto('server_values')
    .values({ name: OUTAGE_ENDED, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

async function readOutageEnd(db: Db, now: Date): Promise<number> {
  const row = await db
    .selectFrom('server_values')
    .select('value')
    .where('name', '=', OUTAGE_ENDED)
    .executeTakeFirst();
  const endedAt = row ? Date.parse(row.value) : 0;
  // A wrong clock left it in the future.
  if (endedAt > now.getTime()) await noteOutageEnded(db, now);
  return Math.min(endedAt, now.getTime());
}

/** A report that a wrong clock dated in the future would keep a dead machine online until then. */
export async function redateFutureReports(db: Db, now: Date): Promise<void> {
  const misdated = db
    .selectFrom('latest_reports')
    .select('machine_id')
    .where('seen_at', '>', after(now, OFFLINE_AFTER_MS))
    .limit(ALERTS_PER_TRANSACTION)
    .forUpdate()
    .skipLocked();
  const redateSome = db
    .updateTable('latest_reports')
    .set({ seen_at: now })
    .where('machine_id', 'in', misdated)
    .returning('machine_id');
  while ((await redateSome.execute()).length >= ALERTS_PER_TRANSACTION);
}

/** One pass over every machine, since an index on a time would slow each report. */
function surveyReports(
  db: Db,
  now: Date,
): Promise<{ silentIds: string[] | null; latestAt: Date | null }> {
  const hasAlert = (eb: ExpressionBuilder<Tables, 'latest_reports'>): Expression<SqlBool> =>
    eb.exists(
      eb
        .selectFrom('alerts')
        .whereRef('alerts.machine_id', '=', 'latest_reports.machine_id')
        .where('type', '=', 'offline')
        .where(isOpen),
    );
  return db
    .selectFrom('latest_reports')
    .select((eb) => [
      eb.fn
        .agg<string[] | null>('json_agg', ['machine_id'])
        .filterWhere(eb('seen_at', 'is', null).or('seen_at', '<=', after(now, -OFFLINE_AFTER_MS)))
        .filterWhere(eb.not(hasAlert(eb)))
        .as('silentIds'),
      eb.fn.max('seen_at').as('latestAt'),
    ])
    .executeTakeFirstOrThrow();
}

async function raiseWhereDue(
  ctx: Context,
  machineIds: string[],
  now: number,
  outageEnd: number,
): Promise<void> {
  const machines = await ctx.db
    .selectFrom('machines')
    .innerJoin('latest_reports', 'machine_id', 'id')
    .leftJoin('alert_rules', 'alert_rules.user_id', 'machines.user_id')
    .select(({ fn, ref }) => [
      'id',
      fn.coalesce('seen_at', 'bound_at').as('since'),
      ref('rules', '->').key('offlineMinutes').as('offlineMinutes'),
    ])
    .where('id', '=', anyOf(machineIds))
    .where(({ val }) => isWanted(val('offline' as const)))
    .orderBy('id')
    .execute();
  const alerts = machines.flatMap(({ id, since, offlineMinutes }) => {
    const waitMs = (offlineMinutes ?? defaultAlertRules.offlineMinutes) * MINUTE;
    if (now - Math.max(since.getTime(), outageEnd) < waitMs) return [];
    const minutes = Math.floor((now - since.getTime()) / MINUTE);
    return { machineId: id, cause: { type: 'offline' as const, params: { minutes } } };
  });
  if (alerts.length > 0) await ctx.db.transaction().execute((trx) => raiseAlerts(ctx, trx, alerts));
}

/** Raises and tells what no report can: that a machine, or a whole site, has fallen silent. */
export async function checkSilence(ctx: Context): Promise<void> {
  const { db } = ctx;
  const now = ctx.clock.now();
  const outageEnd = await readOutageEnd(db, now);
  const { silentIds, latestAt } = await surveyReports(db, now);
  if (latestAt && latestAt > after(now, OFFLINE_AFTER_MS)) await redateFutureReports(db, now);
  // Just after an outage every machine is silent, and none can be due.
  if (now.getTime() - outageEnd >= OFFLINE_AFTER_MS) {
    for (const some of chunk(silentIds ?? [], ALERTS_PER_TRANSACTION)) {
      await raiseWhereDue(ctx, some, now.getTime(), outageEnd);
    }
  }
  await checkSites(ctx, outageEnd);
  await sendOfflineNotices(ctx);
}
