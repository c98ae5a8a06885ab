import type { Page } from '@playwright/test';
import { accountApi, alertApi, noticeApi } from '@rigdeck/contract';
import { startListener } from '../../apps/server/src/delivery/testing/listener';
import { notify } from '../../apps/server/src/delivery/testing/notices';
import { button } from './control-steps';
import { expect, newFleet, test } from './harness';

const rows = (page: Page) => page.getByRole('listitem');

/** Resolves once the live socket is up, so that what follows is not found by a fetch. */
async function openAlerts(page: Page) {
  const live = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  await page.goto('/app/alerts');
  await live;
}

test('an overheating machine gets an alert and a notice, and the alert opens it', async ({
  page,
  server,
  owner,
}) => {
  const { agent, machine } = await newFleet(server, owner, [{ name: 'Garage 1' }]);
  await agent.report();
  await openAlerts(page);
  await expect(page.getByText('No alerts')).toBeVisible();

  agent.set(machine.serial, { tempsC: [70, 90, 71] });
  await agent.report();
  const message = 'A board reached 90 °C. The limit is 85 °C.';
  await expect(page.getByRole('alert')).toContainText(message);
  await expect(rows(page)).toContainText([`Too hotGarage 1${message}CriticalActive`]);
  expect((await owner.call(noticeApi.listPushes)).items).toMatchObject([
    { data: { type: 'overTemp', machineId: machine.id } },
  ]);

  await rows(page).getByText(message).click();
  await expect(page).toHaveURL(`/app/machines/${machine.id}`);
});

test('alerts are acknowledged by swipe or by button', async ({ page, server, owner }) => {
  const { agent, machines } = await newFleet(server, owner, [{ name: 'Left' }, { name: 'Right' }]);
  agent.set(machines[0].serial, { errorCodes: ['FAN_LOST'] });
  agent.set(machines[1].serial, { tempsC: [90] });
  await agent.report();
  await openAlerts(page);
  const [left, right] = ['Left', 'Right'].map((hasText) => rows(page).filter({ hasText }));

  const { x, y, width, height } = (await left.boundingBox())!;
  await page.mouse.move(x + width - 90, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(left).toContainText('Acknowledged');
  await expect(page).toHaveURL('/app/alerts');
  await expect(page.getByText('1 active')).toBeVisible();

  const acknowledge = right.getByRole('button', { name: /^Acknowledge/ });
  await page.context().setOffline(true);
  await expect(acknowledge).toBeDisabled();
  await expect(button(page, 'Acknowledge all')).toBeDisabled();
  await page.context().setOffline(false);
  await acknowledge.click();
  await expect(right).toContainText('Acknowledged');
  expect((await owner.call(alertApi.list)).items).toMatchObject([
    { acknowledged: true },
    { acknowledged: true },
  ]);
});

test('a notice outlasts a later one, and a tap on it opens its machine', async ({
  page,
  server,
  owner,
}) => {
  const { agent, machine } = await newFleet(server, owner, [{ name: 'Garage 1' }]);
  await openAlerts(page);
  // A notice waits for as long as the page is hidden.
  await page.evaluate(() =>
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' }),
  );
  await notify(server, owner, 'First');
  await notify(server, owner, 'Mild', 'warning');
  agent.set(machine.serial, { tempsC: [90] });
  await agent.report();
  await expect(rows(page)).toContainText(['Garage 1']);
  await expect(page.getByRole('alert')).toContainText('First');
  await button(page, 'Dismiss this notice').click();
  await page.getByRole('alert').getByText('Too hot: Garage 1').click();
  await expect(page).toHaveURL(`/app/machines/${machine.id}`);
  await expect(page.getByText('Mild')).toBeVisible();
});

test("a site's alerts of one type are one row, which opens, selects and acknowledges them", async ({
  page,
  server,
  owner,
}) => {
  const sites = [await newFleet(server, owner, 1200), await newFleet(server, owner, 2)];
  for (const { agent, machines } of sites) {
    for (const { serial } of machines) agent.set(serial, { tempsC: [95] });
    await agent.report();
  }
  await openAlerts(page);
  await expect(rows(page)).toContainText(['Too hot2 machines', 'Too hot1,200 machines']);
  const large = rows(page).filter({ hasText: '1,200 machines' });

  await button(large, 'Turn on the heat guard').click();
  await button(page.getByRole('dialog'), 'Turn on the heat guard').click();
  await expect(button(page, 'Turn on the heat guard')).toHaveCount(0);
  expect((await owner.call(alertApi.readRules)).heatGuard).toBe(true);

  await button(large, 'Show each').click();
  await expect(rows(page).filter({ hasText: 'A board reached 95' }).first()).toBeVisible();
  await button(large, 'Select').click();
  await expect(page.getByText('1,200 selected')).toBeVisible();
  await page.getByRole('tab', { name: /^Alerts/ }).click();
  await large.getByRole('button', { name: /^Acknowledge/ }).click();
  await expect(page.getByText('2 active', { exact: true })).toBeVisible();
});

test('an alert that comes while the list is scrolled has a cue, and is not acknowledged unseen', async ({
  page,
  server,
  owner,
}) => {
  const { agent, machines } = await newFleet(server, owner, 12);
  for (const { serial } of machines) agent.set(serial, { tempsC: [95] });
  await agent.report();
  await openAlerts(page);
  await button(page, 'Show each').click();
  await page.mouse.wheel(0, 700);
  await expect(button(page, 'Hide')).not.toBeInViewport();

  agent.set(machines[0].serial, { errorCodes: ['firmware_frozen'] });
  await agent.report();
  await expect(button(page, '1 new alert')).toBeVisible();
  await button(page, 'Acknowledge all').click();
  const fault = rows(page).filter({ hasText: 'Hardware fault' });
  await expect(fault).toBeInViewport();
  await expect(fault).toContainText('Active');
  await expect(fault).not.toContainText('firmware_frozen');
});

test('alerts can be read when the app opens with no server', async ({ page, server, owner }) => {
  const { agent, machine } = await newFleet(server, owner, [{ name: 'Garage 1' }]);
  agent.set(machine.serial, { tempsC: [90] });
  await agent.report();
  await page.goto('/app/');
  await page.waitForFunction(() => localStorage.getItem('rigdeck.alerts.active'));
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.goto('/app/alerts');
  await expect(rows(page)).toContainText(['Too hotGarage 1']);
  await expect(button(page, 'Acknowledge: Too hot, Garage 1')).toBeDisabled();
});

test("a device's language is its own, and mail changes only when one is chosen", async ({
  page,
  server,
  owner,
}) => {
  const mailLanguage = async () => (await owner.call(accountApi.read)).locale;
  await owner.call(accountApi.setLocale, { body: { locale: 'pt-BR' } });
  await openAlerts(page);
  await notify(server, owner, 'Shed');
  await expect(page.getByRole('alert')).toContainText('Too hot');
  expect(await mailLanguage()).toBe('pt-BR');

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'English' }).click();
  await page.context().setOffline(false);
  await expect.poll(mailLanguage).toBe('en');
});

test.describe('with loopback destinations allowed', () => {
  test.use({ serverEnv: { RIGDECK_PRIVATE_DESTINATIONS: '127.0.0.1' } });

  test('Fleet leads to adding a destination, which is tested, narrowed and removed', async ({
    page,
    server,
    owner,
  }) => {
    const listener = await startListener();
    await newFleet(server, owner);
    await page.goto('/app/');
    await button(page, 'Set up').click();
    await page.getByRole('button', { name: 'Add a destination' }).click();
    const sheet = page.getByRole('dialog');
    await sheet.getByLabel('Address').fill(listener.url);
    await button(sheet, 'Save').click();
    await expect(sheet).toContainText('End the address with a slash and your topic.');
    await sheet.getByLabel('Address').fill(`${listener.url}/rigs`);
    await button(sheet, 'Save').click();

    listener.status = 403;
    await button(sheet, 'Send test').click();
    await expect(sheet).toContainText('It answered HTTP 403.');
    listener.status = 200;
    await button(sheet, 'Send test').click();
    await expect(sheet).toContainText('Last delivery');
    await sheet.getByRole('radio', { name: 'Only critical' }).click();
    await button(sheet, 'Close').click();
    const row = page.getByRole('button', { name: listener.host });
    await expect(row).toContainText('ntfy · Only criticalWorking');
    await expect(page.getByText('Alerts cannot ring')).toHaveCount(0);

    await row.click();
    await button(sheet, 'Remove destination').click();
    await button(page.getByRole('dialog', { name: /^Remove/ }), 'Remove destination').click();
    await expect(sheet).toBeHidden();
    await button(page, 'Back').click();
    await button(page, 'Not now').click();
    await expect(page.getByText('Alerts cannot ring')).toHaveCount(0);
    listener.stop();
  });
});

test('thresholds and toggles are checked and saved, and undo nothing of another phone', async ({
  page,
  owner,
}) => {
  await page.goto('/app/alerts');
  await button(page, 'Alert settings').click();
  await expect(page.getByText('This server sends no email.')).toBeVisible();
  await page.getByLabel('Maximum temperature').fill('82,5');
  await page.getByLabel('Offline for').fill('0');
  await page.getByRole('switch', { name: 'Low hashrate' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Use a whole number from 1 to 1440.')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.getByLabel('Offline for').fill('3');
  await page.getByRole('switch', { name: 'Heat guard' }).click();
  await owner.call(alertApi.saveRules, {
    body: { minHashratePct: 60, enabled: { rebooting: false } },
  });
  await button(page, 'Save').click();
  await expect(page.getByText('Alert settings saved.')).toBeVisible();
  expect(await owner.call(alertApi.readRules)).toMatchObject({
    maxTempC: 82.5,
    minHashratePct: 60,
    heatGuard: true,
    offlineMinutes: 3,
    enabled: { lowHashrate: false, overTemp: true, rebooting: false },
  });

  await button(page, 'Back').click();
  await button(page, 'Alert settings').click();
  await expect(page.getByLabel('Maximum temperature')).toHaveValue('82.5');
  await page.getByLabel('Maximum temperature').fill('40');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/app/alerts');
});
