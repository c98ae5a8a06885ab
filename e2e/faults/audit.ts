import { isDeepStrictEqual } from 'node:util';
import { isPendingState, MINUTE, PROCEED_WINDOW_MS, START_WINDOW_MS } from '@rigdeck/contract';
import type { CommandRow } from '../../apps/server/src/commands/store/commands';
import { poolsOf } from './owner';
import type { Rig } from './rig';
import type { Write } from './world';

/** How a command ended on the server, beside what its machine went through. */
export interface Case {
  command: CommandRow;
  rig: Rig;
  writes: Write[];
  wasShownAsStopped: boolean;
}

function startedTwice({ writes }: Case) {
  const once = writes.filter(({ kind }) => kind === 'reboot' || kind === 'toggle');
  return once.length > 1 || new Set(writes.map(({ start }) => start)).size > 1;
}

function ranLate({ command, writes }: Case) {
  if (writes.length === 0) return false;
  const { acked_at: ackedAt, sent_at: sentAt, created_at: createdAt, type } = command;
  if (!ackedAt || !sentAt) return true;
  // Only a locate never waits for its turn or a wave.
  const minuteBeganAt = type === 'locate' ? createdAt : sentAt;
  return (
    +ackedAt - +minuteBeganAt > MINUTE ||
    writes[0]!.start.at > +ackedAt + PROCEED_WINDOW_MS ||
    writes[0]!.at > writes[0]!.start.at + START_WINDOW_MS ||
    writes.at(-1)!.at > +command.updated_at
  );
}

/** Any other ending promises that the machine was left alone. */
const mayHaveRun = [null, 'unconfirmed', 'not_applied'];

function ranUnseen({ command, writes, wasShownAsStopped }: Case) {
  return writes.length > 0 && (wasShownAsStopped || !mayHaveRun.includes(command.error));
}

function wronglyDone({ command, rig: { history } }: Case) {
  if (command.state !== 'done') return false;
  const [from, to] = [+command.acked_at!, +command.updated_at];
  const stateAt = (at: number) => history.findLast(({ since }) => since <= at)!;
  const { mode, isSleepPending, pools, bootedAt } = stateAt(to);
  switch (command.type) {
    case 'setMode':
      return mode !== command.payload.mode || isSleepPending;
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
  'left pending': ({ command }: Case) => isPendingState(command.state),
};

/** For each promise, the commands that broke it. */
export function breachesIn(cases: Case[]) {
  const found = Object.entries(rules).map(([name, isBroken]) => [name, cases.filter(isBroken)]);
  return Object.fromEntries(found) as Record<keyof typeof rules, Case[]>;
}

export function outcomesOf(cases: Case[]) {
  const counts: Record<string, number> = {};
  for (const { command } of cases) {
    const { state, error, type, batch_id: batchId } = command;
    const outcome = error
      ? `${state} ${error}`
      : `${state} ${type} ${batchId ? 'in a batch' : 'alone'}`;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
