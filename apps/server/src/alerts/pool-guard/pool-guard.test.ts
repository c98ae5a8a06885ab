import { randomUUID } from 'node:crypto';
import { alertApi, commandApi, MINUTE, poolApi, trustedPoolApi } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { startTestServer, until } from '../../testing';
import { newWatchedFleet } from '../testing/watched-fleet';

const server = await startTestServer();
server.clock.freeze();

const poolOf = (worker) => ({ url: 'stratum+tcp://pool.example:3333', worker });
const [own, next, thief, other] = ['own.rig', 'next.rig', 'thief.rig', 'other.rig'].map(poolOf);
const on = (...pools) => ({ pool: pools[0], pools });

async function guarded(machines = 1) {
  const fleet = await newWatchedFleet(server, machines);
  const { user, machine, agent } = fleet;
  await fleet.reports(on(own));
  return {
    ...fleet,
    trust: (...pools) =>
      user.call(trustedPoolApi.trust, { body: { machines: [{ id: machine.id, pools }] } }),
    /** Resolves once the apply is under way, with the way to end it. */
    async startApply(...pools) {
      const [id, profileId] = [randomUUID(), randomUUID()];
      agent.policy = 'hang';
      await user.stepUp();
      await user.call(poolApi.save, {
        params: { id: profileId },
        body: { label: 'Mine', pools },
      });
      await user.call(commandApi.send, {
        params: machine,
        body: { id, type: 'setPools', payload: { profileId } },
      });
      await until(() => agent.framesOf('proceed').some((frame) => frame.id === id));
      return async (error) => {
        agent.send({ type: 'result', id, ok: !error, error });
        const params = { id: machine.id, commandId: id };
        await until(async () => (await user.call(commandApi.read, { params })).state !== 'acked');
      };
    },
  };
}

test("a newly bound miner that is pointed at a stranger's worker is told, and so is a second theft", async () => {
  const { reports, read, notices } = await guarded();
  await reports(on(thief));
  expect(await read()).toMatchObject({ foreignPool: thief, trustedPools: [own], pools: [thief] });
  expect(await notices()).toMatchObject([{ severity: 'critical', data: { type: 'poolChanged' } }]);
  await reports(on(own));
  expect(await read()).not.toHaveProperty('foreignPool');
  await reports(on(thief));
  expect(await notices()).toHaveLength(2);
});

test('each foreign spare slot is told, and slots left out of a report stay as they were', async () => {
  const { reports, alerts, acknowledge, read } = await guarded();
  await reports(on(own, thief));
  await acknowledge();
  await reports(on(own, thief, other));
  await reports({ pools: undefined, pool: null });
  expect((await read()).pools).toEqual([own, thief, other]);
  expect((await alerts())[0]).toMatchObject({
    acknowledged: false,
    clearedAt: null,
    message: expect.stringMatching(/slot holds .* as thief.*slot holds .* as other/),
  });
});

test('during an apply both sets count, and a done one replaces the old', async () => {
  const { agent, reports, alerts, startApply } = await guarded();
  const end = await startApply(next);
  await reports(on(next));
  await reports(on(own));
  const madeBeforeTheEnd = { ...agent.readingOf([...agent.bound][0]), ...on(own, next) };
  server.clock.jump(1000);
  await end();
  await agent.sendReports([madeBeforeTheEnd]);
  await reports(on(next));
  expect(await alerts()).toEqual([]);
  await reports(on(own));
  expect(await alerts()).toMatchObject([{ params: own }]);
});

test.each([own, thief])(
  'a done apply settles the slots of firmware that lists none: $worker',
  async (pool) => {
    const { reports, read, startApply } = await guarded();
    await reports(on(pool));
    await reports({ pool: null, pools: undefined });
    await (
      await startApply(next)
    )();
    await until(async () => (await reports(), (await read()).pools[0].worker === next.worker));
    expect(await read()).not.toHaveProperty('openAlerts');
  },
);

test.each([
  ['drops a pool', [next]],
  ['swaps two pools', [next, own]],
])('an apply that %s raises nothing behind a relay that reports no slots', async (_, pools) => {
  const { reports, read, alerts, startApply } = await guarded();
  for (const applied of [[own, next], pools]) {
    const end = await startApply(...applied);
    await end();
    await reports({ pool: applied[0], pools: undefined }, 6 * MINUTE);
  }
  expect(await alerts()).toEqual([]);
  expect((await read()).pools).toEqual(pools);
});

test.each([
  ['refused', [next, thief]],
  ['unconfirmed', [thief]],
])('an apply that ends as %s leaves the guard on', async (error, foreign) => {
  const { reports, alerts, startApply } = await guarded();
  await (
    await startApply(next)
  )(error);
  for (const pool of [next, own, thief]) await reports(on(pool));
  expect((await alerts()).reverse().map(({ params }) => params)).toEqual(foreign);
});

test('accepting pools needs the password, is mailed, and trusts only what was shown', async () => {
  const { user, reports, read, trust } = await guarded();
  server.clock.jump(10 * MINUTE);
  await reports(on(next, thief));
  await expect(trust(next)).rejects.toThrow('step_up_required');
  await user.stepUp();
  await trust(next);
  expect(await read()).toMatchObject({ foreignPool: thief, openAlerts: ['poolChanged'] });
  expect((await server.mailTo(user.email)).map(({ text }) => text).join()).toContain(
    'Worker: next.rig',
  );

  await trust(next, thief);
  const { foreignPool, openAlerts } = await read();
  expect([foreignPool, openAlerts]).toEqual([undefined, undefined]);
  await reports(on(own));
  expect((await read()).foreignPool).toEqual(own);
});

test("another account's machine cannot be given pools to trust", async () => {
  const [mine, theirs] = [await guarded(), await guarded()];
  const machines = [mine, theirs].map(({ machine }) => ({ id: machine.id, pools: [thief] }));
  await expect(mine.user.call(trustedPoolApi.trust, { body: { machines } })).rejects.toThrow(
    'not_found',
  );
  await theirs.reports(on(thief));
  expect((await theirs.read()).foreignPool).toEqual(thief);
});

test('switching the alert off needs the password, is mailed, and leaves the mark', async () => {
  const { user, reports, read } = await guarded();
  const switchOff = () =>
    user.call(alertApi.saveRules, { body: { enabled: { poolChanged: false } } });
  server.clock.jump(11 * MINUTE);
  await expect(switchOff()).rejects.toThrow('step_up_required');
  await user.stepUp();
  await switchOff();
  expect((await server.mailTo(user.email)).map(({ subject }) => subject)).toContain(
    'The alert for a changed pool was switched off',
  );
  await reports(on(thief));
  const { foreignPool, openAlerts } = await read();
  expect([foreignPool, openAlerts]).toEqual([thief, undefined]);
});

test('learned accounts are shown once, and make no notice', async () => {
  const { user, reports, notices } = await guarded(2);
  const learned = async () => (await user.call(trustedPoolApi.listLearned)).items;
  expect(await learned()).toMatchObject([{ url: own.url, account: 'own' }]);
  expect(await notices()).toEqual([]);
  await user.call(trustedPoolApi.markLearnedSeen, { body: { ids: [(await learned())[0].id] } });
  await reports(on(own, thief));
  expect(await learned()).toEqual([]);
});
