import type { Page } from '@playwright/test';
import { alertApi, noticeApi } from '@rigdeck/contract';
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

test('acceptance 4: Over-temperature alert', async ({ page, server, owner }) => {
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
  for (const { serial } of machines) agent.set(serial, { errorCodes: ['FAN_LOST'] });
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
  expect((await owner.call(alertApi.list)).items.every((alert) => alert.acknowledged)).toBe(true);
});

test('2,000 alerts arrive live, page on and are acknowledged', async ({ page, server, owner }) => {
  const { agent, machines } = await newFleet(server, owner, 2000);
  await openAlerts(page);
  for (const { serial } of machines) agent.set(serial, { tempsC: [95] });
  await agent.report();
  await expect(page.getByText('2,000 active')).toBeVisible();
  await expect(rows(page).first()).toContainText('Too hot');
  expect(await rows(page).count()).toBeLessThan(40);

  agent.set(machines[0].serial, { errorCodes: ['FAN_LOST'] });
  await agent.report([machines[0].serial]);
  await expect(rows(page).filter({ hasText: 'FAN_LOST' })).toBeInViewport({ ratio: 0.99 });

  await page.reload();
  await rows(page).first().hover();
  const nextPage = page.waitForResponse(/\/alerts\?.*after=/);
  await page.mouse.wheel(0, 100_000);
  expect((await nextPage).ok()).toBe(true);

  await button(page, 'Acknowledge all').click();
  await expect(page.getByText('None active')).toBeVisible();
  await expect(rows(page).getByText('Active', { exact: true })).toHaveCount(0);
});

test('thresholds and toggles are checked, kept and saved', async ({ page, owner }) => {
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
  await button(page, 'Save').click();
  await expect(page.getByText('Alert settings saved.')).toBeVisible();
  expect(await owner.call(alertApi.readRules)).toMatchObject({
    maxTempC: 82.5,
    minHashratePct: 80,
    offlineMinutes: 3,
    enabled: { lowHashrate: false, overTemp: true },
  });

  await button(page, 'Back').click();
  await button(page, 'Alert settings').click();
  await expect(page.getByLabel('Maximum temperature')).toHaveValue('82.5');
  await page.getByLabel('Maximum temperature').fill('40');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/app/alerts');
});
