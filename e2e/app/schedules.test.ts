import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { commandApi, DAY, scheduleApi, type ScheduleRule } from '@rigdeck/contract';
import { button, liveFleet, selectMachines } from './control-steps';
import { expect, until } from './harness';
import { test } from './real-site';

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

test('a rule at the same day and time as another is rejected inline', async ({
  page,
  server,
  owner,
}) => {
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

test('the peak hours of 30 miners are entered as a pair, and moved by an hour in one edit', async ({
  page,
  server,
  owner,
  startSite,
}) => {
  const day = new Date(Date.now() + DAY).toISOString().slice(0, 10);
  const goTo = async (time) => {
    server.clock.jumpTo(`${day}T${time}:00-03:00`);
    await server.advance(0);
  };
  await goTo('17:00');
  const { miners } = await startSite(Array(30).fill({}));
  const groups = async () =>
    (await owner.call(scheduleApi.listGroups)).items
      .map(
        ({ rule, machineIds }) =>
          `${rule.action} ${rule.time} ${rule.timezone} ${rule.enabled} ${machineIds.length}`,
      )
      .sort();
  const sheet = page.getByRole('dialog');

  await page.goto('/app/schedules');
  await button(page, 'Select machines').click();
  await button(page, /^Select all/).click();
  await button(page, 'More actions').click();
  await page.getByRole('button', { name: 'Add a schedule' }).click();
  await sheet.getByRole('switch', { name: 'Wake again' }).click();
  await expect(sheet).toContainText('The last wave starts about 10 s after the first');
  await sheet.getByLabel('Days').selectOption({ label: 'Every day' });
  await button(sheet, 'Time zone: UTC').click();
  await sheet.getByRole('searchbox').fill('America/São_Paulo');
  await sheet.getByRole('button', { name: 'America/Sao Paulo' }).click();
  await button(sheet, 'Save').click();
  await expect(sheet).toContainText('Added to 30 machines');

  await page.goto('/app/schedules');
  await page.getByRole('button', { name: /Hibernate at 18:00 Wake at 21:00.*30 machines/ }).click();
  await sheet.getByLabel('Time', { exact: true }).fill('1900');
  await sheet.getByLabel('Wake at').fill('22');
  await button(sheet, 'Save').click();
  await expect(sheet).toBeHidden();
  expect(await groups()).toEqual([
    'hibernate 19:00 America/Sao_Paulo true 30',
    'wake 22:00 America/Sao_Paulo true 30',
  ]);

  await goTo('18:01');
  expect((await owner.call(commandApi.listBatches)).items).toEqual([]);
  await goTo('19:00');
  await until(() => miners.every(({ state }) => state.mode === 'hibernating'), 90_000);

  await page.getByRole('switch').click();
  await expect
    .poll(groups)
    .toEqual([
      'hibernate 19:00 America/Sao_Paulo false 30',
      'wake 22:00 America/Sao_Paulo false 30',
    ]);
  await page.getByRole('button', { name: 'Hibernate at 19:00' }).click();
  await button(sheet, 'Delete rule').click();
  await button(page.getByRole('dialog', { name: 'from 30 machines' }), 'Delete rule').click();
  await expect(page.getByText('No schedules yet')).toBeVisible();
});

test('switching a rule off keeps the time that another phone gave it', async ({
  page,
  server,
  owner,
}) => {
  const { machine } = await liveFleet(server, owner);
  const params = { id: machine.id, scheduleId: randomUUID() };
  await owner.call(scheduleApi.save, { params, body: powerOff });
  await page.goto(`/app/machines/${machine.id}/schedules`);
  await expect(page.getByText('Power off at 22:00')).toBeVisible();
  await owner.call(scheduleApi.save, { params, body: { ...powerOff, time: '23:00' } });
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch', { name: 'Power off at 23:00' })).not.toBeChecked();
});

test('the seven days share one row at 320 px', async ({ page, server, owner }) => {
  const { machine } = await liveFleet(server, owner);
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto(`/app/machines/${machine.id}/schedules`);
  await button(page, 'Add a rule').click();
  await expect(page.getByRole('checkbox')).toHaveCount(7);
  const boxes = await page
    .getByRole('checkbox')
    .evaluateAll((days) => days.map((day) => day.getBoundingClientRect().toJSON()));
  expect(
    boxes.filter((box) => box.top !== boxes[0].top || box.width < 44 || box.right > 320),
  ).toEqual([]);
});
