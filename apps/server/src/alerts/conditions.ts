// Conditions that several queries share.
import { alertTypesOf, SECOND, type AlertKind } from '@rigdeck/contract';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import { after } from '../platform/clock';
import type { Db, Tables } from '../platform/db/database';

/** Few enough that a tap gets its turn on the embedded database between two transactions. */
export const ALERTS_PER_TRANSACTION = 500;

const TYPES_IN_REPAIR: AlertKind[] = ['overTemp', 'poolChanged'];
const SERVER_CLOCK_SKEW_MS = 5 * SECOND;

const eb = expressionBuilder<Tables, 'alerts' | 'machines' | 'alert_rules'>();

export const isOpen = eb('alerts.cleared_at', 'is', null);
export const isActive = isOpen.and(eb.not('alerts.acknowledged'));
export const isCritical = eb('alerts.type', 'in', alertTypesOf('critical'));

/** Whether a machine gets alerts of this type. Join `machines`, and left-join `alert_rules`. */
export function isWanted(type: Expression<AlertKind>): Expression<SqlBool> {
  const toggles = eb.ref('alert_rules.rules', '->').key('enabled');
  return eb.and([
    sql<SqlBool>`(${toggles} ->> ${type}::text)::boolean is not false`,
    eb.or([
      eb('machines.hold_reason', 'is distinct from', 'repair'),
      eb(type, 'in', TYPES_IN_REPAIR),
    ]),
  ]);
}

/** Open alerts that fail `isWanted`. It starts from the few causes, since judging each alert is slow. */
export function findSomeUnwanted(db: Db): Promise<{ machine_id: string; type: AlertKind }[]> {
  const open = db.selectFrom('alerts').select(['machine_id', 'type']).where(isOpen);
  const inRepair = db.selectFrom('machines').select('id').where('hold_reason', '=', 'repair');
  const isSwitchedOff = sql<SqlBool>`(user_id, type) in (
    select user_id, key from alert_rules, jsonb_each(rules -> 'enabled') where value = 'false')`;
  return open
    .where(isSwitchedOff)
    .unionAll(open.where('machine_id', 'in', inRepair).where('type', 'not in', TYPES_IN_REPAIR))
    .limit(ALERTS_PER_TRANSACTION)
    .execute();
}

/** True also for no time, and for one in the future, which a wrong clock left behind. */
export function hasPassed(
  spanMs: number,
  since: Expression<Date | null>,
  now: Date,
): Expression<SqlBool> {
  return eb.or([
    eb(since, 'is', null),
    eb(since, '<=', after(now, -spanMs)),
    eb(since, '>', after(now, SERVER_CLOCK_SKEW_MS)),
  ]);
}
