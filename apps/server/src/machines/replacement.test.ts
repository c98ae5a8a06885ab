import { historyApi, HOUR, machineApi } from '@rigdeck/contract';
import { randomSerial } from '@rigdeck/simulator';
import { expect, test } from 'vitest';
import { newAgent, newFleet, newUser, startTestServer, until } from '../testing';

const server = await startTestServer();

const agentOf = async (user, params) => (await user.call(machineApi.read, { params })).agentId;

async function replaceWith(user, machines) {
  const { agent } = await newAgent(server, machines);
  const body = { claimCode: agent.claimCode };
  return { agent, ...(await user.call(machineApi.moveToAgent, { body })) };
}

async function kill(user, { agent, agentId }) {
  await agent.disconnect();
  await until(async () =>
    (await user.call(machineApi.listAgents)).items.some(
      ({ id, connected }) => id === agentId && !connected,
    ),
  );
}

async function find(agent, ...machines) {
  const answers = agent.framesOf('bound').length;
  agent.options.machines.push(...machines);
  agent.sayHello();
  await until(() => agent.framesOf('bound').length > answers);
}

test("a machine found late follows through two replacements, and another site's stays", async () => {
  const user = await newUser(server);
  const other = await newFleet(server, user);
  const first = await newFleet(server, user, 2);
  const [on, off] = first.machines;
  await kill(user, first);
  await kill(user, await replaceWith(user, [on]));
  const { agent, agentId } = await replaceWith(user, [on]);
  await find(agent, off, other.machine);
  expect(await agentOf(user, off)).toBe(agentId);
  expect(await agentOf(user, other.machine)).toBe(other.agentId);
  expect((await user.call(machineApi.listAgents)).items).toMatchObject([
    { id: other.agentId, name: 'Relay 1' },
    { id: agentId, name: 'Relay 2', boundCount: 2 },
  ]);
});

test('nothing follows to a replacement that has since gone to another account', async () => {
  const [seller, buyer] = [await newUser(server), await newUser(server)];
  const old = await newFleet(server, seller, 2);
  const [sold, kept] = old.machines;
  const { agent } = await replaceWith(seller, [sold]);
  await until(() => agent.claimed);
  await seller.call(machineApi.unbind, { params: sold });
  await until(() => agent.framesOf('bound').length === 2);
  await buyer.call(machineApi.bind, { body: { serial: sold.serial, claimCode: agent.claimCode } });
  await find(agent, kept);
  expect(await agentOf(seller, kept)).toBe(old.agentId);
});

test('an address moves a machine of the replaced site, and not one of another site', async () => {
  const user = await newUser(server);
  const nameless = () => ({
    serial: `RD${randomSerial()}`,
    address: '127.0.0.2',
    marks: { serial: null, mac: null },
    limitation: 'no_identity',
  });
  const other = await newFleet(server, user, [nameless()]);
  const old = await newFleet(server, user, [{}, nameless()]);
  const { agentId, moved } = await replaceWith(user, [old.machine, nameless()]);
  expect(moved).toBe(2);
  expect(await agentOf(user, old.machines[1])).toBe(agentId);
  expect(await agentOf(user, other.machine)).toBe(other.agentId);
});

test("a site's history goes to the agent that replaces it", async () => {
  const user = await newUser(server);
  const old = await newFleet(server, user);
  await old.agent.report();
  await server.advance(HOUR / 2);
  const ratesOf = async (agentId) =>
    (await user.call(historyApi.fleet, { query: { agentId } })).points
      .map(({ hashrateThs }) => hashrateThs)
      .filter(Boolean);
  const before = await ratesOf(old.agentId);
  expect(before).not.toEqual([]);
  await user.stepUp();
  const { agentId } = await replaceWith(user, old.machines);
  expect(await ratesOf(agentId)).toEqual(before);
});
