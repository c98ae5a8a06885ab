import {
  type Batch,
  type BatchResult,
  type Command,
  DAY,
  isPendingState,
  MINUTE,
  pendingStates,
} from '@rigdeck/contract';

/** What a command and a batch's result have in common. */
export type Progress = Pick<BatchResult, 'state' | 'waitingFor' | 'error'>;

const STEPS: readonly string[] = pendingStates;
const stepOf = ({ state }: Progress): number =>
  isPendingState(state) ? STEPS.indexOf(state) : STEPS.length;

export const isPending = ({ state }: Progress): boolean => isPendingState(state);
export const isCancellable = (progress: Progress): boolean =>
  stepOf(progress) < STEPS.indexOf('acked');
export const wasNotNeeded = ({ error }: Progress): boolean => error === 'not_needed';
/** Not done on purpose, so no failure. */
export const wasSetAside = (progress: Progress): boolean =>
  progress.error === 'cancelled' || progress.error === 'held' || wasNotNeeded(progress);
export const endedUndone = (progress: Progress): boolean =>
  !isPending(progress) && progress.state !== 'done' && !wasNotNeeded(progress);

function isOlder(heard: Command, known: Command): boolean {
  const ahead = stepOf(heard) - stepOf(known);
  // Past the ack there is no way back, whatever the clocks of two servers say.
  if (!isCancellable(heard) || !isCancellable(known)) return ahead < 0;
  return (Date.parse(heard.updatedAt) - Date.parse(known.updatedAt) || ahead) < 0;
}

/** Newest first. Replies and live frames overtake each other, so each keeps its latest state. */
export function mergeCommands(known: readonly Command[], heard: readonly Command[]): Command[] {
  const byId = new Map(known.map((command) => [command.id, command]));
  for (const command of heard) {
    const before = byId.get(command.id);
    if (!before || !isOlder(command, before)) byId.set(command.id, command);
  }
  return [...byId.values()].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

/** The batch with these results taken in, except those that it is already past. */
export function advanceBatch(batch: Batch, heard: readonly BatchResult[]): Batch {
  const byMachine = new Map(heard.map((result) => [result.machineId, result]));
  const results = batch.results.map((known) => {
    const result = byMachine.get(known.machineId);
    return result && stepOf(result) >= stepOf(known) ? result : known;
  });
  return { ...batch, results, pending: results.filter(isPending).length };
}

const SUCCESS_SHOWN_MS = 10 * MINUTE;
const FAILURE_SHOWN_MS = DAY;

/** All that is under way, the last outcome, and failures that no later try has replaced. */
export function worthShowing(newestFirst: readonly Command[], nowMs: number): Command[] {
  return newestFirst.filter((command, index) => {
    if (isPending(command)) return true;
    const age = nowMs - Date.parse(command.updatedAt);
    if (command.state === 'done' || wasSetAside(command)) {
      return index === 0 && age < SUCCESS_SHOWN_MS;
    }
    return (
      age < FAILURE_SHOWN_MS && newestFirst.find(({ type }) => type === command.type) === command
    );
  });
}

/** The order that the power button gives, and whether it must wait for the one under way. */
export function powerChoice(
  mode: 'running' | 'hibernating',
  commands: readonly Command[],
): { name: 'run' | 'hibernate'; busy: boolean } {
  const pending = commands.filter((command) => command.type === 'setMode').filter(isPending);
  const onlyWakesWait = pending.every(
    ({ payload, waitingFor }) =>
      payload.mode === 'running' && (waitingFor === 'wave' || waitingFor === 'machine'),
  );
  if (pending.length > 0 && onlyWakesWait) return { name: 'hibernate', busy: false };
  const wanted = pending.at(-1)?.payload.mode ?? (mode === 'running' ? 'hibernating' : 'running');
  return { name: wanted === 'running' ? 'run' : 'hibernate', busy: pending.length > 0 };
}
