import swagger from '@fastify/swagger';
import * as contract from '@rigdeck/contract';
import { errorBodySchema, type Endpoint } from '@rigdeck/contract';
import { mapValues, upperFirst } from 'es-toolkit';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** `machineApi.list` is `machineList`. */
const operationIds = new Map<unknown, string>(
  Object.entries(contract)
    .filter(([group]) => group.endsWith('Api'))
    .flatMap(([group, endpoints]) =>
      Object.entries(endpoints).map(
        ([name, endpoint]) => [endpoint, group.replace(/Api$/, upperFirst(name))] as const,
      ),
    ),
);

function operationOf(endpoint: Endpoint): FastifySchema & Record<`x-${string}`, unknown> {
  const { summary, access, params, query, body, replies, textType } = endpoint;
  const successes = textType
    ? mapValues(replies, (schema) => ({ content: { [textType]: { schema } } }))
    : replies;
  return {
    operationId: operationIds.get(endpoint),
    summary,
    security: access === 'public' ? [] : [{ accessToken: [] }],
    'x-access': access,
    params,
    querystring: query,
    body,
    response: { ...successes, default: errorBodySchema },
  };
}

/** Describes, at /openapi.json, the endpoints that are served after this call. */
export async function serveOpenApi(app: FastifyInstance, version: string): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Rigdeck', version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const endpoint = document.route.config?.endpoint;
      const schema = endpoint ? operationOf(endpoint) : { hide: true };
      return jsonSchemaTransform({ ...document, schema });
    },
  });
  app.get('/openapi.json', () => app.swagger());
}
