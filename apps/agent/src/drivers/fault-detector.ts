import { FROZEN_FIRMWARE_CODE, limits, MINUTE, partFaultCode, type Board } from '@rigdeck/contract';
import type { Reading } from './driver';

const FROZEN_AFTER_MS = 5 * MINUTE;
const PART_FAULT_AFTER_MS = 2 * MINUTE;

/** When no fan turns, the machine is cooled by liquid or shows its trouble as heat. */
function stoppedFans({ fanRpm }: Reading): string[] {
  if (!fanRpm.some(Boolean)) return [];
  return fanRpm.flatMap((rpm, index) => (rpm ? [] : partFaultCode('fan_stopped', index + 1)));
}

function deadBoards({ boards = [] }: Reading): string[] {
  return boards
    .filter(({ hashrateThs }) => hashrateThs === 0)
    .map(({ number }) => partFaultCode('board_dead', number));
}

/** Many healthy models have only board sensors, or only chip sensors. */
function failedSensors({ boards = [], tempsC, chipTempsC = [], chipLimitC }: Reading): string[] {
  if (boards.length === 0)
    return tempsC.length + chipTempsC.length ? [] : [partFaultCode('sensor_failed')];
  // A lone board has no other to compare with, so a limit for its chips shows that it has a sensor.
  const hasChipSensors =
    boards.length === 1 ? !!chipLimitC : boards.some(({ chipTempC }) => chipTempC);
  const hasBoardSensors = tempsC.length > 0;
  const lacksValue = ({ tempC, chipTempC }: Board): boolean =>
    (!tempC && (hasBoardSensors || !chipTempC)) || (!chipTempC && hasChipSensors);
  return boards
    .filter((board) => board.hashrateThs !== 0 && lacksValue(board))
    .map(({ number }) => partFaultCode('sensor_failed', number));
}

function partFaultsIn(reading: Reading): string[] {
  if (reading.mode !== 'running' || reading.starting) return [];
  if (!reading.hashrateThs) return stoppedFans(reading);
  return [...deadBoards(reading), ...stoppedFans(reading), ...failedSensors(reading)];
}

/** Follows one machine's readings, and adds codes for faults that its firmware does not report. */
export class FaultDetector {
  private steady?: Pick<Reading, 'hashrateThs' | 'sharesAccepted'> & { since: number };
  private partFaultsSince = new Map<string, number>();
  private uptimeS = 0;
  private fanCount = 0;

  /** `now` is by the monotonic clock. */
  withFaults(reading: Reading, now: number): Reading {
    this.startAfreshAfterReboot(reading);
    const whole = { ...reading, fanRpm: this.withVanishedFans(reading.fanRpm) };
    const errorCodes = [
      ...(this.isFrozen(whole, now) ? [FROZEN_FIRMWARE_CODE] : []),
      ...this.lastingPartFaults(whole, now),
      ...reading.errorCodes,
    ];
    return { ...whole, errorCodes: errorCodes.slice(0, limits.readingsPerList) };
  }

  private startAfreshAfterReboot({ uptimeS }: Reading): void {
    if (uptimeS === null) return;
    if (uptimeS < this.uptimeS) {
      this.partFaultsSince.clear();
      this.fanCount = 0;
    }
    this.uptimeS = uptimeS;
  }

  /** A driver may take the last fan for an unused header once it stops. Here it was seen turning. */
  private withVanishedFans(fanRpm: number[]): number[] {
    if (fanRpm.length === 0) return fanRpm;
    this.fanCount = Math.max(this.fanCount, fanRpm.length);
    return Array.from({ length: this.fanCount }, (_, index) => fanRpm[index] ?? 0);
  }

  private lastingPartFaults(reading: Reading, now: number): string[] {
    const found = partFaultsIn(reading).map((code): [string, number] => [
      code,
      this.partFaultsSince.get(code) ?? now,
    ]);
    this.partFaultsSince = new Map(found);
    return found.filter(([, since]) => now - since >= PART_FAULT_AFTER_MS).map(([code]) => code);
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
