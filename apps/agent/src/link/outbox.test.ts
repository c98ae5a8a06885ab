import { agentFrameSchema, HOUR, limits, MINUTE, reportSchema, SECOND } from '@rigdeck/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { someFigures } from '../testing/fixtures';
import { ManualClock } from '../testing/manual-clock';
import { Backlog } from './backlog';
import { helloFrames } from './frames';
import { Outbox } from './outbox';

const SERIAL = 'SERIAL0001';

function setUp({ connected = true, stores = true } = {}) {
  const clock = new ManualClock();
  const outbox = new Outbox(clock);
  const frames = [];
  const wire = {
    unsent: 0,
    unsentBytes: () => wire.unsent,
    send(text) {
      expect(Buffer.byteLength(text)).toBeLessThan(limits.messageBytes);
      const frame = agentFrameSchema.parse(JSON.parse(text));
      frames.push(frame);
      if (stores) outbox.stored(frame.seq);
    },
  };
  outbox.setBound(new Set([SERIAL]));
  if (connected) outbox.connect(wire);
  const report = (count = 1, figures = someFigures) => {
    for (let n = 0; n < count; n += 1) outbox.report(SERIAL, figures);
  };
  return { clock, outbox, wire, frames, report };
}

const ageOf = ({ sentAt, reports }) => Date.parse(sentAt) - Date.parse(reports[0].ts);

test('batches within the limits of a frame, and only for bound machines', async () => {
  const { clock, outbox, frames, report } = setUp();
  outbox.report('NOTBOUND01', someFigures);
  report(1200);
  await clock.advance(250);
  expect(frames.map(({ reports, backfill }) => [reports.length, backfill])).toEqual([
    [500, undefined],
    [500, undefined],
    [200, undefined],
  ]);
  expect(reportSchema.parse(frames[0].reports[0])).toMatchObject({
    serial: SERIAL,
    ...someFigures,
  });
  report(500, { ...someFigures, errorCodes: Array(64).fill('é'.repeat(120)) });
  await clock.advance(HOUR / 60);
  expect(frames.flatMap(({ reports }) => reports)).toHaveLength(1700);
});

test('sends a result behind the report that came before it', async () => {
  const { clock, outbox, frames, report } = setUp();
  report();
  outbox.result({ type: 'result', id: crypto.randomUUID(), ok: true });
  await clock.advance(20);
  expect(frames.map(({ type }) => type)).toEqual(['reports', 'result']);
});

test.each([
  ['busy', (outbox) => outbox.notStored(0)],
  ['no answer', () => {}],
  ['a lost link', (outbox, wire) => (outbox.disconnect(), outbox.connect(wire))],
])('%s turns a frame into backfill with the same times', async (_, interfere) => {
  const { clock, outbox, wire, frames, report } = setUp({ stores: false });
  report();
  await clock.advance(250);
  interfere(outbox, wire);
  await clock.advance(MINUTE, () => frames.length === 2);
  expect(frames[1]).toMatchObject({ seq: 1, backfill: true, reports: frames[0].reports });
  outbox.stored(1);
  await clock.advance(2 * MINUTE);
  expect(frames).toHaveLength(2);
});

test('replays an outage one frame at a time, behind fresh reports', async () => {
  const { clock, outbox, wire, frames, report } = setUp({ connected: false, stores: false });
  report(1000);
  await clock.advance(MINUTE);
  outbox.connect(wire);
  report();
  await clock.advance(5 * SECOND);
  expect(frames.map(({ backfill }) => backfill)).toEqual([undefined, true]);
  outbox.stored(1);
  await clock.advance(250);
  expect(frames.map(({ reports }) => reports.length)).toEqual([1, 500, 500]);
});

test('keeps the last hour, with true ages though the wall clock jumps', async () => {
  const { clock, outbox, wire, frames, report } = setUp({ connected: false });
  report();
  await clock.advance(SECOND);
  clock.stall(30 * MINUTE);
  report();
  await clock.advance(SECOND);
  clock.wallOffsetMs -= 5 * HOUR;
  clock.stall(40 * MINUTE);
  outbox.connect(wire);
  await clock.advance(SECOND);
  expect(frames).toMatchObject([{ backfill: true, reports: [{}] }]);
  expect(ageOf(frames[0])).toBe(40 * MINUTE + SECOND);
});

test.each([
  ['the process stalled', ({ clock }) => clock.stall(MINUTE)],
  ['the socket is clogged', ({ wire }) => (wire.unsent = limits.messageBytes)],
])('sends nothing as fresh after %s', async (_, interfere) => {
  const rig = setUp();
  rig.report();
  interfere(rig);
  await rig.clock.advance(SECOND);
  rig.wire.unsent = 0;
  await rig.clock.advance(SECOND);
  expect(rig.frames).toMatchObject([{ backfill: true }]);
});

test("a machine's new owner gets nothing that was kept for the last one", async () => {
  const { clock, outbox, wire, frames, report } = setUp({ connected: false });
  report();
  await clock.advance(SECOND);
  outbox.setBound(new Set());
  outbox.setBound(new Set([SERIAL]));
  outbox.connect(wire);
  await clock.advance(SECOND);
  expect(frames).toEqual([]);
});

test('a full backlog drops its oldest reports', () => {
  const backlog = new Backlog(new ManualClock(), 10_000);
  for (let n = 0; n < 20_000; n += 1) backlog.keep([[n, SERIAL, '{}']]);
  expect(backlog.bytes).toBeLessThanOrEqual(10_000);
  const kept = [];
  for (let batch = backlog.take(); batch.length > 0; batch = backlog.take()) kept.push(...batch);
  expect(kept[0][0]).toBeGreaterThan(0);
  expect(kept.at(-1)[0]).toBe(19_999);
});

test('splits the longest list over hellos that each fit a frame', () => {
  const machine = { serial: SERIAL, model: 'é'.repeat(80), name: 'é'.repeat(40), capabilities: [] };
  const texts = helloFrames(Array(limits.machinesPerAgent).fill(machine), undefined);
  const hellos = texts.map((text) => agentFrameSchema.parse(JSON.parse(text)));
  expect(hellos.map(({ more }) => more)).toEqual([true, undefined]);
  expect(hellos.flatMap(({ machines }) => machines)).toHaveLength(limits.machinesPerAgent);
  expect(Buffer.byteLength(texts[0])).toBeLessThan(limits.messageBytes);
});

test.each([2 * SECOND, HOUR])(
  'dates reports in their order when the clock steps back by %i ms',
  async (stepMs) => {
    const { clock, frames, report } = setUp();
    report();
    await clock.advance(SECOND);
    clock.wallOffsetMs -= stepMs;
    report();
    await clock.advance(SECOND);
    const [first, second] = frames.map(({ reports }) => Date.parse(reports[0].ts));
    expect(second - first).toBe(SECOND);
  },
);

const payingTo = (worker) => ({
  ...someFigures,
  pools: [{ url: 'stratum+tcp://pool.example.com:3333', worker }],
});

test('leaves out pools that the server has, and sends them again every five minutes', async () => {
  const { clock, frames, report } = setUp();
  for (let n = 0; n < 30; n += 1) {
    report(1, payingTo(n < 25 ? 'owner' : 'thief'));
    await clock.advance(250);
  }
  expect(frames.flatMap(({ reports }, n) => (reports[0].pools ? n : []))).toEqual([
    0, 1, 20, 21, 25, 26,
  ]);
});

test('whatever becomes of earlier frames, a stored report leaves the server with its pools', async () => {
  const fate = fc.constantFrom(
    ...Array(6).fill('stored'),
    'late',
    'busy',
    'refused',
    'cut',
    'rebound',
  );
  const steps = fc.array(fc.tuple(fc.constantFrom('a', 'a', 'a', 'b'), fate), { minLength: 30 });
  const holds = fc.asyncProperty(steps, async (each) => {
    const { clock, outbox, wire, frames, report } = setUp({ stores: false });
    const waiting = [];
    let onServer;
    for (const [worker, outcome] of each) {
      report(1, payingTo(worker));
      await clock.advance(2 * SECOND);
      const sent = frames.splice(0);
      for (const { seq, backfill } of sent) if (backfill) outbox.stored(seq);
      const frame = sent.find(({ backfill }) => !backfill);
      if (outcome === 'stored' || outcome === 'late') waiting.push([frame, worker]);
      if (outcome === 'late') continue;
      for (const [{ seq, reports }, wanted] of waiting.splice(0)) {
        onServer = reports[0].pools?.[0].worker ?? onServer;
        expect(onServer).toBe(wanted);
        outbox.stored(seq);
      }
      if (outcome === 'busy') outbox.notStored(frame.seq);
      if (outcome === 'refused') outbox.refused();
      if (outcome === 'cut') outbox.disconnect();
      if (outcome === 'rebound') outbox.setBound(new Set());
      if (outcome === 'cut' || outcome === 'rebound') onServer = undefined;
      outbox.stored(frame.seq);
      outbox.connect(wire);
      outbox.setBound(new Set([SERIAL]));
    }
  });
  await fc.assert(holds, { seed: 1, numRuns: 20 });
});
