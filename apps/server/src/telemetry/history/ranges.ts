import { DAY, HOUR, REPORT_INTERVAL_MS, SECOND, type HistoryRange } from '@rigdeck/contract';
import { BUCKET_MS, startOf } from '../partitions';
import { ROLL_UP_EVERY_MS, SETTLE_MS } from '../rollups/rollups';
import type { Steps, Stretch } from './stretches';

/** `rawStepMs` is the step for the last minutes, which have no rollups yet. */
const ranges: Record<HistoryRange, { spanMs: number; stepMs: number; rawStepMs: number }> = {
  '24h': { spanMs: DAY, stepMs: BUCKET_MS, rawStepMs: REPORT_INTERVAL_MS },
  '7d': { spanMs: 7 * DAY, stepMs: HOUR, rawStepMs: BUCKET_MS },
  '30d': { spanMs: 30 * DAY, stepMs: 4 * HOUR, rawStepMs: BUCKET_MS },
};

/** From the range's first whole bucket to the end of the present second. */
export function stepsOf(range: HistoryRange, now: Date): Steps {
  const { spanMs, stepMs } = ranges[range];
  const fromMs = Math.ceil((now.getTime() - spanMs) / BUCKET_MS) * BUCKET_MS;
  return { fromMs, toMs: startOf(now.getTime(), SECOND) + SECOND, stepMs };
}

/** The end of the range that these stretches do not cover, and whose rollups are not overdue. */
export function rawStepsOf(range: HistoryRange, { toMs }: Steps, rolled: Stretch[]): Steps {
  const rolledUntilMs = startOf(toMs - SETTLE_MS - 3 * ROLL_UP_EVERY_MS, BUCKET_MS);
  const fromMs = Math.max(rolled.at(-1)?.toMs ?? 0, rolledUntilMs);
  return { fromMs, toMs, stepMs: ranges[range].rawStepMs };
}
