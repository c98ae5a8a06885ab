import {
  commandErrors,
  refusalOf,
  type BatchResult,
  type CommandType,
  type Limitation,
  type Locale,
  type Machine,
  type Order,
  type PoolProfile,
} from '@rigdeck/contract';
import type { Tone } from '@/lib/theme';
import type { IconName } from '@/shared/components';
import { reasonStrings } from '../reason-strings';
import { commandStrings } from '../strings';
import type { Progress } from './progress';

export const orderIcons = {
  run: 'flash',
  hibernate: 'moon',
  locate: 'bulb',
  lightOff: 'bulb-outline',
  restart: 'refresh',
  applyPools: 'layers',
} as const satisfies Record<string, IconName>;

export type OrderName = keyof typeof orderIcons;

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

/** Text that some other firmware sent is shown as it came. */
function explainError(error: string, locale: Locale): string {
  const code = commandErrors.find((known) => known === error);
  return code ? reasonStrings[locale](code) : error;
}

export type Obstacle = NonNullable<ReturnType<typeof refusalOf>> | Limitation;

/** Why the machine cannot take this, by its root cause where it has one. */
export function obstacleTo(machine: Machine, type: CommandType, poolCount = 0): Obstacle | null {
  const refusal = refusalOf(machine, type, poolCount);
  return refusal === 'unsupported' ? (machine.limitation ?? refusal) : refusal;
}

const endTones: Partial<Record<BatchResult['state'] | 'cancelled', Tone>> = {
  done: 'good',
  failed: 'danger',
  expired: 'warning',
  skipped: 'warning',
  cancelled: 'neutral',
};

export const wasCancelled = ({ error }: Progress): boolean => error === 'cancelled';

export interface ProgressWords {
  /** The current step, or how it ended. */
  step: string;
  reason: string | null;
  tone: Tone;
}

export function wordProgress(progress: Progress, locale: Locale): ProgressWords {
  const { waitingFor, error } = progress;
  const state = wasCancelled(progress) ? 'cancelled' : progress.state;
  return {
    step: commandStrings[locale](state === 'queued' ? (waitingFor ?? state) : state),
    reason: error && explainError(error, locale),
    tone: endTones[state] ?? 'info',
  };
}
