import {
  type Machine,
  type Order,
  type PoolProfile,
  SECOND,
  type WaveSettings,
} from '@rigdeck/contract';
import type { HeldMachine } from '@/stores/fleet';
import { obstacleTo, type Obstacle } from './orders';

/** The sum over the `known` machines, of the `affected` ones whose draw will change. */
interface LoadChange {
  watts: number;
  known: number;
  affected: number;
}

export interface Forecast {
  ready: Machine[];
  offline: Machine[];
  unable: Map<Obstacle, Machine[]>;
  /** How many of the ready ones are in the wanted mode already. */
  alreadyThere: number;
  load: LoadChange;
}

/** Null when not known, and undefined when the order leaves this machine's draw alone. */
function changeInDraw(
  { mode, latest, runningW }: HeldMachine,
  order: Order,
): number | null | undefined {
  if (order.type === 'locate') return undefined;
  const now = latest?.powerW ?? null;
  const wakes = order.type === 'setMode' && order.payload.mode === 'running';
  if (wakes === (mode === 'running')) return undefined;
  if (!wakes) return now === null ? null : -now;
  return runningW === undefined ? null : runningW - (now ?? 0);
}

/** What an order will do to these machines, from their readings alone. */
export function forecastOf(
  machines: readonly HeldMachine[],
  order: Order,
  pools?: PoolProfile['pools'],
): Forecast {
  const load = { watts: 0, known: 0, affected: 0 };
  const forecast: Forecast = { ready: [], offline: [], unable: new Map(), alreadyThere: 0, load };
  for (const machine of machines) {
    const obstacle = obstacleTo(machine, order.type, pools);
    if (obstacle) {
      if (!forecast.unable.get(obstacle)?.push(machine)) forecast.unable.set(obstacle, [machine]);
    } else if (machine.status === 'offline') {
      forecast.offline.push(machine);
    } else {
      forecast.ready.push(machine);
      if (order.type === 'setMode' && order.payload.mode === machine.mode)
        forecast.alreadyThere += 1;
      const change = changeInDraw(machine, order);
      if (change !== undefined) load.affected += 1;
      if (typeof change === 'number') {
        load.known += 1;
        load.watts += change;
      }
    }
  }
  return forecast;
}

/** From the first wave to the start of the last. */
export function waveSpanMs(machineCount: number, { size, intervalS }: WaveSettings): number {
  return Math.max(0, Math.ceil(machineCount / size) - 1) * intervalS * SECOND;
}
