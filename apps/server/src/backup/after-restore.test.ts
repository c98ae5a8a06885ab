import { commandApi, machineApi, MINUTE } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { callsTo, outcome } from '../auth/testing/accounts';
import { hibernate, holdFor, newSite, ruleIn, wake } from '../commands/testing/site';
import { startTestServer, until } from '../testing';
import { signIn } from '../testing/users';

const server = await startTestServer();
server.clock.freeze();

test('a restored backup runs no cancelled wake, fires no rule again, and revives no session', async () => {
  const site = await newSite(server, 4);
  const [held, ...rest] = site.machineIds;
  await site.user.call(commandApi.saveWaves, { body: { size: 1, intervalS: 1 } });
  await site.sendToAll(hibernate);
  await site.setHold(holdFor(server, null));
  await site.settle();
  await site.addRule(ruleIn(server, 2, 'hibernate'));
  await site.addRule(ruleIn(server, 6, 'wake'));
  const waking = await site.sendToAll(wake, rest);
  await until(async () => (await site.tally(waking)).done);
  const restore = await server.backUp();

  await site.user.call(commandApi.stopBatch, { params: waking });
  await site.settle(2 * MINUTE);
  await site.reaches(await site.send(wake, held), 'done');
  const started = site.proceeded();
  await restore();
  await site.agent.connect();
  await site.settle();

  expect([site.proceeded(), site.running()]).toEqual([started, [0]]);
  expect((await site.user.attempt(machineApi.list)).status).toBe(401);
  expect((await server.mailTo(site.user.email)).map(({ subject }) => subject)).toContain(
    'Your server was restored from a backup',
  );
  const owner = await signIn(server, site.user.userId);
  const { results } = await owner.call(commandApi.readBatch, { params: waking });
  expect(results.map(({ error }) => error)).toEqual([null, 'unconfirmed', 'unconfirmed']);
  const reasons = site.machineIds.map(
    async (id) => (await owner.call(machineApi.read, { params: { id } })).hold?.reason,
  );
  expect(await Promise.all(reasons)).toEqual([undefined, 'restored', 'restored', 'restored']);

  await site.settle(4 * MINUTE);
  expect([site.proceeded().length, site.running()]).toEqual([started.length + 1, [0]]);
});

test('a reset code that was used after the backup does not work again', async () => {
  const home = callsTo(server);
  const { email } = await home.signUp();
  await home.forgot(email);
  const code = await home.codeFor(email);
  const restore = await server.backUp();
  expect(await outcome(home.reset(email, code))).toBe(204);

  await restore();
  expect(await outcome(callsTo(server).reset(email, code))).toBe('wrong_code');
});
