import { writeFile } from 'node:fs/promises';
import { LOCATE_SECONDS, machineApi, SECOND } from '@rigdeck/contract';
import { minersCsv } from '@rigdeck/simulator';
import { afterEach, expect, test } from 'vitest';
import { startTestServer, until } from '../../apps/server/src/testing';
import { carryOut } from './main-job';
import { cleanUp } from './programs';
import { realSite, startAntminer } from './real-site';

const server = await startTestServer();
afterEach(cleanUp);

const setMode = (mode) => ({ type: 'setMode', payload: { mode } });
const lightOn = { type: 'locate', payload: { on: true } };

async function replaceAgent({ owner, agent, startAgent }, miners) {
  await agent.stop('SIGKILL');
  const next = await startAgent(miners);
  const body = { claimCode: next.claimCode };
  return { ...next, ...(await owner.call(machineApi.moveToAgent, { body })) };
}

test('a miner that sleeps in low-power mode with its light on wakes in that mode, unlit', async () => {
  const miner = await startAntminer({ lowPower: true });
  const site = await realSite(server, [miner]);
  const { id } = site.machineOf(miner);
  await carryOut(site.owner, id, lightOn);
  await carryOut(site.owner, id, setMode('hibernating'));
  expect(miner.state).toMatchObject({ mode: 'hibernating', light: true });
  server.clock.jump(LOCATE_SECONDS * SECOND);

  await replaceAgent(site, [miner]);
  await until(() => !miner.state.light);
  await site.machineOnce(({ status }) => status === 'online');
  expect((await carryOut(site.owner, id, setMode('running'))).state).toBe('done');
  expect(miner.state).toMatchObject({ mode: 'running', lowPower: true });
});

test('a miner with a made-up id, which is away during the move, follows as the same machine', async () => {
  const [present, away] = [await startAntminer(), await startAntminer({ password: 'changed' })];
  const site = await realSite(server, [present, away]);
  const { id, serial } = site.machineOf(away);
  expect(serial).toMatch(/^RD/);
  const withPassword = minersCsv([present, { ...away, password: 'changed' }]);
  await writeFile(site.agent.minersFile, withPassword);
  await site.machineOnce((machine) => machine.id === id && !machine.limitation);

  const { agentId, moved, minersFile } = await replaceAgent(site, [present]);
  expect(moved).toBe(1);
  await writeFile(minersFile, withPassword);
  await site.machineOnce((machine) => machine.id === id && machine.agentId === agentId);
  expect((await carryOut(site.owner, id, setMode('hibernating'))).state).toBe('done');
  expect([present.state.mode, away.state.mode]).toEqual(['running', 'hibernating']);
  expect((await site.owner.call(machineApi.listAgents)).items).toMatchObject([
    { id: agentId, boundCount: 2, offered: [] },
  ]);
});

test('Unbind puts out the light', async () => {
  const miner = await startAntminer();
  const { owner, machineOf } = await realSite(server, [miner]);
  await carryOut(owner, machineOf(miner).id, lightOn);
  expect(miner.state.light).toBe(true);
  await owner.call(machineApi.unbind, { params: machineOf(miner) });
  await until(() => !miner.state.light);
});
