import { randomUUID } from 'node:crypto';
import { commandApi, HOUR, MINUTE, SECOND, type Batch } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { startTestServer, until } from '../testing';
import { hibernate, locate, newSite, wake } from './testing/site';

const server = await startTestServer();
server.clock.freeze();

type Site = Awaited<ReturnType<typeof newSite>>;

async function tally({ user }: Site, { id }: Batch) {
  const counts: Record<string, number> = {};
  for (const each of (await user.call(commandApi.readBatch, { params: { id } })).results) {
    const key = each.error ?? each.waitingFor ?? each.state;
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}

/** Waits for this many to be done, and holds that no more were started. */
async function expectStarted(site: Site, batch: Batch, count: number) {
  await until(async () => ((await tally(site, batch)).done ?? 0) >= count);
  await server.advance(0);
  expect(site.proceeded()).toHaveLength(count);
}

test('hibernating 2,000 machines needs no wave', async () => {
  const site = await newSite(server, 2000);
  await expectStarted(site, await site.sendToAll(hibernate), 2000);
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
  expect(await tally(site, batch)).toEqual({ done: 40, machine: 160 });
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
  expect(await tally(site, batch)).toEqual({ sent: 20, wave: 40 });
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
  expect(await tally(site, batch)).toEqual({ done: 1, cancelled: 1, wave: 3 });
  await site.user.call(commandApi.stopBatch, { params: batch });
  expect(await tally(site, batch)).toEqual({ done: 1, cancelled: 4 });
});

test('wakes do not run hours late after a server outage', async () => {
  const site = await newSite(server, 30);
  const batch = await site.sendToAll(wake);
  await expectStarted(site, batch, 20);
  await server.restart(3 * HOUR);
  await site.agent.connect();
  await site.agent.report();
  await server.advance(0);
  expect(await tally(site, batch)).toEqual({ done: 20, not_started: 10 });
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
  expect(await tally(site, batch)).toEqual({
    done: 1,
    machine_offline: 1,
    unsupported: 1,
    not_found: 1,
  });
  expect((await stranger.user.attempt(commandApi.sendBatch, { body })).error?.code).toBe(
    'id_taken',
  );
});

test('2,000 machines wake twenty at a time, and none expires, through an outage in the middle', async () => {
  const site = await newSite(server, 2000);
  for (const { serial } of site.machines) site.agent.set(serial, { mode: 'hibernating' });
  const startedAt: number[] = [];
  site.agent.options.onFrame = ({ type }) =>
    type === 'proceed' && startedAt.push(+server.clock.now());
  const batch = await site.sendToAll(wake);
  async function wakeUpTo(total: number) {
    for (let count = total - 980; count <= total; count += 20) {
      await until(() => startedAt.length >= count);
      if (count === total) return until(async () => (await tally(site, batch)).done === total);
      if (count % 80 === 0) await site.agent.report();
      await server.advance(10 * SECOND);
    }
  }

  await site.agent.report();
  await wakeUpTo(1000);
  await site.dropLink();
  for (let step = 0; step < 30; step += 1) await server.advance(10 * SECOND);
  expect(await tally(site, batch)).toEqual({ done: 1000, machine: 1000 });
  await site.agent.connect();
  await site.agent.report();
  await wakeUpTo(2000);

  const gaps = startedAt.slice(20).map((at, earlier) => at - startedAt[earlier]!);
  expect(startedAt).toHaveLength(2000);
  expect(Math.min(...gaps)).toBe(10 * SECOND);
}, 240_000);
