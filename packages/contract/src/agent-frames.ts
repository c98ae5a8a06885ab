import { z } from 'zod';
import { ownTroubleSchema } from './agents';
import { limits } from './limits';
import { marksSchema } from './machine-marks';
import { claimCodeSchema, limitationSchema, machineNameSchema } from './machines';
import { commandTypeSchema } from './orders';
import { idSchema, instantSchema, lineSchema, serialSchema } from './primitives';
import { modeSchema } from './reports';
import { SECOND } from './time';

export const AGENT_PROTOCOL = 1;

/** The server closes a link with this code when an older copy of the agent is connected. */
export const COPIED_AGENT_CLOSE_CODE = 4409;

/** An agent starts only on a `proceed` that arrives this soon after its first ack. */
export const PROCEED_WINDOW_MS = 10 * SECOND;
/** A write that has not begun this long after the `proceed` is abandoned. */
export const START_WINDOW_MS = 30 * SECOND;

export const listedMachineSchema = z.object({
  serial: serialSchema,
  model: lineSchema.max(80),
  capabilities: z.array(commandTypeSchema).max(8),
  name: machineNameSchema.optional(),
  firmware: lineSchema.max(80).optional(),
  address: lineSchema.max(255).optional(),
  /** Which of restart and setPools leave it asleep. By default neither. */
  whileHibernating: z.array(commandTypeSchema).max(8).optional(),
  /** By default 3. */
  poolSlots: z.int().min(0).max(64).optional(),
  limitation: limitationSchema.optional(),
  marks: marksSchema.optional(),
});
export type ListedMachine = z.infer<typeof listedMachineSchema>;

/** What a driver must remember about a machine, such as its power profile before sleep. */
const driverNotesSchema = z
  .record(lineSchema.max(40), lineSchema.max(200))
  .refine((notes) => Object.keys(notes).length <= 16, 'At most 16 notes');
export type DriverNotes = z.infer<typeof driverNotesSchema>;

/** A bound machine as the server knows it, for an agent that may be new to it. */
const rememberedMachineSchema = listedMachineSchema.extend({
  notes: driverNotesSchema.optional(),
  /** Its light was switched on, and is to go off in this long. */
  lightOffInMs: z.number().min(0).optional(),
});
export type RememberedMachine = z.infer<typeof rememberedMachineSchema>;

export const agentFrameSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    protocol: z.literal(AGENT_PROTOCOL),
    version: lineSchema.max(40).optional().catch(undefined),
    /** Made up at each start, so that the server can tell two copies of one agent apart. */
    processId: lineSchema.max(64).optional(),
    trouble: ownTroubleSchema.optional().catch(undefined),
    claimCode: claimCodeSchema.optional(),
    /** Checked one by one with `listedMachineSchema`, so that a bad one does not cost the others. */
    machines: z.array(z.unknown()).max(limits.machinesPerAgent),
    /** The list is too long for one frame, and goes on in the next hello. */
    more: z.boolean().optional(),
  }),
  z.object({
    type: z.literal('reports'),
    seq: z.int().min(0),
    /** Checked one by one with `reportSchema`, so that a bad one does not cost the others. */
    reports: z.array(z.unknown()).max(limits.reportsPerFrame),
    sentAt: instantSchema.optional(),
    backfill: z.boolean().optional(),
  }),
  z.object({ type: z.literal('notes'), serial: serialSchema, notes: driverNotesSchema }),
  z.object({ type: z.literal('ack'), id: idSchema }),
  z.object({
    type: z.literal('result'),
    id: idSchema,
    ok: z.boolean(),
    error: lineSchema.max(200).optional(),
  }),
]);
export type AgentFrame = z.infer<typeof agentFrameSchema>;
export type AgentFrameOf<T extends AgentFrame['type']> = Extract<AgentFrame, { type: T }>;

const poolSlotSchema = z.object({ url: z.string(), worker: z.string(), password: z.string() });
export type PoolSlot = z.infer<typeof poolSlotSchema>;

/** The payload of `proceed`, by the type that the `command` frame named. */
export const proceedPayloadSchemas = {
  setMode: z.object({ mode: modeSchema }),
  locate: z.object({ on: z.boolean() }),
  restart: z.object({}),
  setPools: z.object({ pools: z.array(poolSlotSchema).min(1).max(limits.poolsPerProfile) }),
};

export const serverFrameSchema = z.discriminatedUnion('type', [
  // First on a link whose hello has a `processId`. `handovers` counts the changes of process.
  z.object({ type: z.literal('welcome'), handovers: z.int() }),
  // On such a link, before the `bound` or `boundChange` that names these machines.
  z.object({ type: z.literal('remembered'), machines: z.array(rememberedMachineSchema) }),
  // `claimed`: an account owns this agent, so its claim code no longer counts.
  z.object({ type: z.literal('bound'), serials: z.array(z.string()), claimed: z.boolean() }),
  z.object({
    type: z.literal('boundChange'),
    added: z.array(z.string()),
    removed: z.array(z.string()),
    claimed: z.boolean(),
  }),
  z.object({ type: z.literal('stored'), seq: z.int() }),
  // Not stored. Keep the reports, and send them later as backfill.
  z.object({ type: z.literal('busy'), seq: z.int() }),
  z.object({
    type: z.literal('command'),
    id: idSchema,
    serial: z.string(),
    commandType: commandTypeSchema,
  }),
  z.object({ type: z.literal('proceed'), id: idSchema, payload: z.unknown() }),
  z.object({ type: z.literal('drop'), id: idSchema }),
  z.object({ type: z.literal('ask'), id: idSchema }),
  // A frame, or a report in it, broke the protocol and was ignored.
  z.object({ type: z.literal('error'), message: z.string() }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;
