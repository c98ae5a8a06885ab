import type { ScheduleRule } from '@rigdeck/contract';
import { Temporal } from 'temporal-polyfill';

type Timing = Pick<ScheduleRule, 'days' | 'time' | 'timezone'>;

export interface Runs {
  /** At or before the instant. */
  last: Date;
  next: Date;
}

/** A time that occurs twice is its first occurrence. A skipped one is the end of the gap. */
function runOn(date: Temporal.PlainDate, { time, timezone }: Timing): number {
  const wallTime = date.toPlainDateTime(time);
  const run = wallTime.toZonedDateTime(timezone, { disambiguation: 'earlier' });
  const exists = run.toPlainDateTime().equals(wallTime);
  return ((exists ? null : run.getTimeZoneTransition('next')) ?? run).epochMilliseconds;
}

/** The form's check goes by `Intl`, which also knows old names, such as PST, that have no calendar here. */
export function hasCalendar(timezone: string): boolean {
  try {
    Temporal.Instant.fromEpochMilliseconds(0).toZonedDateTimeISO(timezone);
    return true;
  } catch {
    return false;
  }
}

export function runsAround(timing: Timing, instant: Date): Runs {
  const now = instant.getTime();
  const zoned = Temporal.Instant.fromEpochMilliseconds(now).toZonedDateTimeISO(timing.timezone);
  const nearest = (days: 1 | -1): Date => {
    for (let date = zoned.toPlainDate().subtract({ days }); ; date = date.add({ days })) {
      if (!timing.days.includes(date.dayOfWeek % 7)) continue;
      const run = runOn(date, timing);
      if (days === 1 ? run > now : run <= now) return new Date(run);
    }
  };
  return { last: nearest(-1), next: nearest(1) };
}
