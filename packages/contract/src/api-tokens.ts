import { z } from 'zod';
import { placeSchema } from './auth';
import type { Endpoint } from './endpoint';
import { limits } from './limits';
import { idParams, idSchema, instantSchema, lineSchema, listOf, noContent } from './primitives';
import { problem } from './problems';

/** `watch` only reads. `switch` also runs, hibernates and holds. */
export const tokenScopeSchema = z.enum(['watch', 'switch']);
export type TokenScope = z.infer<typeof tokenScopeSchema>;

const apiTokenSchema = z.object({
  id: idSchema,
  label: z.string(),
  scope: tokenScopeSchema,
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
  lastUsedFrom: placeSchema.nullable(),
  /** Where it is refused until the owner approves that `region`. */
  blockedIn: z.array(z.object({ region: z.string(), place: placeSchema })),
});
export type ApiToken = z.infer<typeof apiTokenSchema>;

export const tokenApi = {
  list: {
    method: 'GET',
    path: '/api-tokens',
    summary: 'List the tokens for scripts, newest first.',
    access: 'session',
    replies: { 200: listOf(apiTokenSchema) },
  },
  create: {
    method: 'POST',
    path: '/api-tokens',
    summary: 'Make a token for a script. Only this reply holds it.',
    access: 'stepUp',
    body: z.object({
      label: lineSchema
        .min(limits.machineName.min, problem('name_length'))
        .max(limits.machineName.max, problem('name_length')),
      scope: tokenScopeSchema,
    }),
    replies: { 200: z.object({ id: idSchema, token: z.string() }) },
  },
  approve: {
    method: 'POST',
    path: '/api-tokens/:id/approve',
    summary: 'Let a token be used from a region in which it was refused.',
    access: 'stepUp',
    params: idParams,
    body: z.object({ region: z.string().max(64) }),
    replies: { 204: noContent },
  },
  revoke: {
    method: 'DELETE',
    path: '/api-tokens/:id',
    summary: 'Revoke a token.',
    access: 'session',
    params: idParams,
    replies: { 204: noContent },
  },
} as const satisfies Record<string, Endpoint>;
