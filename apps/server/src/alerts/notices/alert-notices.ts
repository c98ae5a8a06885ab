// Moves the alerts that are due to be told into their accounts' next notices.
import {
  alertMessage,
  displayNameOf,
  inEachLocale,
  MINUTE,
  type AlertCause,
  type AlertKind,
} from '@rigdeck/contract';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { Context } from '../../platform/context';
import { anyOf, type Db, type Tables } from '../../platform/db/database';
import { ALERTS_PER_TRANSACTION, hasPassed, isCritical } from '../conditions';
import { addToGroups, isGroupDue } from './groups';

const WARNING_GAP_MS = 30 * MINUTE;
/** A push holds about 4 KB. */
const LONGEST_MESSAGE = /^(.{600}).+/su;

function isAlertDue(now: Date): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'alerts'>();
  // The site's own notice stands for these.
  const inOutage = eb
    .selectFrom('site_outages')
    .innerJoin('machines', 'machines.agent_id', 'site_outages.agent_id')
    .select('machines.id')
    .whereRef('machines.id', '=', 'alerts.machine_id');
  return eb.and([
    eb.ref('alerts.needs_notice'),
    eb.or([isCritical, hasPassed(WARNING_GAP_MS, eb.ref('alerts.notified_at'), now)]),
    eb('alerts.type', '!=', 'offline').or(eb.not(eb.exists(inOutage))),
  ]);
}

async function groupSome(trx: Db, userId: string, type: AlertKind, now: Date): Promise<number> {
  const alerts = await trx
    .selectFrom('alerts')
    .innerJoin('machines', 'machines.id', 'machine_id')
    .select(['alerts.id', 'params', 'machine_id', 'agent_id', 'name', 'serial', 'model'])
    .where('alerts.user_id', '=', userId)
    .where('type', '=', type)
    .where(isAlertDue(now))
    .orderBy('seq')
    .limit(ALERTS_PER_TRANSACTION)
    .forUpdate('alerts')
    .skipLocked()
    .execute();
  await trx
    .updateTable('alerts')
    .set(({ ref }) => ({ needs_notice: false, notified_at: now, notified_params: ref('params') }))
    .where('id', '=', anyOf(alerts.map(({ id }) => id)))
    .execute();
  const entries = alerts.map((row) => {
    const alert = { ...({ type, params: row.params } as AlertCause), machineModel: row.model };
    const message = inEachLocale((locale) =>
      alertMessage(alert, locale).replace(LONGEST_MESSAGE, '$1…'),
    );
    const subject = {
      name: displayNameOf(row),
      message,
      agentId: row.agent_id,
      machineId: row.machine_id,
    };
    return { userId, topic: type, subject };
  });
  await addToGroups(trx, entries);
  return alerts.length;
}

export async function groupDueAlerts({ db, clock }: Context, types: AlertKind[]): Promise<void> {
  const now = clock.now();
  // This runs each second, so a group's thousands of waiting alerts are read only once it is due.
  const waiting = db
    .selectFrom('alerts')
    .select(['type', 'user_id'])
    .distinct()
    .where(({ ref }) => ref('needs_notice'))
    .where('type', 'in', types);
  const due = await db
    .selectFrom(waiting.as('waiting'))
    .leftJoin('notice_groups', (join) =>
      join.onRef('notice_groups.user_id', '=', 'waiting.user_id').onRef('topic', '=', 'type'),
    )
    .selectAll('waiting')
    .where(({ ref }) => isGroupDue(ref('type'), now))
    .where((eb) => {
      const oneDue = eb
        .selectFrom('alerts')
        .select('id')
        .whereRef('alerts.user_id', '=', 'waiting.user_id')
        .whereRef('alerts.type', '=', 'waiting.type')
        .where(isAlertDue(now))
        .limit(1);
      return eb(oneDue, 'is not', null);
    })
    .execute();
  for (const { user_id: userId, type } of due) {
    const work = (trx: Db): Promise<number> => groupSome(trx, userId, type, now);
    while ((await db.transaction().execute(work)) === ALERTS_PER_TRANSACTION);
  }
}
