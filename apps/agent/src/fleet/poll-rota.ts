import { REPORT_INTERVAL_MS } from '@rigdeck/contract';
import pLimit from 'p-limit';
import type { Cancel, Clock } from '../clock';

const TICK_MS = 100;
const TICKS_A_ROUND = REPORT_INTERVAL_MS / TICK_MS;
/** A small fleet is spread over less than the interval, so that it is found at once. */
const SMALLEST_SHARE_A_TICK = 10;
const SCAN_EVERY_ROUNDS = 4;
const SCANS_AT_ONCE = 256;

interface Seat<T> {
  subject: T;
  tick: number;
  isQueued: boolean;
}

/**
 * Gives each address a fixed moment in the 15 seconds. Nothing waits for a poll to end, so a dead
 * or slow miner delays no other. Empty addresses of a range are tried less often, through a queue
 * of their own.
 */
export class PollRota<T> {
  private readonly seats = new Map<T, Seat<T>>();
  private readonly byTick = Array.from({ length: TICKS_A_ROUND }, () => new Set<Seat<T>>());
  private readonly scans = pLimit(SCANS_AT_ONCE);
  private readonly extra = new Set<T>();
  private readonly startedAt: number;
  private tick = 0;
  private cancel: Cancel;

  constructor(
    private readonly clock: Clock,
    private readonly poll: (subject: T) => Promise<void>,
    private readonly isVacant: (subject: T) => boolean,
  ) {
    this.startedAt = clock.monotonicMs();
    this.cancel = clock.after(0, () => this.advance());
  }

  /** Those that stay keep their moment. */
  seat(subjects: Set<T>): void {
    for (const [subject, seat] of this.seats) {
      if (subjects.has(subject)) continue;
      this.seats.delete(subject);
      this.byTick[seat.tick % TICKS_A_ROUND]?.delete(seat);
    }
    const newcomers = [...subjects].filter((subject) => !this.seats.has(subject));
    const shareATick = Math.max(SMALLEST_SHARE_A_TICK, newcomers.length / TICKS_A_ROUND);
    newcomers.forEach((subject, position) => {
      const seat = {
        subject,
        tick: this.tick + Math.floor(position / shareATick),
        isQueued: false,
      };
      this.seats.set(subject, seat);
      this.byTick[seat.tick % TICKS_A_ROUND]?.add(seat);
    });
  }

  /** One poll out of turn. */
  hurry(subject: T): void {
    this.extra.add(subject);
  }

  stop(): void {
    this.cancel();
    this.seat(new Set());
  }

  private advance(): void {
    const dueTick = Math.floor((this.clock.monotonicMs() - this.startedAt) / TICK_MS);
    // After a long stall one round makes up for all that were missed.
    for (let tick = Math.max(this.tick, dueTick - TICKS_A_ROUND + 1); tick <= dueTick; tick += 1) {
      for (const seat of this.byTick[tick % TICKS_A_ROUND] ?? []) this.visit(seat, tick);
    }
    this.tick = dueTick + 1;
    for (const subject of [...this.extra].slice(0, SMALLEST_SHARE_A_TICK)) {
      this.extra.delete(subject);
      if (this.seats.has(subject)) void this.poll(subject);
    }
    const nextInMs = this.startedAt + this.tick * TICK_MS - this.clock.monotonicMs();
    this.cancel = this.clock.after(nextInMs, () => this.advance());
  }

  private visit(seat: Seat<T>, tick: number): void {
    const { subject } = seat;
    this.extra.delete(subject);
    if (!this.isVacant(subject)) return void this.poll(subject);
    const round = (tick - seat.tick) / TICKS_A_ROUND;
    if (seat.isQueued || round % SCAN_EVERY_ROUNDS !== 0) return;
    seat.isQueued = true;
    void this.scans(async () => {
      if (this.seats.has(subject)) await this.poll(subject);
      seat.isQueued = false;
    });
  }
}
