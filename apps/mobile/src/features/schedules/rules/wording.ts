import {
  scheduleActionNames,
  type Locale,
  type ScheduleConflict,
  type ScheduleRule,
} from '@rigdeck/contract';
import { describeError, failedWith } from '@/lib/api-error';
import { scheduleStrings } from '../strings';
import type { RulePair } from './entries';
import { wordTimeZone } from './time-zones';

export const dayPresets = [
  { name: 'everyDay', days: [0, 1, 2, 3, 4, 5, 6] },
  { name: 'weekdays', days: [1, 2, 3, 4, 5] },
  { name: 'weekends', days: [0, 6] },
] as const;

/** From Sunday, which is day 0. */
export const dayNames = (locale: Locale): string[] =>
  scheduleStrings[locale]('dayNames').split(' ');

export function wordDays(days: readonly number[], locale: Locale): string {
  const inOrder = [...days].sort().join();
  const preset = dayPresets.find((candidate) => candidate.days.join() === inOrder);
  if (preset || days.length === 0) return scheduleStrings[locale](preset?.name ?? 'noDays');
  return dayNames(locale)
    .filter((_, day) => days.includes(day))
    .join(', ');
}

export function wordRule(
  rule: ScheduleRule,
  locale: Locale,
  phrase: 'rule' | 'ruleInFull' = 'ruleInFull',
): string {
  return scheduleStrings[locale](phrase, {
    action: scheduleActionNames[rule.action][locale],
    time: rule.time,
    days: wordDays(rule.days, locale),
    timezone: wordTimeZone(rule.timezone),
  });
}

export const wordPair = ({ rule, wake }: RulePair, locale: Locale): string =>
  (wake ? [rule, wake] : [rule]).map((each) => wordRule(each, locale)).join('. ');

export function wordConflict({ reason, other }: ScheduleConflict, locale: Locale): string {
  return scheduleStrings[locale](reason, { other: wordRule(other, locale) });
}

/** Why a rule was not saved. A conflict names the other rule. */
export function wordRefusal(error: unknown, locale: Locale): string {
  return failedWith(error, 'schedule_conflict') && error.conflict
    ? wordConflict(error.conflict, locale)
    : describeError(error, locale);
}
