import {
  SECOND,
  type LiveChanges,
  type Machine,
  type MachineReading,
  type Totals,
} from '@rigdeck/contract';
import { create } from 'zustand';
import { onSignOut } from '@/lib/sign-out-hooks';

export interface FleetPicture {
  /** The bound machines by id. A snapshot of a very large fleet holds only some of them. */
  machines: ReadonlyMap<string, Machine>;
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

export const serverNow = (): number => Date.now() + useFleet.getState().clockOffsetMs;

export const fleetSize = ({ online, offline, faulty, hibernating }: Totals): number =>
  online + offline + faulty + hibernating;

type WholeFleet = Pick<FleetPicture, 'machines' | 'totals'>;

/** For each read of the whole fleet that is under way, the changes that have overtaken it. */
const overtaking = new Set<LiveChanges[]>();

const isOlder = (reading: MachineReading, held: Machine): boolean =>
  (reading.lastSeenAt ?? '') < (held.lastSeenAt ?? '');

function withChanges(fleet: WholeFleet, batch: readonly LiveChanges[]): WholeFleet {
  const machines = new Map(fleet.machines);
  let { totals } = fleet;
  for (const changes of batch) {
    for (const machine of changes.machines ?? []) {
      const held = machines.get(machine.id);
      if (held && isOlder(machine, held)) {
        const { status, mode, lastSeenAt, latest } = held;
        machines.set(machine.id, { ...machine, status, mode, lastSeenAt, latest });
      } else machines.set(machine.id, machine);
    }
    for (const reading of changes.readings ?? []) {
      const held = machines.get(reading.id);
      if (held && !isOlder(reading, held)) machines.set(reading.id, { ...held, ...reading });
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
    const whole = withChanges(await read(), changes);
    useFleet.setState({ ...whole, lastUpdatedAt: Date.now(), confirmed: true, failure: null });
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

onSignOut(() => useFleet.setState(useFleet.getInitialState()));
