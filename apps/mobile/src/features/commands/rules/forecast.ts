import {
  commandTraits,
  type Machine,
  mayWakeHeld,
  type Order,
  type PoolProfile,
  powerOf,
  type PowerSum,
  SECOND,
  setsMode,
  type WaveSettings,
} from '@rigdeck/contract';
import type { StoredMachine } from '@/stores/fleet';
import { obstacleTo, type Obstacle } from './orders';

/** What a selection's Run must carry to wake held machines. */
export const wakeConsents = ['includeHeld', 'endHold'] as const;
export type WakeConsent = (typeof wakeConsents)[number];
type Consents = Partial<Record<WakeConsent, boolean>>;

export interface Forecast {
  changing: Machine[];
  /** In the wanted mode already. */
  unchanged: Machine[];
  offline: Machine[];
  unable: Map<Obstacle | 'held', Machine[]>;
  /** What is added by a wake, and what is shed or paused by any other order. */
  load: PowerSum;
}

const mayWake = ({ hold }: Machine, consents: Consents): boolean =>
  !hold || mayWakeHeld(hold.reason, { isSelection: true, ...consents });

/** The machines that a selection's Run wakes only with this consent. */
export const machinesNeeding = (consent: WakeConsent, machines: readonly Machine[]): Machine[] =>
  machines.filter((machine) => !mayWake(machine, {}) && mayWake(machine, { [consent]: true }));

export const changesLoad = ({ type }: Order): boolean =>
  type === 'setMode' || commandTraits[type].restartsMining;

/** A sleeping machine does not tell what it will draw: go by what was last seen, or else rated. */
function loadOnceWoken(machines: readonly StoredMachine[]): PowerSum {
  const sum = powerOf([]);
  for (const { runningW, ratedPowerW, latest } of machines) {
    if (runningW) sum.powerW = (sum.powerW ?? 0) + runningW - (latest?.powerW ?? 0);
    else if (ratedPowerW) sum.estimatedPowerW += ratedPowerW;
    else sum.unknownPowerCount += 1;
  }
  return sum;
}

/** What an order will do to these machines, from their readings alone. */
export function forecastOf(
  machines: readonly StoredMachine[],
  order: Order,
  { pools, ...consents }: Consents & { pools?: PoolProfile['pools'] } = {},
): Forecast {
  const wakes = setsMode(order, 'running');
  const groups: Omit<Forecast, 'load'> = {
    changing: [],
    unchanged: [],
    offline: [],
    unable: new Map(),
  };
  for (const machine of machines) {
    const neverWoken = wakes && !mayWake(machine, { includeHeld: true, endHold: true });
    const obstacle = neverWoken ? 'held' : obstacleTo(machine, order.type, pools);
    if (obstacle) {
      if (!groups.unable.get(obstacle)?.push(machine)) groups.unable.set(obstacle, [machine]);
    } else if (wakes && !mayWake(machine, consents)) continue;
    else if (machine.status === 'offline') groups.offline.push(machine);
    else groups[setsMode(order, machine.mode) ? 'unchanged' : 'changing'].push(machine);
  }
  return { ...groups, load: wakes ? loadOnceWoken(groups.changing) : powerOf(groups.changing) };
}

/** From the first wave to the start of the last. */
export function waveSpanMs(
  machines: readonly Pick<Machine, 'agentId'>[],
  { size, intervalS, perAgent }: WaveSettings,
): number {
  const queues = new Map<string | null, number>();
  for (const { agentId } of machines) {
    const queue = perAgent ? agentId : null;
    queues.set(queue, (queues.get(queue) ?? 0) + 1);
  }
  return (Math.ceil(Math.max(1, ...queues.values()) / size) - 1) * intervalS * SECOND;
}
