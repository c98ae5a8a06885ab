import type { Command, Listing, Order } from '@rigdeck/contract';
import type { SelectQueryBuilder } from 'kysely';
import { anyOf, type Db, type Tables } from '../platform/db/database';
import type { CommandRow } from './tables';

const PAGE_SIZE = 50;

export function orderOf({ type, payload }: Pick<Tables['commands'], keyof Order>): Order {
  return { type, payload } as Order;
}

export function commandOf(row: CommandRow): Command {
  return {
    id: row.id,
    machineId: row.machine_id,
    ...orderOf(row),
    state: row.state,
    waitingFor: row.waiting_for,
    error: row.error,
    source: row.rule ? 'schedule' : 'user',
    requestedBy: row.requested_by,
    batchId: row.batch_id,
    createdAt: row.created_at.toISOString(),
    updatedAt: row.updated_at.toISOString(),
  };
}

export function selectCommands(db: Db): SelectQueryBuilder<Tables, 'commands', CommandRow> {
  return db.selectFrom('commands').selectAll().$castTo<CommandRow>();
}

/** Those of these commands that are the account's, oldest first. */
export async function readCommands(db: Db, userId: string, ids: string[]): Promise<Command[]> {
  const rows = await selectCommands(db)
    .where('id', '=', anyOf(ids))
    .where('user_id', '=', userId)
    .orderBy('seq')
    .execute();
  return rows.map(commandOf);
}

/** A page out of a query that was limited to `PAGE_LIMIT` rows. */
export function pageOf<T extends { id: string }>(rows: T[]): Listing<T> {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, next: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
}
export const PAGE_LIMIT = PAGE_SIZE + 1;

export async function readHistory(
  db: Db,
  machineId: string,
  afterId: string | undefined,
): Promise<Listing<Command>> {
  let query = selectCommands(db).where('machine_id', '=', machineId);
  if (afterId) {
    const last = db.selectFrom('commands').select('seq').where('id', '=', afterId);
    query = query.where('seq', '<', last.where('machine_id', '=', machineId));
  }
  const rows = await query.orderBy('seq', 'desc').limit(PAGE_LIMIT).execute();
  return pageOf(rows.map(commandOf));
}
