import { z } from 'zod';
import { alertTypeSchema, severitySchema } from './alerts';
import type { Endpoint } from './endpoint';
import { idSchema, instantSchema, lineSchema, listOf, noContent } from './primitives';

/** What an owner is told once, and is no alert: what became of a site, or what a hold did. */
const fleetEventSchema = z.enum([
  'agentDown',
  'agentBack',
  'machinesDown',
  'machinesBack',
  'faultHold',
  'heatHold',
  'wakeSkipped',
  'putBackToSleep',
  'keepsWaking',
]);
export type FleetEvent = z.infer<typeof fleetEventSchema>;

/** What a notice is about: alerts of one type, or something that is no machine's alert. */
const noticeTypeSchema = z.enum([
  ...alertTypeSchema.options,
  ...fleetEventSchema.options,
  'reminder',
  'restored',
  'test',
]);

/** Where a tap on a notice leads. `machineId` is absent for a group. */
export const noticeDataSchema = z.object({
  type: noticeTypeSchema,
  count: z.int(),
  machineId: idSchema.optional(),
  agentId: idSchema.optional(),
});
export type NoticeData = z.infer<typeof noticeDataSchema>;

/** What a notice that is not about one machine opens. */
export function tabOfNotice({ type }: Pick<NoticeData, 'type'>): 'Fleet' | 'Alerts' {
  return type === 'restored' || fleetEventSchema.safeParse(type).success ? 'Fleet' : 'Alerts';
}

/** One notice, as the server grouped it, in the reader's language. */
export const pushNoticeSchema = z.object({
  id: idSchema,
  severity: severitySchema,
  title: z.string(),
  body: z.string(),
  data: noticeDataSchema,
  createdAt: instantSchema,
});
export type PushNotice = z.infer<typeof pushNoticeSchema>;

const pushTokenSchema = z.object({
  token: lineSchema.min(1).max(1024),
  platform: z.enum(['ios', 'android']),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

export const noticeApi = {
  savePushToken: {
    method: 'POST',
    path: '/push-tokens',
    summary: "Register this session's push token. Its pushes come in the request's language.",
    access: 'session',
    body: pushTokenSchema,
    replies: { 204: noContent },
  },
  listPushes: {
    method: 'GET',
    path: '/pushes',
    summary: 'The latest pushes, newest first, for an app that checks in the background.',
    access: 'session',
    query: z.object({ since: instantSchema.optional() }),
    replies: { 200: listOf(pushNoticeSchema) },
  },
} as const satisfies Record<string, Endpoint>;
