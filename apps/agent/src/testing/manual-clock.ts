import { setImmediate } from 'node:timers/promises';
import type { Clock } from '../platform/clock';

/** Time that passes only when told to, and stands still while watched I/O is under way. */
export class ManualClock implements Clock {
  wallOffsetMs = Date.UTC(2027, 0, 1);
  private now = 0;
  private timers = new Set<{ at: number; action: () => void }>();
  private underWay = new Set<Promise<unknown>>();

  monotonicMs = () => this.now;
  wallMs = () => this.now + this.wallOffsetMs;

  after(delayMs: number, action: () => void) {
    const timer = { at: this.now + Math.max(0, delayMs), action };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** The same object, but time waits for each promise that a function in it returns. */
  watch<T extends object>(subject: T): T {
    return new Proxy(subject, {
      get: (target, key) => {
        const value = Reflect.get(target, key);
        return Object(value) === value ? this.watch(value as object) : value;
      },
      apply: (target, self, args) => {
        const result = Reflect.apply(target as () => unknown, self, args);
        const settled = Promise.allSettled([result]).then(() => this.underWay.delete(settled));
        this.underWay.add(settled);
        return result;
      },
    });
  }

  async advance(ms: number, until = () => false) {
    const end = this.now + ms;
    for (;;) {
      do await Promise.all(this.underWay).then(() => setImmediate());
      while (this.underWay.size > 0);
      if (until()) return;
      const next = [...this.timers].sort((a, b) => a.at - b.at)[0];
      if (!next || next.at > end) break;
      this.timers.delete(next);
      this.now = Math.max(this.now, next.at);
      next.action();
    }
    this.now = end;
  }

  /** Time passes and no timer runs, as in a stalled process. */
  stall(ms: number) {
    this.now += ms;
  }

  /** What a crash does to everything that waits. */
  dropTimers() {
    this.timers.clear();
  }
}
