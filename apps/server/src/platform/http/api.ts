import type { Readable } from 'node:stream';
import {
  localeOf,
  type Access,
  type Endpoint,
  type EndpointReply,
  type EndpointRequest,
  type Locale,
  type Place,
} from '@rigdeck/contract';
import { once } from 'es-toolkit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { requireValid } from './api-error';

export interface Caller {
  userId: string;
  /** For a script, these two are its token's id and label. */
  sessionId: string;
  deviceLabel: string;
  place: Place;
  isScript: boolean;
}

/** Throws unless the request's session may call an endpoint with this access. */
export type Authenticate = (
  request: FastifyRequest,
  access: Exclude<Access, 'public'>,
) => Promise<Caller>;

export type Call<E extends Endpoint> = EndpointRequest<E> & {
  caller: E['access'] extends 'public' ? undefined : Caller;
  locale: Locale;
  request: FastifyRequest;
  /** For a status other than the endpoint's usual one, and for cookies. */
  reply: FastifyReply;
};

type Reply<E extends Endpoint> = E extends { textType: string }
  ? Readable
  : EndpointReply<E> extends undefined
    ? void
    : EndpointReply<E>;

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

/**
 * Checks a reply and drops what its schema does not name. The type provider's own serializer cannot
 * use a compiled schema, and takes over ten times as long on a page of machines.
 */
function replySerializer(schema: z.ZodType): (reply: unknown) => string {
  const compiled = once(() => z.compile(schema));
  return (reply) => JSON.stringify(compiled().parse(reply));
}

/** Serves the contract's endpoints: each one's access, input and reply are checked here. */
export class Api {
  constructor(
    /** For sockets and pages, which are not endpoints. */
    readonly app: FastifyInstance,
    /** For a handler that needs more proof for some inputs than its endpoint does. */
    readonly authenticate: Authenticate,
  ) {
    app.setSerializerCompiler<z.ZodType>(({ schema }) => replySerializer(schema));
  }

  serve<E extends Endpoint>(endpoint: E, handle: (call: Call<E>) => Promise<Reply<E>>): void {
    const { method, path, access, replies } = endpoint;
    const usualStatus = Number(Object.keys(replies)[0]);
    const callers = new WeakMap<FastifyRequest, Caller>();
    this.app.route({
      method,
      url: path,
      config: { endpoint },
      schema: { response: replies },
      // Before the body is read, so that a stranger costs nothing and always gets 401.
      onRequest: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        if (access !== 'public') callers.set(request, await this.authenticate(request, access));
      },
      handler: async (request, reply) => {
        const locale = localeOf(request.headers['accept-language']);
        const call: Record<string, unknown> = { locale, request, reply };
        call.caller = callers.get(request);
        for (const part of ['params', 'query', 'body'] as const) {
          const schema = endpoint[part];
          call[part] = schema && requireValid(schema, request[part] ?? {}, locale);
        }
        reply.code(usualStatus);
        const payload = await handle(call as Call<E>);
        if (endpoint.textType) reply.type(endpoint.textType);
        return reply.send(payload);
      },
    });
  }
}
