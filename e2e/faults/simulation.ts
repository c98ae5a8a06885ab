import { MINUTE, SECOND } from '@rigdeck/contract';
import { isPending, selectCommands } from '../../apps/server/src/commands/store/commands';
import { groupBy } from '../../apps/server/src/platform/group-by';
import type { StandIn } from '../../apps/server/src/testing/stand-in';
import { until } from '../../apps/server/src/testing/until';
import { breachesIn, outcomesOf, type Case } from './audit';
import { Owner, poolsOf } from './owner';
import { crashPoints, type Sabotage } from './relay';
import { Timeline } from './timeline';
import { World } from './world';

/** The server meets the relays once in this span. Both are shorter than the window for `proceed`. */
const STEP_MS = { stormy: 3 * SECOND, calm: 8 * SECOND };
const REPORT_EVERY_MS = 24 * SECOND;
const ORDER_EVERY_MS = 30 * SECOND;
const SERVER_RESTART_EVERY_MS = 75 * SECOND;
/** Time for a line of commands that each wait out a deadline. */
const LONGEST_CALM_MS = 60 * MINUTE;

export interface Plan {
  seed: number;
  /** At least. The storm also lasts until a relay has crashed at every step. */
  commands: number;
  accounts: number;
  relaysPerAccount: number;
  machinesPerRelay: number;
  without?: 'proceed' | 'journal';
}

/**
 * Gives orders through a storm of faults, lets the calm settle them, and audits each one. The seed
 * fixes the dice. The order in which the server's sockets and queries finish is still its own.
 */
export async function simulate(server: StandIn, plan: Plan) {
  server.clock.freeze();
  const world = new World(new Timeline(+server.clock.now()), plan.seed);
  const { timeline } = world;
  const payloads = new Map<string, unknown>();
  const sabotage: Sabotage = {
    forgetsJournal: plan.without === 'journal',
    payloadOf: (id) => payloads.get(id),
  };
  const fleetSize = plan.relaysPerAccount * plan.machinesPerRelay;
  const owners = await Promise.all(
    Array.from({ length: plan.accounts }, async () => {
      const owner = await Owner.enrol(world, server, Math.ceil(fleetSize / 3));
      while (owner.relays.length < plan.relaysPerAccount) {
        await owner.addRelay(server, plan.machinesPerRelay, sabotage);
      }
      return owner;
    }),
  );
  const relays = owners.flatMap((owner) => owner.relays);
  const links = relays.map(({ link }) => link);
  const rigs = new Map(owners.flatMap((owner) => [...owner.rigs]));
  const commands = () =>
    selectCommands(server.ctx.db).where(
      'user_id',
      'in',
      owners.map(({ user }) => user.userId),
    );
  const pending = () => commands().where(isPending);
  const due = { report: timeline.now, restart: timeline.now + SERVER_RESTART_EVERY_MS };

  /** With frames under way both ways, so that it meets commands at every step. */
  async function restartServer() {
    due.restart += SERVER_RESTART_EVERY_MS;
    await server.restart();
    world.note('server restarted');
    for (const link of links) link.cut(world.between(0, 6) * SECOND);
    for (const { state } of await pending().execute()) {
      world.note(`server restarted under a command that was ${state}`);
    }
  }

  async function step(spanMs: number) {
    const reportsAll = timeline.now >= due.report;
    if (reportsAll) due.report += REPORT_EVERY_MS;
    for (const relay of relays) {
      relay.tempt(spanMs);
      relay.report(reportsAll);
    }
    await timeline.advance(spanMs);
    server.clock.jump(spanMs);
    const orders = world.isStormy ? Math.ceil((fleetSize * spanMs) / ORDER_EVERY_MS) : 0;
    await Promise.all([
      ...owners.map((owner) => owner.act(orders)),
      ...links.map((link) => link.flush().then(() => link.roundTrip())),
    ]);
    if (world.isStormy && timeline.now >= due.restart) return restartServer();
    if (reportsAll) await until(() => !links.some((link) => link.awaitsServer));
    await server.advance(0);
    await Promise.all(links.map((link) => link.roundTrip()));
    for (const { id, type, payload } of plan.without === 'proceed'
      ? await pending().execute()
      : []) {
      payloads.set(id, type === 'setPools' ? { pools: poolsOf(payload.profileId) } : payload);
    }
  }

  const given = () => owners.reduce((sum, owner) => sum + owner.given, 0);
  const hasCrashedEverywhere = () =>
    crashPoints.every((point) => `relay crashed ${point}` in world.faults);
  while (given() < plan.commands || !hasCrashedEverywhere()) await step(STEP_MS.stormy);
  world.isStormy = false;
  const giveUpAt = timeline.now + LONGEST_CALM_MS;
  while (timeline.now < giveUpAt && (await pending().limit(1).executeTakeFirst())) {
    await step(STEP_MS.calm);
  }
  // Whatever is still on its way gets its chance to run late.
  await timeline.advance(10 * MINUTE);
  for (const link of links) link.cut(Infinity);
  world.currentStart.disable();

  const writes = groupBy(world.writes, ({ start }) => start.commandId);
  const stopped = new Set(owners.flatMap((owner) => [...owner.shownAsStopped]));
  const cases = (await commands().execute()).map((command): Case => ({
    command,
    rig: rigs.get(command.machine_id)!,
    writes: writes.get(command.id) ?? [],
    wasShownAsStopped: stopped.has(command.id),
  }));
  return {
    accepted: given(),
    stored: cases.length,
    writes: world.writes.length,
    faults: world.faults,
    outcomes: outcomesOf(cases),
    breaches: breachesIn(cases),
  };
}
