import { randomUUID } from 'node:crypto';
import { commandApi, machineApi, poolApi } from '@rigdeck/contract';
import { startSimulatedMiner } from '@rigdeck/simulator';
import { caFileOf } from '../../apps/server/src/platform/tls';
import { cleanUp, launchAgent } from '../system/programs';
import { button, commandStatus, liveFleet, selectMachines } from './control-steps';
import { expect, signUp, test, until } from './harness';

const main = { url: 'stratum+tcp://main.example.com:3333', worker: 'me.{serial}' };
const backup = { url: 'stratum+ssl://backup.example.com:443', worker: 'me' };
const own = { url: main.url, worker: 'me.rig' };
const stolen = { url: 'stratum+tcp://other.example.com:3333', worker: 'stranger.1' };

test.afterEach(cleanUp);

test('a URL that is no pool is refused, and a bare host and port is completed', async ({
  page,
  owner,
}) => {
  await page.goto('/app/pools');
  await button(page, 'Add profile').click();
  await page.getByLabel('Profile name').fill('Main');
  await page.getByLabel('Worker').fill('me');
  await page.getByLabel('URL').fill('http://pool:80');
  await expect(page.getByRole('alert')).toContainText('Use stratum+tcp://host:port');
  await expect(button(page, 'Save')).toBeDisabled();

  await page.getByLabel('URL').fill(' main.example.com:3333 ');
  await button(page, `Use ${main.url}`).click();
  await expect(page.getByText('Not encrypted')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Main', exact: true })).toContainText(
    'main.example.com:3333',
  );
  expect((await owner.call(poolApi.list)).items).toMatchObject([{ pools: [{ url: main.url }] }]);
});

test('an edited profile keeps its unseen password, and is applied in one step', async ({
  page,
  server,
  owner,
}) => {
  const { agent, machine } = await liveFleet(server, owner);
  const body = { label: 'Main', pools: [backup, { ...main, password: 'marker' }] };
  await owner.call(poolApi.save, { params: { id: randomUUID() }, body });
  await page.goto(`/app/machines/${machine.id}`);
  await page.getByRole('button', { name: /^\W*Pools/ }).click();

  await button(page, 'Edit Main').click();
  await button(page, 'Move up: Backup pool 1').click();
  const first = page.getByRole('group', { name: 'Main pool' });
  await expect(first).toContainText('A password is saved');
  await expect(first.getByLabel('Pool password')).toBeEmpty();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Apply').click();
  await expect(commandStatus(page)).toContainText('Done');
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  expect(agent.framesOf('proceed')).toMatchObject([
    {
      payload: {
        pools: [{ url: main.url, worker: `me.${machine.serial}`, password: 'marker' }, backup],
      },
    },
  ]);
});

test('from the Pools tab, a profile is applied to chosen machines and then deleted', async ({
  page,
  server,
  owner,
}) => {
  await liveFleet(server, owner, [{ name: 'Rack 1' }, { name: 'Bitaxe', poolSlots: 1 }]);
  const body = { label: 'Main', pools: [main, backup] };
  await owner.call(poolApi.save, { params: { id: randomUUID() }, body });
  await page.goto('/app/pools');
  await button(page, 'Apply').click();
  for (const name of ['Rack 1', 'Bitaxe']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Apply “Main”').click();
  await expect(page.getByRole('dialog')).toContainText('BitaxeThe machine has fewer pool slots');
  await button(page.getByRole('dialog'), 'Apply “Main”').click();
  await expect(page.getByText('1 of 2 done')).toBeVisible();

  await page.goto('/app/pools');
  await expect(page.getByText('On 1 machine')).toBeVisible();
  await button(page, 'Apply').click();
  await page.getByRole('tab', { name: 'Pools' }).click();
  await button(page, 'Edit Main').click();
  await button(page, 'Delete profile').click();
  await button(page.getByRole('dialog', { name: 'Delete “Main”?' }), 'Delete profile').click();
  await expect(page.getByText('No pool profiles yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Fleet' }).click();
  await expect(button(page, 'Select')).toBeVisible();
  await expect(button(page, 'Apply “Main”')).toBeHidden();
});

test('an edited profile is not active until the change is applied to its miners', async ({
  page,
  server,
  owner,
}) => {
  const miners = await Promise.all([1, 2].map(() => startSimulatedMiner({ family: 'antminer' })));
  const { serial, claimCode } = await launchAgent(
    { url: server.url, caFile: caFileOf(server.config) },
    miners,
  );
  await owner.call(machineApi.bind, { body: { serial, claimCode } });
  const agent = await until(async () =>
    (await owner.call(machineApi.listAgents)).items.find(({ offered }) => offered.length === 1),
  );
  await owner.call(machineApi.bindAll, { params: agent });
  const machineIds = (await owner.call(machineApi.list)).items.map(({ id }) => id);
  const profileId = randomUUID();
  await owner.call(poolApi.save, {
    params: { id: profileId },
    body: { label: 'Main', pools: [main] },
  });
  await owner.call(commandApi.sendBatch, {
    body: { id: randomUUID(), machineIds, type: 'setPools', payload: { profileId } },
  });
  await page.goto('/app/pools');
  const active = page.getByText('On 2 machines');
  await expect(active).toBeVisible({ timeout: 60_000 });

  await button(page, 'Edit Main').click();
  await page.getByLabel('URL').fill(stolen.url);
  await page.getByLabel('Worker').fill('wallet2');
  await button(page, 'Save').click();
  await expect(page.getByText('2 machines were given this profile')).toBeVisible();
  await expect(active).toBeHidden();

  await button(page, 'Apply the change').click();
  await expect(page.getByRole('dialog')).toContainText(
    'other.example.com:3333stratum+tcp · wallet2',
  );
  await button(page.getByRole('dialog'), 'Apply “Main”').click();
  await expect(page.getByText('2 of 2 done')).toBeVisible({ timeout: 60_000 });
  expect(miners.map(({ state }) => state.pools[0].worker)).toEqual(['wallet2', 'wallet2']);
  await button(page, 'Back').click();
  await expect(active).toBeVisible();
  await Promise.all(miners.map((miner) => miner.stop()));
});

test("a new name does not undo another phone's change of pool", async ({ page, owner }) => {
  const params = { id: randomUUID() };
  await owner.call(poolApi.save, { params, body: { label: 'Main', pools: [main] } });
  await page.goto('/app/pools');
  await button(page, 'Edit Main').click();
  await page.getByLabel('Profile name').fill('Renamed');
  await owner.call(poolApi.save, { params, body: { pools: [backup] } });
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Renamed' })).toContainText('backup.example.com');
});

test('a pool that pays to an address says so, and warns of a worker with none', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await page.goto('/app/pools');
  await button(page, 'Add profile').click();
  await page.getByRole('radio', { name: 'Solo CKPool' }).click();
  await expect(page.getByText('It pays the Bitcoin address')).toBeVisible();
  await page.getByLabel('Worker').fill('me.rig');
  await expect(page.getByText('you would not be paid')).toBeVisible();
});

test('a machine on a foreign pool says so, and is put back from its trusted pools and then from its profile', async ({
  page,
  server,
  owner,
}) => {
  const { agent, machine } = await liveFleet(server, owner);
  const mineTo = (pool) => {
    agent.set(machine.serial, { pool, pools: [pool] });
    return agent.report();
  };
  await mineTo(own);
  await page.goto(`/app/machines/${machine.id}`);
  const [card, sheet] = [
    page.getByRole('group', { name: 'A pool that you did not apply' }),
    page.getByRole('dialog'),
  ];

  await mineTo(stolen);
  await expect(card).toContainText('stranger.1');
  await button(card, 'Put it back').click();
  await expect(sheet.getByLabel('Worker')).toHaveValue(own.worker);
  await sheet.getByLabel('Profile name').fill('Mine');
  await button(sheet, 'Save').click();
  await button(sheet, 'Apply “Mine”').click();
  await expect(commandStatus(page)).toContainText('Done');
  await expect(card).toBeHidden();

  await mineTo(stolen);
  await expect(card).toBeVisible();
  await expect(commandStatus(page)).toBeHidden();
  await button(card, 'Put it back').click();
  await button(sheet, 'Apply “Mine”').click();
  await expect(commandStatus(page)).toContainText('Done');
});

test("the accounts that machines came with are shown once, and a selection's new pools are accepted", async ({
  page,
  server,
  owner,
}) => {
  const { agent, machines } = await liveFleet(server, owner, [{ name: 'Left' }, { name: 'Right' }]);
  for (const pool of [own, stolen]) {
    for (const { serial } of machines) agent.set(serial, { pool, pools: [pool] });
    await agent.report();
  }
  await page.goto('/app/');
  const sheet = page.getByRole('dialog');
  await button(page, 'Check').click();
  await expect(sheet).toContainText('main.example.com:3333');
  await button(sheet, 'These are mine').click();
  await expect(page.getByText('See who your machines pay.')).toHaveCount(0);

  const marks = page.getByText('Pool changed to stranger.1');
  await expect(marks).toHaveCount(2);
  await selectMachines(page, ['Left', 'Right']);
  await button(page, 'Pool changed on 2 machines').click();
  await button(sheet, 'This was me').click();
  await expect(sheet).toContainText('stranger.1');
  await button(sheet, 'These are mine').click();
  await expect(marks).toHaveCount(0);
});
