import { commandApi, machineApi } from '@rigdeck/contract';
import { button, commandStatus, liveFleet, selectMachines } from './control-steps';
import { expect, test } from './harness';

const named = (...names) => names.map((name) => ({ name }));

test('a selection grows across searches, shows its load, and loses an unbound machine', async ({
  page,
  server,
  owner,
}) => {
  const { agent, machines } = await liveFleet(server, owner, named('Shed', 'Rack 1', 'Rack 2'));
  agent.set(machines[0].serial, { powerW: null });
  await agent.report();
  await page.goto('/app/');
  await selectMachines(page, ['Shed']);
  await page.getByRole('searchbox').fill('rack');
  await button(page, /^Select all.*2/).click();
  await expect(page.getByText('3 selectedat least 6,500 W')).toBeVisible();

  await owner.call(machineApi.unbind, { params: { id: machines[0].id } });
  await expect(page.getByText('2 selected6,500 W')).toBeVisible();
});

test('a kW figure picks the least efficient running machines of those shown', async ({
  page,
  server,
  owner,
}) => {
  const { agent, machines } = await liveFleet(
    server,
    owner,
    named('Shed', 'Rack 1', 'Rack 2', 'Rack 3', 'Rack 4'),
  );
  for (const [index, hashrateThs] of [10, 100, 80, 90, 0].entries()) {
    agent.set(machines[index].serial, {
      hashrateThs,
      mode: hashrateThs ? 'running' : 'hibernating',
    });
  }
  await agent.report();
  await page.goto('/app/');
  await selectMachines(page, []);
  await page.getByRole('searchbox').fill('rack');
  await button(page, 'By kW').click();
  await page.getByLabel('Load to shed').fill('50');
  await expect(page.getByRole('dialog')).toContainText('do not reach your figure');
  await page.getByLabel('Load to shed').fill('4,5');
  await button(page, 'Select them').click();
  await expect(page.getByText('2 selected')).toBeVisible();
  for (const name of ['Rack 2', 'Rack 3'])
    await expect(page.getByRole('checkbox', { name })).toBeChecked();
});

test("a selection's Run names the held machines, and wakes only those agreed to", async ({
  page,
  server,
  owner,
}) => {
  const { agent, machines } = await liveFleet(server, owner, named('Kept', 'Broken', 'Bench'));
  const [kept, broken, bench] = machines;
  agent.set(broken.serial, { errorCodes: ['fan'] });
  await agent.report();
  const sheet = page.getByRole('dialog');

  await page.goto(`/app/machines/${kept.id}`);
  await page.getByRole('button', { name: 'Keep asleep' }).click();
  await sheet.getByRole('radio', { name: '2 h' }).click();
  await button(sheet, 'Keep asleep').click();
  await expect(page.getByText('When the time that you set is over')).toBeVisible();
  await page.goto(`/app/machines/${broken.id}`);
  await button(page, 'Hibernate').click();
  await expect(commandStatus(page)).toContainText('Done');
  await page.goto(`/app/machines/${bench.id}`);
  await page.getByRole('button', { name: 'In repair' }).click();
  await button(sheet, 'Start repair').click();
  await expect(commandStatus(page)).toContainText('Done');

  await page.goto('/app/');
  await selectMachines(page, []);
  await button(page, /^Select all/).click();
  await button(page, 'Run').click();
  await expect(sheet).toContainText('1 is being kept asleepKept');
  await expect(sheet).toContainText('1 is kept asleep for a fault or heatBroken');
  await expect(sheet).toContainText('1 will be left outBench');
  await expect(button(sheet, 'Run')).toBeDisabled();
  await sheet.getByRole('switch', { name: 'I have checked these' }).click();
  await button(sheet, 'Run').click();
  await expect(page.getByText('1 of 3 done')).toBeVisible();
  await expect(button(page, /^Retry/)).toBeHidden();

  await page.goto(`/app/machines/${bench.id}`);
  await page.getByRole('button', { name: 'End repair' }).click();
  await button(sheet, 'End repair').click();
  await expect(page.getByRole('button', { name: 'In repair' })).toBeVisible();
  expect((await owner.call(commandApi.list, { params: { id: bench.id } })).items).toHaveLength(1);
  expect(machines.map(({ serial }) => agent.readingOf(serial).mode)).toEqual([
    'hibernating',
    'running',
    'hibernating',
  ]);
});
