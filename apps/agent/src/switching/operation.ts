import { SECOND, type CommandError } from '@rigdeck/contract';
import { sleep } from '../platform/clock';
import {
  MinerError,
  type Controls,
  type Miner,
  type Reading,
  type WriteContext,
  type WriteOutcome,
} from '../drivers/driver';
import type { SwitchingPorts, SwitchTarget } from './ports';

const FIRST_LOOK_MS = 500;
const SLOWEST_LOOK_MS = 5 * SECOND;
const WRITE_ROUNDS = 3;

export class CommandFailure extends Error {
  constructor(readonly code: CommandError) {
    super(code);
  }
}

export function failureCodeOf(error: unknown): CommandError | undefined {
  if (!(error instanceof CommandFailure || error instanceof MinerError)) return undefined;
  return error.code === 'unknown_firmware' || error.code === 'web_server_down'
    ? 'unreachable'
    : error.code;
}

export function required<T>(control: T | undefined): T {
  if (!control) throw new CommandFailure('unsupported');
  return control;
}

/** By the monotonic clock. */
export interface TimeLimits {
  /** The first write begins by then, or never. */
  startBy: number;
  /** No later write begins after this. */
  lastWriteBy: number;
  /** Reading back begins no sooner. */
  readBackFrom?: number;
  /** Reading back ends here. */
  giveUpAt: number;
}

export interface Sighting {
  reading: Reading;
  beganAt: number;
  endedAt: number;
}

export type Write = (controls: Controls, context: WriteContext) => Promise<WriteOutcome>;

/** Whether the machine shows the wanted state. Undefined when it cannot be told yet. */
export type Check = (sighting: Sighting, controls: Controls) => Verdict | Promise<Verdict>;
type Verdict = boolean | undefined;

/** One command's dealings with one machine: guarded writes, and reading back. */
export class Operation {
  private writes = 0;
  private verifiedMiner: Miner | undefined;

  constructor(
    private readonly ports: SwitchingPorts,
    readonly serial: string,
    private readonly limits: TimeLimits,
  ) {}

  /** True once a write may have changed the machine. */
  get hasWritten(): boolean {
    return this.writes > 0;
  }

  /** What was last recognised. Only `write` and `look` prove that it is the right machine. */
  get controls(): Controls {
    return this.target().miner.controls;
  }

  stopWriting(): void {
    this.limits.startBy = this.limits.lastWriteBy = -Infinity;
  }

  /** Makes no further write, and stops reading back. */
  abandon(): void {
    this.limits.lastWriteBy = this.limits.giveUpAt = -Infinity;
  }

  /** Reads the machine between two checks of its identity. */
  async look(check?: Check): Promise<Sighting & { verdict: Verdict }> {
    const { clock } = this.ports;
    const { miner, notes } = this.target();
    if (miner !== this.verifiedMiner) await this.verify(miner);
    this.verifiedMiner = undefined;
    const beganAt = clock.monotonicMs();
    const sighting = { reading: await miner.read(notes), beganAt, endedAt: clock.monotonicMs() };
    const verdict = await check?.(sighting, miner.controls);
    await this.verify(miner);
    return { ...sighting, verdict };
  }

  /** Throws only when the machine is certainly unchanged by this call. */
  async write(write: Write, attempt = 0): Promise<WriteOutcome> {
    const { clock, log } = this.ports;
    const { miner, notes } = this.target();
    const timeLeft = (): number =>
      (this.hasWritten ? this.limits.lastWriteBy : this.limits.startBy) - clock.monotonicMs();
    const tooLate = new CommandFailure(this.hasWritten ? 'unconfirmed' : 'not_started');
    if (timeLeft() <= 0) throw tooLate;
    await this.verify(miner);
    if (timeLeft() <= 0) throw tooLate;
    const window = new AbortController();
    const cancel = clock.after(timeLeft(), () => window.abort(tooLate));
    let outcome: WriteOutcome = 'silent';
    try {
      outcome = await write(miner.controls, { notes, attempt, startBy: window.signal });
    } catch (error) {
      if (failureCodeOf(error)) throw error;
      // Only the name: a message could quote a reply that echoes a pool password.
      log(`The driver failed while writing to ${this.serial} (${(error as Error).name}).`);
    } finally {
      cancel();
    }
    this.writes += 1;
    return outcome;
  }

  /**
   * Reads back until `check` holds, and reports that reading. A machine that shows the old state
   * at the end of a round gets `repeat`, which only an idempotent write may be. After the last
   * round it has ignored the command. One that does not answer is watched until time runs out.
   */
  async confirm(check: Check, roundMs: number, repeat?: Write): Promise<void> {
    const { clock } = this.ports;
    const holdMs = (this.limits.readBackFrom ?? -Infinity) - clock.monotonicMs() - FIRST_LOOK_MS;
    if (holdMs > 0) await sleep(clock, holdMs);
    let round = 1;
    let roundEndsAt = clock.monotonicMs() + roundMs;
    for (let pauseMs = FIRST_LOOK_MS; ; pauseMs = Math.min(pauseMs * 1.5, SLOWEST_LOOK_MS)) {
      await sleep(clock, pauseMs);
      if (clock.monotonicMs() >= this.limits.giveUpAt) throw new CommandFailure('unconfirmed');
      const seen = await this.look(check).catch(() => undefined);
      if (seen?.verdict) return this.report(seen);
      if (seen?.verdict === undefined || clock.monotonicMs() < roundEndsAt) continue;
      if (round === WRITE_ROUNDS) {
        this.report(seen);
        throw new CommandFailure('not_applied');
      }
      // The first write may yet take effect, so a refused repeat settles nothing.
      if (repeat) await this.write(repeat, round).catch(() => {});
      round += 1;
      roundEndsAt = clock.monotonicMs() + roundMs;
    }
  }

  report({ reading, beganAt }: Sighting): void {
    this.ports.report(this.serial, reading, beganAt);
  }

  private target(): SwitchTarget {
    const target = this.ports.find(this.serial);
    if (!target) throw new CommandFailure('unreachable');
    return target;
  }

  private async verify(miner: Miner): Promise<void> {
    const target = this.target();
    this.verifiedMiner = undefined;
    if (!target.isSameMachine(await miner.identify())) {
      throw new CommandFailure(
        miner.limitation === 'wrong_password' ? 'wrong_password' : 'wrong_machine',
      );
    }
    this.verifiedMiner = miner;
  }
}
