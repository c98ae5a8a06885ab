import { RemedyError } from '@rigdeck/cli-kit';
import { MINUTE, serverApi } from '@rigdeck/contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { version } from '../package.json';
import { authenticate } from './auth/authenticate';
import { features } from './features';
import { openContext, type OpenContext, type Surroundings } from './open-context';
import type { Config } from './platform/config';
import type { Context } from './platform/context';
import { Api } from './platform/http/api';
import { createApp } from './platform/http/create-app';
import { openApiDocument } from './platform/http/openapi';
import { serveWebApp } from './platform/http/web-app';
import { mailOutbox } from './platform/mail/mailer';
import { MailSpool } from './platform/mail/spool';
import { dropLapsedThrottles } from './platform/throttle';

export interface ServerOptions extends Surroundings {
  /** The folder with the app's web build. */
  webRoot?: string;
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
  }));
  let document: object | undefined;
  api.app.get('/openapi.json', () => (document ??= openApiDocument(api.endpoints, version)));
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

/** `close` finishes the requests, reports and jobs that are under way. */
export async function startServer(config: Config, options: ServerOptions): Promise<OpenContext> {
  const opened = await openContext(config, options);
  const { ctx } = opened;
  const closers = [opened.close];
  const close = async (): Promise<void> => {
    for (const closer of closers.splice(0)) await closer();
  };
  try {
    closers.unshift(await opened.database.listen(ctx.events), () => ctx.jobs.stop());
    const app = await createApp(ctx);
    closers.unshift(() => app.close());

    const api = new Api(app, (request, access) => authenticate(ctx, request, access));
    describeServer(api, ctx);
    for (const install of features) install(api, ctx);
    if (options.webRoot) await serveWebApp(app, options.webRoot);

    const mailer = new MailSpool(config.dataDir);
    mailOutbox.deliverWith(ctx, (mail) => mailer.send(mail));
    ctx.jobs.every(10 * MINUTE, 'throttles', () => dropLapsedThrottles(ctx));

    await listen(app, config);
    ctx.jobs.start();
    return { ...opened, close };
  } catch (error) {
    await close();
    throw error;
  }
}
