import type { Machine, MachineStatus, Totals } from './machines';
import { powerOf } from './power';
import type { Report } from './reports';
import { SECOND } from './time';

export const OFFLINE_AFTER_MS = 60 * SECOND;

type Temperatures = Pick<Report, 'tempsC' | 'chipTempsC' | 'chipLimitC'>;

export interface Heat {
  sensor: 'board' | 'chip';
  tempC: number;
  limitC: number;
}

/** It runs several times for each report, and a spread would copy the list each time. */
export function highest(values: number[] | undefined): number | null {
  if (!values?.length) return null;
  let most = -Infinity;
  for (let at = 0; at < values.length; at++) most = Math.max(most, values[at] as number);
  return most;
}

/** Of a board's and a chip's reading, the one that is closer to its own limit, or further past it. */
export function worseHeat(
  hottest: Record<'boardTempC' | 'chipTempC' | 'chipLimitC', number | null>,
  maxTempC: number,
): Heat | null {
  const { boardTempC: board, chipTempC: chip } = hottest;
  const chipLimitC = hottest.chipLimitC ?? maxTempC;
  if (chip !== null && (board === null || chip - chipLimitC > board - maxTempC)) {
    return { sensor: 'chip', tempC: chip, limitC: chipLimitC };
  }
  return board === null ? null : { sensor: 'board', tempC: board, limitC: maxTempC };
}

/** The one temperature that stands for a machine. Null with no sensor. */
export function worstHeat(report: Temperatures, maxTempC: number): Heat | null {
  const { tempsC, chipTempsC, chipLimitC = null } = report;
  return worseHeat(
    { boardTempC: highest(tempsC), chipTempC: highest(chipTempsC), chipLimitC },
    maxTempC,
  );
}

/** `silentForMs` is the time since the last report by the server's clock. */
export function statusOf(
  latest: (Temperatures & { errorCodes: { length: number } }) | null,
  silentForMs: number,
  maxTempC: number,
): MachineStatus {
  if (!latest || silentForMs >= OFFLINE_AFTER_MS) return 'offline';
  const heat = worstHeat(latest, maxTempC);
  const tooHot = heat !== null && heat.tempC >= heat.limitC;
  return tooHot || latest.errorCodes.length > 0 ? 'faulty' : 'online';
}

/** The one dashboard count that a machine falls under. */
export type Standing = MachineStatus | 'hibernating';

export function standingOf({ status, mode }: Pick<Machine, 'status' | 'mode'>): Standing {
  return status === 'online' && mode === 'hibernating' ? 'hibernating' : status;
}

export type CountedMachine = Pick<Machine, 'status' | 'mode' | 'ratedPowerW'> & {
  latest: (Temperatures & Pick<Report, 'mode' | 'hashrateThs' | 'powerW'>) | null;
};

/** A figure that no reachable machine reports is null. A machine's temperature is its `worstHeat`. */
export function totalsOf(
  machines: readonly CountedMachine[],
  maxTempC: number,
): Omit<Totals, 'activeAlertCount'> {
  const counts = { online: 0, offline: 0, faulty: 0, hibernating: 0 };
  let hashrateThs: number | null = null;
  let tempSum = 0;
  let tempCount = 0;
  for (const machine of machines) {
    counts[standingOf(machine)] += 1;
    const { latest } = machine;
    if (machine.status === 'offline' || !latest) continue;
    if (latest.hashrateThs !== null) hashrateThs = (hashrateThs ?? 0) + latest.hashrateThs;
    const heat = worstHeat(latest, maxTempC);
    if (heat) {
      tempSum += heat.tempC;
      tempCount += 1;
    }
  }
  const avgTempC = tempCount > 0 ? tempSum / tempCount : null;
  return { ...counts, hashrateThs, avgTempC, ...powerOf(machines) };
}
