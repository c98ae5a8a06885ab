import { randomUUID } from 'node:crypto';
import { alertApi, MINUTE, scheduleApi, type ScheduleRule } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { hibernate, holdFor, newSite, ruleIn as ruleOnServerIn } from '../commands/testing/site';
import { onPostgres, startSecondServer, startTestServer, until } from '../testing';

const server = await startTestServer();
server.clock.freeze();
server.clock.jump(MINUTE - (+server.clock.now() % MINUTE));

const ruleIn = ruleOnServerIn.bind(null, server);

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

test('a wake that a later rule cuts short is missed', async () => {
  const site = await scheduledSite(ruleIn(1, 'wake'), ruleIn(2, 'hibernate'));
  await server.advance(MINUTE);
  await server.advance(MINUTE);
  expect(await site.missed()).toMatchObject([{ params: { action: 'wake' } }]);
});

test('a sleep and its wake are entered, moved and deleted as one pair, on all machines', async () => {
  const site = await newSite(server, 30);
  const { machineIds, user } = site;
  const pairIn = (minutes: number) => [ruleIn(minutes, 'powerOff'), ruleIn(minutes + 60, 'wake')];
  const replace = (from: ScheduleRule[], to: ScheduleRule[]) => {
    const [sleep, pair] = [0, 1].map((at) => ({ from: from[at] ?? null, to: to[at] ?? null }));
    return user.call(scheduleApi.replace, { body: { machineIds, ...sleep!, pair } });
  };
  const sizes = async () =>
    new Set(
      (await user.call(scheduleApi.listGroups)).items.map((group) => [
        group.rule,
        group.machineIds.length,
      ]),
    );
  // The sleep moves to the very minute that its wake leaves.
  const [early, late, clash] = [pairIn(60), pairIn(120), ruleIn(180, 'hibernate')];
  expect(await replace([], early)).toEqual({ changed: 30, skipped: [] });
  await user.call(scheduleApi.addToMany, { body: { machineIds: [site.machine.id], rule: clash } });

  const moved = {
    changed: 29,
    skipped: [{ machineId: site.machine.id, error: 'schedule_conflict' }],
  };
  expect(await replace(early, late)).toMatchObject(moved);
  expect(await replace(early, late)).toMatchObject(moved);
  const untouched = [...early, clash].map((rule) => [rule, 1]);
  expect(await sizes()).toEqual(new Set([...untouched, ...late.map((rule) => [rule, 29])]));
  expect(await replace(late, [])).toMatchObject({
    changed: 29,
    skipped: [{ error: 'rule_changed' }],
  });
  expect(await sizes()).toEqual(new Set(untouched));
});

test.each(['deleted', 'disabled'])(
  'a rule that is %s while its machine is offline never runs',
  async (fate) => {
    const site = await scheduledSite();
    const params = {
      id: site.machine.id,
      scheduleId: (await site.save(ruleIn(2, 'hibernate'))).body.id,
    };
    await server.advance(2 * MINUTE);
    if (fate === 'deleted') await site.user.call(scheduleApi.remove, { params });
    else await site.user.call(scheduleApi.change, { params, body: { enabled: false } });
    await site.settle();
    expect(await site.history()).toMatchObject([{ error: 'cancelled' }]);
    expect([site.running(), await site.missed()]).toEqual([[0], []]);
  },
);

test('switching a rule off keeps the time that another phone gave it', async () => {
  const site = await scheduledSite();
  const params = { id: site.machine.id, scheduleId: (await site.save(ruleIn(60, 'wake'))).body.id };
  await site.user.call(scheduleApi.change, { params, body: { time: '05:55' } });
  const saved = await site.user.call(scheduleApi.change, { params, body: { enabled: false } });
  expect(saved).toMatchObject({ time: '05:55', enabled: false });
});

test('what switches a machine next follows its mode, its rules and its hold', async () => {
  const [wakeRule, sleepRule, lateWake] = [
    ruleIn(30, 'wake'),
    ruleIn(60, 'hibernate'),
    ruleIn(120, 'powerOn'),
  ];
  const site = await scheduledSite(wakeRule, sleepRule, lateWake);
  const next = async () =>
    (await site.user.call(scheduleApi.nextSwitch, { params: site.machine })).next;
  expect(await next()).toMatchObject({ mode: 'hibernating', rule: sleepRule });
  const { hold } = await site.setHold(holdFor(server, 45));
  expect(await next()).toEqual({ mode: 'running', at: hold!.until, rule: null });
  await site.setHold(holdFor(server, 90));
  expect(await next()).toMatchObject({ mode: 'running', rule: lateWake });
  await site.setHold(holdFor(server, null));
  expect(await next()).toBeNull();
});
