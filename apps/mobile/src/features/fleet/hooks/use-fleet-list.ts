import { useEffect, useState } from 'react';
import { fleetSize, useFleet } from '@/stores/fleet';
import { selectOnly, useSelection, useShownMachines } from '@/stores/selection';
import { countGroups, isInGroup, type Group, type GroupCounts } from '../rules/list-entries';
import { search } from '../rules/search';
import { sortMachines, type SortOrder } from '../rules/sorting';
import { takeSample, useListEntries } from './use-list-entries';
import { useFleetSites, type FleetSite } from './use-sites';
import { useAssumedMaxTempC } from './use-temp-limit';

/** A fleet of up to these sizes is seen at a glance. */
const MOST_WITHOUT_SORTING = 5;
const MOST_WITH_LARGE_ROWS = 20;

interface ListChoices {
  agentId: string | null;
  search: string;
  group: Group | null;
  order: SortOrder;
}

export interface FleetListState extends Omit<ListChoices, 'agentId'> {
  choose: (change: Partial<ListChoices>) => void;
  sites: FleetSite[];
  site: FleetSite | undefined;
  /** Of the site's machines that the search found. */
  counts: GroupCounts;
  matching: string[];
  /** By a search or a group. */
  isFiltered: boolean;
  canSort: boolean;
  isCompact: boolean;
}

/** Machines that a site hides must not be switched with those that it shows. */
function narrowSelectionTo(agentId: string): void {
  const { selecting, ids } = useSelection.getState();
  const { machines } = useFleet.getState();
  if (selecting) selectOnly([...ids].filter((id) => machines.get(id)?.agentId === agentId));
}

const publishShown = (ids: string[]): void => useShownMachines.setState({ ids });

const useIsLargerThan = (size: number): boolean =>
  useFleet(({ totals }) => totals !== null && fleetSize(totals) > size);

export const useIsCompact = (): boolean => useIsLargerThan(MOST_WITH_LARGE_ROWS);

export function useFleetList(): FleetListState {
  const { entries, sample } = useListEntries();
  const canSort = useIsLargerThan(MOST_WITHOUT_SORTING);
  const isCompact = useIsCompact();
  const maxTempC = useAssumedMaxTempC();
  const sites = useFleetSites();
  const [choices, setChoices] = useState<ListChoices>({
    agentId: null,
    search: '',
    group: null,
    order: 'attention',
  });
  const { group } = choices;
  const order = canSort ? choices.order : 'attention';
  const site = sites.length > 1 ? sites.find(({ id }) => id === choices.agentId) : undefined;

  // The name of a lone site is shown nowhere on this screen, so it must find nothing.
  const siteNames = new Map(sites.length > 1 ? sites.map(({ id, name }) => [id, name]) : []);
  const found = search(entries, siteNames, choices.search).filter(
    ({ agentId }) => !site || agentId === site.id,
  );
  const machines = found
    .filter((entry) => !group || isInGroup(entry, group))
    .map(({ id }) => sample.get(id))
    .filter((machine) => machine !== undefined);
  const matching = sortMachines(machines, order, maxTempC).map(({ id }) => id);
  useEffect(() => publishShown(matching), [matching]);

  return {
    search: choices.search,
    group,
    order,
    choose: (change) => {
      takeSample();
      setChoices((before) => ({ ...before, ...change }));
      if (change.agentId) narrowSelectionTo(change.agentId);
    },
    sites,
    site,
    counts: countGroups(found),
    matching,
    isFiltered: group !== null || choices.search.trim() !== '',
    canSort,
    isCompact,
  };
}
