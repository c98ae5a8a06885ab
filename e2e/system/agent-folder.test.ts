import { cp, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { SECOND } from '@rigdeck/contract';
import { afterEach, expect, test } from 'vitest';
import { COPY_GONE_AFTER_MS } from '../../apps/server/src/machines/copied-agents';
import { startTestServer } from '../../apps/server/src/testing';
import { carryOut } from './main-job';
import { cleanUp, scratchFolder } from './programs';
import { realSite, startAntminer } from './real-site';

const server = await startTestServer();
afterEach(cleanUp);

const restart = { type: 'restart', payload: {} };

test('of two agents from one copied folder the older keeps the link, and both ends are told', async () => {
  const miner = await startAntminer();
  const { owner, agent, machineOf, siteOnce } = await realSite(server, [miner]);
  const folder = await scratchFolder();
  await cp(agent.folder, folder, { recursive: true, filter: (path) => basename(path) !== 'lock' });
  const copy = agent.launchOn(folder);
  await copy.printed(/Another relay is running from a copy/);
  await siteOnce(({ trouble, connected }) => trouble === 'copied' && connected);

  expect((await carryOut(owner, machineOf(miner).id, restart)).state).toBe('done');
  expect(miner.writes.map(({ kind }) => kind)).toEqual(['reboot']);

  await copy.stop();
  await server.advance(COPY_GONE_AFTER_MS + SECOND);
  await siteOnce(({ trouble }) => trouble === null);
});

test('an agent that starts on a folder it cannot write watches, and says why it cannot switch', async () => {
  const miner = await startAntminer();
  const { agent, machineOnce, siteOnce } = await realSite(server, [miner]);
  await agent.stop();
  // Permissions would not stop root. A file in the place of the lock's folder stops anyone.
  await rm(join(agent.folder, 'lock'), { recursive: true });
  await writeFile(join(agent.folder, 'lock'), '');
  miner.state.mode = 'hibernating';
  const again = agent.launchOn(agent.folder);

  await again.printed(/Cannot write in.*cannot switch/);
  expect(await machineOnce(({ mode }) => mode === 'hibernating')).toMatchObject({
    firmware: 'antminer',
    capabilities: [],
    limitation: 'agent_folder_unwritable',
  });
  expect(await siteOnce(({ connected }) => connected)).toMatchObject({
    trouble: 'folder_unwritable',
    version: expect.stringMatching(/^\d+\./),
  });
  expect(await again.stop()).toBe(0);
});
