import { alertApi, machineApi, MINUTE, SECOND, type Report } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { hibernate, holdFor, newSite, ruleIn, wake } from '../testing/site';

const server = await startTestServer();
server.clock.freeze();

const hot = { tempsC: [104] };
const cool = { tempsC: [40] };
const broken = { errorCodes: ['fan'] };

async function siteWith(...readings: Partial<Report>[]) {
  const site = await newSite(server, readings.length);
  site.machines.forEach(({ serial }, at) => site.agent.set(serial, readings[at]!));
  await site.agent.report();
  return site;
}

test('a machine that was hibernated at 104 °C is woken by nothing but Run with endHold', async () => {
  const site = await siteWith(hot);
  await site.addRule(ruleIn(server, 60, 'wake'));
  await site.reaches(await site.send(hibernate), 'done');
  site.agent.set(site.machine.serial, cool);
  const batch = await site.sendToAll({ ...hibernate, hold: holdFor(server, 30) });
  await site.settle();
  await site.settle(60 * MINUTE);
  expect(await site.tally(await site.restore(batch))).toEqual({ held: 1 });
  expect(await site.tally(await site.sendToAll({ ...wake, includeHeld: true }))).toEqual({
    held: 1,
  });
  expect((await site.attempt(wake)).error?.code).toBe('held');
  expect([site.running(), await site.hold()]).toEqual([[], { reason: 'fault', until: null }]);
  expect(await site.notices('faultHold')).toHaveLength(1);

  await site.reaches(await site.send({ ...wake, endHold: true }), 'done');
  expect(await site.hold()).toBeNull();
});

test('a mixed selection or a rule holds only what overheats, and a selection of faulty ones all', async () => {
  const reasons = (site) =>
    Promise.all(site.machineIds.map(async (id) => (await site.hold(id))?.reason));
  const [mixed, ruled, picked] = [
    await siteWith(hot, broken, cool),
    await siteWith(hot, broken),
    await siteWith(hot, broken),
  ];
  for (const site of [mixed, picked]) {
    await site.sendToAll(hibernate);
    await site.settle();
  }
  await ruled.addRule(ruleIn(server, 1, 'hibernate'));
  await ruled.settle(MINUTE);
  expect(await reasons(mixed)).toEqual(['fault', undefined, undefined]);
  expect(await reasons(ruled)).toEqual(['fault', undefined]);
  expect(await reasons(picked)).toEqual(['fault', 'fault']);
});

test('a fault hold lapses if its hibernate surely did not run, and stays if it may have', async () => {
  const [refused, unseen] = [await siteWith(broken), await siteWith(broken)];
  refused.agent.policy = 'fail';
  await refused.reaches(await refused.send(hibernate), 'failed');
  expect(await refused.hold()).toBeNull();

  unseen.agent.policy = 'hang';
  await unseen.reaches(await unseen.send(hibernate), 'acked');
  await unseen.agent.report();
  unseen.agent.policy = 'obey';
  await unseen.settle(5 * MINUTE);
  await unseen.settle(30 * SECOND);
  expect([unseen.running(), (await unseen.hold())?.reason]).toEqual([[], 'fault']);
});

test('the heat guard acts after two minutes at the limit, and only once it is on', async () => {
  const [guarded, unguarded] = [await siteWith(hot, cool), await siteWith(hot)];
  await guarded.user.call(alertApi.saveRules, { body: { heatGuard: true } });
  async function pass(spanMs: number) {
    await guarded.settle(spanMs);
    await unguarded.settle();
  }
  for (const seconds of [40, 40, 39]) await pass(seconds * SECOND);
  expect(guarded.running()).toEqual([0, 1]);
  await pass(SECOND);
  expect([guarded.running(), unguarded.running()]).toEqual([[1], [0]]);
  expect(await guarded.hold()).toEqual({ reason: 'heat', until: null });
  expect(await guarded.history()).toMatchObject([{ source: 'heatGuard', state: 'done' }]);
  expect(await guarded.notices('heatHold')).toHaveLength(1);
  expect((await guarded.attempt(wake)).error?.code).toBe('held');
});

test('a machine in repair is hibernated once, and then only the heat guard touches it', async () => {
  const site = await siteWith(broken);
  const repair = { reason: 'repair', until: null } as const;
  await site.user.call(alertApi.saveRules, { body: { heatGuard: true } });
  await site.addRule(ruleIn(server, 10, 'wake'));
  await site.addRule(ruleIn(server, 20, 'hibernate'));
  await site.setHold(repair);
  await site.settle();
  await site.settle(10 * MINUTE);
  expect(site.running()).toEqual([]);
  expect(
    await site.tally(await site.sendToAll({ ...wake, includeHeld: true, endHold: true })),
  ).toEqual({ held: 1 });

  site.agent.set(site.machine.serial, { mode: 'running', uptimeS: 5 });
  await site.settle();
  await site.setHold(repair);
  await site.settle(10 * MINUTE);
  expect(site.running()).toEqual([0]);
  await site.reaches(await site.send(wake), 'done');

  site.agent.set(site.machine.serial, hot);
  await site.pass(3 * MINUTE);
  await site.settle();
  expect([site.running(), await site.hold()]).toEqual([[], repair]);
  expect((await site.user.call(machineApi.endHold, { params: site.machine })).hold).toBeNull();
});
