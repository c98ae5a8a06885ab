import { isDeepStrictEqual } from 'node:util';
import {
  hasMarks,
  limits,
  MINUTE,
  pairMachines,
  type RememberedMachine,
  SECOND,
} from '@rigdeck/contract';
import type { Identity, Miner } from '../drivers/driver';
import { coalesced, every, type Clock } from '../platform/clock';
import { addressLabel } from './address-list';
import { describeMiner } from './describe';
import { marksOf } from './identity';
import type { PolledAddress } from './polled-address';
import type { KnownMachine, Roster } from './roster';

/** A machine that nobody has bound is offered for this long after its last answer. */
const OFFERED_FOR_MS = 10 * MINUTE;

export interface MachineListOptions {
  clock: Clock;
  roster: Roster;
  onListChange(): void;
  log(message: string): void;
}

/** The machines that the server is told of: those that are bound, and those that answered lately. */
export class MachineList {
  private readonly answeredAt = new Map<KnownMachine, number>();
  private readonly saveSoon: () => void;

  constructor(private readonly options: MachineListOptions) {
    const { clock, roster, log } = options;
    for (const machine of roster.all()) if (machine.bound) this.answeredAt.set(machine, -Infinity);
    this.saveSoon = coalesced(clock, SECOND, () => {
      roster.save().catch((error: Error) => log(`Cannot save the machines: ${error.message}`));
    });
    every(clock, MINUTE, () => this.withdrawSilentOffers());
  }

  all(): KnownMachine[] {
    return [...this.answeredAt.keys()];
  }

  hasRoomFor(machine: KnownMachine | undefined): boolean {
    return (
      this.answeredAt.size < limits.machinesPerAgent || (!!machine && this.answeredAt.has(machine))
    );
  }

  /** Takes in where a machine has just answered, and what it said of itself. */
  noteAnswer(
    machine: KnownMachine,
    { key, entry }: PolledAddress,
    miner: Miner,
    identity: Identity,
  ): void {
    const { clock, roster } = this.options;
    const { serial, model } = machine.listed;
    const listed = {
      serial,
      // Some name their model only while they mine.
      ...describeMiner(miner, { ...identity, model: identity.model ?? model }),
      name: entry.name,
      address: addressLabel(entry.address),
    };
    const earlierHere = roster.at(key);
    const hasMoved = roster.place(machine, key, marksOf(identity));
    if (hasMoved || !this.answeredAt.has(machine) || !isDeepStrictEqual(listed, machine.listed)) {
      machine.listed = listed;
      this.changed();
    }
    if (earlierHere && !roster.get(earlierHere.listed.serial)) this.answeredAt.delete(earlierHere);
    this.answeredAt.set(machine, clock.monotonicMs());
  }

  /** Gives machines the ids and notes that they have on the server, and lists those not found yet. */
  restore(remembered: RememberedMachine[]): void {
    const { roster } = this.options;
    const arriving = remembered.filter(({ serial }) => !roster.get(serial)?.bound);
    const unbound = roster.all().filter(({ bound }) => !bound);
    const pairs = pairMachines(
      arriving,
      unbound.map((machine) => ({ ...machine.listed, marks: machine.marks, machine })),
    );
    for (const each of arriving) {
      const found = pairs.get(each)?.machine;
      // With no marks it could not be recognised later, and would only hold its id.
      if (!found && !(each.marks && hasMarks(each.marks))) continue;
      const machine = roster.adopt(each, found);
      if (!this.answeredAt.has(machine)) this.answeredAt.set(machine, -Infinity);
    }
    for (const { serial, notes } of remembered) {
      const machine = roster.get(serial);
      if (!machine) continue;
      // The agent that has had the machine bound has the newer notes.
      machine.notes = machine.bound ? { ...notes, ...machine.notes } : (notes ?? machine.notes);
    }
    this.changed();
  }

  /** Has the roster saved, and the server told. */
  changed(): void {
    this.saveSoon();
    this.options.onListChange();
  }

  private withdrawSilentOffers(): void {
    const oldest = this.options.clock.monotonicMs() - OFFERED_FOR_MS;
    for (const [machine, answeredAt] of this.answeredAt) {
      if (machine.bound || answeredAt > oldest) continue;
      this.answeredAt.delete(machine);
      this.options.onListChange();
    }
  }
}
