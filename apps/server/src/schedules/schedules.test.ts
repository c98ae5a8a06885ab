import { randomUUID } from 'node:crypto';
import { alertApi, MINUTE, scheduleApi, type ScheduleRule } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { hibernate, newSite } from '../commands/testing/site';
import { onPostgres, startSecondServer, startTestServer, until } from '../testing';

const server = await startTestServer();
server.clock.freeze();
server.clock.jump(MINUTE - (+server.clock.now() % MINUTE));

function ruleIn(minutes: number, action: ScheduleRule['action']): ScheduleRule {
  const at = new Date(+server.clock.now() + minutes * MINUTE);
  const time = at.toISOString().slice(11, 16);
  return { action, days: [at.getUTCDay()], time, timezone: 'UTC', enabled: true };
}

async function scheduledSite(...rules: ScheduleRule[]) {
  const site = await newSite(server);
  const save = (body: ScheduleRule, scheduleId: string = randomUUID()) =>
    site.user.attempt(scheduleApi.save, { params: { id: site.machine.id, scheduleId }, body });
  for (const rule of rules) expect((await save(rule)).status).toBe(200);
  const missed = async () =>
    (await site.user.call(alertApi.list)).items.filter(({ type }) => type === 'scheduleMissed');
  const ran = () => until(async () => (await site.history())[0]?.state === 'done');
  return { ...site, save, missed, ran };
}

test('a conflict names the other rule, also when a rule is enabled later', async () => {
  const site = await scheduledSite();
  const other = (await site.save(ruleIn(60, 'powerOff'))).body;
  const { id, ...rule } = (await site.save({ ...ruleIn(60, 'hibernate'), enabled: false })).body;
  const { error } = await site.save({ ...rule, enabled: true }, id);
  expect(error?.conflict).toEqual({ reason: 'same_time', other });
  const racing = await Promise.all([1, 2, 3].map(() => site.save(ruleIn(90, 'wake'))));
  expect(racing.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('after a restart across the due minute only the latest rule runs', async () => {
  const site = await scheduledSite(ruleIn(1, 'wake'), ruleIn(2, 'hibernate'));
  await server.restart(11 * MINUTE);
  await site.agent.connect();
  await site.agent.report();
  await site.ran();
  expect(await site.history()).toMatchObject([
    { source: 'schedule', payload: { mode: 'hibernating' } },
  ]);
  expect(await site.missed()).toEqual([]);
});

test('a rule that is ten minutes late is missed', async () => {
  const rule = ruleIn(1, 'wake');
  const site = await scheduledSite(rule);
  await server.restart(11 * MINUTE);
  await server.advance(0);
  expect(await site.history()).toMatchObject([{ state: 'expired' }]);
  expect(await site.missed()).toMatchObject([{ params: { action: 'wake', time: rule.time } }]);
});

test('an offline machine is waited for ten minutes, and a later rule takes over', async () => {
  const site = await scheduledSite(ruleIn(1, 'hibernate'), ruleIn(2, 'wake'));
  await server.advance(MINUTE);
  await server.advance(MINUTE);
  await server.advance(10 * MINUTE - 1);
  expect(await site.history()).toMatchObject([{ waitingFor: 'machine' }, { error: 'cancelled' }]);
  expect(await site.missed()).toEqual([]);
  await server.advance(1);
  expect((await site.history())[0]).toMatchObject({ state: 'expired', error: 'machine_offline' });
  expect(await site.missed()).toHaveLength(1);
});

test('one rule is added to many machines, and fires once on each however many servers run', async () => {
  const site = await newSite(server, 600);
  const stranger = randomUUID();
  const body = { machineIds: [...site.machineIds, stranger], rule: ruleIn(1, 'powerOff') };
  const outcome = { added: 600, skipped: [{ machineId: stranger, error: 'not_found' }] };
  expect(await site.user.call(scheduleApi.addToMany, { body })).toEqual(outcome);
  expect(await site.user.call(scheduleApi.addToMany, { body })).toEqual(outcome);
  const servers = onPostgres ? [server, await startSecondServer(server)] : [server];
  await site.pass(MINUTE - 1);
  server.clock.jump(1);
  await Promise.all(servers.map((each) => each.advance(0)));
  await until(() => site.proceeded().length >= 600);
  const commands = server.ctx.db.selectFrom('commands').where('user_id', '=', site.user.userId);
  expect(await commands.select('id').execute()).toHaveLength(600);
});

test('a time zone with no calendar, and a rule past the limit, are refused', async () => {
  const site = await scheduledSite(...Array(100).fill({ ...ruleIn(60, 'wake'), enabled: false }));
  const { error } = await site.save({ ...ruleIn(30, 'wake'), timezone: 'PST' });
  expect(error?.fields).toHaveProperty('timezone');
  expect((await site.save(ruleIn(30, 'wake'))).error?.code).toBe('too_many_schedules');
});

test('a rule waits behind a pending setMode without expiring, and then runs', async () => {
  const site = await scheduledSite(ruleIn(1, 'wake'));
  site.agent.policy = 'hang';
  const tap = await site.reaches(await site.send(hibernate), 'acked');
  await site.pass(4 * MINUTE);
  expect(await site.history()).toMatchObject([
    { source: 'schedule', state: 'queued', waitingFor: 'turn' },
    { id: tap.id, state: 'acked' },
  ]);
  site.agent.policy = 'obey';
  site.agent.set(site.machine.serial, { mode: 'hibernating' });
  await site.pass(1);
  site.agent.send({ type: 'result', id: tap.id, ok: true });
  await site.ran();
  expect(site.agent.framesOf('proceed').map(({ payload }) => payload)).toEqual([
    { mode: 'hibernating' },
    { mode: 'running' },
  ]);
  expect(await site.missed()).toEqual([]);
});
