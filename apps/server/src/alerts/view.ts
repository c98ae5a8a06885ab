import {
  alertMessage,
  alertTypesOf,
  severityOf,
  type AlertCause,
  type AlertView,
  type ListPage,
  type Locale,
  type MachineAlert,
} from '@rigdeck/contract';
import { anyOf, type Db } from '../platform/db/database';
import { olderThan, readPage } from '../platform/http/paging';
import { isActive } from './conditions';

/** The app reads every active alert, to fold them by type and site. */
const pageSizes: Record<AlertView, number> = { all: 100, active: 1000, critical: 1000 };

interface AlertFilter {
  ids?: string[];
  after?: string;
  show?: AlertView;
}

async function selectAlerts(
  db: Db,
  userId: string,
  locale: Locale,
  { ids, after, show = 'all' }: AlertFilter,
  limit: number,
): Promise<MachineAlert[]> {
  let query = db
    .selectFrom('alerts')
    .innerJoin('machines', 'machines.id', 'machine_id')
    .select(['alerts.id', 'type', 'params', 'created_at', 'acknowledged', 'cleared_at'])
    .select(['machine_id', 'name', 'model', 'agent_id'])
    .where('alerts.user_id', '=', userId)
    .where(olderThan('alerts', ['user_id', userId], after))
    .orderBy('seq', 'desc')
    .limit(limit);
  if (ids) query = query.where('alerts.id', '=', anyOf(ids));
  if (show !== 'all') query = query.where(isActive);
  if (show === 'critical') query = query.where('type', 'in', alertTypesOf('critical'));
  return (await query.execute()).map((row) => {
    const cause = { type: row.type, params: row.params } as AlertCause;
    const subject = { ...cause, machineModel: row.model };
    return {
      id: row.id,
      machineId: row.machine_id,
      machineName: row.name,
      agentId: row.agent_id,
      ...subject,
      severity: severityOf[row.type],
      message: alertMessage(subject, locale),
      createdAt: row.created_at.toISOString(),
      acknowledged: row.acknowledged,
      clearedAt: row.cleared_at?.toISOString() ?? null,
    };
  });
}

/** Newest first. */
export function readAlerts(
  db: Db,
  userId: string,
  locale: Locale,
  ids: string[],
): Promise<MachineAlert[]> {
  return selectAlerts(db, userId, locale, { ids }, ids.length);
}

export function listAlerts(
  db: Db,
  userId: string,
  locale: Locale,
  filter: Omit<AlertFilter, 'ids'>,
): Promise<ListPage<MachineAlert>> {
  const size = pageSizes[filter.show ?? 'all'];
  return readPage(size, (limit) => selectAlerts(db, userId, locale, filter, limit));
}

export async function countActiveAlerts(db: Db, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('alerts')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('user_id', '=', userId)
    .where(isActive)
    .executeTakeFirstOrThrow();
  return Number(count);
}
