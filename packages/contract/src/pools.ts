import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { limits } from './limits';
import { machineNameSchema } from './machines';
import { idParams, idSchema, lineSchema, listOf, noContent } from './primitives';
import { problem } from './problems';
import type { ReportedPool } from './reports';
import { keepsBraces } from './workers';

const HOST_LABEL = '[a-zA-Z0-9](?:[a-zA-Z0-9-]{0,61}[a-zA-Z0-9])?';
const POOL_URL = new RegExp(
  `^stratum\\+(tcp|ssl)://(${HOST_LABEL}(?:\\.${HOST_LABEL})*|\\[[0-9a-fA-F:]{2,39}\\]):([1-9]\\d{0,4})$`,
);

export interface PoolAddress {
  encrypted: boolean;
  host: string;
  port: number;
}

export function parsePoolUrl(url: string): PoolAddress | null {
  const [, scheme, host, port] = (url.length <= 255 && POOL_URL.exec(url)) || [];
  if (!host || Number(port) > 65535) return null;
  return { encrypted: scheme === 'ssl', host, port: Number(port) };
}

/** Firmware may drop the scheme, change the case, or add a slash or a `#` option. */
function splitReportedUrl(url: string): { scheme?: string; hostAndPort?: string } {
  const [, scheme, hostAndPort] = /^(?:([a-z0-9+]+):\/\/)?([^/#]*)/.exec(url.toLowerCase()) ?? [];
  return { scheme, hostAndPort };
}

/** Compares host and port, and the scheme where both give one. */
export function isSamePoolUrl(first: string, second: string): boolean {
  if (first === second) return true;
  const [a, b] = [splitReportedUrl(first), splitReportedUrl(second)];
  return a.hostAndPort === b.hostAndPort && (!a.scheme || !b.scheme || a.scheme === b.scheme);
}

/** Some firmware adds a suffix to the worker. That is harmless only after the account's dot. */
export function isReportOfPool(reported: ReportedPool, { url, worker }: ReportedPool): boolean {
  const isSameWorker =
    reported.worker === worker ||
    reported.worker.startsWith(worker.includes('.') ? worker : `${worker}.`);
  return isSameWorker && isSamePoolUrl(url, reported.url);
}

export const poolUrlSchema = z
  .string()
  .refine((url) => parsePoolUrl(url) !== null, problem('pool_url_invalid'));

const workerSchema = lineSchema
  .min(limits.worker.min, problem('worker_length'))
  .max(limits.worker.max, problem('worker_length'))
  .refine((worker) => !keepsBraces(worker), problem('worker_has_braces'));

export const poolProfileInputSchema = z.object({
  label: machineNameSchema,
  /** In priority order. A password left out is kept, unless the URL changed. */
  pools: z
    .array(
      z.object({
        url: poolUrlSchema,
        worker: workerSchema,
        password: lineSchema.max(128).optional(),
      }),
    )
    .min(1)
    .max(limits.poolsPerProfile),
});
export type PoolProfileInput = z.infer<typeof poolProfileInputSchema>;

export const poolProfileSchema = z.object({
  id: idSchema,
  userId: idSchema,
  label: z.string(),
  pools: z.array(z.object({ url: z.string(), worker: z.string(), hasPassword: z.boolean() })),
});
export type PoolProfile = z.infer<typeof poolProfileSchema>;

export const poolApi = {
  list: {
    method: 'GET',
    path: '/pools',
    summary: 'List the pool profiles, without their passwords.',
    access: 'session',
    replies: { 200: listOf(poolProfileSchema) },
  },
  save: {
    method: 'PUT',
    path: '/pools/:id',
    summary:
      'Add a pool profile, or edit its label, its pools or both. No machine changes until it is applied.',
    access: 'stepUp',
    params: idParams,
    body: poolProfileInputSchema.partial(),
    replies: { 200: poolProfileSchema },
  },
  remove: {
    method: 'DELETE',
    path: '/pools/:id',
    summary: 'Delete a pool profile. Machines keep mining to its pools.',
    access: 'stepUp',
    params: idParams,
    replies: { 204: noContent },
  },
} as const satisfies Record<string, Endpoint>;
