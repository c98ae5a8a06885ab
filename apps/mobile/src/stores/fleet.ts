import {
  SECOND,
  type LiveChanges,
  type Machine,
  type MachineReading,
  type Totals,
} from '@rigdeck/contract';
import { create } from 'zustand';
import { useOnline } from './connectivity';

export interface StoredMachine extends Machine {
  /** What it drew when this phone last saw it hashing. A sleeping machine does not tell. */
  runningW?: number;
}

export interface FleetPicture {
  /** The bound machines by id. A snapshot of a very large fleet holds only some of them. */
  machines: ReadonlyMap<string, StoredMachine>;
  /** Null until the first snapshot. */
  totals: Totals | null;
  /** When the server last confirmed this picture, in milliseconds by the phone's clock. */
  lastUpdatedAt: number | null;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

interface Fleet extends FleetPicture {
  /** False for a saved picture, and from losing the server until the whole fleet is read again. */
  confirmed: boolean;
  /** Why the last read of the whole fleet failed. */
  failure: unknown;
}

export const useFleet = create<Fleet>(() => ({
  machines: new Map(),
  totals: null,
  lastUpdatedAt: null,
  clockOffsetMs: 0,
  confirmed: false,
  failure: null,
}));

export const useMachine = (id: string): Machine | undefined =>
  useFleet((fleet) => fleet.machines.get(id));

/** Those of them that are still bound. */
export function useMachines(ids: readonly string[]): StoredMachine[] {
  const machines = useFleet((fleet) => fleet.machines);
  return ids.flatMap((id) => machines.get(id) ?? []);
}

/** Nothing is switched on the strength of a saved picture: the machines may have changed since. */
export function useCanSwitch(): boolean {
  const confirmed = useFleet((fleet) => fleet.confirmed);
  return useOnline() && confirmed;
}

export const serverNow = (): number => Date.now() + useFleet.getState().clockOffsetMs;

export const fleetSize = ({ online, offline, faulty, hibernating }: Totals): number =>
  online + offline + faulty + hibernating;

type WholeFleet = Pick<FleetPicture, 'machines' | 'totals'>;

/** For each read of the whole fleet that is under way, the changes that have overtaken it. */
const overtaking = new Set<LiveChanges[]>();

const isOlder = (reading: MachineReading, held: Machine): boolean =>
  (reading.lastSeenAt ?? '') < (held.lastSeenAt ?? '');

const drawIfHashing = ({ latest }: Machine): number | null =>
  latest?.mode === 'running' && latest.hashrateThs && !latest.starting ? latest.powerW : null;

function withRunningDraw(machine: Machine, held: StoredMachine | undefined): StoredMachine {
  const runningW = held && !drawIfHashing(machine) && (drawIfHashing(held) || held.runningW);
  return runningW ? { ...machine, runningW } : machine;
}

function withChanges(
  fleet: WholeFleet,
  batch: readonly LiveChanges[],
): WholeFleet & { machines: Map<string, StoredMachine> } {
  const machines = new Map(fleet.machines);
  const hold = (machine: Machine): unknown =>
    machines.set(machine.id, withRunningDraw(machine, machines.get(machine.id)));
  let { totals } = fleet;
  for (const changes of batch) {
    for (const machine of changes.machines ?? []) {
      const held = machines.get(machine.id);
      if (held && isOlder(machine, held)) {
        const { status, mode, lastSeenAt, latest } = held;
        hold({ ...machine, status, mode, lastSeenAt, latest });
      } else hold(machine);
    }
    for (const reading of changes.readings ?? []) {
      const held = machines.get(reading.id);
      if (held && !isOlder(reading, held)) hold({ ...held, ...reading });
    }
    for (const id of changes.removedMachineIds ?? []) machines.delete(id);
    // Totals with no list behind them would show as a fleet that has been read.
    totals &&= changes.totals ?? totals;
  }
  return { machines, totals };
}

/** Copies the map once, so hand over many changes at a time. */
export function applyChanges(batch: readonly LiveChanges[]): void {
  for (const changes of overtaking) changes.push(...batch);
  useFleet.setState((fleet) => withChanges(fleet, batch));
}

export function upsertMachines(machines: Machine[]): void {
  applyChanges([{ machines }]);
}

/** Replaces the picture. What changed while `read` ran is newer than its reply, and stays. */
export async function replaceFleet(read: () => Promise<WholeFleet>): Promise<void> {
  const changes: LiveChanges[] = [];
  overtaking.add(changes);
  try {
    const { machines, totals } = withChanges(await read(), changes);
    const before = useFleet.getState().machines;
    for (const [id, machine] of machines)
      machines.set(id, withRunningDraw(machine, before.get(id)));
    useFleet.setState({
      machines,
      totals,
      lastUpdatedAt: Date.now(),
      confirmed: true,
      failure: null,
    });
  } finally {
    overtaking.delete(changes);
  }
}

export function noteServerTime(serverTime: string): void {
  const clockOffsetMs = Date.parse(serverTime) - Date.now();
  // Less than this is only the network's delay.
  if (Math.abs(clockOffsetMs - useFleet.getState().clockOffsetMs) > SECOND) {
    useFleet.setState({ clockOffsetMs });
  }
}

export const forgetFleet = (): void => useFleet.setState(useFleet.getInitialState());
