import { z } from 'zod';
import { authenticatorCodeSchema, givenPasswordSchema, sixDigitCodeSchema } from './auth';
import type { Endpoint } from './endpoint';
import { idSchema, instantSchema, noContent } from './primitives';

const authenticatorStatusSchema = z.object({
  /** Null while the account has no authenticator. */
  enrolledAt: instantSchema.nullable(),
  recoveryCodesLeft: z.int(),
});
export type AuthenticatorStatus = z.infer<typeof authenticatorStatusSchema>;

export const authenticatorApi = {
  read: {
    method: 'GET',
    path: '/account/authenticator',
    summary: 'Say whether the account has an authenticator app.',
    access: 'session',
    replies: { 200: authenticatorStatusSchema },
  },
  start: {
    method: 'POST',
    path: '/account/authenticator',
    summary: 'Make a key for an authenticator app. It is not needed until it is confirmed.',
    access: 'stepUp',
    replies: { 200: z.object({ uri: z.string() }) },
  },
  confirm: {
    method: 'POST',
    path: '/account/authenticator/confirm',
    summary: 'Enrol the key with its first code. Repeat a lost attempt with the same attemptId.',
    access: 'stepUp',
    body: z.object({ code: sixDigitCodeSchema, attemptId: idSchema.optional() }),
    replies: { 200: z.object({ recoveryCodes: z.array(z.string()) }) },
  },
  remove: {
    method: 'POST',
    path: '/account/authenticator/remove',
    summary: 'Remove the authenticator, with the password and one of its codes or a recovery code.',
    access: 'session',
    body: z.object({ password: givenPasswordSchema, authenticatorCode: authenticatorCodeSchema }),
    replies: { 204: noContent },
  },
} as const satisfies Record<string, Endpoint>;
