import type { Machine, Totals } from '@rigdeck/contract';
import { create } from 'zustand';
import { onSignOut } from '@/lib/sign-out-hooks';

interface Fleet {
  /** The bound machines by id. */
  machines: ReadonlyMap<string, Machine>;
  /** Null until the first snapshot. */
  totals: Totals | null;
  /** When the server last confirmed this picture, in milliseconds by the phone's clock. */
  lastUpdatedAt: number | null;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

export const useFleet = create<Fleet>(() => ({
  machines: new Map(),
  totals: null,
  lastUpdatedAt: null,
  clockOffsetMs: 0,
}));

export const useMachine = (id: string): Machine | undefined =>
  useFleet((fleet) => fleet.machines.get(id));

export const useTotals = (): Totals | null => useFleet((fleet) => fleet.totals);

export const serverNow = (): number => Date.now() + useFleet.getState().clockOffsetMs;

/** Copies the map once, so hand over many machines at a time. */
export function upsertMachines(changed: readonly Machine[]): void {
  const machines = new Map(useFleet.getState().machines);
  for (const machine of changed) machines.set(machine.id, machine);
  useFleet.setState({ machines });
}

onSignOut(() => useFleet.setState(useFleet.getInitialState()));
