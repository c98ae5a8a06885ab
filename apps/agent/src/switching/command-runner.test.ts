import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, PROCEED_WINDOW_MS, SECOND } from '@rigdeck/contract';
import { describe, expect, test } from 'vitest';
import { switchingRig } from '../testing/switching-rig';

const hibernate = { mode: 'hibernating' };
const antminer = (faults = {}) => switchingRig({ family: 'antminer', faults });

test('acks without acting, and then sends a fresh report before the result', async () => {
  const rig = await antminer();
  const id = await rig.offer('setMode');
  await rig.clock.advance(PROCEED_WINDOW_MS);
  expect(rig.writes()).toEqual([]);
  await rig.receive({ type: 'proceed', id, payload: hibernate });
  await rig.outcomeOf(id);
  expect(rig.sent).toMatchObject([
    { type: 'ack', id },
    { type: 'report', mode: 'hibernating' },
    { type: 'result', id, ok: true },
  ]);
});

describe('never starts', () => {
  const cases = {
    'after ten seconds': (rig) => rig.clock.advance(PROCEED_WINDOW_MS + 1),
    'after a stall that ran no timer': (rig) => rig.clock.stall(PROCEED_WINDOW_MS + 1),
    'when the wall clock was set back meanwhile': async (rig) => {
      rig.clock.wallOffsetMs -= HOUR;
      rig.clock.stall(PROCEED_WINDOW_MS + 1);
    },
    'on a second ack': async (rig, id) => {
      await rig.clock.advance(6 * SECOND);
      await rig.offer('restart', id);
      await rig.clock.advance(6 * SECOND);
    },
    'after a drop': (rig, id) => rig.receive({ type: 'drop', id }),
    'after an ask': (rig, id) => rig.receive({ type: 'ask', id }),
    'when the journal cannot be written': (rig) => (rig.disk.isFull = true),
    'while shutting down': (rig) => rig.runner.drain(),
  };
  test.each(Object.entries(cases))('%s', async (_, interfere) => {
    const rig = await antminer();
    const id = await rig.offer('restart');
    await interfere(rig, id);
    await rig.receive({ type: 'proceed', id, payload: {} });
    await rig.clock.advance(MINUTE);
    expect(new Set(rig.resultsOf(id))).toEqual(new Set(['not_started']));
    expect(rig.writes()).toEqual([]);
  });

  test('on frames replayed after a restart', async () => {
    const rig = await antminer();
    const id = await rig.offer('restart');
    rig.crashAndRestart();
    await rig.offer('restart', id);
    await rig.receive({ type: 'proceed', id, payload: {} });
    expect(await rig.outcomeOf(id)).toBe('unconfirmed');
    expect(rig.writes()).toEqual([]);
  });

  test('when not even the ack can be written, and says so at once', async () => {
    const rig = await antminer();
    rig.disk.isFull = true;
    expect(rig.resultsOf(await rig.begin('restart'))).toEqual(['not_started']);
    expect(rig.writes()).toEqual([]);
  });

  test('an unknown command that it answered for, even after a restart', async () => {
    const rig = await antminer();
    const id = randomUUID();
    await rig.receive({ type: 'ask', id });
    rig.crashAndRestart();
    await rig.offer('restart', id);
    await rig.receive({ type: 'proceed', id, payload: {} });
    expect(rig.resultsOf(id)).toEqual(['unconfirmed', 'unconfirmed']);
    expect(rig.writes()).toEqual([]);
  });

  test('a write that waited over thirty seconds for its turn', async () => {
    const rig = await antminer({ ignoresWrites: true });
    await rig.begin('setMode', hibernate);
    expect(await rig.command('restart')).toBe('not_started');
    expect(rig.writes()).not.toContain('reboot');
  });

  test('with a payload that does not fit the type', async () => {
    const rig = await antminer();
    expect(await rig.command('setMode', { mode: 'off' })).toBe('unsupported');
    expect(rig.writes()).toEqual([]);
  });
});

test('starts once whatever is repeated, and gives the result again when asked', async () => {
  const rig = await antminer();
  const id = await rig.begin('restart');
  const replay = async () => {
    await rig.offer('restart', id);
    await rig.receive({ type: 'proceed', id, payload: {} });
    await rig.receive({ type: 'ask', id });
  };
  await replay();
  expect(rig.resultsOf(id)).toEqual([]);
  await rig.outcomeOf(id);
  await replay();
  rig.crashAndRestart();
  await replay();
  expect(rig.resultsOf(id)).toEqual(Array(5).fill('done'));
  expect(rig.writes()).toEqual(['reboot']);
});

test.each([
  ['setMode', {}, 'done'],
  ['setMode', { ignoresWrites: true }, 'unconfirmed'],
  ['restart', {}, 'unconfirmed'],
])(
  'a %s cut short by a crash (%o) ends as %s, and is not repeated',
  async (type, faults, outcome) => {
    const rig = await antminer(faults);
    const id = await rig.begin(type, hibernate);
    rig.disk.text += '\n{"stage":"ended","id":"';
    rig.crashAndRestart();
    await rig.receive({ type: 'ask', id });
    expect(await rig.outcomeOf(id)).toBe(outcome);
    expect(rig.writes()).toHaveLength(1);
  },
);

test('a journal cut at any byte never says that a restart which ran did not start', async () => {
  const rig = await antminer();
  const id = await rig.begin('restart');
  const whole = rig.disk.text;
  for (let length = 0; length < whole.length; length += 1) {
    rig.disk.text = whole.slice(0, length);
    rig.crashAndRestart();
    await rig.receive({ type: 'ask', id });
  }
  expect(rig.writes()).toEqual(['reboot']);
  expect(rig.resultsOf(id)).toEqual(Array(whole.length).fill('unconfirmed'));
});

test('an ack proves nothing once a copy of the agent has had the link', async () => {
  const rig = await antminer();
  const before = await rig.offer('restart');
  rig.runner.noteHandover();
  const after = await rig.offer('restart');
  expect([await rig.outcomeOf(before), await rig.outcomeOf(after)]).toEqual([
    'unconfirmed',
    'not_started',
  ]);
});

test('a write is not repeated once a copy of the agent has had the link', async () => {
  const rig = await antminer({ ignoresWrites: true });
  const id = await rig.begin('setMode', hibernate);
  await rig.clock.advance(10 * SECOND);
  await expect.poll(() => rig.writes()).toEqual(['sleep']);
  rig.runner.noteHandover();
  expect(await rig.outcomeOf(id)).toBe('not_applied');
  expect(rig.writes()).toEqual(['sleep']);
});

test('runs the writes to one machine in order, and lets locate pass', async () => {
  const rig = await antminer();
  const sleep = await rig.begin('setMode', hibernate);
  const wake = await rig.begin('setMode', { mode: 'running' });
  await rig.begin('locate', { on: true });
  expect([await rig.outcomeOf(sleep), await rig.outcomeOf(wake)]).toEqual(['done', 'done']);
  expect(rig.writes()).toEqual(['sleep', 'light', 'wake']);
});

test("makes no write after the server's deadline", async () => {
  const rig = await antminer({ ignoresWrites: true });
  const id = await rig.begin('setMode', hibernate);
  rig.clock.stall(5 * MINUTE);
  expect(await rig.outcomeOf(id)).toBe('unconfirmed');
  expect(rig.writes()).toEqual(['sleep']);
});

test('keeps pool passwords out of the journal and the frames', async () => {
  const rig = await switchingRig({ family: 'avalon-q' });
  const pools = [{ url: 'stratum+tcp://new.example.com:3333', worker: 'a.b', password: 'MARKER' }];
  expect(await rig.command('setPools', { pools })).toBe('done');
  expect(rig.machine.state.pools[0].password).toBe('MARKER');
  expect(rig.disk.text + JSON.stringify(rig.sent)).not.toContain('MARKER');
});
