import { randomUUID } from 'node:crypto';
import { alertApi, defaultAlertRules, MINUTE, SECOND } from '@rigdeck/contract';
import { FakeAgent } from '@rigdeck/simulator';
import { expect, test } from 'vitest';
import { migrations } from '../migrations';
import { jsonb } from '../platform/db/database';
import { migrate } from '../platform/db/migrate';
import { openPostgres } from '../platform/db/postgres';
import { databaseEnv, newUser, onPostgres } from '../testing';
import { readAlertRules } from './settings';
import { startSteppedServer } from './testing/watched-fleet';
import { listAlerts } from './view';

const [own, spare, thief] = ['own', 'spare', 'thief'].map((worker) => ({
  url: 'a.example:1',
  worker,
}));
const oldRules = {
  maxTempC: 80,
  minHashratePct: 70,
  offlineMinutes: 5,
  enabled: {
    overTemp: true,
    lowHashrate: true,
    offline: true,
    hardwareFault: true,
    scheduleMissed: false,
    unexpectedMode: true,
    poolChanged: true,
  },
};
const oldMachines = {
  NEVERAPPLIED: { report: { pool: own, pools: [own, spare] } },
  WITHPROFILE: { report: { pool: own, pools: [own, spare] }, applied: [own, spare] },
  SLEEPING: { report: { mode: 'hibernating' }, usualMode: 'hibernating' },
  WOKEALONE: {
    report: {},
    usualMode: 'hibernating',
    open: { unexpectedMode: { mode: 'running' } },
  },
  REDIRECTED: { report: { pool: thief, pools: [thief] }, open: { poolChanged: thief } },
  TROUBLED: {
    report: { tempsC: [91], errorCodes: ['fans', 'PS:1'], hashrateThs: 50 },
    open: {
      overTemp: { sensor: 'board', tempC: 90, limitC: 80 },
      hardwareFault: { codes: ['fans', 'PS:1'] },
      lowHashrate: { percent: 50, minPercent: 70 },
    },
  },
};

/** Rows as release 0.1.0 wrote them, with every alert acknowledged. */
async function storeOldAccount(env) {
  const { db, close } = openPostgres(new URL(env.RIGDECK_DATABASE_URL));
  await migrate(db, Object.fromEntries(Object.entries(migrations).slice(0, 6)));
  const [user_id, agentId, now] = [randomUUID(), randomUUID(), new Date()];
  const insert = (table, row) => db.insertInto(table).values(row).execute();
  await insert('users', {
    id: user_id,
    email: 'owner@example.com',
    locale: 'en',
    password_hash: '',
    created_at: now,
  });
  await insert('agents', {
    id: agentId,
    user_id,
    secret_hash: '',
    since: now,
    listing: '[]',
    listing_hash: '',
  });
  await insert('alert_rules', { user_id, rules: oldRules });
  const [agent, machines] = [new FakeAgent({}), []];
  for (const [serial, { report, applied, usualMode = 'running', open = {} }] of Object.entries(
    oldMachines,
  )) {
    const [id, since] = [randomUUID(), now - 10 * MINUTE];
    const identity = { id, user_id, agent_id: agentId, serial, name: serial, model: '' };
    await insert('machines', {
      ...identity,
      abilities: {},
      bound_at: now,
      applied_pools: applied && jsonb(applied),
    });
    const watch = {
      usual: { mode: usualMode, since },
      lowSince: open.lowHashrate && since,
      open: Object.fromEntries(Object.keys(open).map((type) => [type, since])),
    };
    await insert('latest_reports', { machine_id: id, seen_at: now, watch: JSON.stringify(watch) });
    for (const [type, params] of Object.entries(open)) {
      await insert('alerts', {
        machine_id: id,
        user_id,
        type,
        params,
        created_at: now,
        acknowledged: true,
      });
    }
    agent.set(serial, report);
    machines.push({ id, serial });
  }
  await close();
  return { userId: user_id, agent, agentId, machines };
}

test.runIf(onPostgres)(
  'upgrading from 0.1.0 keeps open alerts, rules and pools, and raises nothing',
  async () => {
    const env = await databaseEnv();
    const fleet = await storeOldAccount(env);
    const { server, step } = await startSteppedServer({ env });
    fleet.agent.options.now = server.clock.now;
    const alerts = async () => (await listAlerts(server.ctx.db, fleet.userId, 'en', {})).items;

    // The relay is upgraded after the server, and reports no slots until then.
    for (const reportsSlots of [false, true]) {
      for (const [serial, { report }] of Object.entries(oldMachines)) {
        fleet.agent.set(serial, { pools: reportsSlots ? report.pools : undefined });
      }
      for (let round = 0; round < 8; round++) await step(50 * SECOND, [fleet]);
    }
    expect(await alerts()).toMatchObject(Array(5).fill({ acknowledged: true, clearedAt: null }));
    expect(await server.ctx.db.selectFrom('pushes').select('id').execute()).toEqual([]);
    fleet.agent.set('WITHPROFILE', { pool: thief });
    await step(SECOND, [fleet]);
    expect((await alerts())[0]).toMatchObject({ machineName: 'WITHPROFILE', type: 'poolChanged' });

    const enabled = { ...defaultAlertRules.enabled, scheduleMissed: false };
    const rules = { ...oldRules, heatGuard: false, enabled };
    expect(await readAlertRules(server.ctx.db, fleet.userId)).toEqual(rules);
    const script = await newUser(server);
    expect(await script.call(alertApi.saveRules, { body: oldRules })).toMatchObject(rules);
  },
);
