import { randomUUID } from 'node:crypto';
import { HOUR, machineApi, MINUTE, SECOND } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import {
  newAgent,
  newFleet,
  newUser,
  onPostgres,
  startSecondServer,
  startTestServer,
  until,
} from '../testing';
import { SERVER_SILENCE_MS } from './link-state';

const server = await startTestServer();

const sitesOf = async (user) => (await user.call(machineApi.listAgents)).items;
const siteOnce = (user, connected) =>
  until(async () => (await sitesOf(user)).find((site) => site.connected === connected));

test('a site has the name given with its claim, or else a numbered one, and can be renamed', async () => {
  const user = await newUser(server);
  const { agent, serials } = await newAgent(server);
  const body = { serial: serials[0], claimCode: agent.claimCode, agentName: ' Galpão ' };
  await user.call(machineApi.bind, { body });
  const { agentId } = await newFleet(server, user);
  await newFleet(server, user);
  expect((await sitesOf(user)).map(({ name }) => name)).toEqual(['Galpão', 'Relay 1', 'Relay 2']);

  const rename = (who, name) =>
    who.attempt(machineApi.renameAgent, { params: { id: agentId }, body: { name } });
  expect((await rename(user, '<b>Barn</b>')).body.name).toBe('<b>Barn</b>');
  expect((await rename(user, ' ')).status).toBe(400);
  expect((await rename(await newUser(server), 'Mine')).status).toBe(404);
});

test('the version, addresses and firmware follow the hello', async () => {
  const user = await newUser(server);
  const { agent, machine } = await newFleet(server, user, [
    { address: '127.0.0.7', firmware: 'luxos' },
  ]);
  const read = () => user.call(machineApi.read, { params: machine });
  expect(await read()).toMatchObject({ address: '127.0.0.7', firmware: 'luxos' });
  expect(await sitesOf(user)).toMatchObject([{ version: null }]);
  agent.options.machines[0].address = '127.0.0.8';
  agent.options.hello = { version: '0.2.0' };
  agent.sayHello();
  await until(() => agent.framesOf('bound').length === 2);
  expect((await read()).address).toBe('127.0.0.8');
  expect(await sitesOf(user)).toMatchObject([{ version: '0.2.0' }]);
});

test('a link that closes is told to the owner, and keeps the time of its last contact', async () => {
  const user = await newUser(server);
  const { agent, agentId } = await newFleet(server, user);
  await siteOnce(user, true);
  await server.advance(5 * MINUTE);
  const told = [];
  server.ctx.events.on('agents', (userId, ids) => userId === user.userId && told.push(...ids));
  const closedAt = server.clock.now().getTime();
  await agent.disconnect();
  await siteOnce(user, false);
  await until(() => told.includes(agentId));
  await server.advance(5 * MINUTE);
  const [{ lastContactAt }] = await sitesOf(user);
  expect(Math.abs(Date.parse(lastContactAt) - closedAt)).toBeLessThan(MINUTE);
  await agent.connect();
  await siteOnce(user, true);
});

test.each([
  ['falls silent', SERVER_SILENCE_MS + SECOND],
  ['last wrote under a date that was ahead', -HOUR],
])('the links of a server that %s count as closed', async (_, agoMs) => {
  const user = await newUser(server);
  const { agent, agentId } = await newFleet(server, user);
  await siteOnce(user, true);
  await agent.disconnect();
  await siteOnce(user, false);
  const { db } = server.ctx;
  const crashed = { id: randomUUID(), seen_at: new Date(server.clock.now().getTime() - agoMs) };
  await db.updateTable('agents').set({ server_id: crashed.id }).where('id', '=', agentId).execute();
  await db.insertInto('servers').values(crashed).execute();
  await server.advance(0);
  expect(await sitesOf(user)).toMatchObject([
    { connected: false, lastContactAt: crashed.seen_at.toISOString() },
  ]);
});

test('a server that was wrongly taken for dead marks its links as open again', async () => {
  const user = await newUser(server);
  await newFleet(server, user);
  await siteOnce(user, true);
  await server.ctx.db.updateTable('agents').set({ server_id: null }).execute();
  await server.ctx.db.deleteFrom('servers').execute();
  await server.advance(0);
  expect(await sitesOf(user)).toMatchObject([{ connected: true }]);
});

test('after a restart a site is not connected until it has come back', async () => {
  const user = await newUser(server);
  await newFleet(server, user);
  await siteOnce(user, true);
  await server.restart();
  expect(await sitesOf(user)).toMatchObject([{ connected: false }]);
});

test.runIf(onPostgres)('a site that moves to another server stays connected', async () => {
  const user = await newUser(server);
  const { agent, agentId } = await newFleet(server, user);
  const second = await startSecondServer(server);
  Object.assign(agent.options, { url: second.url, ca: second.ca });
  await agent.connect();
  await until(() => !server.ctx.agents.byAgentId.has(agentId));
  await server.advance(0);
  await siteOnce(user, true);
  await agent.disconnect();
  expect(await siteOnce(user, false)).toMatchObject({ id: agentId });
});
