import { MINUTE, type HistoryPoint, type Locale, type ReadingHistory } from '@rigdeck/contract';
import { formats } from '@/lib/format';
import { fleetStrings } from '../strings';

export type Measure = 'hashrateThs' | 'tempC' | 'powerW';

export const measureFormats = {
  hashrateThs: 'hashrate',
  tempC: 'temperature',
  powerW: 'power',
} as const;

/** Both run from 0 to 1, with y upwards. A null y is a gap. */
export type Spot = { x: number; y: number | null };

export interface Series {
  spots: Spot[];
  lowest: number;
  highest: number;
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
  const values = history.points.flatMap((point) => point[measure] ?? []);
  if (values.length === 0) return null;
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const [low, high] = [Math.min(lowest, limit ?? lowest), Math.max(highest, limit ?? highest)];
  // The least margin keeps a steady machine's small wobble from looking like a collapse.
  const margin = Math.max((high - low) * 0.1, Math.abs(high) * 0.05) || 1;
  const yOf = (value: number | null): number | null =>
    value === null ? null : (value - low + margin) / (high - low + 2 * margin);
  const { fromMs, toMs } = spanOf(history);
  const spots = history.points.map((point) => ({
    x: Math.min(1, (Date.parse(point.ts) - fromMs) / (toMs - fromMs)),
    y: yOf(point[measure]),
  }));
  return { spots, lowest, highest, limitY: yOf(limit) };
}

export function wordRange({ lowest, highest }: Series, measure: Measure, locale: Locale): string {
  const figure = formats[locale][measureFormats[measure]];
  const [low, high] = [figure(lowest).text, figure(highest).text];
  return low === high ? low : fleetStrings[locale]('range', { low, high });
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
export function pointAt(history: ReadingHistory, x: number): Pick<HistoryPoint, 'ts' | Measure> {
  const { fromMs, toMs } = spanOf(history);
  const atMs = fromMs + x * (toMs - fromMs);
  const point = history.points.filter(({ ts }) => Date.parse(ts) <= atMs).at(-1);
  if (point && (point.hashrateThs ?? point.tempC) !== null) return point;
  return { ts: new Date(atMs).toISOString(), hashrateThs: null, tempC: null, powerW: null };
}
