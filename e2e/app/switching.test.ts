import { alertApi, commandApi, MINUTE, SECOND } from '@rigdeck/contract';
import { button, commandStatus, liveFleet, selectMachines } from './control-steps';
import { expect, newFleet, test } from './harness';

test('Hibernate is confirmed by the machine, and raises no low hashrate alert', async ({
  page,
  server,
  owner,
}) => {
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

test('a command with no ack shows as expired after 60 s, and can be retried', async ({
  page,
  server,
  owner,
}) => {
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
  await expect(sheet).toContainText('2 of 4Will change6,500 WLoad shed');
  await expect(sheet).toContainText('is put to sleep when it returns');
  await sheet.getByRole('radio', { name: 'Until a wake rule' }).click();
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
  const firstBatch = page.url();
  await button(page, 'Retry the 1 not done').click();
  await button(page.getByRole('dialog'), 'Hibernate').click();
  await expect(page.getByText('1 of 1 done')).toBeVisible();
  await page.goto(firstBatch);
  await expect(button(page, 'Restore')).toBeEnabled();
  await expect(button(page, /^Retry/)).toBeHidden();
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
  await page.getByRole('switch', { name: 'Count for each site' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('1 every 10 min, on each site')).toBeVisible();

  await page.goto('/app/');
  await selectMachines(page, names);
  await button(page, 'Run').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('20 min');
  await expect(sheet).toContainText('The draw of 3 machines is not known');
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

test('a second tap on Run does not cancel a wake that has to wait', async ({
  page,
  server,
  owner,
}) => {
  const { agent, machines } = await liveFleet(server, owner, 2);
  for (const { serial } of machines) agent.set(serial, { mode: 'hibernating' });
  await agent.report();
  await owner.call(commandApi.saveWaves, { body: { size: 1, intervalS: 600 } });
  await page.goto(`/app/machines/${machines[0].id}`);
  await button(page, 'Run').click();
  await expect(commandStatus(page)).toContainText('Done');

  await page.goto(`/app/machines/${machines[1].id}`);
  await expect(button(page, 'Run')).toBeEnabled();
  await button(page, 'Run').evaluate(async (power: HTMLElement) => {
    power.click();
    while (power.ariaLabel !== 'Hibernate') await new Promise((resolve) => setTimeout(resolve));
    await new Promise((resolve) => setTimeout(resolve, 250));
    power.click();
  });
  await expect(button(page, 'Hibernate')).toBeEnabled();
  const { items } = await owner.call(commandApi.list, { params: { id: machines[1].id } });
  expect(items).toMatchObject([{ state: 'queued', waitingFor: 'wave' }]);
});

test('a restart ends the countdown of the light', async ({ page, server, owner }) => {
  const { machine } = await liveFleet(server, owner);
  await page.goto(`/app/machines/${machine.id}`);
  await button(page, 'Locate').click();
  await expect(button(page, /^Light off/)).toBeVisible();
  await button(page, 'Restart').click();
  await button(page.getByRole('dialog'), 'Restart').click();
  await expect(button(page, 'Locate')).toBeVisible();
});
