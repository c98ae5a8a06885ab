import type { Selectable } from 'kysely';
import { updateRows } from '../../platform/db/bulk';
import { anyOf, type Db, type Tables } from '../../platform/db/database';
import { publishToOwners } from '../../platform/events';
import { strongestHold } from '../rules/intent';
import { sleepCheckAt } from '../rules/keep-asleep';
import { effectColumns, type SwitchedMachine } from '../rules/machine';
import type { CommandQueue } from '../rules/queue';

/** Worked out from the intent, so that queries and other features can read them. */
const holdColumns = ['hold_reason', 'hold_until', 'sleep_check_at'] as const;
/** A change to one of these is announced. */
const publicColumns = [...effectColumns, 'hold_reason', 'hold_until'] as const;
const writtenColumns = [...effectColumns, ...holdColumns, 'intent'] as const;

export type MachineRow = SwitchedMachine &
  Pick<Selectable<Tables['machines']>, (typeof holdColumns)[number]>;

export async function loadMachines(
  db: Db,
  userIds: string[],
  machineIds: string[],
): Promise<MachineRow[]> {
  const rows = await db
    .selectFrom('machines')
    .leftJoin('latest_reports', 'machine_id', 'id')
    .select(['id', 'machines.user_id', 'machines.agent_id', 'machines.serial', 'abilities'])
    .select(['mode', 'seen_at', 'report', ...writtenColumns])
    .select(({ selectFrom }) =>
      selectFrom('alerts')
        .select('alerts.id')
        .whereRef('alerts.machine_id', '=', 'machines.id')
        .where('type', '=', 'overTemp')
        .where('cleared_at', 'is', null)
        .limit(1)
        .as('heat_alert_id'),
    )
    .where('id', '=', anyOf(machineIds))
    .where('machines.user_id', '=', anyOf(userIds))
    .execute();
  return rows.map((row) =>
    Object.assign(row, {
      mode: row.mode ?? 'running',
      intent: row.intent ?? {},
      is_overheated: row.heat_alert_id !== null,
    }),
  );
}

const dateOf = (ms: number | null | undefined): Date | null => (ms == null ? null : new Date(ms));

function rowOf(queue: CommandQueue): MachineRow {
  const hold = strongestHold(queue.machine.intent);
  return Object.assign(queue.machine, {
    hold_reason: hold?.reason ?? null,
    hold_until: dateOf(hold?.until),
    sleep_check_at: dateOf(sleepCheckAt(queue)),
  });
}

/** Writes the columns that differ from `stored`, which is by machine id. */
export async function saveMachines(
  db: Db,
  queues: CommandQueue[],
  stored: Map<string, MachineRow>,
): Promise<void> {
  const differs = (row: MachineRow, column: keyof MachineRow): boolean =>
    row[column]?.valueOf() !== stored.get(row.id)?.[column]?.valueOf();
  const rows = queues
    .map(rowOf)
    .filter((row) => writtenColumns.some((column) => differs(row, column)));
  const columns = writtenColumns.filter((column) => rows.some((row) => differs(row, column)));
  await updateRows(db, 'machines', 'id', columns, rows);
  const announced = rows.filter((row) => publicColumns.some((column) => differs(row, column)));
  await publishToOwners(db, 'machines', announced);
}
