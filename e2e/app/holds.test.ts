// What was put to sleep stays asleep: the screens, the server, the built agent and simulated miners.
import { alertApi, commandApi, MINUTE, scheduleApi } from '@rigdeck/contract';
import { button, commandStatus } from './control-steps';
import { expect, until } from './harness';
import { test } from './real-site';

const writesOf = (miner) => miner.writes.map(({ kind }) => kind);

function addWakeRule(server, owner, machines, inMs) {
  const time = new Date(+server.clock.now() + inMs).toISOString().slice(11, 16);
  const rule = {
    action: 'wake',
    days: [0, 1, 2, 3, 4, 5, 6],
    time,
    timezone: 'UTC',
    enabled: true,
  };
  return owner.call(scheduleApi.addToMany, {
    body: { machineIds: machines.map(({ id }) => id), rule },
  });
}

test('a machine hibernated at 104 °C sleeps through a wake rule, until its owner runs it', async ({
  page,
  server,
  owner,
  startSite,
}) => {
  const {
    miners: [miner],
    machines,
  } = await startSite([{ boardTempC: 104 }]);
  await until(async () => (await owner.call(alertApi.list)).items.length > 0);
  await addWakeRule(server, owner, machines, 4 * MINUTE);
  await page.goto(`/app/machines/${machines[0].id}`);
  await button(page, 'Hibernate').click();
  await expect(commandStatus(page)).toContainText('Done, confirmed');
  await expect(page.getByText('Kept asleep after a fault')).toBeVisible();
  await expect(page.getByText('Nothing is set to wake it')).toBeVisible();

  await server.advance(4 * MINUTE);
  await expect(commandStatus(page)).toContainText(/Run · Schedule.*Left out/);
  await expect(button(page, 'Retry')).toBeHidden();
  expect(writesOf(miner)).toEqual(['sleep']);

  miner.state.boardTempC = 60;
  await button(page, 'Run').click();
  await expect(commandStatus(page)).toContainText('Done, confirmed');
  expect(writesOf(miner)).toEqual(['sleep', 'wake']);
  await expect(page.getByText('Kept asleep after a fault')).toBeHidden();
});

test('a 90-minute curtailment outlasts a wake rule, and Restore wakes only the 105 of 126 that should run', async ({
  page,
  server,
  owner,
  startSite,
}) => {
  const states = Array.from({ length: 126 }, (_, index) => ({
    mode: index < 105 ? 'running' : 'hibernating',
  }));
  const { miners, machines, reporting } = await startSite(states);
  await owner.call(commandApi.saveWaves, { body: { size: 200 } });
  await addWakeRule(server, owner, machines.slice(0, 105), 45 * MINUTE);

  await page.goto('/app/');
  await button(page, 'Select').click();
  await button(page, /^Select all/).click();
  await button(page, 'Hibernate').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('105 of 126Will change');
  await sheet.getByRole('radio', { name: 'Another time' }).click();
  await sheet.getByLabel('Minutes').fill('90');
  await button(sheet, 'Hibernate').click();
  await expect(page.getByText('126 of 126 done')).toBeVisible();
  await expect(page.getByText('315 kWLoad shed')).toBeVisible();

  await server.advance(45 * MINUTE);
  await reporting();
  // A fresh page knows no more than another phone would.
  await page.goto('/app/batches');
  await page.getByRole('button', { name: /Run · 105 machines.*Schedule/ }).click();
  await expect(page.getByText('0 of 105 done')).toBeVisible();
  expect(miners.filter(({ state }) => state.mode === 'running')).toEqual([]);

  await page.goto('/app/');
  await expect(page.getByText('126 machines are kept asleep until')).toBeVisible();
  await button(page, 'View').click();
  await button(page, 'Restore').click();
  await button(sheet, 'Restore').click();
  await expect(page.getByText('105 of 105 done')).toBeVisible();
  expect(miners.map(({ state: { mode } }) => ({ mode }))).toEqual(states);
});
