import { FROZEN_FIRMWARE_CODE, limits, MINUTE } from '@rigdeck/contract';
import type { Reading } from './driver';

const FROZEN_AFTER_MS = 5 * MINUTE;

/** Follows one machine's readings, and adds codes for faults that its firmware does not report. */
export class FaultDetector {
  private steady?: Pick<Reading, 'hashrateThs' | 'sharesAccepted'> & { since: number };

  /** `now` is by the monotonic clock. */
  withFaults(reading: Reading, now: number): Reading {
    const codes = this.isFrozen(reading, now) ? [FROZEN_FIRMWARE_CODE] : [];
    const errorCodes = [...codes, ...reading.errorCodes].slice(0, limits.readingsPerList);
    return { ...reading, errorCodes };
  }

  /** Firmware that has hung still answers, with its last figures. */
  private isFrozen({ hashrateThs, sharesAccepted }: Reading, now: number): boolean {
    if (this.steady?.hashrateThs !== hashrateThs || this.steady.sharesAccepted !== sharesAccepted) {
      this.steady = { hashrateThs, sharesAccepted, since: now };
    }
    if (!hashrateThs || sharesAccepted == null) return false;
    return now - this.steady.since >= FROZEN_AFTER_MS;
  }
}
