import { z } from 'zod';
import { instantSchema } from './primitives';
import { problem } from './problems';

/** From the weakest to the strongest. `restored`: it was asleep when a backup was restored. */
export const holdReasonSchema = z.enum(['manual', 'restored', 'fault', 'heat', 'repair']);
export type HoldReason = z.infer<typeof holdReasonSchema>;

/** Why a machine is kept asleep. Only a manual hold can have an end. */
export const holdSchema = z.object({ reason: holdReasonSchema, until: instantSchema.nullable() });
export type Hold = z.infer<typeof holdSchema>;

/** The holds that can be asked for. */
export const holdRequestSchema = z
  .object({
    reason: holdReasonSchema.extract(['manual', 'repair']),
    until: instantSchema.nullable().default(null),
  })
  .refine(({ reason, until }) => reason === 'manual' || until === null, {
    ...problem('repair_has_no_end'),
    path: ['until'],
  });
export type HoldRequest = z.infer<typeof holdRequestSchema>;

export interface RunRequest {
  isSelection: boolean;
  isScript?: boolean;
  includeHeld?: boolean;
  endHold?: boolean;
}

/** Whether this Run may wake a machine with this hold. If not, it is refused as `held`. */
export function mayWakeHeld(reason: HoldReason, run: RunRequest): boolean {
  if (run.isScript && reason !== 'manual') return false;
  switch (reason) {
    case 'manual':
    case 'restored':
      return !run.isSelection || !!run.includeHeld;
    case 'fault':
    case 'heat':
      return !!run.endHold;
    case 'repair':
      return !run.isSelection;
  }
}
