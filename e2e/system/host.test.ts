import { randomUUID } from 'node:crypto';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  authApi,
  commandApi,
  historyApi,
  machineApi,
  poolApi,
  scheduleApi,
  warrantyApi,
} from '@rigdeck/contract';
import { FakeAgent } from '@rigdeck/simulator';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { databaseEnv, until } from '../../apps/server/src/testing';
import { carryOut } from './main-job';
import { cleanUp, newHost, register, runToEnd, builtPrograms, scratchFolder } from './programs';

const SERIAL = 'HOSTTEST01';
const POOL = { url: 'stratum+tcp://localhost:3333', worker: 'rig', password: 'sealed "secret"' };
const profileId = randomUUID();
let host, server, owner, agent, machine, folder;

// The first host is always embedded. The restored one is of this project's kind.
beforeAll(async () => {
  folder = await scratchFolder();
  host = await newHost();
  server = await host.serve();
  owner = await register(host, await host.client());
  const machines = [{ serial: SERIAL, name: 'Galpão (A), "1" \\' }, { serial: 'HOSTTEST02' }];
  agent = await new FakeAgent({ url: host.url, ca: owner.ca, machines }).connect();
  const body = { serial: SERIAL, claimCode: agent.claimCode };
  machine = await owner.call(machineApi.bind, { body });
  await until(() => agent.bound.size > 0);
  await owner.call(poolApi.save, {
    params: { id: profileId },
    body: { label: 'P', pools: [POOL] },
  });
  await owner.call(scheduleApi.save, {
    params: { id: machine.id, scheduleId: randomUUID() },
    body: { action: 'wake', days: [1], time: '06:00', timezone: 'UTC', enabled: false },
  });
  await carryOut(owner, machine.id, { type: 'locate', payload: { on: false } });
});
afterAll(cleanUp);

const expectRefusal = ({ code, stderr }, message) => {
  expect(stderr).toMatch(message);
  expect(stderr).not.toMatch(/^\s+at /m);
  expect(code).toBe(1);
};

test('a second server on the same data folder is refused', async () => {
  expectRefusal(await host.run('serve'), /Another Rigdeck is using/);
});

test('a bad setting is named, in the language of the terminal', async () => {
  const env = { ...host.env, RIGDECK_PUBLIC_URL: 'http://localhost', LANG: 'pt_BR.UTF-8' };
  expectRefusal(await runToEnd(builtPrograms.rigdeck, ['serve'], env), /RIGDECK_PUBLIC_URL deve/);
});

test('after kill -9 a restart has the account, the machine and the acknowledged report', async () => {
  agent.set(SERIAL, { hashrateThs: 123.25 });
  expect(await agent.report()).toBe(true);
  await server.stop('SIGKILL');
  server = await host.serve();
  expect((await owner.call(machineApi.read, { params: machine })).latest.hashrateThs).toBe(123.25);
});

test('warranties are imported while the server runs, and none from a bad file', async () => {
  const file = join(folder, 'warranty.csv');
  const lookUp = () => owner.call(warrantyApi.lookUp, { params: { serial: SERIAL } });
  const good = `serial;model;ship date;warranty end\n${SERIAL};S19;25/12/2020;25/12/2021\n`;
  await writeFile(file, `${good}bad;S19;;25/12/2021`);
  expectRefusal(await host.run('warranty', 'import', file), /row 3/);
  expect((await lookUp()).status).toBe('unknown');
  await writeFile(file, good);
  expect((await host.run('warranty', 'import', file)).stdout).toContain('imported: 1');
  expect(await lookUp()).toMatchObject({ status: 'expired', warrantyEnd: '2021-12-25' });
});

test('a backup of the running server restores whole, pool passwords included', async () => {
  const file = join(folder, 'fleet.backup');
  expect(await host.run('backup', file)).toMatchObject({ code: 0 });
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  expectRefusal(await host.run('backup', file), /exists/);
  expectRefusal(await host.run('restore', file), /Another Rigdeck/);

  const target = await newHost(await databaseEnv());
  const cutOff = join(folder, 'cut-off.backup');
  await writeFile(cutOff, (await readFile(file)).subarray(0, -6));
  expectRefusal(await target.run('restore', cutOff), /not a whole backup/);
  expect(await target.run('restore', file, '--move')).toMatchObject({ code: 0 });
  expectRefusal(await target.run('restore', file), /already holds data/);
  await target.serve();

  // The same token, the same CA and the same agent secret work there.
  const restored = (await target.client()).with({
    authorization: `Bearer ${owner.tokens.accessToken}`,
  });
  expect(restored.ca).toBe(owner.ca);
  const everything = async (client) => ({
    machine: { ...(await client.call(machineApi.read, { params: machine })), status: undefined },
    pools: await client.call(poolApi.list),
    schedules: await client.call(scheduleApi.list, { params: machine }),
    commands: await client.call(commandApi.list, { params: machine }),
    warranty: await client.call(warrantyApi.lookUp, { params: { serial: SERIAL } }),
    firstPoint: (await client.call(historyApi.machine, { params: machine })).points[0],
  });
  // When five minutes have just ended, one server rolls them up some seconds before the other.
  await vi.waitFor(
    async () => {
      const original = await everything(owner);
      expect(original.firstPoint).toBeDefined();
      expect(await everything(restored)).toEqual(original);
    },
    { timeout: 60_000, interval: 1000 },
  );

  agent.options.url = target.url;
  await (await agent.connect()).report();
  const applied = await carryOut(restored, machine.id, {
    type: 'setPools',
    payload: { profileId },
  });
  expect(applied.state).toBe('done');
  expect(agent.framesOf('proceed').at(-1).payload).toEqual({ pools: [POOL] });
  await agent.disconnect();
}, 240_000);

test('release-serial unbinds a machine, and says when nobody has it', async () => {
  expect((await host.run('release-serial', SERIAL.toLowerCase())).code).toBe(0);
  expect((await owner.call(machineApi.list)).items).toEqual([]);
  expectRefusal(await host.run('release-serial', SERIAL), /No account has/);
});

test('mail --code prints no old code after a taken address was registered', async () => {
  const body = { email: owner.email, password: 'otter lantern gravel meadow', deviceLabel: 'Tab' };
  await owner.call(authApi.register, { body });
  await until(async () => (await host.run('mail', owner.email)).stdout.includes('already'));
  expectRefusal(await host.run('mail', owner.email, '--code'), /already has an account/);
});

test('remove-authenticator says when there is none to remove', async () => {
  expect((await host.run('remove-authenticator', owner.email)).stdout).toContain(
    'has no authenticator',
  );
});

test('revoke-sessions signs the account out, also while the server is stopped', async () => {
  expect(await server.stop()).toBe(0);
  expect((await host.run('revoke-sessions', owner.email)).stdout).toContain('ended: 1');
  await host.serve();
  expect((await owner.attempt(authApi.listSessions)).status).toBe(401);
  expectRefusal(await host.run('revoke-sessions', 'nobody@example.com'), /No account has/);
});
