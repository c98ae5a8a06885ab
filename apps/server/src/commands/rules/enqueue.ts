import { randomUUID } from 'node:crypto';
import { setsMode, type Mode, type Order, type PoolSlot } from '@rigdeck/contract';
import { sealPools, slotsFor } from '../../pools/slots';
import { firstProgress, type Origin, type QueuedCommand } from './command';
import { hasHold, isHeld, withHold } from './intent';
import type { CommandQueue } from './queue';

export const modeOrder = (mode: Mode): Order => ({ type: 'setMode', payload: { mode } });

/** The pending commands that this order cancels. */
export function displacedBy(queue: CommandQueue, order: Order, origin: Origin): QueuedCommand[] {
  if (order.type !== 'setMode') return [];
  const hibernates = setsMode(order, 'hibernating');
  return queue.modeChanges.filter((other) => {
    const { stage } = other.progress;
    if (stage === 'acked') return false;
    if (hibernates && setsMode(other, 'running')) {
      // An offered wake is left to run, unless it would wake a held machine.
      return stage !== 'sent' || isHeld(queue.machine.intent, +queue.now);
    }
    const isPutBack = ['hold', 'reboot'].includes(other.source) && setsMode(other, 'hibernating');
    if (isPutBack && !hibernates) return true;
    return stage !== 'sent' && origin.scheduled_as !== null && other.scheduled_as !== null;
  });
}

/** Puts a command at the end of a machine's queue, and changes nothing else. */
export function append(
  queue: CommandQueue,
  order: Order,
  origin: Origin,
  { id = randomUUID(), pools }: { id?: string; pools?: PoolSlot[] } = {},
): QueuedCommand {
  const { machine, now } = queue;
  const command: QueuedCommand = {
    id,
    machine_id: machine.id,
    agent_id: machine.agent_id,
    progress: firstProgress(order, origin),
    pool_count: pools?.length ?? 0,
    created_at: now,
    updated_at: now,
    sent_at: null,
    shed_w: null,
    replaced_intent: null,
    sealed_pools: pools ? sealPools(queue.keys, id, slotsFor(pools, machine.serial)) : null,
    ...order,
    ...origin,
  };
  queue.add(command);
  return command;
}

function holdForFault(queue: CommandQueue, commandId: string): void {
  const { intent } = queue.machine;
  if (hasHold(intent, 'repair') || hasHold(intent, 'heat')) return;
  if (!hasHold(intent, 'fault')) queue.notices.push('faultHold');
  queue.machine.intent = withHold(intent, { reason: 'fault', commandId });
}

/** What follows from every appended command that is to run: a fault hold, and cancelling others. */
export function admit(queue: CommandQueue, command: QueuedCommand, isForFault = false): void {
  const hibernates = setsMode(command, 'hibernating');
  if (hibernates && (isForFault || queue.machine.is_overheated)) holdForFault(queue, command.id);
  for (const other of displacedBy(queue, command, command)) {
    if (other === command) continue;
    queue.cancel(other);
    const isCutShort = command.source === 'schedule' && hibernates && setsMode(other, 'running');
    if (isCutShort) queue.missed.push(other);
  }
}
