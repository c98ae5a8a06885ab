// What a person's or a script's request does to one machine.
import {
  mayWakeHeld,
  setsMode,
  type HoldRequest,
  type Order,
  type PoolSlot,
  type Refusal,
} from '@rigdeck/contract';
import type { Origin, QueuedCommand } from './command';
import { admit, append, displacedBy, modeOrder } from './enqueue';
import {
  hasHold,
  strongestHold,
  withAskedMode,
  withHold,
  withoutHolds,
  withoutRequest,
  withPresentMode,
} from './intent';
import { poolRefusalBy, refusalBy } from './machine';
import type { CommandQueue } from './queue';

type Rejection = Refusal | 'command_pending' | 'held';

interface Request {
  id?: string;
  order: Order;
  origin: Origin;
  /** When it was made. A large batch reaches its last machines later. */
  askedAt: Date;
  pools?: PoolSlot[];
  hold?: HoldRequest | null;
  includeHeld?: boolean;
  endHold?: boolean;
  /** A person is hibernating nothing but faulty machines. */
  isForFault?: boolean;
}

function rejectionOf(queue: CommandQueue, request: Request): Rejection | null {
  const { order, origin, pools, includeHeld, endHold } = request;
  const refusal = pools
    ? poolRefusalBy(queue.machine, pools)
    : refusalBy(queue.machine, order.type);
  if (refusal || order.type !== 'setMode') return refusal;
  const isSelection = origin.batch_id !== null;
  if (setsMode(order, 'running')) {
    const hold = strongestHold(queue.machine.intent);
    const run = { isSelection, isScript: origin.source === 'script', includeHeld, endHold };
    if (hold && !mayWakeHeld(hold.reason, run)) return 'held';
  } else if (isSelection || request.hold) return null;
  const displaced = displacedBy(queue, order, origin);
  const isInTheWay = (other: QueuedCommand): boolean =>
    !displaced.includes(other) && !queue.isAbandoned(other);
  return queue.modeChanges.some(isInTheWay) ? 'command_pending' : null;
}

function addHold(
  queue: CommandQueue,
  { reason, until }: HoldRequest,
  askedAt: Date,
  commandId?: string,
): void {
  const { machine } = queue;
  const intent = { ...machine.intent, askedAt: +askedAt, isUnverified: undefined };
  // A repair takes over from every other hold, so that the machine can be run for a test.
  machine.intent =
    reason === 'repair'
      ? { askedAt: +askedAt, holds: [{ reason }], sleep: 'owed' }
      : withHold(intent, { reason, commandId, until: until ? Date.parse(until) : undefined });
}

/** Gives the new command, or the reason why there is none. */
export function placeRequest(queue: CommandQueue, request: Request): QueuedCommand | Rejection {
  const rejection = rejectionOf(queue, request);
  if (rejection) return rejection;
  const { machine, headingFor } = queue;
  const { order, hold, askedAt } = request;
  const command = append(queue, order, request.origin, request);
  if (order.type !== 'setMode') return command;

  const { asked, holds } = (machine.intent = withPresentMode(machine.intent, headingFor));
  if (hold) addHold(queue, hold, askedAt, command.id);
  else {
    const { mode } = order.payload;
    const ended =
      mode === 'running' ? holds?.filter(({ reason }) => reason !== 'repair') : undefined;
    const rest = withoutHolds(machine.intent, (each) => !!ended?.includes(each));
    machine.intent = withAskedMode(rest, { mode, commandId: command.id }, +askedAt);
    command.replaced_intent = { asked, holds: ended };
  }
  admit(queue, command, request.isForFault);
  return command;
}

/** Holds one machine, and hibernates it unless it is asleep or on its way there. */
export function placeHold(
  queue: CommandQueue,
  request: { origin: Origin; hold: HoldRequest; isForFault: boolean },
): Refusal | null {
  const { machine, headingFor, now } = queue;
  const isRepair = request.hold.reason === 'repair';
  const refusal = refusalBy(machine, 'setMode');
  if (refusal && !isRepair) return refusal;
  if (isRepair && hasHold(machine.intent, 'repair')) return null;
  // A machine that is only watched can still be in repair, which silences its alerts.
  if (refusal) machine.intent = { holds: [{ reason: 'repair' }] };
  else if (headingFor === 'running' || queue.modeChanges.length > 1) {
    placeRequest(queue, { ...request, order: modeOrder('hibernating'), askedAt: now });
  } else {
    machine.intent = withPresentMode(machine.intent, headingFor);
    addHold(queue, request.hold, now);
  }
  return null;
}

/** Ends every hold, and wakes nothing. */
export function endHolds(queue: CommandQueue): void {
  const { machine } = queue;
  if (!strongestHold(machine.intent)) return;
  for (const command of queue.pending) if (command.source === 'hold') queue.cancel(command);
  const { asked, askedAt, sleep } = machine.intent;
  machine.intent = { asked, askedAt, sleep: sleep === 'given' ? sleep : undefined };
}

/** Cancels a command that is not acked, and takes back what it asked for. */
export function withdraw(queue: CommandQueue, command: QueuedCommand): void {
  const { machine } = queue;
  if (!queue.cancel(command) || command.type !== 'setMode') return;
  machine.intent = withoutRequest(machine.intent, command);
  if (command.source === 'reboot') machine.intent = { ...machine.intent, sleep: undefined };
}
