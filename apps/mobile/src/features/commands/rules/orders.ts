import {
  refusalOf,
  type CommandType,
  type Limitation,
  type Machine,
  type Order,
  type PoolProfile,
} from '@rigdeck/contract';
import type { IconName } from '@/shared/components';

export const orderIcons = {
  run: 'flash',
  hibernate: 'moon',
  locate: 'bulb',
  lightOff: 'bulb-outline',
  restart: 'refresh',
  applyPools: 'layers',
} as const satisfies Record<string, IconName>;

type OrderName = keyof typeof orderIcons;

export const plainOrders = {
  run: { type: 'setMode', payload: { mode: 'running' } },
  hibernate: { type: 'setMode', payload: { mode: 'hibernating' } },
  locate: { type: 'locate', payload: { on: true } },
  lightOff: { type: 'locate', payload: { on: false } },
  restart: { type: 'restart', payload: {} },
} as const satisfies Partial<Record<OrderName, Order>>;

export const orderToApply = ({ id }: PoolProfile): Order => ({
  type: 'setPools',
  payload: { profileId: id },
});

export function nameOfOrder(order: Order): OrderName {
  if (order.type === 'setMode') return order.payload.mode === 'running' ? 'run' : 'hibernate';
  if (order.type === 'locate') return order.payload.on ? 'locate' : 'lightOff';
  return order.type === 'restart' ? 'restart' : 'applyPools';
}

export type Obstacle = NonNullable<ReturnType<typeof refusalOf>> | Limitation;

/** Why the machine cannot take this, by its root cause where it has one. */
export function obstacleTo(machine: Machine, type: CommandType, poolCount = 0): Obstacle | null {
  const refusal = refusalOf(machine, type, poolCount);
  return refusal === 'unsupported' ? (machine.limitation ?? refusal) : refusal;
}
