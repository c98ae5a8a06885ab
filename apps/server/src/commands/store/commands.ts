import { pendingStates, type Order } from '@rigdeck/contract';
import { expressionBuilder, sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { insertRows, updateRows } from '../../platform/db/bulk';
import { anyOf, type Db, type Tables } from '../../platform/db/database';
import { refuseTakenId } from '../../platform/http/api-error';
import { wavePlaceAt, type QueuedCommand } from '../rules/command';
import { columnsOf, progressOf } from '../rules/progress';

/** Of a list of commands or of batches. */
export const PAGE_SIZE = 50;

export type CommandRow = Omit<Selectable<Tables['commands']>, keyof Order | 'seq'> & Order;

export const whereCommand = expressionBuilder<Tables, 'commands'>();
// With literals, so that the planner can use the partial indexes.
export const isPending = whereCommand(
  'commands.state',
  'in',
  pendingStates.map((state) => sql.lit(state)),
);
export const isAwaitingWave = whereCommand('commands.waiting_for', '=', sql.lit('wave'));
export const isCancellable = isPending.and('commands.state', '<>', 'acked');

const changingColumns = [
  'state',
  'waiting_for',
  'error',
  'due_at',
  'patience_ms',
  'acked_at',
  'acked_by',
  'updated_at',
  'sent_at',
  'wave_at',
  'agent_id',
  'shed_w',
  'sealed_pools',
] as const;

export const rowOf = (queued: QueuedCommand): CommandRow =>
  Object.assign({}, queued, columnsOf(queued.progress), { wave_at: wavePlaceAt(queued) });

export function selectCommands(db: Db): SelectQueryBuilder<Tables, 'commands', CommandRow> {
  return db.selectFrom('commands').selectAll().$castTo<CommandRow>();
}

export function orderOf({ type, payload }: Pick<Tables['commands'], keyof Order>): Order {
  return { type, payload } as Order;
}

export async function loadPending(db: Db, machineIds: string[]): Promise<QueuedCommand[]> {
  const rows = await selectCommands(db)
    .where('machine_id', '=', anyOf(machineIds))
    .where(isPending)
    .orderBy('seq')
    .execute();
  return rows.map((row) => Object.assign(row, { progress: progressOf(row) }));
}

export async function insertCommands(db: Db, commands: QueuedCommand[]): Promise<void> {
  const rows = commands.map(rowOf);
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]).filter((key) => key !== 'progress') as (keyof CommandRow)[];
  await insertRows(db, 'commands', columns, rows).execute().catch(refuseTakenId);
}

export const updateCommands = (db: Db, commands: QueuedCommand[]): Promise<void> =>
  updateRows(db, 'commands', 'id', changingColumns, commands.map(rowOf));
