// A destination is a URL of the owner's own, to which the server posts notices.
import { z } from 'zod';
import { severitySchema } from './alerts';
import type { Endpoint } from './endpoint';
import { idParams, idSchema, instantSchema, lineSchema, listOf, noContent } from './primitives';
import { problem } from './problems';

export const destinationFormatSchema = z.enum(['ntfy', 'json']);
export type DestinationFormat = z.infer<typeof destinationFormatSchema>;

const inputSchema = z.object({
  url: lineSchema
    .max(2000)
    .regex(/^https?:\/\/\S+$/i, problem('destination_url_invalid'))
    .check(z.url(problem('destination_url_invalid'))),
  format: destinationFormatSchema,
  minSeverity: severitySchema,
  /** Sent as a bearer token. An empty one is none. */
  token: lineSchema
    .max(2000)
    .regex(/^[!-~]*$/, problem('token_invalid'))
    .optional(),
});

export const destinationInputSchema = inputSchema.refine(
  ({ url, format }) => format !== 'ntfy' || /^\w+:\/\/[^/?#]+\/[^/?#]/.test(url),
  { ...problem('ntfy_topic_missing'), path: ['url'] },
);
export type DestinationInput = z.infer<typeof destinationInputSchema>;

export const destinationChangeSchema = inputSchema.partial();
export type DestinationChange = z.infer<typeof destinationChangeSchema>;

const deliveryFailureSchema = z.object({
  reason: z.enum([
    'not_allowed',
    'not_encrypted',
    'unknown_host',
    'unreachable',
    'timeout',
    'certificate',
    'refused',
  ]),
  /** With `refused`: the HTTP status of the answer. */
  status: z.int().optional(),
});
export type DeliveryFailure = z.infer<typeof deliveryFailureSchema>;

/** Its URL and token are secrets, so only the host is shown again. */
const destinationSchema = z.object({
  id: idSchema,
  host: z.string(),
  format: destinationFormatSchema,
  minSeverity: severitySchema,
  createdAt: instantSchema,
  lastDeliveredAt: instantSchema.nullable(),
  /** Null once a later notice has arrived. */
  lastFailure: deliveryFailureSchema.extend({ at: instantSchema }).nullable(),
});
export type Destination = z.infer<typeof destinationSchema>;

export const destinationApi = {
  list: {
    method: 'GET',
    path: '/alert-destinations',
    summary: 'List the destinations, each with its last delivery or failure.',
    access: 'session',
    replies: { 200: listOf(destinationSchema) },
  },
  save: {
    method: 'PUT',
    path: '/alert-destinations/:id',
    summary:
      'Add a destination, or edit one. What an edit leaves out is kept, but a new URL drops the token.',
    access: 'stepUp',
    params: idParams,
    body: destinationChangeSchema,
    replies: { 200: destinationSchema },
  },
  remove: {
    method: 'DELETE',
    path: '/alert-destinations/:id',
    summary: 'Remove a destination. Notices that wait for it are not sent.',
    access: 'stepUp',
    params: idParams,
    replies: { 204: noContent },
  },
  test: {
    method: 'POST',
    path: '/alert-destinations/:id/test',
    summary: 'Send a test notice now. It arrived if the reply has no `lastFailure`.',
    access: 'session',
    params: idParams,
    replies: { 200: destinationSchema },
  },
} as const satisfies Record<string, Endpoint>;
