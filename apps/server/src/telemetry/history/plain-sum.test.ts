import { historyApi, HOUR, machineApi, ratedPowerApi, SECOND } from '@rigdeck/contract';
import { range, sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { unbindMachines } from '../../machines/binding';
import { newAgent, newFleet, newUser, startTestServer, until } from '../../testing';

const server = await startTestServer();
server.clock.freeze();

const PLAYED_S = 1000;
const RATED_W = 3000;

const figures = fc.oneof(
  fc.record({
    mode: fc.constant('running'),
    hashrateThs: fc.integer({ min: 0, max: 300 }),
    powerW: fc.option(fc.integer({ min: 1, max: 5000 }), { freq: 3 }),
  }),
  fc.record({
    mode: fc.constant('hibernating'),
    hashrateThs: fc.constant(0),
    powerW: fc.constantFrom(20, null),
  }),
);
const reports = fc.array(
  fc.record({
    afterS: fc.constantFrom(2, 14, 15, 15, 16, 30, 60, 61, 140, 400),
    sent: fc.constantFrom('live', 'live', 'late', 'twice'),
    figures,
  }),
  { minLength: 8, maxLength: 20 },
);
const story = fc.record({
  reports: fc.tuple(reports, reports, reports, reports),
  replacedAtS: fc.integer({ min: 100, max: 800 }),
  readAtS: fc.integer({ min: PLAYED_S, max: PLAYED_S + 400 }),
});

/** Two sites. On the first, the second machine is replaced by the third on the way. */
async function play({ reports, replacedAtS, readAtS }) {
  const startMs = Math.ceil((+server.clock.now() + 1) / HOUR) * HOUR;
  const goTo = (second) => server.clock.jumpTo(new Date(startMs + second * SECOND));
  goTo(0);
  const user = await newUser(server);
  const { agent, serials } = await newAgent(server, 3);
  const other = await newFleet(server, user, 1);
  const machines = [
    { agent, serial: serials[0], fromS: 0, toS: Infinity },
    { agent, serial: serials[1], fromS: 0, toS: replacedAtS },
    { agent, serial: serials[2], fromS: replacedAtS, toS: Infinity },
    { ...other, ...other.machine, fromS: 0, toS: Infinity },
  ];
  async function bind(machine) {
    const body = { serial: machine.serial, claimCode: agent.claimCode };
    const { id, agentId } = await user.call(machineApi.bind, { body });
    Object.assign(machine, { id, agentId });
    await until(() => agent.bound.has(machine.serial));
  }
  await bind(machines[0]);
  await bind(machines[1]);
  await user.call(ratedPowerApi.save, { body: { model: 'Antminer S19', watts: RATED_W } });

  async function replace() {
    const { user_id: userId } = await server.ctx.db
      .selectFrom('machines')
      .select('user_id')
      .where('id', '=', machines[1].id)
      .executeTakeFirstOrThrow();
    await server.ctx.db
      .transaction()
      .execute((trx) => unbindMachines(server.ctx, trx, { userId }, [machines[1].id]));
    await bind(machines[2]);
  }
  const events = [
    { atS: replacedAtS, act: replace },
    { atS: PLAYED_S - 1, act: () => server.advance(0) },
  ];
  for (const [index, machine] of machines.entries()) {
    machine.reports = [];
    let atS = machine.fromS;
    for (const { afterS, sent, figures } of reports[index]) {
      if ((atS += afterS) >= Math.min(machine.toS, PLAYED_S)) break;
      const ts = new Date(startMs + atS * SECOND).toISOString();
      const report = { ...machine.agent.readingOf(machine.serial), ...figures, ts };
      // An unbound machine's model is forgotten, so this one reports its watts.
      if (index === 1) report.powerW ??= 1;
      machine.reports.push({ ...report, atS });
      const send = (backfill) => () => machine.agent.sendReports([report], { backfill });
      if (sent !== 'late') events.push({ atS, act: send(false) });
      if (sent !== 'live')
        events.push({ atS: Math.min(machine.toS - 1, PLAYED_S), act: send(true) });
    }
  }
  for (const { atS, act } of events.sort((a, b) => a.atS - b.atS)) {
    goTo(atS);
    await act();
  }
  goTo(readAtS);
  await server.advance(0);
  return { user, machines, startMs };
}

/** The report that stands for this second of a machine, said without buckets or spans. */
function reportAt({ reports }, second, endS) {
  const report = reports.findLast(({ atS }) => atS <= second);
  const nextS = reports.find(({ atS }) => atS > second)?.atS ?? endS;
  return report && (nextS - report.atS <= 60 || second - report.atS < 15) ? [report] : [];
}

const near = (value) => expect.closeTo(value, 3);
const isHashing = (report) => report.hashrateThs > 0;
const meanHashrate = (seconds) =>
  sumBy(seconds.flat(), (report) => report.hashrateThs) /
  seconds.filter((heard) => heard.length > 0).length;

function expectPlainSums(history, machines, { startMs, endS }) {
  const seconds = range(endS).map((s) => machines.flatMap((machine) => reportAt(machine, s, endS)));
  const all = seconds.flat();
  if (all.length === 0) return expect(history.points).toEqual([]);
  const unmetered = all.filter(({ mode, powerW }) => mode === 'running' && powerW === null);
  expect(history.meanHashrateThs).toEqual(near(meanHashrate(seconds)));
  expect(history.energyKwh ?? 0).toBeCloseTo(sumBy(all, ({ powerW }) => powerW ?? 0) / 3.6e6, 5);
  expect(history.estimatedEnergyKwh).toBeCloseTo(
    (unmetered.filter(isHashing).length * RATED_W) / 3.6e6,
    5,
  );
  expect(history.isEnergyIncomplete).toBe(!unmetered.every(isHashing));

  // The rollups here are all made after the replacement, when the old machine is no longer missed.
  const stillBound = machines.filter(({ toS }) => toS === Infinity);
  const time = {
    hashing: all.filter(isHashing).length,
    idle: all.filter((report) => report.mode === 'running' && !isHashing(report)).length,
    asleep: all.filter(({ mode }) => mode === 'hibernating').length,
    unseen: sumBy(stillBound, (machine) =>
      sumBy(range(machine.fromS, endS), (s) => 1 - reportAt(machine, s, endS).length),
    ),
  };
  for (const [name, part] of Object.entries(time)) {
    expect(history.timeShares[name], name).toBeCloseTo(part / sum(Object.values(time)), 6);
  }

  if (Date.parse(history.to) - Date.parse(history.from) > 25 * HOUR) return;
  for (const fromS of [0, 300, 600]) {
    const atMs = startMs + fromS * SECOND;
    const point = history.points.findLast(({ ts }) => Date.parse(ts) <= atMs);
    const mean = meanHashrate(seconds.slice(fromS, fromS + 300));
    expect(point?.hashrateThs ?? null).toEqual(Number.isNaN(mean) ? null : near(mean));
  }
}

test('rollups, energy and time shares equal a plain sum over the reports, second by second', async () => {
  const property = fc.asyncProperty(story, async (drawn) => {
    const { user, machines, startMs } = await play(drawn);
    const times = { startMs, endS: drawn.readAtS + 1 };
    for (const range of ['24h', '7d', '30d']) {
      const ofFleet = (agentId?) => user.call(historyApi.fleet, { query: { range, agentId } });
      expectPlainSums(await ofFleet(), machines, times);
      expectPlainSums(await ofFleet(machines[0].agentId), machines.slice(0, 3), times);
      for (const params of [machines[0], machines[2]]) {
        const history = await user.call(historyApi.machine, { params, query: { range } });
        expectPlainSums(history, [params], times);
      }
    }
  });
  await fc.assert(property, { seed: 16, numRuns: 4, endOnFailure: true });
}, 180_000);
