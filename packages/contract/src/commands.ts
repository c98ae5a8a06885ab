import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { holdRequestSchema, holdSchema } from './holds';
import { limits } from './limits';
import { orderSchema, setsMode } from './orders';
import { idParams, idSchema, instantSchema, listOf, pageQuery } from './primitives';
import { problem } from './problems';
import { MINUTE, SECOND } from './time';

export const LOCATE_SECONDS = 300;
export const ACK_WINDOW_MS = 60 * SECOND;
/** How late unattended work may be: after an outage of the machine, or of the server. */
export const GRACE_MS = 10 * MINUTE;

export const pendingStates = ['queued', 'sent', 'acked'] as const;
export const commandStateSchema = z.enum([...pendingStates, 'done', 'failed', 'expired']);
export type CommandState = z.infer<typeof commandStateSchema>;

export const isPendingState = (state: string): boolean =>
  pendingStates.some((pending) => pending === state);

/**
 * Who or what asked. `hold`: a hold put the machine back to sleep, or came to its end.
 * `reboot`: the machine forgot its sleep in a reboot, and was put back.
 */
const commandSourceSchema = z.enum(['user', 'script', 'schedule', 'hold', 'heatGuard', 'reboot']);
export type CommandSource = z.infer<typeof commandSourceSchema>;

/** What a queued command waits for: its wave, an offline machine, or an earlier command. */
const waitingForSchema = z.enum(['wave', 'machine', 'turn']).nullable();

/** Why a command failed, expired or was left out. Other firmware may send text of its own. */
export const commandErrors = [
  // From the server.
  'cancelled',
  'no_ack',
  'machine_offline',
  'command_pending',
  'not_found',
  'held',
  'not_needed',
  // From either side.
  'unsupported',
  'machine_hibernating',
  'too_many_pools',
  'worker_too_long',
  'worker_has_braces',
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
    waitingFor: waitingForSchema,
    error: z.string().nullable(),
    source: commandSourceSchema,
    /** The label of the device or script that asked. */
    requestedBy: z.string().nullable(),
    batchId: idSchema.nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .and(orderSchema);
export type Command = z.infer<typeof commandSchema>;

const batchSummarySchema = z
  .object({
    id: idSchema,
    createdAt: instantSchema,
    total: z.int(),
    pending: z.int(),
    source: commandSourceSchema,
    requestedBy: z.string().nullable(),
    /** The hold that a hibernate asked for. */
    hold: holdSchema.nullable(),
    /** The hibernate batch that this one restores. */
    restores: idSchema.nullable(),
    /** The latest batch that restored this one. */
    restoredBy: idSchema.nullable(),
  })
  .and(orderSchema);
export type BatchSummary = z.infer<typeof batchSummarySchema>;

const batchResultSchema = z.object({
  machineId: idSchema,
  /** `skipped`: no command was made, and `error` says why. */
  state: z.enum([...commandStateSchema.options, 'skipped']),
  waitingFor: waitingForSchema,
  error: z.string().nullable(),
});
export type BatchResult = z.infer<typeof batchResultSchema>;

/** One order for many machines, with a result for every one that was named. */
export const batchSchema = batchSummarySchema.and(
  z.object({
    results: z.array(batchResultSchema),
    /** Of a hibernate: what the machines that it has put to sleep were drawing. */
    shed: z
      .object({
        /** Measured watts. Null when no machine gave any. */
        powerW: z.number().nullable(),
        /** The rated watts of the machines that gave none. */
        estimatedPowerW: z.number().nullable(),
        /** How many machines are in neither sum. */
        unknownPowerCount: z.int(),
      })
      .nullable(),
  }),
);
export type Batch = z.infer<typeof batchSchema>;

export const machineIdsSchema = z.array(idSchema).min(1).max(limits.machinesPerAccount);

const wholeNumber = (max: number, onMismatch: { error: string }): z.ZodInt =>
  z.int(onMismatch).min(1, onMismatch).max(max, onMismatch);

export const waveSettingsSchema = z.object({
  size: wholeNumber(5000, problem('wave_size_range')),
  intervalS: wholeNumber(600, problem('wave_interval_range')),
  /** Whether each site has waves of its own, or the whole account shares them. */
  perAgent: z.boolean(),
});
export type WaveSettings = z.infer<typeof waveSettingsSchema>;
export const defaultWaveSettings: WaveSettings = { size: 20, intervalS: 10, perAgent: false };

/** With a Run: ends a fault or heat hold. A script cannot send it. */
const endHold = z.boolean().optional();

const commandRequestSchema = z.object({ id: idSchema, endHold }).and(orderSchema);
export type CommandRequest = z.infer<typeof commandRequestSchema>;

const batchRequestSchema = z
  .object({
    id: idSchema,
    machineIds: machineIdsSchema,
    hold: holdRequestSchema.nullish(),
    /** With a Run: also wakes the machines that have a manual hold. */
    includeHeld: z.boolean().optional(),
    endHold,
  })
  .and(orderSchema)
  .refine((batch) => !batch.hold || setsMode(batch, 'hibernating'), {
    ...problem('hold_needs_hibernate'),
    path: ['hold'],
  });
export type BatchRequest = z.infer<typeof batchRequestSchema>;

const commandParams = idParams.extend({ commandId: idSchema });

export const commandApi = {
  send: {
    method: 'POST',
    path: '/machines/:id/commands',
    summary: 'Send a command. The same id again returns the same command.',
    access: 'switch',
    params: idParams,
    body: commandRequestSchema,
    replies: { 202: commandSchema },
  },
  list: {
    method: 'GET',
    path: '/machines/:id/commands',
    summary: "A machine's commands, newest first.",
    access: 'watch',
    params: idParams,
    query: pageQuery,
    replies: { 200: listOf(commandSchema) },
  },
  read: {
    method: 'GET',
    path: '/machines/:id/commands/:commandId',
    summary: 'Read a command.',
    access: 'watch',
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
    access: 'switch',
    body: batchRequestSchema,
    replies: { 202: batchSchema },
  },
  listBatches: {
    method: 'GET',
    path: '/batches',
    summary: 'List batches, newest first.',
    access: 'watch',
    query: pageQuery,
    replies: { 200: listOf(batchSummarySchema) },
  },
  readBatch: {
    method: 'GET',
    path: '/batches/:id',
    summary: 'Read a batch with its result for each machine.',
    access: 'watch',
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
  restoreBatch: {
    method: 'POST',
    path: '/batches/:id/restore',
    summary: 'Undo a hibernate batch: each machine takes the mode that it would have without it.',
    access: 'switch',
    params: idParams,
    body: z.object({ id: idSchema }),
    replies: { 202: batchSchema },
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
    summary: 'Set how many machines start together, and how often. What is left out stays.',
    access: 'session',
    body: waveSettingsSchema.partial(),
    replies: { 200: waveSettingsSchema },
  },
} as const satisfies Record<string, Endpoint>;
