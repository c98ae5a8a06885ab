import { machineApi } from '@rigdeck/contract';
import { FakeAgent, randomSerial, type FakeAgentOptions } from '@rigdeck/simulator';
import type { StandIn } from './stand-in';
import { until } from './until';
import type { ApiClient } from './client';

type Machines = number | Partial<FakeAgentOptions['machines'][number]>[];

/** A connected, unclaimed fake agent on the server's clock. It reports only when told to. */
export async function newAgent(server: StandIn, machines: Machines = 1, reportsByItself = false) {
  const wanted =
    typeof machines === 'number' ? Array.from({ length: machines }, () => ({})) : machines;
  const listed = wanted.map((machine) => ({ serial: randomSerial(), ...machine }));
  const { url, ca, clock } = server;
  const agent = new FakeAgent({ url, ca, machines: listed, reportsByItself, now: clock.now });
  await agent.connect();
  return { agent, serials: listed.map(({ serial }) => serial) };
}

/** The same with every machine bound to the user. None has reported yet. */
export async function newFleet(
  server: StandIn,
  user: ApiClient,
  machines: Machines = 1,
  reportsByItself = false,
) {
  const { agent, serials } = await newAgent(server, machines, reportsByItself);
  const body = { serial: serials[0]!, claimCode: agent.claimCode };
  const agentId = (await user.call(machineApi.bind, { body })).agentId!;
  await user.call(machineApi.bindAll, { params: { id: agentId } });
  await until(() => agent.bound.size === serials.length);
  const { machineIds } = server.ctx.agents.byAgentId.get(agentId)!;
  const bound = serials.map((serial) => ({ serial, id: machineIds.get(serial)! }));
  return { agent, agentId, machines: bound, machine: bound[0]! };
}
