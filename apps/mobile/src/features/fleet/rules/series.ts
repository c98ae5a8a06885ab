import {
  MINUTE,
  totalWatts,
  worstHeat,
  type HistoryPoint,
  type Locale,
  type ReadingHistory,
  type Report,
} from '@rigdeck/contract';
import { DASH, formats } from '@/lib/format';
import { historyStrings } from '../history-strings';

/** A machine, a site, or with neither the whole fleet. */
export interface HistorySubject {
  machineId?: string;
  agentId?: string;
}

export type Measure = 'hashrateThs' | 'powerW' | 'tempC' | 'boardTempC' | 'chipTempC';

export interface ChartLine {
  measure: Measure;
  limitC?: number | null;
}

/** Each kind of sensor against its own limit, with the one that is nearer to it first. */
export function machineLines(latest: Report | null, maxTempC: number | null): ChartLine[] {
  const board = { measure: 'boardTempC', limitC: maxTempC } as const;
  const chip = { measure: 'chipTempC', limitC: latest?.chipLimitC ?? maxTempC } as const;
  const isChipNearer = latest && worstHeat(latest, maxTempC ?? Infinity)?.sensor === 'chip';
  return [{ measure: 'hashrateThs' }, ...(isChipNearer ? [chip, board] : [board, chip])];
}

const valueOf = (point: HistoryPoint, measure: Measure): number | null =>
  measure === 'powerW' ? totalWatts(point) : (point[measure] ?? null);

export function wordPoint(point: HistoryPoint | null, measure: Measure, locale: Locale): string {
  const format = formats[locale];
  if (!point) return DASH;
  if (measure === 'powerW') return format.powerSum(point).text;
  return format[measure === 'hashrateThs' ? 'hashrate' : 'temperature'](point[measure]).text;
}

/** Both run from 0 to 1, with y upwards. A null y is a gap. */
export type Spot = { x: number; y: number | null };

export interface Series {
  spots: Spot[];
  lowest: HistoryPoint;
  highest: HistoryPoint;
  /** Where the limit lies on y. */
  limitY: number | null;
}

/** From the first reading to now, so that a machine bound a minute ago fills the width too. */
export function spanOf({ points, to }: ReadingHistory): { fromMs: number; toMs: number } {
  const toMs = Date.parse(to);
  return { fromMs: Math.min(Date.parse(points[0]?.ts ?? to), toMs - MINUTE), toMs };
}

/** Null when the measure was never reported. */
export function seriesOf(
  history: ReadingHistory,
  measure: Measure,
  limit: number | null = null,
): Series | null {
  const known = history.points
    .flatMap((point) => {
      const value = valueOf(point, measure);
      return value === null ? [] : { point, value };
    })
    .sort((a, b) => a.value - b.value);
  const [lowest, highest] = [known[0], known.at(-1)];
  if (!lowest || !highest) return null;
  const low = Math.min(lowest.value, limit ?? Infinity);
  const high = Math.max(highest.value, limit ?? -Infinity);
  // The least margin keeps a steady machine's small wobble from looking like a collapse.
  const margin = Math.max((high - low) * 0.1, Math.abs(high) * 0.05) || 1;
  const yOf = (value: number | null): number | null =>
    value === null ? null : (value - low + margin) / (high - low + 2 * margin);
  const { fromMs, toMs } = spanOf(history);
  const spots = history.points.map((point) => ({
    x: Math.min(1, (Date.parse(point.ts) - fromMs) / (toMs - fromMs)),
    y: yOf(valueOf(point, measure)),
  }));
  return { spots, lowest: lowest.point, highest: highest.point, limitY: yOf(limit) };
}

export function wordRange({ lowest, highest }: Series, measure: Measure, locale: Locale): string {
  const [low, high] = [wordPoint(lowest, measure, locale), wordPoint(highest, measure, locale)];
  if (low === high) return low;
  // One "at least" covers both ends.
  const unknownPowerCount = lowest.unknownPowerCount + highest.unknownPowerCount;
  return historyStrings[locale]('range', {
    low: wordPoint({ ...lowest, unknownPowerCount }, measure, locale),
    high: wordPoint({ ...highest, unknownPowerCount: 0 }, measure, locale),
  });
}

/** The stretches between gaps. */
export function unbrokenRuns(spots: readonly Spot[]): { x: number; y: number }[][] {
  const runs: { x: number; y: number }[][] = [[]];
  for (const { x, y } of spots) {
    if (y === null) runs.push([]);
    else runs.at(-1)?.push({ x, y });
  }
  return runs.filter((run) => run.length > 0);
}

/** What was read at `x`. Inside a gap that is nothing, and not the nearest reading. */
export function readingAt(
  history: ReadingHistory,
  x: number,
): { atMs: number; point: HistoryPoint | null } {
  const { fromMs, toMs } = spanOf(history);
  const atMs = fromMs + x * (toMs - fromMs);
  const point = history.points.filter(({ ts }) => Date.parse(ts) <= atMs).at(-1);
  const isGap = !point || (point.hashrateThs ?? point.tempC ?? point.powerW) === null;
  return isGap ? { atMs, point: null } : { atMs: Date.parse(point.ts), point };
}
