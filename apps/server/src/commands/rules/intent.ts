// What the owner means a machine to do, as pure functions. Times are epoch milliseconds.
import { holdReasonSchema, type HoldReason, type Mode } from '@rigdeck/contract';
import { maxBy } from 'es-toolkit';

/** Older holds of one reason are merged, and can then no longer be taken back one by one. */
const HOLDS_KEPT_APART = 10;

export interface HoldEntry {
  reason: HoldReason;
  until?: number;
  /** The hibernate that brought it. Taking that back takes this hold, and no other, with it. */
  commandId?: string;
}

interface AskedMode {
  mode: Mode;
  commandId?: string;
}

export interface Intent {
  /** Every hold ends on its own terms, so that none can shorten another. */
  holds?: HoldEntry[];
  /** The mode of the latest command or due rule. A hibernate that asks for a hold leaves it. */
  asked?: AskedMode;
  /** When a mode or a hold was last asked for. */
  askedAt?: number;
  /** `given`: Rigdeck hibernated it, and no wake was asked for since. `owed`: it must be put to sleep. */
  sleep?: 'given' | 'owed';
  /** When it was lately put back to sleep. */
  putBacks?: number[];
  /** Its owner was told that it keeps waking. */
  keepsWaking?: boolean;
  /** When a hibernate last ended and left it running. */
  failedAt?: number;
  /** It came from a backup, and has not reported since. */
  isUnverified?: boolean;
}

export type ReplacedIntent = Pick<Intent, 'asked' | 'holds'>;

const endOf = ({ until }: HoldEntry): number => until ?? Infinity;

/** The hold that a machine shows: its strongest, and of those the longest. */
export function strongestHold({ holds = [] }: Intent): HoldEntry | undefined {
  const reason = maxBy(holds, (hold) => holdReasonSchema.options.indexOf(hold.reason))?.reason;
  return maxBy(
    holds.filter((hold) => hold.reason === reason),
    endOf,
  );
}

export const hasHold = ({ holds = [] }: Intent, reason: HoldReason): boolean =>
  holds.some((hold) => hold.reason === reason);

export const isHeld = ({ holds = [] }: Intent, at: number): boolean =>
  holds.some((hold) => endOf(hold) > at);

/** The mode that a machine is wanted in. Null when it is in repair, or nothing was ever asked. */
export function wantedMode(intent: Intent, at: number): Mode | null {
  if (hasHold(intent, 'repair')) return null;
  return isHeld(intent, at) ? 'hibernating' : (intent.asked?.mode ?? null);
}

export const isHeldAsleep = (intent: Intent, at: number): boolean =>
  isHeld(intent, at) && wantedMode(intent, at) === 'hibernating';

export function withoutHolds(intent: Intent, ends: (hold: HoldEntry) => boolean): Intent {
  return { ...intent, holds: intent.holds?.filter((hold) => !ends(hold)) };
}

export const withoutEndedHolds = (intent: Intent, at: number): Intent =>
  withoutHolds(intent, (hold) => endOf(hold) <= at);

export function withHold(intent: Intent, added: HoldEntry): Intent {
  const holds = [...(intent.holds ?? []), added];
  const old = holds.filter(({ reason }) => reason === added.reason).slice(0, -HOLDS_KEPT_APART);
  const longest = maxBy(old, endOf);
  const merged = longest ? [{ reason: longest.reason, until: longest.until }] : [];
  return { ...intent, holds: [...merged, ...holds.filter((hold) => !old.includes(hold))] };
}

/**
 * Call it before a new request. With no hold, the mode that the machine is in or heading for
 * replaces what was last asked: a wake that failed long ago must not start it at a hold's end.
 */
export function withPresentMode(intent: Intent, headingFor: Mode): Intent {
  if (intent.holds?.length && intent.asked) return intent;
  const mode = intent.sleep === 'owed' ? 'hibernating' : headingFor;
  return { ...intent, asked: { ...intent.asked, mode } };
}

export function withAskedMode(intent: Intent, asked: AskedMode, askedAt: number): Intent {
  const { holds, isUnverified } = intent;
  // A wake, also one that a hold stops, ends all that is known about putting it back to sleep.
  return { ...(asked.mode === 'running' ? { holds, isUnverified } : intent), asked, askedAt };
}

/** Takes a command's request back. What was asked for since then stands. */
export function withoutRequest(
  intent: Intent,
  { id, replaced_intent: replaced }: { id: string; replaced_intent: ReplacedIntent | null },
): Intent {
  const rest = withoutHolds(intent, (hold) => hold.reason === 'manual' && hold.commandId === id);
  if (!replaced || intent.asked?.commandId !== id) return rest;
  return (replaced.holds ?? []).reduce(withHold, { ...rest, asked: replaced.asked });
}

/** What is left of an intent when all that happened since it was stored is unknown. */
export const afterRestoredBackup = ({ holds }: Intent): Intent =>
  withHold({ holds, isUnverified: true }, { reason: 'restored' });
