import { statusOf, type Machine } from '@rigdeck/contract';
import { readAlertRules } from '../alerts/rules';
import type { Context } from '../platform/context';
import { anyOf } from '../platform/db/database';

/** An account's bound machines as the API shows them, in the order of their ids. */
export async function readMachines(
  ctx: Context,
  userId: string,
  ids?: string[],
): Promise<Machine[]> {
  const { maxTempC } = await readAlertRules(ctx.db, userId);
  const rows = await ctx.db
    .selectFrom('machines')
    .leftJoin('latest_reports', 'machine_id', 'id')
    .select(['id', 'agent_id', 'serial', 'name', 'model', 'abilities'])
    .select(['active_pool_profile_id', 'locate_until', 'seen_at', 'mode', 'report'])
    .where('user_id', '=', userId)
    .$if(ids !== undefined, (query) => query.where('id', '=', anyOf(ids ?? [])))
    .orderBy('id')
    .execute();
  const now = ctx.clock.now();
  return rows.map((row) => ({
    id: row.id,
    userId,
    agentId: row.agent_id,
    serial: row.serial,
    name: row.name,
    model: row.model,
    bindState: 'bound',
    bindError: null,
    status: statusOf(row.report, now.getTime() - (row.seen_at?.getTime() ?? 0), maxTempC),
    mode: row.mode ?? 'running',
    lastSeenAt: row.seen_at?.toISOString() ?? null,
    activePoolProfileId: row.active_pool_profile_id,
    locateUntil: row.locate_until && row.locate_until > now ? row.locate_until.toISOString() : null,
    ...row.abilities,
    latest: row.report,
  }));
}
