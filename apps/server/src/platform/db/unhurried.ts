import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Db } from './database';

const BUSY_SHARE = 0.6;
const PAUSE_MS = 15;

/** For long work that nobody waits for: it pauses after each statement while the process is busy. */
export function unhurried(db: Db): Db {
  let since = performance.eventLoopUtilization();
  return db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      const isBusy = performance.eventLoopUtilization(since).utilization > BUSY_SHARE;
      since = performance.eventLoopUtilization();
      if (isBusy) await sleep(PAUSE_MS);
      return result;
    },
  });
}
