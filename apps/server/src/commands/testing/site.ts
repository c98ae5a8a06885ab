import { randomUUID } from 'node:crypto';
import { commandApi, type Order } from '@rigdeck/contract';
import { newFleet, newUser, until } from '../../testing';
import type { StandIn } from '../../testing/stand-in';

export const wake: Order = { type: 'setMode', payload: { mode: 'running' } };
export const hibernate: Order = { type: 'setMode', payload: { mode: 'hibernating' } };
export const restart: Order = { type: 'restart', payload: {} };
export const locate: Order = { type: 'locate', payload: { on: true } };

/** An account with an agent whose machines are online. `machine` is the first of them. */
export async function newSite(server: StandIn, listed: Parameters<typeof newFleet>[2] = 1) {
  const user = await newUser(server);
  const fleet = await newFleet(server, user, listed);
  const { agent, agentId, machine, machines } = fleet;
  const machineIds = machines.map(({ id }) => id);
  await agent.report();
  const read = (commandId: string, id = machine.id) =>
    user.call(commandApi.read, { params: { id, commandId } });
  return {
    ...fleet,
    user,
    machineIds,
    read,
    attempt: (order: Order, id: string = randomUUID()) =>
      user.attempt(commandApi.send, { params: { id: machine.id }, body: { id, ...order } }),
    send: (order: Order, id = machine.id) =>
      user.call(commandApi.send, { params: { id }, body: { id: randomUUID(), ...order } }),
    sendToAll: (order: Order, ids = machineIds) =>
      user.call(commandApi.sendBatch, { body: { id: randomUUID(), machineIds: ids, ...order } }),
    history: async () => (await user.call(commandApi.list, { params: { id: machine.id } })).items,
    reaches: ({ id, machineId }: { id: string; machineId: string }, state: string) =>
      until(async () => {
        const command = await read(id, machineId);
        return command.state === state && command;
      }),
    proceeded: () => agent.framesOf('proceed').map(({ id }) => id),
    async dropLink() {
      await agent.disconnect();
      await until(() => !server.ctx.agents.byAgentId.has(agentId));
    },
    /** Lets time pass while the machines keep reporting. */
    async pass(spanMs: number) {
      for (let left = spanMs; left > 0; left -= 50_000) {
        await server.advance(Math.min(left, 50_000));
        await agent.report();
      }
    },
  };
}
