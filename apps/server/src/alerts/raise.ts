import { alertTypesOf, type AlertCause, type AlertKind } from '@rigdeck/contract';
import { sql } from 'kysely';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { jsonb, type Db } from '../platform/db/database';
import { publishToOwners } from '../platform/events';
import { REPEAT_AFTER_MS } from './judge';
import { notifyOf, type RaisedAlert } from './notify';

/** Raises each, unless its type is switched off or it is open and not yet due again. */
export async function raiseAlerts(
  ctx: Context,
  trx: Db,
  alerts: { userId: string; machineId: string; cause: AlertCause }[],
): Promise<void> {
  if (alerts.length === 0) return;
  const now = ctx.clock.now();
  const dueSince = after(now, -REPEAT_AFTER_MS);
  const wanted = alerts.map(({ machineId, cause }) => ({ machine_id: machineId, ...cause }));
  const { rows } = await sql<RaisedAlert & { is_news: boolean }>`
    with raised as (
      insert into alerts (machine_id, user_id, type, params, created_at)
      select distinct on (machine_id, type) machine_id, machines.user_id, type, params, ${now}
      from jsonb_to_recordset(${jsonb(wanted)}) as wanted (machine_id uuid, type text, params jsonb)
      join machines on machines.id = machine_id
      left join alert_rules using (user_id)
      where (rules -> 'enabled' ->> type)::boolean is not false
      order by machine_id, type
      on conflict (machine_id, type) where cleared_at is null do update
        set params = excluded.params, created_at = ${now}, acknowledged = false, seq = default
        where alerts.created_at <= ${dueSince}
          and not (alerts.acknowledged and alerts.type = any(${alertTypesOf('warning')}))
      returning id, user_id, machine_id, type)
    -- A machine that comes and goes does not notify again while its last alert is unread.
    select *, not exists (
      select from alerts where machine_id = raised.machine_id and type = raised.type
        and created_at > ${dueSince} and not acknowledged) as is_news
    from raised`.execute(trx);
  await publishToOwners(trx, 'alerts', rows);
  await notifyOf(
    ctx,
    trx,
    rows.filter((row) => row.is_news),
  );
}

export async function clearAlerts(
  ctx: Context,
  trx: Db,
  alerts: { machineId: string; type: AlertKind }[],
): Promise<void> {
  if (alerts.length === 0) return;
  const { rows } = await sql<{ id: string; user_id: string }>`
    update alerts set cleared_at = ${ctx.clock.now()}
    from jsonb_to_recordset(${jsonb(alerts)}) as over_ ("machineId" uuid, type text)
    where machine_id = "machineId" and alerts.type = over_.type and cleared_at is null
    returning id, user_id`.execute(trx);
  await publishToOwners(trx, 'alerts', rows);
}
