import { BIND_TIMEOUT_MS, groupInFours, HOUR, machineApi, MINUTE } from '@rigdeck/contract';
import { FakeAgent, randomSerial } from '@rigdeck/simulator';
import { expect, test } from 'vitest';
import { newAgent, newFleet, newUser, startTestServer, until } from '../testing';
import { UNCLAIMED_LIMIT } from './agent-socket';

const server = await startTestServer();
const WRONG_CODE = '0000-0000-0000';

const bind = (user, serial, claimCode?) =>
  user.attempt(machineApi.bind, { body: { serial, claimCode } });
const read = (user, id) => user.call(machineApi.read, { params: { id } });

test('a serial and a code as people type them bind the machine with its listed name', async () => {
  const user = await newUser(server);
  const { agent, serials } = await newAgent(server, [{ name: 'Garage', model: 'Bitaxe Gamma' }]);
  const typedCode = ` ${groupInFours(agent.claimCode).toLowerCase()} `;
  const { status, body } = await bind(user, ` ${serials[0].toLowerCase()}`, typedCode);
  expect(status).toBe(202);
  expect(body).toMatchObject({ bindState: 'bound', name: 'Garage', model: 'Bitaxe Gamma' });
  await until(() => agent.bound.has(serials[0]) && agent.claimed);
  expect((await bind(user, serials[0])).body.id).toBe(body.id);
});

test('a claim waits for an agent that checks in later', async () => {
  const user = await newUser(server);
  const serial = randomSerial();
  const agent = new FakeAgent({ ...server, machines: [{ serial }], reportsByItself: false });
  const { body } = await bind(user, serial, agent.claimCode);
  expect(body.bindState).toBe('pending');
  await agent.connect();
  expect(await read(user, body.id)).toMatchObject({ bindState: 'bound', serial });
});

test('a wrong code looks like a timeout, reserves nothing and is throttled', async () => {
  const [stranger, owner] = [await newUser(server), await newUser(server)];
  const { agent, serials } = await newAgent(server);
  const { body } = await bind(stranger, serials[0], WRONG_CODE);
  expect(body).toMatchObject({ bindState: 'pending', agentId: null, model: '' });
  expect((await bind(owner, serials[0], agent.claimCode)).body.bindState).toBe('bound');
  await server.advance(BIND_TIMEOUT_MS);
  expect(await read(stranger, body.id)).toMatchObject({
    bindState: 'failed',
    bindError: 'timeout',
  });

  for (let attempt = 2; attempt <= 10; attempt++) await bind(stranger, randomSerial(), WRONG_CODE);
  const refused = await bind(stranger, randomSerial(), WRONG_CODE);
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('a code that is over half an hour old no longer counts', async () => {
  const user = await newUser(server);
  const { agent, serials } = await newAgent(server);
  await server.advance(33 * MINUTE);
  expect((await bind(user, serials[0], agent.claimCode)).body.bindState).toBe('pending');
});

test("another account's serial is already bound, and its owner is not named", async () => {
  const [owner, other] = [await newUser(server), await newUser(server)];
  const { machine } = await newFleet(server, owner);
  const { agent } = await newAgent(server, [{ serial: machine.serial }]);
  const { status, error } = await bind(other, machine.serial, agent.claimCode);
  expect([status, error.code]).toEqual([409, 'already_bound']);
  expect(JSON.stringify(error)).not.toContain(owner.email);
});

test('racing claims bind exactly one account', async () => {
  const users = await Promise.all(Array.from({ length: 6 }, () => newUser(server)));
  const { agent, serials } = await newAgent(server, users.length);
  const replies = await Promise.all(
    users.map((user, i) => bind(user, serials[i], agent.claimCode)),
  );
  expect(replies.filter(({ body }) => body.bindState === 'bound')).toHaveLength(1);
});

test('a right code with an unlisted serial offers the machines, singly or all at once', async () => {
  const user = await newUser(server);
  const { agent, serials } = await newAgent(server, 14);
  const { body } = await bind(user, randomSerial(), agent.claimCode);
  expect(body).toMatchObject({ bindState: 'failed', bindError: 'not_listed' });
  for (const serial of serials.slice(0, 12)) {
    expect((await bind(user, serial)).body.bindState).toBe('bound');
  }
  const [relay] = (await user.call(machineApi.listAgents)).items;
  expect(relay.boundCount).toBe(12);
  expect(relay.offered.map(({ serial }) => serial)).toEqual(serials.slice(12));
  expect(await user.call(machineApi.bindAll, { params: { id: body.agentId } })).toEqual({
    bound: 2,
  });
});

test('unbinding the last machine frees the agent, whose old code is spent', async () => {
  const [seller, buyer] = [await newUser(server), await newUser(server)];
  const { agent, machine } = await newFleet(server, seller);
  const oldCode = agent.claimCode;
  await seller.call(machineApi.unbind, { params: machine });
  await until(() => agent.framesOf('bound').length === 2);
  expect((await bind(buyer, machine.serial, oldCode)).body.bindState).toBe('pending');
  const { body } = await bind(buyer, machine.serial, agent.claimCode);
  expect(body.bindState).toBe('bound');
  expect(body.id).not.toBe(machine.id);
});

test('an agent that was claimed and never used is freed after an hour', async () => {
  const { agent } = await newAgent(server);
  await bind(await newUser(server), randomSerial(), agent.claimCode);
  await until(() => agent.claimed);
  await server.advance(HOUR + MINUTE);
  expect(await until(() => !agent.claimed)).toBe(true);
});

test('a second agent takes a machine over only when its owner moves it, with the password', async () => {
  const user = await newUser(server);
  const { machine, agentId } = await newFleet(server, user);
  await server.advance(11 * MINUTE);
  const { agent } = await newAgent(server, [{ serial: machine.serial, capabilities: ['locate'] }]);
  const body = { claimCode: agent.claimCode };
  await bind(user, machine.serial, agent.claimCode);
  expect((await user.attempt(machineApi.moveToAgent, { body })).error.code).toBe(
    'step_up_required',
  );
  expect((await read(user, machine.id)).agentId).toBe(agentId);

  await user.stepUp();
  const moved = await user.call(machineApi.moveToAgent, { body });
  expect(await read(user, machine.id)).toMatchObject({
    agentId: moved.agentId,
    capabilities: ['locate'],
  });
  await until(() => agent.bound.has(machine.serial));
});

test('a new hello updates what a machine can do, and keeps the name that the owner gave', async () => {
  const user = await newUser(server);
  const { agent, machine } = await newFleet(server, user);
  await user.call(machineApi.rename, { params: machine, body: { name: " <b>Rack 'A'</b> " } });
  Object.assign(agent.options.machines[0], { name: 'Other', capabilities: [], model: 'LuxOS' });
  agent.sayHello();
  await until(() => agent.framesOf('bound').length === 2);
  expect(await read(user, machine.id)).toMatchObject({
    name: "<b>Rack 'A'</b>",
    model: 'LuxOS',
    capabilities: [],
  });
});

test('a bad machine in a hello is named, and costs the others nothing', async () => {
  const user = await newUser(server);
  const { agent, serials } = await newAgent(server, [{}, { model: 'S19\0' }, { serial: 'x' }, {}]);
  expect(agent.framesOf('error')).toMatchObject([
    { message: expect.stringMatching(/^machines\[1\].*model/s) },
  ]);
  expect((await bind(user, serials[0], agent.claimCode)).body.bindState).toBe('bound');
  expect((await user.call(machineApi.listAgents)).items).toMatchObject([
    { offered: [{ serial: serials[3] }] },
  ]);
});

test('a broken frame is answered with its cause and costs nothing else', async () => {
  const { agent } = await newAgent(server);
  agent.send({ type: 'ack', id: 'nope' });
  expect((await until(() => agent.framesOf('error')[0])).message).toContain('id');
});

test('one address gets a bounded number of unclaimed agents, and claimed ones still connect', async () => {
  const { agent } = await newFleet(server, await newUser(server));
  await agent.disconnect();
  const attempts = await Promise.allSettled(
    Array.from({ length: UNCLAIMED_LIMIT.perAddress + 1 }, () => newAgent(server)),
  );
  expect(attempts.some(({ status }) => status === 'rejected')).toBe(true);
  await expect(agent.connect()).resolves.toBe(agent);
});
