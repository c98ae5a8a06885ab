import { statusOf, type Machine } from '@rigdeck/contract';
import { markColumns, marksOf } from '../alerts/machine-marks';
import { readAlertRules } from '../alerts/settings';
import type { Context } from '../platform/context';
import { anyOf } from '../platform/db/database';
import { unpackReport } from '../machines/packed-report';
import { readRatedPowers } from '../machines/rated-power';

/** An account's bound machines as the API shows them, in the order of their ids. */
export async function readMachines(
  ctx: Context,
  userId: string,
  only?: { ids: string[] } | { after: string; limit: number },
): Promise<Machine[]> {
  const { maxTempC } = await readAlertRules(ctx.db, userId);
  const ratedPowers = await readRatedPowers(ctx.db, userId);
  let query = ctx.db
    .selectFrom('machines')
    .leftJoin('latest_reports', 'machine_id', 'id')
    .select(['id', 'agent_id', 'serial', 'name', 'model', 'firmware', 'address', 'abilities'])
    .select(['active_pool_profile_id', 'locate_until', 'seen_at', 'mode', 'report'])
    .select(['hold_reason', 'hold_until'])
    .select(markColumns)
    .where('user_id', '=', userId)
    .orderBy('id');
  if (only && 'ids' in only) query = query.where('id', '=', anyOf(only.ids));
  else if (only) query = query.where('id', '>', only.after).limit(only.limit);
  const rows = await query.execute();
  const now = ctx.clock.now();
  return rows.map((row) => {
    const { serial, seen_at: seenAt, locate_until: locateUntil } = row;
    const mode = row.mode ?? 'running';
    const lastSeenAt = seenAt?.toISOString() ?? null;
    const latest =
      row.report && lastSeenAt ? unpackReport(row.report, { serial, ts: lastSeenAt, mode }) : null;
    return {
      id: row.id,
      userId,
      agentId: row.agent_id,
      serial,
      name: row.name,
      model: row.model,
      firmware: row.firmware,
      address: row.address,
      bindState: 'bound',
      bindError: null,
      status: statusOf(latest, now.getTime() - (seenAt?.getTime() ?? 0), maxTempC),
      mode,
      hold: row.hold_reason && {
        reason: row.hold_reason,
        until: row.hold_until?.toISOString() ?? null,
      },
      lastSeenAt,
      activePoolProfileId: row.active_pool_profile_id,
      locateUntil: locateUntil && locateUntil > now ? locateUntil.toISOString() : null,
      ...row.abilities,
      ratedPowerW: ratedPowers.get(row.model) ?? null,
      latest,
      ...marksOf(row),
    };
  });
}
