import { randomUUID } from 'node:crypto';
import { commandApi, HOUR, MINUTE, SECOND } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { startTestServer, until } from '../testing';
import { hibernate, locate, newSite, ruleIn, wake } from './testing/site';

const server = await startTestServer();
server.clock.freeze();

type Site = Awaited<ReturnType<typeof newSite>>;

/** Waits for this many to be done, and holds that no more were started. */
async function expectStarted(site: Site, batch: { id: string }, count: number) {
  await until(async () => ((await site.tally(batch)).done ?? 0) >= count);
  await server.advance(0);
  expect(site.proceeded()).toHaveLength(count);
}

test('hibernating 600 machines needs no wave', async () => {
  const site = await newSite(server, 600);
  await expectStarted(site, await site.sendToAll(hibernate), 600);
});

test('waking keeps to its waves through a restart and an outage of the site', async () => {
  const site = await newSite(server, 200);
  const batch = await site.sendToAll(wake);
  await expectStarted(site, batch, 20);
  await site.pass(10 * SECOND - 1);
  await expectStarted(site, batch, 20);
  await site.pass(1);
  await expectStarted(site, batch, 40);

  await server.restart();
  await site.agent.connect();
  await expectStarted(site, batch, 40);

  await site.dropLink();
  for (let step = 0; step < 18; step += 1) await server.advance(10 * SECOND);
  expect(await site.tally(batch)).toEqual({ done: 40, machine: 160 });
  await site.agent.connect();
  await site.agent.report();
  for (let count = 60; count <= 200; count += 20) {
    await expectStarted(site, batch, count);
    await site.pass(10 * SECOND);
  }
});

test('a stalled link does not gather several waves into one', async () => {
  const site = await newSite(server, 60);
  site.agent.policy = 'ignore';
  const batch = await site.sendToAll(wake);
  for (let step = 0; step < 3; step += 1) await site.pass(10 * SECOND);
  expect(await site.tally(batch)).toEqual({ sent: 20, wave: 40 });
});

test('a lone tap goes first, hibernate cancels a waiting wake, and stop cancels the rest', async () => {
  const site = await newSite(server, 6);
  await site.user.call(commandApi.saveWaves, { body: { size: 1, intervalS: 10 } });
  const [lone, ...rest] = site.machineIds;
  const batch = await site.sendToAll(wake, rest);
  await expectStarted(site, batch, 1);
  const tap = await site.send(wake, lone);
  await site.pass(10 * SECOND);
  await site.reaches(tap, 'done');
  await site.reaches(await site.send(hibernate, rest.at(-1)), 'done');
  expect(await site.tally(batch)).toEqual({ done: 1, cancelled: 1, wave: 3 });
  await site.user.call(commandApi.stopBatch, { params: batch });
  expect(await site.tally(batch)).toEqual({ done: 1, cancelled: 4 });
});

test('wakes do not run hours late after a server outage', async () => {
  const site = await newSite(server, 30);
  const batch = await site.sendToAll(wake);
  await expectStarted(site, batch, 20);
  await server.restart(3 * HOUR);
  await site.agent.connect();
  await site.agent.report();
  await server.advance(0);
  expect(await site.tally(batch)).toEqual({ done: 20, not_started: 10 });
});

test('a batch has a result for every machine that it named', async () => {
  const site = await newSite(server, [{}, {}, { capabilities: [] }]);
  const stranger = await newSite(server);
  await server.advance(MINUTE);
  await site.agent.report([site.machine.serial]);
  const body = {
    id: randomUUID(),
    machineIds: [...site.machineIds, stranger.machine.id],
    ...locate,
  };
  const batch = await site.user.call(commandApi.sendBatch, { body });
  await site.user.call(commandApi.sendBatch, { body });
  await expectStarted(site, batch, 1);
  expect((await site.user.call(commandApi.listBatches)).items).toMatchObject([
    { total: 4, pending: 1 },
  ]);
  await server.advance(MINUTE);
  expect(await site.tally(batch)).toEqual({
    done: 1,
    machine_offline: 1,
    unsupported: 1,
    not_found: 1,
  });
  expect((await stranger.user.attempt(commandApi.sendBatch, { body })).error?.code).toBe(
    'id_taken',
  );
});

test('a wake that takes over ten minutes expires on no machine', async () => {
  const site = await newSite(server, 8);
  await site.user.call(commandApi.saveWaves, { body: { size: 2, intervalS: 300 } });
  const batch = await site.sendToAll(wake);
  for (let count = 2; count < 8; count += 2) {
    await expectStarted(site, batch, count);
    await site.pass(5 * MINUTE);
  }
  await expectStarted(site, batch, 8);
});

test('with waves for each site, a silent agent holds up no other', async () => {
  const silent = await newSite(server, 5);
  const healthy = await newSite(server, 5, silent.user);
  silent.agent.policy = 'ignore';
  await silent.user.call(commandApi.saveWaves, { body: { perAgent: true } });
  const saved = await silent.user.call(commandApi.saveWaves, { body: { size: 2, intervalS: 10 } });
  expect(saved).toEqual({ size: 2, intervalS: 10, perAgent: true });
  const batch = await silent.sendToAll(wake, [...silent.machineIds, ...healthy.machineIds]);
  for (const count of [2, 4, 5]) {
    await expectStarted(healthy, batch, count);
    await healthy.pass(10 * SECOND);
  }
  expect(await silent.tally(batch)).toEqual({ done: 5, sent: 2, wave: 3 });
});

test("a manual wake of 501 goes ahead of a larger rule's, which is one batch", async () => {
  const ruled = await newSite(server, 600);
  const manual = await newSite(server, 501, ruled.user);
  await ruled.addRule(ruleIn(server, 1, 'wake'));
  await server.advance(MINUTE - 1 - (+server.clock.now() % MINUTE));
  await Promise.all([ruled.agent.report(), manual.agent.report()]);
  await server.advance(1);
  const { items } = await ruled.user.call(commandApi.listBatches);
  expect(items).toMatchObject([{ source: 'schedule', total: 600 }]);
  await expectStarted(ruled, items[0]!, 20);
  const batch = await manual.sendToAll(wake);
  await server.advance(10 * SECOND);
  await expectStarted(manual, batch, 20);
  expect(ruled.proceeded()).toHaveLength(20);
});
