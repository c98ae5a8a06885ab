import { alertApi, historyApi, HOUR, machineApi, MINUTE, SECOND } from '@rigdeck/contract';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { newFleet, newUser, startTestServer, until } from '../testing';

const server = await startTestServer();
server.clock.freeze();
// Each test begins at the start of a bucket.
beforeEach(() => server.clock.jumpTo(new Date(Math.ceil((+server.clock.now() + 1) / HOUR) * HOUR)));

const at = (offsetMs = 0) => new Date(+server.clock.now() + offsetMs).toISOString();

async function fleet(size = 1) {
  const user = await newUser(server);
  const made = await newFleet(server, user, size);
  const params = made.machine;
  return {
    ...made,
    user,
    reading: (change) => ({ ...made.agent.readingOf(params.serial), ...change }),
    read: () => user.call(machineApi.read, { params }),
    alerts: async () => (await user.call(alertApi.list)).items,
  };
}

describe('the latest report', () => {
  test('reads back whole', async () => {
    const { agent, reading, read } = await fleet();
    const pool = { url: 'stratum+tcp://pool.example:3333', worker: 'null' };
    const full = reading({
      chipTempsC: [70.5],
      chipLimitC: 95,
      pool,
      starting: true,
      boards: [{ number: 6, hashrateThs: 0, tempC: null, chipTempC: 71 }],
      sharesAccepted: 12,
      sharesRejected: 0,
      errorCodes: ['a"b'],
    });
    for (const report of [full, reading()]) {
      await agent.sendReports([report]);
      expect((await read()).latest).toEqual(report);
    }
  });

  test('a machine that falls silent leaves the totals at 60 s, and is noticed when it returns', async () => {
    const { user, agent, machines } = await fleet(2);
    const totals = async () => (await user.call(machineApi.list)).totals;
    expect(await totals()).toMatchObject({ offline: 2, hashrateThs: null });
    await agent.report();
    server.clock.jump(MINUTE - 1);
    await agent.report([machines[1].serial]);
    expect(await totals()).toMatchObject({
      online: 2,
      hashrateThs: 200,
      powerW: 6500,
      avgTempC: 62,
    });
    server.clock.jump(1);
    expect(await totals()).toMatchObject({ online: 1, offline: 1, hashrateThs: 100 });
    server.clock.jump(5 * HOUR);
    await agent.report();
    expect(await totals()).toMatchObject({ online: 2, hashrateThs: 200 });
  });

  test.each([0, null, -0.003])(
    'an expected hashrate of %s is unknown',
    async (expectedHashrateThs) => {
      const { agent, reading, read } = await fleet();
      await agent.sendReports([reading({ expectedHashrateThs, hashrateThs: 1e-60 })]);
      expect((await read()).latest.expectedHashrateThs).toBeNull();
    },
  );

  test("a bad report, or one for another's machine, costs the others nothing", async () => {
    const [own, other] = [await fleet(), await fleet()];
    const bad = [
      null,
      own.reading({ tempsC: Array(65).fill(1) }),
      own.reading({ errorCodes: ['\0'] }),
    ];
    expect(await own.agent.sendReports([...bad, other.reading(), own.reading({ powerW: 7 })])).toBe(
      true,
    );
    expect((await own.read()).latest.powerW).toBe(7);
    expect((await other.read()).latest).toBeNull();
    expect(own.agent.framesOf('error')).toMatchObject([
      { message: expect.stringMatching(/^reports\[0\] was dropped.*expected object/) },
    ]);
  });

  test('a machine that was unbound a moment ago costs the others nothing', async () => {
    const { agent, machines, read } = await fleet(2);
    await agent.report();
    await server.ctx.db.deleteFrom('machines').where('id', '=', machines[1].id).execute();
    agent.set(machines[0].serial, { powerW: 7 });
    expect(await agent.report()).toBe(true);
    expect((await read()).latest.powerW).toBe(7);
  });
});

describe("the agent's clock", () => {
  test.each([7 * HOUR, -7 * HOUR])('being %i ms wrong bends nothing', async (wrongBy) => {
    for (const withSentAt of [true, false]) {
      const { agent, reading, read, user, machine } = await fleet();
      const sentAt = withSentAt ? at(wrongBy) : undefined;
      await agent.sendReports([reading({ ts: at(wrongBy) })], { sentAt });
      expect(await read()).toMatchObject({
        status: 'online',
        lastSeenAt: at(),
        latest: { ts: at() },
      });
      expect((await user.call(historyApi.machine, { params: machine })).points[0].ts).toBe(at());
    }
  });

  test('being put back does not make new reports look old', async () => {
    const { agent, reading, read } = await fleet();
    await agent.report();
    server.clock.jump(15 * SECOND);
    await agent.sendReports([reading({ ts: at(-HOUR), powerW: 7 })], { sentAt: at(-HOUR) });
    expect((await read()).latest.powerW).toBe(7);
  });

  test('old reports, sent again or as backfill, change no status and raise nothing', async () => {
    const { agent, reading, read, alerts } = await fleet();
    const hot = reading({ tempsC: [99], errorCodes: ['110'] });
    server.clock.jump(15 * SECOND);
    await agent.report();
    await agent.sendReports([hot]);
    await agent.sendReports([hot], { sentAt: undefined });
    expect((await read()).status).toBe('online');
    server.clock.jump(2 * MINUTE);
    await agent.sendReports([hot]);
    await agent.sendReports([{ ...hot, ts: at() }], { backfill: true });
    expect((await read()).status).toBe('offline');
    expect(await alerts()).toEqual([]);
  });
});

test('a report that the database refuses costs no other, of its own agent or of another', async () => {
  const [own, other] = [await fleet(9), await fleet(3)];
  const online = async ({ user }) => (await user.call(machineApi.list)).totals.online;
  const alter = (change) => sql.raw(`alter table latest_reports ${change}`).execute(server.ctx.db);
  await alter(`add constraint picky check (report not like '%refuse me%')`);
  own.agent.set(own.machine.serial, { errorCodes: ['refuse me'] });
  expect(await Promise.all([own.agent.report(), other.agent.report()])).toEqual([true, true]);
  await alter('drop constraint picky');
  expect([await online(own), await online(other)]).toEqual([8, 3]);
  expect(own.agent.framesOf('error')[0].message).toContain(own.machine.serial);
});

test('reports that could not be stored are not acknowledged, and are taken later', async () => {
  const { agent, read } = await fleet();
  await sql`alter table unrolled_buckets rename to away`.execute(server.ctx.db);
  expect(await agent.report()).toBe(false);
  await sql`alter table away rename to unrolled_buckets`.execute(server.ctx.db);
  expect((await read()).latest).toBeNull();
  await until(() => agent.report());
  expect((await read()).status).toBe('online');
});
