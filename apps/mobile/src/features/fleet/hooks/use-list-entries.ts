import { SECOND, type Machine } from '@rigdeck/contract';
import { create } from 'zustand';
import { useFleet } from '@/stores/fleet';
import { updateEntries, type ListEntry } from '../rules/list-entries';

/** A list that followed every report's figures would never stand still. */
const SAMPLE_EVERY_MS = 10 * SECOND;

interface ListEntries {
  entries: readonly ListEntry[];
  /** The machines as they were when an entry last changed, or a few seconds ago. */
  sample: ReadonlyMap<string, Machine>;
  sampledAt: number;
}

/** Kept apart from the fleet store, so that a report which moves no row does not render the list. */
export const useListEntries = create<ListEntries>(() => ({
  entries: [],
  sample: new Map(),
  sampledAt: 0,
}));

export function takeSample(entries = useListEntries.getState().entries): void {
  useListEntries.setState({ entries, sample: useFleet.getState().machines, sampledAt: Date.now() });
}

useFleet.subscribe(({ machines }, before) => {
  if (machines === before.machines) return;
  const { entries, sampledAt } = useListEntries.getState();
  const updated = updateEntries(entries, machines);
  if (updated !== entries || Math.abs(Date.now() - sampledAt) >= SAMPLE_EVERY_MS)
    takeSample(updated);
});
