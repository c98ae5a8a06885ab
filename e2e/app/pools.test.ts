import { randomUUID } from 'node:crypto';
import { poolApi } from '@rigdeck/contract';
import { button, commandStatus, liveFleet } from './control-steps';
import { expect, test } from './harness';

const main = { url: 'stratum+tcp://main.example.com:3333', worker: 'me.{serial}' };
const backup = { url: 'stratum+ssl://backup.example.com:443', worker: 'me' };

test('acceptance 8: Pool validation', async ({ page, owner }) => {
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
  await button(page, 'Edit Main').click();
  await button(page, 'Delete profile').click();
  await button(page.getByRole('dialog', { name: 'Delete “Main”?' }), 'Delete profile').click();
  await expect(page.getByText('No pool profiles yet')).toBeVisible();
});
