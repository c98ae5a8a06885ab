import {
  displayNameOf,
  foldText,
  standingOf,
  type Machine,
  type Standing,
} from '@rigdeck/contract';
import { hasWarning } from './faults';
import { wordsOf, type Searchable } from './search';

/** What decides whether a machine is listed. A report seldom changes it. */
export interface ListEntry extends Searchable {
  id: string;
  standing: Standing;
  hasWarning: boolean;
  isHeld: boolean;
  nameKey: string;
  /** What its words were made from. */
  texts: Texts;
}

type Texts = Pick<Machine, 'name' | 'model' | 'firmware' | 'address'> & { worker?: string };

const isHeld = ({ hold }: Machine): boolean => !!hold;

function hasSameTexts({ texts }: ListEntry, machine: Machine): boolean {
  return (
    texts.name === machine.name &&
    texts.model === machine.model &&
    texts.firmware === machine.firmware &&
    texts.address === machine.address &&
    texts.worker === workerOf(machine)
  );
}

/** A sleeping machine has no pool in use. */
const workerOf = ({ latest, pools }: Machine): string | undefined =>
  (latest?.pool ?? pools?.[0])?.worker;

const stillHolds = (entry: ListEntry, machine: Machine): boolean =>
  entry.standing === standingOf(machine) &&
  entry.hasWarning === hasWarning(machine) &&
  entry.isHeld === isHeld(machine) &&
  entry.agentId === machine.agentId &&
  hasSameTexts(entry, machine);

function entryOf(machine: Machine): ListEntry {
  const { id, agentId, name, serial, model, firmware, address } = machine;
  const worker = workerOf(machine);
  // A serial's letters and digits are no words, or "a1" would find machines at random.
  const wordsIn = (text?: string | null): string =>
    text ? wordsOf(text.replace(serial, ' ')) : '';
  const nameWords = wordsIn(name);
  // Padded so that Rack 2 comes before Rack 10. A collator is far too slow for thousands of names.
  const padded = foldText(displayNameOf(machine)).replace(/\d+/g, (n) => n.padStart(10, '0'));
  return {
    id,
    agentId,
    standing: standingOf(machine),
    hasWarning: hasWarning(machine),
    isHeld: isHeld(machine),
    serial: serial.toLowerCase(),
    worker: foldText(worker ?? ''),
    nameKey: `${padded}\n${serial}`,
    nameWords,
    words: [nameWords, ...[model, firmware, address, worker].map(wordsIn)].join('|'),
    texts: { name, model, firmware, address, worker },
  };
}

/** The entries of these machines, by name. Returns `previous` itself if it still holds. */
export function updateEntries(
  previous: readonly ListEntry[],
  machines: ReadonlyMap<string, Machine>,
): readonly ListEntry[] {
  const entries = previous.filter((entry) => {
    const machine = machines.get(entry.id);
    return machine && stillHolds(entry, machine);
  });
  if (entries.length === previous.length && entries.length === machines.size) return previous;
  const kept = new Set(entries.map(({ id }) => id));
  for (const machine of machines.values()) {
    if (!kept.has(machine.id)) entries.push(entryOf(machine));
  }
  return entries.sort((a, b) => (a.nameKey < b.nameKey ? -1 : 1));
}

/** The four standings add up to the fleet. The other two cut across them. */
export type Group = Standing | 'warning' | 'held';
export type GroupCounts = Record<Group, number>;

export function isInGroup(entry: ListEntry, group: Group): boolean {
  if (group === 'warning') return entry.hasWarning;
  return group === 'held' ? entry.isHeld : entry.standing === group;
}

export function countGroups(entries: readonly ListEntry[]): GroupCounts {
  const counts = { online: 0, offline: 0, faulty: 0, hibernating: 0, warning: 0, held: 0 };
  for (const entry of entries) {
    counts[entry.standing] += 1;
    if (entry.hasWarning) counts.warning += 1;
    if (entry.isHeld) counts.held += 1;
  }
  return counts;
}

/** Rows that are showing stay where they are while they exist, and new matches join at the foot. */
export function keepPlaces(
  showing: readonly string[],
  matching: readonly string[],
  machines: ReadonlyMap<string, Machine>,
): string[] {
  return [...new Set([...showing.filter((id) => machines.has(id)), ...matching])];
}
