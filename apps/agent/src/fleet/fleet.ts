import { isDeepStrictEqual } from 'node:util';
import { MINUTE, SECOND, type ListedMachine } from '@rigdeck/contract';
import { coalesced, every, type Clock } from '../clock';
import type { Miner, Reading } from '../drivers/driver';
import { FaultDetector } from '../drivers/fault-detector';
import type { SwitchTarget } from '../switching/ports';
import { describeMiner, type Figures } from './describe';
import { identityOf, whoAnswered } from './identify';
import { marksMatch, marksOf } from './identity';
import { addressLabel, type ListingSet } from './listing';
import { PollRota } from './poll-rota';
import type { KnownMachine, Roster } from './roster';
import { readProblemOf, Station, type Recognise, type StationProblem } from './station';

/** A machine that nobody has bound is offered for this long after its last answer. */
const OFFERED_FOR_MS = 10 * MINUTE;

export interface FleetOptions {
  clock: Clock;
  roster: Roster;
  recognise: Recognise;
  onReport(serial: string, figures: Figures): void;
  onListChange(): void;
  log(message: string): void;
}

export type RowProblem = StationProblem | 'no_address';

/** A machine, or a listed address where none could be read. */
export interface FleetRow {
  machine?: KnownMachine;
  name?: string;
  address?: string;
  /** Only while it answers. */
  figures?: Figures;
  problem?: RowProblem;
}

interface Latest {
  figures: Figures;
  beganAt: number;
  faults: FaultDetector;
}

/** Polls the listed addresses, and knows which machine is where. */
export class Fleet {
  readonly stations = new Map<string, Station>();
  readonly roster: Roster;
  private readonly latest = new Map<KnownMachine, Latest>();
  /** With when each last answered. */
  private readonly listed = new Map<KnownMachine, number>();
  private readonly rota: PollRota<Station>;
  private readonly saveSoon: () => void;

  constructor(private readonly options: FleetOptions) {
    const { clock, roster, log } = options;
    this.roster = roster;
    for (const machine of roster.all()) if (machine.bound) this.listed.set(machine, -Infinity);
    this.rota = new PollRota<Station>(
      clock,
      (station) => this.poll(station),
      (station) => station.listing.inRange && !station.miner && !roster.at(station.key),
    );
    this.saveSoon = coalesced(clock, SECOND, () => {
      roster.save().catch((error: Error) => log(`Cannot save the machines: ${error.message}`));
    });
    every(clock, MINUTE, () => this.withdrawSilentOffers());
  }

  /** From now on these are the only addresses that the agent talks to. */
  watch({ byKey }: ListingSet): void {
    for (const [key, { listing }] of this.stations) {
      if (!isDeepStrictEqual(listing, byKey.get(key))) this.stations.delete(key);
    }
    for (const [key, listing] of byKey) {
      if (this.stations.has(key)) continue;
      this.stations.set(key, new Station(listing, this.options.clock, this.options.recognise));
    }
    this.rota.seat(new Set(this.stations.values()));
  }

  /** Whether every address has been tried once. */
  get hasLookedEverywhere(): boolean {
    return [...this.stations.values()].every(({ machine, problem }) => machine ?? problem);
  }

  list(): ListedMachine[] {
    return [...this.listed.keys()].map((machine) => machine.listed);
  }

  listedCount(): number {
    return this.listed.size;
  }

  isListed(machine: KnownMachine): boolean {
    return this.listed.has(machine);
  }

  setBound(serials: ReadonlySet<string>): void {
    for (const machine of this.roster.all()) {
      if (machine.bound === serials.has(machine.listed.serial)) continue;
      machine.bound = !machine.bound;
      this.saveSoon();
      const station = this.stationOf(machine);
      if (machine.bound && station) this.rota.hurry(station);
    }
  }

  target(serial: string): SwitchTarget | undefined {
    const machine = this.roster.get(serial);
    const miner = machine?.bound && this.stationOf(machine)?.miner;
    if (!machine || !miner) return undefined;
    return {
      miner,
      notes: this.roster.notesOf(machine),
      isSameMachine: (identity) => marksMatch(machine.marks, marksOf(identity)),
    };
  }

  /** A read that began before the last reported one is older news, however late it ends. */
  report(serial: string, reading: Reading, beganAt: number): void {
    const machine = this.roster.get(serial);
    const earlier = machine && this.latest.get(machine);
    if (!machine || (earlier && beganAt < earlier.beganAt)) return;
    const faults = earlier?.faults ?? new FaultDetector();
    const figures = faults.withFaults(reading, beganAt);
    this.latest.set(machine, { figures, beganAt, faults });
    if (machine.bound) this.options.onReport(serial, figures);
  }

  rows(): FleetRow[] {
    const rows: FleetRow[] = [...this.listed.keys()].map((machine) => {
      const { name, address } = machine.listed;
      const station = this.stationOf(machine);
      return station?.machine === machine
        ? { machine, name, address, figures: this.latest.get(machine)?.figures }
        : { machine, name, address, problem: station ? station.problem : 'no_address' };
    });
    for (const { key, listing, problem } of this.stations.values()) {
      const resident = this.roster.at(key);
      if (resident && this.listed.has(resident)) continue;
      // A range also covers empty addresses, routers and printers.
      const holdsNoMiner = !problem || problem === 'unreachable' || problem === 'unknown_firmware';
      if (listing.inRange && holdsNoMiner) continue;
      rows.push({ name: listing.name, address: addressLabel(listing.address), problem });
    }
    return rows;
  }

  stop(): void {
    this.rota.stop();
  }

  private stationOf(machine: KnownMachine): Station | undefined {
    return this.stations.get(machine.addressKey ?? '');
  }

  /** A reading counts only when the same machine answered before it and after it. */
  private async poll(station: Station): Promise<void> {
    if (station.isPolling) return;
    station.isPolling = true;
    try {
      const miner = await station.currentMiner();
      const before = station.machine ?? (await this.identify(station, miner));
      if (!before) return;
      const beganAt = this.options.clock.monotonicMs();
      const reading = await miner.read();
      const after = await this.identify(station, miner);
      if (after === before) {
        station.noteReading(reading);
        this.report(after.listed.serial, reading, beganAt);
      } else if (after) {
        station.doubtFirmware();
        this.rota.hurry(station);
      }
    } catch (error) {
      station.noteProblem(readProblemOf(error));
    } finally {
      station.isPolling = false;
    }
  }

  private async identify(station: Station, miner: Miner): Promise<KnownMachine | undefined> {
    const identity = await identityOf(miner);
    const marks = marksOf(identity);
    const now = this.options.clock.monotonicMs();
    if (this.stations.get(station.key) !== station) return undefined;
    const machine = await whoAnswered(station, miner, marks, now, this);
    if (typeof machine === 'string') return void station.noteProblem(machine);

    const { name, address } = station.listing;
    const { serial, model } = machine.listed;
    const listed = {
      serial,
      // Some name their model only while they mine.
      ...describeMiner(miner, { ...identity, model: identity.model ?? model }),
      name,
      address: addressLabel(address),
    };
    const resident = this.roster.at(station.key);
    const hasMoved = this.roster.place(machine, station.key, marks);
    if (hasMoved || !this.listed.has(machine) || !isDeepStrictEqual(listed, machine.listed)) {
      machine.listed = listed;
      this.saveSoon();
      this.options.onListChange();
    }
    if (resident && !this.roster.get(resident.listed.serial)) this.listed.delete(resident);
    this.listed.set(machine, now);
    station.machine = machine;
    return machine;
  }

  private withdrawSilentOffers(): void {
    const oldest = this.options.clock.monotonicMs() - OFFERED_FOR_MS;
    for (const [machine, answeredAt] of this.listed) {
      if (machine.bound || answeredAt > oldest) continue;
      this.listed.delete(machine);
      this.latest.delete(machine);
      this.options.onListChange();
    }
  }
}
