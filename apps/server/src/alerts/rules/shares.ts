import { MINUTE, type Report } from '@rigdeck/contract';
import { sumBy } from 'es-toolkit';

const WINDOW_MS = 5 * MINUTE;
const FEWEST_SHARES = 20;

interface ShareStep {
  at: number;
  accepted: number;
  rejected: number;
}

export interface ShareCounts {
  sharesAccepted: number | null;
  sharesRejected: number | null;
  /** Kept only from a report whose new shares were mostly rejected, so most machines have none. */
  shareWindow: { since: number; steps: ShareStep[] } | undefined;
}

const isMostlyRejected = (step: ShareStep): boolean => step.rejected > step.accepted;

/** Takes a report's share counts in, and says how the last five minutes went. */
export function countShares(
  counts: ShareCounts,
  { sharesAccepted = null, sharesRejected = null }: Report,
  now: number,
  silentForMs: number,
): 'rejected' | 'fine' | 'unknown' {
  const accepted = (sharesAccepted ?? NaN) - (counts.sharesAccepted ?? NaN);
  const rejected = (sharesRejected ?? NaN) - (counts.sharesRejected ?? NaN);
  counts.sharesAccepted = sharesAccepted;
  counts.sharesRejected = sharesRejected;
  // False also for a count that is missing, or that began again at a restart.
  const isStep = accepted >= 0 && rejected >= 0 && silentForMs <= WINDOW_MS;
  if (isStep && rejected > accepted) counts.shareWindow ??= { since: now - silentForMs, steps: [] };
  const window = counts.shareWindow;
  if (!window) return 'fine';

  window.since = Math.min(window.since, now);
  window.steps = window.steps.filter(({ at }) => at <= now && now - at < WINDOW_MS);
  if (isStep) window.steps.push({ at: now, accepted, rejected });
  if (!window.steps.some(isMostlyRejected)) counts.shareWindow = undefined;
  const total = sumBy(window.steps, (step) => step.accepted + step.rejected);
  if (sumBy(window.steps, (step) => step.rejected) * 2 <= total) return 'fine';
  return total >= FEWEST_SHARES && now - window.since >= WINDOW_MS ? 'rejected' : 'unknown';
}
