import {
  ACK_WINDOW_MS,
  commandTraits,
  goesInWaves,
  GRACE_MS,
  SECOND,
  setsMode,
  type CommandError,
  type Mode,
} from '@rigdeck/contract';
import { after } from '../../platform/clock';
import type { Keys } from '../../platform/keys';
import { isPatient, type QueuedCommand } from './command';
import {
  effectsOfEnd,
  effectsOfStart,
  intentAtHibernateEnd,
  intentAtHibernateStart,
} from './effects';
import { isHeldAsleep } from './intent';
import { isOnline, refusalBy, sheddableWatts, type SwitchedMachine } from './machine';
import { ackOf, type Ending, type Progress } from './progress';

/** A command that no server has sent by then has no link to go through. */
const HANDOVER_MS = 5 * SECOND;

type OwnerNotice = 'faultHold' | 'heatHold' | 'wakeSkipped' | 'putBackToSleep' | 'keepsWaking';

/**
 * The state machine: one machine's pending commands at one instant. It does no I/O. A
 * `CommandTransaction` loads it under the account's lock, and stores what changed.
 */
export class CommandQueue {
  readonly added: QueuedCommand[] = [];
  readonly changed = new Set<QueuedCommand>();
  /** Those that raise scheduleMissed. */
  readonly missed: QueuedCommand[] = [];
  readonly notices: OwnerNotice[] = [];

  constructor(
    readonly machine: SwitchedMachine,
    /** Oldest first. */
    public pending: QueuedCommand[],
    readonly now: Date,
    /** Whether this server holds the link to the machine's agent. */
    private readonly isLinked: boolean,
    readonly keys: Keys,
  ) {
    // Before anything else, so that no step can act on a command whose time has run out.
    if (pending.some((command) => this.isDue(command, GRACE_MS))) this.expireStale();
    for (const command of this.pending) this.expireIfDue(command);
    for (const command of this.pending) {
      if (command.agent_id !== machine.agent_id) this.changed.add(command);
      command.agent_id = machine.agent_id;
    }
  }

  get modeChanges(): Extract<QueuedCommand, { type: 'setMode' }>[] {
    return this.pending.filter((command) => command.type === 'setMode');
  }

  /** The mode that the machine will be in if its pending commands succeed. */
  get headingFor(): Mode {
    return this.modeChanges.at(-1)?.payload.mode ?? this.machine.mode;
  }

  find(id: string): QueuedCommand | undefined {
    return this.pending.find((command) => command.id === id);
  }

  /** Whether it was started by an agent that the machine has left since. */
  isAbandoned({ progress }: QueuedCommand): boolean {
    return progress.stage === 'acked' && progress.ack.agentId !== this.machine.agent_id;
  }

  add(command: QueuedCommand): void {
    this.pending = [...this.pending, command];
    this.added.push(command);
    this.changed.add(command);
  }

  /** Says whether it was still in time. */
  cancel(command: QueuedCommand): boolean {
    if (command.progress.stage === 'acked') return false;
    this.end(command, 'failed', 'cancelled');
    return true;
  }

  /** Says whether the agent may proceed. */
  ack(command: QueuedCommand, agentId: string): boolean {
    const { now, machine } = this;
    if (command.progress.stage !== 'sent' || agentId !== machine.agent_id) return false;
    const dueAt = after(now, commandTraits[command.type].resultDeadlineMs);
    this.move(command, { stage: 'acked', ack: { at: now, agentId }, dueAt });
    Object.assign(machine, effectsOfStart(this.keys, command, now));
    if (setsMode(command, 'hibernating')) {
      command.shed_w = sheddableWatts(machine);
      machine.intent = intentAtHibernateStart(machine.intent, this.headingFor === 'running');
    }
    return true;
  }

  /** An agent's result. Before `proceed` it can only decline what it was offered. */
  conclude(command: QueuedCommand, agentId: string, error: string | null): void {
    const ack = ackOf(command.progress);
    const declines = error && command.sent_at && agentId === this.machine.agent_id;
    if (ack ? agentId === ack.agentId : declines)
      this.end(command, error ? 'failed' : 'done', error);
  }

  end(command: QueuedCommand, ending: Ending, error: CommandError | (string & {}) | null): void {
    const { machine, now } = this;
    this.move(command, { stage: 'ended', ending, error, ack: ackOf(command.progress) });
    this.pending = this.pending.filter((other) => other !== command);
    Object.assign(machine, effectsOfEnd(this.keys, machine, command, now));
    if (setsMode(command, 'hibernating')) {
      machine.intent = intentAtHibernateEnd(machine, command, error, now);
    }
    command.sealed_pools = null;
    if (error && error !== 'cancelled' && error !== 'held') this.missed.push(command);
  }

  failUnconfirmed(): void {
    for (const command of this.pending) {
      if (command.progress.stage === 'acked' && this.isDue(command)) {
        this.end(command, 'failed', 'unconfirmed');
      }
    }
  }

  /** For a restored backup: even what seems to have expired may have run after it was taken. */
  forgetPending(): void {
    for (const command of new Set([...this.changed, ...this.pending])) {
      this.end(command, 'failed', 'unconfirmed');
    }
    this.missed.length = 0;
  }

  /** After a wrong date was put right. */
  setBack(spanMs: number): void {
    for (const command of this.pending.filter(({ updated_at }) => updated_at > this.now)) {
      const { progress } = command;
      this.move(
        command,
        'dueAt' in progress ? { ...progress, dueAt: after(progress.dueAt, -spanMs) } : progress,
      );
      this.expireIfDue(command);
    }
    this.machine.intent = { ...this.machine.intent, failedAt: undefined, putBacks: undefined };
  }

  /** After a long server outage. A turn or a wave is awaited with no limit, and these would run late. */
  expireStale(): void {
    for (const command of this.pending) {
      if (!('dueAt' in command.progress) && after(command.updated_at, GRACE_MS) < this.now) {
        this.end(command, 'expired', 'not_started');
      }
    }
  }

  /** Moves every command as far as it can go without a place in a wave. */
  advance(): void {
    for (const command of this.pending) {
      if (!commandTraits[command.type].waitsItsTurn) this.takeTurn(command);
      // A replaced agent may be dead, so nothing waits for its answer.
      else if (this.isAbandoned(command) && this.writes().length > 1) {
        this.end(command, 'failed', 'unconfirmed');
      }
    }
    let first = this.firstWrite();
    while (first && !this.takeTurn(first)) first = this.firstWrite();
    for (const command of this.writes()) if (command !== first) this.wait(command, 'awaitingTurn');
  }

  /** Lets a command go. Only a server that holds the link marks it as sent. */
  release(command: QueuedCommand): void {
    const { now } = this;
    const patienceMs = this.patienceLeft(command);
    if (!this.isLinked) {
      const dueAt = after(now, Math.min(HANDOVER_MS, patienceMs));
      return this.move(command, { stage: 'awaitingLink', patienceMs, dueAt });
    }
    const dueAt = after(now, isPatient(command, command) ? ACK_WINDOW_MS : patienceMs);
    command.sent_at = now;
    this.move(command, { stage: 'sent', patienceMs, dueAt });
  }

  private writes(): QueuedCommand[] {
    return this.pending.filter(({ type }) => commandTraits[type].waitsItsTurn);
  }

  /** The one write that may be under way. */
  private firstWrite(): QueuedCommand | undefined {
    const writes = this.writes();
    const [modeChange] = this.modeChanges;
    const overtaking = modeChange && setsMode(modeChange, 'hibernating') ? modeChange : undefined;
    return writes.find(({ progress }) => progress.stage === 'acked') ?? overtaking ?? writes[0];
  }

  /** False when the machine can no longer take the command. */
  private takeTurn(command: QueuedCommand): boolean {
    const { stage } = command.progress;
    if (stage === 'sent' || stage === 'acked') return true;
    if (!isOnline(this.machine, this.now)) {
      this.wait(command, 'awaitingMachine');
      return true;
    }
    if (!this.isLinked && (stage === 'awaitingMachine' || stage === 'awaitingLink')) return true;
    const isHeld = setsMode(command, 'running') && isHeldAsleep(this.machine.intent, +this.now);
    const refusal = isHeld ? 'held' : refusalBy(this.machine, command.type, command.pool_count);
    if (refusal) this.end(command, 'failed', refusal);
    else if (goesInWaves(command) && stage !== 'awaitingLink') this.wait(command, 'awaitingWave');
    else this.release(command);
    return !refusal;
  }

  private wait(
    command: QueuedCommand,
    stage: 'awaitingTurn' | 'awaitingWave' | 'awaitingMachine',
  ): void {
    if (command.progress.stage === stage) return;
    const patienceMs = this.patienceLeft(command);
    const dueAt = after(this.now, patienceMs);
    this.move(
      command,
      stage === 'awaitingMachine' ? { stage, patienceMs, dueAt } : { stage, patienceMs },
    );
  }

  /** Only waiting for the machine or its link uses it up. */
  private patienceLeft({ progress, updated_at: since }: QueuedCommand): number {
    if (!('patienceMs' in progress)) return 0;
    const isSpending = progress.stage === 'awaitingMachine' || progress.stage === 'awaitingLink';
    return Math.max(0, progress.patienceMs - (isSpending ? Math.max(0, +this.now - +since) : 0));
  }

  private isDue({ progress }: QueuedCommand, forMs = 0): boolean {
    return 'dueAt' in progress && +progress.dueAt + forMs <= +this.now;
  }

  private expireIfDue(command: QueuedCommand): void {
    const { stage } = command.progress;
    if (stage === 'acked' || !this.isDue(command)) return;
    if (stage === 'awaitingLink' && this.patienceLeft(command) > 0)
      this.wait(command, 'awaitingMachine');
    else this.end(command, 'expired', stage === 'sent' ? 'no_ack' : 'machine_offline');
  }

  private move(command: QueuedCommand, progress: Progress): void {
    command.progress = progress;
    command.updated_at = this.now;
    this.changed.add(command);
  }
}
