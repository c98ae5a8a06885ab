import { isDeepStrictEqual } from 'node:util';
import { hasMarks } from '@rigdeck/contract';
import type { Miner, Reading } from '../drivers/driver';
import type { Clock } from '../platform/clock';
import type { AddressList } from './address-list';
import { identityOf, whoAnswered } from './identify';
import { marksOf } from './identity';
import type { MachineList } from './machine-list';
import { PollScheduler } from './poll-scheduler';
import { PolledAddress, readProblemOf, type Recognise } from './polled-address';
import type { KnownMachine, Roster } from './roster';

interface PollerOptions {
  clock: Clock;
  roster: Roster;
  machines: MachineList;
  recognise: Recognise;
  onReading(serial: string, reading: Reading, beganAt: number): void;
}

/** Reads each address in its turn, and finds out which machine is there. */
export class Poller {
  readonly addresses = new Map<string, PolledAddress>();
  private readonly scheduler: PollScheduler<PolledAddress>;

  constructor(private readonly options: PollerOptions) {
    this.scheduler = new PollScheduler(
      options.clock,
      (polled) => this.poll(polled),
      (polled) => polled.entry.inRange && !polled.miner && !options.roster.at(polled.key),
    );
  }

  watch({ byKey }: AddressList): void {
    const { clock, recognise } = this.options;
    for (const [key, { entry }] of this.addresses) {
      if (!isDeepStrictEqual(entry, byKey.get(key))) this.addresses.delete(key);
    }
    for (const [key, entry] of byKey) {
      if (!this.addresses.has(key))
        this.addresses.set(key, new PolledAddress(entry, clock, recognise));
    }
    this.scheduler.setSubjects(new Set(this.addresses.values()));
  }

  addressOf(machine: KnownMachine): PolledAddress | undefined {
    return this.addresses.get(machine.addressKey ?? '');
  }

  pollSoon(machine: KnownMachine): void {
    const polled = this.addressOf(machine);
    if (polled) this.scheduler.pollSoon(polled);
  }

  stop(): void {
    this.scheduler.stop();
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
      const reading = await miner.read(this.options.roster.notesOf(before));
      const after = await this.identify(polled, miner);
      if (after === before) {
        // Its marks are on its web server. Without them, only its uptime shows that it is the same.
        const hidesMarks = miner.limitation === 'web_server_down' && hasMarks(after.marks);
        if (hidesMarks && !polled.continuesUptime(reading, beganAt))
          return polled.noteProblem('web_server_down');
        polled.noteReading(reading, beganAt);
        this.options.onReading(after.listed.serial, reading, beganAt);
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
    const { addresses } = this;
    const { clock, roster, machines } = this.options;
    const identity = await identityOf(miner);
    if (addresses.get(polled.key) !== polled) return undefined;
    const surroundings = { roster, machines, addresses };
    const machine = await whoAnswered(
      polled,
      miner,
      marksOf(identity),
      clock.monotonicMs(),
      surroundings,
    );
    if (typeof machine === 'string') return void polled.noteProblem(machine);
    machines.noteAnswer(machine, polled, miner, identity);
    polled.machine = machine;
    return machine;
  }
}
