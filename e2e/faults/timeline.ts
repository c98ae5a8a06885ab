import { setImmediate } from 'node:timers/promises';

/** Timers are rounded up to this, so that thousands of them share one turn of the event loop. */
const GRAIN_MS = 250;

/** The virtual time of every relay, link and miner, in milliseconds since the epoch. */
export class Timeline {
  private readonly timers = new Map<number, Set<() => void>>();

  constructor(public now: number) {}

  after(delayMs: number, action: () => void) {
    const at = this.now + Math.max(1, Math.ceil(delayMs / GRAIN_MS)) * GRAIN_MS;
    const due = this.timers.get(at) ?? new Set();
    this.timers.set(at, due.add(action));
    return () => void due.delete(action);
  }

  async advance(spanMs: number) {
    for (const end = this.now + spanMs; this.now < end;) {
      this.now += GRAIN_MS;
      for (const action of this.timers.get(this.now) ?? []) action();
      if (this.timers.delete(this.now)) await setImmediate();
    }
  }
}
