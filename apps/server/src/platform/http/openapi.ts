import { errorBodySchema, type Endpoint } from '@rigdeck/contract';
import { z } from 'zod';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  return { ...z.toJSONSchema(schema, { io }), $schema: undefined };
}

const asJson = (schema: object): object => ({ content: { 'application/json': { schema } } });

function parameters(schema: z.ZodType | undefined, place: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = schema ? jsonSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function operation({ summary, access, params, query, body, replies }: Endpoint): object {
  const successes = Object.entries(replies).map(([status, schema]) => [
    status,
    { description: 'Success', ...(status !== '204' && asJson(jsonSchema(schema, 'output'))) },
  ]);
  return {
    summary,
    security: access === 'public' ? [] : [{ accessToken: [] }],
    'x-access': access,
    parameters: [...parameters(params, 'path'), ...parameters(query, 'query')],
    requestBody: body && { required: true, ...asJson(jsonSchema(body, 'input')) },
    responses: {
      ...Object.fromEntries(successes),
      default: { description: 'Refusal', ...asJson({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

export function openApiDocument(endpoints: Endpoint[], version: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    (paths[path] ??= {})[endpoint.method.toLowerCase()] = operation(endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Rigdeck', version },
    paths,
    components: {
      schemas: { Error: jsonSchema(errorBodySchema, 'output') },
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
  };
}
