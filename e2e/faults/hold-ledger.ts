/** One hold that the server accepted. It ends at `until`, which its owner can only bring forward. */
interface Entry {
  from: number;
  until: number;
  batchId?: string;
  /** A restored backup holds only what sleeps. */
  onlyIfAsleepSince?: number;
}

/** What owners were promised, kept from their own requests and with none of the server's rules. */
export class HoldLedger {
  private readonly byMachine = new Map<string, Entry[]>();

  add(machineId: string, entry: Entry) {
    this.byMachine.set(machineId, [...(this.byMachine.get(machineId) ?? []), entry]);
  }

  /** Ends all of a machine's holds, or that of one batch. */
  release(machineId: string, at: number, batchId?: string) {
    for (const entry of this.byMachine.get(machineId) ?? []) {
      if (!batchId || entry.batchId === batchId) entry.until = Math.min(entry.until, at);
    }
  }

  holds(machineId: string, at: number, hasSleptSince: (since: number) => boolean) {
    return (this.byMachine.get(machineId) ?? []).some(
      ({ from, until, onlyIfAsleepSince: since }) =>
        from < at && at < until && (since === undefined || hasSleptSince(since)),
    );
  }
}
