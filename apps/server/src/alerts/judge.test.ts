import { defaultAlertRules, MINUTE, SECOND } from '@rigdeck/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { judge } from './judge';

const STEP = 15 * SECOND;
const healthy = {
  hashrateThs: 100,
  expectedHashrateThs: 100,
  tempsC: [60],
  errorCodes: [],
  mode: 'running',
};

/** Feeds a machine's reports to the rules, and lists what they raise and clear, in seconds. */
function machine(rules = defaultAlertRules) {
  let watch = {};
  let [now, last] = [0, -Infinity];
  const orders = {
    commanded_mode: null,
    commanded_mode_at: null,
    disturbed_at: null,
    applied_pools: null,
  };
  const events = [];
  return {
    events,
    order: (change) => Object.assign(orders, change(new Date(now))),
    silence: (spanMs) => (now += spanMs),
    reports(reading, spanMs = STEP) {
      for (const end = now + spanMs; now < end; [last, now] = [now, now + STEP]) {
        const report = { ...healthy, ...reading };
        const judgement = judge(watch, { report, now, silentForMs: now - last, rules, orders });
        // As it is stored.
        watch = JSON.parse(JSON.stringify(judgement.watch));
        events.push(...judgement.raise.map(({ type }) => `+${type} ${now / SECOND}`));
        events.push(...judgement.clear.map((type) => `-${type} ${now / SECOND}`));
      }
      return this;
    },
  };
}

describe('overTemp', () => {
  test('is raised at 85, and again after 30 minutes', () => {
    const { events } = machine()
      .reports({ tempsC: [84.9] })
      .reports({ tempsC: [85] }, 31 * MINUTE);
    expect(events).toEqual(['+overTemp 15', '+overTemp 1815']);
  });

  test('clears after 5 minutes at 3 degrees below', () => {
    const { events } = machine()
      .reports({ tempsC: [90] })
      .reports({ tempsC: [82.1] }, 10 * MINUTE)
      .reports({ tempsC: [82] }, 10 * MINUTE);
    expect(events).toEqual(['+overTemp 0', '-overTemp 915']);
  });

  test.each([{ hashrateThs: 0, tempsC: [30] }, { tempsC: [] }])(
    'is not cleared by %j',
    (reading) => {
      const { events } = machine()
        .reports({ tempsC: [90] })
        .reports(reading, 20 * MINUTE);
      expect(events.filter((event) => event.includes('overTemp'))).toEqual(['+overTemp 0']);
    },
  );

  test('is not cleared when the hot board drops out', () => {
    const { events } = machine()
      .reports({ tempsC: [90, 60] })
      .reports({ tempsC: [60] }, 10 * MINUTE);
    expect(events).toEqual(['+overTemp 0']);
  });

  test('is raised at most once in 30 minutes by a machine that hovers', () => {
    fc.assert(
      fc.property(
        fc.array(fc.double({ min: 82.5, max: 88, noNaN: true }), { maxLength: 120, size: 'max' }),
        (temps) => {
          const hovering = machine();
          for (const temp of temps) hovering.reports({ tempsC: [temp] });
          expect(hovering.events).toHaveLength(temps.some((temp) => temp >= 85) ? 1 : 0);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('lowHashrate', () => {
  const low = { hashrateThs: 79.9 };

  test('is raised after 5 minutes under 80%, and clears after a minute above', () => {
    expect(machine().reports({ hashrateThs: 80 }, 10 * MINUTE).events).toEqual([]);
    const { events } = machine()
      .reports(low, 6 * MINUTE)
      .reports({}, 2 * MINUTE);
    expect(events).toEqual(['+lowHashrate 300', '-lowHashrate 420']);
  });

  test('counts afresh after a wake, a gap or a start', () => {
    const interruptions = [
      (one) => one.order((now) => ({ disturbed_at: now })),
      (one) => one.silence(5 * MINUTE),
      (one) => one.reports({ ...low, starting: true }),
    ];
    for (const interrupt of interruptions) {
      const one = machine().reports(low, 4 * MINUTE);
      interrupt(one);
      expect(one.reports(low, 5 * MINUTE).events).toEqual([]);
      expect(one.reports(low).events).toHaveLength(1);
    }
  });

  test('with no expected hashrate, only zero is low', () => {
    const unknown = { expectedHashrateThs: null };
    expect(machine().reports({ ...unknown, hashrateThs: 0.001 }, 6 * MINUTE).events).toEqual([]);
    expect(machine().reports({ ...unknown, hashrateThs: 0 }, 6 * MINUTE).events).toHaveLength(1);
  });

  test('is raised only after 21 low reports in a row from a running machine', () => {
    const reading = fc.constantFrom(
      low,
      {},
      { hashrateThs: null },
      { hashrateThs: 0, mode: 'hibernating' },
    );
    fc.assert(
      fc.property(fc.array(fc.tuple(reading, fc.integer({ min: 1, max: 25 }))), (stretches) => {
        const one = machine();
        let [run, longest] = [0, 0];
        for (const [each, count] of stretches) {
          one.reports(each, count * STEP);
          run = each === low ? run + count : 0;
          longest = Math.max(longest, run);
        }
        expect(one.events.some((event) => event.startsWith('+lowHashrate'))).toBe(longest >= 21);
      }),
      { seed: 1 },
    );
  });
});

test('hardwareFault follows the codes, unless it is switched off', () => {
  const fault = { errorCodes: ['110'] };
  expect(machine().reports(fault, MINUTE).reports({}).events).toEqual([
    '+hardwareFault 0',
    '-hardwareFault 60',
  ]);
  const off = { ...defaultAlertRules, enabled: { hardwareFault: false } };
  expect(machine(off).reports(fault).events).toEqual([]);
});

describe('unexpectedMode', () => {
  const asleep = { mode: 'hibernating', hashrateThs: 0 };
  const command = (mode) => (now) => ({ commanded_mode: mode, commanded_mode_at: now });

  test('a commanded change raises nothing, and a power cut that undoes it does', () => {
    const one = machine().reports({});
    one.order(command('hibernating'));
    one.reports({}).reports(asleep, 10 * MINUTE);
    expect(one.events).toEqual([]);
    one.silence(5 * MINUTE);
    expect(one.reports({}).reports(asleep).events).toEqual([
      '+unexpectedMode 930',
      '-unexpectedMode 945',
    ]);
  });

  test('a command that failed excuses no change days later', () => {
    const one = machine().reports({});
    one.order(command('hibernating'));
    expect(one.reports({}, 10 * MINUTE).reports(asleep).events).toEqual(['+unexpectedMode 615']);
  });

  test('a command for the new mode clears it', () => {
    const one = machine().reports({}).reports(asleep);
    one.order(command('hibernating'));
    expect(one.reports(asleep).events).toEqual(['+unexpectedMode 15', '-unexpectedMode 30']);
  });
});

test.each([
  ['stratum+tcp://main.example:3333', 'owner.rig', false],
  ['MAIN.example:3333#xnsub', 'owner.rig.10x0x0x5', false],
  ['stratum+tcp://backup.example:3333', 'wallet', false],
  ['stratum+tcp://backup.example:3333', 'wallet.s19', false],
  ['stratum+tcp://backup.example:3333', 'wallet2', true],
  ['stratum+tcp://backup.example:3333', 'owner.rig', true],
  ['stratum+tcp://main.example:3333', 'thief.rig', true],
  ['stratum+tcp://main.example.evil.example:3333', 'owner.rig', true],
])('mining to %s as %s raises poolChanged: %s', (url, worker, raised) => {
  const one = machine().reports({ pool: { url, worker } });
  one.order(() => ({
    applied_pools: [
      { url: 'stratum+tcp://main.example:3333', worker: 'owner.rig' },
      { url: 'stratum+tcp://backup.example:3333', worker: 'wallet' },
    ],
  }));
  expect(one.reports({ pool: { url, worker } }).events).toEqual(raised ? ['+poolChanged 15'] : []);
});
