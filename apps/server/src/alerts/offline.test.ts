import { alertApi, HOUR, machineApi, MINUTE, SECOND } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { newWatchedFleet } from './testing/watched-fleet';

const server = await startTestServer();
server.clock.freeze();
await server.advance(0);

async function site(machines) {
  const fleet = await newWatchedFleet(server, machines);
  await fleet.user.call(machineApi.renameAgent, {
    params: { id: fleet.agentId },
    body: { name: 'Barn' },
  });
  await fleet.reports();
  return {
    ...fleet,
    titles: async () => (await fleet.notices()).map(({ title }) => title),
    async onlyOneReports(spanMs) {
      for (let spent = 0; spent < spanMs; spent += 50 * SECOND) {
        server.clock.jump(50 * SECOND);
        await fleet.agent.report([fleet.machine.serial]);
      }
    },
  };
}

test('a machine that never reported is called offline, counted from its binding', async () => {
  const { alerts, notices } = await newWatchedFleet(server);
  await server.advance(10 * MINUTE);
  expect(await alerts()).toMatchObject([{ type: 'offline', params: { minutes: 10 } }]);
  expect(await notices()).toMatchObject([{ data: { type: 'offline' } }]);
});

test('a dead relay is one critical notice, and its machines notify only if they stay away', async () => {
  const { user, agentId, setLink, onlyOneReports, notices, titles, activeCount } = await site(60);
  await setLink(false);
  await server.advance(2 * MINUTE - SECOND);
  expect(await titles()).toEqual([]);
  await server.advance(SECOND);
  expect(await notices()).toMatchObject([
    { title: 'Relay not connected: Barn', severity: 'critical', data: { agentId } },
  ]);
  await server.advance(10 * MINUTE);
  expect([await activeCount(), (await server.mailTo(user.email)).length]).toEqual([60, 1]);

  await setLink(true);
  await server.advance(0);
  await onlyOneReports(9 * MINUTE);
  expect((await titles()).slice(1)).toEqual(['Relay is back: Barn']);
  await onlyOneReports(1);
  expect((await titles()).slice(2)).toEqual(['Offline: 59 machines']);
});

test('dead machines behind a live relay are told in other words, also before a short offline time', async () => {
  const { user, reports, titles } = await site(3);
  await user.call(alertApi.saveRules, { body: { offlineMinutes: 1 } });
  await server.advance(MINUTE);
  await server.advance(MINUTE);
  await reports();
  expect(await titles()).toEqual(['No machine answers: Barn', 'Machines answer again: Barn']);
});

test('a relay that returns without its machines is told as that', async () => {
  const { setLink, titles } = await site(3);
  await setLink(false);
  await server.advance(2 * MINUTE);
  server.clock.jump(SECOND);
  await setLink(true);
  await server.advance(0);
  await server.advance(2 * MINUTE);
  expect(await titles()).toEqual([
    'Relay not connected: Barn',
    'Relay is back: Barn',
    'No machine answers: Barn',
  ]);
});

test('a link that keeps breaking does not put the notice off', async () => {
  const { setLink, titles } = await site(3);
  for (let minute = 0; minute < 5; minute++) {
    await setLink(false);
    await setLink(true);
    await server.advance(MINUTE);
  }
  expect(await titles()).toEqual(['No machine answers: Barn']);
});

test('a site that is down is recalled every 30 minutes, until its alerts are acknowledged', async () => {
  const { user, setLink, acknowledge, notices } = await site(1);
  await setLink(false);
  await server.advance(2 * MINUTE);
  await server.advance(30 * MINUTE);
  await acknowledge();
  await server.advance(30 * MINUTE);
  expect((await notices()).slice(1)).toMatchObject([{ body: '1 site is still down.' }]);
  expect(await server.mailTo(user.email)).toHaveLength(1);
});

test("a server's own outage calls no machine offline, and no site down", async () => {
  const { alerts, titles } = await site(1);
  await server.restart(60 * MINUTE);
  await server.advance(0);
  await server.advance(MINUTE);
  expect(await titles()).toEqual([]);
  await server.advance(9 * MINUTE - 1);
  expect(await alerts()).toEqual([]);
  await server.advance(1);
  expect(await alerts()).toMatchObject([{ type: 'offline', params: { minutes: 70 } }]);
});

test('a date that was 3 hours ahead for minutes hides neither heat nor silence', async () => {
  const [dead, hot] = [await site(1), await site(1)];
  const setWrongBy = async (spanMs) => {
    server.clock.setWrongBy(spanMs);
    await server.advance(0);
    await server.advance(2 * MINUTE);
  };
  await setWrongBy(3 * HOUR);
  await dead.reports();
  await hot.reports({ tempsC: [86] });
  await server.advance(0);
  await setWrongBy(0);
  await hot.reports({ tempsC: [110] }, MINUTE);
  expect((await hot.notices()).map(({ body }) => body).join()).toContain('110');
  expect((await dead.read()).status).toBe('offline');
});

test('5,000 machines that go down and come back make two notices', async () => {
  const { reports, titles, activeCount } = await site(5000);
  await server.advance(10 * MINUTE);
  expect(await activeCount()).toBe(5000);
  await reports();
  expect(await activeCount()).toBe(0);
  expect(await titles()).toEqual(['No machine answers: Barn', 'Machines answer again: Barn']);
});
