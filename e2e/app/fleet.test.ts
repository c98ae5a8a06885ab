import { machineApi, MINUTE } from '@rigdeck/contract';
import { button } from './control-steps';
import { expect, newFleet, signUp, test } from './harness';

test('a new account is offered to add a machine', async ({ page, server }) => {
  await signUp(page, server);
  await page.goto('/app/');
  await expect(page.getByText('No machines yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add machine' })).toBeEnabled();
});

test('an offline phone shows its last snapshot, dated, with the controls off', async ({
  page,
  context,
  server,
  owner,
}) => {
  const { agent } = await newFleet(server, owner, [{ name: 'Garage' }], true);
  await agent.report();
  await page.goto('/app/');
  const row = page.getByRole('button', { name: /Garage/ });
  await expect(row).toContainText('100 TH/s');
  const banner = page
    .getByText(/^Last updated \d\d:\d\d\. Controls are off/)
    .filter({ visible: true });
  const expectFrozen = async () => {
    await expect(banner).toBeVisible();
    await expect(page.getByText('Last known hashrate')).toBeVisible();
    for (const name of ['Add machine', 'Select'])
      await expect(page.getByRole('button', { name })).toBeDisabled();
    await row.click();
    for (const name of ['Hibernate', 'Locate', 'Restart', 'Rename', 'Unbind'])
      await expect(page.getByRole('button', { name })).toBeDisabled();
  };

  await context.setOffline(true);
  await expectFrozen();

  // A cold start: the app's own files load, as they would on a phone, and nothing else does.
  const api = (url: URL) => !url.pathname.startsWith('/app/');
  await page.route(api, (route) => route.abort());
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());
  await context.setOffline(false);
  await page.goto('/app/');
  await expectFrozen();

  await page.unroute(api);
  await expect(page.getByRole('button', { name: 'Hibernate' })).toBeEnabled();
  await expect(banner).toBeHidden();
});

test('a tap on its tab brings a long list back to the top', async ({ page, server, owner }) => {
  await newFleet(server, owner, 100);
  await page.goto('/app/');
  await page.getByText('No report yet').first().hover();
  await page.mouse.wheel(0, 5000);
  await expect(button(page, 'Select')).not.toBeInViewport();
  await page.getByRole('tab', { name: 'Fleet' }).click();
  await expect(page.getByText('Total hashrate')).toBeInViewport();
});

test('a long list under another screen still draws only a few rows', async ({
  page,
  server,
  owner,
}) => {
  await newFleet(server, owner, 300);
  await page.goto('/app/');
  await page.getByText('No report yet').first().click();
  await expect(page.getByText('No readings in this time')).toBeVisible();
  expect(await page.getByText('No report yet').count()).toBeLessThan(60);
});

test('follows reports, and drops the figures of a machine that fell silent', async ({
  page,
  server,
  owner,
}) => {
  const markup = '<img src=x onerror=alert(1)>';
  const { agent, machines } = await newFleet(server, owner, [{ name: markup }, { name: 'Galpão' }]);
  const [first, second] = machines.map(({ serial }) => serial);
  await agent.report();
  await page.goto('/app/');
  const rows = page.getByRole('button', { name: new RegExp(`${first}|${second}`) });
  await expect(rows.first()).toContainText(markup);
  await expect(page.locator('img[src=x]')).toHaveCount(0);

  agent.set(second!, { tempsC: [90], hashrateThs: 0.6 });
  await agent.report();
  const shed = rows.filter({ hasText: 'Galpão' });
  await expect(shed).toContainText('Too hot: a board at 90 °C, limit 85 °C');
  await expect(shed).toContainText('0.6 TH/s');

  await page.getByLabel('Search by name or serial').fill('GALPAO');
  await expect(rows).toHaveText([/Galpão/]);

  await shed.click();
  await expect(page.getByText('Board 1').locator('..')).toContainText('90 °CToo hot');
  await button(page, 'Back').click();

  await server.advance(2 * MINUTE);
  await expect(shed).toContainText('Last seen');
  await expect(shed).not.toContainText('TH/s');
});

test('polls while there is no socket, and notices an unbound machine', async ({
  page,
  server,
  owner,
}) => {
  const { agent, machine } = await newFleet(server, owner, [{ name: 'Garage' }]);
  await agent.report();
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());
  await page.goto(`/app/machines/${machine.id}`);
  await expect(page.getByText('100% of the expected 100 TH/s')).toBeVisible();
  await expect(
    page.getByRole('img', { name: /^Hashrate: 100 TH/ }).locator('canvas'),
  ).toBeVisible();

  agent.set(machine.serial, { expectedHashrateThs: 0 });
  await agent.report();
  await expect(page.getByText('It gives no expected hashrate')).toBeVisible();

  await owner.call(machineApi.unbind, { params: { id: machine.id } });
  await expect(page.getByText('This machine is not in your fleet')).toBeVisible();
});

test('the list comes back after its last match left it while another screen was open', async ({
  page,
  server,
  owner,
}) => {
  const { agent, machine } = await newFleet(
    server,
    owner,
    [{ name: 'Garage' }, { name: 'Shed' }],
    true,
  );
  agent.set(machine.serial, { mode: 'hibernating' });
  await agent.report();
  await page.goto('/app/');
  const row = (name) => page.getByRole('button', { name });

  await page.getByRole('radio', { name: 'Hibernating 1' }).click();
  await row('Garage').click();
  await button(page, 'Run').click();
  await expect(button(page, 'Hibernate')).toBeEnabled();
  await button(page, 'Back').click();
  await button(page, 'Show all machines').click();
  for (const name of ['Garage', 'Shed']) await expect(row(name)).toBeInViewport();

  await page.getByLabel('Search by name or serial').fill('garage');
  await row('Garage').click();
  await owner.call(machineApi.unbind, { params: machine });
  await button(page, 'Back to the fleet').click();
  await button(page, 'Show all machines').click();
  await row('Shed').click();
  await expect(page.getByRole('heading', { name: 'Shed' })).toBeVisible();
});

test('power says which machines it lacks, until their rated watts are given', async ({
  page,
  server,
  owner,
}) => {
  const { agent, machine } = await newFleet(server, owner, [{ serial: 'UNNAMED4821' }, {}], true);
  agent.set(machine.serial, { powerW: null });
  await agent.report();
  await page.goto('/app/');
  const power = page.getByRole('radio', { name: /^Power/ });
  await expect(power).toContainText('at least 3,250 W');
  await expect(page.getByText('Power lacks 1 machine')).toBeVisible();

  await page.getByRole('button', { name: 'Antminer S19 4821' }).click();
  await page.getByRole('button', { name: 'Rated power' }).click();
  await page.getByLabel('Rated watts').fill('3.000');
  await button(page, 'Save').click();
  await expect(page.getByText('Use whole watts')).toBeVisible();
  await page.getByLabel('Rated watts').fill('3000');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(power).toHaveText('Power≈ 6,250 W');
});
