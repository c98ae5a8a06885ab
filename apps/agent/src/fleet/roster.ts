import { RemedyError } from '@rigdeck/cli-kit';
import {
  coalesce,
  hasMarks,
  type ListedMachine,
  listedMachineSchema,
  MADE_UP_ID_PREFIX,
  type Marks,
  marksMatch,
} from '@rigdeck/contract';
import { z } from 'zod';
import type { DataFolder } from '../platform/data-folder';
import type { MachineNotes } from '../drivers/driver';
import { randomCode } from '../platform/random-code';

const FILE = 'machines.json';

const knownMachineSchema = z.object({
  /** As the server is told. Its `serial` is the machine's id, and never changes. */
  listed: listedMachineSchema,
  marks: z.object({ serial: z.string().nullable(), mac: z.string().nullable() }),
  /** Where it last answered. Null once another machine has taken that address. */
  addressKey: z.string().nullable(),
  bound: z.boolean(),
  notes: z.record(z.string(), z.string()),
});
export type KnownMachine = z.infer<typeof knownMachineSchema>;

/** Every machine that the agent has met, kept across restarts. */
export class Roster {
  onNotesChange?: (serial: string) => void;
  private readonly byId = new Map<string, KnownMachine>();
  private readonly byMark = new Map<string, KnownMachine[]>();
  private readonly byAddress = new Map<string, KnownMachine>();
  /** Resolves once every change so far is on disk. */
  readonly save = coalesce(() => this.folder.replace(FILE, JSON.stringify(this.all())));

  private constructor(private readonly folder: DataFolder) {}

  static async open(folder: DataFolder): Promise<Roster> {
    const text = (await folder.read(FILE)) ?? '[]';
    const path = folder.pathOf(FILE);
    const roster = new Roster(folder);
    try {
      for (const machine of z.array(knownMachineSchema).parse(JSON.parse(text)))
        roster.add(machine);
    } catch {
      throw new RemedyError(
        `${path} is damaged. Restore it from a backup, or delete it to have the miners recognised afresh.`,
        `${path} está danificado. Restaure-o de um backup ou apague-o para que as máquinas sejam reconhecidas de novo.`,
      );
    }
    return roster;
  }

  all(): KnownMachine[] {
    return [...this.byId.values()];
  }

  get(id: string): KnownMachine | undefined {
    return this.byId.get(id);
  }

  at(addressKey: string): KnownMachine | undefined {
    return this.byAddress.get(addressKey);
  }

  withMarks(marks: Marks): KnownMachine | undefined {
    return [marks.mac, marks.serial]
      .flatMap((mark) => this.byMark.get(mark ?? '') ?? [])
      .find((machine) => marksMatch(machine.marks, marks));
  }

  enrol(marks: Marks): KnownMachine {
    const listed = { serial: this.freeIdFor(marks), model: '', capabilities: [] };
    return this.add({ listed, marks, addressKey: null, bound: false, notes: {} });
  }

  /** Takes in a machine that is bound on the server. `found` is that machine, if it was met here. */
  adopt(bound: ListedMachine, found: KnownMachine | undefined): KnownMachine {
    const holder = this.byId.get(bound.serial);
    if (holder && holder !== found) this.changeId(holder, this.freeIdFor(holder.marks));
    if (found) return this.changeId(found, bound.serial);
    const { marks = { serial: null, mac: null }, ...listed } = listedMachineSchema.parse(bound);
    return this.add({ listed, marks, addressKey: null, bound: false, notes: {} });
  }

  /** Records where a machine answered and with which marks. True when that is news. */
  place(machine: KnownMachine, addressKey: string, marks: Marks): boolean {
    const merged = {
      serial: machine.marks.serial ?? marks.serial,
      mac: machine.marks.mac ?? marks.mac,
    };
    const isNews =
      machine.addressKey !== addressKey ||
      merged.serial !== machine.marks.serial ||
      merged.mac !== machine.marks.mac;
    if (!isNews) return false;
    const displaced = this.byAddress.get(addressKey);
    if (displaced && displaced !== machine) {
      displaced.addressKey = null;
      // Its address was all that it was known by.
      if (!displaced.bound && !hasMarks(displaced.marks)) this.byId.delete(displaced.listed.serial);
    }
    if (machine.addressKey) this.byAddress.delete(machine.addressKey);
    this.add(Object.assign(machine, { addressKey, marks: merged }));
    return true;
  }

  notesOf(machine: KnownMachine): MachineNotes {
    return {
      get: (key) => machine.notes[key],
      set: (key, value) => {
        machine.notes[key] = value;
        this.onNotesChange?.(machine.listed.serial);
        return this.save();
      },
    };
  }

  /** Its serial, else its MAC, else one made up here. */
  private freeIdFor({ serial, mac }: Marks): string {
    return (
      [serial, mac].find((mark) => mark && !this.byId.has(mark)) ??
      MADE_UP_ID_PREFIX + randomCode(12)
    );
  }

  private changeId(machine: KnownMachine, serial: string): KnownMachine {
    this.byId.delete(machine.listed.serial);
    machine.listed = { ...machine.listed, serial };
    return this.add(machine);
  }

  private add(machine: KnownMachine): KnownMachine {
    this.byId.set(machine.listed.serial, machine);
    if (machine.addressKey) this.byAddress.set(machine.addressKey, machine);
    for (const mark of [machine.marks.serial, machine.marks.mac]) {
      const holders = this.byMark.get(mark ?? '') ?? [];
      if (mark && !holders.includes(machine)) this.byMark.set(mark, [...holders, machine]);
    }
    return machine;
  }
}
