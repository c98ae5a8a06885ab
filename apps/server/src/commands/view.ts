import type { Command, ListPage } from '@rigdeck/contract';
import { anyOf, type Db } from '../platform/db/database';
import { olderThan, readPage } from '../platform/http/paging';
import { orderOf, PAGE_SIZE, selectCommands, type CommandRow } from './store/commands';

export function commandOf(row: CommandRow): Command {
  return {
    id: row.id,
    machineId: row.machine_id,
    ...orderOf(row),
    state: row.state,
    waitingFor: row.waiting_for,
    error: row.error,
    source: row.source,
    requestedBy: row.requested_by,
    batchId: row.batch_id,
    createdAt: row.created_at.toISOString(),
    updatedAt: row.updated_at.toISOString(),
  };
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
