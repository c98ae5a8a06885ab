export type Cancel = () => void;

export interface Clock {
  /** Never jumps. Every age and window is measured with it. */
  monotonicMs(): number;
  /** May be wrong, and may jump. */
  wallMs(): number;
  after(delayMs: number, action: () => void): Cancel;
}

/** `stop` cancels every timer, now and later, which halts whatever runs on this clock. */
export function startSystemClock(): Clock & { stop(): void } {
  const timers = new Set<NodeJS.Timeout>();
  let stopped = false;
  return {
    monotonicMs: () => performance.now(),
    wallMs: () => Date.now(),
    after(delayMs, action) {
      if (stopped) return () => {};
      const cancel = (): void => {
        clearTimeout(timer);
        timers.delete(timer);
      };
      const timer = setTimeout(
        () => {
          cancel();
          action();
        },
        Math.max(0, Math.ceil(delayMs)),
      );
      timers.add(timer);
      return cancel;
    },
    stop() {
      stopped = true;
      timers.forEach(clearTimeout);
    },
  };
}

export function sleep(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.after(delayMs, resolve));
}

export function every(clock: Clock, intervalMs: number, action: () => void): Cancel {
  const tick = (): void => {
    cancel = clock.after(intervalMs, tick);
    action();
  };
  let cancel = clock.after(intervalMs, tick);
  return () => cancel();
}

/** Calls that come while one is waiting share its single run. */
export function coalesced(clock: Clock, delayMs: number, action: () => void): () => void {
  let waiting = false;
  return () => {
    if (waiting) return;
    waiting = true;
    clock.after(delayMs, () => {
      waiting = false;
      action();
    });
  };
}
