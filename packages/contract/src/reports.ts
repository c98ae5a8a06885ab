import { z } from 'zod';
import { limits } from './limits';
import { instantSchema, lineSchema, serialPattern } from './primitives';
import { SECOND } from './time';

export const REPORT_INTERVAL_MS = 15 * SECOND;

export const modeSchema = z.enum(['running', 'hibernating']);
export type Mode = z.infer<typeof modeSchema>;

// Wide enough for any firmware's noise, narrow enough that sums cannot overflow.
const reading = z.number().min(-1e6).max(1e9);
const readings = z.array(reading).max(limits.readingsPerList);

/** Where a machine's earnings go. */
export const reportedPoolSchema = z.object({
  url: lineSchema.max(400),
  worker: lineSchema.max(200),
});
export type ReportedPool = z.infer<typeof reportedPoolSchema>;

const boardSchema = z.object({
  /** The machine's own number for it, so a dead board keeps its place. */
  number: z.int().min(0).max(255),
  hashrateThs: reading.nullable(),
  tempC: reading.nullable(),
  chipTempC: reading.nullable(),
});
export type Board = z.infer<typeof boardSchema>;

/** An unknown reading is null, never 0. */
export const reportSchema = z.object({
  serial: z.string().regex(serialPattern),
  ts: instantSchema,
  hashrateThs: reading.nullable(),
  expectedHashrateThs: reading.nullable(),
  /** One for each board. */
  tempsC: readings,
  fanRpm: readings,
  powerW: reading.nullable(),
  uptimeS: z.number().min(0).max(2e9).nullable(),
  mode: modeSchema,
  /** Current faults only. */
  errorCodes: z.array(lineSchema.min(1).max(120)).max(limits.readingsPerList),
  chipTempsC: readings.optional(),
  /** Replaces the user's threshold for `chipTempsC`. */
  chipLimitC: reading.nullish(),
  boards: z.array(boardSchema).max(limits.readingsPerList).optional(),
  /** The one in use. */
  pool: reportedPoolSchema.nullish(),
  /** Every slot that is not empty, by priority. Left out, they are as last reported. */
  pools: z.array(reportedPoolSchema).max(limits.readingsPerList).optional(),
  /** Counted since mining began. */
  sharesAccepted: z.number().min(0).nullish(),
  sharesRejected: z.number().min(0).nullish(),
  /** The firmware says that it is starting or tuning. */
  starting: z.boolean().optional(),
});
export type Report = z.infer<typeof reportSchema>;

/** The agent adds this code when firmware repeats one hashrate and gets no share accepted. */
export const FROZEN_FIRMWARE_CODE = 'firmware_frozen';

export type PartFault = 'board_dead' | 'fan_stopped' | 'sensor_failed';

/** The agent's code for a broken part, with the number of its board or fan. */
export const partFaultCode = (fault: PartFault, number?: number): string =>
  number === undefined ? fault : `${fault}:${number}`;
