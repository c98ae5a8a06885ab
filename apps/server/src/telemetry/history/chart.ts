// Turns stretches of time into what the API shows.
import { SECOND, type HistoryPoint, type ReadingHistory } from '@rigdeck/contract';
import { mapValues, sumBy } from 'es-toolkit';
import type { Period } from '../rollups/spans';
import type { Stretch } from './stretches';
import { asReal } from '../rollups/tally';

const JOULES_PER_KWH = 3.6e6;

/** So many of the chart's machines have been bound since this time. */
export interface Cohort {
  sinceMs: number;
  count: number;
}

export interface Chart extends Period {
  stretches: Stretch[];
  /** Whatever lies after this has not been added up yet, so it is no gap. */
  knownUntilMs: number;
  cohorts: Cohort[];
  temperaturesOf(stretch: Stretch): Pick<HistoryPoint, 'tempC' | 'boardTempC' | 'chipTempC'>;
}

const iso = (ms: number): string => new Date(ms).toISOString();

const gapAt = (ms: number): HistoryPoint => ({
  ts: iso(ms),
  hashrateThs: null,
  tempC: null,
  powerW: null,
  estimatedPowerW: 0,
  unknownPowerCount: 0,
});

function pointsOf({ stretches, knownUntilMs, temperaturesOf }: Chart): HistoryPoint[] {
  return stretches.flatMap((stretch, index) => {
    const point = {
      ts: iso(stretch.fromMs),
      hashrateThs: stretch.hashrate && asReal(stretch.hashrate),
      ...temperaturesOf(stretch),
      powerW: stretch.power && asReal(stretch.power),
      estimatedPowerW: asReal(stretch.estimated_j / stretch.covered_s),
      unknownPowerCount: Math.ceil((stretch.unmetered_s - stretch.estimated_s) / stretch.covered_s),
    };
    const nextMs = stretches[index + 1]?.fromMs ?? knownUntilMs;
    return nextMs > stretch.toMs ? [point, gapAt(stretch.toMs)] : [point];
  });
}

const seenSecondsOf = ({ hashing_s, idle_s, asleep_s }: Stretch): number =>
  hashing_s + idle_s + asleep_s;

function timeSharesOf(chart: Chart): ReadingHistory['timeShares'] {
  const boundSeconds = (fromMs: number, toMs: number): number =>
    sumBy(
      chart.cohorts,
      ({ sinceMs, count }) => count * Math.max(0, toMs - Math.max(fromMs, sinceMs)),
    ) / SECOND;
  // Release 0.1.0 did not store how the time was spent, so the shares begin after its rollups.
  const lastOld = chart.stretches.findLastIndex((each) => seenSecondsOf(each) < each.covered_s);
  let countedUntilMs = chart.stretches[lastOld]?.toMs ?? chart.fromMs;
  const seconds = { hashing: 0, idle: 0, asleep: 0, unseen: 0 };
  for (const stretch of chart.stretches.slice(lastOld + 1)) {
    seconds.hashing += stretch.hashing_s;
    seconds.idle += stretch.idle_s;
    seconds.asleep += stretch.asleep_s;
    // The stored time knows machines that are unbound by now, but not buckets with no report at all.
    const missingS = boundSeconds(stretch.fromMs, stretch.toMs) - seenSecondsOf(stretch);
    seconds.unseen += Math.max(stretch.unseen_s ?? 0, missingS);
    seconds.unseen += boundSeconds(countedUntilMs, stretch.fromMs);
    countedUntilMs = stretch.toMs;
  }
  seconds.unseen += boundSeconds(countedUntilMs, chart.knownUntilMs);
  const total = seconds.hashing + seconds.idle + seconds.asleep + seconds.unseen;
  return total > 0 ? mapValues(seconds, (part) => part / total) : null;
}

export function historyOf(chart: Chart): ReadingHistory {
  const { stretches } = chart;
  const hashed = stretches.filter(({ hashrate }) => hashrate !== null);
  const terahashes = sumBy(hashed, ({ hashrate, covered_s }) => (hashrate ?? 0) * covered_s);
  const joules = sumBy(stretches, ({ power, covered_s }) => (power ?? 0) * covered_s);
  return {
    from: iso(chart.fromMs),
    to: iso(chart.toMs),
    points: pointsOf(chart),
    meanHashrateThs:
      hashed.length > 0 ? asReal(terahashes / sumBy(hashed, (each) => each.covered_s)) : null,
    energyKwh: stretches.some(({ power }) => power !== null)
      ? asReal(joules / JOULES_PER_KWH)
      : null,
    estimatedEnergyKwh: asReal(sumBy(stretches, (each) => each.estimated_j) / JOULES_PER_KWH),
    isEnergyIncomplete: stretches.some((each) => each.unmetered_s > each.estimated_s),
    timeShares: timeSharesOf(chart),
  };
}
