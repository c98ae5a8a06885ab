import { HOUR, isPendingState, MINUTE, SECOND } from '@rigdeck/contract';
import {
  isPending,
  selectCommands,
  type CommandRow,
} from '../../apps/server/src/commands/store/commands';
import type { StandIn } from '../../apps/server/src/testing/stand-in';
import { until } from '../../apps/server/src/testing/until';
import { audit, type Breach } from './audit';
import { Owner, poolsOf } from './owner';
import { crashPoints } from './relay';
import { Timeline } from './timeline';
import { World } from './world';

/** The server meets the relays once in this span. Both are shorter than the window for `proceed`. */
const STEP_MS = { stormy: 3 * SECOND, calm: 8 * SECOND };
const REPORT_EVERY_MS = 24 * SECOND;
const ORDER_EVERY_MS = 30 * SECOND;
const SERVER_RESTART_EVERY_MS = 75 * SECOND;
const COPY_EVERY_MS = 21 * SECOND;
const BACKUP = { everyMs: 5 * MINUTE, takenAtMs: 90 * SECOND, restoredAtMs: 111 * SECOND };
/** Time for a queue of commands that each wait out a deadline. */
const LONGEST_CALM_MS = 60 * MINUTE;
const LONGEST_WAIT_FOR_BREACHES_MS = 30 * MINUTE;

type Safeguard = 'proceed' | 'journal' | 'holds';

interface Plan {
  seed: number;
  /** At least. The storm also lasts until a relay has crashed at every step. */
  commands: number;
  accounts: number;
  relaysPerAccount: number;
  machinesPerRelay: number;
  /** One more small account goes without each safeguard, and the storm waits for that breach. */
  without?: readonly (readonly [Safeguard, Breach])[];
}

/**
 * Gives orders through a storm of faults, lets the calm settle them, and audits each one. The seed
 * fixes the dice. The order in which the server's sockets and queries finish is still its own.
 */
export async function simulate(server: StandIn, { without = [], ...plan }: Plan) {
  server.clock.freeze();
  const beganAt = +server.clock.now();
  const world = new World(new Timeline(beganAt), plan.seed);
  const { timeline } = world;
  const payloads = new Map<string, unknown>();

  async function enrol(relayCount: number, lacking?: Safeguard) {
    const owner = await Owner.enrol(
      world,
      server,
      Math.ceil((relayCount * plan.machinesPerRelay) / 3),
    );
    const sabotage = {
      forgetsJournal: lacking === 'journal',
      payloadOf: (id: string) => payloads.get(id),
    };
    while (owner.relays.length < relayCount)
      await owner.addRelay(server, plan.machinesPerRelay, sabotage);
    return owner;
  }
  const sound = await Promise.all(
    Array.from({ length: plan.accounts }, () => enrol(plan.relaysPerAccount)),
  );
  const sabotaged = new Map<Safeguard, Owner>();
  for (const safeguard of new Set(without.map(([each]) => each)))
    sabotaged.set(safeguard, await enrol(3, safeguard));
  const owners = [...sound, ...sabotaged.values()];
  const originals = owners.flatMap((owner) => owner.relays);
  const relays = [...originals];
  const pending = () => selectCommands(server.ctx.db).where(isPending);
  const isTimeFor = (everyMs: number, atMs = 0) =>
    world.isStormy && (timeline.now - beganAt) % everyMs === atMs;
  let reportAt = timeline.now;

  /** With frames under way both ways, so that it meets commands at every step. */
  async function restartServer() {
    await server.restart();
    world.note('server restarted');
    for (const { link } of relays) link.cut(world.between(0, 6) * SECOND);
    for (const { state } of await pending().execute()) {
      world.note(`server restarted under a command that was ${state}`);
    }
  }

  /** By id, each command as it stood when its database was lost. */
  const lost = new Map<string, CommandRow>();
  let restore: () => Promise<void>;
  async function restoreBackup() {
    // No command moves once the jobs have stopped.
    await server.ctx.jobs.stop();
    for (const command of await selectCommands(server.ctx.db).execute()) {
      if (!lost.has(command.id)) lost.set(command.id, command);
    }
    await restore();
    world.note('backup restored');
    for (const { link } of relays) link.cut(world.between(0, 6) * SECOND);
    for (const owner of owners) await owner.returnAfterRestore(server);
  }

  function copyRelay() {
    const copy = world.pick(originals).copy();
    world.note('relay copied');
    relays.push(copy);
    const lifeMs = world.between(10, 60) * SECOND;
    const span = { from: timeline.now, to: timeline.now + lifeMs + STEP_MS.calm };
    for (const rig of copy.rigs) rig.copiedSpans.push(span);
    timeline.after(lifeMs, () => copy.stop());
  }

  async function takeSafeguardsAway() {
    const idOf = (safeguard: Safeguard) => sabotaged.get(safeguard)?.user.userId ?? null;
    for (const { id, type, payload } of await pending()
      .where('user_id', '=', idOf('proceed'))
      .execute()) {
      payloads.set(id, type === 'setPools' ? { pools: poolsOf(payload.profileId) } : payload);
    }
    await server.ctx.db
      .updateTable('machines')
      .set({ intent: null })
      .where('user_id', '=', idOf('holds'))
      .where('hold_reason', 'is not', null)
      .execute();
  }

  async function step(spanMs: number) {
    const reportsAll = timeline.now >= reportAt;
    if (reportsAll) reportAt = timeline.now + REPORT_EVERY_MS;
    for (const relay of originals) relay.tempt(spanMs);
    for (const relay of relays) relay.report(reportsAll);
    await timeline.advance(spanMs);
    server.clock.jump(spanMs);
    const links = relays.map(({ link }) => link);
    await Promise.all([
      ...owners.map((owner) =>
        owner.act(world.isStormy ? Math.ceil((owner.rigs.size * spanMs) / ORDER_EVERY_MS) : 0),
      ),
      ...links.map((link) => link.flush().then(() => link.roundTrip())),
    ]);
    if (isTimeFor(COPY_EVERY_MS)) copyRelay();
    if (isTimeFor(BACKUP.everyMs, BACKUP.takenAtMs)) restore = await server.backUp();
    if (isTimeFor(BACKUP.everyMs, BACKUP.restoredAtMs)) return restoreBackup();
    if (isTimeFor(SERVER_RESTART_EVERY_MS)) return restartServer();
    if (reportsAll) await until(() => !links.some((link) => link.awaitsServer));
    await server.advance(0);
    await Promise.all(links.map((link) => link.roundTrip()));
    if (world.isStormy && sabotaged.size > 0) await takeSafeguardsAway();
  }

  async function calmDown() {
    const giveUpAt = timeline.now + LONGEST_CALM_MS;
    const userIds = sound.map(({ user }) => user.userId);
    do await step(STEP_MS.calm);
    while (
      timeline.now < giveUpAt &&
      (await pending().where('user_id', 'in', userIds).limit(1).executeTakeFirst())
    );
  }

  async function auditsNow() {
    const kept = (await selectCommands(server.ctx.db).execute()).filter(({ id }) => !lost.has(id));
    // During the storm, only the commands that have ended can be judged.
    const judged = kept.filter(({ state }) => !world.isStormy || !isPendingState(state));
    const auditOf = (some: Owner[]) => audit(world, some, judged, [...lost.values()]);
    return {
      ...auditOf(sound),
      without: new Map([...sabotaged].map(([safeguard, owner]) => [safeguard, auditOf([owner])])),
    };
  }

  async function stormUntilSabotageShows() {
    for (const giveUpAt = timeline.now + LONGEST_WAIT_FOR_BREACHES_MS; timeline.now < giveUpAt;) {
      const audits = (await auditsNow()).without;
      if (
        without.every(([safeguard, breach]) => audits.get(safeguard)!.breaches[breach].length > 0)
      )
        return;
      for (let count = 0; count < 5; count += 1) await step(STEP_MS.stormy);
    }
  }

  const given = () => sound.reduce((sum, owner) => sum + owner.given, 0);
  const hasCrashedEverywhere = () =>
    crashPoints.every((point) => `relay crashed ${point}` in world.faults);
  while (given() < plan.commands || !hasCrashedEverywhere()) await step(STEP_MS.stormy);
  await stormUntilSabotageShows();
  world.isStormy = false;
  await calmDown();
  // Whatever is still on its way gets its chance to run late, and held machines their hourly try.
  await timeline.advance(HOUR);
  server.clock.jump(HOUR);
  await Promise.all(relays.map(({ link }) => link.flush()));
  for (let count = 0; count < 4; count += 1) await step(STEP_MS.calm);
  await calmDown();
  for (const relay of relays) relay.stop();
  world.currentStart.disable();

  return { accepted: given(), faults: world.faults, ...(await auditsNow()) };
}
