import { isDeepStrictEqual } from 'node:util';
import { isPendingState, MINUTE, PROCEED_WINDOW_MS, START_WINDOW_MS } from '@rigdeck/contract';
import type { CommandRow } from '../../apps/server/src/commands/store/commands';
import { groupBy } from '../../apps/server/src/platform/group-by';
import { poolsOf, type Owner } from './owner';
import type { Rig } from './rig';
import type { World, Write } from './world';

/** How a command ended on the server, beside what its machine went through. */
interface Case {
  command: CommandRow;
  rig: Rig;
  writes: Write[];
  wasShownAsStopped: boolean;
  /** When the server let it start. */
  wasHeld: boolean;
}

function startedTwice({ writes }: Case) {
  const once = writes.filter(({ kind }) => kind === 'reboot' || kind === 'toggle');
  return once.length > 1 || new Set(writes.map(({ start }) => start)).size > 1;
}

/** A copy of a relay knows nothing of a command that the original is still carrying out. */
const wasEndedByCopy = ({ error, updated_at: endedAt }: CommandRow, { copiedSpans }: Rig) =>
  error === 'unconfirmed' && copiedSpans.some(({ from, to }) => from <= +endedAt && +endedAt <= to);

function ranLate({ command, rig, writes }: Case) {
  if (writes.length === 0) return false;
  const { acked_at: ackedAt, sent_at: sentAt, created_at: createdAt, type } = command;
  if (!ackedAt || !sentAt) return true;
  // Only a locate never waits for its turn or a wave.
  const minuteBeganAt = type === 'locate' ? createdAt : sentAt;
  return (
    +ackedAt - +minuteBeganAt > MINUTE ||
    writes[0]!.start.at > +ackedAt + PROCEED_WINDOW_MS ||
    writes[0]!.at > writes[0]!.start.at + START_WINDOW_MS ||
    (writes.at(-1)!.at > +command.updated_at && !wasEndedByCopy(command, rig))
  );
}

/** Any other ending promises that the machine was left alone. */
const mayHaveRun = [null, 'unconfirmed', 'not_applied'];

function ranUnseen({ command, writes, wasShownAsStopped }: Case) {
  return writes.length > 0 && (wasShownAsStopped || !mayHaveRun.includes(command.error));
}

function wronglyDone({ command, rig: { history, powerCuts } }: Case) {
  if (command.state !== 'done') return false;
  const [from, to] = [+command.acked_at!, +command.updated_at];
  const stateAt = (at: number) => history.findLast(({ since }) => since <= at)!;
  const { pools, bootedAt } = stateAt(to);
  switch (command.type) {
    case 'setMode': {
      // A power cut may undo it while the result is on its way.
      const lastMoments = [
        to,
        ...powerCuts.filter((at) => from <= at && at <= to).map((at) => at - 1),
      ];
      return !lastMoments
        .map(stateAt)
        .some(({ mode, isSleepPending }) => mode === command.payload.mode && !isSleepPending);
    }
    case 'setPools':
      return !isDeepStrictEqual(pools, poolsOf(command.payload.profileId));
    case 'restart':
      return bootedAt < from;
    case 'locate': {
      // Locates overlap and lights lapse, so one moment of the command's life is all that is promised.
      const moments = [from, ...history.flatMap(({ since, litUntil }) => [since, litUntil])];
      const holds = (at: number) => at < stateAt(at).litUntil === command.payload.on;
      return !moments.some((at) => from <= at && at <= to && holds(at));
    }
  }
}

const rules = {
  'started twice': startedTwice,
  'ran late': ranLate,
  'ran though shown as never started': ranUnseen,
  'done without the machine in that state': wronglyDone,
  'written to another machine': ({ rig, writes }: Case) =>
    writes.some(({ serial }) => serial !== rig.serial),
  'woke a held machine': ({ wasHeld, writes }: Case) =>
    wasHeld && writes.some(({ wokeIt }) => wokeIt),
  'left pending': ({ command }: Case) => isPendingState(command.state),
};

export type Breach = keyof typeof rules;

/** For each promise, the commands that broke it. */
function breachesIn(cases: Case[]) {
  const found = Object.entries(rules).map(([name, isBroken]) => [name, cases.filter(isBroken)]);
  return Object.fromEntries(found) as Record<Breach, Case[]>;
}

function outcomesOf(cases: Case[]) {
  const counts: Record<string, number> = {};
  for (const { command } of cases) {
    const { state, error, type, source, batch_id: batchId } = command;
    const how = source === 'user' ? (batchId ? 'in a batch' : 'alone') : `for a ${source}`;
    const outcome = error ? `${state} ${error}` : `${state} ${type} ${how}`;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** A command that was pending when its database was lost has no known end, and may run if it was acked. */
const withUnknownEnd = (command: CommandRow, now: number): CommandRow =>
  isPendingState(command.state)
    ? { ...command, state: 'failed', error: 'unconfirmed', updated_at: new Date(now) }
    : command;

export function audit(world: World, owners: Owner[], kept: CommandRow[], lost: CommandRow[]) {
  const { now } = world.timeline;
  const rigs = new Map(owners.flatMap((owner) => [...owner.rigs]));
  const writes = groupBy(world.writes, ({ start }) => start.commandId);
  const stopped = new Set(owners.flatMap((owner) => [...owner.shownAsStopped]));
  const givenIds = new Set(owners.flatMap((owner) => [...owner.givenIds]));
  const isHeld = (id: string, at: number) =>
    world.holds.holds(id, at, (since) => rigs.get(id)!.wasAsleepThroughout(since, at));
  const cases = [...kept, ...lost.map((command) => withUnknownEnd(command, now))]
    .filter(({ machine_id }) => rigs.has(machine_id))
    .map((command): Case => ({
      command,
      rig: rigs.get(command.machine_id)!,
      writes: writes.get(command.id) ?? [],
      wasShownAsStopped: stopped.has(command.id),
      wasHeld: !!command.acked_at && isHeld(command.machine_id, +command.acked_at),
    }));
  const held = [...rigs].filter(([id]) => isHeld(id, now));
  return {
    stored: cases.filter(({ command }) => givenIds.has(command.batch_id ?? command.id)).length,
    outcomes: outcomesOf(cases),
    breaches: breachesIn(cases),
    heldAtEnd: held.length,
    heldButRunning: held.filter(([, rig]) => rig.state.mode === 'running').map(([id]) => id),
  };
}
