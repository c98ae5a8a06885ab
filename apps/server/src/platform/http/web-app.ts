import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './api-error';

/** Serves the app's web build under /app/. A path with no extension is one of its screens. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true });
  app.get('/', (_, reply) => reply.redirect('/app/'));
  app.get('/app', (_, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
    const path = request.params['*'];
    if (path.includes('\0')) throw notFound();
    const namedByContent = /[.-][0-9a-f]{32}\b/.test(path);
    const caching = namedByContent ? { immutable: true, maxAge: '1y' } : {};
    return reply.sendFile(extname(path) ? path : 'index.html', caching);
  });
}
