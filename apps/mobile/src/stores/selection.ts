import type { PoolProfile } from '@rigdeck/contract';
import { create } from 'zustand';
import { useFleet } from './fleet';

interface Selection {
  selecting: boolean;
  ids: ReadonlySet<string>;
  /** Set when the machines are being chosen for this profile. */
  profile: PoolProfile | null;
}

export const useSelection = create<Selection>(() => ({
  selecting: false,
  ids: new Set(),
  profile: null,
}));

/** The machines that Fleet is showing, after its site, filter and search. */
export const useShownMachines = create<{ ids: readonly string[] }>(() => ({ ids: [] }));

export function startSelecting(): void {
  useSelection.setState({ selecting: true });
}

export function selectForProfile(profile: PoolProfile): void {
  useSelection.setState({ selecting: true, profile });
}

export function selectOnly(ids: Iterable<string>): void {
  useSelection.setState({ selecting: true, ids: new Set(ids) });
}

export function addToSelection(ids: Iterable<string>): void {
  selectOnly([...useSelection.getState().ids, ...ids]);
}

export function toggleSelected(id: string): void {
  const ids = new Set(useSelection.getState().ids);
  if (!ids.delete(id)) ids.add(id);
  useSelection.setState({ selecting: true, ids });
}

export function stopSelecting(): void {
  useSelection.setState(useSelection.getInitialState());
}

// A machine that leaves the fleet leaves the selection.
useFleet.subscribe(({ machines }, before) => {
  if (machines === before.machines) return;
  const { ids } = useSelection.getState();
  const kept = [...ids].filter((id) => machines.has(id));
  if (kept.length < ids.size) useSelection.setState({ ids: new Set(kept) });
});
