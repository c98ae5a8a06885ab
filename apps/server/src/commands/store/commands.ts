import { insertRows, updateRows } from '../../platform/db/bulk';
import { anyOf, type Db } from '../../platform/db/database';
import { refuseTakenId } from '../../platform/http/api-error';
import { effectColumns } from '../rules/effects';
import type { SwitchedMachine } from '../rules/queue';
import { isPending, type CommandRow, type Progress } from '../tables';
import { selectCommands } from '../view';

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
] satisfies (keyof Progress)[];

export function loadMachines(
  db: Db,
  userIds: string[],
  machineIds: string[],
): Promise<SwitchedMachine[]> {
  return db
    .selectFrom('machines')
    .leftJoin('latest_reports', 'machine_id', 'id')
    .select(['id', 'machines.user_id', 'machines.agent_id', 'machines.serial', 'abilities'])
    .select(['mode', 'seen_at', ...effectColumns])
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
  const columns = Object.keys(first) as (keyof CommandRow)[];
  await insertRows(db, 'commands', columns, commands).execute().catch(refuseTakenId);
}

export const updateCommands = (db: Db, commands: CommandRow[]): Promise<void> =>
  updateRows(db, 'commands', 'id', progressColumns, commands);

export const updateTraces = (db: Db, machines: SwitchedMachine[]): Promise<void> =>
  updateRows(db, 'machines', 'id', effectColumns, machines);
