import { SECOND } from '@rigdeck/contract';
import { useEffect, useRef, useState } from 'react';
import { create } from 'zustand';
import { useFleet } from '@/stores/fleet';
import { useShownMachines } from '@/stores/selection';
import {
  countStandings,
  keepPlaces,
  relist,
  searchListing,
  type Listed,
  type ListFilter,
  type StandingCounts,
} from '../rules/list-entries';

const SETTLE_MS = 3 * SECOND;
const NO_FILTER: ListFilter = { search: '', standing: null };

// Kept apart from the fleet store, so that a report which moves no row does not render the list.
const useListing = create<{ listing: readonly Listed[] }>(() => ({ listing: [] }));
useFleet.subscribe(({ machines }, before) => {
  if (machines === before.machines) return;
  useListing.setState(({ listing }) => ({ listing: relist(listing, machines) }));
});

interface FleetList {
  filter: ListFilter;
  changeFilter: (change?: Partial<ListFilter>) => void;
  /** Of what the search found. Null with no search. */
  foundCounts: StandingCounts | null;
  matching: string[];
  /** The same as `matching`, except that no row moves while the list is being handled. */
  rows: string[];
  hold: () => void;
  letGo: () => void;
}

export function useFleetList(): FleetList {
  const { listing } = useListing();
  const [filter, setFilter] = useState(NO_FILTER);
  const [held, setHeld] = useState<string[] | null>(null);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(settling.current), []);

  const found = searchListing(listing, filter.search);
  const matching = found
    .filter(({ standing }) => filter.standing === null || standing === filter.standing)
    .map(({ id }) => id);
  useEffect(() => useShownMachines.setState({ ids: matching }), [matching]);
  const hold = (): void => {
    clearTimeout(settling.current);
    setHeld((ids) => ids ?? matching);
  };
  return {
    filter,
    changeFilter: (change = NO_FILTER) => {
      setHeld(null);
      setFilter({ ...filter, ...change });
    },
    foundCounts: found === listing ? null : countStandings(found),
    matching,
    rows: held ? keepPlaces(held, matching, listing) : matching,
    hold,
    letGo: () => {
      clearTimeout(settling.current);
      settling.current = setTimeout(() => setHeld(null), SETTLE_MS);
    },
  };
}
