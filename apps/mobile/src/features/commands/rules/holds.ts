import { mayWakeHeld, type Hold, type Locale, type Machine } from '@rigdeck/contract';
import { formats } from '@/lib/format';
import type { Tone } from '@/lib/theme';
import type { IconName } from '@/shared/components';
import { holdStrings } from '../hold-strings';
import { plainOrders, type OrderRequest } from './orders';

export const holdLooks: Record<Hold['reason'], { icon: IconName; tone: Tone }> = {
  manual: { icon: 'lock-closed', tone: 'info' },
  restored: { icon: 'lock-closed', tone: 'warning' },
  fault: { icon: 'warning', tone: 'warning' },
  heat: { icon: 'thermometer', tone: 'warning' },
  repair: { icon: 'build', tone: 'neutral' },
};

/** Why, and until when. */
export function wordHold({ reason, until }: Hold, locale: Locale): string {
  const t = holdStrings[locale];
  return until ? t('manualUntil', { when: formats[locale].dateTime(until) }) : t(reason);
}

/** No hold shortens another, so this machine would not wake at that time. */
export const isHeldPast = ({ hold }: Machine, time: string): boolean =>
  !!hold && hold.reason !== 'repair' && (!hold.until || Date.parse(hold.until) > Date.parse(time));

/** Ends only a hold that the phone is showing. One that it has not heard of refuses the Run. */
export function orderToRun({ hold }: Machine): OrderRequest {
  const needsEnding = hold && !mayWakeHeld(hold.reason, { isSelection: false });
  return needsEnding ? { ...plainOrders.run, endHold: true } : plainOrders.run;
}
