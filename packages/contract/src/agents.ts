import { z } from 'zod';
import { limits } from './limits';
import { idSchema, instantSchema, lineSchema } from './primitives';
import { problem } from './problems';

export const agentNameSchema = lineSchema
  .min(limits.machineName.min, problem('name_length'))
  .max(limits.machineName.max, problem('name_length'));

/** What an agent can find wrong with itself. */
export const ownTroubleSchema = z.enum(['folder_unwritable', 'journal_damaged']);
export type OwnTrouble = z.infer<typeof ownTroubleSchema>;

/** To its owner, an agent is a site. */
export const agentSchema = z.object({
  id: idSchema,
  name: z.string(),
  connected: z.boolean(),
  /** The time of the reply while it is connected. */
  lastContactAt: instantSchema.nullable(),
  /** Null for an agent that does not say, as release 0.1.0 does not. */
  version: z.string().nullable(),
  /** `copied`: two agents are running from copies of one data folder. */
  trouble: z.enum([...ownTroubleSchema.options, 'copied']).nullable(),
  boundCount: z.int(),
  /** Machines that it lists and nobody has bound. */
  offered: z.array(
    z.object({ serial: z.string(), model: z.string(), name: z.string().nullable() }),
  ),
});
export type Agent = z.infer<typeof agentSchema>;
