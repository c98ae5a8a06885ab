import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { limits } from './limits';
import {
  crockfordCode,
  idParams,
  idSchema,
  instantSchema,
  lineSchema,
  listOf,
  noContent,
} from './primitives';
import { problem } from './problems';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, problem('email_invalid'))
  .regex(z.regexes.email, problem('email_invalid'));

const characterCount = (text: string): number => Array.from(text).length;

/** A password being chosen. The server also refuses common and guessable ones. */
export const newPasswordSchema = z
  .string()
  .normalize('NFC')
  .refine(
    (text) =>
      characterCount(text) >= limits.password.min && characterCount(text) <= limits.password.max,
    problem('password_length'),
  );

/** A password being presented. */
export const givenPasswordSchema = z
  .string()
  .normalize('NFC')
  .min(1)
  .max(limits.password.max * 2, problem('password_length'));

const deviceLabelSchema = lineSchema.min(1).max(80);
const opaqueSchema = z.string().min(1).max(256);
const challengeRef = z.object({ challengeId: idSchema });

export const sixDigitCodeSchema = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, problem('code_invalid'));

/** Of a reset code and of a recovery code, in Crockford base32: 80 bits. */
export const LONG_CODE_LENGTH = 16;

/** The six digits of an authenticator app, or a recovery code. */
export const authenticatorCodeSchema = crockfordCode(
  [6, LONG_CODE_LENGTH],
  problem('authenticator_code_invalid'),
);

export const CODE_LIFETIME_S = 600;
export const RESEND_COOLDOWN_S = 60;

/** The web app sends this header, and so gets its lasting secrets as cookies. */
export const WEB_CLIENT_HEADER = { name: 'x-rigdeck-client', value: 'web' } as const;

/** `city` and `country` (a two-letter code) are null unless `kind` is `located`. */
export const placeSchema = z.object({
  kind: z.enum(['located', 'local', 'unknown']),
  city: z.string().nullable(),
  country: z.string().nullable(),
});
export type Place = z.infer<typeof placeSchema>;

export const challengeSchema = z.object({
  challengeId: idSchema,
  deviceLabel: z.string(),
  location: placeSchema,
  /** Both are 0 once that time has passed. */
  codeExpiresInS: z.int(),
  resendInS: z.int(),
});
export type Challenge = z.infer<typeof challengeSchema>;

/**
 * Why no code can be accepted for a challenge.
 * - `code_expired`: ask for a new code.
 * - `too_many_codes`: wrong codes ended the registration, or the session that waited.
 * - `ended`: it is too old, was used, or was cancelled. Start again.
 */
export const challengeStateSchema = z.enum(['code_expired', 'too_many_codes', 'ended']);
export type ChallengeState = z.infer<typeof challengeStateSchema>;

/** A browser gets the last two as HttpOnly cookies instead. */
export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  deviceKey: z.string().optional(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const deviceSessionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  deviceLabel: z.string(),
  ipCountry: z.string().nullable(),
  ipCity: z.string().nullable(),
  location: placeSchema,
  createdAt: instantSchema,
  lastSeenAt: instantSchema,
  trusted: z.boolean(),
  current: z.boolean(),
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

export const authApi = {
  register: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Start a registration. The account exists once the mailed code is accepted.',
    access: 'public',
    body: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      deviceLabel: deviceLabelSchema,
    }),
    replies: { 202: challengeSchema },
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in. An unknown device or a new country gets a challenge.',
    access: 'public',
    body: z.object({
      email: emailSchema,
      password: givenPasswordSchema,
      deviceLabel: deviceLabelSchema,
      deviceKey: opaqueSchema.optional(),
    }),
    replies: { 200: tokensSchema, 202: challengeSchema },
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify-code',
    summary: 'Answer a challenge with its mailed code. The tokens replace any held before.',
    access: 'public',
    body: challengeRef.extend({
      code: sixDigitCodeSchema,
      authenticatorCode: authenticatorCodeSchema.optional(),
      /** A request whose reply was lost gets the same tokens when it is sent again with this. */
      attemptId: idSchema.optional(),
    }),
    replies: { 200: tokensSchema },
  },
  resendCode: {
    method: 'POST',
    path: '/auth/resend-code',
    summary: "Mail a new code, which replaces the challenge's last one.",
    access: 'public',
    body: challengeRef,
    replies: { 204: noContent },
  },
  notMe: {
    method: 'POST',
    path: '/auth/not-me',
    summary: 'End every session and disable the password until a reset.',
    access: 'public',
    body: challengeRef,
    replies: { 204: noContent },
  },
  notMeByLink: {
    method: 'POST',
    path: '/auth/not-me-link',
    summary: 'The same, with the token of a mailed link. It works once.',
    access: 'public',
    body: z.object({ token: opaqueSchema }),
    replies: { 204: noContent },
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Rotate the tokens. Repeat a lost attempt with the same attemptId.',
    access: 'public',
    body: z.object({
      refreshToken: opaqueSchema.optional(),
      deviceKey: opaqueSchema.optional(),
      attemptId: idSchema,
    }),
    replies: { 200: tokensSchema },
  },
  forgotPassword: {
    method: 'POST',
    path: '/auth/forgot-password',
    summary: 'Mail a reset code, if the address has an account.',
    access: 'public',
    body: z.object({ email: emailSchema }),
    replies: { 204: noContent },
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Choose a new password with a reset code. Ends every session.',
    access: 'public',
    body: z.object({
      email: emailSchema,
      code: crockfordCode(LONG_CODE_LENGTH, problem('reset_code_invalid')),
      authenticatorCode: authenticatorCodeSchema.optional(),
      password: newPasswordSchema,
    }),
    replies: { 204: noContent },
  },
  changePassword: {
    method: 'POST',
    path: '/auth/change-password',
    summary: 'Change the password and end the other sessions.',
    access: 'session',
    body: z.object({ currentPassword: givenPasswordSchema, password: newPasswordSchema }),
    replies: { 204: noContent },
  },
  stepUp: {
    method: 'POST',
    path: '/auth/step-up',
    summary: 'Give the password again, which allows sensitive changes for 10 minutes.',
    access: 'session',
    body: z.object({ password: givenPasswordSchema }),
    replies: { 204: noContent },
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this session.',
    access: 'anySession',
    replies: { 204: noContent },
  },
  logoutAll: {
    method: 'POST',
    path: '/auth/logout-all',
    summary: 'End every session, this one included.',
    access: 'stepUp',
    replies: { 204: noContent },
  },
  listSessions: {
    method: 'GET',
    path: '/sessions',
    summary: 'List the active sessions.',
    access: 'session',
    replies: { 200: listOf(deviceSessionSchema) },
  },
  endSession: {
    method: 'DELETE',
    path: '/sessions/:id',
    summary: 'End another session.',
    access: 'stepUp',
    params: idParams,
    replies: { 204: noContent },
  },
} as const satisfies Record<string, Endpoint>;
