import {
  PROCEED_WINDOW_MS,
  commandTraits,
  SECOND,
  START_WINDOW_MS,
  type CommandError,
  type CommandType,
  type Mode,
  type ServerFrame,
} from '@rigdeck/contract';
import type { Cancel } from '../platform/clock';
import { KeyedQueue } from '../platform/keyed-queue';
import type { JournalEntry } from './journal';
import { Lights } from './lights';
import { Operation } from './operation';
import { carryOut, planOf } from './plans';
import type { SwitchingPorts } from './ports';
import { readModeBack } from './procedures';

/** Leaves the result time to reach the server before its own deadline. */
const RESULT_MARGIN_MS = 5 * SECOND;
const RECOVERY_MS = 60 * SECOND;
/** When many start together, reading back the first would hold up the writes to the last. */
const WRITES_FIRST = { msACommand: 2.5, atMostMs: 5 * SECOND };

export type CommandFrame = Extract<ServerFrame, { type: 'command' | 'proceed' | 'drop' | 'ask' }>;

/** A command that was acked by this process, and waits for its `proceed`. */
interface Offer {
  serial: string;
  type: CommandType;
  firstAckAt: number;
  cancelLapse: Cancel;
}

/**
 * The entry point of switching: give it every command frame. A command starts only from its
 * offer, which exists once, in memory, for ten seconds. The journal knows every id that ever had
 * an offer, so no repeat of a frame, before or after a restart, can make a second one.
 */
export class CommandRunner {
  private readonly offers = new Map<string, Offer>();
  /** Commands whose ack is being written to the journal. */
  private readonly acking = new Set<string>();
  /**
   * Acks that prove `not_started` by themselves. Any other may have been followed by a start, in a
   * copy of this agent or in a line that the journal has lost.
   */
  private trustedAcks = new WeakSet<JournalEntry>();
  private readonly running = new Set<Promise<void>>();
  private readonly operations = new Set<Operation>();
  private readonly queue = new KeyedQueue();
  readonly lights: Lights;
  private draining = false;

  constructor(private readonly ports: SwitchingPorts) {
    this.lights = new Lights(ports);
    for (const entry of ports.journal.all()) {
      if (entry.stage === 'started') this.track(this.recover(entry.id, entry.serial, entry.mode));
    }
  }

  receive(frame: CommandFrame): void {
    if (frame.type === 'command') this.track(this.ack(frame.id, frame.serial, frame.commandType));
    else if (frame.type === 'proceed') this.track(this.proceed(frame.id, frame.payload));
    else this.track(this.close(frame.id));
  }

  /** Another process with this agent's secret has had the link, and may have taken its commands. */
  noteHandover(): void {
    this.trustedAcks = new WeakSet();
    // A write now could undo a later command that the other process carried out.
    for (const operation of this.operations) operation.stopWriting();
  }

  /** Starts nothing new, and resolves when the commands under way have ended. */
  async drain(): Promise<void> {
    this.draining = true;
    for (const id of [...this.offers.keys()]) this.track(this.close(id));
    while (this.running.size > 0) await Promise.all(this.running);
  }

  private track(work: Promise<void>): void {
    const tracked = work
      .catch((error: Error) => this.ports.log(`Cannot write the journal: ${error.message}`))
      .finally(() => this.running.delete(tracked));
    this.running.add(tracked);
  }

  private async ack(id: string, serial: string, type: CommandType): Promise<void> {
    const { clock, journal, send } = this.ports;
    if (this.draining) return;
    const isNew = !journal.get(id);
    try {
      if (!isNew) return await journal.settled();
      const entry = { stage: 'acked', id } as const;
      this.trustedAcks.add(entry);
      this.acking.add(id);
      await journal.record(entry);
      // An `ask`, a `drop` or a stray `proceed` may have closed it meanwhile.
      if (!this.acking.has(id) || this.draining) return;
      const cancelLapse = clock.after(PROCEED_WINDOW_MS + 1, () => this.track(this.close(id)));
      this.offers.set(id, { serial, type, firstAckAt: clock.monotonicMs(), cancelLapse });
    } finally {
      if (isNew) this.acking.delete(id);
      // Also without an offer, so that the command fails at once rather than expires.
      send({ type: 'ack', id });
    }
  }

  private takeOffer(id: string): Offer | undefined {
    const offer = this.offers.get(id);
    this.offers.delete(id);
    offer?.cancelLapse();
    return offer;
  }

  private async proceed(id: string, payload: unknown): Promise<void> {
    const { clock, journal } = this.ports;
    const now = clock.monotonicMs();
    const offer = this.takeOffer(id);
    if (!offer || now - offer.firstAckAt > PROCEED_WINDOW_MS) return this.close(id);
    const { serial, type, firstAckAt } = offer;
    const plan = planOf(type, payload, this.lights);
    if (!plan) return this.end(id, 'unsupported');

    // The server's deadline counts from its receipt of an ack, which cannot precede the first.
    const deadlineMs = commandTraits[type].resultDeadlineMs;
    const crowd = this.offers.size + this.running.size;
    const operation = new Operation(this.ports, serial, {
      startBy: now + START_WINDOW_MS,
      readBackFrom: now + Math.min(crowd * WRITES_FIRST.msACommand, WRITES_FIRST.atMostMs),
      lastWriteBy: firstAckAt + deadlineMs / 2,
      giveUpAt: firstAckAt + deadlineMs - RESULT_MARGIN_MS,
    });
    const perform = (): Promise<CommandError | undefined> => carryOut(plan, operation, clock);
    this.operations.add(operation);
    const error = await journal.record({ stage: 'started', id, serial, mode: plan.mode }).then(
      () => (type === 'locate' ? perform() : this.queue.run(serial, perform)),
      () => 'not_started' as const,
    );
    this.operations.delete(operation);
    await this.end(id, error);
  }

  /** A crash came after the start. Only a mode proves by itself that the command took effect. */
  private async recover(id: string, serial: string, mode: Mode | undefined): Promise<void> {
    if (!mode) return this.end(id, 'unconfirmed');
    const operation = new Operation(this.ports, serial, {
      startBy: -Infinity,
      lastWriteBy: -Infinity,
      giveUpAt: this.ports.clock.monotonicMs() + RECOVERY_MS,
    });
    const error = await readModeBack(operation, mode).catch(() => 'unconfirmed' as const);
    await this.end(id, error ?? undefined);
  }

  /** Answers for a command, and makes sure that one which has not started never will. */
  private async close(id: string): Promise<void> {
    this.takeOffer(id);
    this.acking.delete(id);
    const entry = this.ports.journal.get(id);
    if (!entry) return this.end(id, 'unconfirmed');
    if (entry.stage === 'started') return;
    try {
      await this.ports.journal.settled();
    } finally {
      if (entry.stage === 'ended') this.sendResult(id, entry.error);
      else this.sendResult(id, this.trustedAcks.has(entry) ? 'not_started' : 'unconfirmed');
    }
  }

  private async end(id: string, error: CommandError | undefined): Promise<void> {
    try {
      await this.ports.journal.record({ stage: 'ended', id, error });
    } finally {
      this.sendResult(id, error);
    }
  }

  private sendResult(id: string, error: CommandError | undefined): void {
    this.ports.send({ type: 'result', id, ok: !error, ...(error && { error }) });
  }
}
