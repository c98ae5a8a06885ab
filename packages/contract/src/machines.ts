import { z } from 'zod';
import { agentNameSchema, agentSchema } from './agents';
import { alertTypeSchema } from './alerts';
import type { Endpoint } from './endpoint';
import { holdRequestSchema, holdSchema } from './holds';
import { limits } from './limits';
import { commandTypeSchema } from './orders';
import { powerSumSchema } from './power';
import {
  crockfordCode,
  idParams,
  idSchema,
  instantSchema,
  lineSchema,
  listOf,
  noContent,
  pageQuery,
  serialSchema,
} from './primitives';
import { problem } from './problems';
import { modeSchema, reportedPoolSchema, reportSchema } from './reports';
import { SECOND } from './time';

export const BIND_TIMEOUT_MS = 120 * SECOND;
export const CLAIM_CODE_LENGTH = 12;

export const claimCodeSchema = crockfordCode(CLAIM_CODE_LENGTH, problem('claim_code_invalid'));

export const machineNameSchema = lineSchema
  .min(limits.machineName.min, problem('name_length'))
  .max(limits.machineName.max, problem('name_length'));

export const machineStatusSchema = z.enum(['online', 'offline', 'faulty']);
export type MachineStatus = z.infer<typeof machineStatusSchema>;

/** Why a machine offers fewer commands than its model could. */
export const limitationSchema = z.enum([
  'watch_only_firmware',
  'no_identity',
  'wrong_password',
  'write_api_off',
  'one_time_codes',
  'agent_folder_unwritable',
  'web_server_down',
  'api_port_down',
]);
export type Limitation = z.infer<typeof limitationSchema>;

export const machineSchema = z.object({
  id: idSchema,
  userId: idSchema,
  agentId: idSchema.nullable(),
  serial: z.string(),
  name: z.string(),
  model: z.string(),
  firmware: z.string().nullable(),
  /** On its own network, where its agent last found it. */
  address: z.string().nullable(),
  bindState: z.enum(['pending', 'bound', 'failed']),
  /** `not_listed`: the code was right, and the agent (`agentId`) has other machines to offer. */
  bindError: z.enum(['timeout', 'not_listed', 'already_bound']).nullable(),
  status: machineStatusSchema,
  mode: modeSchema,
  hold: holdSchema.nullable(),
  lastSeenAt: instantSchema.nullable(),
  activePoolProfileId: idSchema.nullable(),
  /** When the indicator light goes off, if it was switched on. */
  locateUntil: instantSchema.nullable(),
  capabilities: z.array(commandTypeSchema),
  /** Which of restart and setPools leave it asleep. */
  whileHibernating: z.array(commandTypeSchema),
  poolSlots: z.int(),
  limitation: limitationSchema.nullable(),
  /** What its owner gave for its model. It counts while the machine hashes and reports no watts. */
  ratedPowerW: z.int().nullable(),
  /** The types of its uncleared alerts, acknowledged or not. Left out when it has none. */
  openAlerts: z.array(alertTypeSchema).optional(),
  /** Its slots by priority, if it has reported them. */
  pools: z.array(reportedPoolSchema).optional(),
  /** A pool in use, or else in a slot, that is not among `trustedPools`. The two come together. */
  foreignPool: reportedPoolSchema.optional(),
  trustedPools: z.array(reportedPoolSchema).optional(),
  /** Its last report, however old. For an offline machine these are not current figures. */
  latest: reportSchema.nullable(),
});
export type Machine = z.infer<typeof machineSchema>;

/** The four counts add up to the fleet. The figures leave offline machines out. */
export const totalsSchema = z.object({
  online: z.int(),
  offline: z.int(),
  faulty: z.int(),
  hibernating: z.int(),
  hashrateThs: z.number().nullable(),
  avgTempC: z.number().nullable(),
  ...powerSumSchema.shape,
  activeAlertCount: z.int(),
});
export type Totals = z.infer<typeof totalsSchema>;

export const fleetPageSchema = listOf(machineSchema).extend({
  /** Of the whole fleet, on the first page only. */
  totals: totalsSchema.optional(),
  /** So that a phone with a wrong clock still tells the age of a reading. */
  serverTime: instantSchema,
});
export type FleetPage = z.infer<typeof fleetPageSchema>;

export const machineApi = {
  list: {
    method: 'GET',
    path: '/machines',
    summary:
      "List the bound machines, up to 5,000 a page. The first page has the whole fleet's totals.",
    access: 'watch',
    query: pageQuery,
    replies: { 200: fleetPageSchema },
  },
  read: {
    method: 'GET',
    path: '/machines/:id',
    summary: 'Read a machine, also while its binding is pending or after it failed.',
    access: 'watch',
    params: idParams,
    replies: { 200: machineSchema },
  },
  bind: {
    method: 'POST',
    path: '/machines/bind',
    summary: 'Bind a machine. One that an agent of yours lists needs no claim code.',
    access: 'session',
    body: z.object({
      serial: serialSchema,
      claimCode: claimCodeSchema.optional(),
      /** For the agent that the code claims. */
      agentName: agentNameSchema.optional(),
    }),
    replies: { 202: machineSchema },
  },
  rename: {
    method: 'PATCH',
    path: '/machines/:id',
    summary: 'Rename a machine.',
    access: 'session',
    params: idParams,
    body: z.object({ name: machineNameSchema }),
    replies: { 200: machineSchema },
  },
  setHold: {
    method: 'PUT',
    path: '/machines/:id/hold',
    summary: 'Hibernate a machine and keep it asleep, or mark it as in repair.',
    access: 'switch',
    params: idParams,
    body: holdRequestSchema,
    replies: { 200: machineSchema },
  },
  endHold: {
    method: 'DELETE',
    path: '/machines/:id/hold',
    summary: "End a machine's hold or repair. This wakes nothing.",
    access: 'switch',
    params: idParams,
    replies: { 200: machineSchema },
  },
  unbind: {
    method: 'DELETE',
    path: '/machines/:id',
    summary: 'Unbind a machine and drop its history. The machine stays as it is.',
    access: 'stepUp',
    params: idParams,
    replies: { 204: noContent },
  },
  listAgents: {
    method: 'GET',
    path: '/agents',
    summary: 'List your agents with their link state and the machines that they offer.',
    access: 'watch',
    replies: { 200: listOf(agentSchema) },
  },
  renameAgent: {
    method: 'PATCH',
    path: '/agents/:id',
    summary: 'Rename an agent.',
    access: 'session',
    params: idParams,
    body: z.object({ name: agentNameSchema }),
    replies: { 200: agentSchema },
  },
  bindAll: {
    method: 'POST',
    path: '/agents/:id/bind-all',
    summary: "Bind the rest of an agent's machines.",
    access: 'session',
    params: idParams,
    replies: { 200: z.object({ bound: z.int() }) },
  },
  moveToAgent: {
    method: 'POST',
    path: '/agents/replace',
    summary: 'Claim a new agent and move to it those of your machines that it lists.',
    access: 'stepUp',
    body: z.object({ claimCode: claimCodeSchema }),
    replies: { 200: z.object({ agentId: idSchema, moved: z.int() }) },
  },
} as const satisfies Record<string, Endpoint>;
