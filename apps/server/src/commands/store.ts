import { sql, type RawBuilder } from 'kysely';
import { anyOf, jsonb, type Db } from '../platform/db/database';
import { refuseTakenId } from '../platform/http/api-error';
import { traceColumns } from './effects';
import type { Target } from './line';
import { isPending, type CommandRow, type Progress } from './tables';
import { selectCommands } from './view';

const progressColumns = [
  'state',
  'waiting_for',
  'error',
  'updated_at',
  'due_at',
  'patience_ms',
  'sent_at',
  'acked_at',
  'acked_by',
  'wave_at',
  'sealed_pools',
  'replaced_pools',
] satisfies (keyof Progress)[];

const listed = (columns: readonly string[], prefix = ''): RawBuilder<unknown> =>
  sql.join(columns.map((column) => sql.ref(prefix + column)));

export function loadTargets(db: Db, userIds: string[], machineIds: string[]): Promise<Target[]> {
  return db
    .selectFrom('machines')
    .leftJoin('latest_reports', 'machine_id', 'id')
    .select(['id', 'machines.user_id', 'machines.agent_id', 'machines.serial', 'abilities'])
    .select(['mode', 'seen_at', ...traceColumns])
    .where('id', '=', anyOf(machineIds))
    .where('machines.user_id', '=', anyOf(userIds))
    .execute();
}

export function loadPending(db: Db, machineIds: string[]): Promise<CommandRow[]> {
  return selectCommands(db)
    .where('machine_id', '=', anyOf(machineIds))
    .where(isPending)
    .orderBy('seq')
    .execute();
}

export async function insertCommands(db: Db, commands: CommandRow[]): Promise<void> {
  const [first] = commands;
  if (!first) return;
  const columns = listed(Object.keys(first));
  await sql`insert into commands (${columns})
    select ${columns} from jsonb_populate_recordset(null::commands, ${jsonb(commands)})`
    .execute(db)
    .catch(refuseTakenId);
}

async function updateRows<Row extends { id: string }>(
  db: Db,
  table: 'commands' | 'machines',
  columns: readonly (keyof Row & string)[],
  rows: Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const values = rows.map((row) => {
    const value: Record<string, unknown> = {};
    for (const column of ['id' as const, ...columns]) value[column] = row[column] ?? undefined;
    return value;
  });
  await sql`update ${sql.table(table)} as old set (${listed(columns)}) = (${listed(columns, 'new.')})
    from jsonb_populate_recordset(null::${sql.table(table)}, ${jsonb(values)}) as new
    where old.id = new.id`.execute(db);
}

export const updateCommands = (db: Db, commands: CommandRow[]): Promise<void> =>
  updateRows(db, 'commands', progressColumns, commands);

export const updateTraces = (db: Db, machines: Target[]): Promise<void> =>
  updateRows(db, 'machines', traceColumns, machines);
