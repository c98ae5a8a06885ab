import type { Command, ListPage, Order } from '@rigdeck/contract';
import type { SelectQueryBuilder } from 'kysely';
import { anyOf, type Db, type Tables } from '../platform/db/database';
import { olderThan, readPage } from '../platform/http/paging';
import type { CommandRow } from './tables';

export const PAGE_SIZE = 50;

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

export function readHistory(
  db: Db,
  machineId: string,
  afterId: string | undefined,
): Promise<ListPage<Command>> {
  return readPage(PAGE_SIZE, async (limit) => {
    const rows = await selectCommands(db)
      .where('machine_id', '=', machineId)
      .where(olderThan('commands', ['machine_id', machineId], afterId))
      .orderBy('seq', 'desc')
      .limit(limit)
      .execute();
    return rows.map(commandOf);
  });
}
