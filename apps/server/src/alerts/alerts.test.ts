import { accountApi, alertApi, MINUTE, SECOND } from '@rigdeck/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { publish } from '../platform/events';
import { newFleet, onPostgres, startSecondServer, startTestServer, until } from '../testing';
import { tellOwners } from './notices/tell-owners';
import { raiseAlerts } from './raise';
import { newWatchedFleet } from './testing/watched-fleet';

const server = await startTestServer();
server.clock.freeze();
await server.advance(0);

async function fleet(machines = 1) {
  const watched = await newWatchedFleet(server, machines);
  await watched.reports();
  return watched;
}
const inTransaction = (work) => server.ctx.db.transaction().execute(work);
const typesOf = (alerts) => alerts.map(({ type }) => type);

test('90 degrees raises a critical alert, a notice and a mail, in the language of each reader', async () => {
  const { user, machine, agentId, reports, alerts, notices, read } = await fleet([
    { name: '<b>Shed</b>' },
  ]);
  await user.call(accountApi.setLocale, { body: { locale: 'pt-BR' } });
  await reports({ tempsC: [90.5] });
  const message = 'A board reached 90.5\u00a0°C. The limit is 85\u00a0°C.';
  expect(await alerts()).toMatchObject([
    { type: 'overTemp', severity: 'critical', message, agentId },
  ]);
  expect((await read()).openAlerts).toEqual(['overTemp']);
  expect(await notices()).toMatchObject([
    {
      title: 'Too hot: <b>Shed</b>',
      body: message,
      data: { type: 'overTemp', count: 1, machineId: machine.id },
    },
  ]);
  expect((await server.mailTo(user.email))[0].text).toContain(
    '<b>Shed</b>: Uma placa chegou a 90,5',
  );
});

test('after the first mail, one every 5 minutes holds all that is new', async () => {
  const { user, reports, notices } = await fleet([{ name: 'Shed' }]);
  for (const trouble of [
    { tempsC: [90] },
    { errorCodes: ['fans'] },
    { tempsC: [99] },
    { mode: 'hibernating' },
  ]) {
    await reports(trouble);
    await server.advance(0);
  }
  expect([(await notices()).length, (await server.mailTo(user.email)).length]).toEqual([4, 1]);
  await reports({}, 210 * SECOND);
  const [mail, ...earlier] = await server.mailTo(user.email);
  expect(earlier).toHaveLength(1);
  expect(mail.subject).toBe('Rigdeck · Hardware fault: Shed, and 1 more');
  expect(mail.text).toMatch(/A fan has failed.*reached 99/s);
});

test('the list shows all alerts, the active ones, or the critical among those', async () => {
  const { user, reports, alerts } = await fleet();
  await reports({ mode: 'hibernating' });
  await reports({ mode: 'running', hashrateThs: 10 }, 6 * MINUTE);
  await reports({ tempsC: [90] });
  const shown = async (show) =>
    typesOf((await user.call(alertApi.list, { query: { show } })).items);
  expect(await shown('all')).toEqual(['overTemp', 'lowHashrate', 'unexpectedMode']);
  expect(await shown('active')).toEqual(['overTemp', 'lowHashrate']);
  expect(await shown('critical')).toEqual(['overTemp']);
  await user.call(alertApi.acknowledge, { params: (await alerts())[0] });
  expect([await shown('active'), await shown('critical')]).toEqual([['lowHashrate'], []]);
});

test('acknowledging takes a set, a type on one site, or all that were seen', async () => {
  const { user, agentId, reports, alerts, acknowledge, activeCount } = await fleet(600);
  const other = await newFleet(server, user);
  const trouble = { tempsC: [90], errorCodes: ['fans'] };
  await reports(trouble);
  const upTo = server.clock.now().toISOString();
  server.clock.jump(SECOND);
  other.agent.set(other.machine.serial, trouble);
  await other.agent.report();

  await acknowledge({ ids: [(await alerts())[0].id] });
  expect(await activeCount()).toBe(1201);
  await acknowledge({ type: 'overTemp', agentId });
  expect(await activeCount()).toBe(601);
  await acknowledge({ upTo });
  expect(await activeCount()).toBe(1);
  const first = await user.call(alertApi.list);
  const second = await user.call(alertApi.list, { query: { after: first.next } });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(200);
});

test('rules keep what a change leaves out, and take effect at the next report', async () => {
  const { user, reports, alerts } = await fleet();
  const save = (body) => user.call(alertApi.saveRules, { body });
  await Promise.all(
    [{ maxTempC: 60 }, { enabled: { hardwareFault: false } }, { offlineMinutes: 3 }].map(save),
  );
  expect(await user.call(alertApi.readRules)).toMatchObject({
    maxTempC: 60,
    offlineMinutes: 3,
    heatGuard: false,
    enabled: { hardwareFault: false, offline: true },
  });
  const openAfterReport = async () => {
    await reports({ errorCodes: ['110'] });
    return typesOf((await alerts()).filter(({ clearedAt }) => !clearedAt)).join();
  };
  await until(async () => (await openAfterReport()) === 'overTemp');
  await save({ maxTempC: 63, enabled: { hardwareFault: true } });
  await until(async () => (await openAfterReport()) === 'hardwareFault');
});

test("switching a type off ends that account's alerts of it, and no others", async () => {
  const [mine, theirs] = [await fleet(), await fleet()];
  for (const { reports } of [mine, theirs]) await reports({ tempsC: [90], errorCodes: ['fans'] });
  await mine.user.call(alertApi.saveRules, { body: { enabled: { hardwareFault: false } } });
  await server.advance(15 * SECOND);
  expect((await mine.read()).openAlerts).toEqual(['overTemp']);
  expect((await theirs.read()).openAlerts).toHaveLength(2);
});

test('a machine in repair gets only the alerts for heat and a changed pool', async () => {
  const { user, machine, reports, read } = await fleet();
  const pool = { url: 'pool.example:3333', worker: 'owner' };
  const hold = (hold_reason) =>
    inTransaction(async (trx) => {
      await trx.updateTable('machines').set({ hold_reason }).where('id', '=', machine.id).execute();
      await publish(trx, 'machines', user.userId, [machine.id]);
    });
  await reports({ pool, errorCodes: ['fans'] });
  await hold('repair');
  await reports({
    mode: 'running',
    tempsC: [90],
    errorCodes: ['PS:1'],
    pool: { ...pool, worker: 'stranger' },
  });
  await server.advance(20 * MINUTE);
  expect((await read()).openAlerts.sort()).toEqual(['overTemp', 'poolChanged']);
  await hold(null);
  await until(async () => (await reports(), (await read()).openAlerts.includes('hardwareFault')));
});

test('a missed schedule clears when the machine is in that mode, or when acknowledged', async () => {
  const { machine, reports, alerts, acknowledge } = await fleet();
  const miss = (action) =>
    inTransaction((trx) =>
      raiseAlerts(server.ctx, trx, [
        {
          machineId: machine.id,
          cause: { type: 'scheduleMissed', params: { action, time: '22:00' } },
        },
      ]),
    );
  await miss('wake');
  await until(async () => (await reports(), (await alerts())[0].clearedAt));
  await miss('hibernate');
  await reports({}, MINUTE);
  expect((await alerts())[0].clearedAt).toBeNull();
  await acknowledge();
  expect((await alerts())[0].clearedAt).not.toBeNull();
});

test('machines that were put back to sleep make one notice, and their alerts say so', async () => {
  const { user, machines, reports, alerts, notices } = await newWatchedFleet(server, 2);
  await reports({ mode: 'hibernating' });
  await reports({ mode: 'running' });
  const events = machines.map(({ id }) => ({
    userId: user.userId,
    machineId: id,
    type: 'putBackToSleep',
  }));
  await inTransaction((trx) => tellOwners(trx, events));
  await reports();
  expect((await alerts())[0].message).toContain('told it to hibernate again');
  expect((await notices()).map(({ title }) => title)).toContain('Sent back to sleep: 2 machines');
});

test("a healthy machine's reports write no alert state", async () => {
  const { machine, reports } = await newWatchedFleet(server);
  const pools = [{ url: 'pool.example:3333', worker: 'owner' }];
  const versions = async () =>
    (
      await sql`select xmin::text from alert_states where machine_id = ${machine.id}
        union all select xmin::text from machine_pools where machine_id = ${machine.id}`.execute(
        server.ctx.db,
      )
    ).rows;
  await reports({ pools, pool: pools[0], sharesAccepted: 1, sharesRejected: 0 });
  const before = await versions();
  await reports({ tempsC: [70], uptimeS: 4000, sharesAccepted: 9, sharesRejected: 1 }, MINUTE);
  await reports({ pools: undefined });
  expect([before.length, await versions()]).toEqual([2, before]);
});

test('the five minutes run on through a restart, and known trouble is not told again', async () => {
  const { agent, reports, alerts, notices } = await fleet();
  await reports({ hashrateThs: 10, tempsC: [90] }, 3 * MINUTE);
  await server.restart();
  await agent.connect();
  await reports({}, 2 * MINUTE);
  expect(typesOf(await alerts())).toEqual(['overTemp']);
  await reports();
  expect(typesOf(await alerts())).toEqual(['lowHashrate', 'overTemp']);
  expect(await notices()).toHaveLength(2);
});

test.runIf(onPostgres)('two servers raise an alert and tell it once', async () => {
  const second = await startSecondServer(server);
  await second.advance(0);
  const [some, all] = [await fleet(50), await fleet(3)];
  await all.setLink(false);
  server.clock.jump(50 * SECOND);
  for (let round = 0; round < 12; round++) {
    await some.agent.report([some.machine.serial]);
    server.clock.jump(50 * SECOND);
  }
  await Promise.all([server.advance(0), second.advance(0)]);
  expect(await some.alerts()).toHaveLength(49);
  expect(await some.notices()).toMatchObject([{ title: 'Offline: 49 machines' }]);
  expect(await all.notices()).toMatchObject([{ data: { type: 'agentDown' } }]);
});
