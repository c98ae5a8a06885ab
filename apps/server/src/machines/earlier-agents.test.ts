import { randomUUID } from 'node:crypto';
import { commandApi, machineApi } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { newFleet, newUser, startTestServer, until } from '../testing';

const server = await startTestServer();

test('an agent with the hello of 0.1.0 is watched and switched, and gets no newer frame', async () => {
  const user = await newUser(server);
  const { agent, machine } = await newFleet(server, user);
  await agent.report();
  await user.call(commandApi.send, {
    params: machine,
    body: { id: randomUUID(), type: 'locate', payload: { on: true } },
  });
  await until(async () => (await user.call(machineApi.read, { params: machine })).locateUntil);

  // A newer agent would now be welcomed, and reminded of the light.
  await agent.disconnect();
  await agent.connect();
  expect(await agent.report()).toBe(true);
  const types = new Set(agent.received.map(({ type }) => type));
  expect([...types].sort()).toEqual(['bound', 'boundChange', 'command', 'proceed', 'stored']);
});
