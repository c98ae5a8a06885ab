import { open } from 'node:fs/promises';
import { AGENT_PACKAGE_FILE } from '@rigdeck/contract';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../platform/http/api-error';

/** Public, like the web app: the computer that fetches it has no account. */
export function serveAgentPackage(app: FastifyInstance, path: string): void {
  app.get(`/${AGENT_PACKAGE_FILE}`, async (_, reply) => {
    const file = await open(path).catch(() => Promise.reject(notFound()));
    return reply.type('application/gzip').send(file.createReadStream());
  });
}
