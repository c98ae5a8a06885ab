import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { limits } from './limits';
import { lineSchema, noContent } from './primitives';
import { problem } from './problems';
import type { Report } from './reports';

type PowerReading = Pick<Report, 'mode' | 'hashrateThs' | 'powerW'>;

interface PoweredMachine {
  status: 'online' | 'offline' | 'faulty';
  ratedPowerW: number | null;
  latest: PowerReading | null;
}

/** What a set of machines draws. */
export const powerSumSchema = z.object({
  /** Measured watts only. Null when no machine reports any. */
  powerW: z.number().nullable(),
  /** The rated watts of the hashing machines that report none. */
  estimatedPowerW: z.number(),
  /** Running machines that are in neither figure, so that the true sum is higher. */
  unknownPowerCount: z.int(),
});
export type PowerSum = z.infer<typeof powerSumSchema>;

export const isHashing = ({ mode, hashrateThs }: Omit<PowerReading, 'powerW'>): boolean =>
  mode === 'running' && (hashrateThs ?? 0) > 0;

/** A sleeping machine draws next to nothing, so no sum lacks it. */
export const lacksWatts = ({ mode, powerW }: PowerReading): boolean =>
  mode === 'running' && powerW === null;

/** Offline machines are left out. */
export function powerOf(machines: Iterable<PoweredMachine>): PowerSum {
  const sum: PowerSum = { powerW: null, estimatedPowerW: 0, unknownPowerCount: 0 };
  for (const { status, latest, ratedPowerW } of machines) {
    if (status === 'offline' || !latest) continue;
    if (latest.powerW !== null) sum.powerW = (sum.powerW ?? 0) + latest.powerW;
    else if (ratedPowerW && isHashing(latest)) sum.estimatedPowerW += ratedPowerW;
    else if (lacksWatts(latest)) sum.unknownPowerCount += 1;
  }
  return sum;
}

/** Measured and estimated watts together. Null when there are neither. */
export function totalWatts({ powerW, estimatedPowerW }: PowerSum): number | null {
  return estimatedPowerW > 0 ? (powerW ?? 0) + estimatedPowerW : powerW;
}

const wattsProblem = problem('rated_power_range');

export const ratedPowerSchema = z.object({
  model: lineSchema,
  watts: z
    .int(wattsProblem)
    .min(limits.ratedPowerW.min, wattsProblem)
    .max(limits.ratedPowerW.max, wattsProblem)
    .nullable(),
});

export const ratedPowerApi = {
  save: {
    method: 'PUT',
    path: '/rated-power',
    summary: "Give the rated watts of one of your machines' models, or remove them with null.",
    access: 'session',
    body: ratedPowerSchema,
    replies: { 204: noContent },
  },
} as const satisfies Record<string, Endpoint>;
