import type { Page } from '@playwright/test';
import { BIND_TIMEOUT_MS, machineApi, MINUTE } from '@rigdeck/contract';
import { FakeAgent } from '@rigdeck/simulator';
import { button } from './control-steps';
import { expect, newAgent, newFleet, newUser, PASSWORD, signUp, test } from './harness';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function enterSerial(page: Page, serial: string) {
  await page.getByLabel('Serial number').fill(serial);
  await button(page, 'Continue').click();
}

async function enterCode(page: Page, code: string) {
  await page.getByLabel('Claim code').fill(code);
  await button(page, 'Bind machine').click();
}

test('a machine whose relay checks in is bound, and shows as online', async ({
  page,
  server,
  owner,
}) => {
  const serial = 'SMTTD4X2024A0017';
  const machines = [{ serial, name: 'Garage 1' }];
  const agent = new FakeAgent({ url: server.url, ca: server.ca, machines });
  await page.goto('/app/');
  await button(page, 'Add machine').last().click();
  await enterSerial(page, ` ${serial.toLowerCase()}`);

  await expect(page.getByLabel('Claim code')).toBeInViewport();
  await page.getByRole('radio', { name: 'Wi-Fi' }).click();
  await expect(page.getByText(/2.4 GHz/)).toBeVisible();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy command').click();
  await expect(page.getByText('Copied', { exact: true })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `rigdeck-agent run --server ${server.url} --ca ca.pem --page-host 0.0.0.0 --miner MINER_ADDRESS`,
  );
  await button(page, 'Copy install command').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(
      `${server.ca.trim()}\nEND\ncurl -fO --cacert ca.pem ${server.url}/rigdeck-agent.tgz &&`,
    );
  await enterCode(page, agent.claimCode.toLowerCase());
  await expect(heading(page, 'Waiting for the relay')).toBeVisible();

  await agent.connect();
  await expect(heading(page, 'Garage 1')).toBeVisible();
  await expect(page.getByText('Online', { exact: true }).filter({ visible: true })).toBeVisible();
  expect((await owner.call(machineApi.list)).items).toMatchObject([{ serial, status: 'online' }]);
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /Garage 1/ })).toContainText('Online');
});

test('a machine of another account is already bound', async ({ page, server, owner }) => {
  const { machine } = await newFleet(server, await newUser(server));
  await page.goto('/app/add-machine');
  await enterSerial(page, machine.serial);
  await expect(page.getByRole('alert')).toContainText('already bound');
  await expect(page.getByLabel('Serial number')).toHaveValue(machine.serial);
  expect((await owner.call(machineApi.list)).items).toEqual([]);
});

test('a timeout offers a retry, with the form still filled', async ({ page, server, owner }) => {
  const serial = 'SMTTD4X2024A0017';
  const { url, ca, clock } = server;
  const agent = new FakeAgent({ url, ca, machines: [{ serial }], now: clock.now });
  await page.goto('/app/add-machine');
  await page.getByRole('button', { name: 'First time here?' }).click();
  await page.getByLabel('Serial number').fill(serial);
  await enterCode(page, 'ABC');
  await expect(page.getByRole('alert')).toContainText('12 characters');

  const waitInVain = async () => {
    await expect(page.getByRole('timer')).toBeVisible();
    await server.advance(BIND_TIMEOUT_MS);
    await expect(heading(page, 'The relay did not check in')).toBeVisible();
  };
  await enterCode(page, agent.claimCode);
  await waitInVain();
  await button(page, 'Check serial and code').click();
  await expect(page.getByLabel('Serial number')).toHaveValue(serial);
  await expect(page.getByLabel('Claim code')).toHaveValue(agent.claimCode);
  await button(page, 'Bind machine').click();
  await waitInVain();

  await agent.connect();
  await button(page, 'Try again').click();
  await expect(heading(page, 'Antminer S19 0017')).toBeVisible();
  expect((await owner.call(machineApi.list)).items).toMatchObject([{ serial }]);
});

test('the site and an unnamed machine can be named while adding it', async ({
  page,
  server,
  owner,
}) => {
  const { agent, serials } = await newAgent(server);
  await page.goto('/app/add-machine');
  await enterSerial(page, serials[0]);
  await page.getByLabel('Site name').fill('Barn');
  await enterCode(page, agent.claimCode);
  await button(page, 'Name it').click();
  await page.getByLabel('Name', { exact: true }).fill('Top shelf');
  await button(page, 'Save').click();
  await expect(heading(page, 'Top shelf')).toBeVisible();
  await expect(button(page, 'Name it')).toBeHidden();
  expect((await owner.call(machineApi.listAgents)).items).toMatchObject([{ name: 'Barn' }]);
});

test('a relay offers its machines singly, then all at once', async ({ page, server, owner }) => {
  const racks = Array.from({ length: 2000 }, (_, index) => ({ name: `Galpão ${index + 1}` }));
  const { agent } = await newAgent(server, racks);
  await page.goto('/app/add-machine');
  await enterSerial(page, 'NOTLISTED0001');
  await enterCode(page, agent.claimCode);
  await expect(heading(page, 'The relay does not see it')).toBeVisible();

  await page.getByLabel('Search by name or serial').fill('galpao 1999');
  await button(page, 'Add Galpão 1999').click();
  await expect(heading(page, 'Galpão 1999')).toBeVisible();
  await expect(page.getByText('This relay has 1,999 more machines.')).toBeVisible();
  await button(page, 'Add more').click();
  await button(page, 'Add all 1,999').click();
  await expect(page.getByText('1,999 machines added.')).toBeVisible();
  await expect(page.getByLabel('Offline 2,000', { exact: true })).toBeVisible();
  expect((await owner.call(machineApi.listAgents)).items).toMatchObject([{ offered: [] }]);
});

test("Fleet names a relay's trouble for as long as it lasts", async ({ page, server, owner }) => {
  const { agent } = await newFleet(server, owner);
  await page.goto('/app/');
  for (const trouble of ['folder_unwritable', undefined]) {
    agent.options.hello = { trouble };
    agent.sayHello();
    await expect(page.getByText('Relay 1 cannot switch machines')).toBeVisible({
      visible: !!trouble,
    });
  }
});

test('a new relay takes over the machines of a dead one', async ({ page, server, owner }) => {
  const old = await newFleet(server, owner, 2);
  await old.agent.disconnect();
  const { agent } = await newAgent(
    server,
    old.machines.map(({ serial }) => ({ serial })),
  );
  await page.goto('/app/add-machine');
  await page.getByRole('button', { name: 'Replace a relay' }).click();
  await page.getByLabel('Claim code').fill('0000-0000-0000');
  await button(page, 'Move my machines').click();
  await expect(page.getByRole('alert')).toContainText('No relay shows that code');
  await page.getByLabel('Claim code').fill(agent.claimCode);
  await button(page, 'Move my machines').click();
  await expect(page.getByText('2 machines moved to the new relay.')).toBeVisible();
  await expect.poll(() => agent.bound.size).toBe(2);
});

test('typed text is not left behind without a question', async ({ page, server }) => {
  await signUp(page, server);
  for (const [path, label] of [
    ['add-machine', 'Serial number'],
    ['replace-relay', 'Claim code'],
  ]) {
    await page.goto(`/app/${path}`);
    await page.getByLabel(label).fill('RACK');
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await expect(page.getByLabel(label)).toHaveValue('RACK');
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await expect(page.getByText('No machines yet')).toBeVisible();
  }
});

test('a machine is renamed, and unbound with the password', async ({ page, server, owner }) => {
  const { agent, machine } = await newFleet(server, owner);
  await server.advance(11 * MINUTE);
  agent.set(machine.serial, { mode: 'hibernating' });
  await agent.report();
  await page.goto(`/app/machines/${machine.id}`);
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByLabel('Name', { exact: true }).fill('<b>Shed</b>');
  await button(page, 'Save').click();
  await expect(heading(page, '<b>Shed</b>')).toBeVisible();

  await page.getByRole('button', { name: 'Unbind' }).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('It stays in hibernation');
  await expect(sheet).toContainText('history, alerts and schedules are deleted');
  await sheet.getByRole('button', { name: 'Unbind' }).click();
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByText('No machines yet')).toBeVisible();
  await expect(page).toHaveURL('/app/');
});
