import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { HOUR, limits } from '@rigdeck/contract';
import type { Clock } from '../platform/clock';

const KEPT_FOR_MS = HOUR;
const MAX_BYTES = 64 * 1024 * 1024;

/** A report that has no time of day yet. `takenAt` is monotonic, and `figures` is JSON. */
export type HeldReport = [takenAt: number, serial: string, figures: string];

interface Bundle {
  newestAt: number;
  compressed: Buffer;
}

/** The last hour of reports that the server has not stored. The oldest give way. */
export class Backlog {
  private readonly bundles: Bundle[] = [];
  private loose: HeldReport[] = [];
  bytes = 0;

  constructor(
    private readonly clock: Clock,
    private readonly maxBytes = MAX_BYTES,
  ) {}

  keep(reports: HeldReport[]): void {
    this.loose.push(...reports);
    while (this.loose.length >= limits.reportsPerFrame) {
      const batch = this.loose.splice(0, limits.reportsPerFrame);
      // Copied, because zlib returns a view of a larger block.
      const compressed = Buffer.from(deflateRawSync(JSON.stringify(batch)));
      this.bundles.push({ newestAt: Math.max(...batch.map(([takenAt]) => takenAt)), compressed });
      this.bytes += compressed.length;
    }
    const oldest = this.clock.monotonicMs() - KEPT_FOR_MS;
    while (this.bundles[0] && (this.bytes > this.maxBytes || this.bundles[0].newestAt < oldest)) {
      this.shift();
    }
  }

  /** Up to a frame's worth, oldest first. Empty only when nothing is left. */
  take(): HeldReport[] {
    const oldest = this.clock.monotonicMs() - KEPT_FOR_MS;
    while (this.bundles.length > 0 || this.loose.length > 0) {
      const compressed = this.shift();
      const batch = compressed
        ? (JSON.parse(inflateRawSync(compressed).toString()) as HeldReport[])
        : this.loose.splice(0);
      const recent = batch.filter(([takenAt]) => takenAt >= oldest);
      if (recent.length > 0) return recent;
    }
    return [];
  }

  private shift(): Buffer | undefined {
    const compressed = this.bundles.shift()?.compressed;
    this.bytes -= compressed?.length ?? 0;
    return compressed;
  }
}
