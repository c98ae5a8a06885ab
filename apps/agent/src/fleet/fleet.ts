import { isDeepStrictEqual } from 'node:util';
import { MINUTE, SECOND, type ListedMachine } from '@rigdeck/contract';
import { coalesced, every, type Clock } from '../platform/clock';
import type { Miner, Reading } from '../drivers/driver';
import { FaultDetector } from '../drivers/fault-detector';
import type { SwitchTarget } from '../switching/ports';
import { describeMiner, type Figures } from './describe';
import { identityOf, whoAnswered } from './identify';
import { marksMatch, marksOf } from './identity';
import { addressLabel, type AddressList } from './address-list';
import { PollScheduler } from './poll-scheduler';
import type { KnownMachine, Roster } from './roster';
import {
  readProblemOf,
  PolledAddress,
  type Recognise,
  type AddressProblem,
} from './polled-address';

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

export type RowProblem = AddressProblem | 'no_address';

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
  readonly addresses = new Map<string, PolledAddress>();
  readonly roster: Roster;
  private readonly latest = new Map<KnownMachine, Latest>();
  /** With when each last answered. */
  private readonly listed = new Map<KnownMachine, number>();
  private readonly scheduler: PollScheduler<PolledAddress>;
  private readonly saveSoon: () => void;

  constructor(private readonly options: FleetOptions) {
    const { clock, roster, log } = options;
    this.roster = roster;
    for (const machine of roster.all()) if (machine.bound) this.listed.set(machine, -Infinity);
    this.scheduler = new PollScheduler<PolledAddress>(
      clock,
      (polled) => this.poll(polled),
      (polled) => polled.entry.inRange && !polled.miner && !roster.at(polled.key),
    );
    this.saveSoon = coalesced(clock, SECOND, () => {
      roster.save().catch((error: Error) => log(`Cannot save the machines: ${error.message}`));
    });
    every(clock, MINUTE, () => this.withdrawSilentOffers());
  }

  /** From now on these are the only addresses that the agent talks to. */
  watch({ byKey }: AddressList): void {
    for (const [key, { entry }] of this.addresses) {
      if (!isDeepStrictEqual(entry, byKey.get(key))) this.addresses.delete(key);
    }
    for (const [key, entry] of byKey) {
      if (this.addresses.has(key)) continue;
      this.addresses.set(key, new PolledAddress(entry, this.options.clock, this.options.recognise));
    }
    this.scheduler.setSubjects(new Set(this.addresses.values()));
  }

  /** Whether every address has been tried once. */
  get hasLookedEverywhere(): boolean {
    return [...this.addresses.values()].every(({ machine, problem }) => machine ?? problem);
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
      const polled = this.addressOf(machine);
      if (machine.bound && polled) this.scheduler.pollSoon(polled);
    }
  }

  target(serial: string): SwitchTarget | undefined {
    const machine = this.roster.get(serial);
    const miner = machine?.bound && this.addressOf(machine)?.miner;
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
      const polled = this.addressOf(machine);
      return polled?.machine === machine
        ? { machine, name, address, figures: this.latest.get(machine)?.figures }
        : { machine, name, address, problem: polled ? polled.problem : 'no_address' };
    });
    for (const { key, entry, problem } of this.addresses.values()) {
      const resident = this.roster.at(key);
      if (resident && this.listed.has(resident)) continue;
      // A range also covers empty addresses, routers and printers.
      const holdsNoMiner = !problem || problem === 'unreachable' || problem === 'unknown_firmware';
      if (entry.inRange && holdsNoMiner) continue;
      rows.push({ name: entry.name, address: addressLabel(entry.address), problem });
    }
    return rows;
  }

  stop(): void {
    this.scheduler.stop();
  }

  private addressOf(machine: KnownMachine): PolledAddress | undefined {
    return this.addresses.get(machine.addressKey ?? '');
  }

  /** A reading counts only when the same machine answered before it and after it. */
  private async poll(polled: PolledAddress): Promise<void> {
    if (polled.isPolling) return;
    polled.isPolling = true;
    try {
      const miner = await polled.currentMiner();
      const before = polled.machine ?? (await this.identify(polled, miner));
      if (!before) return;
      const beganAt = this.options.clock.monotonicMs();
      const reading = await miner.read();
      const after = await this.identify(polled, miner);
      if (after === before) {
        polled.noteReading(reading);
        this.report(after.listed.serial, reading, beganAt);
      } else if (after) {
        polled.recogniseAgain();
        this.scheduler.pollSoon(polled);
      }
    } catch (error) {
      polled.noteProblem(readProblemOf(error));
    } finally {
      polled.isPolling = false;
    }
  }

  private async identify(polled: PolledAddress, miner: Miner): Promise<KnownMachine | undefined> {
    const identity = await identityOf(miner);
    const marks = marksOf(identity);
    const now = this.options.clock.monotonicMs();
    if (this.addresses.get(polled.key) !== polled) return undefined;
    const machine = await whoAnswered(polled, miner, marks, now, this);
    if (typeof machine === 'string') return void polled.noteProblem(machine);

    const { name, address } = polled.entry;
    const { serial, model } = machine.listed;
    const listed = {
      serial,
      // Some name their model only while they mine.
      ...describeMiner(miner, { ...identity, model: identity.model ?? model }),
      name,
      address: addressLabel(address),
    };
    const resident = this.roster.at(polled.key);
    const hasMoved = this.roster.place(machine, polled.key, marks);
    if (hasMoved || !this.listed.has(machine) || !isDeepStrictEqual(listed, machine.listed)) {
      machine.listed = listed;
      this.saveSoon();
      this.options.onListChange();
    }
    if (resident && !this.roster.get(resident.listed.serial)) this.listed.delete(resident);
    this.listed.set(machine, now);
    polled.machine = machine;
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
