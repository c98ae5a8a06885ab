import {
  modeAfterAction,
  type RuleChange,
  type ScheduleGroup,
  type ScheduleRule,
} from '@rigdeck/contract';

/** A rule and, if it is a sleep, the wake that ends it. */
export interface RulePair {
  rule: ScheduleRule;
  wake: ScheduleRule | null;
}

/** One row of a list of rules. */
export interface ScheduleEntry extends RulePair {
  machineIds: string[];
}

export const putsToSleep = ({ action }: Pick<ScheduleRule, 'action'>): boolean =>
  modeAfterAction[action] === 'hibernating';

/** A wake at an earlier time than its sleep falls on the next day. */
export function wakeAfter(sleep: ScheduleRule, time: string): ScheduleRule {
  const days = sleep.days.map((day) => (time < sleep.time ? (day + 1) % 7 : day)).sort();
  const action = sleep.action === 'powerOff' ? 'powerOn' : 'wake';
  return { action, days, time, timezone: sleep.timezone, enabled: sleep.enabled };
}

const FIELDS = [
  'action',
  'days',
  'time',
  'timezone',
  'enabled',
] as const satisfies (keyof ScheduleRule)[];

const fieldsThatDiffer = (a: ScheduleRule, b: ScheduleRule): (keyof ScheduleRule)[] =>
  FIELDS.filter((field) => String(a[field]) !== String(b[field]));

/** The same edit, made to the rule as it stands now. */
export function rebaseChange({ from, to }: RuleChange, current: ScheduleRule): RuleChange {
  if (!from || !to) return { from: current, to };
  const edited = fieldsThatDiffer(from, to).map((field) => [field, to[field]]);
  return { from: current, to: { ...current, ...Object.fromEntries(edited) } };
}

function isWakeOf(sleep: ScheduleGroup, { rule, machineIds }: ScheduleGroup): boolean {
  if (fieldsThatDiffer(wakeAfter(sleep.rule, rule.time), rule).length > 0) return false;
  const together = new Set([...machineIds, ...sleep.machineIds]).size;
  return together === machineIds.length && together === sleep.machineIds.length;
}

/** In the order of the day. A sleep is joined with the first wake after it that the same machines have. */
export function entriesOf(groups: readonly ScheduleGroup[]): ScheduleEntry[] {
  const inOrder = [...groups].sort((a, b) => a.rule.time.localeCompare(b.rule.time));
  const joined = new Set<ScheduleRule>();
  const entries = inOrder.map((group, index) => {
    const later = putsToSleep(group.rule)
      ? [...inOrder.slice(index + 1), ...inOrder.slice(0, index)]
      : [];
    const wake =
      later.find((other) => !joined.has(other.rule) && isWakeOf(group, other))?.rule ?? null;
    if (wake) joined.add(wake);
    return { ...group, wake };
  });
  return entries.filter(({ rule }) => !joined.has(rule));
}
