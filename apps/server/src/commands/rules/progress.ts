import type { Command, CommandState } from '@rigdeck/contract';

/** The agent that was told to proceed. No other can say how the command ended. */
export interface Ack {
  at: Date;
  agentId: string;
}

export type Ending = 'done' | 'failed' | 'expired';

/**
 * Where a command stands. `patienceMs` is how much longer it may wait for an offline machine, and
 * `dueAt` is when the stage runs out. `awaitingLink`: it is free to go, and the server that holds
 * its agent's link will send it.
 */
export type Progress =
  | { stage: 'awaitingTurn' | 'awaitingWave'; patienceMs: number }
  | { stage: 'awaitingMachine' | 'awaitingLink' | 'sent'; patienceMs: number; dueAt: Date }
  | { stage: 'acked'; ack: Ack; dueAt: Date }
  | { stage: 'ended'; ending: Ending; error: string | null; ack: Ack | null };

/** A `Progress` as it is stored. */
export interface ProgressColumns {
  state: CommandState;
  waiting_for: Command['waitingFor'];
  error: string | null;
  due_at: Date | null;
  patience_ms: number;
  acked_at: Date | null;
  acked_by: string | null;
}

const shownAs = {
  awaitingTurn: ['queued', 'turn'],
  awaitingWave: ['queued', 'wave'],
  awaitingMachine: ['queued', 'machine'],
  awaitingLink: ['queued', null],
  sent: ['sent', null],
  acked: ['acked', null],
} as const;

export const ackOf = (progress: Progress): Ack | null => ('ack' in progress ? progress.ack : null);

export function columnsOf(progress: Progress): ProgressColumns {
  const [state, waiting_for] =
    progress.stage === 'ended' ? [progress.ending, null] : shownAs[progress.stage];
  const ack = ackOf(progress);
  return {
    state,
    waiting_for,
    error: 'error' in progress ? progress.error : null,
    due_at: 'dueAt' in progress ? progress.dueAt : null,
    patience_ms: 'patienceMs' in progress ? progress.patienceMs : 0,
    acked_at: ack?.at ?? null,
    acked_by: ack?.agentId ?? null,
  };
}

export function progressOf(row: ProgressColumns): Progress {
  const { state, waiting_for: waitingFor, due_at: dueAt, patience_ms: patienceMs } = row;
  const ack = row.acked_at && row.acked_by ? { at: row.acked_at, agentId: row.acked_by } : null;
  switch (state) {
    case 'queued':
      if (!dueAt)
        return { stage: waitingFor === 'wave' ? 'awaitingWave' : 'awaitingTurn', patienceMs };
      return { stage: waitingFor ? 'awaitingMachine' : 'awaitingLink', patienceMs, dueAt };
    case 'sent':
      if (dueAt) return { stage: state, patienceMs, dueAt };
      break;
    case 'acked':
      if (dueAt && ack) return { stage: state, ack, dueAt };
      break;
    default:
      return { stage: 'ended', ending: state, error: row.error, ack };
  }
  throw new Error(`A command that is ${state} was stored without its deadline or its ack.`);
}
