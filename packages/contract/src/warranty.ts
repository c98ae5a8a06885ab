import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { instantSchema, serialSchema } from './primitives';

export const warrantyRecordSchema = z.object({
  serial: z.string(),
  model: z.string().nullable(),
  shipDate: z.iso.date().nullable(),
  warrantyEnd: z.iso.date().nullable(),
  /** By the date in UTC. The app works it out again by its reader's date. */
  status: z.enum(['active', 'expired', 'unknown']),
  fetchedAt: instantSchema,
  /** The source could not be reached, so this is what it said at `fetchedAt`. */
  stale: z.boolean(),
});
export type WarrantyRecord = z.infer<typeof warrantyRecordSchema>;

/** A warranty holds through its last day. Both dates are YYYY-MM-DD. */
export function warrantyStatusOn(
  day: string,
  warrantyEnd: string | null,
): WarrantyRecord['status'] {
  if (warrantyEnd === null) return 'unknown';
  return day <= warrantyEnd ? 'active' : 'expired';
}

export const warrantyApi = {
  lookUp: {
    method: 'GET',
    path: '/warranty/:serial',
    summary: 'Look up a warranty. A serial with no record has the status unknown.',
    access: 'session',
    params: z.object({ serial: serialSchema }),
    replies: { 200: warrantyRecordSchema },
  },
} as const satisfies Record<string, Endpoint>;
