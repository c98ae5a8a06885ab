import { randomUUID } from 'node:crypto';
import {
  commandApi,
  commandTypeSchema,
  poolApi,
  type Order,
  type PoolSlot,
} from '@rigdeck/contract';
import { newFleet } from '../../apps/server/src/testing/fleets';
import type { StandIn } from '../../apps/server/src/testing/stand-in';
import { newUser, type TestUser } from '../../apps/server/src/testing/users';
import { Link } from './link';
import { Relay, type Sabotage } from './relay';
import { Rig } from './rig';
import type { World } from './world';

export const poolsOf = (profileId: string): PoolSlot[] => [
  { url: 'stratum+tcp://localhost:3333', worker: profileId, password: 'x' },
];

/** An account whose owner keeps giving orders, and takes some of them back. */
export class Owner {
  readonly relays: Relay[] = [];
  /** By machine id. */
  readonly rigs = new Map<string, Rig>();
  /** How many commands the server has accepted. */
  given = 0;
  /** The commands that a reply showed as cancelled or expired. */
  readonly shownAsStopped = new Set<string>();
  private readonly secondThoughts: (() => Promise<unknown>)[] = [];

  private constructor(
    private readonly world: World,
    readonly user: TestUser,
    private readonly orders: Order[],
  ) {}

  static async enrol(world: World, server: StandIn, waveSize: number) {
    const user = await newUser(server);
    await user.call(commandApi.saveWaves, { body: { size: waveSize, intervalS: 4 } });
    const orders: Order[] = [];
    for (const isFirst of [true, false]) {
      const id = randomUUID();
      await user.call(poolApi.save, {
        params: { id },
        body: { label: 'Pool', pools: poolsOf(id) },
      });
      orders.push(
        { type: 'setMode', payload: { mode: isFirst ? 'hibernating' : 'running' } },
        { type: 'setMode', payload: { mode: isFirst ? 'running' : 'hibernating' } },
        { type: 'locate', payload: { on: isFirst } },
        { type: 'restart', payload: {} },
        { type: 'setPools', payload: { profileId: id } },
      );
    }
    return new Owner(world, user, orders);
  }

  async addRelay(server: StandIn, size: number, sabotage: Sabotage) {
    const { world } = this;
    const rigs = Array.from({ length: size }, (_, at) => new Rig(world, at % 3 === 0));
    const listed = rigs.map((rig) => ({
      serial: rig.serial,
      model: 'In memory',
      capabilities: commandTypeSchema.options,
      whileHibernating: rig.isRebooter ? [] : commandTypeSchema.options,
    }));
    const { agent, machines } = await newFleet(server, this.user, listed);
    await agent.report();
    await agent.disconnect();
    machines.forEach(({ id }, at) => this.rigs.set(id, rigs[at]!));
    this.relays.push(new Relay(world, new Link(world, agent), rigs, sabotage));
  }

  /** Orders for about this many machines. */
  async act(count: number) {
    const { world } = this;
    const requests = this.secondThoughts.splice(0).map((request) => request());
    const all = [...this.rigs.keys()];
    const some = Array.from({ length: count }, () => world.pick(all));
    const singles = some.splice(0, Math.min(2, count));
    requests.push(...singles.map((id) => this.sendOne(id, world.pick(this.orders))));
    if (some.length > 0) requests.push(this.sendMany(some, world.pick(this.orders)));
    await Promise.all(requests);
  }

  private async sendOne(machineId: string, order: Order) {
    const id = randomUUID();
    const cancels = this.world.chance(0.2);
    const send = () =>
      this.user.attempt(commandApi.send, { params: { id: machineId }, body: { id, ...order } });
    const { status, error } = await send();
    if (status >= 500) throw new Error(`A command gave ${status}.`);
    if (error) return;
    this.given += 1;
    if (this.world.strikes('request repeated', 0.1)) this.secondThoughts.push(send);
    if (!cancels) return;
    this.secondThoughts.push(async () => {
      const params = { id: machineId, commandId: id };
      if ((await this.user.attempt(commandApi.cancel, { params })).body)
        this.shownAsStopped.add(id);
    });
  }

  private async sendMany(machineIds: string[], order: Order) {
    const id = randomUUID();
    const stop = () => this.user.call(commandApi.stopBatch, { params: { id } });
    if (this.world.chance(0.1)) this.secondThoughts.push(stop);
    const batch = await this.user.call(commandApi.sendBatch, {
      body: { id, machineIds, ...order },
    });
    this.given += batch.results.filter(({ state }) => state !== 'skipped').length;
  }
}
