import { randomUUID } from 'node:crypto';
import {
  commandApi,
  machineApi,
  MINUTE,
  noticeApi,
  scheduleApi,
  type BatchRequest,
  type HoldRequest,
  type Order,
  type ScheduleRule,
} from '@rigdeck/contract';
import { countBy } from 'es-toolkit';
import { newFleet, newUser, until } from '../../testing';
import type { StandIn } from '../../testing/stand-in';
import type { TestUser } from '../../testing/users';
import { isPending } from '../store/commands';

type Request = Order & Pick<BatchRequest, 'hold' | 'includeHeld' | 'endHold'>;

export const wake: Order = { type: 'setMode', payload: { mode: 'running' } };
export const hibernate: Order = { type: 'setMode', payload: { mode: 'hibernating' } };
export const restart: Order = { type: 'restart', payload: {} };
export const locate: Order = { type: 'locate', payload: { on: true } };

export function ruleIn(
  server: StandIn,
  minutes: number,
  action: ScheduleRule['action'],
): ScheduleRule {
  const at = new Date(+server.clock.now() + minutes * MINUTE);
  const time = at.toISOString().slice(11, 16);
  return { action, days: [at.getUTCDay()], time, timezone: 'UTC', enabled: true };
}

export function holdFor(server: StandIn, minutes: number | null): HoldRequest {
  const until =
    minutes === null ? null : new Date(+server.clock.now() + minutes * MINUTE).toISOString();
  return { reason: 'manual', until };
}

/** An account with an agent whose machines are online. `machine` is the first of them. */
export async function newSite(
  server: StandIn,
  listed: Parameters<typeof newFleet>[2] = 1,
  owner?: TestUser,
) {
  const user = owner ?? (await newUser(server));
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
    attempt: (order: Request, id: string = randomUUID()) =>
      user.attempt(commandApi.send, { params: { id: machine.id }, body: { id, ...order } }),
    send: (order: Request, id = machine.id) =>
      user.call(commandApi.send, { params: { id }, body: { id: randomUUID(), ...order } }),
    sendToAll: (order: Request, ids = machineIds) =>
      user.call(commandApi.sendBatch, { body: { id: randomUUID(), machineIds: ids, ...order } }),
    history: async () => (await user.call(commandApi.list, { params: { id: machine.id } })).items,
    reaches: ({ id, machineId }: { id: string; machineId: string }, state: string) =>
      until(async () => {
        const command = await read(id, machineId);
        return command.state === state && command;
      }),
    /** A batch's results, counted by error, wait or state. */
    tally: async ({ id }: { id: string }) =>
      countBy(
        (await user.call(commandApi.readBatch, { params: { id } })).results,
        (each) => each.error ?? each.waitingFor ?? each.state,
      ),
    restore: ({ id }: { id: string }) =>
      user.call(commandApi.restoreBatch, { params: { id }, body: { id: randomUUID() } }),
    addRule: (rule: ScheduleRule) =>
      user.call(scheduleApi.addToMany, { body: { machineIds, rule } }),
    setHold: (body: HoldRequest, id = machine.id) =>
      user.call(machineApi.setHold, { params: { id }, body }),
    hold: async (id = machine.id) => (await user.call(machineApi.read, { params: { id } })).hold,
    /** The positions of the machines that really run. */
    running: () =>
      machines.flatMap(({ serial }, at) => (agent.readingOf(serial).mode === 'running' ? at : [])),
    async notices(type: string) {
      await server.advance(0);
      return (await user.call(noticeApi.listPushes)).items.filter(({ data }) => data.type === type);
    },
    /** Jumps ahead with the machines online, and waits until all that this starts has ended. */
    async settle(spanMs = 0) {
      server.clock.jump(spanMs);
      await agent.report();
      const pending = server.ctx.db
        .selectFrom('commands')
        .select('id')
        .where('user_id', '=', user.userId)
        .where(isPending);
      await until(async () => {
        await server.advance(0);
        return !(await pending.executeTakeFirst());
      });
      await agent.report();
    },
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
