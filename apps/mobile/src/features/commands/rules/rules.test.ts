import { describe, expect, test } from '@jest/globals';
import { commandErrors, HOUR } from '@rigdeck/contract';
import { aCommand, aRig } from '../testing/samples';
import { machinesToRetry } from './batches';
import { forecastOf, waveSpanMs } from './forecast';
import { plainOrders } from './orders';
import { advanceBatch, mergeCommands, powerChoice, worthShowing } from './progress';
import { wordProgress } from './wording';

const second = (count) => new Date(count * 1000).toISOString();
const ordersOf = (items) =>
  items.length < 2
    ? [items]
    : items.flatMap((item) =>
        ordersOf(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
      );

describe('news of a command', () => {
  const command = aCommand();
  const latestOf = (news) => news.reduce((known, heard) => mergeCommands(known, [heard]), [])[0];

  test('ends on the last state in whatever order it comes, also when the clocks disagree', () => {
    const life = ['queued', 'sent', 'acked', 'done'].map((state, step) => ({
      ...command,
      state,
      updatedAt: second(9 - step),
    }));
    expect(new Set(ordersOf(life).map((news) => latestOf(news).state))).toEqual(new Set(['done']));
  });

  test('goes by the time before the ack, when a command can return to the queue', () => {
    const sent = { ...command, state: 'sent', updatedAt: second(1) };
    const requeued = { ...command, waitingFor: 'machine', updatedAt: second(2) };
    expect(ordersOf([sent, requeued]).map(latestOf)).toEqual([requeued, requeued]);
  });

  test('never sets a result of a batch back', () => {
    const batch = {
      results: [
        { machineId: 'a', state: 'done' },
        { machineId: 'b', state: 'queued' },
      ],
    };
    const { results, pending } = advanceBatch(batch, [
      { machineId: 'a', state: 'sent' },
      { machineId: 'b', state: 'acked' },
    ]);
    expect([results.map(({ state }) => state), pending]).toEqual([['done', 'acked'], 1]);
  });
});

test('a failure stays shown past other commands, until it is tried again', () => {
  const failed = aCommand({ state: 'failed', error: 'refused' });
  const lit = aCommand({ ...plainOrders.locate, state: 'done' });
  const retried = aCommand({ state: 'sent' });
  expect(worthShowing([lit, failed], Date.now())).toEqual([lit, failed]);
  expect(worthShowing([lit, failed], Date.now() + HOUR)).toEqual([failed]);
  expect(worthShowing([retried, lit, failed], Date.now())).toEqual([retried]);
});

test.each([
  ['hibernating', { waitingFor: 'wave' }, { name: 'hibernate', busy: false }],
  ['hibernating', { waitingFor: 'machine' }, { name: 'hibernate', busy: false }],
  ['hibernating', { state: 'sent' }, { name: 'run', busy: true }],
  ['running', { state: 'acked' }, { name: 'run', busy: true }],
  ['hibernating', { state: 'expired' }, { name: 'run', busy: false }],
])('the power button of a %s machine with a wake that is %j', (mode, wake, choice) => {
  expect(powerChoice(mode, [aCommand({ ...plainOrders.run, ...wake })])).toEqual(choice);
});

test.each(['en', 'pt-BR'])(
  'each error has words of its own in %s, and other text stays text',
  (locale) => {
    const reasonFor = (error) => wordProgress({ state: 'failed', error }, locale).reason;
    const reasons = commandErrors.map(reasonFor);
    expect(new Set(reasons).size).toBe(commandErrors.length);
    expect(reasons.filter((reason) => /_|missing/.test(reason))).toEqual([]);
    const foreign = ['PSU %{count} <b>', 'constructor'];
    expect(foreign.map(reasonFor)).toEqual(foreign);
  },
);

describe('the forecast', () => {
  test('counts only the draw that reachable, running machines report', () => {
    const offline = aRig({ status: 'offline' });
    const watched = aRig({ capabilities: [], limitation: 'watch_only_firmware' });
    const machines = [
      aRig(),
      aRig({ powerW: null }),
      aRig({ mode: 'hibernating', powerW: 20 }),
      offline,
      watched,
    ];
    expect(forecastOf(machines, plainOrders.hibernate)).toMatchObject({
      load: { powerW: 3250, unknownPowerCount: 1 },
      unchanged: [machines[2]],
      offline: [offline],
      unable: new Map([['watch_only_firmware', [watched]]]),
    });
  });

  test('knows the draw after a wake only of a machine that was seen running', () => {
    const [seen, unseen] = [3020, undefined].map((runningW) =>
      aRig({ mode: 'hibernating', powerW: 20, runningW }),
    );
    const { load } = forecastOf([seen, unseen], plainOrders.run);
    expect(load).toEqual({ powerW: 3000, estimatedPowerW: 0, unknownPowerCount: 1 });
  });

  test('the first wave does not wait', () => {
    const spans = [0, 20, 21, 2000].map((count) =>
      waveSpanMs(Array(count).fill({}), { size: 20, intervalS: 10 }),
    );
    expect(spans).toEqual([0, 0, 10_000, 990_000]);
  });

  test('sites with waves of their own take as long as the largest', () => {
    const machines = [...'aaab'].map((agentId) => ({ agentId }));
    const spans = [false, true].map((perAgent) =>
      waveSpanMs(machines, { size: 1, intervalS: 10, perAgent }),
    );
    expect(spans).toEqual([30_000, 20_000]);
  });
});

test('a batch is retried only on machines that still need it and can take it, and not once it is over', () => {
  const rigs = [aRig(), aRig({ capabilities: [] }), aRig({ mode: 'hibernating' })];
  const results = [...rigs, { id: 'unbound' }].map(({ id }) => ({
    machineId: id,
    state: 'expired',
    error: 'no_ack',
  }));
  const retried = (changes) =>
    machinesToRetry(
      { ...plainOrders.hibernate, restoredBy: null, results, ...changes },
      new Map(rigs.map((rig) => [rig.id, rig])),
      Date.now(),
    );
  expect(retried({})).toEqual([rigs[0].id]);
  expect(retried({ restoredBy: 'another' })).toEqual([]);
  expect(retried({ hold: { until: second(1) } })).toEqual([]);
});
