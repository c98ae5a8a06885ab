// What the alert rules know of one machine between two reports. Times are epoch milliseconds.
import type { AlertCause, AlertKind, AlertRules, Mode, Report } from '@rigdeck/contract';
import type { ForeignPool } from './pools';
import type { ShareCounts } from './shares';

export type AlertParams = { [Cause in AlertCause as Cause['type']]: Cause['params'] };

export interface Recovery {
  fineSince?: number;
  /** It was fine for a minute, or had an offline alert, so trouble that shows now has returned. */
  wasGone?: boolean;
}

/** The part that outlives a restart. It does not change while a machine is healthy. */
export interface RuleMemory {
  /** The mode that it is meant to be in, and since when. */
  usual?: { mode: Mode; since: number };
  hotSince?: number;
  /** How many sensors it had when it overheated. */
  hotSensors?: number;
  lowSince?: number;
  backupSince?: number;
  rebootedAt?: number;
  /** Its latest reboots with no command behind them. */
  unaskedReboots?: number[];
  recoveries?: Partial<Record<AlertKind, Recovery>>;
}

export interface TrackedMachine extends ShareCounts {
  /** Replaced when it changes, so that an unchanged one is not stored again. */
  memory: Readonly<RuleMemory>;
  /** What its uncleared alerts say. */
  troubles: Partial<AlertParams> | undefined;
  commandedMode: Mode | null;
  commandedAt: number | undefined;
  /** When a wake, restart or pool change last started or ended. */
  disturbedAt: number | undefined;
  uptimeS: number | null;
  foreignPools: readonly ForeignPool[];
  /** The pool in use, while that is a backup slot. */
  backupUrl: string | undefined;
}

export interface Evidence {
  report: Report;
  now: number;
  /** Since the report before this one. */
  silentForMs: number;
  rules: AlertRules;
}

export function remember<Key extends keyof RuleMemory>(
  machine: TrackedMachine,
  key: Key,
  value: RuleMemory[Key],
): void {
  if (machine.memory[key] !== value) machine.memory = { ...machine.memory, [key]: value };
}
