import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { idParams, idSchema, instantSchema, listOf, noContent, pageQuery } from './primitives';
import { problem } from './problems';
import { modeSchema, reportedPoolSchema } from './reports';
import { scheduleActionSchema } from './schedules';

export const alertTypeSchema = z.enum([
  'overTemp',
  'lowHashrate',
  'offline',
  'hardwareFault',
  'scheduleMissed',
  'unexpectedMode',
  'poolChanged',
  'poolTrouble',
  'rebooting',
]);
export type AlertKind = z.infer<typeof alertTypeSchema>;

/** An alert is stored as its type and parameters, and worded when it is read. */
export const alertCauseSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('overTemp'),
    params: z.object({ sensor: z.enum(['board', 'chip']), tempC: z.number(), limitC: z.number() }),
  }),
  z.object({
    type: z.literal('lowHashrate'),
    /** `percent` is null when the machine gives no expected hashrate and hashes nothing. */
    params: z.object({ percent: z.number().nullable(), minPercent: z.number() }),
  }),
  z.object({ type: z.literal('offline'), params: z.object({ minutes: z.number() }) }),
  z.object({ type: z.literal('hardwareFault'), params: z.object({ codes: z.array(z.string()) }) }),
  z.object({
    type: z.literal('scheduleMissed'),
    /** `time` is null for the change of mode at the end of a hold. */
    params: z.object({ action: scheduleActionSchema, time: z.string().nullable() }),
  }),
  z.object({
    type: z.literal('unexpectedMode'),
    params: z.object({ mode: modeSchema, putBackToSleep: z.boolean().optional() }),
  }),
  z.object({
    type: z.literal('poolChanged'),
    /** `spare`: the pool is in a slot, and not in use. `others` are further foreign slots. */
    params: z.object({
      url: z.string(),
      worker: z.string(),
      spare: z.boolean().optional(),
      others: z.array(reportedPoolSchema).optional(),
    }),
  }),
  z.object({
    type: z.literal('poolTrouble'),
    params: z.discriminatedUnion('reason', [
      z.object({ reason: z.literal('backup'), url: z.string() }),
      z.object({ reason: z.literal('rejected') }),
    ]),
  }),
  z.object({ type: z.literal('rebooting'), params: z.object({}) }),
]);
export type AlertCause = z.infer<typeof alertCauseSchema>;

export const severitySchema = z.enum(['warning', 'critical']);
export type Severity = z.infer<typeof severitySchema>;

export const severityOf: Record<AlertKind, Severity> = {
  overTemp: 'critical',
  hardwareFault: 'critical',
  poolChanged: 'critical',
  lowHashrate: 'warning',
  offline: 'warning',
  scheduleMissed: 'warning',
  unexpectedMode: 'warning',
  poolTrouble: 'warning',
  rebooting: 'warning',
};

/** An alert is active until it is acknowledged or cleared. */
export const alertSchema = z
  .object({
    id: idSchema,
    machineId: idSchema,
    machineName: z.string(),
    machineModel: z.string(),
    agentId: idSchema,
    severity: severitySchema,
    message: z.string(),
    createdAt: instantSchema,
    acknowledged: z.boolean(),
    clearedAt: instantSchema.nullable(),
  })
  .and(alertCauseSchema);
export type MachineAlert = z.infer<typeof alertSchema>;

export const alertTypesOf = (severity: Severity): AlertKind[] =>
  alertTypeSchema.options.filter((type) => severityOf[type] === severity);

/** `critical` is the part of `active` that cannot wait. */
export const alertViewSchema = z.enum(['all', 'active', 'critical']);
export type AlertView = z.infer<typeof alertViewSchema>;

const between = (min: number, max: number, onMismatch: { error: string }): z.ZodNumber =>
  z.number(onMismatch).min(min, onMismatch).max(max, onMismatch);

export const alertRulesSchema = z.object({
  maxTempC: between(30, 120, problem('max_temp_range')),
  minHashratePct: between(1, 100, problem('percent_range')),
  offlineMinutes: between(1, 1440, problem('offline_minutes_range')).int(
    problem('offline_minutes_range'),
  ),
  /** Hibernate and hold a machine that stays at its temperature limit. */
  heatGuard: z.boolean(),
  enabled: z.record(alertTypeSchema, z.boolean()),
});
export type AlertRules = z.infer<typeof alertRulesSchema>;

const alertRulesChangeSchema = alertRulesSchema
  .extend({ enabled: z.partialRecord(alertTypeSchema, z.boolean()) })
  .partial();
export type AlertRulesChange = z.infer<typeof alertRulesChangeSchema>;

const ownAlertRulesSchema = alertRulesSchema.extend({ userId: idSchema });

export const defaultAlertRules: AlertRules = {
  maxTempC: 85,
  minHashratePct: 80,
  offlineMinutes: 10,
  heatGuard: false,
  enabled: {
    overTemp: true,
    lowHashrate: true,
    offline: true,
    hardwareFault: true,
    scheduleMissed: true,
    unexpectedMode: true,
    poolChanged: true,
    poolTrouble: true,
    rebooting: true,
  },
};

/** The active alerts up to the newest one that the caller saw. Each other key narrows them. */
const alertSelectionSchema = z.object({
  upTo: instantSchema,
  type: alertTypeSchema.optional(),
  agentId: idSchema.optional(),
  ids: z.array(idSchema).optional(),
});
export type AlertSelection = z.infer<typeof alertSelectionSchema>;

export const alertApi = {
  list: {
    method: 'GET',
    path: '/alerts',
    summary: 'List alerts, newest first: all, the active ones, or the critical among those.',
    access: 'watch',
    query: pageQuery.extend({ show: alertViewSchema.optional() }),
    replies: { 200: listOf(alertSchema) },
  },
  acknowledge: {
    method: 'POST',
    path: '/alerts/:id/acknowledge',
    summary: 'Acknowledge an alert.',
    access: 'session',
    params: idParams,
    replies: { 204: noContent },
  },
  acknowledgeAll: {
    method: 'POST',
    path: '/alerts/acknowledge-all',
    summary: 'Acknowledge the active alerts that you saw: all, a type, a site, or a set.',
    access: 'session',
    body: alertSelectionSchema,
    replies: { 204: noContent },
  },
  readRules: {
    method: 'GET',
    path: '/alert-rules',
    summary: 'Read the thresholds and toggles.',
    access: 'session',
    replies: { 200: ownAlertRulesSchema },
  },
  saveRules: {
    method: 'PUT',
    path: '/alert-rules',
    summary:
      'Set the thresholds and toggles. What is left out keeps its value. Switching poolChanged off needs a recent password.',
    access: 'session',
    body: alertRulesChangeSchema,
    replies: { 200: ownAlertRulesSchema },
  },
} as const satisfies Record<string, Endpoint>;
