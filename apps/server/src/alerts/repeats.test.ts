import { HOUR, MINUTE, SECOND } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { sendReminders } from './notices/reminders';
import { checkSilence } from './offline';
import { newWatchedFleet, startSteppedServer } from './testing/watched-fleet';

const { server, step } = await startSteppedServer();

async function fleet(machines = 1) {
  const watched = await newWatchedFleet(server, machines);
  async function reports(reading, spanMs = 1, everyMs = 30 * SECOND) {
    watched.set(reading);
    for (let spent = 0; spent < spanMs; spent += everyMs) await step(everyMs, [watched]);
  }
  await reports({});
  return { ...watched, reports };
}

test('heat that returns after an acknowledgement is a new alert, and is told at once', async () => {
  const { reports, acknowledge, alerts, activeCount, notices } = await fleet();
  await reports({ tempsC: [90] });
  await acknowledge();
  await reports({ tempsC: [62] }, 2 * MINUTE);
  await reports({ tempsC: [105] });
  expect(await activeCount()).toBe(1);
  await acknowledge();
  await reports({ tempsC: [62] }, 2 * MINUTE);
  await reports({ tempsC: [86] });
  expect((await alerts()).map(({ params }) => params.tempC)).toEqual([86, 105, 90]);
  expect(await notices()).toHaveLength(3);
});

test('a new fault after an acknowledged one is a new alert, with both in words', async () => {
  const { reports, acknowledge, alerts, notices } = await fleet();
  await reports({ errorCodes: ['fans'] });
  await acknowledge();
  await reports({ errorCodes: ['fans', 'PS:2'] });
  const message =
    'The power supply reports a fault (code PS:2). A fan has failed or runs at the wrong speed (code fans).';
  expect(await alerts()).toMatchObject([{ message, acknowledged: false }, { acknowledged: true }]);
  expect((await notices())[1].body).toBe(message);
});

test('an unacknowledged alert stays one, follows the heat, and is told again 5 degrees higher', async () => {
  const { reports, alerts, notices } = await fleet();
  for (const tempC of [90, 94, 88]) await reports({ tempsC: [tempC] });
  await reports({ tempsC: [60] }, 2 * MINUTE);
  await reports({ tempsC: [91] });
  expect(await alerts()).toMatchObject([{ params: { tempC: 94 } }]);
  expect(await notices()).toHaveLength(1);
  await reports({ tempsC: [95] });
  expect(await alerts()).toMatchObject([{ params: { tempC: 95 } }]);
  expect(await notices()).toHaveLength(2);
});

test('a machine that overheats every 19 minutes for 4 hours is told each time', async () => {
  const { reports, alerts, notices } = await fleet();
  for (let round = 0; round < 12; round++) {
    await reports({ tempsC: [90 + 2 * round] });
    await reports({ tempsC: [62] }, 7 * 50 * SECOND, 50 * SECOND);
    server.clock.jump(19 * MINUTE - 380 * SECOND);
  }
  expect([(await alerts()).length, (await notices()).length]).toEqual([12, 12]);
});

test('120 lasting, acknowledged faults are not told again in 2 hours', async () => {
  const { reports, acknowledge, notices } = await fleet(120);
  await reports({ errorCodes: ['fans'] });
  await acknowledge();
  for (let round = 0; round < 4; round++) {
    await reports({}, 30 * MINUTE, 3 * MINUTE);
    await sendReminders(server.ctx);
  }
  expect(await notices()).toMatchObject([{ title: 'Hardware fault: 120 machines' }]);
});

test('acknowledged trouble is new again after an offline alert', async () => {
  const { reports, acknowledge, alerts } = await fleet();
  await reports({ errorCodes: ['fans'] });
  await acknowledge();
  server.clock.jump(10 * MINUTE);
  await checkSilence(server.ctx);
  await reports({ errorCodes: [] });
  await reports({ errorCodes: ['fans'] });
  expect((await alerts()).map(({ type }) => type)).toEqual([
    'hardwareFault',
    'offline',
    'hardwareFault',
  ]);
});

test('unacknowledged critical alerts get one reminder for all, every 30 minutes', async () => {
  const { reports, acknowledge, notices } = await fleet(2);
  await reports({ errorCodes: ['fans'], tempsC: [90] });
  const remindersAfter = async (spanMs) => {
    server.clock.jump(spanMs);
    await sendReminders(server.ctx);
    return (await notices()).filter(({ data }) => data.type === 'reminder');
  };
  expect(await remindersAfter(29 * MINUTE)).toEqual([]);
  expect(await remindersAfter(MINUTE)).toMatchObject([
    { body: '4 critical alerts are not acknowledged.' },
  ]);
  expect(await remindersAfter(29 * MINUTE)).toHaveLength(1);
  expect(await remindersAfter(MINUTE)).toHaveLength(2);
  await acknowledge();
  expect(await remindersAfter(HOUR)).toHaveLength(2);
});

test('a warning notifies once in 30 minutes, and late if it still stands then', async () => {
  const { reports, alerts, notices } = await fleet();
  for (const mode of ['hibernating', 'running', 'hibernating', 'running', 'hibernating']) {
    await reports({ mode });
  }
  await reports({}, 27 * MINUTE, 9 * MINUTE);
  expect([(await alerts()).length, (await notices()).length]).toEqual([3, 1]);
  await reports({}, MINUTE);
  expect(await notices()).toHaveLength(2);
});

test.each([
  ['critical alerts', { tempsC: [90] }, 25 * SECOND],
  ['warnings', { mode: 'hibernating' }, 5 * MINUTE],
])('the first of the %s goes at once, and the rest become one', async (_, trouble, windowMs) => {
  const names = ['Rig 1', 'Rig 10', 'Rig 2'];
  const { agent, machines, reports, notices } = await fleet(names.map((name) => ({ name })));
  for (const { serial } of machines) {
    agent.set(serial, trouble);
    await reports({}, 1, SECOND);
  }
  expect(await notices()).toMatchObject([{ data: { count: 1, machineId: machines[0].id } }]);
  await reports({}, 1, windowMs - 2 * SECOND);
  expect((await notices()).slice(1)).toMatchObject([{ body: 'Rig 2, Rig 10', data: { count: 2 } }]);
});

test('a code that flaps each minute stays one alert, and cleared alerts are bounded', async () => {
  const { reports, alerts } = await fleet();
  for (let round = 0; round < 25; round++) {
    await reports({ errorCodes: ['fans'], mode: 'hibernating' });
    await reports({ errorCodes: [], mode: 'running' });
  }
  const types = (await alerts()).map(({ type }) => type);
  expect(types.sort()).toEqual(['hardwareFault', ...Array(20).fill('unexpectedMode')]);
});

test('a backup pool, rejected shares and reboots each raise a warning', async () => {
  const { agent, machines, reports, alerts } = await fleet([
    { name: 'backup' },
    { name: 'rejected' },
    { name: 'reboots' },
  ]);
  const pools = ['main', 'backup'].map((host) => ({ url: `${host}.example:3333`, worker: 'me' }));
  await reports({ pools, pool: pools[0], sharesAccepted: 900, sharesRejected: 0 });
  agent.set(machines[0].serial, { pool: pools[1], pools: undefined });
  for (let round = 0; round < 11; round++) {
    agent.set(machines[1].serial, { sharesRejected: 3 * (round + 1) });
    agent.set(machines[2].serial, { uptimeS: (round % 3) * 30 });
    await reports({});
  }
  expect((await alerts()).map((alert) => `${alert.machineName}: ${alert.message}`).sort()).toEqual([
    'backup: Mining to its backup pool, backup.example:3333. Check its first pool.',
    'reboots: Restarted by itself at least three times in 30 minutes.',
    'rejected: Its pool rejects more than half of its shares.',
  ]);
});

test('times that a wrong clock left in the future silence nothing', async () => {
  const [dead, hot] = [await fleet(), await fleet()];
  server.clock.jump(3 * HOUR);
  await dead.reports({});
  await hot.reports({ tempsC: [86], hashrateThs: 10 });
  server.clock.jump(-3 * HOUR);
  await checkSilence(server.ctx);

  await hot.reports({ tempsC: [110] });
  expect((await hot.notices()).map(({ body }) => body).join()).toContain('110');
  await hot.reports({}, 10 * MINUTE);
  await checkSilence(server.ctx);
  expect((await hot.alerts()).map(({ type }) => type)).toEqual(['lowHashrate', 'overTemp']);
  expect(await dead.alerts()).toMatchObject([{ type: 'offline' }]);
});
