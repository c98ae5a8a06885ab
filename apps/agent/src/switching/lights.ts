import { LOCATE_SECONDS, SECOND } from '@rigdeck/contract';
import type { Cancel } from '../platform/clock';
import { KeyedQueue } from '../platform/keyed-queue';
import { CommandFailure, Operation, required, type Write } from './operation';
import type { SwitchingPorts } from './ports';

const LIT_MS = LOCATE_SECONDS * SECOND;
const ROUND_MS = 8 * SECOND;
/** A toggle sent before the light has lapsed would put it out. */
const LAPSE_MARGIN_MS = SECOND;
const UPKEEP_WINDOW_MS = 30 * SECOND;
const RETRY_MS = 15 * SECOND;
const RETRY_FOR_MS = 3600 * SECOND;

const journalKey = (serial: string): string => `light:${serial}`;

/** Carries out locate, and then keeps each light on for its five minutes and no longer. */
export class Lights {
  private readonly queue = new KeyedQueue();
  private readonly latest = new Map<string, Operation>();
  private readonly timers = new Map<string, Cancel>();

  constructor(private readonly ports: SwitchingPorts) {
    for (const entry of ports.journal.all()) {
      if (entry.stage === 'lit') this.resume(entry.serial, entry.offAt - ports.clock.wallMs());
    }
  }

  /** Takes on a light that an earlier agent switched on. */
  inherit(serial: string, offInMs: number): void {
    const isKnown = this.timers.has(serial) || this.ports.journal.get(journalKey(serial));
    if (!isKnown) this.resume(serial, offInMs);
  }

  locate(operation: Operation, on: boolean): Promise<void> {
    const { serial } = operation;
    const { clock, journal } = this.ports;
    return this.inPlaceOfEarlier(operation, async () => {
      const { lapsesAfterS } = required(operation.controls.light);
      if (!on) {
        await switchLight(operation, false);
        return this.forget(serial);
      }
      const offAt = clock.monotonicMs() + LIT_MS;
      const earlier = journal.get(journalKey(serial));
      const id = journalKey(serial);
      await journal.record({ stage: 'lit', id, serial, offAt: clock.wallMs() + LIT_MS });
      try {
        await switchLight(operation, true);
        this.schedule(serial, offAt, renewalDelay(lapsesAfterS));
      } catch (error) {
        // The light may be on all the same. It is put out in time, and never renewed.
        if (operation.hasWritten) this.schedule(serial, offAt, Infinity);
        else await journal.record(earlier ?? { stage: 'ended', id });
        throw error;
      }
    });
  }

  /** Nobody can switch off the light of a machine that was unbound. */
  putOutAllBut(bound: ReadonlySet<string>): void {
    for (const serial of [...this.timers.keys()]) {
      if (!bound.has(serial)) this.putOut(serial);
    }
  }

  /** The server counts a light from before a restart as off, so it must not stay on or be renewed. */
  async putOutAfter(
    operation: Operation,
    restart: (operation: Operation) => Promise<void>,
  ): Promise<void> {
    const { serial } = operation;
    const { journal } = this.ports;
    const before = journal.get(journalKey(serial));
    try {
      await restart(operation);
    } finally {
      const isSameLight = this.timers.has(serial) && journal.get(journalKey(serial)) === before;
      if (isSameLight && operation.hasWritten) this.putOut(serial);
    }
  }

  private putOut(serial: string): void {
    this.schedule(serial, this.ports.clock.monotonicMs(), 0);
  }

  /** The newest wish wins: whatever still repeats or reads back for this light gives way. */
  private async inPlaceOfEarlier(operation: Operation, task: () => Promise<void>): Promise<void> {
    const { serial } = operation;
    this.latest.get(serial)?.abandon();
    this.latest.set(serial, operation);
    try {
      await this.queue.run(serial, task);
    } finally {
      if (this.latest.get(serial) === operation) this.latest.delete(serial);
    }
  }

  private resume(serial: string, offInMs: number): void {
    // The wall clock may have jumped since it was lit.
    const offAt = this.ports.clock.monotonicMs() + Math.min(Math.max(offInMs, 0), LIT_MS);
    this.schedule(serial, offAt, UPKEEP_WINDOW_MS + LAPSE_MARGIN_MS);
  }

  private schedule(serial: string, offAt: number, withinMs: number): void {
    const { clock } = this.ports;
    const leftMs = offAt - clock.monotonicMs();
    const isLast = leftMs <= withinMs;
    this.wake(serial, Math.min(leftMs, withinMs), () => this.keepUp(serial, offAt, isLast));
  }

  private wake(serial: string, delayMs: number, action: () => Promise<void>): void {
    this.timers.get(serial)?.();
    const cancel = this.ports.clock.after(delayMs, () => {
      if (this.latest.has(serial)) this.wake(serial, SECOND, action);
      else void action();
    });
    this.timers.set(serial, cancel);
  }

  private async keepUp(serial: string, offAt: number, isLast: boolean): Promise<void> {
    const { clock } = this.ports;
    const until = clock.monotonicMs() + UPKEEP_WINDOW_MS;
    const limits = { startBy: until, lastWriteBy: until, giveUpAt: until };
    const find: SwitchingPorts['find'] = () => this.ports.find(serial, { evenIfUnbound: isLast });
    const operation = new Operation({ ...this.ports, find }, serial, limits);
    await this.inPlaceOfEarlier(operation, async () => {
      let lapsesAfterS: number | undefined;
      try {
        ({ lapsesAfterS } = required(operation.controls.light));
        if (isLast) {
          await switchLight(operation, false);
          return await this.forget(serial);
        }
        if (lapsesAfterS) await operation.write(lightWrite(true));
        this.schedule(serial, offAt, renewalDelay(lapsesAfterS));
      } catch {
        const goesOutAlone = lapsesAfterS !== undefined;
        if (!isLast) this.schedule(serial, offAt, RETRY_MS);
        else if (goesOutAlone || clock.monotonicMs() > offAt + RETRY_FOR_MS)
          await this.forget(serial);
        else this.wake(serial, RETRY_MS, () => this.keepUp(serial, offAt, true));
      }
    });
  }

  private async forget(serial: string): Promise<void> {
    this.timers.get(serial)?.();
    this.timers.delete(serial);
    // If this is lost, a light that is off is switched off once more.
    await this.ports.journal.record({ stage: 'ended', id: journalKey(serial) }).catch(() => {});
  }
}

const renewalDelay = (lapsesAfterS: number | undefined): number =>
  lapsesAfterS ? lapsesAfterS * SECOND + LAPSE_MARGIN_MS : Infinity;

const lightWrite =
  (on: boolean): Write =>
  (controls, context) =>
    required(controls.light).write(on, context);

async function switchLight(operation: Operation, on: boolean): Promise<void> {
  const { read, lapsesAfterS } = required(operation.controls.light);
  const outcome = await operation.write(lightWrite(on));
  if (read) {
    return operation.confirm(
      async (_, { light }) => (await light?.read?.()) === on,
      ROUND_MS,
      lapsesAfterS ? undefined : lightWrite(on),
    );
  }
  if (outcome === 'silent') throw new CommandFailure('unconfirmed');
  // The firmware's reply is all the proof there is, so a failed read does not undo it.
  const seen = await operation.look().catch(() => undefined);
  if (seen) operation.report(seen);
}
