import { standingOf, type Machine, type Standing } from '@rigdeck/contract';
import { searchable } from '@/lib/searchable';

export const byUrgency: readonly Standing[] = ['faulty', 'offline', 'online', 'hibernating'];

/** What decides whether and where a machine is listed. A report seldom changes it. */
export interface Listed {
  id: string;
  name: string;
  standing: Standing;
  searchText: string;
  sortKey: string;
}

export interface ListFilter {
  search: string;
  standing: Standing | null;
}

function listed(machine: Machine): Listed {
  const { id, name, serial } = machine;
  const standing = standingOf(machine);
  const searchText = `${searchable(name)}\n${serial.toLowerCase()}`;
  // Padded so that Rack 2 comes before Rack 10. A collator is far too slow for thousands of names.
  const nameKey = searchable(name).replace(/\d+/g, (digits) => digits.padStart(10, '0'));
  const sortKey = `${byUrgency.indexOf(standing)}${nameKey}\n${serial}`;
  return { id, name, standing, searchText, sortKey };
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

/** Every typed word must occur in the name or the serial. */
export function matchingIds(listing: readonly Listed[], filter: ListFilter): string[] {
  const words = searchable(filter.search).split(/\s+/);
  return listing
    .filter(({ standing }) => filter.standing === null || standing === filter.standing)
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ id }) => id);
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
