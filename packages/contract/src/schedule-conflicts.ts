// Not in the index: Metro bundles every re-export, and the app has no use for the polyfill.
import { Temporal } from 'temporal-polyfill';
import {
  modeAfterAction,
  type Schedule,
  type ScheduleConflict,
  type ScheduleRule,
} from './schedules';

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;
const POWER_CYCLE_MINUTES = 5;
const SEASONS = ['01-15', '07-15'];

const offsets = new Map<string, number>();

function offsetMinutes(timezone: string, date: string): number {
  const key = `${date} ${timezone.toLowerCase()}`;
  const offset =
    offsets.get(key) ??
    Temporal.PlainDate.from(date).toZonedDateTime(timezone).offsetNanoseconds / 60e9;
  offsets.set(key, offset);
  return offset;
}

/** The minutes of a UTC week at which the rule runs, by its zone's offset on this date. */
function runsOf({ days, time, timezone }: ScheduleRule, date: string): number[] {
  const minute = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return days.map((day) => day * DAY_MINUTES + minute - offsetMinutes(timezone, date));
}

/** The shortest time from a run of one rule forward to a run of the other, in either season. */
function shortestGap(first: ScheduleRule, second: ScheduleRule, year: number): number {
  const gaps = SEASONS.flatMap((season) => {
    const ends = runsOf(second, `${year}-${season}`);
    return runsOf(first, `${year}-${season}`).flatMap((start) =>
      ends.map((end) => (end - start + 2 * WEEK_MINUTES) % WEEK_MINUTES),
    );
  });
  return Math.min(...gaps);
}

/** The first of a machine's other rules that this one cannot stand beside. Disabled ones never clash. */
export function scheduleConflictOf(
  rule: ScheduleRule,
  others: Schedule[],
  now: Date,
): ScheduleConflict | null {
  const year = now.getUTCFullYear();
  const cyclesTooFast = (off: ScheduleRule, on: ScheduleRule): boolean =>
    off.action === 'powerOff' &&
    modeAfterAction[on.action] === 'running' &&
    shortestGap(off, on, year) < POWER_CYCLE_MINUTES;
  for (const other of others) {
    if (!rule.enabled || !other.enabled) continue;
    if (shortestGap(rule, other, year) === 0) return { reason: 'same_time', other };
    if (cyclesTooFast(rule, other) || cyclesTooFast(other, rule)) {
      return { reason: 'too_soon', other };
    }
  }
  return null;
}
