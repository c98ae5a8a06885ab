import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { scheduleApi, type ScheduleRule } from '@rigdeck/contract';
import { button, liveFleet, selectMachines } from './control-steps';
import { expect, test } from './harness';

const powerOff: ScheduleRule = {
  action: 'powerOff',
  days: [1],
  time: '22:00',
  timezone: 'UTC',
  enabled: true,
};
const CONFLICT = 'Another rule runs at the same time: Power off at 22:00, Mon (UTC)';

async function saveForMondayAtTen(page: Page, action: string) {
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Action').selectOption({ label: action });
  await sheet.getByRole('checkbox', { name: 'Mon' }).click();
  await sheet.getByLabel('Time', { exact: true }).fill('22:00');
  await button(sheet, 'Save').click();
}

test('acceptance 7: Schedule conflict', async ({ page, server, owner }) => {
  const { machine } = await liveFleet(server, owner, [{ name: 'Shed' }]);
  await page.goto(`/app/machines/${machine.id}/schedules`);
  await expect(page.getByText('Shed')).toBeVisible();
  await button(page, 'Add a rule').click();
  await saveForMondayAtTen(page, 'Power off');
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Add a rule').click();
  await saveForMondayAtTen(page, 'Hibernate');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(CONFLICT);
  const saved = await owner.call(scheduleApi.list, { params: { id: machine.id } });
  expect(saved.items).toMatchObject([powerOff]);

  await page.getByRole('switch', { name: 'Enabled', exact: true }).click();
  await button(page, 'Save').click();
  const enabled = page.getByRole('switch', { name: 'Enabled: Hibernate' });
  await enabled.click();
  await expect(page.getByRole('alert')).toContainText(CONFLICT);
  await expect(enabled).not.toBeChecked();

  await page.getByRole('button', { name: 'Power off at 22:00' }).click();
  await button(page, 'Delete rule').click();
  await button(page.getByRole('dialog', { name: 'Delete this rule?' }), 'Delete rule').click();
  await enabled.click();
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(enabled).toBeChecked();
});

test('one rule is added to a selection, and the machines skipped are listed', async ({
  page,
  server,
  owner,
}) => {
  const { machine } = await liveFleet(server, owner, [{ name: 'Rack 1' }, { name: 'Rack 2' }]);
  const params = { id: machine.id, scheduleId: randomUUID() };
  await owner.call(scheduleApi.save, { params, body: powerOff });
  await page.goto('/app/');
  await selectMachines(page, ['Rack 1', 'Rack 2']);
  await button(page, 'More actions').click();
  await page.getByRole('button', { name: 'Add a schedule' }).click();
  await saveForMondayAtTen(page, 'Wake');

  await expect(page.getByRole('dialog')).toContainText('Added to 1 machine');
  await expect(page.getByRole('dialog')).toContainText(`1 was skippedRack 1${CONFLICT}`);
});
