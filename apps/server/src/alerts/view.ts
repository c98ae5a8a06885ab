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
import { sql, type RawBuilder } from 'kysely';
import { anyOf, type Db } from '../platform/db/database';
import { olderThan, readPage } from '../platform/http/paging';

const PAGE_SIZE = 100;

const isActive = sql`cleared_at is null and not acknowledged`;
const inView: Record<AlertView, RawBuilder<unknown>> = {
  all: sql`true`,
  active: isActive,
  critical: sql`${isActive} and type = ${anyOf(alertTypesOf('critical'))}`,
};

async function selectAlerts(
  db: Db,
  userId: string,
  locale: Locale,
  filter: RawBuilder<boolean>,
  limit: number,
): Promise<MachineAlert[]> {
  const rows = await db
    .selectFrom('alerts')
    .innerJoin('machines', 'machines.id', 'machine_id')
    .selectAll('alerts')
    .select('name')
    .where('alerts.user_id', '=', userId)
    .where(filter)
    .orderBy('seq', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => {
    const cause = { type: row.type, params: row.params } as AlertCause;
    return {
      id: row.id,
      machineId: row.machine_id,
      machineName: row.name,
      ...cause,
      severity: severityOf[row.type],
      message: alertMessage(cause, locale),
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
  return selectAlerts(db, userId, locale, sql`alerts.id = ${anyOf(ids)}`, ids.length);
}

export function listAlerts(
  db: Db,
  userId: string,
  locale: Locale,
  { after, show = 'all' }: { after?: string; show?: AlertView },
): Promise<ListPage<MachineAlert>> {
  const filter = sql<boolean>`${inView[show]} and ${olderThan('alerts', ['user_id', userId], after)}`;
  return readPage(PAGE_SIZE, (limit) => selectAlerts(db, userId, locale, filter, limit));
}

export async function countActiveAlerts(db: Db, userId: string): Promise<number> {
  const { rows } = await sql<{ count: number }>`select count(*)::int from alerts
    where user_id = ${userId} and ${isActive}`.execute(db);
  return rows[0]?.count ?? 0;
}
