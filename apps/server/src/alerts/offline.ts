import { defaultAlertRules, MINUTE } from '@rigdeck/contract';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { REPEAT_AFTER_MS } from './judge';
import { raiseAlerts } from './raise';

const ALERTS_PER_TRANSACTION = 1000;

/** Reports could not be taken until now, so silence before this is not the machines' own. */
export async function noteOutageEnded(db: Db, now: Date): Promise<void> {
  const value = now.toISOString();
  await db
    .insertInto('server_values')
    .values({ name: 'outage_ended', value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

export async function raiseOfflineAlerts(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const { rows } = await sql<{ machineId: string; userId: string; minutes: number }>`
    with silent as (
      select id, user_id, rules, coalesce(seen_at, bound_at) as since
      from latest_reports
      -- The limit keeps it to a look-up for each of the few. The planner expects most, from old statistics.
      cross join lateral (select * from machines where id = machine_id limit 1) as machine
      left join alert_rules using (user_id)
      where seen_at is null or seen_at <= ${after(now, -MINUTE)})
    select id as "machineId", user_id as "userId",
      floor(extract(epoch from ${now} - since) / 60)::int as minutes
    from silent
    where (rules -> 'enabled' ->> 'offline')::boolean is not false
      and greatest(since, (select value::timestamptz from server_values where name = 'outage_ended'))
        + coalesce((rules ->> 'offlineMinutes')::int, ${defaultAlertRules.offlineMinutes})
        * interval '1 minute' <= ${now}
      and not exists (
        select from alerts where machine_id = silent.id and type = 'offline' and cleared_at is null
          and (acknowledged or created_at > ${after(now, -REPEAT_AFTER_MS)}))
    order by user_id, id`.execute(ctx.db);
  for (const some of chunk(rows, ALERTS_PER_TRANSACTION)) {
    const alerts = some.map(({ minutes, ...machine }) => ({
      ...machine,
      cause: { type: 'offline' as const, params: { minutes } },
    }));
    await ctx.db.transaction().execute((trx) => raiseAlerts(ctx, trx, alerts));
  }
}
