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
  private readonly running = new Set<Promise<void>>();
  private readonly queue = new KeyedQueue();
  private readonly lights: Lights;
  private draining = false;

  constructor(private readonly ports: SwitchingPorts) {
    this.lights = new Lights(ports);
    for (const entry of ports.journal.all()) {
      if (entry.stage === 'acked') this.track(this.end(entry.id, 'not_started'));
      if (entry.stage === 'started') this.track(this.recover(entry.id, entry.serial, entry.mode));
    }
  }

  receive(frame: CommandFrame): void {
    if (frame.type === 'command') this.track(this.ack(frame.id, frame.serial, frame.commandType));
    else if (frame.type === 'proceed') this.track(this.proceed(frame.id, frame.payload));
    else this.track(this.close(frame.id));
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
    if (journal.get(id)) {
      await journal.settled();
      return send({ type: 'ack', id });
    }
    await journal.record({ stage: 'acked', id });
    // An `ask`, a `drop` or a stray `proceed` may have closed it meanwhile.
    if (journal.get(id)?.stage === 'acked' && !this.draining) {
      const cancelLapse = clock.after(PROCEED_WINDOW_MS + 1, () => this.track(this.close(id)));
      this.offers.set(id, { serial, type, firstAckAt: clock.monotonicMs(), cancelLapse });
    }
    send({ type: 'ack', id });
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
    try {
      await journal.record({ stage: 'started', id, serial, mode: plan.mode });
    } catch {
      return this.end(id, 'not_started');
    }
    const perform = (): Promise<CommandError | undefined> => carryOut(plan, operation, clock);
    await this.end(id, await (type === 'locate' ? perform() : this.queue.run(serial, perform)));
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
    const entry = this.ports.journal.get(id);
    if (entry?.stage === 'started') return;
    if (entry?.stage !== 'ended') return this.end(id, 'not_started');
    await this.ports.journal.settled();
    this.sendResult(id, entry.error);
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
