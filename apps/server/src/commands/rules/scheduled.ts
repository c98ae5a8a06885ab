// What a due rule, a hold's end and a restore do to one machine.
import { GRACE_MS, modeAfterAction, type ScheduleAction } from '@rigdeck/contract';
import type { Origin, QueuedCommand } from './command';
import { admit, append, modeOrder } from './enqueue';
import {
  isHeld,
  strongestHold,
  wantedMode,
  withAskedMode,
  withoutEndedHolds,
  withoutRequest,
  withPresentMode,
} from './intent';
import { refusalBy } from './machine';
import type { CommandQueue } from './queue';

type Outcome = QueuedCommand | 'held' | 'not_needed';

export const isTooLate = (dueAt: Date | number, now: Date): boolean => +dueAt + GRACE_MS <= +now;

/** A command that cannot run is still kept, so that the history and scheduleMissed show it. */
function admitInTime(queue: CommandQueue, command: QueuedCommand, dueAt: Date | number): void {
  const refusal = refusalBy(queue.machine, 'setMode');
  if (isTooLate(dueAt, queue.now)) queue.end(command, 'expired', 'not_started');
  else if (refusal) queue.end(command, 'failed', refusal);
  else admit(queue, command);
}

export function followRule(
  queue: CommandQueue,
  action: ScheduleAction,
  origin: Origin,
  dueAt: Date,
): QueuedCommand {
  const { machine } = queue;
  const mode = modeAfterAction[action];
  const before = withoutEndedHolds(withPresentMode(machine.intent, queue.headingFor), +dueAt);
  const command = append(queue, modeOrder(mode), origin);
  command.replaced_intent = { asked: before.asked };
  machine.intent = withAskedMode(before, { mode, commandId: command.id }, +dueAt);
  if (wantedMode(machine.intent, +dueAt) === mode) admitInTime(queue, command, dueAt);
  else {
    queue.end(command, 'failed', 'held');
    if (mode === 'running') queue.notices.push('wakeSkipped');
  }
  return command;
}

function takeWantedMode(queue: CommandQueue, origin: Origin, dueAt: Date | number): Outcome {
  const { machine, now } = queue;
  const intent = (machine.intent = withoutEndedHolds(machine.intent, +now));
  if (isHeld(intent, +now)) return 'held';
  const mode = wantedMode(intent, +now);
  if (!mode) return 'not_needed';
  machine.intent = withAskedMode(intent, { ...intent.asked, mode }, +dueAt);
  if (mode === queue.headingFor) return 'not_needed';
  const scheduled_as = { action: mode === 'running' ? 'wake' : 'hibernate', time: null } as const;
  const command = append(queue, modeOrder(mode), { ...origin, scheduled_as });
  admitInTime(queue, command, dueAt);
  return command;
}

export function endTimedHold(queue: CommandQueue, origin: Origin): Outcome {
  const hold = strongestHold(queue.machine.intent);
  if (!hold) return 'not_needed';
  return hold.until === undefined ? 'held' : takeWantedMode(queue, origin, hold.until);
}

/** Takes back a batch's hibernate, and brings the machine to the mode that is wanted without it. */
export function restore(
  queue: CommandQueue,
  hibernate: Pick<QueuedCommand, 'id' | 'replaced_intent'>,
  origin: Origin,
  dueAt: Date,
): Outcome {
  const pending = queue.find(hibernate.id);
  if (pending) queue.cancel(pending);
  queue.machine.intent = withoutRequest(queue.machine.intent, hibernate);
  return takeWantedMode(queue, origin, dueAt);
}
