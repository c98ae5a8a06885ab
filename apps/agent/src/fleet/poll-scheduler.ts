import { REPORT_INTERVAL_MS } from '@rigdeck/contract';
import pLimit from 'p-limit';
import type { Cancel, Clock } from '../platform/clock';

const TICK_MS = 100;
const TICKS_A_ROUND = REPORT_INTERVAL_MS / TICK_MS;
/** A small fleet is spread over less than the interval, so that it is found at once. */
const SMALLEST_SHARE_A_TICK = 10;
const SCAN_EVERY_ROUNDS = 4;
const SCANS_AT_ONCE = 256;

interface Slot<T> {
  subject: T;
  tick: number;
  isQueued: boolean;
}

/**
 * Gives each address a fixed moment in the 15 seconds. Nothing waits for a poll to end, so a dead
 * or slow miner delays no other. Empty addresses of a range are tried less often, through a queue
 * of their own.
 */
export class PollScheduler<T> {
  private readonly slots = new Map<T, Slot<T>>();
  private readonly byTick = Array.from({ length: TICKS_A_ROUND }, () => new Set<Slot<T>>());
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
  setSubjects(subjects: Set<T>): void {
    for (const [subject, slot] of this.slots) {
      if (subjects.has(subject)) continue;
      this.slots.delete(subject);
      this.byTick[slot.tick % TICKS_A_ROUND]?.delete(slot);
    }
    const newcomers = [...subjects].filter((subject) => !this.slots.has(subject));
    const shareATick = Math.max(SMALLEST_SHARE_A_TICK, newcomers.length / TICKS_A_ROUND);
    newcomers.forEach((subject, position) => {
      const slot = {
        subject,
        tick: this.tick + Math.floor(position / shareATick),
        isQueued: false,
      };
      this.slots.set(subject, slot);
      this.byTick[slot.tick % TICKS_A_ROUND]?.add(slot);
    });
  }

  /** One poll out of turn. */
  pollSoon(subject: T): void {
    this.extra.add(subject);
  }

  stop(): void {
    this.cancel();
    this.setSubjects(new Set());
  }

  private advance(): void {
    const dueTick = Math.floor((this.clock.monotonicMs() - this.startedAt) / TICK_MS);
    // After a long stall one round makes up for all that were missed.
    for (let tick = Math.max(this.tick, dueTick - TICKS_A_ROUND + 1); tick <= dueTick; tick += 1) {
      for (const slot of this.byTick[tick % TICKS_A_ROUND] ?? []) this.visit(slot, tick);
    }
    this.tick = dueTick + 1;
    for (const subject of [...this.extra].slice(0, SMALLEST_SHARE_A_TICK)) {
      this.extra.delete(subject);
      if (this.slots.has(subject)) void this.poll(subject);
    }
    const nextInMs = this.startedAt + this.tick * TICK_MS - this.clock.monotonicMs();
    this.cancel = this.clock.after(nextInMs, () => this.advance());
  }

  private visit(slot: Slot<T>, tick: number): void {
    const { subject } = slot;
    this.extra.delete(subject);
    if (!this.isVacant(subject)) return void this.poll(subject);
    const round = (tick - slot.tick) / TICKS_A_ROUND;
    if (slot.isQueued || round % SCAN_EVERY_ROUNDS !== 0) return;
    slot.isQueued = true;
    void this.scans(async () => {
      if (this.slots.has(subject)) await this.poll(subject);
      slot.isQueued = false;
    });
  }
}
