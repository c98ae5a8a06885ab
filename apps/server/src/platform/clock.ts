import { uptime } from 'node:os';
import { HOUR, MINUTE, SECOND } from '@rigdeck/contract';

export interface TimeSource {
  /** The computer's date, which jumps when it is set. */
  now(): Date;
  /** Never jumps, and counts the time that the computer sleeps. */
  uptimeMs(): number;
}

export const systemTime: TimeSource = { now: () => new Date(), uptimeMs: () => uptime() * SECOND };

/** A smaller step is drift or rounding. */
const JUMP_MS = 5 * SECOND;
/** Reading the uptime costs a system call. */
const COMPARE_EVERY_MS = 250;
const STEADY_AFTER_MS = MINUTE;
const CERTAIN_AFTER_MS = HOUR;
/** A restart that seems to have taken longer may be a start with a wrong date. */
const USUAL_RESTART_MS = 10 * MINUTE;

/**
 * Every rule and every query takes its time from here, never from `Date` or SQL's `now()`. When the
 * computer's date jumps, this clock counts on from the old one until the new one has held for a minute.
 */
export class Clock {
  /** How far this clock has gone back since the server started, in all. */
  setBackMs = 0;
  /** The date less the uptime, which stays the same until the date is set. */
  private bootedAt: number;
  private believedBootedAt: number;
  private comparedAt = -Infinity;
  private uptimeMs: number;
  /** Both by the uptime. */
  private jumpedAt = -Infinity;
  private doubtedAt = -Infinity;

  constructor(private readonly source: TimeSource) {
    this.uptimeMs = source.uptimeMs();
    this.bootedAt = this.believedBootedAt = source.now().getTime() - this.uptimeMs;
  }

  now(): Date {
    const date = this.source.now().getTime();
    if (Math.abs(date - this.comparedAt) >= COMPARE_EVERY_MS) this.compareWithUptime(date);
    return new Date(date + this.believedBootedAt - this.bootedAt);
  }

  /** False for a minute after a jump. Nothing is then switched just because its time has come. */
  isSteady(): boolean {
    this.now();
    return this.uptimeMs - this.jumpedAt >= STEADY_AFTER_MS;
  }

  /** False for an hour after a new date was believed. Nothing is then deleted for its age. */
  isCertain(): boolean {
    return this.isSteady() && this.uptimeMs - this.doubtedAt >= CERTAIN_AFTER_MS;
  }

  /** Judges the date at the server's start by the last time of which it was certain. */
  resumeFrom(lastCertain: Date): void {
    const gapMs = this.now().getTime() - lastCertain.getTime();
    if (gapMs > USUAL_RESTART_MS) this.doubtedAt = this.uptimeMs;
    if (gapMs >= -JUMP_MS) return;
    this.believedBootedAt -= gapMs;
    this.jumpedAt = this.uptimeMs;
  }

  private compareWithUptime(date: number): void {
    this.comparedAt = date;
    this.uptimeMs = this.source.uptimeMs();
    const bootedAt = date - this.uptimeMs;
    if (Math.abs(bootedAt - this.bootedAt) > JUMP_MS) this.jumpedAt = this.uptimeMs;
    this.bootedAt = bootedAt;

    const stepMs = bootedAt - this.believedBootedAt;
    if (Math.abs(stepMs) > JUMP_MS) {
      if (this.uptimeMs - this.jumpedAt < STEADY_AFTER_MS) return;
      this.doubtedAt = this.uptimeMs;
      this.setBackMs += Math.max(0, -stepMs);
    }
    this.believedBootedAt = bootedAt;
  }
}

/** A negative span goes back in time. */
export function after(instant: Date, spanMs: number): Date {
  return new Date(instant.getTime() + spanMs);
}
