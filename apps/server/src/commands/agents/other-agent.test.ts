import { randomUUID } from 'node:crypto';
import { commandApi } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { newFleet, newUser, startTestServer, until } from '../../testing';
import { locate, newSite } from '../testing/site';

const server = await startTestServer();

test("the account's other agent can neither start a command nor say how it ended", async () => {
  const user = await newUser(server);
  const [own, other] = [await newFleet(server, user), await newFleet(server, user)];
  await own.agent.report();
  own.agent.policy = 'ignore';
  const id = randomUUID();
  const params = { id: own.machine.id, commandId: id };
  const state = async () => (await user.call(commandApi.read, { params })).state;
  await user.call(commandApi.send, { params, body: { id, type: 'locate', payload: { on: true } } });

  // Answers are handled in order, so the drop for a made-up id shows that the one before was seen.
  async function intrude(frame) {
    const probe = randomUUID();
    other.agent.send(frame);
    other.agent.send({ type: 'ack', id: probe });
    await until(() => other.agent.framesOf('drop').some((drop) => drop.id === probe));
  }

  await intrude({ type: 'ack', id });
  expect([await state(), other.agent.framesOf('proceed')]).toEqual(['sent', []]);
  own.agent.policy = 'hang';
  own.agent.send({ type: 'ack', id });
  await until(async () => (await state()) === 'acked');
  await intrude({ type: 'result', id, ok: true });
  expect(await state()).toBe('acked');
});

test('an ack on a link that was replaced lets no copy of the agent proceed', async () => {
  const site = await newSite(server);
  const { agent, agentId } = site;
  agent.policy = 'ignore';
  const command = await site.send(locate);
  const oldLink = server.ctx.agents.byAgentId.get(agentId);
  await site.dropLink();
  await agent.connect();
  server.ctx.agents.emit('ack', oldLink, { type: 'ack', id: command.id });
  await server.advance(0);
  expect([(await site.read(command.id)).state, site.proceeded()]).toEqual(['sent', []]);
});
