import {
  DAY,
  historyApi,
  HOUR,
  machineApi,
  MINUTE,
  ratedPowerApi,
  SECOND,
} from '@rigdeck/contract';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { newAgent, newFleet, newUser, startTestServer } from '../../testing';

const server = await startTestServer();
server.clock.freeze();
// Each test begins at the start of a bucket.
beforeEach(() => server.clock.jumpTo(new Date(Math.ceil((+server.clock.now() + 1) / HOUR) * HOUR)));

const at = (offsetMs = 0) => new Date(+server.clock.now() + offsetMs).toISOString();
const countOf = async (from) =>
  (await sql.raw(`select count(*)::int from ${from}`).execute(server.ctx.db)).rows[0].count;
const curveOf = async (history) => (await history).points.map((point) => point.hashrateThs);

async function fleet(size = 1) {
  const user = await newUser(server);
  const made = await newFleet(server, user, size);
  return {
    ...made,
    user,
    reading: (change) => ({ ...made.agent.readingOf(made.machine.serial), ...change }),
    ofMachine: (query?) => user.call(historyApi.machine, { params: made.machine, query }),
    ofFleet: (query?) => user.call(historyApi.fleet, { query }),
    async reportFor(spanMs, serials?) {
      for (let ms = 0; ms < spanMs; ms += 15 * SECOND) {
        await made.agent.report(serials);
        server.clock.jump(15 * SECOND);
      }
    },
  };
}

test('a new machine and a new fleet have a line from their first reports', async () => {
  const { agent, ofMachine, ofFleet } = await fleet(3);
  await agent.report();
  server.clock.jump(15 * SECOND);
  expect(await curveOf(ofMachine())).toEqual([100, 100]);
  expect(await curveOf(ofFleet())).toEqual([300, 300]);
});

test('a machine that ran for one minute of five counts a fifth, and the silence after is a gap', async () => {
  const { machines, reportFor, ofMachine, ofFleet } = await fleet(2);
  await reportFor(MINUTE);
  await reportFor(4 * MINUTE, [machines[1].serial]);
  await server.advance(5 * MINUTE);
  expect(await curveOf(ofFleet())).toEqual([120, null]);
  expect(await curveOf(ofMachine())).toEqual([100, null]);
});

test('a gap stays open until backfill fills it, and a report sent twice counts once', async () => {
  const { agent, reading, ofMachine, ofFleet } = await fleet();
  const curves = async () => [await curveOf(ofMachine()), await curveOf(ofFleet())];
  const twice = reading({ hashrateThs: 40 });
  await agent.sendReports([twice]);
  server.clock.jump(15 * SECOND);
  await agent.report();
  server.clock.jump(15 * SECOND);
  await agent.sendReports([twice], { sentAt: undefined });
  server.clock.jump(10 * MINUTE);
  await agent.report();
  await server.advance(6 * MINUTE);
  expect(await curves()).toEqual(Array(2).fill([70, null, 100, null]));

  await agent.sendReports([reading({ ts: at(-10 * MINUTE), hashrateThs: 55 })], { backfill: true });
  await server.advance(0);
  expect(await curves()).toEqual(Array(2).fill([70, 55, 100, null]));
});

test("a chip over its limit is the machine's temperature, and a small hashrate is kept", async () => {
  const { agent, reading, ofMachine, ofFleet } = await fleet();
  const figures = { hashrateThs: 4.2e-7, tempsC: [60], chipTempsC: [74], chipLimitC: 72 };
  await agent.sendReports([reading(figures)]);
  await server.advance(10 * MINUTE);
  const point = { hashrateThs: 4.2e-7, tempC: 74 };
  expect((await ofMachine()).points[0]).toMatchObject({ ...point, boardTempC: 60, chipTempC: 74 });
  expect((await ofFleet({ range: '30d' })).points[0]).toMatchObject(point);
});

test('rated watts fill in, as an estimate, what totals and past energy lacked', async () => {
  const { user, agent, machine, reportFor, ofFleet } = await fleet(2);
  const rate = (model, watts) => user.attempt(ratedPowerApi.save, { body: { model, watts } });
  const totals = async () => (await user.call(machineApi.list)).totals;
  const lacking = { powerW: 3250, estimatedPowerW: 0, unknownPowerCount: 1 };
  const estimated = { powerW: 3250, estimatedPowerW: 3000, unknownPowerCount: 0 };
  agent.set(machine.serial, { powerW: null });
  await reportFor(MINUTE);
  await server.advance(10 * MINUTE);
  expect(await ofFleet()).toMatchObject({ points: [lacking, {}], isEnergyIncomplete: true });

  expect((await rate('Another model', 3000)).status).toBe(404);
  expect((await rate('Antminer S19', 0)).status).toBe(400);
  await rate('Antminer S19', 3000);
  expect(await ofFleet()).toMatchObject({
    points: [estimated, {}],
    estimatedEnergyKwh: 0.05,
    isEnergyIncomplete: false,
  });
  await agent.report();
  expect(await totals()).toMatchObject(estimated);
  await rate('Antminer S19', null);
  expect(await totals()).toMatchObject(lacking);
});

test("another account's site is not found", async () => {
  const [{ user }, { agentId }] = [await fleet(), await fleet()];
  expect((await user.attempt(historyApi.fleet, { query: { agentId } })).status).toBe(404);
});

test("a new owner sees none, and the machine's rollups are erased", async () => {
  const { agent, user, machine } = await fleet();
  await agent.report();
  await server.advance(6 * MINUTE);
  const rollups = `machine_rollups where machine_id = '${machine.id}'`;
  expect(await countOf(rollups)).toBe(1);
  await user.call(machineApi.unbind, { params: machine });
  const buyer = await newUser(server);
  const { claimCode } = (await newAgent(server, [{ serial: machine.serial }])).agent;
  const params = await buyer.call(machineApi.bind, { body: { serial: machine.serial, claimCode } });
  expect((await buyer.call(historyApi.machine, { params })).points).toEqual([]);
  await server.advance(0);
  expect(await countOf(rollups)).toBe(0);
});

test('raw readings go after their hour, and rollups show in each range until they go after 30 days', async () => {
  const { agent, ofMachine } = await fleet();
  const means = () =>
    Promise.all(
      ['24h', '7d', '30d'].map(async (range) => (await ofMachine({ range })).meanHashrateThs),
    );
  await agent.report();
  await server.advance(80 * MINUTE);
  expect(await countOf('raw_readings')).toBe(0);
  expect(await means()).toEqual([100, 100, 100]);
  await server.advance(6 * DAY);
  expect(await means()).toEqual([null, 100, 100]);
  await server.advance(23 * DAY);
  expect(await means()).toEqual([null, null, 100]);
  await server.advance(2 * DAY);
  expect([await countOf('machine_rollups'), await countOf('fleet_rollups')]).toEqual([0, 0]);
});

test.each([22 * SECOND, 59 * MINUTE])(
  'a date that is 40 days ahead for %i ms deletes nothing',
  async (spanMs) => {
    const { reportFor, ofMachine, ofFleet } = await fleet();
    await reportFor(5 * MINUTE);
    await server.advance(2 * MINUTE);
    for (const [wrongByMs, forMs] of [
      [40 * DAY, spanMs],
      [0, 2 * MINUTE],
    ]) {
      server.clock.setWrongBy(wrongByMs);
      for (const stepMs of [0, forMs / 2, forMs / 2]) await server.advance(stepMs);
    }
    expect([(await ofMachine()).meanHashrateThs, (await ofFleet()).meanHashrateThs]).toEqual([
      100, 100,
    ]);
  },
);
