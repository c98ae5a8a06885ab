import { randomUUID } from 'node:crypto';
import { commandApi, isPendingState, machineApi } from '@rigdeck/contract';
import { startSimulatedMiner } from '@rigdeck/simulator';
import { expect, onTestFinished } from 'vitest';
import { until } from '../../apps/server/src/testing/until';
import { launchAgent } from './programs';

export async function carryOut(owner, machineId, order) {
  const params = { id: machineId, commandId: randomUUID() };
  await owner.call(commandApi.send, { params, body: { id: params.commandId, ...order } });
  return until(async () => {
    const command = await owner.call(commandApi.read, { params });
    return !isPendingState(command.state) && command;
  }, 90_000);
}

async function bindAndAwaitReport(owner, { serial, claimCode }) {
  const { id } = await owner.call(machineApi.bind, { body: { serial, claimCode } });
  return until(async () => {
    const machine = await owner.call(machineApi.read, { params: { id } });
    return machine.latest && machine;
  });
}

/** Binds a simulated Antminer through a real agent, then hibernates and wakes it. */
export async function doMainJob(owner, server, agentOptions?) {
  const miner = await startSimulatedMiner({ family: 'antminer' });
  onTestFinished(() => miner.stop());
  const pools = structuredClone(miner.state.pools);
  const agent = await launchAgent(server, [miner], agentOptions);
  const machine = await bindAndAwaitReport(owner, agent);
  expect(machine).toMatchObject({ serial: miner.state.serial, status: 'online', mode: 'running' });

  for (const mode of ['hibernating', 'running']) {
    const command = await carryOut(owner, machine.id, { type: 'setMode', payload: { mode } });
    expect(command.state).toBe('done');
    expect(miner.state.mode).toBe(mode);
    expect((await owner.call(machineApi.read, { params: machine })).mode).toBe(mode);
  }
  expect(miner.writes.map(({ kind }) => kind)).toEqual(['sleep', 'wake']);
  expect(miner.state.pools).toEqual(pools);
  return { miner, agent, machine };
}
