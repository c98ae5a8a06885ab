import { randomUUID } from 'node:crypto';
import { commandApi, HOUR, machineApi, MINUTE, SECOND } from '@rigdeck/contract';
import { expect, test, vi } from 'vitest';
import { DatabaseUnavailable } from '../platform/db/database';
import { newAgent, onPostgres, startSecondServer, startTestServer, until } from '../testing';
import { hibernate, holdFor, locate, newSite, restart, ruleIn, wake } from './testing/site';

const server = await startTestServer();
server.clock.freeze();

test('a command runs once, however often its id and its ack are repeated', async () => {
  const site = await newSite(server);
  const command = await site.send(locate);
  await site.reaches(command, 'done');
  site.agent.send({ type: 'ack', id: command.id });
  expect((await site.attempt(locate, command.id)).body.state).toBe('done');
  expect((await site.attempt(restart, command.id)).error?.code).toBe('id_taken');
  const stranger = await newSite(server);
  expect((await stranger.attempt(locate, command.id)).error?.code).toBe('id_taken');
  expect(site.proceeded()).toEqual([command.id]);
  expect(site.agent.framesOf('drop')).toEqual([]);
  const { locateUntil } = await site.user.call(machineApi.read, { params: site.machine });
  expect(Date.parse(locateUntil!) - +server.clock.now()).toBe(300 * SECOND);
});

test('it expires at 60 s by the clock, and a late ack is dropped', async () => {
  const site = await newSite(server);
  site.agent.policy = 'ignore';
  const { id } = await site.send(locate);
  await server.advance(MINUTE - 1);
  expect((await site.read(id)).state).toBe('sent');
  server.clock.jump(1);
  site.agent.send({ type: 'ack', id });
  await until(() => site.agent.framesOf('drop').length);
  expect(await site.read(id)).toMatchObject({ state: 'expired', error: 'no_ack' });
  expect(site.proceeded()).toEqual([]);
});

test('one that finds no link expires unsent', async () => {
  const site = await newSite(server);
  await site.dropLink();
  const { id } = await site.send(wake);
  await server.advance(MINUTE);
  expect(await site.read(id)).toMatchObject({ state: 'expired', error: 'machine_offline' });
});

test('of ten mode changes at once, one is accepted', async () => {
  const site = await newSite(server);
  site.agent.policy = 'hang';
  const replies = await Promise.all(
    Array.from({ length: 10 }, (_, at) => site.attempt(at % 2 ? wake : hibernate)),
  );
  expect(replies.filter(({ status }) => status === 202)).toHaveLength(1);
  expect(replies.filter(({ error }) => error?.code === 'command_pending')).toHaveLength(9);
});

test('writes wait their turn without expiring, hibernate overtakes, and locate never waits', async () => {
  const site = await newSite(server);
  site.agent.policy = 'hang';
  const first = await site.reaches(await site.send(restart), 'acked');
  const second = await site.send(restart);
  const sleep = await site.send(hibernate);
  await site.reaches(await site.send(locate), 'acked');
  await site.pass(10 * MINUTE);
  expect(await site.read(first.id)).toMatchObject({ state: 'failed', error: 'unconfirmed' });
  await site.reaches(sleep, 'acked');
  expect((await site.read(second.id)).waitingFor).toBe('turn');
});

test('a reconnect brings offers and questions again, and another agent has no say', async () => {
  const [site, other] = [await newSite(server), await newSite(server)];
  site.agent.policy = 'hang';
  const acked = await site.reaches(await site.send(restart), 'acked');
  site.agent.policy = 'ignore';
  const sent = await site.send(locate);
  other.agent.send({ type: 'result', id: acked.id, ok: true });
  other.agent.send({ type: 'ack', id: sent.id });
  await until(() => other.agent.framesOf('drop').length);
  expect(other.agent.framesOf('command')).toEqual([]);
  expect((await site.history()).map(({ state }) => state)).toEqual(['sent', 'acked']);

  await site.dropLink();
  site.agent.policy = 'obey';
  await site.agent.connect();
  await site.reaches(sent, 'done');
  expect(site.agent.framesOf('ask')).toEqual([{ type: 'ask', id: acked.id }]);
});

test('a command can be cancelled until it is acked', async () => {
  const site = await newSite(server);
  const cancel = (commandId: string) =>
    site.user.attempt(commandApi.cancel, { params: { id: site.machine.id, commandId } });
  site.agent.policy = 'ignore';
  expect((await cancel((await site.send(wake)).id)).body.error).toBe('cancelled');
  site.agent.policy = 'hang';
  const acked = await site.reaches(await site.send(wake), 'acked');
  expect((await cancel(acked.id)).error?.code).toBe('already_started');
});

test.runIf(onPostgres)('the phone may be on another server than the agent', async () => {
  const site = await newSite(server);
  const phone = site.user.through(await startSecondServer(server));
  const body = { id: randomUUID(), ...restart };
  await site.reaches(await phone.call(commandApi.send, { params: site.machine, body }), 'done');
  expect(site.proceeded()).toEqual([body.id]);
});

test('after a move only the relay that acked is asked and heard', async () => {
  const site = await newSite(server, 2);
  site.agent.policy = 'hang';
  const command = await site.reaches(await site.send(restart), 'acked');
  const { agent: successor } = await newAgent(server, [{ serial: site.machine.serial }]);
  await site.user.call(machineApi.moveToAgent, { body: { claimCode: successor.claimCode } });
  await until(() => successor.bound.size);
  await successor.disconnect();
  await successor.connect();
  successor.send({ type: 'result', id: command.id, ok: false, error: 'not_started' });
  await site.reaches(await site.send(locate), 'done');
  expect(successor.framesOf('ask').map(({ id }) => id)).not.toContain(command.id);
  site.agent.send({ type: 'result', id: command.id, ok: true });
  await site.reaches(command, 'done');
});

test('a command of an unbound machine is dropped', async () => {
  const site = await newSite(server, 2);
  site.agent.policy = 'ignore';
  const { id } = await site.send(wake);
  await site.user.call(machineApi.unbind, { params: site.machine });
  site.agent.send({ type: 'ack', id });
  await until(() => site.agent.framesOf('drop').length);
  expect(site.proceeded()).toEqual([]);
});

test('a result outlasts a database outage, even past the deadline', async () => {
  const site = await newSite(server);
  site.agent.policy = 'hang';
  const command = await site.reaches(await site.send(locate), 'acked');
  const outage = vi.spyOn(server.ctx.db, 'transaction').mockImplementation(() => {
    throw new DatabaseUnavailable(new Error('a staged outage'));
  });
  site.agent.send({ type: 'result', id: command.id, ok: true });
  await until(() => server.logs.some((line) => line.includes('"job":"command answers"')));
  server.clock.jump(2 * MINUTE);
  outage.mockRestore();
  await server.advance(0);
  expect((await site.read(command.id)).state).toBe('done');
});

test.each([restart, wake])(
  'hibernate does not wait behind the $type of a dead, replaced agent',
  async (order) => {
    const site = await newSite(server, 3);
    const [early, late] = site.machines;
    site.agent.policy = 'hang';
    for (const { id } of [early!, late!]) await site.reaches(await site.send(order, id), 'acked');
    await site.dropLink();
    const waiting = await site.sendToAll(hibernate, [early!.id]);
    const { agent: successor } = await newAgent(server, [
      { serial: early!.serial },
      { serial: late!.serial },
    ]);
    await site.user.call(machineApi.moveToAgent, { body: { claimCode: successor.claimCode } });
    await until(async () => (await site.tally(waiting)).done);
    await site.reaches(await site.send(hibernate, late!.id), 'done');
    expect((await site.history()).map(({ error }) => error)).toEqual([null, 'unconfirmed']);
  },
);

test('a restart ends the countdown of a light, unless it was refused', async () => {
  const site = await newSite(server);
  const litUntil = async () =>
    (await site.user.call(machineApi.read, { params: site.machine })).locateUntil;
  await site.reaches(await site.send(locate), 'done');
  site.agent.policy = 'fail';
  await site.reaches(await site.send(restart), 'failed');
  expect(await litUntil()).not.toBeNull();
  site.agent.policy = 'obey';
  await site.reaches(await site.send(restart), 'done');
  expect(await litUntil()).toBeNull();
});

test('once a date three hours ahead is put right, no tap waits or runs late, and no rule is lost', async () => {
  const site = await newSite(server, 2);
  await site.user.call(commandApi.saveWaves, { body: { size: 1 } });
  await site.addRule(ruleIn(server, 30, 'hibernate'));
  async function setWrongBy(spanMs: number) {
    server.clock.setWrongBy(spanMs);
    await server.advance(0);
    await site.pass(2 * MINUTE);
  }
  await setWrongBy(3 * HOUR);
  await site.reaches(await site.send(restart), 'done');
  server.clock.setWrongBy(0);
  await server.advance(0);
  await site.pass(30 * SECOND);
  site.agent.policy = 'ignore';
  const unanswered = await site.send(restart);
  await setWrongBy(0);
  expect((await site.read(unanswered.id)).state).toBe('expired');

  site.agent.policy = 'obey';
  // The expired one keeps its place in the wave for one interval.
  await site.pass(10 * SECOND);
  await site.reaches(await site.send(restart), 'done');
  await site.settle(30 * MINUTE);
  expect(site.running()).toEqual([]);
});

test('a date three hours ahead for three seconds ends no hold, fires no rule and delays no tap', async () => {
  const site = await newSite(server, 2);
  await site.setHold(holdFor(server, 60), site.machineIds[1]);
  await site.addRule(ruleIn(server, 30, 'hibernate'));
  await site.settle();
  server.clock.setWrongBy(3 * HOUR);
  await site.reaches(await site.send(restart), 'done');
  await site.settle(3 * SECOND);
  server.clock.setWrongBy(0);
  await site.reaches(await site.send(restart), 'done');
  await site.settle(2 * MINUTE);
  expect(site.running()).toEqual([0]);
  await site.settle(30 * MINUTE);
  expect(site.running()).toEqual([]);
});
