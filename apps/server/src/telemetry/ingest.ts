import { limits, type AgentFrameOf } from '@rigdeck/contract';
import { uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { noteOutageEnded } from '../alerts/offline';
import type { AgentLink } from '../platform/agent-links';
import type { Context } from '../platform/context';
import { readFrame } from './arrival';
import { commitAllButFailing } from './isolate-failures';
import { KnownMachines } from './known-machines';
import type { Partitions } from './partitions';
import { recordReports, type Delivery } from './record';

/** Short enough that a command never waits long for the embedded database's one connection. */
const BATCH_REPORTS = { embedded: 500, postgres: 2000 };
const QUEUED_BATCHES = 20;
/** One round of the largest site, so that a flooding agent cannot crowd out the others. */
const QUEUED_PER_AGENT = limits.machinesPerAgent;
/** Small frames from many agents share a commit. */
const GATHER_MS = 100;
/** This many do not wait. Reports that are kept for long reach the old heap, which is costly to collect. */
const GATHERED_REPORTS = 500;

interface QueuedFrame {
  link: AgentLink;
  seq: number;
  deliveries: Delivery[];
}

/** Takes report frames, commits them in groups, and answers each once it is durable. */
export class Ingest {
  private readonly known: KnownMachines;
  private readonly batchReports: number;
  private readonly skews = new WeakMap<AgentLink, number>();
  private readonly queuedByLink = new WeakMap<AgentLink, number>();
  private readonly queue: QueuedFrame[] = [];
  private queuedWeight = 0;
  private draining?: Promise<void>;
  private endGathering?: () => void;
  private isFinishing = false;
  /** Also at the start, which ends the server's own outage. */
  private hasRefusedReports = true;

  constructor(
    private readonly ctx: Context,
    private readonly partitions: Partitions,
  ) {
    this.known = new KnownMachines(ctx);
    this.batchReports = BATCH_REPORTS[ctx.config.databaseUrl ? 'postgres' : 'embedded'];
  }

  receive(link: AgentLink, frame: AgentFrameOf<'reports'>): void {
    // History can wait, so it gives way first.
    const room = this.batchReports * (frame.backfill ? 2 : QUEUED_BATCHES);
    if (this.queuedWeight >= room || this.isFinishing) {
      this.hasRefusedReports ||= !frame.backfill;
      return link.send({ type: 'busy', seq: frame.seq });
    }
    if ((this.queuedByLink.get(link) ?? 0) >= QUEUED_PER_AGENT)
      return link.send({ type: 'busy', seq: frame.seq });
    const now = this.ctx.clock.now().getTime();
    const { arrivals, skewMs, complaint } = readFrame(frame, now, this.skews.get(link) ?? 0);
    if (complaint) link.send({ type: 'error', message: complaint });
    this.skews.set(link, skewMs);
    const deliveries = arrivals.flatMap((arrival) => {
      const machineId = link.machineIds.get(arrival.report.serial);
      return machineId ? Object.assign(arrival, { machineId, agentId: link.agentId }) : [];
    });
    if (deliveries.length === 0) return link.send({ type: 'stored', seq: frame.seq });
    this.queue.push({ link, seq: frame.seq, deliveries });
    this.count(link, deliveries.length);
    if (this.queuedWeight >= GATHERED_REPORTS) this.endGathering?.();
    this.draining ??= this.drain();
  }

  /** Tells the offline rule when reports were last turned away. Call it before that rule runs. */
  async accountForOutage(): Promise<void> {
    const { db, clock } = this.ctx;
    const hadRefused = this.hasRefusedReports;
    this.hasRefusedReports = false;
    try {
      await (hadRefused ? noteOutageEnded(db, clock.now()) : sql`select 1`.execute(db));
    } catch (error) {
      // The database is down, whether or not any report came meanwhile.
      this.hasRefusedReports = true;
      throw error;
    }
  }

  async finish(): Promise<void> {
    this.isFinishing = true;
    await this.draining;
  }

  private count(link: AgentLink, reports: number): void {
    this.queuedWeight += reports;
    this.queuedByLink.set(link, (this.queuedByLink.get(link) ?? 0) + reports);
  }

  private async drain(): Promise<void> {
    while (this.queue.length > 0) {
      const began = performance.now();
      let count = 0;
      const end = this.queue.findIndex(
        ({ deliveries }) => (count += deliveries.length) >= this.batchReports,
      );
      const frames = this.queue.splice(0, end < 0 ? Infinity : end + 1);
      const deliveries = frames.flatMap((frame) => frame.deliveries);
      const stored = await this.store(deliveries);
      this.hasRefusedReports ||= !stored;
      for (const { link, seq, deliveries: own } of frames) {
        this.count(link, -own.length);
        link.send({ type: stored ? 'stored' : 'busy', seq });
      }
      if (this.queuedWeight < GATHERED_REPORTS) await this.gatherUntil(began + GATHER_MS);
    }
    this.draining = undefined;
  }

  private async gatherUntil(deadline: number): Promise<void> {
    const timer = setTimeout(
      () => this.endGathering?.(),
      Math.max(0, deadline - performance.now()),
    );
    await new Promise<void>((resolve) => (this.endGathering = resolve));
    clearTimeout(timer);
  }

  /** False when the database takes nothing, so that the agents send these again. */
  private async store(deliveries: Delivery[]): Promise<boolean> {
    const { log, agents } = this.ctx;
    try {
      await this.partitions.ensure(
        this.ctx.db,
        deliveries.map(({ atMs }) => atMs),
      );
      const { failing, error } = await commitAllButFailing(deliveries, (some) => this.commit(some));
      if (failing.length === 0) return true;
      // History takes only a report's numbers. If that fails too, the reports are not the cause.
      await this.commit(failing.map((delivery) => ({ ...delivery, isRecent: false })));
      log.warn({ err: error, count: failing.length }, 'reports were stored as history only');
      for (const { agentId, report } of uniqBy(failing, (each) => each.agentId)) {
        const message = `The report of ${report.serial} could be stored as history only.`;
        agents.byAgentId.get(agentId)?.send({ type: 'error', message });
      }
      return true;
    } catch (err) {
      log.warn({ err }, 'reports were not stored');
      return false;
    }
  }

  private async commit(deliveries: Delivery[]): Promise<void> {
    try {
      await recordReports(this.ctx, this.known, deliveries);
    } catch (error) {
      this.known.forget(deliveries.map(({ machineId }) => machineId));
      throw error;
    }
  }
}
