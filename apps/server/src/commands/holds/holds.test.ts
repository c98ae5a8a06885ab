import { randomUUID } from 'node:crypto';
import { alertApi, commandApi, machineApi, MINUTE, ratedPowerApi, SECOND } from '@rigdeck/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { onPostgres, startSecondServer, startTestServer, until } from '../../testing';
import { hibernate, holdFor, locate, newSite, ruleIn, wake } from '../testing/site';

const server = await startTestServer();
server.clock.freeze();

/** Its last `asleep` machines sleep from the start, and no wave is ever full. */
async function siteOf(count: number, asleep = 0) {
  const site = await newSite(server, count);
  await site.user.call(commandApi.saveWaves, { body: { size: 5000 } });
  for (const { serial } of site.machines.slice(count - asleep))
    site.agent.set(serial, { mode: 'hibernating' });
  await site.agent.report();
  async function curtail(minutes?: number | null) {
    const hold = minutes === undefined ? null : holdFor(server, minutes);
    const batch = await site.sendToAll({ ...hibernate, hold });
    await site.settle();
    return batch;
  }
  const missed = async () =>
    (await site.user.call(alertApi.list)).items.filter(({ type }) => type === 'scheduleMissed');
  return { ...site, curtail, missed };
}

test('a wake rule skips a curtailed site, says so once, and counts when the hold ends', async () => {
  const site = await siteOf(4, 1);
  await site.addRule(ruleIn(server, 45, 'wake'));
  await site.curtail(90);
  await site.settle(45 * MINUTE);
  expect(site.running()).toEqual([]);
  expect((await site.history())[0]).toMatchObject({ source: 'schedule', error: 'held' });
  expect(await site.notices('wakeSkipped')).toMatchObject([{ data: { count: 4 } }]);
  await site.settle(45 * MINUTE - 1);
  expect(site.running()).toEqual([]);
  await site.settle(1);
  expect([site.running(), await site.hold(), await site.missed()]).toEqual([range(4), null, []]);
});

test.each([undefined, null, 90])(
  'restoring a hibernate held for %s minutes wakes the 105 of 126 that ran',
  async (minutes) => {
    const site = await siteOf(126, 21);
    const batch = await site.curtail(minutes);
    const restore = await site.restore(batch);
    await site.settle();
    expect(site.running()).toEqual(range(105));
    expect(await site.tally(restore)).toEqual({ done: 105, not_needed: 21 });
    expect(await site.hold(site.machineIds.at(-1))).toBeNull();
    expect(await site.user.call(commandApi.readBatch, { params: batch })).toMatchObject({
      restoredBy: restore.id,
      shed: { powerW: 105 * 3250, estimatedPowerW: null, unknownPowerCount: 0 },
    });
  },
);

test('the power shed counts what gave no watts apart', async () => {
  const site = await newSite(server, [{}, { model: 'Rated' }, { model: 'Unrated' }]);
  for (const { serial } of site.machines.slice(1)) site.agent.set(serial, { powerW: null });
  await site.agent.report();
  await site.user.call(ratedPowerApi.save, { body: { model: 'Rated', watts: 3000 } });
  const batch = await site.sendToAll(hibernate);
  await site.settle();
  const { shed } = await site.user.call(commandApi.readBatch, { params: batch });
  expect(shed).toEqual({ powerW: 3250, estimatedPowerW: 3000, unknownPowerCount: 1 });
});

test('a hold can be extended but not shortened, and still wakes only what ran', async () => {
  const site = await siteOf(3, 1);
  await site.curtail(60);
  await site.curtail(120);
  await site.curtail(30);
  expect(await site.hold()).toEqual(holdFor(server, 120));
  await site.settle(119 * MINUTE);
  expect(site.running()).toEqual([]);
  await site.settle(MINUTE);
  expect(site.running()).toEqual([0, 1]);
});

test("a restore leaves a machine's own hold, and what was asked for since", async () => {
  const site = await siteOf(3);
  await site.setHold(holdFor(server, 60));
  const batch = await site.curtail(null);
  await site.reaches(await site.send(hibernate, site.machineIds[1]), 'done');
  const restore = await site.restore(batch);
  await site.settle();
  expect(await site.tally(restore)).toEqual({ held: 1, not_needed: 1, done: 1 });
  await site.settle(60 * MINUTE);
  expect(site.running()).toEqual([0, 2]);
});

test("a sleep rule at a hold's very end wakes nothing", async () => {
  const site = await siteOf(2);
  server.clock.jump(MINUTE - (+server.clock.now() % MINUTE));
  await site.addRule(ruleIn(server, 60, 'hibernate'));
  await site.curtail(60);
  await site.settle(60 * MINUTE);
  expect((await site.history()).map(({ payload }) => payload)).toEqual([
    hibernate.payload,
    hibernate.payload,
  ]);
  expect(await site.hold()).toBeNull();
});

test('hibernating all during a wake ends with all asleep, and a restore counts that wake', async () => {
  const site = await siteOf(30, 30);
  await site.user.call(commandApi.saveWaves, { body: { size: 20 } });
  site.agent.policy = 'hang';
  const waking = await site.sendToAll(wake);
  await until(() => site.proceeded().length === 20);
  await site.pass(3 * SECOND);
  site.agent.policy = 'obey';
  const started = site.proceeded();
  const batch = await site.sendToAll(hibernate);
  for (const { serial } of site.machines.slice(0, 20)) site.agent.set(serial, { mode: 'running' });
  await site.agent.report();
  for (const id of started) site.agent.send({ type: 'result', id, ok: true });
  await site.settle();
  expect(await site.tally(waking)).toEqual({ done: 20, cancelled: 10 });
  expect([await site.tally(batch), site.running()]).toEqual([{ done: 30 }, []]);

  await site.user.call(commandApi.saveWaves, { body: { size: 100 } });
  await site.restore(batch);
  await site.settle();
  expect(site.running()).toEqual(range(30));
});

test('a hold cancels a wake that was offered and not acked', async () => {
  const site = await siteOf(1, 1);
  site.agent.policy = 'ignore';
  const { id } = await site.reaches(await site.send(wake), 'sent');
  await site.setHold(holdFor(server, null));
  expect((await site.read(id)).error).toBe('cancelled');
});

test('Run ends a manual hold, a selection only with includeHeld, and ending it wakes nothing', async () => {
  const site = await siteOf(3);
  const [first, second, third] = site.machineIds as [string, string, string];
  await site.curtail(null);
  expect(await site.tally(await site.sendToAll(wake))).toEqual({ held: 3 });
  await site.send(wake, first);
  await site.sendToAll({ ...wake, includeHeld: true }, [second]);
  await site.user.call(machineApi.endHold, { params: { id: third } });
  await site.settle();
  expect(site.running()).toEqual([0, 1]);
  expect(await Promise.all(site.machineIds.map((id) => site.hold(id)))).toEqual([null, null, null]);
});

test('stopping a batch takes back the holds that it set, and gives back those that it ended', async () => {
  const site = await siteOf(1);
  site.agent.policy = 'ignore';
  const stop = (params: { id: string }) => site.user.call(commandApi.stopBatch, { params });
  await stop(await site.sendToAll({ ...hibernate, hold: holdFor(server, null) }));
  expect(await site.hold()).toBeNull();
  site.agent.policy = 'obey';
  await site.curtail(null);
  site.agent.policy = 'ignore';
  await stop(await site.sendToAll({ ...wake, includeHeld: true }));
  expect(await site.hold()).toEqual(holdFor(server, null));
});

test("a hold's end goes in waves, waits ten minutes for an offline machine, and is then missed", async () => {
  const site = await siteOf(3);
  await site.user.call(commandApi.saveWaves, { body: { size: 1, intervalS: 30 } });
  await site.curtail(30);
  server.clock.jump(30 * MINUTE - 1);
  await site.agent.report(site.machines.slice(1).map(({ serial }) => serial));
  await server.advance(1);
  const [ending] = (await site.user.call(commandApi.listBatches)).items;
  await until(async () => (await site.tally(ending!)).done);
  expect(await site.tally(ending!)).toEqual({ done: 1, wave: 1, machine: 1 });
  await server.advance(30 * SECOND);
  await until(async () => (await site.tally(ending!)).done === 2);
  await server.advance(10 * MINUTE);
  expect(await site.missed()).toMatchObject([
    { machineId: site.machine.id, params: { action: 'wake' } },
  ]);
});

test('a hold that cannot be kept is refused, with the reason', async () => {
  const site = await newSite(server, [{ capabilities: ['locate'] }]);
  const put = async (body) =>
    (await site.user.attempt(machineApi.setHold, { params: site.machine, body })).error;
  expect((await put(holdFor(server, -1)))?.fields).toEqual({ until: 'Pick a time in the future.' });
  expect((await put({ ...holdFor(server, 5), reason: 'repair' }))?.fields).toHaveProperty('until');
  expect((await put(holdFor(server, 5)))?.code).toBe('unsupported');
  await expect(site.sendToAll({ ...wake, hold: holdFor(server, 5) })).rejects.toThrow(
    'Only a hibernate',
  );
  await expect(site.restore(await site.sendToAll(locate))).rejects.toThrow('not_restorable');
  await expect(site.restore({ id: randomUUID() })).rejects.toThrow('not_found');
});

test('holds survive a restart, and act once however many servers run', async () => {
  const site = await siteOf(300);
  await site.curtail(60);
  await server.restart(30 * MINUTE);
  await site.agent.connect();
  const servers = onPostgres ? [server, await startSecondServer(server)] : [server];
  async function allServersAct() {
    await site.agent.report();
    await Promise.all(servers.map((each) => each.advance(0)));
    await site.settle();
  }
  site.agent.set(site.machine.serial, { mode: 'running' });
  await allServersAct();
  expect([site.running(), site.proceeded().length]).toEqual([[], 301]);
  server.clock.jump(30 * MINUTE);
  await allServersAct();
  expect([site.running(), site.proceeded().length]).toEqual([range(300), 601]);
  expect((await site.user.call(commandApi.listBatches)).items).toHaveLength(2);
});
