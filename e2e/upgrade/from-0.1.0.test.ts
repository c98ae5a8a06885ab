// The folder 0.1.0 was written by that release, from throwaway secrets: a backup with rows in every
// table, an agent's data folder, and in facts.json what its API answered at that moment.
import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { writeSecretFile } from '@rigdeck/cli-kit';
import { alertApi, authApi, commandApi, machineApi } from '@rigdeck/contract';
import { FakeAgent, startSimulatedMiner } from '@rigdeck/simulator';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { inspect } from '../../apps/server/src/backup/format';
import { loadRows } from '../../apps/server/src/backup/restore';
import { migrations } from '../../apps/server/src/migrations';
import { holdDatabase } from '../../apps/server/src/open-context';
import { readConfig } from '../../apps/server/src/platform/config';
import { migrate } from '../../apps/server/src/platform/db/migrate';
import { databaseEnv, until } from '../../apps/server/src/testing';
import { movableClock, startStandIn } from '../../apps/server/src/testing/stand-in';
import { carryOut } from '../system/main-job';
import { cleanUp, newHost, scratchFolder, startAgent } from '../system/programs';
import facts from './0.1.0/facts.json';

const fixture = (name) => fileURLToPath(new URL(`0.1.0/${name}`, import.meta.url));
const backupFile = fixture('server.backup');
const machineWith = (serial) =>
  facts.replies['/machines'].items.find((each) => each.serial === serial);

const isChart = ([path]) => path.endsWith('/history');
const charts = Object.entries(facts.replies).filter(isChart);
const records = Object.entries(facts.replies).filter((reply) => !isChart(reply));

/** Without wording, the last digits of a fraction, and the times that asking changes. */
function lastingPartsOf(reply) {
  return JSON.parse(JSON.stringify(reply), function (key, value) {
    if (key === 'message' || key === 'serverTime' || (key === 'lastSeenAt' && this.current))
      return expect.any(String);
    return typeof value === 'number' && !Number.isInteger(value) ? expect.closeTo(value) : value;
  });
}

async function restoreTheBackup(host) {
  expect(await host.run('restore', backupFile, '--move')).toMatchObject({
    code: 0,
    stdout: 'Restored 966 rows.\n',
  });
}

async function leaveAtTheOldSchema(host) {
  const config = readConfig(host.env);
  const header = await inspect(backupFile);
  const { db, close } = await holdDatabase(config, pino({ level: 'silent' }));
  await migrate(db, Object.fromEntries(header.migrations.map((name) => [name, migrations[name]])));
  await loadRows(db, backupFile, () => {});
  await writeSecretFile(config.masterKeyFile, header.masterKey);
  await close();
}

describe.each([
  ['a backup', restoreTheBackup],
  ['a database', leaveAtTheOldSchema],
])('%s of 0.1.0', (_, prepare) => {
  let server, host, owner;

  beforeAll(async () => {
    host = await newHost(await databaseEnv());
    await prepare(host);
    const clock = movableClock();
    clock.freeze();
    clock.jumpTo(facts.madeAt);
    server = await startStandIn({ env: host.env, onDisk: true, clock });
    const { refreshToken, deviceKey } = facts;
    const body = { refreshToken, deviceKey, attemptId: randomUUID() };
    const { accessToken } = await server.anonymous.call(authApi.refresh, { body });
    owner = server.anonymous.with({ authorization: `Bearer ${accessToken}` });
  });
  afterAll(async () => {
    await server?.stop();
    await cleanUp();
  });

  test.each(records)('answers %s with all that it did', async (path, reply) => {
    expect(await (await owner.fetch(path)).json()).toMatchObject(lastingPartsOf(reply));
  });

  test.each(charts)('draws %s with the same rollups', async (path, before) => {
    const { points } = await (await owner.fetch(path)).json();
    const rollups = before.points.filter(({ ts }) => ts < '2027-01-06T23:05');
    expect(rollups).toHaveLength(6);
    expect(points.slice(0, 6)).toMatchObject(lastingPartsOf(rollups));
  });

  // The fleet's last point is left out, since it is now weighted by time.
  const machineCharts = charts.filter(([path]) => path.startsWith('/machines'));
  test.each(machineCharts)('ends %s with the same reading', async (path, before) => {
    const { points } = await (await owner.fetch(path)).json();
    const { hashrateThs, powerW } = before.points.at(-1);
    expect(points.at(-1)).toMatchObject({ hashrateThs: expect.closeTo(hashrateThs, -1), powerW });
  });

  test('keeps every route', async () => {
    const { paths } = await (await owner.fetch('/openapi.json')).json();
    const routes = Object.entries(paths).flatMap(([path, verbs]) =>
      Object.keys(verbs).map((verb) => `${verb} ${path}`),
    );
    expect(routes).toEqual(expect.arrayContaining(facts.routes));
  });

  test('signs its known device in with the password alone', async () => {
    const { email, password, deviceKey } = facts;
    const body = { email, password, deviceKey, deviceLabel: 'Test phone' };
    const { accessToken } = await server.anonymous.call(authApi.login, { body });
    owner = server.anonymous.with({ authorization: `Bearer ${accessToken}` });
    expect((await owner.attempt(machineApi.list)).status).toBe(200);
  });

  test('carries out the pool change that was waiting, with its sealed password', async () => {
    const { secret, serials } = facts.firmwareAgent;
    const machines = serials.map((serial) => ({ serial }));
    const agent = new FakeAgent({
      url: server.url,
      ca: server.ca,
      now: server.clock.now,
      machines,
    });
    for (const serial of serials) agent.set(serial, machineWith(serial).latest);
    await Object.assign(agent, { secret }).connect();
    onTestFinished(() => agent.disconnect());
    const params = { id: machineWith('WAITING001').id, commandId: facts.waitingCommand.id };
    await until(async () => (await owner.call(commandApi.read, { params })).state === 'done');
    expect(agent.framesOf('proceed').map(({ payload }) => payload)).toEqual([
      { pools: facts.waitingCommand.pools },
    ]);
  });

  test("takes up its agent's folder: the same machines, the power profile and the lit light", async () => {
    const [antminer, nano] = await Promise.all(
      facts.miners.map((miner) => startSimulatedMiner(structuredClone(miner))),
    );
    onTestFinished(() => Promise.all([antminer.stop(), nano.stop()]));
    const folder = await scratchFolder();
    await cp(fixture('agent'), folder, { recursive: true });
    await startAgent(host, [antminer, nano], { folder });

    const wake = { type: 'setMode', payload: { mode: 'running' } };
    expect(await carryOut(owner, machineWith(antminer.state.serial).id, wake)).toMatchObject({
      state: 'done',
    });
    expect(antminer.state).toMatchObject({ mode: 'running', lowPower: true });
    await until(() => !nano.state.light);
    const { items: agents } = await (await owner.fetch('/agents')).json();
    expect(agents.map(({ offered }) => offered)).toEqual([[], []]);
  });

  test('has raised no new alert', async () => {
    await server.advance(0);
    const ids = ({ items }) => items.map(({ id }) => id);
    expect(ids(await owner.call(alertApi.list))).toEqual(ids(facts.replies['/alerts']));
  });
});
