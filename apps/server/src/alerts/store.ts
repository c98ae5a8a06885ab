import { DAY, type AlertKind } from '@rigdeck/contract';
import type { Selectable } from 'kysely';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { givenRows, insertRows, updateRows } from '../platform/db/bulk';
import { anyOf, type Db, type Tables } from '../platform/db/database';
import { publishToOwners } from '../platform/events';
import { ALERTS_PER_TRANSACTION, isOpen, isWanted } from './conditions';

const KEPT_FOR_MS = 30 * DAY;
const KEPT_PER_MACHINE_AND_TYPE = 20;

export type AlertRow = Omit<Selectable<Tables['alerts']>, 'seq'>;
export type AlertKey = Pick<AlertRow, 'machine_id' | 'type'>;

const changingColumns = [
  'params',
  'cleared_at',
  'needs_notice',
  'notified_params',
  'earlier_details',
] as const;
const fixedColumns = ['id', 'machine_id', 'user_id', 'type', 'created_at', 'notified_at'] as const;

/** Whoever waits for several alerts locks them in the order of their ids. */
export function lockOpenAlerts(
  trx: Db,
  machineIds: string[],
  types: AlertKind[],
): Promise<AlertRow[]> {
  return trx
    .selectFrom('alerts')
    .select([...fixedColumns, ...changingColumns, 'acknowledged'])
    .where('machine_id', '=', anyOf(machineIds))
    .where('type', 'in', types)
    .where(isOpen)
    .orderBy('id')
    .forUpdate()
    .execute();
}

/** Those of the keys that may have an alert, each with what a new one starts from. */
export async function findWanted(
  trx: Db,
  keys: AlertKey[],
): Promise<(AlertKey & Pick<AlertRow, 'user_id' | 'notified_at'>)[]> {
  if (keys.length === 0) return [];
  return trx
    .selectFrom(givenRows('alerts', ['machine_id', 'type'], keys))
    .innerJoin('machines', 'machines.id', 'given.machine_id')
    .leftJoin('alert_rules', 'alert_rules.user_id', 'machines.user_id')
    .select(['given.machine_id', 'given.type', 'machines.user_id'])
    .select((eb) =>
      eb
        .selectFrom('alerts')
        .select('notified_at')
        .whereRef('alerts.machine_id', '=', 'given.machine_id')
        .whereRef('alerts.type', '=', 'given.type')
        .orderBy('seq', 'desc')
        .limit(1)
        .as('notified_at'),
    )
    .where((eb) => isWanted(eb.ref('given.type')))
    .execute();
}

/** Trouble that comes and goes all month must not fill the table. */
async function dropOldest(trx: Db, keys: AlertKey[]): Promise<void> {
  const oldest = trx
    .selectFrom(givenRows('alerts', ['machine_id', 'type'], keys))
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('alerts')
        .select('id')
        .whereRef('alerts.machine_id', '=', 'given.machine_id')
        .whereRef('alerts.type', '=', 'given.type')
        .orderBy('seq', 'desc')
        .offset(KEPT_PER_MACHINE_AND_TYPE)
        .limit(KEPT_PER_MACHINE_AND_TYPE)
        .as('oldest'),
    )
    .select('oldest.id');
  const ids = (await oldest.execute()).map(({ id }) => id);
  if (ids.length > 0) await trx.deleteFrom('alerts').where('id', '=', anyOf(ids)).execute();
}

/** Stores the rows, and tells the phones. */
export async function saveAlerts(trx: Db, changed: AlertRow[], added: AlertRow[]): Promise<void> {
  await updateRows(trx, 'alerts', 'id', changingColumns, changed);
  if (added.length > 0) {
    await insertRows(trx, 'alerts', [...fixedColumns, ...changingColumns], added)
      // Another server has just raised the same.
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await dropOldest(trx, added);
  }
  await publishToOwners(trx, 'alerts', [...changed, ...added]);
  const machines = [...changed.filter((alert) => alert.cleared_at), ...added].map(
    ({ machine_id, user_id }) => ({ id: machine_id, user_id }),
  );
  await publishToOwners(trx, 'machines', machines);
}

export async function dropOldAlerts({ db, clock }: Context): Promise<void> {
  const old = db
    .selectFrom('alerts')
    .select('id')
    .where('cleared_at', '<', after(clock.now(), -KEPT_FOR_MS))
    .limit(ALERTS_PER_TRANSACTION);
  const dropSome = db.deleteFrom('alerts').where('id', 'in', old).returning('id');
  while ((await dropSome.execute()).length === ALERTS_PER_TRANSACTION);
}
