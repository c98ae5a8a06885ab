import { randomUUID } from 'node:crypto';
import {
  commandApi,
  commandTypeSchema,
  machineApi,
  MINUTE,
  poolApi,
  scheduleApi,
  SECOND,
  setsMode,
  type Batch,
  type Order,
  type PoolSlot,
  type ScheduleRule,
} from '@rigdeck/contract';
import { partition } from 'es-toolkit';
import { newFleet } from '../../apps/server/src/testing/fleets';
import type { StandIn } from '../../apps/server/src/testing/stand-in';
import { newUser, signIn, type TestUser } from '../../apps/server/src/testing/users';
import { Link } from './link';
import { Relay, type Sabotage } from './relay';
import { Rig } from './rig';
import type { World } from './world';

export const poolsOf = (profileId: string): PoolSlot[] => [
  { url: 'stratum+tcp://localhost:3333', worker: profileId, password: 'x' },
];

/** A report that a stalled link delivers after a restore may be this old. */
const OLDEST_REPORT_MS = 140 * SECOND;

/** An account whose owner keeps giving orders, holds and rules, and takes some of them back. */
export class Owner {
  readonly relays: Relay[] = [];
  /** By machine id. */
  readonly rigs = new Map<string, Rig>();
  /** How many commands the server has accepted. */
  given = 0;
  /** The ids of those commands, or of their batches. */
  readonly givenIds = new Set<string>();
  /** The commands that a reply showed as cancelled or expired. */
  readonly shownAsStopped = new Set<string>();
  private secondThoughts: { at: number; request: () => Promise<unknown> }[] = [];
  private rule: ScheduleRule | null = null;

  private constructor(
    private readonly world: World,
    public user: TestUser,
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

  /** Orders for about this many machines. One at a time, so that the ledger knows their order. */
  async act(count: number) {
    const { world } = this;
    const [due, later] = partition(this.secondThoughts, ({ at }) => at <= this.now);
    this.secondThoughts = later;
    for (const { request } of due) await request();
    if (count === 0) return;
    const all = [...this.rigs.keys()];
    const some = Array.from({ length: count }, () => world.pick(all));
    for (const id of some.splice(0, 2)) await this.sendOne(id, world.pick(this.orders));
    if (some.length > 0) await this.sendMany(some, world.pick(this.orders));
    if (world.chance(0.3)) await this.hold(world.pick(all));
    await this.moveRule(all.filter((_, at) => at % 2 === 0));
  }

  /** What was asked for before is forgotten, and what sleeps must stay asleep. */
  async returnAfterRestore(server: StandIn) {
    const { now } = this;
    this.user = await signIn(server, this.user.userId);
    this.secondThoughts = [];
    this.rule = (await this.user.call(scheduleApi.listGroups)).items[0]?.rule ?? null;
    for (const id of this.rigs.keys()) {
      this.world.holds.release(id, now);
      this.world.holds.add(id, {
        from: now,
        until: Infinity,
        onlyIfAsleepSince: now - OLDEST_REPORT_MS,
      });
    }
  }

  private get now() {
    return this.world.timeline.now;
  }

  private later(withinS: number, request: () => Promise<unknown>) {
    this.secondThoughts.push({ at: this.now + this.world.between(0, withinS) * SECOND, request });
  }

  private drawHold() {
    const until = this.world.chance(0.5)
      ? this.now + Math.round(this.world.between(20, 150)) * SECOND
      : Infinity;
    const hold = {
      reason: 'manual',
      until: until < Infinity ? new Date(until).toISOString() : null,
    } as const;
    return { hold, span: { from: this.now, until } };
  }

  /** A rule is due in every minute, and two of three are wakes. */
  private async moveRule(machineIds: string[]) {
    const nextMinute = new Date(this.now + MINUTE - 10 * SECOND);
    const time = nextMinute.toISOString().slice(11, 16);
    if (time === this.rule?.time) return;
    const action = nextMinute.getUTCMinutes() % 3 ? 'wake' : 'hibernate';
    const to: ScheduleRule = {
      action,
      time,
      days: [nextMinute.getUTCDay()],
      timezone: 'UTC',
      enabled: true,
    };
    await this.user.call(scheduleApi.replace, { body: { machineIds, from: this.rule, to } });
    this.rule = to;
  }

  private async hold(id: string) {
    const { hold, span } = this.drawHold();
    await this.user.call(machineApi.setHold, { params: { id }, body: hold });
    this.world.holds.add(id, span);
    if (!this.world.chance(0.2)) return;
    this.later(60, async () => {
      await this.user.call(machineApi.endHold, { params: { id } });
      this.world.holds.release(id, this.now);
    });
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
    this.givenIds.add(id);
    if (setsMode(order, 'running')) this.world.holds.release(machineId, this.now);
    if (this.world.strikes('request repeated', 0.1)) this.later(0, send);
    if (!cancels) return;
    this.later(0, async () => {
      const params = { id: machineId, commandId: id };
      if ((await this.user.attempt(commandApi.cancel, { params })).body)
        this.shownAsStopped.add(id);
    });
  }

  /** Counts a batch's commands, and gives their machines. */
  private book({ id, results }: Batch) {
    const accepted = results.filter(({ state }) => state !== 'skipped');
    this.given += accepted.length;
    this.givenIds.add(id);
    return accepted.map(({ machineId }) => machineId);
  }

  private async sendMany(machineIds: string[], order: Order) {
    const { world, user } = this;
    const id = randomUUID();
    const hibernates = setsMode(order, 'hibernating');
    const held = hibernates && world.chance(0.7) ? this.drawHold() : undefined;
    const includeHeld = setsMode(order, 'running') && world.chance(0.5);
    const body = { id, machineIds, ...order, hold: held?.hold, includeHeld };
    for (const machineId of this.book(await user.call(commandApi.sendBatch, { body }))) {
      if (held) world.holds.add(machineId, { ...held.span, batchId: id });
      if (includeHeld) world.holds.release(machineId, this.now);
    }
    if (world.chance(0.1)) {
      this.later(0, async () => {
        const { results } = await user.call(commandApi.stopBatch, { params: { id } });
        for (const { machineId, error } of results) {
          if (error === 'cancelled') world.holds.release(machineId, this.now, id);
        }
      });
    }
    if (!hibernates || !world.chance(0.5)) return;
    this.later(60, async () => {
      world.note('batch restored');
      this.book(
        await user.call(commandApi.restoreBatch, { params: { id }, body: { id: randomUUID() } }),
      );
      for (const machineId of machineIds) world.holds.release(machineId, this.now, id);
    });
  }
}
