import {
  highest,
  statusOf,
  totalsOf,
  type CountedMachine,
  type Machine,
  type MachineReading,
  type Totals,
} from '@rigdeck/contract';
import { readAlertRules } from '../alerts/settings';
import type { Context } from '../platform/context';
import { inChunks } from '../platform/db/in-chunks';
import { unpackKeyFigures } from '../machines/packed-report';
import { readRatedPowers } from '../machines/rated-power';
import { readInTurn } from './read-in-turn';

const READ_AT_ONCE = 1000;

interface Entry extends CountedMachine {
  seenMs: number;
  latest: Required<NonNullable<CountedMachine['latest']>>;
}

const newEntry = (): Entry => ({
  status: 'offline',
  mode: 'running',
  ratedPowerW: null,
  seenMs: 0,
  latest: {
    mode: 'running',
    hashrateThs: null,
    powerW: null,
    tempsC: [],
    chipTempsC: [],
    chipLimitC: null,
  },
});

function setOnly(list: number[], value: number | null): void {
  if (value === null) list.length = 0;
  else list[0] = value;
}

/**
 * Of one account's machines, the little that its totals need. Entries are changed in place, since
 * an object that lives until the next report is costly to collect.
 */
export class FleetFigures {
  private readonly entries = new Map<string, Entry>();
  private maxTempC = Infinity;

  static async read({ db, clock }: Context, userId: string): Promise<FleetFigures> {
    const fleet = new FleetFigures();
    fleet.maxTempC = (await readAlertRules(db, userId)).maxTempC;
    const ratedPowers = await readRatedPowers(db, userId);
    const machines = db
      .selectFrom('machines')
      .leftJoin('latest_reports', 'machine_id', 'id')
      .select(['id', 'model', 'seen_at', 'mode', 'key_figures'])
      .where('user_id', '=', userId)
      .orderBy('id');
    const chunks = inChunks(READ_AT_ONCE, (after, limit) =>
      readInTurn(() => machines.where('id', '>', after).limit(limit).execute()),
    );
    for await (const rows of chunks) {
      const now = clock.now().getTime();
      for (const row of rows) {
        const entry = newEntry();
        entry.ratedPowerW = ratedPowers.get(row.model) ?? null;
        fleet.entries.set(row.id, entry);
        if (!row.key_figures || !row.seen_at || !row.mode) continue;
        const { boardTempC, chipTempC, faultCount, ...others } = unpackKeyFigures(row.key_figures);
        const latest = Object.assign(entry.latest, others);
        setOnly(latest.tempsC, boardTempC);
        setOnly(latest.chipTempsC, chipTempC);
        entry.mode = latest.mode = row.mode;
        entry.seenMs = row.seen_at.getTime();
        const errorCodes = { length: faultCount };
        entry.status = statusOf({ ...latest, errorCodes }, now - entry.seenMs, fleet.maxTempC);
      }
    }
    return fleet;
  }

  get size(): number {
    return this.entries.size;
  }

  has(id: string): boolean {
    return this.entries.has(id);
  }

  /** False for a reading older than the one it has. */
  update(machine: MachineReading | Machine): boolean {
    const { id, status, mode, lastSeenAt, latest } = machine;
    const seenMs = lastSeenAt ? Date.parse(lastSeenAt) : 0;
    let entry = this.entries.get(id);
    if (!entry) this.entries.set(id, (entry = newEntry()));
    if (seenMs < entry.seenMs) return false;
    if ('ratedPowerW' in machine) entry.ratedPowerW = machine.ratedPowerW;
    entry.status = status;
    entry.mode = entry.latest.mode = mode;
    entry.seenMs = seenMs;
    entry.latest.hashrateThs = latest?.hashrateThs ?? null;
    entry.latest.powerW = latest?.powerW ?? null;
    entry.latest.chipLimitC = latest?.chipLimitC ?? null;
    setOnly(entry.latest.tempsC, highest(latest?.tempsC));
    setOnly(entry.latest.chipTempsC, highest(latest?.chipTempsC));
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
    return { ...totalsOf([...this.entries.values()], this.maxTempC), activeAlertCount };
  }
}
