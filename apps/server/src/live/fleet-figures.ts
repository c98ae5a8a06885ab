import { headlineTempC, totalsOf, type MachineReading, type Totals } from '@rigdeck/contract';

interface Entry extends Pick<MachineReading, 'status' | 'mode'> {
  seenMs: number;
  latest: { hashrateThs: number | null; powerW: number | null; tempsC: number[] };
}

/** Of one account's machines, the little that its totals need. Entries are changed in place. */
export class FleetFigures {
  private readonly entries = new Map<string, Entry>();

  get size(): number {
    return this.entries.size;
  }

  has(id: string): boolean {
    return this.entries.has(id);
  }

  /** False for a reading older than the one it has. */
  take({ id, status, mode, lastSeenAt, latest }: MachineReading): boolean {
    const seenMs = lastSeenAt ? Date.parse(lastSeenAt) : 0;
    let entry = this.entries.get(id);
    if (!entry) {
      entry = { status, mode, seenMs, latest: { hashrateThs: null, powerW: null, tempsC: [] } };
      this.entries.set(id, entry);
    }
    if (seenMs < entry.seenMs) return false;
    const tempC = latest && headlineTempC(latest);
    entry.status = status;
    entry.mode = mode;
    entry.seenMs = seenMs;
    entry.latest.hashrateThs = latest?.hashrateThs ?? null;
    entry.latest.powerW = latest?.powerW ?? null;
    if (tempC === null) entry.latest.tempsC.length = 0;
    else entry.latest.tempsC[0] = tempC;
    return true;
  }

  remove(id: string): void {
    this.entries.delete(id);
  }

  /** Those that still count as reachable, though nothing has come since then. */
  silentSince(ms: number): string[] {
    const ids: string[] = [];
    this.entries.forEach(({ status, seenMs }, id) => {
      if (seenMs <= ms && status !== 'offline') ids.push(id);
    });
    return ids;
  }

  totals(activeAlertCount: number): Totals {
    return totalsOf(this.entries.values(), activeAlertCount);
  }
}
