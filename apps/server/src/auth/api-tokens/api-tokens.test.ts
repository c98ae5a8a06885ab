import { randomUUID } from 'node:crypto';
import {
  authApi,
  commandApi,
  machineApi,
  MINUTE,
  tokenApi,
  type TokenScope,
} from '@rigdeck/contract';
import { describe, expect, test } from 'vitest';
import { newFleet, newUser, startTestServer, until } from '../../testing';
import { revokeSessionsOf } from '../recovery/host-remedies';
import {
  BEHIND_PROXY,
  BERKELEY,
  BERLIN,
  callsTo,
  NEW_PASSWORD,
  newScript,
  outcome,
  PASSWORD,
  subjectsTo,
  tally,
  times,
} from '../testing/accounts';
import { HIBERNATE, LOCATE, order } from '../testing/furnished-account';

const server = await startTestServer({ env: BEHIND_PROXY });
const home = callsTo(server);
const RUN = { type: 'setMode', payload: { mode: 'running' } } as const;

test('a token is shown once, is mailed about, and has its last use listed', async () => {
  const user = await newUser(server);
  const script = await newScript(user, 'watch');
  await script.call(machineApi.list);
  const { items } = await user.call(tokenApi.list);
  expect(items).toMatchObject([
    { lastUsedAt: expect.any(String), lastUsedFrom: { kind: 'local' } },
  ]);
  const mails = await server.mailTo(user.email);
  expect(mails).toMatchObject([{ subject: 'A Rigdeck script token was created' }]);
  const stored = await server.ctx.db.selectFrom('api_tokens').selectAll().execute();
  expect(JSON.stringify([items, mails, stored, server.logs])).not.toContain(script.token);
});

test('an account has at most twenty', async () => {
  const user = await newUser(server);
  const body = { label: 'Script', scope: 'watch' as TokenScope };
  expect(await tally(times(22, () => user.attempt(tokenApi.create, { body })))).toEqual({
    200: 20,
    too_many_tokens: 2,
  });
});

test.each(
  Object.entries({
    '"Not me"': (owner) => home.pressMailedNotMe(owner.email),
    'a reset': async ({ email }) => {
      await home.forgot(email);
      await home.reset(email, await home.codeFor(email));
    },
    'a password change': (owner) =>
      home.as(owner).call(authApi.changePassword, {
        body: { currentPassword: PASSWORD, password: NEW_PASSWORD },
      }),
    'signing out everywhere': (owner) => home.as(owner).call(authApi.logoutAll),
    "the host's revoke-sessions": ({ email }) => revokeSessionsOf(server.ctx, email),
  }),
)('%s ends every token', async (_, act) => {
  const owner = await home.signUp();
  const script = await newScript(home.as(owner), 'watch');
  expect(await outcome(script.attempt(machineApi.list))).toBe(200);
  await act(owner);
  expect(await outcome(script.attempt(machineApi.list))).toBe('invalid_token');
});

test('in an unknown country a token is refused until the owner approves that country for it', async () => {
  const user = await newUser(server);
  const [script, other] = [await newScript(user, 'watch'), await newScript(user, 'watch')];
  const readFrom = (address: string, client = script) =>
    client.attempt(machineApi.list, { headers: { 'x-forwarded-for': address } });
  const approve = (region: string) =>
    outcome(user.attempt(tokenApi.approve, { params: { id: script.id }, body: { region } }));
  expect(await tally(times(4, () => readFrom(BERLIN)))).toEqual({ token_blocked: 4 });
  const subjects = await subjectsTo(server, user.email);
  expect(subjects.filter((subject) => subject.includes('was refused'))).toHaveLength(1);
  expect(await outcome(script.attempt(machineApi.list))).toBe(200);

  expect(await approve('US')).toBe('not_found');
  expect(await approve('DE')).toBe(204);
  expect(await outcome(readFrom(BERLIN))).toBe(200);
  expect(await tally([readFrom(BERKELEY), readFrom(BERLIN, other)])).toEqual({ token_blocked: 2 });
  const { email, deviceKey } = user;
  expect(await outcome(callsTo(server, BERLIN).login(email, { deviceKey }))).toBe(202);
});

describe('a switch token', () => {
  async function site() {
    const user = await newUser(server);
    const { agent, machine, machines } = await newFleet(server, user, 2);
    await agent.report();
    const script = await newScript(user, 'switch');
    const params = { id: machine.id };
    const read = () => user.call(machineApi.read, { params });
    return {
      user,
      agent,
      machine,
      machines,
      script,
      params,
      read,
      send: (asked) =>
        script.attempt(commandApi.send, { params, body: { id: randomUUID(), ...asked } }),
      sendBatch: (asked) =>
        script.attempt(commandApi.sendBatch, {
          body: { id: randomUUID(), machineIds: [machine.id], ...asked },
        }),
      reaches: (mode: string) =>
        until(async () => {
          const [last] = (await user.call(commandApi.list, { params })).items;
          return last?.state === 'done' && (await read()).mode === mode;
        }),
    };
  }

  test('hibernates, holds and runs, and sends nothing else', async () => {
    const { script, params, send, sendBatch, reaches, read } = await site();
    await send(HIBERNATE);
    await reaches('hibernating');
    await script.call(machineApi.setHold, { params, body: { reason: 'manual', until: null } });
    await send(RUN);
    await reaches('running');
    expect((await read()).hold).toBeNull();

    const forbidden = [
      LOCATE,
      { type: 'restart', payload: {} },
      { type: 'setPools', payload: { profileId: randomUUID() } },
      { ...RUN, endHold: true },
    ].flatMap((asked) => [send(asked), sendBatch(asked)]);
    const repair = { reason: 'repair', until: null } as const;
    forbidden.push(
      sendBatch({ ...HIBERNATE, hold: repair }),
      script.attempt(machineApi.setHold, { params, body: repair }),
    );
    expect(await tally(forbidden)).toEqual({ token_not_allowed: 10 });
  });

  test.each(['fault', 'repair'] as const)('ends a %s hold by no route', async (reason) => {
    const { user, agent, machine, script, params, send, sendBatch, reaches, read } = await site();
    agent.set(machine.serial, { tempsC: [104] });
    await agent.report();
    const batch = await user.call(commandApi.sendBatch, {
      body: { id: randomUUID(), machineIds: [machine.id], ...HIBERNATE },
    });
    await reaches('hibernating');
    if (reason === 'repair') await user.call(machineApi.setHold, { params, body: { reason } });

    const brief = {
      reason: 'manual',
      until: new Date(+server.clock.now() + MINUTE / 3).toISOString(),
    } as const;
    await script.attempt(machineApi.setHold, { params, body: brief });
    await sendBatch({ ...HIBERNATE, hold: brief });
    await reaches('hibernating');
    await script.attempt(machineApi.endHold, { params });
    await send(RUN);
    await sendBatch({ ...RUN, includeHeld: true });
    await script.attempt(commandApi.restoreBatch, {
      params: { id: batch.id },
      body: { id: randomUUID() },
    });
    await server.advance(MINUTE / 2);

    expect(await read()).toMatchObject({ mode: 'hibernating', hold: { reason, until: null } });
    const { items } = await user.call(commandApi.list, { params });
    const wakes = items.filter(
      ({ payload, state }) => payload.mode === 'running' && state !== 'failed',
    );
    expect(wakes).toEqual([]);
  });

  test('that is revoked has its waiting wake cancelled, and not its hibernate', async () => {
    const { user, agent, machines, script, send, reaches } = await site();
    await send(HIBERNATE);
    await reaches('hibernating');
    agent.policy = 'ignore';
    const commands = [
      await order(script, machines[0]!.id, RUN),
      await order(script, machines[1]!.id, HIBERNATE),
    ];
    await user.call(tokenApi.revoke, { params: { id: script.id } });
    const afterwards = commands.map(({ id, machineId }) =>
      user.call(commandApi.read, { params: { id: machineId, commandId: id } }),
    );
    expect(await Promise.all(afterwards)).toMatchObject([{ error: 'cancelled' }, { error: null }]);
  });
});
