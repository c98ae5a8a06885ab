import { randomUUID } from 'node:crypto';
import {
  type Access,
  accountApi,
  commandApi,
  liveCloseCodes,
  machineApi,
  MINUTE,
  scheduleApi,
  tokenApi,
} from '@rigdeck/contract';
import { describe, expect, test } from 'vitest';
import { newUser, startTestServer, until } from '../testing';
import type { ApiClient } from '../testing/client';
import { BEHIND_PROXY, BERLIN, callsTo, newScript, outcome, RIO } from './testing/accounts';
import {
  furnishedAccount,
  HIBERNATE,
  LOCATE,
  NIGHTLY,
  order,
  PROFILE,
} from './testing/furnished-account';
import { openPhone } from '../testing/phone';

const server = await startTestServer({ env: BEHIND_PROXY });

const document = (await (await server.anonymous.fetch('/openapi.json')).json()) as {
  paths: Record<string, Record<string, { 'x-access': Access }>>;
};
const routes = Object.entries(document.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([verb, operation]) => {
    const method = verb.toUpperCase();
    return { name: `${method} ${path}`, method, path, access: operation['x-access'] };
  }),
);
type Route = (typeof routes)[number];
type Ids = Record<string, string>;

const withAccess = (...kinds: Access[]) => routes.filter(({ access }) => kinds.includes(access));
const guarded = routes.filter(({ access }) => access !== 'public');

// A route on a new kind of object fails here until the furnished account has one.
const idByCollection: Ids = {
  machines: 'machineId',
  agents: 'agentId',
  sessions: 'sessionId',
  alerts: 'alertId',
  'alert-destinations': 'destinationId',
  batches: 'batchId',
  pools: 'profileId',
  'api-tokens': 'tokenId',
};

/** Answers with the refusal's code, or with the reply's text. One body suits every route. */
async function send(client: ApiClient, { method, path }: Route, ids: Ids = {}, more = {}) {
  const values: Ids = { ...ids, id: ids[idByCollection[path.split('/')[1]!]!]! };
  const url = path.replace(/\{(\w+)\}/g, (_, name) => values[name] ?? randomUUID());
  const body = {
    id: randomUUID(),
    name: 'Renamed',
    region: 'DE',
    reason: 'manual',
    ...LOCATE,
    ...NIGHTLY,
    ...PROFILE,
  };
  const response = await client.fetch(url, {
    method,
    headers: { 'content-type': 'application/json' },
    body: method === 'GET' ? undefined : JSON.stringify({ ...body, ...more }),
  });
  const text = await response.text();
  return { status: response.status, text, code: response.ok ? null : JSON.parse(text).error.code };
}

async function expectAllRefused(client: ApiClient, some: Route[], code: string) {
  for (const route of some) expect((await send(client, route)).code, route.name).toBe(code);
}

test('only signing in and describing the server are public', () => {
  const isExpected =
    /^(GET \/(health|server-info)|POST \/auth\/(register|login|refresh|(verify|resend)-code|not-me(-link)?|(forgot|reset)-password))$/;
  expect(withAccess('public').filter(({ name }) => !isExpected.test(name))).toEqual([]);
  expect(withAccess('anySession').map(({ name }) => name)).toEqual(['POST /auth/logout']);
});

test('every other route refuses no token, a refresh token and an agent token', async () => {
  const { user, agent } = await furnishedAccount(server);
  await expectAllRefused(server.anonymous, guarded, 'invalid_token');
  for (const token of [user.refreshToken, agent.secret]) {
    const client = server.anonymous.with({ authorization: `Bearer ${token}` });
    await expectAllRefused(client, guarded, 'invalid_token');
  }
});

test('a token carried to a new country gets nothing from any route', async () => {
  const carried = callsTo(server, BERLIN).as(await callsTo(server, RIO).signUp());
  await expectAllRefused(
    carried,
    guarded.filter(({ access }) => access !== 'anySession'),
    'verification_required',
  );
});

test('pools, bindings and other sessions need a fresh password, and nothing else does', async () => {
  expect(
    withAccess('stepUp')
      .map(({ name }) => name)
      .sort(),
  ).toEqual([
    'DELETE /alert-destinations/{id}',
    'DELETE /machines/{id}',
    'DELETE /pools/{id}',
    'DELETE /sessions/{id}',
    'POST /account/authenticator',
    'POST /account/authenticator/confirm',
    'POST /agents/replace',
    'POST /api-tokens',
    'POST /api-tokens/{id}/approve',
    'POST /auth/logout-all',
    'POST /machines/trust-pools',
    'PUT /alert-destinations/{id}',
    'PUT /pools/{id}',
  ]);
  const user = await newUser(server);
  server.clock.jump(11 * MINUTE);
  await expectAllRefused(user, withAccess('stepUp'), 'step_up_required');
});

describe("a script's token", () => {
  const reading = [
    'GET /agents',
    'GET /alerts',
    'GET /batches',
    'GET /batches/{id}',
    'GET /fleet/history',
    'GET /machines',
    'GET /machines/{id}',
    'GET /machines/{id}/commands',
    'GET /machines/{id}/commands/{commandId}',
    'GET /machines/{id}/history',
    'GET /metrics',
  ];
  const switching = [
    'DELETE /machines/{id}/hold',
    'POST /batches',
    'POST /batches/{id}/restore',
    'POST /machines/{id}/commands',
    'PUT /machines/{id}/hold',
  ];

  test.each([
    ['watch', reading],
    ['switch', [...reading, ...switching]],
  ] as const)('of scope %s opens its own routes and no other', async (scope, open) => {
    const { user, ids } = await furnishedAccount(server);
    // Its machine is too hot, and a script could not end the hold that this brings.
    await user.call(machineApi.endHold, { params: { id: ids.machineId } });
    const script = await newScript(user, scope);
    const stranger = await newScript(await newUser(server), scope);
    const asked = { ...HIBERNATE, machineIds: [ids.machineId] };
    for (const route of guarded) {
      const { code } = await send(script, route, ids, asked);
      if (!open.includes(route.name)) {
        expect(code, route.name).toBe('token_not_allowed');
        continue;
      }
      // The machine has a hibernate pending already.
      expect([null, 'command_pending'], route.name).toContain(code);
      if (route.path.includes('{'))
        expect((await send(stranger, route, ids, asked)).code, route.name).toBe('not_found');
    }
    expect(await (await openPhone(server, script.token)).closed).toBe(liveCloseCodes.unauthorized);
    await expectAllRefused(script.with({ 'x-forwarded-for': BERLIN }), guarded, 'token_blocked');
    await user.call(tokenApi.revoke, { params: { id: script.id } });
    await expectAllRefused(script, guarded, 'invalid_token');
  });
});

describe("another account's object", () => {
  test.each(routes.filter(({ path }) => /\{(id|\w+Id)\}/.test(path)))(
    'is a 404 on $name',
    async (route) => {
      const [owner, stranger] = await Promise.all([
        furnishedAccount(server),
        furnishedAccount(server),
      ]);
      expect((await send(stranger.user, route, owner.ids)).code).toBe('not_found');
      if (/\{\w+Id\}/.test(route.path)) {
        const onOwnMachine = { ...owner.ids, machineId: stranger.machine.id };
        expect((await send(stranger.user, route, onOwnMachine)).status).toBeGreaterThanOrEqual(404);
      }
      expect((await send(owner.user, route, owner.ids)).code).toBeNull();
    },
  );

  test('is in no list, and cannot be named in a body', async () => {
    const [owner, stranger] = [await furnishedAccount(server), await furnishedAccount(server)];
    const marks = new RegExp(
      [...Object.values(owner.ids), owner.machine.serial, owner.user.email].join('|'),
    );
    for (const route of guarded.filter(
      ({ method, path }) => method === 'GET' && !path.includes('{'),
    )) {
      const { status, text } = await send(stranger.user, route);
      expect([route.name, status, marks.test(text)]).toEqual([route.name, 200, false]);
    }

    const machineIds = [owner.machine.id];
    const batch = await stranger.user.call(commandApi.sendBatch, {
      body: { id: randomUUID(), machineIds, ...LOCATE },
    });
    expect(batch.results).toMatchObject([{ state: 'skipped', error: 'not_found' }]);
    const added = await stranger.user.call(scheduleApi.addToMany, {
      body: { machineIds, rule: { ...NIGHTLY, time: '03:00' } },
    });
    expect(added).toMatchObject({ added: 0, skipped: [{ error: 'not_found' }] });
    const apply = { type: 'setPools', payload: { profileId: owner.ids.profileId } } as const;
    await expect(order(stranger.user, stranger.machine.id, apply)).rejects.toThrow('not_found');
    const [newest] = (await owner.user.call(accountApi.listActivity)).items;
    const page = await stranger.user.call(accountApi.listActivity, {
      query: { after: newest!.id },
    });
    expect(page.items).toEqual([]);
  });

  test("never shows on a stranger's socket", async () => {
    const stranger = await furnishedAccount(server);
    const phone = await openPhone(server, await stranger.user.accessToken());
    const owner = await furnishedAccount(server);
    await owner.user.call(machineApi.unbind, { params: { id: owner.machine.id } });
    const params = { id: stranger.machine.id };
    expect(
      await outcome(
        stranger.user.attempt(machineApi.rename, { params, body: { name: 'Last word' } }),
      ),
    ).toBe(200);
    await until(() => phone.text().includes('Last word'));
    expect(phone.text()).not.toMatch(
      new RegExp([...Object.values(owner.ids), owner.machine.serial].join('|')),
    );
  });
});

test("an agent can neither report for another account's machine, nor see or ack its commands", async () => {
  const [owner, stranger] = [await furnishedAccount(server), await furnishedAccount(server)];
  const { serial, id } = owner.machine;
  const { commandId } = owner.ids;
  stranger.agent.options.machines.push({ serial });
  stranger.agent.sayHello();
  stranger.agent.send({ type: 'ack', id: commandId });
  stranger.agent.send({ type: 'result', id: commandId, ok: true });
  stranger.agent.set(serial, { hashrateThs: 7 });
  await stranger.agent.report([serial, stranger.machine.serial]);
  // Its own ack is answered after the foreign one was dealt with.
  stranger.agent.send({ type: 'ack', id: stranger.ids.commandId });
  await until(() => stranger.agent.framesOf('proceed').length > 0);

  expect((await owner.user.call(machineApi.read, { params: { id } })).latest!.hashrateThs).toBe(
    100,
  );
  expect((await owner.user.call(commandApi.read, { params: { id, commandId } })).state).toBe(
    'sent',
  );
  const told = [...stranger.agent.framesOf('command'), ...stranger.agent.framesOf('proceed')];
  expect(told.map((frame) => frame.id)).not.toContain(commandId);
  expect(stranger.agent.bound.has(serial)).toBe(false);
});
