import { randomUUID } from 'node:crypto';
import {
  alertApi,
  commandApi,
  defaultAlertRules,
  liveCloseCodes,
  machineApi,
  MINUTE,
} from '@rigdeck/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import {
  newFleet,
  newUser,
  onPostgres,
  startSecondServer,
  startTestServer,
  until,
} from '../testing';
import { openPhone } from '../testing/phone';

const server = await startTestServer();

async function watched(machines = 1, through = server) {
  const user = await newUser(server);
  const fleet = await newFleet(server, user, machines);
  return { user, ...fleet, phone: await openPhone(through, await user.accessToken()) };
}

test('reports, alerts, pushes and totals arrive, and so does falling silent', async () => {
  const { agent, machine, phone } = await watched(2);
  expect(phone.frames[0].type).toBe('resync');
  agent.set(machine.serial, { tempsC: [90] });
  await agent.report();
  await until(() => phone.all('pushes').length > 0);
  expect(phone.all('alerts')).toMatchObject([{ type: 'overTemp', machineId: machine.id }]);
  expect(phone.all('totals').at(-1)).toMatchObject({
    online: 1,
    faulty: 1,
    hashrateThs: 200,
    activeAlertCount: 1,
  });

  await server.advance(MINUTE);
  await until(() => phone.all('totals').at(-1).offline === 2);
  expect(phone.all('readings').slice(-2)).toMatchObject([
    { status: 'offline' },
    { status: 'offline' },
  ]);
  expect(phone.all('totals').at(-1).hashrateThs).toBeNull();
});

test('a rename, an unbinding and a new threshold arrive', async () => {
  const { user, machine, phone } = await watched(2);
  await user.call(machineApi.rename, { params: machine, body: { name: 'Shed' } });
  await until(() => phone.all('machines').some(({ name }) => name === 'Shed'));
  await user.call(machineApi.unbind, { params: machine });
  expect(await until(() => phone.all('removedMachineIds')[0])).toBe(machine.id);
  await user.call(alertApi.saveRules, { body: { ...defaultAlertRules, maxTempC: 50 } });
  await until(() => phone.frames.filter(({ type }) => type === 'resync').length === 2);
});

test('a large fleet arrives in batches of bounded size', async () => {
  const { agent, phone } = await watched(2000);
  await agent.report();
  await until(() => phone.all('totals').at(-1)?.online === 2000);
  expect(phone.frames.length).toBeLessThan(30);
  expect(Math.max(...phone.frames.map((frame) => frame.readings?.length ?? 0))).toBeLessThanOrEqual(
    500,
  );
});

test('a bad token is closed as unauthorized', async () => {
  expect(await (await openPhone(server, 'nonsense')).closed).toBe(liveCloseCodes.unauthorized);
});

test.runIf(onPostgres)('a phone on one server sees and switches a machine on another', async () => {
  const second = await startSecondServer(server);
  const { user, agent, machine, phone } = await watched(1, second);
  await agent.report();
  const body = { id: randomUUID(), type: 'setMode', payload: { mode: 'hibernating' } };
  await user.through(second).call(commandApi.send, { params: machine, body });
  await until(() => phone.all('commands').some(({ state }) => state === 'done'));
  expect(await until(() => phone.all('totals').at(-1).hibernating)).toBe(1);
});

test.runIf(onPostgres)('a dropped LISTEN connection ends in a resync', async () => {
  const { agent, phone } = await watched();
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`.execute(server.ctx.db);
  await until(() => phone.frames.filter(({ type }) => type === 'resync').length > 1);
  await until(() => agent.report());
  expect(await until(() => phone.all('totals').at(-1)?.online)).toBe(1);
});
