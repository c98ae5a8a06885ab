// What a change in a machine's trouble does to the alert that it already has.
import type { AlertKind } from '@rigdeck/contract';
import { union } from 'es-toolkit';
import type { AlertParams } from './tracked-machine';

const WORSE_BY_C = 5;
const DETAILS_KEPT = 200;

interface Comparison<Params> {
  /** What the alert says next. By default, the present state. */
  toShow?(shown: Params, present: Params): Params;
  isWorse?(notified: Params, present: Params): boolean;
  /** Each of these is news once in an alert. */
  details?(params: Params): string[];
}

/** Boards and chips have different limits, so they compare by how far they are past them. */
function hotterBy(before: AlertParams['overTemp'], present: AlertParams['overTemp']): number {
  const limitGap = before.sensor === present.sensor ? 0 : present.limitC - before.limitC;
  return Math.round((present.tempC - before.tempC - limitGap) * 1000) / 1000;
}

const percentOf = ({ percent }: AlertParams['lowHashrate']): number => percent ?? 0;

const comparisons: { [Type in AlertKind]: Comparison<AlertParams[Type]> } = {
  overTemp: {
    toShow: (shown, present) => (hotterBy(shown, present) > 0 ? present : shown),
    isWorse: (notified, present) => hotterBy(notified, present) >= WORSE_BY_C,
  },
  lowHashrate: {
    toShow: (shown, present) => (percentOf(present) < percentOf(shown) ? present : shown),
    isWorse: (notified, present) => percentOf(present) < percentOf(notified) / 2,
  },
  hardwareFault: { details: ({ codes }) => codes },
  poolChanged: {
    details: (first) =>
      [first, ...(first.others ?? [])].map(({ url, worker }) => `${url} ${worker}`),
  },
  poolTrouble: { details: ({ reason }) => [reason] },
  scheduleMissed: { details: ({ action, time }) => [`${action} ${time}`] },
  unexpectedMode: { toShow: (shown, present) => (shown.mode === present.mode ? shown : present) },
  offline: { toShow: (shown) => shown },
  rebooting: {},
};

export function paramsToShow<Type extends AlertKind>(
  type: Type,
  shown: AlertParams[Type],
  present: AlertParams[Type],
): AlertParams[Type] {
  return comparisons[type].toShow?.(shown, present) ?? present;
}

interface OpenAlert<Type extends AlertKind> {
  type: Type;
  params: AlertParams[Type];
  notified_params: AlertParams[Type];
  earlier_details: string[];
  acknowledged: boolean;
}

/** Every code or pool that this alert has shown. */
export function detailsSeen<Type extends AlertKind>(alert: OpenAlert<Type>): string[] {
  const shown = comparisons[alert.type].details?.(alert.params) ?? [];
  return union(shown, alert.earlier_details).slice(0, DETAILS_KEPT);
}

function hasWorsened<Type extends AlertKind>(
  alert: OpenAlert<Type>,
  present: AlertParams[Type],
): boolean {
  const comparison = comparisons[alert.type];
  if (comparison.isWorse?.(alert.notified_params, present)) return true;
  const seen = detailsSeen(alert);
  return comparison.details?.(present).some((detail) => !seen.includes(detail)) ?? false;
}

/** An acknowledged alert gives way to a new one. Any other stays, and is told again only if worse. */
export function nextStep<Type extends AlertKind>(
  alert: OpenAlert<Type>,
  present: AlertParams[Type],
  hasReturned = false,
): 'raise' | 'repeat' | 'reword' {
  const isWorse = hasWorsened(alert, present);
  if (alert.acknowledged && (isWorse || hasReturned)) return 'raise';
  return isWorse ? 'repeat' : 'reword';
}
