import { coalesce, SECOND } from '@rigdeck/contract';
import type { Logger } from 'pino';
import type { Clock } from './clock';

export interface Job {
  /** Resolves after a run that began after this call. Runs never overlap, and never throw. */
  run(): Promise<void>;
}

/** Recurring work. Every server runs every job, so a job must be safe to run twice at once. */
export class Jobs {
  private readonly jobs: (Job & { intervalMs: number; idle(): Promise<void> })[] = [];
  private readonly timers: NodeJS.Timeout[] = [];
  private readonly finishers: (() => Promise<void>)[] = [];
  private readonly unawaited: (() => Promise<unknown>)[] = [];
  private stopped = false;

  constructor(
    private readonly log: Logger,
    private readonly clock: Clock,
  ) {}

  every(intervalMs: number, name: string, work: () => Promise<unknown>): Job {
    let latest = Promise.resolve();
    const runInTurn = coalesce(async () => {
      try {
        if (!this.stopped) await work();
      } catch (err) {
        this.log.error({ err, job: name }, 'job failed');
      }
    });
    const run = (): Promise<void> => (latest = runInTurn());
    this.jobs.push({ run, intervalMs, idle: () => latest });
    return { run };
  }

  /** For work that deletes by age. It waits while the date may be wrong. */
  retention(intervalMs: number, name: string, work: () => Promise<unknown>): void {
    this.every(intervalMs, name, async () => this.clock.isCertain() && work());
  }

  /** For mending the stored times that lie in the future once a wrong date has been put right. */
  afterClockSetBack(name: string, mend: (setBackMs: number) => Promise<unknown>): void {
    let mendedMs = 0;
    this.every(SECOND, name, async () => {
      const owedMs = this.clock.isSteady() ? this.clock.setBackMs - mendedMs : 0;
      if (owedMs > 0) await mend(owedMs);
      mendedMs += owedMs;
    });
  }

  /** For work that must end before the sockets close. */
  onStop(finish: () => Promise<void>): void {
    this.finishers.push(finish);
  }

  /** For work that a job starts and leaves running. `runAll` and `stop` wait for it. */
  alsoAwait(underWay: () => Promise<unknown>): void {
    this.unawaited.push(underWay);
  }

  /** Runs each job once, in the order of their registration. */
  async runAll(): Promise<void> {
    for (const job of this.jobs) await job.run();
    for (const underWay of this.unawaited) await underWay();
  }

  start(): void {
    for (const { run, intervalMs } of this.jobs) {
      this.timers.push(setInterval(() => void run(), intervalMs));
    }
    void this.runAll();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.timers.forEach(clearInterval);
    await Promise.all(this.finishers.map((finish) => finish()));
    await Promise.all(this.jobs.map((job) => job.idle()));
    for (const underWay of this.unawaited) await underWay();
  }
}
