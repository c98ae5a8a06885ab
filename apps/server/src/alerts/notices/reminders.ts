// One reminder for all of an account's critical trouble that nobody has acknowledged. It is not mailed.
import { inEachLocale, MINUTE } from '@rigdeck/contract';
import { sendNotice } from '../../delivery/send-notice';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { hasPassed, isActive, isCritical, isOpen } from '../conditions';
import { wordReminder } from './wording';

const REMINDER_GAP_MS = 30 * MINUTE;

async function findDue(
  db: Db,
  now: Date,
): Promise<{ userId: string; alerts: number; sites: number }[]> {
  const alerts = db
    .selectFrom('alerts')
    .select((eb) => ['user_id', 'created_at as since', eb.lit<boolean>(false).as('is_site')])
    .where(isActive.and(isCritical));
  // Acknowledging the offline alerts of a site's machines acknowledges its outage.
  const sites = db
    .selectFrom('site_outages')
    .innerJoin('agents', 'agents.id', 'agent_id')
    .select((eb) => [
      eb.ref('user_id').$notNull().as('user_id'),
      eb.ref('told_at').$notNull().as('since'),
      eb.lit<boolean>(true).as('is_site'),
    ])
    .where('told', 'is not', null)
    .where('user_id', 'is not', null)
    .where((eb) => {
      const areAllAcknowledged = eb
        .selectFrom('alerts')
        .innerJoin('machines', 'machines.id', 'machine_id')
        .select(({ fn }) => fn.agg<boolean | null>('bool_and', ['acknowledged']).as('all'))
        .whereRef('machines.agent_id', '=', 'agents.id')
        .where('type', '=', 'offline')
        .where(isOpen);
      return eb(areAllAcknowledged, 'is not', true);
    });
  const rows = await db
    .selectFrom(alerts.unionAll(sites).as('trouble'))
    .leftJoin('reminders', 'reminders.user_id', 'trouble.user_id')
    .select(({ fn }) => [
      'trouble.user_id',
      fn.countAll().filterWhere('is_site', '=', false).as('alerts'),
      fn.countAll().filterWhere('is_site', '=', true).as('sites'),
    ])
    .where(({ ref }) => hasPassed(REMINDER_GAP_MS, ref('sent_at'), now))
    .groupBy('trouble.user_id')
    .having(({ fn }) => hasPassed(REMINDER_GAP_MS, fn.min('since'), now))
    .execute();
  return rows.map((row) => ({
    userId: row.user_id,
    alerts: Number(row.alerts),
    sites: Number(row.sites),
  }));
}

export async function sendReminders(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  for (const { userId, alerts, sites } of await findDue(ctx.db, now)) {
    await ctx.db.transaction().execute(async (trx) => {
      const isFirstServer = await trx
        .insertInto('reminders')
        .values({ user_id: userId, sent_at: now })
        .onConflict((conflict) =>
          conflict
            .column('user_id')
            .doUpdateSet({ sent_at: now })
            .where(({ ref }) => hasPassed(REMINDER_GAP_MS, ref('reminders.sent_at'), now)),
        )
        .returning('user_id')
        .executeTakeFirst();
      if (!isFirstServer) return;
      await sendNotice(ctx, trx, userId, {
        severity: 'critical',
        words: inEachLocale((locale) => wordReminder(alerts, sites, locale)),
        data: { type: 'reminder', count: alerts + sites },
      });
    });
  }
}
