import fastify from 'fastify';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { startTestServer } from '../../testing';
import { Api } from './api';
import { replyWithError } from './error-reply';

async function replyTo(handled) {
  const app = fastify().setErrorHandler(replyWithError);
  const replies = { 200: z.object({ name: z.string() }) };
  const endpoint = { method: 'GET', path: '/', access: 'public', replies };
  new Api(app).serve(endpoint, async () => handled);
  return (await app.inject('/')).json();
}

test('a reply loses what its schema does not name, and one that breaks it is not sent', async () => {
  expect(await replyTo({ name: 'A', passwordHash: 'secret' })).toEqual({ name: 'A' });
  expect(await replyTo({ name: 1 })).toMatchObject({ error: { code: 'internal' } });
});

test('OpenAPI gives every operation an id of its own, its input and its replies', async () => {
  const server = await startTestServer();
  const { paths } = await (await server.anonymous.fetch('/openapi.json')).json();
  const ids = Object.values(paths).flatMap((path) =>
    Object.values(path).map(({ operationId }) => operationId),
  );
  expect(new Set(ids.filter(Boolean)).size).toBe(ids.length);
  const json = (schema) => ({ content: { 'application/json': { schema } } });
  expect(paths['/machines/{id}'].patch).toMatchObject({
    operationId: 'machineRename',
    'x-access': 'session',
    parameters: [{ name: 'id', in: 'path', required: true }],
    requestBody: json({ properties: { name: { maxLength: 40 } } }),
    responses: {
      200: json({ properties: { serial: { type: 'string' } } }),
      default: json({ required: ['error'] }),
    },
  });
  expect(paths['/machines/{id}'].delete.responses[204].content).toBeUndefined();
  expect(JSON.stringify(paths['/machines/{id}/commands'].post.requestBody)).toContain('setPools');
});
