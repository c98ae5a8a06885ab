import {
  type CommandRequest,
  type CommandType,
  type Limitation,
  type Machine,
  type Order,
  type PoolProfile,
  refusalOf,
  workerRefusalOf,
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
  switch (order.type) {
    case 'setMode':
      return order.payload.mode === 'running' ? 'run' : 'hibernate';
    case 'locate':
      return order.payload.on ? 'locate' : 'lightOff';
    case 'restart':
      return 'restart';
    case 'setPools':
      return 'applyPools';
  }
}

export type OrderRequest = Order & Pick<CommandRequest, 'endHold'>;

/** A request that the server is not known to hold. With no `error` it is still on its way. */
export interface Attempt {
  request: CommandRequest;
  error?: unknown;
}

export type Obstacle = NonNullable<ReturnType<typeof refusalOf>> | Limitation;

/** Why the machine cannot take this, by its root cause where it has one. */
export function obstacleTo(
  machine: Machine,
  type: CommandType,
  pools: PoolProfile['pools'] = [],
): Obstacle | null {
  const refusal = refusalOf(machine, type, pools.length) ?? workerRefusalOf(pools, machine.serial);
  return refusal === 'unsupported' ? (machine.limitation ?? refusal) : refusal;
}
