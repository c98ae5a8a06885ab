import { MINUTE, SECOND } from '@rigdeck/contract';
import type { Clock } from '../platform/clock';
import { MinerError, type Miner, type MinerAddress, type Reading } from '../drivers/driver';
import { addressKey, type AddressEntry } from './address-list';
import type { KnownMachine } from './roster';

const RECOGNISE_EVERY_MS = 30 * MINUTE;
/** A booting miner shows only part of what it can do. */
const BOOTING_RECOGNISE_MS = MINUTE;
const BOOTING_MS = 5 * MINUTE;
const LONGEST_UPTIME_GAP_MS = 5 * MINUTE;
const UPTIME_SLACK_MS = 5 * SECOND;

export type Recognise = (address: MinerAddress) => Promise<Miner>;

/** Why an address gives no report. */
export type AddressProblem =
  Exclude<MinerError['code'], 'pool_field_rejected'> | 'duplicate' | 'identity_lost' | 'over_limit';

export function readProblemOf(error: unknown): AddressProblem {
  if (!(error instanceof MinerError)) return 'unknown_firmware';
  return error.code === 'pool_field_rejected' ? 'refused' : error.code;
}

/** One listed address, and whatever answers there. */
export class PolledAddress {
  readonly key: string;
  miner?: Miner;
  /** Who answered the last poll, if it succeeded. */
  machine?: KnownMachine;
  problem?: AddressProblem;
  isPolling = false;
  identityLostAt?: number;
  private recogniseAt = -Infinity;
  private readAt = -Infinity;
  private uptimeS: number | null = null;

  constructor(
    readonly entry: AddressEntry,
    private readonly clock: Clock,
    private readonly recognise: Recognise,
  ) {
    this.key = addressKey(entry.address);
  }

  /** The driver for this address, chosen afresh whenever the firmware may have changed. */
  async currentMiner(): Promise<Miner> {
    const now = this.clock.monotonicMs();
    if (this.miner && now < this.recogniseAt) return this.miner;
    try {
      this.miner = await this.recognise(this.entry.address);
    } catch (error) {
      // A sleeping miner may hide what it was recognised by, and must still be woken.
      const hidesItself = error instanceof MinerError && error.code === 'unknown_firmware';
      if (!this.miner || !hidesItself) throw error;
    }
    const isBooting = !!this.uptimeS && this.uptimeS * SECOND < BOOTING_MS;
    const waitMs = isBooting ? BOOTING_RECOGNISE_MS : RECOGNISE_EVERY_MS;
    this.recogniseAt = now + waitMs * (1 + Math.random());
    return this.miner;
  }

  /** New firmware comes with a reboot, which shows as a failed poll or as a lower uptime. */
  noteReading({ uptimeS }: Reading, readAt: number): void {
    if (this.uptimeS !== null && (uptimeS === null || uptimeS < this.uptimeS))
      this.recogniseAgain();
    this.uptimeS = uptimeS;
    this.readAt = readAt;
    this.problem = undefined;
  }

  /** Whether its uptime has run on unbroken since the last reading, a short while ago. */
  continuesUptime({ uptimeS }: Reading, readAt: number): boolean {
    const passedMs = readAt - this.readAt;
    if (uptimeS === null || this.uptimeS === null || passedMs > LONGEST_UPTIME_GAP_MS) return false;
    return Math.abs((uptimeS - this.uptimeS) * SECOND - passedMs) <= UPTIME_SLACK_MS;
  }

  noteProblem(problem: AddressProblem): void {
    this.problem = problem;
    this.machine = undefined;
    this.recogniseAgain();
  }

  recogniseAgain(): void {
    this.recogniseAt = -Infinity;
  }
}
