import {
  setsMode,
  type Batch,
  type BatchSummary,
  type CommandError,
  type Locale,
  type Machine,
} from '@rigdeck/contract';
import { commandStrings } from '../strings';
import { nameOfOrder, obstacleTo } from './orders';
import { endedUndone } from './progress';

type Machines = ReadonlyMap<string, Machine>;

/** The same order would end the same way. */
const LASTING_ERRORS: readonly (string | null)[] = [
  'not_found',
  'too_many_pools',
  'worker_too_long',
  'worker_has_braces',
  'held',
] satisfies CommandError[];

export const wordBatch = (batch: BatchSummary, locale: Locale): string =>
  commandStrings[locale](batch.restores ? 'restore' : nameOfOrder(batch));

/** It was restored, or the time of its hold has passed. */
const isOver = ({ restoredBy, hold }: BatchSummary, nowMs: number): boolean =>
  restoredBy !== null || (!!hold?.until && Date.parse(hold.until) <= nowMs);

export const isRestorable = (batch: BatchSummary, nowMs: number): boolean =>
  setsMode(batch, 'hibernating') && !isOver(batch, nowMs);

/** The machines that the batch left undone, that still need it, and that can take it now. */
export function machinesToRetry(batch: Batch, machines: Machines, nowMs: number): string[] {
  if (isOver(batch, nowMs)) return [];
  return batch.results
    .filter((result) => endedUndone(result) && !LASTING_ERRORS.includes(result.error))
    .flatMap(({ machineId }) => machines.get(machineId) ?? [])
    .filter((machine) => !obstacleTo(machine, batch.type))
    .filter((machine) => machine.status === 'offline' || !setsMode(batch, machine.mode))
    .map(({ id }) => id);
}

/** How many of the batch's machines still have the hold that it asked for. */
export function countStillHeld({ results, hold }: Batch, machines: Machines): number {
  if (!hold) return 0;
  return results.filter(({ machineId }) => {
    const held = machines.get(machineId)?.hold;
    return held?.reason === hold.reason && held.until === hold.until;
  }).length;
}
