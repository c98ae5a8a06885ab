import { machineApi } from '@rigdeck/contract';
import { startSimulatedMiner } from '@rigdeck/simulator';
import { caFileOf } from '../../apps/server/src/platform/tls';
import { cleanUp, launchAgent } from '../system/programs';
import { test as base, until } from './harness';

/** `startSite` binds one simulated miner for each given state, named Rack 1 and on, through the built agent. */
export const test = base.extend({
  startSite: async ({ server, owner }, use) => {
    const miners = [];
    await use(async (states) => {
      for (const [index, state] of states.entries()) {
        const miner = await startSimulatedMiner({
          family: 'whatsminer-v3',
          state: { powerW: 3000, ...state },
        });
        miners.push(Object.assign(miner, { name: `Rack ${index + 1}` }));
      }
      const { serial, claimCode } = await launchAgent(
        { url: server.url, caFile: caFileOf(server.config) },
        miners,
      );
      const { agentId } = await owner.call(machineApi.bind, { body: { serial, claimCode } });
      /** The machines in the miners' order, once none is offline. */
      const reporting = () =>
        until(async () => {
          const { items } = await owner.call(machineApi.list);
          if (items.length < miners.length)
            await owner.call(machineApi.bindAll, { params: { id: agentId } });
          const machines = miners.map(({ name }) => items.find((machine) => machine.name === name));
          return machines.every((machine) => machine && machine.status !== 'offline') && machines;
        }, 90_000);
      return { miners, machines: await reporting(), reporting };
    });
    await cleanUp();
    await Promise.all(miners.map((miner) => miner.stop()));
  },
});
