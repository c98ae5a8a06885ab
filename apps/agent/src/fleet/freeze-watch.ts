import { MINUTE } from '@rigdeck/contract';
import type { Reading } from '../drivers/driver';

const FROZEN_AFTER_MS = 5 * MINUTE;

/** Notices firmware that has hung but still answers, with its last figures. */
export class FreezeWatch {
  private steady?: Pick<Reading, 'hashrateThs' | 'acceptedShares'> & { since: number };

  isFrozen({ hashrateThs, acceptedShares }: Reading, now: number): boolean {
    if (this.steady?.hashrateThs !== hashrateThs || this.steady.acceptedShares !== acceptedShares) {
      this.steady = { hashrateThs, acceptedShares, since: now };
    }
    if (!hashrateThs || acceptedShares === null) return false;
    return now - this.steady.since >= FROZEN_AFTER_MS;
  }
}
