import { limits, REPORT_INTERVAL_MS, SECOND, type AgentFrameOf } from '@rigdeck/contract';
import { coalesced, every, type Cancel, type Clock } from '../platform/clock';
import type { Reading } from '../drivers/driver';
import { Backlog, type HeldReport } from './backlog';
import { splitToFit } from './frames';
import { SentPools, type PoolsRecord } from './sent-pools';

const GATHER_REPORTS_MS = 250;
const GATHER_RESULTS_MS = 20;
const STORED_WITHIN_MS = 30 * SECOND;
const BACKFILL_EVERY_MS = 250;
const BUSY_PAUSE_MS = 5 * SECOND;
/** Past this, a report would grow old in the socket's buffer. */
const MAX_UNSENT_BYTES = limits.messageBytes;
/** Serial, time and their field names. */
const REPORT_HEAD_BYTES = 80;

export interface Wire {
  send(text: string): void;
  unsentBytes(): number;
}

interface Flight {
  reports: HeldReport[];
  backfill: boolean;
  pools: PoolsRecord[];
  cancelTimeout: Cancel;
}

/** Keeps every report until the server has stored it, and sends results behind their reports. */
export class Outbox {
  private wire?: Wire;
  private fresh: HeldReport[] = [];
  private results: AgentFrameOf<'result'>[] = [];
  private readonly inFlight = new Map<number, Flight>();
  private readonly backlog: Backlog;
  private readonly boundSince = new Map<string, number>();
  private readonly sentPools = new SentPools();
  private nextSeq = 0;
  private backfillFrom = -Infinity;
  private wallOffsetMs = -Infinity;
  private readonly flushReportsSoon: () => void;
  private readonly flushResultsSoon: () => void;

  constructor(private readonly clock: Clock) {
    this.backlog = new Backlog(clock);
    this.flushReportsSoon = coalesced(clock, GATHER_REPORTS_MS, () => this.flush());
    this.flushResultsSoon = coalesced(clock, GATHER_RESULTS_MS, () => this.flush());
    every(clock, BACKFILL_EVERY_MS, () => this.backfill());
  }

  get awaitsServer(): boolean {
    return this.inFlight.size > 0;
  }

  /** What was kept of a machine before it was bound anew is not for its new owner. */
  setBound(serials: ReadonlySet<string>): void {
    const now = Math.floor(this.clock.monotonicMs());
    for (const serial of this.boundSince.keys()) {
      if (serials.has(serial)) continue;
      this.boundSince.delete(serial);
      this.sentPools.forget(serial);
    }
    for (const serial of serials) {
      if (!this.boundSince.has(serial)) this.boundSince.set(serial, now);
    }
  }

  report(serial: string, figures: Reading): void {
    this.fresh.push([Math.floor(this.clock.monotonicMs()), serial, JSON.stringify(figures)]);
    this.flushReportsSoon();
  }

  /** One that finds the link down is dropped: the server asks for it again. */
  result(frame: AgentFrameOf<'result'>): void {
    if (!this.wire) return;
    this.results.push(frame);
    this.flushResultsSoon();
  }

  connect(wire: Wire): void {
    this.wire = wire;
  }

  disconnect(): void {
    this.wire = undefined;
    this.results = [];
    for (const seq of [...this.inFlight.keys()]) this.notStored(seq);
    this.backfillFrom = -Infinity;
    this.sentPools.forgetAll();
  }

  stored(seq: number): void {
    for (const record of this.endFlight(seq)?.pools ?? []) record.timesStored += 1;
  }

  notStored(seq: number): void {
    const flight = this.endFlight(seq);
    this.backlog.keep(flight?.reports ?? []);
    if (!flight?.backfill) this.sentPools.forgetAll();
    this.backfillFrom = this.clock.monotonicMs() + BUSY_PAUSE_MS;
  }

  /** The server dropped a frame or a report, and does not say whose. */
  refused(): void {
    this.sentPools.forgetAll();
  }

  flush(): void {
    const { wire, fresh, results } = this;
    this.fresh = [];
    this.results = [];
    const isOpen = wire !== undefined && wire.unsentBytes() < MAX_UNSENT_BYTES;
    const freshFrom = isOpen ? this.clock.monotonicMs() - REPORT_INTERVAL_MS : Infinity;
    this.backlog.keep(fresh.filter(([takenAt]) => takenAt < freshFrom));
    this.send(
      fresh.filter(([takenAt]) => takenAt >= freshFrom),
      false,
    );
    for (const frame of results) wire?.send(JSON.stringify(frame));
  }

  private endFlight(seq: number): Flight | undefined {
    const flight = this.inFlight.get(seq);
    flight?.cancelTimeout();
    this.inFlight.delete(seq);
    return flight;
  }

  /** One frame at a time, on an idle socket, so that nothing urgent queues behind a backlog. */
  private backfill(): void {
    if (!this.wire || this.clock.monotonicMs() < this.backfillFrom) return;
    if (this.wire.unsentBytes() > 0) return;
    if ([...this.inFlight.values()].some((flight) => flight.backfill)) return;
    const reports = this.backlog.take();
    if (reports.length === 0) return;
    this.flush();
    this.send(reports, true);
  }

  private send(candidates: HeldReport[], backfill: boolean): void {
    const wanted = candidates.filter(
      ([takenAt, serial]) => takenAt >= (this.boundSince.get(serial) ?? Infinity),
    );
    if (wanted.length === 0) return;
    const instant = this.instantWriter();
    const bytesOf = ([, , figures]: HeldReport): number =>
      Buffer.byteLength(figures) + REPORT_HEAD_BYTES;
    for (const reports of splitToFit(wanted, limits.reportsPerFrame, bytesOf)) {
      const seq = this.nextSeq++;
      const cancelTimeout = this.clock.after(STORED_WITHIN_MS, () => this.notStored(seq));
      const pools: PoolsRecord[] = [];
      this.inFlight.set(seq, { reports, backfill, pools, cancelTimeout });
      const frame = {
        type: 'reports',
        seq,
        reports: reports.map(([takenAt, serial, figures]) => {
          const report = { serial, ts: instant(takenAt), ...(JSON.parse(figures) as Reading) };
          // Backfill only fills the chart, so it says nothing of what the server knows.
          if (backfill || !report.pools) return report;
          const record = this.sentPools.toSend(serial, report.pools);
          if (record) pools.push(record);
          else report.pools = undefined;
          return report;
        }),
        sentAt: instant(this.clock.monotonicMs()),
        backfill: backfill || undefined,
      };
      this.wire?.send(JSON.stringify(frame));
    }
  }

  /**
   * Dates reports at sending, so that `sentAt` minus `ts` is their true age even if the wall clock
   * has jumped. Only a jump forward is followed, so a newer report never has an earlier `ts`.
   */
  private instantWriter(): (monotonicMs: number) => string {
    const offsetMs = Math.round(this.clock.wallMs() - this.clock.monotonicMs());
    if (offsetMs > this.wallOffsetMs + SECOND) this.wallOffsetMs = offsetMs;
    return (monotonicMs) => new Date(monotonicMs + this.wallOffsetMs).toISOString();
  }
}
