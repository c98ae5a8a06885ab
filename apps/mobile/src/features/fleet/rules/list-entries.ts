import { foldText, type Machine, type Standing, standingOf } from '@rigdeck/contract';

export const byUrgency: readonly Standing[] = ['faulty', 'offline', 'online', 'hibernating'];

/** What decides whether and where a machine is listed. A report seldom changes it. */
export interface Listed {
  id: string;
  name: string;
  standing: Standing;
  nameWords: string;
  searchText: string;
  sortKey: string;
}

export interface ListFilter {
  search: string;
  standing: Standing | null;
}

/** Between spaces, with each number a word of its own: "a07-1" is " a 7 1 ". */
const wordsOf = (text: string): string =>
  ` ${text.replace(/0*(\d+)/g, ' $1 ')} `.replace(/[\s_.,:/#·()-]+/g, ' ');

function listed(machine: Machine): Listed {
  const { id, name, serial } = machine;
  const standing = standingOf(machine);
  const plainName = foldText(name);
  const searchText = `${plainName}\n${serial.toLowerCase()}`;
  // Padded so that Rack 2 comes before Rack 10. A collator is far too slow for thousands of names.
  const nameKey = plainName.replace(/\d+/g, (digits) => digits.padStart(10, '0'));
  const sortKey = `${byUrgency.indexOf(standing)}${nameKey}\n${serial}`;
  return { id, name, standing, nameWords: wordsOf(plainName), searchText, sortKey };
}

/** Those that need attention first, then by name. Returns `previous` itself if it still holds. */
export function relist(
  previous: readonly Listed[],
  machines: ReadonlyMap<string, Machine>,
): readonly Listed[] {
  const listing = previous.filter(({ id, name, standing }) => {
    const machine = machines.get(id);
    return machine?.name === name && standingOf(machine) === standing;
  });
  if (listing.length === previous.length && listing.length === machines.size) return previous;
  const kept = new Set(listing.map(({ id }) => id));
  for (const machine of machines.values()) {
    if (!kept.has(machine.id)) listing.push(listed(machine));
  }
  return listing.sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));
}

/**
 * What is found gets switched together, so "aisle 1" must not bring Aisle 11 or a serial with a 1.
 * Part of a word, or of a serial, counts only when no name has the typed words whole and in order.
 */
export function searchListing(listing: readonly Listed[], search: string): readonly Listed[] {
  const text = foldText(search);
  if (!text) return listing;
  const words = wordsOf(text);
  const named = words.trim() ? listing.filter(({ nameWords }) => nameWords.includes(words)) : [];
  return named.length > 0 ? named : listing.filter(({ searchText }) => searchText.includes(text));
}

export type StandingCounts = Record<Standing, number>;

export function countStandings(listing: readonly Listed[]): StandingCounts {
  const counts = { online: 0, offline: 0, faulty: 0, hibernating: 0 };
  for (const { standing } of listing) counts[standing] += 1;
  return counts;
}

/** Rows that are showing stay where they are while they exist, and new matches join at the foot. */
export function keepPlaces(
  showing: readonly string[],
  matching: readonly string[],
  listing: readonly Listed[],
): string[] {
  const existing = new Set(listing.map(({ id }) => id));
  return [...new Set([...showing.filter((id) => existing.has(id)), ...matching])];
}
