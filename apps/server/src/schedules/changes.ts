// What a change makes of one machine's rules, as pure functions.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  limits,
  type RuleChange,
  type Schedule,
  type ScheduleRule,
  type SkippedMachine,
} from '@rigdeck/contract';
import { scheduleConflictOf } from '@rigdeck/contract/schedule-conflicts';

export interface MachineRules {
  id: string;
  name: string;
  canSwitch: boolean;
  rules: Schedule[];
}

/** With no `old` it adds a rule, and with no `next` it deletes one. */
export interface Edit {
  old?: Schedule;
  next?: Schedule;
}

const isSameRule = (rule: ScheduleRule, other: Schedule): boolean =>
  isDeepStrictEqual({ ...other, ...rule }, other);

/** A change that is already made needs no edit. Null when the machine has neither side of one. */
export function editsFor(
  { id: machineId, rules }: MachineRules,
  changes: RuleChange[],
): Edit[] | null {
  const has = (rule: ScheduleRule | null): boolean =>
    !!rule && rules.some((each) => isSameRule(rule, each));
  const isWanted = (each: Schedule): boolean =>
    changes.some(({ to }) => to && isSameRule(to, each));
  if (changes.some(({ from, to }) => from && !has(from) && !has(to))) return null;
  const replaceable = new Set(rules.filter((each) => !isWanted(each)));
  return changes.flatMap(({ from, to }) => {
    const [old, ...copies] = rules.filter(
      (each) => from && isSameRule(from, each) && replaceable.delete(each),
    );
    const next = to && !has(to) ? { id: old?.id ?? randomUUID(), machineId, ...to } : undefined;
    return [...(old || next ? [{ old, next }] : []), ...copies.map((copy) => ({ old: copy }))];
  });
}

export function objectionTo(
  machine: MachineRules,
  edits: Edit[],
  now: Date,
): Omit<SkippedMachine, 'machineId'> | null {
  const written = edits.flatMap(({ next }) => next ?? []);
  const all = [
    ...machine.rules.filter((rule) => !edits.some(({ old }) => old === rule)),
    ...written,
  ];
  if (!machine.canSwitch && written.some((rule) => rule.enabled)) return { error: 'unsupported' };
  if (all.length > limits.schedulesPerMachine) return { error: 'too_many_schedules' };
  for (const rule of written) {
    const conflict = scheduleConflictOf(
      rule,
      all.filter((other) => other !== rule),
      now,
    );
    if (conflict) return { error: 'schedule_conflict', conflict };
  }
  return null;
}
