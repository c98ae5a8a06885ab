import { type ListedMachine, marksMatch, type RememberedMachine } from '@rigdeck/contract';
import type { Reading } from '../drivers/driver';
import { FaultDetector } from '../drivers/fault-detector';
import type { SwitchTarget } from '../switching/ports';
import type { AddressList } from './address-list';
import { marksOf } from './identity';
import { MachineList, type MachineListOptions } from './machine-list';
import type { Recognise } from './polled-address';
import { Poller } from './poller';
import type { KnownMachine } from './roster';
import { rowsOf, type FleetRow } from './rows';

interface FleetOptions extends MachineListOptions {
  recognise: Recognise;
  onReport(serial: string, figures: Reading): void;
}

interface LatestReading {
  figures: Reading;
  beganAt: number;
  faults: FaultDetector;
}

/** The machines by their serials, as the link, switching and the local page use them. */
export class Fleet {
  private readonly machines: MachineList;
  private readonly poller: Poller;
  private readonly latest = new WeakMap<KnownMachine, LatestReading>();

  constructor(private readonly options: FleetOptions) {
    this.machines = new MachineList(options);
    this.poller = new Poller({
      ...options,
      machines: this.machines,
      onReading: this.report.bind(this),
    });
  }

  /** From now on these are the only addresses that the agent talks to. */
  watch(addresses: AddressList): void {
    this.poller.watch(addresses);
  }

  /** Whether every address has been tried once. */
  get hasLookedEverywhere(): boolean {
    return [...this.poller.addresses.values()].every(({ machine, problem }) => machine ?? problem);
  }

  list(): ListedMachine[] {
    return this.machines.all().map(({ listed, marks }) => ({ ...listed, marks }));
  }

  rows(): FleetRow[] {
    return rowsOf(this.machines.all(), this.poller, (machine) => this.latest.get(machine)?.figures);
  }

  restore(remembered: RememberedMachine[]): void {
    this.machines.restore(remembered);
  }

  setBound(serials: ReadonlySet<string>): void {
    for (const machine of this.options.roster.all()) {
      if (machine.bound === serials.has(machine.listed.serial)) continue;
      machine.bound = !machine.bound;
      this.machines.changed();
      if (machine.bound) this.poller.pollSoon(machine);
    }
  }

  target(serial: string, options?: { evenIfUnbound: boolean }): SwitchTarget | undefined {
    const { roster } = this.options;
    const machine = roster.get(serial);
    const miner = machine && this.poller.addressOf(machine)?.miner;
    if (!miner || !(machine.bound || options?.evenIfUnbound)) return undefined;
    return {
      miner,
      notes: roster.notesOf(machine),
      isSameMachine: (identity) => marksMatch(machine.marks, marksOf(identity)),
    };
  }

  /** A read that began before the last reported one is older news, however late it ends. */
  report(serial: string, reading: Reading, beganAt: number): void {
    const machine = this.options.roster.get(serial);
    const earlier = machine && this.latest.get(machine);
    if (!machine || (earlier && beganAt < earlier.beganAt)) return;
    const faults = earlier?.faults ?? new FaultDetector();
    const figures = faults.withFaults(reading, beganAt);
    this.latest.set(machine, { figures, beganAt, faults });
    if (machine.bound) this.options.onReport(serial, figures);
  }

  stop(): void {
    this.poller.stop();
  }
}
