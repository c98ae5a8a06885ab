import { machineApi } from '@rigdeck/contract';
import { startSimulatedMiner } from '@rigdeck/simulator';
import { onTestFinished } from 'vitest';
import { caFileOf } from '../../apps/server/src/platform/tls';
import { newUser, until } from '../../apps/server/src/testing';
import { launchAgent } from './programs';

export async function startAntminer(state = {}) {
  const miner = await startSimulatedMiner({ family: 'antminer', state, rebootMs: 0 });
  onTestFinished(miner.stop);
  return miner;
}

/** A new account with these miners bound through the built agent, once each has reported. */
export async function realSite(server, miners) {
  const owner = await newUser(server);
  const startAgent = (listed) =>
    launchAgent({ url: server.url, caFile: caFileOf(server.config) }, listed);
  const agent = await startAgent(miners);
  const { serial, claimCode } = agent;
  const { agentId } = await owner.call(machineApi.bind, { body: { serial, claimCode } });
  const machines = await until(async () => {
    await owner.call(machineApi.bindAll, { params: { id: agentId } });
    const { items } = await owner.call(machineApi.list);
    return items.filter(({ latest }) => latest).length === miners.length && items;
  });
  return {
    owner,
    agent,
    startAgent,
    machineOf: (miner) => machines.find(({ address }) => address.endsWith(`:${miner.ports.http}`)),
    siteOnce: (holds) =>
      until(async () => (await owner.call(machineApi.listAgents)).items.find(holds)),
    machineOnce: (holds) =>
      until(async () => (await owner.call(machineApi.list)).items.find(holds)),
  };
}
