/** Every rule and every query takes its time from here, never from `Date` or SQL's `now()`. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** A negative span goes back in time. */
export function after(instant: Date, spanMs: number): Date {
  return new Date(instant.getTime() + spanMs);
}
