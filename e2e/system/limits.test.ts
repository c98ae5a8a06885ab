import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { limits, machineApi, poolApi, scheduleApi } from '@rigdeck/contract';
import { FakeAgent, randomSerial } from '@rigdeck/simulator';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { reachDatabase } from '../../apps/server/src/open-context';
import { readConfig } from '../../apps/server/src/platform/config';
import { databaseEnv, until } from '../../apps/server/src/testing';
import { openPhone } from '../../apps/server/src/testing/phone';
import { cleanUp, newHost, register, scratchFolder } from './programs';

let host, server, owner;
const agents = [];

beforeAll(async () => {
  host = await newHost({ ...(await databaseEnv()), NODE_OPTIONS: '--max-old-space-size=320' });
  server = await host.serve();
  owner = await register(host, await host.client());
});
afterAll(cleanUp);

const listOf = (count) => Array.from({ length: count }, () => ({ serial: randomSerial() }));
const connect = (machines) =>
  new FakeAgent({ url: host.url, ca: owner.ca, machines, reportsByItself: false }).connect();
const bindFirst = ({ options, claimCode }, user = owner) =>
  user.attempt(machineApi.bind, { body: { serial: options.machines[0].serial, claimCode } });

test('a body over 1 MiB is refused, and so is one that is not JSON', async () => {
  const post = async (body) => {
    const response = await owner.fetch('/machines/bind', {
      method: 'POST',
      body,
      headers: { 'content-type': 'application/json' },
    });
    return [response.status, (await response.json()).error.code];
  };
  expect(await post(' '.repeat(limits.messageBytes + 1))).toEqual([413, 'body_too_large']);
  expect(await post('{"serial":')).toEqual([400, 'malformed_body']);
});

test('too many reports or machines in frames are refused by name, and a huge frame ends the link', async () => {
  const agent = await connect(listOf(1));
  agent.send({ type: 'reports', seq: 1, reports: Array(limits.reportsPerFrame + 1).fill({}) });
  const listed = (count) =>
    listOf(count).map((machine) => ({ ...machine, model: '', capabilities: [] }));
  agent.send({ type: 'hello', protocol: 1, machines: listed(limits.machinesPerAgent), more: true });
  agent.send({ type: 'hello', protocol: 1, machines: listed(1) });
  await until(() => agent.framesOf('error').length === 2);
  expect(agent.framesOf('error').map(({ message }) => /\d{3,}/.exec(message)[0])).toEqual([
    '500',
    '5000',
  ]);
  expect(await agent.sendReports(['x'.repeat(limits.messageBytes)])).toBe(false);
});

test('one reading, pool profile or rule too many is refused by name', async () => {
  const user = await register(host, await host.client(), 'neighbour@example.com');
  const agent = await connect(listOf(1));
  const { body: machine } = await bindFirst(agent, user);
  const tempsC = Array(limits.readingsPerList + 1).fill(60);
  await agent.sendReports([{ ...agent.readingOf(machine.serial), tempsC }]);
  expect(agent.framesOf('error')).toMatchObject([
    { message: expect.stringMatching(/64 items.*tempsC/s) },
  ]);

  async function refusalsOf(count, add) {
    const codes = [];
    while (codes.length < count) codes.push((await add()).error?.code);
    return codes.filter(Boolean);
  }
  const profile = { label: 'Main', pools: [{ url: 'stratum+tcp://localhost:3333', worker: 'a' }] };
  const addProfile = () =>
    user.attempt(poolApi.save, { params: { id: randomUUID() }, body: profile });
  expect(await refusalsOf(limits.poolProfilesPerAccount + 1, addProfile)).toEqual([
    'too_many_profiles',
  ]);
  const rule = { action: 'wake', days: [1], time: '06:00', timezone: 'UTC', enabled: false };
  const addRule = () =>
    user.attempt(scheduleApi.save, {
      params: { id: machine.id, scheduleId: randomUUID() },
      body: rule,
    });
  expect(await refusalsOf(limits.schedulesPerMachine + 1, addRule)).toEqual(['too_many_schedules']);
});

test('an import over a million rows is refused', async () => {
  const file = join(await scratchFolder(), 'huge.csv');
  const rows = Array.from(
    { length: limits.importRows + 1 },
    (_, row) => `SERIAL00${row},S19,,2030-01-01`,
  );
  await writeFile(file, `serial,model,ship date,warranty end\n${rows.join('\n')}`);
  expect(await host.run('warranty', 'import', file)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('1,000,000 rows'),
  });
}, 180_000);

test('an account holds 25,000 machines and no more, and SIGTERM loses no acknowledged report', async () => {
  while (agents.length * limits.machinesPerAgent < limits.machinesPerAccount) {
    agents.push(await connect(listOf(limits.machinesPerAgent)));
    const { body } = await bindFirst(agents.at(-1));
    await owner.call(machineApi.bindAll, { params: { id: body.agentId } });
  }
  expect((await bindFirst(await connect(listOf(1)))).error.code).toBe('too_many_machines');

  const [agent] = agents;
  await until(() => agent.bound.size === limits.machinesPerAgent);
  const reported = agent.report();
  // The answer to a broken frame shows that the reports before it have arrived.
  agent.send({ type: 'nonsense' });
  await until(() => agent.framesOf('error').length > 0);
  expect(await server.stop('SIGTERM')).toBe(0);
  expect(await reported).toBe(true);
  await host.serve();
  const { items, next, totals } = await owner.call(machineApi.list);
  expect([items.length, next, totals.online + totals.offline]).toEqual([
    5000,
    items.at(-1).id,
    25_000,
  ]);
  expect(totals.online).toBe(limits.machinesPerAgent);
  const ids = new Set(items.map(({ id }) => id));
  for (let after = next; after;) {
    const page = await owner.call(machineApi.list, { query: { after } });
    for (const { id } of page.items) ids.add(id);
    after = page.next;
  }
  expect(ids.size).toBe(limits.machinesPerAccount);
}, 180_000);

test('with their reports at the size limit, three lists and a live feed at once fit the memory', async () => {
  const full = (make) => Array.from({ length: limits.readingsPerList }, (_, index) => make(index));
  const figures = full((index) => 1 / 3 + index);
  const largest = {
    tempsC: figures,
    chipTempsC: figures,
    fanRpm: figures,
    errorCodes: full((index) => String(index).padEnd(120, 'x')),
    boards: full((number) => ({ number, hashrateThs: 1 / 3, tempC: 1 / 3, chipTempC: 1 / 3 })),
  };
  const [agent] = agents;
  await agent.connect();
  await agent.sendReports([{ ...agent.readingOf(agent.options.machines[0].serial), ...largest }]);
  // One real report is copied to the rest, since sending 400 MB would take minutes.
  const { db, close } = await reachDatabase(readConfig(host.env), pino({ level: 'silent' }));
  await sql`update latest_reports set (seen_at, mode, report, key_figures) = (
    select seen_at + '10 min', mode, report, key_figures from latest_reports
    order by length(report) desc nulls last limit 1)`.execute(db);
  await close();

  const [phone, ...pages] = await Promise.all([
    openPhone(owner, owner.tokens.accessToken),
    ...[1, 2, 3].map(() => owner.call(machineApi.list)),
  ]);
  expect(phone.frames[0].type).toBe('resync');
  for (const { items, next, totals } of pages) {
    expect([totals.faulty, next]).toEqual([limits.machinesPerAccount, items.at(-1).id]);
    expect(items[0].latest).toMatchObject(largest);
  }
}, 180_000);
