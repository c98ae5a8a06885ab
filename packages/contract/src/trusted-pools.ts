import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { limits } from './limits';
import { idSchema, listOf, noContent } from './primitives';
import { reportedPoolSchema } from './reports';

/** Who is paid: a pool, and the part of a worker before its first dot. */
const learnedAccountSchema = z.object({ id: idSchema, url: z.string(), account: z.string() });
export type LearnedAccount = z.infer<typeof learnedAccountSchema>;

const poolsToTrustSchema = z.object({
  id: idSchema,
  /** Its slots and the pool in use. */
  pools: z
    .array(reportedPoolSchema)
    .min(1)
    .max(limits.readingsPerList + 1),
});
export type PoolsToTrust = z.infer<typeof poolsToTrustSchema>;

export const trustedPoolApi = {
  trust: {
    method: 'POST',
    path: '/machines/trust-pools',
    summary: "Accept pools as your own. They replace each machine's trusted pools.",
    access: 'stepUp',
    body: z.object({
      machines: z.array(poolsToTrustSchema).min(1).max(limits.machinesPerAccount),
    }),
    replies: { 200: z.object({ trusted: z.int() }) },
  },
  listLearned: {
    method: 'GET',
    path: '/learned-pools',
    summary: 'List the pool accounts that machines came with, and that you have not yet seen.',
    access: 'session',
    replies: { 200: listOf(learnedAccountSchema) },
  },
  markLearnedSeen: {
    method: 'POST',
    path: '/learned-pools/seen',
    summary: 'Say that you have seen these learned accounts. They are not listed again.',
    access: 'session',
    body: z.object({ ids: z.array(idSchema).min(1) }),
    replies: { 204: noContent },
  },
} as const satisfies Record<string, Endpoint>;
