import { DAY, MINUTE, type HoldRequest, type Machine } from '@rigdeck/contract';
import { useState } from 'react';
import { useStrings } from '@/lib/i18n';
import { useServerNow } from '@/shared/hooks/use-server-now';
import { holdStrings } from '../hold-strings';
import { isHeldPast } from '../rules/holds';
import { saveHold } from '../services/holds';

const MOST_MINUTES = (30 * DAY) / MINUTE;

/** A number is that many minutes. */
export type SpanChoice = 'untilWoken' | 'untilRule' | 'otherSpan' | number;

export interface SleepSpan {
  choice: SpanChoice;
  choose: (choice: SpanChoice) => void;
  minutesField: { value: string; error?: string; onChangeText: (text: string) => void };
  /** Null when no hold is wanted, and undefined while the minutes are missing or wrong. */
  hold: HoldRequest | null | undefined;
  /** How many of the machines are kept asleep past the chosen end. */
  heldLongerCount: number;
  /** Stops the end from moving with the clock, so that a request sent again is the same one. */
  pinEnd: () => void;
}

/** The answer to "for how long". */
export function useSleepSpan(machines: readonly Machine[]): SleepSpan {
  const { t } = useStrings(holdStrings);
  const now = useServerNow();
  const [choice, choose] = useState<SpanChoice>('untilWoken');
  const [typed, onChangeText] = useState('');
  const minutes = typeof choice === 'number' ? choice : Number(typed);
  const valid =
    typeof choice === 'number' ||
    (/^\d+$/.test(typed.trim()) && minutes >= 1 && minutes <= MOST_MINUTES);
  const error = typed && !valid ? t('minutesRange', { max: MOST_MINUTES }) : undefined;
  const [pinned, setPinned] = useState<{ minutes: number; endMs: number }>();
  const endMs =
    pinned?.minutes === minutes && pinned.endMs > now ? pinned.endMs : now + minutes * MINUTE;
  const holdOf = (): SleepSpan['hold'] => {
    if (choice === 'untilRule') return null;
    if (choice === 'untilWoken') return { reason: 'manual', until: null };
    return valid ? { reason: 'manual', until: new Date(endMs).toISOString() } : undefined;
  };
  const hold = holdOf();
  return {
    choice,
    choose,
    minutesField: { value: typed, error, onChangeText },
    hold,
    heldLongerCount: machines.filter((each) => hold?.until && isHeldPast(each, hold.until)).length,
    pinEnd: () => setPinned({ minutes, endMs }),
  };
}

export function useSaveHold(machineId: string): (hold: HoldRequest | null) => Promise<void> {
  return (hold) => saveHold(machineId, hold);
}
