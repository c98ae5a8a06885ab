// The whole chain: the screens, the server, the built relay, and a miner that speaks its real API.
import { existsSync } from 'node:fs';
import { replayRecording, startSimulatedMiner } from '@rigdeck/simulator';
import { caFileOf } from '../../apps/server/src/platform/tls';
import { cleanUp, launchAgent } from '../system/programs';
import { button, commandStatus } from './control-steps';
import { expect, signUp, test } from './harness';

const RECORDING = '../shared/miners/captures/antminer/s19-pro-2022';

test.afterEach(cleanUp);

async function bindInTheApp(page, server, miner) {
  await signUp(page, server);
  const { serial, claimCode } = await launchAgent(
    { url: server.url, caFile: caFileOf(server.config) },
    [miner],
  );
  await page.goto('/app/add-machine');
  await page.getByLabel('Serial number').fill(serial);
  await button(page, 'Continue').click();
  await page.getByLabel('Claim code', { exact: true }).fill(claimCode);
  await button(page, 'Bind machine').click();
  await expect(page).toHaveURL(/machines\//);
}

test('Hibernate and Run switch an Antminer, and leave its pools alone', async ({
  page,
  server,
}) => {
  const miner = await startSimulatedMiner({ family: 'antminer' });
  const pools = structuredClone(miner.state.pools);
  await bindInTheApp(page, server, miner);
  for (const [action, mode] of [
    ['Hibernate', 'hibernating'],
    ['Run', 'running'],
  ]) {
    await button(page, action).click();
    await expect(commandStatus(page)).toContainText(new RegExp(`${action}.*Done, confirmed`));
    expect(miner.state.mode).toBe(mode);
  }
  expect(miner.writes.map(({ kind }) => kind)).toEqual(['sleep', 'wake']);
  expect(miner.state.pools).toEqual(pools);
  await miner.stop();
});

test("a recorded Antminer's figures reach the Dashboard", async ({ page, server }) => {
  test.skip(!existsSync(RECORDING), 'The recordings are not beside the checkout.');
  const miner = await replayRecording(RECORDING);
  await bindInTheApp(page, server, miner);
  await page.goto('/app/');
  await expect(page.getByText('110.6 TH/s · 73 °C')).toBeVisible();
  await miner.stop();
});
