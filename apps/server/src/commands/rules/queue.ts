import {
  ACK_WINDOW_MS,
  goesInWaves,
  GRACE_MS,
  isPendingState,
  OFFLINE_AFTER_MS,
  refusalOf,
  commandTraits,
  type CommandError,
  type Mode,
  type Order,
  type Refusal,
} from '@rigdeck/contract';
import type { Abilities } from '../../machines/tables';
import { after } from '../../platform/clock';
import type { Keys } from '../../platform/keys';
import { effectsOfEnd, effectsOfStart, type CommandEffects } from './effects';
import type { CommandRow, Progress } from '../tables';
import { HANDOVER_MS, isPatient } from '../timing';

export interface SwitchedMachine extends CommandEffects {
  id: string;
  user_id: string;
  agent_id: string;
  serial: string;
  abilities: Abilities;
  mode: Mode | null;
  seen_at: Date | null;
}

export const setsMode = (order: Order, mode: Mode): boolean =>
  order.type === 'setMode' && order.payload.mode === mode;

/**
 * The state machine: one machine's pending commands at one instant. It does no I/O. A `CommandTransaction`
 * loads it under the account's lock, and stores what changed.
 */
export class CommandQueue {
  readonly changed = new Set<CommandRow>();
  hasNewTraces = false;

  constructor(
    readonly machine: SwitchedMachine,
    /** Oldest first. */
    private readonly commands: CommandRow[],
    private readonly now: Date,
    /** Whether this server holds the link to the machine's agent. */
    private readonly isLinked: boolean,
    private readonly keys: Keys,
  ) {
    // By the clock and before anything else, so that no step can act on a lapsed command.
    if (commands.some(({ due_at }) => due_at && after(due_at, GRACE_MS) < now)) this.expireStale();
    for (const command of this.pending) this.expireIfDue(command);
  }

  get pending(): CommandRow[] {
    return this.commands.filter(({ state }) => isPendingState(state));
  }

  find(id: string): CommandRow | undefined {
    return this.pending.find((command) => command.id === id);
  }

  refusalOf(type: Order['type'], poolCount: number): Refusal | null {
    const { abilities, mode } = this.machine;
    return refusalOf({ ...abilities, mode: mode ?? 'running' }, type, poolCount);
  }

  add(command: CommandRow): void {
    this.commands.push(command);
    this.changed.add(command);
  }

  cancel(command: CommandRow): void {
    if (command.state !== 'acked') this.end(command, 'failed', 'cancelled');
  }

  /** Whether the agent may proceed. */
  ack(command: CommandRow, agentId: string): boolean {
    if (command.state !== 'sent' || agentId !== this.machine.agent_id) return false;
    const { now } = this;
    this.move(command, {
      state: 'acked',
      due_at: after(now, commandTraits[command.type].resultDeadlineMs),
      acked_at: now,
      acked_by: agentId,
      wave_at: command.wave_at && now,
    });
    this.trace(effectsOfStart(this.keys, command, now));
    return true;
  }

  /** An agent's result. Before `proceed` it can only decline what it was offered. */
  conclude(command: CommandRow, agentId: string, error: string | null): void {
    const declines = error && command.sent_at && agentId === this.machine.agent_id;
    if (command.state === 'acked' ? agentId === command.acked_by : declines) {
      this.end(command, error ? 'failed' : 'done', error);
    }
  }

  failUnconfirmed(): void {
    for (const command of this.pending) {
      if (command.state === 'acked' && this.isDue(command)) {
        this.end(command, 'failed', 'unconfirmed');
      }
    }
  }

  /** After a long server outage. Waiting has no limit of its own, and these would now run late. */
  expireStale(): void {
    for (const command of this.pending) {
      if (!command.due_at && after(command.updated_at, GRACE_MS) < this.now) {
        this.end(command, 'expired', 'not_started');
      }
    }
  }

  /** Moves every command as far as it can go without a place in a wave. */
  advance(): void {
    for (const command of this.pending) if (command.type === 'locate') this.approach(command);
    let head = this.head();
    while (head && !this.approach(head)) head = this.head();
    for (const command of this.writes()) if (command !== head) this.wait(command, 'turn');
  }

  /** Lets a command go. Only a server that holds the link marks it as sent. */
  release(command: CommandRow): void {
    const { now, isLinked } = this;
    const patience_ms = this.patienceLeft(command);
    const ackWindowMs = isPatient(command) ? ACK_WINDOW_MS : patience_ms;
    const due_at = after(now, isLinked ? ackWindowMs : Math.min(HANDOVER_MS, patience_ms));
    this.move(command, {
      ...(isLinked && { state: 'sent', sent_at: now }),
      waiting_for: null,
      patience_ms,
      due_at,
      // The place is held until the ack, so a stalled link cannot gather several waves into one.
      wave_at: goesInWaves(command) ? due_at : null,
    });
  }

  private writes(): CommandRow[] {
    return this.pending.filter(({ type }) => type !== 'locate');
  }

  /** The one write that may be under way. */
  private head(): CommandRow | undefined {
    const writes = this.writes();
    const modeChange = writes.find(({ type }) => type === 'setMode');
    const overtaking = modeChange && setsMode(modeChange, 'hibernating') ? modeChange : undefined;
    return writes.find(({ state }) => state === 'acked') ?? overtaking ?? writes[0];
  }

  /** For a command whose turn it is. False when the machine can no longer take it. */
  private approach(command: CommandRow): boolean {
    if (command.state !== 'queued') return true;
    const { waiting_for: waitingFor } = command;
    const { seen_at: seenAt } = this.machine;
    if (!seenAt || after(seenAt, OFFLINE_AFTER_MS) <= this.now) {
      this.wait(command, 'machine');
      return true;
    }
    if (!this.isLinked && (waitingFor === 'machine' || waitingFor === null)) return true;
    const refusal = this.refusalOf(command.type, command.pool_count);
    if (refusal) this.end(command, 'failed', refusal);
    else if (goesInWaves(command) && waitingFor !== null) this.wait(command, 'wave');
    else this.release(command);
    return !refusal;
  }

  private wait(command: CommandRow, waitingFor: NonNullable<Progress['waiting_for']>): void {
    if (command.waiting_for === waitingFor) return;
    const patience_ms = this.patienceLeft(command);
    this.move(command, {
      state: 'queued',
      waiting_for: waitingFor,
      patience_ms,
      due_at: waitingFor === 'machine' ? after(this.now, patience_ms) : null,
      wave_at: command.wave_at && command.sent_at,
    });
  }

  /** Only the waits that have a due time use it up. */
  private patienceLeft({ state, due_at, updated_at, patience_ms }: CommandRow): number {
    const spentMs = state === 'queued' && due_at ? +this.now - +updated_at : 0;
    return Math.max(0, patience_ms - Math.max(0, spentMs));
  }

  private isDue({ due_at }: CommandRow): boolean {
    return due_at !== null && due_at <= this.now;
  }

  private expireIfDue(command: CommandRow): void {
    if (command.state === 'acked' || !this.isDue(command)) return;
    if (command.state === 'sent') this.end(command, 'expired', 'no_ack');
    else if (command.waiting_for === null && this.patienceLeft(command) > 0) {
      this.wait(command, 'machine');
    } else this.end(command, 'expired', 'machine_offline');
  }

  end(
    command: CommandRow,
    state: 'done' | 'failed' | 'expired',
    error: CommandError | (string & {}) | null,
  ): void {
    if (command.acked_at)
      this.trace(effectsOfEnd(this.keys, command, error, this.now, this.machine));
    this.move(command, {
      state,
      error,
      waiting_for: null,
      due_at: null,
      wave_at: command.wave_at && (command.acked_at ?? command.sent_at),
      sealed_pools: null,
    });
  }

  private move(command: CommandRow, progress: Partial<Progress>): void {
    this.changed.add(Object.assign(command, progress, { updated_at: this.now }));
  }

  private trace(traces: Partial<CommandEffects>): void {
    Object.assign(this.machine, traces);
    this.hasNewTraces ||= Object.keys(traces).length > 0;
  }
}
