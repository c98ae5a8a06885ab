import type { Command, CommandState, Order, ScheduleRule, WaveSettings } from '@rigdeck/contract';
import { sql, type Generated } from 'kysely';
import type { Tables } from '../platform/db/database';

/** Who or what asked. */
export interface Origin {
  user_id: string;
  session_id: string | null;
  requested_by: string | null;
  /** The schedule rule that fired. */
  rule: Pick<ScheduleRule, 'action' | 'time'> | null;
  batch_id: string | null;
  /** How many machines got the order together. Smaller groups go first in a wave. */
  group_size: number;
}

/** The columns that change during a command's life. */
export interface Progress {
  state: CommandState;
  /** Null on a queued command: it is free to go, and the server with its agent's link sends it. */
  waiting_for: Command['waitingFor'];
  error: string | null;
  /** When it entered this state or began this wait. */
  updated_at: Date;
  /** When this state or wait runs out. Null while it waits for its turn or its wave. */
  due_at: Date | null;
  /** How much longer it may wait for an offline machine. */
  patience_ms: number;
  sent_at: Date | null;
  acked_at: Date | null;
  /** The agent that was told to proceed. No other can say how the command ended. */
  acked_by: string | null;
  /** Its place in a wave is free one interval after this. In the future until it is acked. */
  wave_at: Date | null;
  /** The slots that a setPools applies, with their passwords. Wiped when it ends. */
  sealed_pools: string | null;
}

interface Identity {
  id: string;
  machine_id: string;
  pool_count: number;
  created_at: Date;
}

export type CommandRow = Identity & Order & Origin & Progress;

interface OrderColumns {
  seq: Generated<string>;
  type: Order['type'];
  payload: Order['payload'];
}

/** Spelled out, so that the planner can use the partial index. */
export const isPending = sql<boolean>`state in ('queued', 'sent', 'acked')`;

declare module '../platform/db/database' {
  interface Tables {
    commands: Identity & OrderColumns & Origin & Progress;
    batches: OrderColumns & {
      id: string;
      user_id: string;
      total: number;
      machine_ids: string[];
      /** By machine id, why it got no command. */
      skipped: Record<string, string>;
      created_at: Date;
    };
    waves: {
      user_id: string;
      /** Null: the defaults. */
      settings: WaveSettings | null;
      /** When the next wave may go. Null while no command waits for one. */
      due_at: Date | null;
    };
  }
}
