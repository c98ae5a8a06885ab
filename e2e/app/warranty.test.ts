import type { Page } from '@playwright/test';
import type { StandIn } from '../../apps/server/src/testing/stand-in';
import { expect, newFleet, signUp, test } from './harness';

const SERIAL = 'SMTTD4X2021A0017';

const addRecord = (server: StandIn, warrantyEnd: string) =>
  server.ctx.db
    .insertInto('warranty_records')
    .values({
      serial: SERIAL,
      model: 'Antminer S19j Pro',
      ship_date: '2021-03-01',
      warranty_end: warrantyEnd,
    })
    .execute();

async function lookUp(page: Page, serial: string) {
  await page.getByLabel('Serial number').fill(serial);
  await page.getByRole('button', { name: 'Look up' }).click();
}

test('an expired warranty shows its dates, and a bad serial is never looked up', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await addRecord(server, '2022-03-01');
  const lookups: string[] = [];
  page.on('request', (request) => lookups.push(...(request.url().match(/\/warranty\/.*/) ?? [])));
  await page.goto('/app/warranty');
  await lookUp(page, 'S19-7');
  await expect(page.getByRole('alert')).toContainText('8 to 32 letters or digits');

  await lookUp(page, SERIAL.toLowerCase());
  for (const text of ['Expired', 'Antminer S19j Pro', 'Mar 1, 2021', 'Mar 1, 2022']) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  expect(lookups).toEqual([`/warranty/${SERIAL}`]);
});

test("a machine's warranty is pre-filled, and kept for an outage", async ({
  page,
  server,
  owner,
}) => {
  await addRecord(server, '2022-03-01');
  const { machine } = await newFleet(server, owner, [{ serial: SERIAL }]);
  await page.goto(`/app/machines/${machine.id}`);
  await page.getByRole('button', { name: 'Warranty' }).click();
  await expect(page.getByLabel('Serial number')).toHaveValue(SERIAL);
  await expect(page.getByText('Expired')).toBeVisible();

  await page.context().setOffline(true);
  await lookUp(page, 'NEVERASKED01');
  await expect(page.getByRole('alert')).toHaveText('Unavailable, try later');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Rename' })).toBeDisabled();
  await page.getByRole('button', { name: 'Warranty' }).click();
  await expect(page.getByText(/This is the result from \w+ \d+, \d{4}/)).toBeVisible();
  await expect(page.getByText('Mar 1, 2022')).toBeVisible();
});

test.describe('in São Paulo', () => {
  test.use({ timezoneId: 'America/Sao_Paulo' });

  test('a warranty holds until midnight there', async ({ page, server }) => {
    server.clock.jumpTo('2040-01-07T00:31:00Z');
    await page.clock.setSystemTime(server.clock.now());
    await signUp(page, server);
    await addRecord(server, '2040-01-06');
    await page.goto(`/app/warranty?serial=${SERIAL}`);
    await expect(page.getByText('Jan 6, 2040')).toBeVisible();
    await expect(page.getByText('Active', { exact: true })).toBeVisible();
  });
});
