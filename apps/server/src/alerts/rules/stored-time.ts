import { OFFLINE_AFTER_MS } from '@rigdeck/contract';

/**
 * A time in the future was stored under a wrong clock, and counts as never. Some room is left,
 * since `now` may be the time of a report, or of another server.
 */
export const unlessFuture = (time: number | undefined, now: number): number =>
  time === undefined || time > now + OFFLINE_AFTER_MS ? -Infinity : time;

/** The start of a stretch that goes on, or that begins now. */
export const startOf = (since: number | undefined, now: number): number =>
  Math.min(since ?? now, now);
