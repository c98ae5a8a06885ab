import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { powerSumSchema } from './power';
import { idParams, idSchema, instantSchema } from './primitives';

export const historyRangeSchema = z.enum(['24h', '7d', '30d']);
export type HistoryRange = z.infer<typeof historyRangeSchema>;

/** It stands for the time until the next point. Hashrate and power are means over that time. */
export const historyPointSchema = z.object({
  ts: instantSchema,
  hashrateThs: z.number().nullable(),
  /** A machine's highest reading on the sensor that was nearest its limit, or a fleet's average. */
  tempC: z.number().nullable(),
  /** The highest readings of a machine. A fleet has none. */
  boardTempC: z.number().nullish(),
  chipTempC: z.number().nullish(),
  ...powerSumSchema.shape,
});
export type HistoryPoint = z.infer<typeof historyPointSchema>;

export const historySchema = z.object({
  from: instantSchema,
  to: instantSchema,
  /** Oldest first. A point whose hashrate, temperature and power are null marks a gap. */
  points: z.array(historyPointSchema),
  /** Over the time outside the gaps. */
  meanHashrateThs: z.number().nullable(),
  /** From measured watts only. */
  energyKwh: z.number().nullable(),
  /** From rated watts, for the time that machines hashed and reported none. */
  estimatedEnergyKwh: z.number(),
  /** Some machine ran whose draw is in neither figure. */
  isEnergyIncomplete: z.boolean(),
  /** Of the machines' time since they were bound. `idle` is running with no hashrate. They add up to 1. */
  timeShares: z
    .object({ hashing: z.number(), idle: z.number(), asleep: z.number(), unseen: z.number() })
    .nullable(),
});
export type ReadingHistory = z.infer<typeof historySchema>;

const rangeQuery = z.object({ range: historyRangeSchema.default('24h') });

export const historyApi = {
  machine: {
    method: 'GET',
    path: '/machines/:id/history',
    summary: "A machine's last 24 hours, 7 days or 30 days.",
    access: 'watch',
    params: idParams,
    query: rangeQuery,
    replies: { 200: historySchema },
  },
  fleet: {
    method: 'GET',
    path: '/fleet/history',
    summary:
      'The total hashrate and power and the average temperature of the fleet, or of one site.',
    access: 'watch',
    query: rangeQuery.extend({ agentId: idSchema.optional() }),
    replies: { 200: historySchema },
  },
} as const satisfies Record<string, Endpoint>;
