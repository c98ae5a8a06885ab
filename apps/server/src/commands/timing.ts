import { goesInWaves, SECOND, type Order } from '@rigdeck/contract';
import type { Origin } from './tables';

/** A command that no server has sent by then has no link to go through. */
export const HANDOVER_MS = 5 * SECOND;

/** Schedules and batches that go in waves outlast a short outage. The rest has one minute in all. */
export function isPatient(command: Order & Origin): boolean {
  return command.rule !== null || (command.batch_id !== null && goesInWaves(command));
}
