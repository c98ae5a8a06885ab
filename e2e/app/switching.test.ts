import { alertApi, commandApi, MINUTE, SECOND } from '@rigdeck/contract';
import { button, commandStatus, liveFleet, selectMachines } from './control-steps';
import { expect, newFleet, test } from './harness';

test('acceptance 5: Hibernate', async ({ page, server, owner }) => {
  const { agent, machine } = await liveFleet(server, owner);
  await page.goto(`/app/machines/${machine.id}`);
  await button(page, 'Hibernate').click();

  await expect(commandStatus(page)).toContainText('Done, confirmed by the machine');
  await expect(page.getByText('Hibernating', { exact: true }).first()).toBeVisible();
  await expect(button(page, 'Run')).toBeEnabled();

  for (let passed = 0; passed < 6 * MINUTE; passed += 30 * SECOND) {
    await server.advance(30 * SECOND);
    expect(await agent.report()).toBe(true);
  }
  await server.advance(SECOND);
  expect((await owner.call(alertApi.list)).items).toEqual([]);
});

test('acceptance 6: Command timeout', async ({ page, server, owner }) => {
  const { agent, machine } = await liveFleet(server, owner, [{ name: 'Shed' }]);
  agent.policy = 'ignore';
  await page.goto(`/app/machines/${machine.id}`);
  await button(page, 'Locate').click();
  await expect(commandStatus(page)).toContainText('Waiting for the relay');

  await page.reload();
  await expect(commandStatus(page)).toContainText('Waiting for the relay');
  await server.advance(60 * SECOND);
  await agent.report();
  await expect(commandStatus(page)).toContainText('Expired');
  await expect(commandStatus(page)).toContainText('never ran and never will');

  agent.policy = 'obey';
  await button(page, 'Retry').click();
  await button(page, /^Light off · [45]:\d\d$/).click();
  await expect(button(page, 'Locate')).toBeEnabled();

  await page.getByRole('button', { name: 'Command history' }).click();
  await expect(page.getByText('Asked by: Chrome · Linux')).toHaveCount(3);
  await expect(page.getByText('Shed').filter({ visible: true })).toHaveCount(1);
  await expect(page.getByText('Expired')).toBeVisible();
});

test('a restart is confirmed first, and runs once although its reply is lost', async ({
  page,
  server,
  owner,
}) => {
  const { agent, machine } = await liveFleet(server, owner);
  let requests = 0;
  await page.route('**/commands', async (route) => {
    if (route.request().method() !== 'POST' || ++requests > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await page.goto(`/app/machines/${machine.id}`);
  await button(page, 'Restart').click();
  await button(page.getByRole('dialog'), 'Restart').click();

  await expect(commandStatus(page)).toContainText('Done');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(requests).toBe(2);
  expect(agent.framesOf('proceed')).toHaveLength(1);
});

test('a command can be cancelled until the relay takes it', async ({ page, server, owner }) => {
  const { agent, machine } = await liveFleet(server, owner);
  agent.policy = 'ignore';
  await page.goto(`/app/machines/${machine.id}`);
  await button(page, 'Hibernate').click();
  await button(commandStatus(page), 'Cancel').click();
  await expect(commandStatus(page)).toContainText('Cancelled');
  await expect(button(page, 'Hibernate')).toBeEnabled();
});

test('a bulk hibernate accounts for an offline and an unable machine', async ({
  page,
  server,
  owner,
}) => {
  const watched = { name: 'Watched', capabilities: [], limitation: 'watch_only_firmware' as const };
  await liveFleet(server, owner, [{ name: 'Rack 1' }, { name: 'Rack 2' }, watched]);
  const away = await newFleet(server, owner, [{ name: 'Shed' }]);
  await away.agent.disconnect();
  await page.goto('/app/');
  await selectMachines(page, ['Rack 1', 'Rack 2', 'Watched', 'Shed']);
  await button(page, 'Hibernate').click();

  const sheet = page.getByRole('dialog', { name: 'Hibernate 4 machines?' });
  await expect(sheet).toContainText('−6.5 kW');
  await expect(sheet).toContainText('1 is offlineShed');
  await expect(sheet).toContainText(
    '1 will be left outWatchedThis firmware can be watched but not switched.',
  );
  await button(sheet, 'Hibernate').click();

  await expect(page.getByText('2 of 4 done')).toBeVisible();
  await expect(page.getByText('Left out')).toBeVisible();
  await expect(page.getByText('Waiting for the machine to connect')).toBeVisible();
  await server.advance(60 * SECOND);
  await expect(page.getByText('The machine stayed offline')).toBeVisible();

  await away.agent.connect();
  await away.agent.report();
  await button(page, 'Retry the 2 not done').click();
  await button(page.getByRole('dialog'), 'Hibernate').click();
  await expect(page.getByText('1 of 2 done')).toBeVisible();
});

test('waves are set, found again after reopening, overtaken by Hibernate and stopped', async ({
  page,
  server,
  owner,
}) => {
  const names = ['Rack 1', 'Rack 2', 'Rack 3'];
  const { agent, machines } = await liveFleet(
    server,
    owner,
    names.map((name) => ({ name })),
  );
  for (const { serial } of machines) agent.set(serial, { mode: 'hibernating' });
  await agent.report();

  await page.goto('/app/account');
  await page.getByRole('button', { name: 'Start in waves' }).click();
  await page.getByLabel('Machines in each wave').fill('1');
  await page.getByLabel('Seconds between waves').fill('600');
  await button(page, 'Save').click();
  await expect(page.getByText('1 every 10 min')).toBeVisible();

  await page.goto('/app/');
  await selectMachines(page, names);
  await button(page, 'Run').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('20 min');
  await expect(sheet).toContainText('The change in load is not known');
  await button(sheet, 'Run').click();
  await expect(page.getByText('1 of 3 done')).toBeVisible();

  const asleep = machines.find(({ serial }) => agent.readingOf(serial).mode === 'hibernating')!;
  await page.goto(`/app/machines/${asleep.id}`);
  await expect(commandStatus(page)).toContainText('Waiting for its wave');
  await button(page, 'Hibernate').click();
  await expect(commandStatus(page)).toContainText('Done');

  await page.goto('/app/');
  await expect(page.getByText('Run: 1 of 3 to go')).toBeVisible();
  await button(page, 'View').click();
  await button(page, 'Stop the rest').click();
  await expect(page.getByText('Cancelled')).toHaveCount(2);
  expect((await owner.call(commandApi.listBatches)).items).toMatchObject([{ pending: 0 }]);
});
