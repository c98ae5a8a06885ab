import { randomUUID } from 'node:crypto';
import {
  noticeApi,
  authApi,
  limits,
  machineApi,
  poolApi,
  type Order,
  type PoolProfileInput,
} from '@rigdeck/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { newSite } from '../commands/testing/site';
import { startTestServer, until } from '../testing';
import { openPhone } from '../testing/phone';

const server = await startTestServer();
server.clock.freeze();

const MARKER = 'marker-pool-password';
const main = { url: 'stratum+tcp://localhost:3333', worker: 'owner.rig-{serial}' };
const backup = { url: 'stratum+ssl://localhost:4444', worker: 'owner' };

async function siteWithProfile(listed?: Parameters<typeof newSite>[1]) {
  const site = await newSite(server, listed);
  const params = { id: randomUUID() };
  const save = (pools: PoolProfileInput['pools']) =>
    site.user.call(poolApi.save, { params, body: { label: 'Main', pools } });
  const saved = await save([{ ...main, password: MARKER }, backup]);
  const apply: Order = { type: 'setPools', payload: { profileId: params.id } };
  return { ...site, params, save, saved, apply };
}

async function databaseDump() {
  const { db } = server.ctx;
  let dump = '';
  for (const { name } of await db.introspection.getTables()) {
    dump += JSON.stringify((await sql`select * from ${sql.table(name)}`.execute(db)).rows);
  }
  return dump;
}

test('a password reaches the agent and nothing else, even after its profile is gone', async () => {
  const site = await siteWithProfile();
  const phone = await openPhone(server, await site.user.accessToken());
  site.agent.policy = 'ignore';
  const command = await site.send(site.apply);
  const seen = [site.saved, command, await site.user.call(poolApi.list), await databaseDump()];
  await site.save([backup]);
  await site.user.call(poolApi.remove, { params: site.params });
  site.agent.policy = 'obey';
  site.agent.send({ type: 'ack', id: command.id });
  await site.reaches(command, 'done');

  const worker = `owner.rig-${site.machine.serial}`;
  expect(site.agent.framesOf('proceed')[0]?.payload).toEqual({
    pools: [
      { url: main.url, worker, password: MARKER },
      { ...backup, password: '' },
    ],
  });
  const machine = await site.user.call(machineApi.read, { params: site.machine });
  expect(machine.activePoolProfileId).toBe(site.params.id);
  const mail = await server.mailTo(site.user.email);
  expect(mail.filter(({ subject }) => subject.includes('pool profile'))).toHaveLength(3);
  await until(() => phone.all('commands').some(({ state }) => state === 'done'));
  const pushes = await site.user.call(noticeApi.listPushes);
  const everything = JSON.stringify([
    phone.frames,
    pushes,
    seen,
    machine,
    mail,
    server.logs,
    await databaseDump(),
  ]);
  expect(everything).toContain(main.url);
  expect(everything).not.toContain(MARKER);
  const stored = server.ctx.db.selectFrom('commands').where('id', '=', command.id);
  expect(await stored.select('sealed_pools').execute()).toEqual([{ sealed_pools: null }]);
});

test('a password that is left out follows its URL, and goes when the URL changes', async () => {
  const site = await siteWithProfile();
  const kept = async (pools: PoolProfileInput['pools']) =>
    (await site.save(pools)).pools.map(({ hasPassword }) => hasPassword);
  expect(await kept([backup, { ...main, worker: 'renamed' }])).toEqual([false, true]);
  expect(await kept([backup, { ...main, url: `${main.url}1` }])).toEqual([false, false]);
});

test.each(['maria_{serial}', 'farm.{name}', 'farm.{SERIAL}'])(
  'the worker %s is refused, with the reason',
  async (worker) => {
    const site = await siteWithProfile();
    await expect(site.save([{ ...main, worker }])).rejects.toThrow('Only {serial} is filled in');
  },
);

test("a worker that a machine's serial grows past 64 characters is refused for that machine", async () => {
  const site = await siteWithProfile([{ serial: 'S'.repeat(20) }]);
  const saveWithAccountOf = (length) =>
    site.save([{ ...main, worker: `${'a'.repeat(length)}.{serial}` }]);
  await saveWithAccountOf(44);
  expect((await site.attempt(site.apply)).error?.code).toBe('worker_too_long');
  await saveWithAccountOf(43);
  expect((await site.attempt(site.apply)).status).toBe(202);
});

test('a new name leaves the pools as they are, and a new profile needs both', async () => {
  const { user, params, saved } = await siteWithProfile();
  const body = { label: 'Renamed' };
  expect(await user.call(poolApi.save, { params, body })).toEqual({ ...saved, ...body });
  const { error } = await user.attempt(poolApi.save, { params: { id: randomUUID() }, body });
  expect(error?.fields).toEqual({ pools: 'Fill this in.' });
});

test("too few slots, and another account's profile, are refused", async () => {
  const site = await siteWithProfile([{ poolSlots: 1 }]);
  expect((await site.attempt(site.apply)).error?.code).toBe('too_many_pools');
  const stranger = await newSite(server);
  expect((await stranger.attempt(site.apply)).status).toBe(404);
  const body = { label: 'Mine', pools: [backup] };
  const { params } = site;
  expect((await stranger.user.attempt(poolApi.save, { params, body })).status).toBe(404);
});

test("a revoked session's pool change never reaches the agent", async () => {
  const site = await siteWithProfile();
  site.agent.policy = 'ignore';
  const { id } = await site.send(site.apply);
  await site.user.call(authApi.logoutAll);
  site.agent.send({ type: 'ack', id });
  await until(() => site.agent.framesOf('drop').length);
  expect(site.proceeded()).toEqual([]);
});

test('at the limit of profiles one more is refused, and editing and replacing still work', async () => {
  const site = await siteWithProfile();
  const body = { label: 'Spare', pools: [backup] };
  const add = () => site.user.attempt(poolApi.save, { params: { id: randomUUID() }, body });
  for (let count = 1; count < limits.poolProfilesPerAccount - 1; count += 1) await add();
  const racing = await Promise.all([add(), add(), add()]);
  expect(racing.flatMap(({ error }) => error?.code ?? [])).toEqual(
    Array(2).fill('too_many_profiles'),
  );
  expect((await site.user.call(poolApi.list)).items).toHaveLength(200);
  expect((await site.save([backup])).pools).toMatchObject([backup]);
  await site.user.call(poolApi.remove, { params: site.params });
  expect((await add()).status).toBe(200);
});
