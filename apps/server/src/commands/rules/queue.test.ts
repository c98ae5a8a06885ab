import { commandTypeSchema, MINUTE, SECOND, type Order } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { Keys } from '../../platform/keys';
import { loneOrigin, serverAsks, wavePlaceAt } from './command';
import { append, modeOrder } from './enqueue';
import { strongestHold, withHold, withoutRequest, type Intent } from './intent';
import type { SwitchedMachine } from './machine';
import { columnsOf, progressOf, type Progress } from './progress';
import { CommandQueue } from './queue';

const at = (seconds: number) => new Date(Date.UTC(2027, 0) + seconds * SECOND);
const restart: Order = { type: 'restart', payload: {} };
const hibernate = modeOrder('hibernating');

/** The queue `before`, or an empty one, as a later transaction loads it. */
function queueAt(
  seconds: number,
  before?: CommandQueue,
  { isOnline = true, isLinked = true } = {},
) {
  const machine = {
    agent_id: 'agent',
    abilities: { capabilities: commandTypeSchema.options, whileHibernating: [], poolSlots: 3 },
    intent: {},
    mode: 'running',
    ...before?.machine,
    seen_at: isOnline ? at(seconds) : null,
  } as SwitchedMachine;
  const queue = new CommandQueue(
    machine,
    before?.pending ?? [],
    at(seconds),
    isLinked,
    new Keys(Buffer.alloc(32)),
  );
  queue.advance();
  return queue;
}

function ask(queue: CommandQueue, order: Order) {
  const command = append(queue, order, loneOrigin(serverAsks('owner', 'user')));
  queue.advance();
  return command;
}

const ack = { at: at(1), agentId: 'agent' };
test.each<Progress>([
  { stage: 'awaitingTurn', patienceMs: 1 },
  { stage: 'awaitingWave', patienceMs: 2 },
  { stage: 'awaitingMachine', patienceMs: 3, dueAt: at(3) },
  { stage: 'awaitingLink', patienceMs: 4, dueAt: at(4) },
  { stage: 'sent', patienceMs: 5, dueAt: at(5) },
  { stage: 'acked', ack, dueAt: at(6) },
  { stage: 'ended', ending: 'done', error: null, ack },
  { stage: 'ended', ending: 'expired', error: 'no_ack', ack: null },
])('$stage is read back as it was stored', (progress) => {
  expect(progressOf(columnsOf(progress))).toEqual(progress);
});

test('only its own agent starts a command, once, and only that agent ends it', () => {
  const queue = queueAt(0);
  const command = ask(queue, hibernate);
  queue.conclude(command, 'agent', null);
  expect(['other', 'agent', 'agent'].map((id) => queue.ack(command, id))).toEqual([
    false,
    true,
    false,
  ]);
  queue.conclude(command, 'other', null);
  expect([queue.cancel(command), command.progress.stage]).toEqual([false, 'acked']);
  queue.conclude(command, 'agent', null);
  expect(command.progress).toMatchObject({ stage: 'ended', ending: 'done' });
});

test("waiting for an offline machine uses up a tap's one minute", () => {
  const offline = queueAt(0, undefined, { isOnline: false });
  const command = ask(offline, hibernate);
  expect(command.progress.stage).toBe('awaitingMachine');
  const back = queueAt(45, offline);
  expect(command.progress).toMatchObject({ stage: 'sent', dueAt: at(60) });
  expect(queueAt(60, back).ack(command, 'agent')).toBe(false);
  expect(command.progress).toMatchObject({ ending: 'expired', error: 'no_ack' });
});

test('a server without the link leaves a command to the one that has it', () => {
  const unlinked = queueAt(0, undefined, { isLinked: false });
  const command = ask(unlinked, hibernate);
  expect(command.progress.stage).toBe('awaitingLink');
  const later = queueAt(5, unlinked, { isLinked: false });
  expect(command.progress).toMatchObject({ stage: 'awaitingMachine', dueAt: at(60) });
  queueAt(6, later);
  expect(command.progress.stage).toBe('sent');
});

test('a hibernate sends an offered restart back to wait, which then cannot wake the machine', () => {
  const queue = queueAt(0);
  const first = ask(queue, restart);
  expect([first.progress.stage, wavePlaceAt(first)]).toEqual(['awaitingWave', null]);
  queue.release(first);
  expect(wavePlaceAt(first)).toEqual(at(60));
  const second = ask(queue, hibernate);
  expect([first.progress, wavePlaceAt(first)]).toEqual([
    { stage: 'awaitingTurn', patienceMs: MINUTE },
    at(0),
  ]);
  expect([queue.ack(first, 'agent'), queue.ack(second, 'agent')]).toEqual([false, true]);
  queue.machine.mode = 'hibernating';
  queue.conclude(second, 'agent', null);
  queue.advance();
  expect(first.progress).toMatchObject({ ending: 'failed', error: 'machine_hibernating' });
});

test('a hold that is set again and again stays small, and its longest end is never lost', () => {
  const ids = Array.from({ length: 100 }, (_, count) => String(count));
  let intent: Intent = { holds: [{ reason: 'manual', until: 9000 }] };
  for (const commandId of ids)
    intent = withHold(intent, { reason: 'manual', until: 10, commandId });
  expect(intent.holds).toHaveLength(11);
  for (const id of ids) intent = withoutRequest(intent, { id, replaced_intent: null });
  expect(strongestHold(intent)).toEqual({ reason: 'manual', until: 9000 });
});
