import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import {
  accountApi,
  alertApi,
  defaultAlertRules,
  machineApi,
  MINUTE,
  noticeApi,
  SECOND,
} from '@rigdeck/contract';
import { afterAll, expect, test } from 'vitest';
import {
  newFleet,
  newUser,
  onPostgres,
  startSecondServer,
  startTestServer,
  until,
} from '../testing';

const delivered = [];
let gatewayStatus = 200;
const gateway = createServer(async (request, response) => {
  const push = await json(request);
  const isLoggedIn = request.headers.authorization === `Basic ${btoa('rigdeck:s3cret')}`;
  if (gatewayStatus === 200 && isLoggedIn) delivered.push(push);
  response.writeHead(gatewayStatus).end();
});
await once(gateway.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void gateway.close());

const server = await startTestServer({
  env: { RIGDECK_PUSH_WEBHOOK_URL: `http://rigdeck:s3cret@127.0.0.1:${gateway.address().port}` },
});
server.clock.freeze();
await server.advance(0);

async function fleet(machines = 1) {
  const user = await newUser(server);
  const made = await newFleet(server, user, machines);
  await made.agent.report();
  return {
    ...made,
    user,
    alerts: async () => (await user.call(alertApi.list)).items,
    pushes: async () => (await user.call(noticeApi.listPushes)).items,
    active: async () => (await user.call(machineApi.list)).totals.activeAlertCount,
    async reports(reading, spanMs = 15 * SECOND) {
      for (const { serial } of made.machines) made.agent.set(serial, reading);
      for (let spent = 0; spent < spanMs; spent += 15 * SECOND) {
        server.clock.jump(15 * SECOND);
        await made.agent.report();
      }
    },
  };
}

test('90 degrees raises a critical alert, a push and a mail, in the language of each reader', async () => {
  const { user, machine, reports } = await fleet([{ name: '<b>Shed</b>' }]);
  await user.call(accountApi.setLocale, { body: { locale: 'pt-BR' } });
  await user.call(noticeApi.savePushToken, {
    body: { token: 'phone-1', platform: 'android' },
    headers: { 'accept-language': 'pt-BR' },
  });
  await reports({ tempsC: [90.5] });
  expect((await user.call(alertApi.list)).items).toMatchObject([
    {
      type: 'overTemp',
      severity: 'critical',
      message: 'A board reached 90.5\u00a0°C. The limit is 85\u00a0°C.',
    },
  ]);
  expect(await until(() => delivered.find(({ token }) => token === 'phone-1'))).toEqual({
    token: 'phone-1',
    title: 'Muito quente: <b>Shed</b>',
    body: 'Uma placa chegou a 90,5\u00a0°C. O limite é 85\u00a0°C.',
    data: { type: 'overTemp', count: 1, machineId: machine.id },
  });
  expect((await server.mailTo(user.email))[0].text).toContain('<b>Shed</b>: Uma placa');
});

test('a push waits for a gateway that is down', async () => {
  const { user, reports } = await fleet();
  await user.call(noticeApi.savePushToken, { body: { token: 'phone-2', platform: 'ios' } });
  gatewayStatus = 503;
  await reports({ errorCodes: ['110'] });
  await server.advance(0);
  gatewayStatus = 200;
  await server.advance(10 * SECOND);
  expect(delivered.filter(({ token }) => token === 'phone-2')).toHaveLength(1);
  expect(server.logs.join()).not.toContain('s3cret');
});

test('after 30 minutes an acknowledged critical alert returns, and an acknowledged warning does not', async () => {
  const { user, reports, alerts, active } = await fleet();
  await reports({ tempsC: [90], hashrateThs: 10 }, 6 * MINUTE);
  expect(await active()).toBe(2);
  await user.call(alertApi.acknowledgeAll, { body: { upTo: (await alerts())[0].createdAt } });
  await reports({}, 24 * MINUTE);
  expect(await active()).toBe(0);
  await reports({}, 7 * MINUTE);
  expect(await alerts()).toMatchObject([
    { type: 'overTemp', acknowledged: false },
    { type: 'lowHashrate', acknowledged: true },
  ]);
});

test('the list shows all alerts, the active ones, or the critical among those', async () => {
  const { user, reports, alerts } = await fleet();
  await reports({ errorCodes: ['110'] });
  await reports({ errorCodes: [], hashrateThs: 10 }, 6 * MINUTE);
  await reports({ tempsC: [90] });
  const shown = async (show) =>
    (await user.call(alertApi.list, { query: { show } })).items.map(({ type }) => type);
  expect(await shown('all')).toEqual(['overTemp', 'lowHashrate', 'hardwareFault']);
  expect(await shown('active')).toEqual(['overTemp', 'lowHashrate']);
  expect(await shown('critical')).toEqual(['overTemp']);
  await user.call(alertApi.acknowledge, { params: (await alerts())[0] });
  expect([await shown('active'), await shown('critical')]).toEqual([['lowHashrate'], []]);
});

test('a fault that comes and goes notifies once while its alert is unread', async () => {
  const { reports, pushes } = await fleet();
  for (let round = 0; round < 4; round++) {
    await reports({ errorCodes: ['110'] }, MINUTE);
    await reports({ errorCodes: [] }, MINUTE);
  }
  await server.advance(0);
  expect(await pushes()).toHaveLength(1);
});

test('thresholds and toggles take effect at the next report', async () => {
  const { user, machine, reports, alerts } = await fleet();
  const body = { ...defaultAlertRules, maxTempC: 60, enabled: { hardwareFault: false } };
  await user.call(alertApi.saveRules, { body });
  expect((await user.call(machineApi.read, { params: machine })).status).toBe('faulty');
  await until(async () => (await reports({ errorCodes: [] }), (await alerts()).length > 0));
  await reports({ errorCodes: ['110'] });
  expect((await alerts()).map(({ type }) => type)).toEqual(['overTemp']);
  expect((await user.call(alertApi.readRules)).enabled).toMatchObject({
    hardwareFault: false,
    offline: true,
  });
});

test('a failed uplink is an alert for each machine and a handful of pushes', async () => {
  const { user, agent, machines, pushes, active } = await fleet(2000);
  server.clock.jump(10 * SECOND);
  await agent.report(machines.slice(700).map(({ serial }) => serial));
  await server.advance(10 * MINUTE - 10 * SECOND - 1);
  expect(await active()).toBe(0);
  for (const spanMs of [1, 10 * SECOND, 30 * SECOND]) await server.advance(spanMs);
  expect(await active()).toBe(2000);
  expect((await pushes()).map(({ title }) => title)).toEqual([
    'Offline: 1,300 machines',
    'Offline: 700 machines',
  ]);
  expect(await server.mailTo(user.email)).toHaveLength(2);

  const first = await user.call(alertApi.list);
  const second = await user.call(alertApi.list, { query: { after: first.next } });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(200);
  await agent.report();
  expect(await active()).toBe(0);
  await user.call(alertApi.saveRules, {
    body: { ...defaultAlertRules, enabled: { offline: false } },
  });
});

test('a machine that never reported is called offline, counted from its binding', async () => {
  const user = await newUser(server);
  await newFleet(server, user);
  await server.advance(10 * MINUTE);
  expect((await user.call(alertApi.list)).items).toMatchObject([
    { type: 'offline', params: { minutes: 10 } },
  ]);
});

test("a server's own outage calls no machine offline", async () => {
  const { alerts } = await fleet();
  await server.restart(60 * MINUTE);
  await server.advance(0);
  await server.advance(10 * MINUTE - 1);
  expect(await alerts()).toEqual([]);
  await server.advance(1);
  expect(await alerts()).toMatchObject([{ type: 'offline', params: { minutes: 70 } }]);
});

test('the five minutes and the thirty run on through a restart', async () => {
  const { agent, reports, alerts } = await fleet();
  await reports({ hashrateThs: 10, tempsC: [90] }, 3 * MINUTE);
  await server.restart();
  await agent.connect();
  await reports({}, 2 * MINUTE);
  expect((await alerts()).map(({ type }) => type)).toEqual(['overTemp']);
  await reports({});
  expect((await alerts()).map(({ type }) => type)).toEqual(['lowHashrate', 'overTemp']);
});

test.runIf(onPostgres)('two servers raise an alert and its push once', async () => {
  const second = await startSecondServer(server);
  await second.advance(0);
  const { alerts, pushes } = await fleet(50);
  server.clock.jump(10 * MINUTE);
  await Promise.all([server.advance(0), second.advance(0)]);
  await Promise.all([server.advance(MINUTE), second.advance(0)]);
  expect(await alerts()).toHaveLength(50);
  expect((await pushes()).reduce((sum, { data }) => sum + data.count, 0)).toBe(50);
});
