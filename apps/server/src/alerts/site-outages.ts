import { defaultAlertRules, OFFLINE_AFTER_MS } from '@rigdeck/contract';
import { chunk, isEqual } from 'es-toolkit';
import { expressionBuilder, sql } from 'kysely';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { insertRows } from '../platform/db/bulk';
import { anyOf, type Db, type Tables } from '../platform/db/database';
import { isWanted } from './conditions';
import { fleetEvents } from './notices/fleet-events';
import { addToGroups, type NoticeEntry } from './notices/groups';
import { checkSite, type Outage, type Site } from './rules/sites';

const SITES_PER_TRANSACTION = 50;

interface StoredSite extends Site {
  id: string;
  userId: string;
  name: string;
  outage: Outage | null;
}

/** Looked up for each machine. As a join, it can be planned as a read of every report for each site. */
const seenAt = expressionBuilder<Tables, 'machines'>()
  .selectFrom('latest_reports')
  .select('seen_at')
  .whereRef('machine_id', '=', 'machines.id')
  .$asScalar();

async function readSites(trx: Db, ids: string[]): Promise<StoredSite[]> {
  const rows = await trx
    .selectFrom('agents')
    .leftJoin('site_outages', 'site_outages.agent_id', 'agents.id')
    .leftJoin('alert_rules', 'alert_rules.user_id', 'agents.user_id')
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('machines')
        .select(({ fn, val }) => [
          fn
            .countAll()
            .filterWhere(isWanted(val('offline' as const)))
            .as('machine_count'),
          fn.max(seenAt).as('last_report_at'),
        ])
        .whereRef('machines.agent_id', '=', 'agents.id')
        .as('fleet'),
    )
    .select(['id', 'agents.user_id', 'name', 'server_id', 'last_contact_at', 'told', 'told_at'])
    .select(['machine_count', 'last_report_at', 'site_outages.agent_id as outage_of'])
    .select(({ ref }) => ref('rules', '->').key('offlineMinutes').as('offlineMinutes'))
    .where('id', '=', anyOf(ids))
    .execute();
  return rows.map((row) => ({
    id: row.id,
    // An agent with no owner has no machines, so nobody is told of it.
    userId: row.user_id ?? '',
    name: row.name,
    isLinked: row.server_id !== null,
    linkChangedAt: row.last_contact_at?.getTime(),
    lastReportAt: row.last_report_at?.getTime(),
    machineCount: Number(row.machine_count),
    offlineMinutes: row.offlineMinutes ?? defaultAlertRules.offlineMinutes,
    outage: row.outage_of ? { told: row.told, toldAt: row.told_at?.getTime() } : null,
  }));
}

async function checkSome(
  ctx: Context,
  trx: Db,
  ids: string[],
  serverBackAt: number,
): Promise<void> {
  // Servers take turns, so that only one of them tells.
  await sql`select pg_advisory_xact_lock(hashtextextended('site outages', 0))`.execute(trx);
  const sites = await readSites(trx, ids);
  const now = ctx.clock.now().getTime();
  const changedIds: string[] = [];
  const outages: Tables['site_outages'][] = [];
  const notices: NoticeEntry[] = [];
  for (const site of sites) {
    const { id, userId, name } = site;
    const before = site.outage ?? { told: null, toldAt: undefined };
    const { outage, event } = checkSite(site, before, now, serverBackAt);
    if (isEqual(outage, site.outage)) continue;
    changedIds.push(id);
    if (outage) {
      const toldAt = outage.toldAt === undefined ? null : new Date(outage.toldAt);
      outages.push({ agent_id: id, told: outage.told, told_at: toldAt });
    }
    if (event) {
      const subject = { name, agentId: id, message: fleetEvents[event].message };
      notices.push({ userId, topic: event, subject });
    }
  }
  if (changedIds.length === 0) return;
  await trx.deleteFrom('site_outages').where('agent_id', '=', anyOf(changedIds)).execute();
  await insertRows(trx, 'site_outages', ['agent_id', 'told', 'told_at'], outages).execute();
  await addToGroups(trx, notices);
}

/** Looks at each site that has no fresh report, or had an outage. */
export async function checkSites(ctx: Context, serverBackAt: number): Promise<void> {
  const { db, clock } = ctx;
  const sites = await db
    .selectFrom('agents')
    .select('id')
    .where('user_id', 'is not', null)
    .where((eb) => {
      // The offset keeps this on the index, and with the limit a healthy site costs one look-up.
      const own = eb
        .selectFrom('machines')
        .select('machines.id')
        .whereRef('agent_id', '=', 'agents.id')
        .offset(sql.lit(0));
      const oneOnline = eb
        .selectFrom(own.as('machines'))
        .select('machines.id')
        .where(seenAt, '>', after(clock.now(), -OFFLINE_AFTER_MS))
        .limit(1);
      return eb(oneOnline, 'is', null);
    })
    .union(db.selectFrom('site_outages').select('agent_id as id'))
    .execute();
  for (const some of chunk(sites, SITES_PER_TRANSACTION)) {
    const ids = some.map(({ id }) => id);
    await db.transaction().execute((trx) => checkSome(ctx, trx, ids, serverBackAt));
  }
}
