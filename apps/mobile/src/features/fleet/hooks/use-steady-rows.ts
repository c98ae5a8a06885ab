import { SECOND } from '@rigdeck/contract';
import { useEffect, useRef, useState } from 'react';
import { keepPlaces } from '../rules/list-entries';
import type { FleetListState } from './use-fleet-list';
import { useListEntries } from './use-list-entries';

const SETTLE_MS = 3 * SECOND;

interface SteadyRows {
  rows: string[];
  onTouch: () => void;
  onRelease: () => void;
}

/** The list's matches, except that no row moves while the list is being handled. */
export function useSteadyRows({
  matching,
  site,
  search,
  group,
  order,
}: FleetListState): SteadyRows {
  const machines = useListEntries(({ sample }) => sample);
  const choices = JSON.stringify([site?.id, search, group, order]);
  const [frozen, setFrozen] = useState<{ choices: string; ids: string[] } | null>(null);
  if (frozen && frozen.choices !== choices) setFrozen(null);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(settling.current), []);
  return {
    rows: frozen && frozen.ids !== matching ? keepPlaces(frozen.ids, matching, machines) : matching,
    onTouch: () => {
      clearTimeout(settling.current);
      setFrozen((before) => before ?? { choices, ids: matching });
    },
    onRelease: () => {
      clearTimeout(settling.current);
      settling.current = setTimeout(() => setFrozen(null), SETTLE_MS);
    },
  };
}
