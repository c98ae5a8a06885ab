import {
  ACK_WINDOW_MS,
  goesInWaves,
  GRACE_MS,
  type CommandError,
  type CommandSource,
  type Order,
  type ScheduleAction,
} from '@rigdeck/contract';
import type { ReplacedIntent } from './intent';
import { ackOf, type Progress } from './progress';

export interface Asker {
  user_id: string;
  source: CommandSource;
  /** A session, or a script's token. */
  session_id: string | null;
  requested_by: string | null;
}

/** Who or what asked, and as part of what. */
export interface Origin extends Asker {
  /** For a rule, a hold's end or a restore: what scheduleMissed says if it does not run. */
  scheduled_as: { action: ScheduleAction; time: string | null } | null;
  schedule_id: string | null;
  batch_id: string | null;
  /** How many machines got the order together. Smaller groups go first in a wave. */
  group_size: number;
}

export interface CommandFacts extends Origin {
  id: string;
  machine_id: string;
  pool_count: number;
  created_at: Date;
  /** What its request did away with, in case the request is taken back. */
  replaced_intent: ReplacedIntent | null;
  /** When it entered its stage. */
  updated_at: Date;
  /** When it was last offered. A hibernate that overtakes it puts it back in the queue. */
  sent_at: Date | null;
  /** The agent in whose waves it counts. */
  agent_id: string | null;
  /** What the machine drew as a hibernate started: 0 if it was asleep, null if it gave no watts. */
  shed_w: number | null;
  /** The slots that a setPools applies, with their passwords. Wiped when it ends. */
  sealed_pools: string | null;
}

export type QueuedCommand = CommandFacts & Order & { progress: Progress };

export const serverAsks = (userId: string, source: CommandSource): Asker => ({
  user_id: userId,
  source,
  session_id: null,
  requested_by: null,
});

export const loneOrigin = ({ user_id, source, session_id, requested_by }: Asker): Origin => ({
  user_id,
  source,
  session_id,
  requested_by,
  scheduled_as: null,
  schedule_id: null,
  batch_id: null,
  group_size: 1,
});

/** Scheduled work, and batches that go in waves, outlast a short outage. The rest has one minute in all. */
export const isPatient = (order: Order, origin: Origin): boolean =>
  origin.scheduled_as !== null || (origin.batch_id !== null && goesInWaves(order));

export const firstProgress = (order: Order, origin: Origin): Progress => ({
  stage: 'awaitingTurn',
  patienceMs: isPatient(order, origin) ? GRACE_MS : ACK_WINDOW_MS,
});

/** An agent gives these only when it wrote nothing. */
const leftUnchanged = new Set<string | null>([
  'not_started',
  'unsupported',
  'machine_hibernating',
  'too_many_pools',
  'unreachable',
  'wrong_machine',
  'wrong_password',
  'write_api_off',
  'not_ready',
  'pool_field_rejected',
  'refused',
] satisfies CommandError[]);

export const surelyDidNotRun = ({ progress }: QueuedCommand): boolean =>
  progress.stage === 'ended' && (!progress.ack || leftUnchanged.has(progress.error));

/**
 * Its place in a wave is free one interval after this. The place is kept until the ack, so that a
 * stalled link cannot gather several waves into one.
 */
export function wavePlaceAt(command: QueuedCommand): Date | null {
  const { progress } = command;
  if (!goesInWaves(command)) return null;
  if (progress.stage === 'awaitingLink' || progress.stage === 'sent') return progress.dueAt;
  const startedAt = ackOf(progress)?.at ?? command.sent_at;
  // A wrong date may have put it in the future.
  return startedAt && startedAt > command.updated_at ? command.updated_at : startedAt;
}
