import { randomUUID } from 'node:crypto';
import { type CommandType, marksMatch, MINUTE } from '@rigdeck/contract';
import type { SimulatedMinerOptions } from '@rigdeck/simulator';
import { recognise } from '../drivers/recognise';
import { marksOf } from '../fleet/identity';
import { Journal } from '../switching/journal';
import { CommandRunner } from '../switching/command-runner';
import { startMiner } from './fixtures';
import { ManualClock } from './manual-clock';

/** Switching with a real driver on a simulated miner, in manual time, with a journal in memory. */
export async function switchingRig(options: SimulatedMinerOptions) {
  const machine = await startMiner(options);
  const clock = new ManualClock();
  const driver = await recognise(machine);
  const marks = marksOf(await driver.identify());
  const notes = new Map<string, string>();
  const target = {
    miner: clock.watch(driver),
    notes: { get: (key) => notes.get(key), set: async (key, value) => void notes.set(key, value) },
    isSameMachine: (identity) => marksMatch(marks, marksOf(identity)),
  };
  const sent = [];
  const disk = { text: '', isFull: false };
  const boot = () => {
    const storage = {
      async append(text: string) {
        if (disk.isFull) throw new Error('ENOSPC');
        disk.text += text;
      },
      replace: async (text: string) => void (disk.text = text),
    };
    return new CommandRunner({
      clock,
      journal: new Journal(storage, disk.text),
      send: (frame) => sent.push(frame),
      find: () => target,
      report: (_, reading) => sent.push({ type: 'report', ...reading }),
      log: () => {},
    });
  };
  const resultsOf = (id: string) =>
    sent
      .filter((frame) => frame.type === 'result' && frame.id === id)
      .map(({ error }) => error ?? 'done');

  const rig = {
    machine,
    driver,
    clock,
    sent,
    disk,
    resultsOf,
    runner: boot(),
    writes: () => machine.writes.map(({ kind }) => kind),
    async receive(frame) {
      rig.runner.receive(frame);
      await clock.advance(0);
    },
    async offer(commandType: CommandType, id: string = randomUUID()) {
      await rig.receive({ type: 'command', id, serial: 'SERIAL0001', commandType });
      return id;
    },
    async begin(commandType: CommandType, payload = {}) {
      const id = await rig.offer(commandType);
      await rig.receive({ type: 'proceed', id, payload });
      return id;
    },
    async outcomeOf(id: string) {
      await clock.advance(10 * MINUTE, () => resultsOf(id).length > 0);
      return resultsOf(id)[0];
    },
    command: async (type: CommandType, payload = {}) =>
      rig.outcomeOf(await rig.begin(type, payload)),
    crashAndRestart() {
      clock.dropTimers();
      rig.runner = boot();
    },
  };
  return rig;
}
