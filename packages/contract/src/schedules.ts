import { z } from 'zod';
import { machineIdsSchema } from './commands';
import type { Endpoint } from './endpoint';
import type { Localized } from './locale';
import { idParams, idSchema, instantSchema, listOf, noContent } from './primitives';
import { problem } from './problems';
import { modeSchema, type Mode } from './reports';

export const scheduleActionSchema = z.enum(['powerOn', 'powerOff', 'hibernate', 'wake']);
export type ScheduleAction = z.infer<typeof scheduleActionSchema>;

export const scheduleActionNames: Record<ScheduleAction, Localized> = {
  powerOn: { en: 'Power on', 'pt-BR': 'Ligar' },
  powerOff: { en: 'Power off', 'pt-BR': 'Desligar' },
  hibernate: { en: 'Hibernate', 'pt-BR': 'Hibernar' },
  wake: { en: 'Wake', 'pt-BR': 'Despertar' },
};

export const modeAfterAction: Record<ScheduleAction, Mode> = {
  powerOn: 'running',
  wake: 'running',
  powerOff: 'hibernating',
  hibernate: 'hibernating',
};

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const scheduleRuleSchema = z.object({
  action: scheduleActionSchema,
  /** 0 is Sunday. */
  days: z
    .array(z.int().min(0).max(6))
    .min(1, problem('days_empty'))
    .max(7)
    .overwrite((days) => [...new Set(days)].sort()),
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, problem('time_invalid')),
  timezone: z.string().trim().max(64).refine(isTimeZone, problem('timezone_invalid')),
  enabled: z.boolean(),
});
export type ScheduleRule = z.infer<typeof scheduleRuleSchema>;

export const scheduleSchema = scheduleRuleSchema.extend({ id: idSchema, machineId: idSchema });
export type Schedule = z.infer<typeof scheduleSchema>;

/** `too_soon`: under 5 minutes from a powerOff to a powerOn or a wake. */
export const scheduleConflictSchema = z.object({
  reason: z.enum(['same_time', 'too_soon']),
  other: scheduleSchema,
});
export type ScheduleConflict = z.infer<typeof scheduleConflictSchema>;

/** One rule, and every machine that has it. */
const scheduleGroupSchema = z.object({ rule: scheduleRuleSchema, machineIds: z.array(idSchema) });
export type ScheduleGroup = z.infer<typeof scheduleGroupSchema>;

/** A null `from` adds a rule, and a null `to` deletes one. */
const ruleChangeSchema = z.object({
  from: scheduleRuleSchema.nullable(),
  to: scheduleRuleSchema.nullable(),
});
export type RuleChange = z.infer<typeof ruleChangeSchema>;

/** A machine whose rules were left as they were. `rule_changed`: it no longer has the rule `from`. */
const skippedMachineSchema = z.object({
  machineId: idSchema,
  error: z.enum([
    'not_found',
    'unsupported',
    'too_many_schedules',
    'schedule_conflict',
    'rule_changed',
  ]),
  conflict: scheduleConflictSchema.optional(),
});
export type SkippedMachine = z.infer<typeof skippedMachineSchema>;

const nextSwitchSchema = z.object({
  mode: modeSchema,
  at: instantSchema,
  /** The rule that will do it. Null when it is the end of the machine's hold. */
  rule: scheduleRuleSchema.nullable(),
});
export type NextSwitch = z.infer<typeof nextSwitchSchema>;

const scheduleParams = idParams.extend({ scheduleId: idSchema });

export const scheduleApi = {
  list: {
    method: 'GET',
    path: '/machines/:id/schedules',
    summary: "List a machine's rules.",
    access: 'session',
    params: idParams,
    replies: { 200: listOf(scheduleSchema) },
  },
  save: {
    method: 'PUT',
    path: '/machines/:id/schedules/:scheduleId',
    summary: 'Add or edit a rule.',
    access: 'session',
    params: scheduleParams,
    body: scheduleRuleSchema,
    replies: { 200: scheduleSchema },
  },
  change: {
    method: 'PATCH',
    path: '/machines/:id/schedules/:scheduleId',
    summary: 'Change some of a rule. What is left out stays.',
    access: 'session',
    params: scheduleParams,
    body: scheduleRuleSchema.partial(),
    replies: { 200: scheduleSchema },
  },
  remove: {
    method: 'DELETE',
    path: '/machines/:id/schedules/:scheduleId',
    summary: 'Delete a rule.',
    access: 'session',
    params: scheduleParams,
    replies: { 204: noContent },
  },
  addToMany: {
    method: 'POST',
    path: '/schedules',
    summary: 'Add one rule to many machines. One that has this very rule already counts as added.',
    access: 'session',
    body: z.object({ machineIds: machineIdsSchema, rule: scheduleRuleSchema }),
    replies: { 200: z.object({ added: z.int(), skipped: z.array(skippedMachineSchema) }) },
  },
  listGroups: {
    method: 'GET',
    path: '/schedules',
    summary: "List the account's rules, each once, with the machines that have it.",
    access: 'session',
    replies: { 200: listOf(scheduleGroupSchema) },
  },
  replace: {
    method: 'POST',
    path: '/schedules/replace',
    summary: 'Replace a rule on many machines. With `pair`, each gets both changes or neither.',
    access: 'session',
    body: ruleChangeSchema.extend({
      machineIds: machineIdsSchema,
      pair: ruleChangeSchema.optional(),
    }),
    replies: { 200: z.object({ changed: z.int(), skipped: z.array(skippedMachineSchema) }) },
  },
  nextSwitch: {
    method: 'GET',
    path: '/machines/:id/next-switch',
    summary: 'Say what will next wake a machine or put it to sleep.',
    access: 'session',
    params: idParams,
    replies: { 200: z.object({ next: nextSwitchSchema.nullable() }) },
  },
} as const satisfies Record<string, Endpoint>;
