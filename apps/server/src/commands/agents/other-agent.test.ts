import { randomUUID } from 'node:crypto';
import { commandApi } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { newFleet, newUser, startTestServer, until } from '../../testing';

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
