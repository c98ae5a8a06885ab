import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { limits } from './limits';
import { idParams, idSchema, instantSchema, listOf, pageQuery } from './primitives';
import { problem } from './problems';
import { modeSchema } from './reports';
import { MINUTE, SECOND } from './time';

export const LOCATE_SECONDS = 300;
export const ACK_WINDOW_MS = 60 * SECOND;
/** How late unattended work may be: after an outage of the machine, or of the server. */
export const GRACE_MS = 10 * MINUTE;

export const commandTypeSchema = z.enum(['setMode', 'locate', 'restart', 'setPools']);
export type CommandType = z.infer<typeof commandTypeSchema>;

/** What a command asks for. */
export const orderSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setMode'), payload: z.object({ mode: modeSchema }) }),
  z.object({ type: z.literal('locate'), payload: z.object({ on: z.boolean() }) }),
  z.object({ type: z.literal('restart'), payload: z.object({}) }),
  z.object({ type: z.literal('setPools'), payload: z.object({ profileId: idSchema }) }),
]);
export type Order = z.infer<typeof orderSchema>;

/** Whether it adds load to a site, and so goes in waves when many machines get it. */
export function goesInWaves(order: Order): boolean {
  return order.type === 'setMode' ? order.payload.mode === 'running' : order.type !== 'locate';
}

export const commandStateSchema = z.enum(['queued', 'sent', 'acked', 'done', 'failed', 'expired']);
export type CommandState = z.infer<typeof commandStateSchema>;

export function isPendingState(state: string): boolean {
  return state === 'queued' || state === 'sent' || state === 'acked';
}

/** Why a command failed, expired or was left out. Other firmware may send text of its own. */
export const commandErrors = [
  // From the server.
  'cancelled',
  'no_ack',
  'machine_offline',
  'command_pending',
  'not_found',
  // From either side.
  'unsupported',
  'machine_hibernating',
  'too_many_pools',
  'not_started',
  'unconfirmed',
  // From the agent.
  'unreachable',
  'wrong_machine',
  'wrong_password',
  'write_api_off',
  'not_ready',
  'pool_field_rejected',
  'refused',
  'not_applied',
] as const;
export type CommandError = (typeof commandErrors)[number];

export const commandSchema = z
  .object({
    id: idSchema,
    machineId: idSchema,
    state: commandStateSchema,
    /** What a queued command waits for: its wave, an offline machine, or an earlier command. */
    waitingFor: z.enum(['wave', 'machine', 'turn']).nullable(),
    error: z.string().nullable(),
    source: z.enum(['user', 'schedule']),
    /** The label of the device that asked. */
    requestedBy: z.string().nullable(),
    batchId: idSchema.nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .and(orderSchema);
export type Command = z.infer<typeof commandSchema>;

const batchSummarySchema = z
  .object({ id: idSchema, createdAt: instantSchema, total: z.int(), pending: z.int() })
  .and(orderSchema);
export type BatchSummary = z.infer<typeof batchSummarySchema>;

const batchResultSchema = z.object({
  machineId: idSchema,
  /** `skipped`: no command was made, and `error` says why. */
  state: z.enum([...commandStateSchema.options, 'skipped']),
  waitingFor: z.enum(['wave', 'machine', 'turn']).nullable(),
  error: z.string().nullable(),
});
export type BatchResult = z.infer<typeof batchResultSchema>;

/** One order for many machines, with a result for every one that was named. */
export const batchSchema = batchSummarySchema.and(
  z.object({ results: z.array(batchResultSchema) }),
);
export type Batch = z.infer<typeof batchSchema>;

export const machineIdsSchema = z.array(idSchema).min(1).max(limits.machinesPerAccount);

const wholeNumber = (max: number, onMismatch: { error: string }): z.ZodInt =>
  z.int(onMismatch).min(1, onMismatch).max(max, onMismatch);

export const waveSettingsSchema = z.object({
  size: wholeNumber(5000, problem('wave_size_range')),
  intervalS: wholeNumber(600, problem('wave_interval_range')),
});
export type WaveSettings = z.infer<typeof waveSettingsSchema>;
export const defaultWaveSettings: WaveSettings = { size: 20, intervalS: 10 };

const commandParams = idParams.extend({ commandId: idSchema });

export const commandApi = {
  send: {
    method: 'POST',
    path: '/machines/:id/commands',
    summary: 'Send a command. The same id again returns the same command.',
    access: 'session',
    params: idParams,
    body: z.object({ id: idSchema }).and(orderSchema),
    replies: { 202: commandSchema },
  },
  list: {
    method: 'GET',
    path: '/machines/:id/commands',
    summary: "A machine's commands, newest first.",
    access: 'session',
    params: idParams,
    query: pageQuery,
    replies: { 200: listOf(commandSchema) },
  },
  read: {
    method: 'GET',
    path: '/machines/:id/commands/:commandId',
    summary: 'Read a command.',
    access: 'session',
    params: commandParams,
    replies: { 200: commandSchema },
  },
  cancel: {
    method: 'POST',
    path: '/machines/:id/commands/:commandId/cancel',
    summary: 'Cancel a command that is not yet acked.',
    access: 'session',
    params: commandParams,
    replies: { 200: commandSchema },
  },
  sendBatch: {
    method: 'POST',
    path: '/batches',
    summary: 'Send one order to many machines. The same id again returns the same batch.',
    access: 'session',
    body: z.object({ id: idSchema, machineIds: machineIdsSchema }).and(orderSchema),
    replies: { 202: batchSchema },
  },
  listBatches: {
    method: 'GET',
    path: '/batches',
    summary: 'List batches, newest first.',
    access: 'session',
    query: pageQuery,
    replies: { 200: listOf(batchSummarySchema) },
  },
  readBatch: {
    method: 'GET',
    path: '/batches/:id',
    summary: 'Read a batch with its result for each machine.',
    access: 'session',
    params: idParams,
    replies: { 200: batchSchema },
  },
  stopBatch: {
    method: 'POST',
    path: '/batches/:id/stop',
    summary: "Cancel the batch's commands that are not yet acked.",
    access: 'session',
    params: idParams,
    replies: { 200: batchSchema },
  },
  readWaves: {
    method: 'GET',
    path: '/wave-settings',
    summary: 'Read how many machines start together, and how often.',
    access: 'session',
    replies: { 200: waveSettingsSchema },
  },
  saveWaves: {
    method: 'PUT',
    path: '/wave-settings',
    summary: 'Set how many machines start together, and how often.',
    access: 'session',
    body: waveSettingsSchema,
    replies: { 200: waveSettingsSchema },
  },
} as const satisfies Record<string, Endpoint>;
