import { MINUTE, SECOND } from '@rigdeck/contract';
import { button } from './control-steps';
import { expect, newFleet, test } from './harness';

const AISLE = 80;
const hall = (letter: string, size: number) =>
  Array.from({ length: size }, (_, index) => ({
    name: `Hall ${letter} Aisle ${Math.floor(index / AISLE) + 1} Slot ${(index % AISLE) + 1}`,
  }));

test('2,000 machines: a dead uplink, and a hot aisle that is put to sleep and woken', async ({
  page,
  server,
  owner,
}) => {
  test.slow();
  const near = await newFleet(server, owner, [...hall('A', 880), ...hall('B', 520)], true);
  const far = await newFleet(server, owner, hall('C', 600), true);
  const reportAll = () => Promise.all([near, far].map(({ agent }) => agent.report()));
  const chip = (name: string) => page.getByRole('radio', { name, exact: true });
  const sheet = page.getByRole('dialog');
  const alerts = page.getByRole('listitem');
  const serialsOf = (machines) => machines.map(({ serial }) => serial).sort();
  const hot = near.machines.slice(0, AISLE);
  const heat = (tempC: number) =>
    hot.forEach(({ serial }) => near.agent.set(serial, { tempsC: [tempC] }));
  /** In steps, since a long silence of the server itself would restart the offline minutes. */
  async function pass(spanMs: number) {
    for (let passed = 0; passed < spanMs; passed += 45 * SECOND) {
      await server.advance(45 * SECOND);
      await reportAll();
    }
  }
  async function orderAllThatMatch(order: string, group: string) {
    await button(page, 'Select').click();
    await button(page, 'Select all 80 that match').click();
    await button(page, order).click();
    await expect(sheet).toContainText(`80 are ${group}Hall A Aisle 1 Slot 1,`);
  }

  // Hall A Aisle 11 and Hall B Aisle 1 each have a fault of another kind.
  for (const index of [800, 880])
    near.agent.set(near.machines[index].serial, { errorCodes: ['fans'] });
  heat(88);
  await reportAll();
  await far.agent.disconnect();
  await pass(11 * MINUTE);
  await page.goto('/app/');
  await expect(chip('Offline 600')).toBeVisible();

  await page.getByRole('link', { name: '682 active alerts' }).click();
  await expect(alerts.first()).toContainText('Offline');
  await chip('Critical').click();
  await expect(alerts.first()).toContainText(/Too hot|Hardware fault/);

  await page.getByRole('tab', { name: 'Fleet' }).click();
  await chip('Faulty 82').click();
  await page.getByLabel('Search by name or serial').fill('hall a aisle 1');
  await expect(chip('Faulty 80')).toBeChecked();
  await orderAllThatMatch('Hibernate', 'ready');
  await button(sheet, 'Hibernate').click();
  await expect(page.getByText('80 of 80 done')).toBeVisible();
  expect(serialsOf(near.agent.framesOf('command'))).toEqual(serialsOf(hot));
  await button(page, 'Back').click();
  await expect(page.getByText('Hibernating · 88 °C').first()).toBeVisible();

  await button(page, 'End search').click();
  heat(40);
  await far.agent.connect();
  await pass(6 * MINUTE);
  await page.getByRole('link', { name: '2 active alerts', exact: true }).click();
  await expect(chip('Active')).toBeChecked();
  await expect(alerts).toHaveText([/Hardware fault2 machines/]);

  await page.goto('/app/');
  await chip('Hibernating 80').click();
  await orderAllThatMatch('Run', 'kept asleep for a fault or heat');
  await sheet.getByRole('switch', { name: 'I have checked these' }).click();
  await expect(sheet).toContainText('258.4 kWLoad added');
  await button(sheet, 'Run').click();
  await expect(page.getByText(/^[2-8]0 of 80 done/)).toBeVisible();
});
