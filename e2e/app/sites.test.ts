import { machineApi, SECOND } from '@rigdeck/contract';
import { startSimulatedMiner } from '@rigdeck/simulator';
import { caFileOf } from '../../apps/server/src/platform/tls';
import { cleanUp, launchAgent } from '../system/programs';
import { button } from './control-steps';
import { expect, newFleet, test, until } from './harness';

test.afterEach(cleanUp);

const radio = (page, name) => page.getByRole('radio', { name });

test('of three real relays, a killed one is named, and the hottest machine of a site is three taps away', async ({
  page,
  server,
  owner,
}) => {
  async function startSite(agentName) {
    const miners = await Promise.all([1, 2].map(() => startSimulatedMiner({ family: 'antminer' })));
    miners[1].state.boardTempC = 80;
    const agent = await launchAgent({ url: server.url, caFile: caFileOf(server.config) }, miners);
    const body = { serial: agent.serial, claimCode: agent.claimCode, agentName };
    const params = await owner.call(machineApi.bind, { body });
    const id = await until(async () => (await owner.call(machineApi.read, { params })).agentId);
    await until(async () => {
      await owner.call(machineApi.bindAll, { params: { id } });
      const { items } = await owner.call(machineApi.list);
      return (
        items.filter(({ agentId, status }) => agentId === id && status === 'online').length === 2
      );
    }, 90 * SECOND);
    return { agent, miners };
  }
  const sites = await Promise.all(['North', 'South', 'Lake'].map(startSite));
  const [north, south] = sites;

  await page.goto('/app/');
  await expect(radio(page, 'Online 6')).toBeVisible();
  await south.agent.stop('SIGKILL');
  await server.advance(61 * SECOND);
  await expect(page.getByRole('alert')).toHaveText([/^South: its relay has been silent since/]);
  await expect(radio(page, 'Online 4')).toBeVisible();

  await radio(page, 'North').click();
  await radio(page, 'Sort by Heat').click();
  const rows = page.getByRole('button', { name: /°C/ });
  await expect(rows).toHaveCount(2);
  await (await topmost(rows)).click();
  await expect(
    page.getByText(north.miners[1].state.serial).filter({ visible: true }).first(),
  ).toBeVisible();
  await expect(page.getByText('Site: North')).toBeVisible();
  await Promise.all(sites.flatMap(({ miners }) => miners.map((miner) => miner.stop())));
});

/** A recycled list keeps its rows in any order in the page. */
async function topmost(rows) {
  const tops = await rows.evaluateAll((all) => all.map((row) => row.getBoundingClientRect().top));
  return rows.nth(tops.indexOf(Math.min(...tops)));
}

test('a large fleet shows many rows, and a site scopes its totals, list and selection', async ({
  page,
  server,
  owner,
}) => {
  for (const name of ['North', 'South']) {
    const listed = Array.from({ length: 20 }, (_, index) => ({
      name: `Rack ${name[0]}${index + 1}`,
    }));
    const site = await newFleet(server, owner, listed);
    await owner.call(machineApi.renameAgent, { params: { id: site.agentId }, body: { name } });
    await site.agent.report();
  }
  await page.goto('/app/');
  await expect(radio(page, 'South')).toBeVisible();
  const wholeRows = () =>
    page.getByRole('button', { name: /^Rack/ }).evaluateAll(
      (rows) =>
        rows.filter((row) => {
          const { x, width, top, bottom } = row.getBoundingClientRect();
          return [top + 2, bottom - 2].every((y) =>
            row.contains(document.elementFromPoint(x + width / 2, y)),
          );
        }).length,
    );
  await expect.poll(wholeRows).toBeGreaterThanOrEqual(5);
  await radio(page, 'Online 40').hover();
  await page.mouse.wheel(0, 700);
  await expect.poll(wholeRows).toBeGreaterThanOrEqual(10);

  await button(page, 'Select').click();
  await button(page, 'Select all 40 that match').click();
  await radio(page, 'South').click();
  await expect(page.getByText('Site hashrate').locator('..')).toContainText('2,000 TH/s');
  await expect(page.getByText(/^20 selected/)).toBeVisible();
  await page.getByLabel('Search by name or serial').fill('s1 rack');
  await expect(page.getByText('Hashrate of 1 match').locator('..')).toContainText('100 TH/s');

  await server.advance(61 * SECOND);
  await expect(page.getByRole('alert')).toHaveText([
    /^South: the relay is linked, but none of its 20 miners/,
  ]);
});
