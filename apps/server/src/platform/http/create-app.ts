import type { Server } from 'node:https';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import { limits, SECOND } from '@rigdeck/contract';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { keepCertificateCurrent, loadTls } from '../tls';
import { ApiError, notFound } from './api-error';
import { replyWithError } from './error-reply';

const contentPolicy = {
  'default-src': ["'self'"],
  // WebAssembly draws the chart and reads QR codes.
  'script-src': ["'self'", "'wasm-unsafe-eval'"],
  'style-src': ["'self'", "'unsafe-inline'"],
  'img-src': ["'self'", 'data:', 'blob:'],
  'object-src': ["'none'"],
  'base-uri': ["'none'"],
  'form-action': ["'self'"],
  'frame-ancestors': ["'none'"],
};

/** The HTTPS listener with what holds for every request. There is no plain one. */
export async function createApp({ config, log, jobs }: Context): Promise<FastifyInstance> {
  const app = fastify({
    https: await loadTls(config),
    loggerInstance: log.child({}, { level: 'warn' }) as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.messageBytes,
    requestTimeout: 60 * SECOND,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: replyWithError,
  }) as unknown as FastifyInstance;

  keepCertificateCurrent(config, jobs, app.server as Server);

  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => Promise.reject(notFound()));
  // Many clients name a JSON body on every request, also on those that have none.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body ? void parseJson(request, body, done) : done(null)),
  );

  await app.register(websocket, { options: { maxPayload: limits.messageBytes } });
  const connectable = ["'self'", config.crashReportDsn?.origin ?? []].flat();
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { ...contentPolicy, 'connect-src': connectable },
    },
  });
  await app.register(cookie);
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 8192,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });

  app.addHook('onRequest', async ({ headers: { origin, host } }) => {
    if (origin && origin !== config.publicUrl.origin && origin !== `https://${host}`) {
      throw new ApiError('foreign_origin');
    }
  });
  return app;
}
