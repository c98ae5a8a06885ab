import { z } from 'zod';
import { givenPasswordSchema, placeSchema } from './auth';
import type { Endpoint } from './endpoint';
import { localeSchema } from './locale';
import { idSchema, instantSchema, listOf, noContent, pageQuery } from './primitives';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  locale: localeSchema,
  createdAt: instantSchema,
  deletionRequestedAt: instantSchema.nullable(),
  /** From "Not me" or a reset until the owner has looked at what was changed before it. */
  reviewDue: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const activityKindSchema = z.enum([
  'signed_in',
  'sign_in_failed',
  'code_failed',
  'locked',
  'signed_out',
  'session_revoked',
  'token_reused',
  'not_me',
  'password_changed',
  'password_reset',
  'new_country',
  'country_adopted',
  'code_requested',
  'authenticator_added',
  'authenticator_removed',
  'recovery_code_used',
  'token_created',
  'token_revoked',
  'token_blocked',
  'token_approved',
  'schedule_saved',
  'schedule_deleted',
  'machines_bound',
  'machine_unbound',
  'machines_moved',
  'pool_saved',
  'pool_deleted',
  'pool_applied',
  'pool_trusted',
  'pool_guard_off',
  'destination_saved',
  'destination_removed',
]);
export type ActivityKind = z.infer<typeof activityKindSchema>;

export const activitySchema = z.object({
  id: idSchema,
  kind: activityKindSchema,
  /** What it was about: a machine's name or a pool profile's label. */
  subject: z.string().nullable(),
  /** How many machines it touched. */
  count: z.int().nullable(),
  deviceLabel: z.string().nullable(),
  location: placeSchema.nullable(),
  createdAt: instantSchema,
});
export type Activity = z.infer<typeof activitySchema>;

export const accountApi = {
  read: {
    method: 'GET',
    path: '/account',
    summary: 'Read the account.',
    access: 'session',
    replies: { 200: userSchema },
  },
  setLocale: {
    method: 'PUT',
    path: '/account/locale',
    summary: 'Choose the language of mail and pushes.',
    access: 'session',
    body: z.object({ locale: localeSchema }),
    replies: { 204: noContent },
  },
  listActivity: {
    method: 'GET',
    path: '/account/activity',
    summary: 'List security activity, newest first.',
    access: 'session',
    query: pageQuery,
    replies: { 200: listOf(activitySchema) },
  },
  listChangesToReview: {
    method: 'GET',
    path: '/account/review',
    summary: 'List the changes to pools and schedules of the last 30 days, newest first.',
    access: 'session',
    query: pageQuery,
    replies: { 200: listOf(activitySchema) },
  },
  finishReview: {
    method: 'DELETE',
    path: '/account/review',
    summary: 'Say that the owner has looked at those changes.',
    access: 'session',
    replies: { 204: noContent },
  },
  requestDeletion: {
    method: 'POST',
    path: '/account/delete',
    summary: 'Sign out everywhere, unbind every machine and erase the account.',
    access: 'session',
    body: z.object({ password: givenPasswordSchema }),
    replies: { 202: z.object({ deletionRequestedAt: instantSchema }) },
  },
} as const satisfies Record<string, Endpoint>;
