import { limits, type Board, type ReportedPool } from '@rigdeck/contract';
import type { Identity, Reading } from '../driver';
import type { RawBoard } from './hardware';
import type { PoolReading } from './pools';
import { numberOf, textOf } from './values';

/** What a driver found, still as the firmware gave it. Whatever is left out is unknown. */
export interface RawReading extends PoolReading {
  asleep: boolean;
  starting?: boolean;
  hashrateThs?: unknown;
  expectedHashrateThs?: unknown;
  boards?: RawBoard[];
  /** For firmware that gives no chip temperature for each board. */
  hottestChipC?: unknown;
  chipLimitC?: number;
  fanRpm?: unknown[];
  powerW?: unknown;
  uptimeS?: unknown;
  errorCodes?: unknown[];
}

function quantity(value: unknown, most = 1e9): number | null {
  const number = numberOf(value);
  return number !== null && number >= 0 && number <= most ? number : null;
}

function line(value: unknown, length: number): string {
  return textOf(value)
    .slice(0, length)
    .replace(/[\p{Cc}\p{Cs}]/gu, ' ')
    .trim();
}

function bounded<T>(values: (T | null)[]): T[] {
  return values.filter((value) => value !== null).slice(0, limits.readingsPerList);
}

/** Zero, anything below it, and 255 are how firmware says that there is no sensor. */
export function hottest(sensors: unknown): number | null {
  const temperatures = [sensors].flat().map((sensor) => quantity(sensor, 254) ?? 0);
  return temperatures.reduce((a, b) => Math.max(a, b), 0) || null;
}

const toBoard = (raw: RawBoard, machineHashes: boolean): Board => ({
  number: Math.trunc(quantity(raw.number, 255) ?? 0),
  // Some firmware keeps a board's last figure after the machine has stopped.
  hashrateThs: machineHashes ? quantity(raw.hashrateThs) : 0,
  tempC: hottest(raw.tempC),
  chipTempC: hottest(raw.chipTempC),
});

const toPool = ({ url, worker }: ReportedPool): ReportedPool => ({
  url: line(url, 400),
  worker: line(worker, 200),
});

/** The one way to a Reading, so that each fits the contract whatever the miner sent. */
export function toReading(raw: RawReading): Reading {
  const hashrateThs = quantity(raw.hashrateThs) ?? (raw.asleep ? 0 : null);
  const powerW = quantity(raw.powerW);
  const boards = bounded(raw.boards ?? []).map((board) => toBoard(board, hashrateThs !== 0));
  const chipTempsC = bounded(boards.map(({ chipTempC }) => chipTempC));
  return {
    hashrateThs,
    expectedHashrateThs: quantity(raw.expectedHashrateThs) || null,
    boards,
    tempsC: bounded(boards.map(({ tempC }) => tempC)),
    chipTempsC: chipTempsC.length > 0 ? chipTempsC : bounded([hottest(raw.hottestChipC)]),
    chipLimitC: quantity(raw.chipLimitC),
    fanRpm: bounded((raw.fanRpm ?? []).map((rpm) => quantity(rpm))),
    powerW: powerW === 0 && hashrateThs ? null : powerW,
    uptimeS: quantity(raw.uptimeS),
    mode: raw.asleep ? 'hibernating' : 'running',
    starting: !raw.asleep && (raw.starting ?? false),
    errorCodes: bounded([...new Set(raw.errorCodes?.map((code) => line(code, 120) || null))]),
    pool: raw.pool ? toPool(raw.pool) : null,
    pools: raw.pools && bounded(raw.pools).map(toPool),
    sharesAccepted: quantity(raw.sharesAccepted, Number.MAX_SAFE_INTEGER),
    sharesRejected: quantity(raw.sharesRejected, Number.MAX_SAFE_INTEGER),
  };
}

export function toIdentity(raw: Partial<Record<keyof Identity, unknown>>): Identity {
  return {
    model: line(raw.model, 80) || null,
    serial: line(raw.serial, 80) || null,
    mac: line(raw.mac, 80) || null,
  };
}
