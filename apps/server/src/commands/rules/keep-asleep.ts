// What the server does by itself to a machine that should be asleep and is not.
import { HOUR, SECOND, type CommandSource } from '@rigdeck/contract';
import { loneOrigin, serverAsks } from './command';
import { admit, append, modeOrder } from './enqueue';
import { hasHold, isHeld, isHeldAsleep, withHold, withPresentMode, type Intent } from './intent';
import { isOnline, refusalBy } from './machine';
import type { CommandQueue } from './queue';

const TRIES_PER_HOUR = 3;
/** After a hibernate that left the machine running. It is time enough for two more reports. */
const RETRY_AFTER_MS = 30 * SECOND;

const retryAt = ({ failedAt }: Intent): number => (failedAt ? failedAt + RETRY_AFTER_MS : 0);

function hibernate(queue: CommandQueue, source: CommandSource): void {
  const origin = loneOrigin(serverAsks(queue.machine.user_id, source));
  admit(queue, append(queue, modeOrder('hibernating'), origin));
}

/** From when `keepAsleep` has something to do, once the machine is online. Null while it has not. */
export function sleepCheckAt({ machine, modeChanges, now }: CommandQueue): number | null {
  const { intent } = machine;
  if (intent.isUnverified) return 0;
  const isAwakeInHold = machine.mode === 'running' && isHeldAsleep(intent, +now);
  if (modeChanges.length > 0 || !(isAwakeInHold || intent.sleep === 'owed')) return null;
  return intent.keepsWaking ? (intent.putBacks?.at(-1) ?? 0) + HOUR : retryAt(intent);
}

function putBack(queue: CommandQueue): void {
  const { machine, now } = queue;
  const { intent } = machine;
  const triesWithin = (spanMs: number): number[] =>
    (intent.putBacks ?? []).filter((at) => at > +now - spanMs && at <= +now);
  if (triesWithin(HOUR).length >= TRIES_PER_HOUR) {
    queue.notices.push('keepsWaking');
    machine.intent = { ...intent, sleep: undefined, keepsWaking: isHeldAsleep(intent, +now) };
    return;
  }
  // One that slept through an hour in which it could have been tried gets its three tries back.
  const keepsWaking = intent.keepsWaking && triesWithin(2 * HOUR).length > 0;
  machine.intent = { ...intent, keepsWaking, putBacks: [...triesWithin(HOUR), +now] };
  hibernate(queue, isHeld(intent, +now) ? 'hold' : 'reboot');
}

/** Runs whenever a machine's queue is stored, and again at its `sleepCheckAt`. */
export function keepAsleep(queue: CommandQueue): void {
  const { machine, now } = queue;
  const { intent, mode } = machine;
  if ((sleepCheckAt(queue) ?? Infinity) > +now || !isOnline(machine, now)) return;
  if (intent.isUnverified) {
    const holds = mode === 'running' ? undefined : intent.holds;
    machine.intent = { ...intent, holds, isUnverified: undefined };
  } else if (mode === 'hibernating') machine.intent = { ...intent, sleep: 'given' };
  else putBack(queue);
}

/** The machine was last seen asleep, and has now reported that it runs. */
export function answerWake(queue: CommandQueue, isAfterReboot: boolean): void {
  const { machine } = queue;
  const { intent } = machine;
  if (machine.mode !== 'running' || queue.modeChanges.length > 0) return;
  if (!intent.sleep && !intent.holds?.length) return;
  const forgotItsSleep = isAfterReboot && intent.sleep === 'given' && !hasHold(intent, 'repair');
  const sleep = forgotItsSleep || intent.sleep === 'owed' ? 'owed' : undefined;
  machine.intent = { ...intent, sleep, failedAt: undefined };
  keepAsleep(queue);
  if (queue.headingFor === 'hibernating') queue.notices.push('putBackToSleep');
}

/** The machine has been at its temperature limit for too long, and the heat guard is on. */
export function stopForHeat(queue: CommandQueue): void {
  const { machine, headingFor, now } = queue;
  const { intent } = machine;
  if (machine.mode !== 'running' || hasHold(intent, 'heat') || refusalBy(machine, 'setMode'))
    return;
  if (hasHold(intent, 'repair')) {
    // The repair stays its hold. Its owner is told once, however many tries it takes.
    if (headingFor === 'hibernating' || retryAt(intent) > +now) return;
    if ((intent.failedAt ?? 0) < +now - HOUR) queue.notices.push('heatHold');
    return hibernate(queue, 'heatGuard');
  }
  machine.intent = withHold(withPresentMode(intent, headingFor), { reason: 'heat' });
  queue.notices.push('heatHold');
  hibernate(queue, 'heatGuard');
}
