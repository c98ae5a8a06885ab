import { RemedyError } from '@rigdeck/cli-kit';
import { MINUTE, serverApi } from '@rigdeck/contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import { authenticate } from './auth/authenticate';
import { features } from './features';
import { serveAgentPackage } from './machines/agent-package';
import { createContext, holdDatabase } from './open-context';
import type { TimeSource } from './platform/clock';
import type { Database } from './platform/db/database';
import type { Config } from './platform/config';
import type { Context } from './platform/context';
import { Api } from './platform/http/api';
import { createApp } from './platform/http/create-app';
import { serveOpenApi } from './platform/http/openapi';
import { serveWebApp } from './platform/http/web-app';
import { keepLastCertainTime } from './platform/last-certain-time';
import { deliverMail } from './platform/mail/delivery';
import { dropLapsedThrottles } from './platform/throttle';
import { readCa } from './platform/tls';
import { version } from './version';

export interface RunningServer {
  ctx: Context;
  /** Finishes the requests, reports and jobs that are under way. */
  close(): Promise<void>;
}

export interface ServerOptions {
  log: Logger;
  time?: TimeSource;
  /** Used in place of the configured one, and left open. */
  database?: Database;
  /** The folder with the app's web build. */
  webRoot?: string;
  /** The file with the agent's npm package. */
  agentPackage?: string;
}

function describeServer(api: Api, { config, db }: Context): void {
  api.serve(serverApi.health, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' as const };
  });
  api.serve(serverApi.info, async () => ({
    publicUrl: config.publicUrl.origin,
    mail: config.smtpUrl ? ('smtp' as const) : ('spool' as const),
    push: config.pushWebhookUrl ? ('webhook' as const) : ('local' as const),
    registration: config.registration,
    privateCa: !config.ownCertificate,
    caCertificate: config.ownCertificate ? undefined : (await readCa(config))?.cert,
    crashReportDsn: config.crashReportDsn?.href,
  }));
}

async function listen(app: FastifyInstance, { host, port }: Config): Promise<void> {
  await app.ready();
  await app.listen({ host, port, backlog: 4096 }).catch((error: NodeJS.ErrnoException) => {
    throw new RemedyError(
      `Cannot listen on ${host}:${port} (${error.code}). Free that port, or change RIGDECK_HOST or RIGDECK_PORT.`,
      `Não foi possível escutar em ${host}:${port} (${error.code}). Libere a porta ou mude RIGDECK_HOST ou RIGDECK_PORT.`,
    );
  });
}

export async function startServer(config: Config, options: ServerOptions): Promise<RunningServer> {
  const database = await holdDatabase(config, options.log, options.database);
  const closers = [database.close];
  const close = async (): Promise<void> => {
    for (const closer of closers.splice(0)) await closer();
  };
  try {
    const ctx = await createContext(config, database.db, options.log, options.time);
    ctx.urgentDb = database.urgentDb;
    await keepLastCertainTime(ctx);
    closers.unshift(await database.listen(ctx.events));
    const app = await createApp(ctx);
    closers.unshift(
      () => ctx.jobs.stop(),
      () => app.close(),
    );

    await serveOpenApi(app, version);
    const api = new Api(app, (request, access) => authenticate(ctx, request, access));
    describeServer(api, ctx);
    for (const install of features) install(api, ctx);
    if (options.webRoot) await serveWebApp(app, options.webRoot);
    if (options.agentPackage) serveAgentPackage(app, options.agentPackage);

    deliverMail(ctx);
    ctx.jobs.every(10 * MINUTE, 'throttles', () => dropLapsedThrottles(ctx));

    await listen(app, config);
    ctx.jobs.start();
    return { ctx, close };
  } catch (error) {
    await close();
    throw error;
  }
}
