import { defaultAlertRules, MINUTE, SECOND } from '@rigdeck/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { checkReport } from './check-report';
import { nextStep } from './worsening';

const STEP = 15 * SECOND;
const healthy = {
  hashrateThs: 100,
  expectedHashrateThs: 100,
  tempsC: [60],
  errorCodes: [],
  mode: 'running',
};

/** Feeds a machine's reports to the rules, and lists what they raise and clear, in seconds. */
function machine() {
  const tracked = { memory: {}, foreignPools: [], uptimeS: null };
  const rules = { ...defaultAlertRules };
  let [now, last] = [0, -Infinity];
  const [events, returns] = [[], []];
  return {
    events,
    returns,
    rules,
    order: (change) => Object.assign(tracked, change(now)),
    silence: (spanMs) => (now += spanMs),
    reports(reading, spanMs = STEP) {
      for (const end = now + spanMs; now < end; [last, now] = [now, now + STEP]) {
        const report = {
          ...healthy,
          ...(typeof reading === 'function' ? reading(now / STEP) : reading),
        };
        const before = { ...tracked.troubles };
        const changes = checkReport(tracked, { report, now, silentForMs: now - last, rules });
        // As it is stored.
        tracked.memory = JSON.parse(JSON.stringify(tracked.memory));
        for (const { type, params, hasReturned } of changes) {
          if (hasReturned) returns.push(type);
          if (!params || !before[type]) events.push(`${params ? '+' : '-'}${type} ${now / SECOND}`);
        }
      }
      return this;
    },
  };
}

describe('overTemp', () => {
  test('is raised once, at 85', () => {
    const { events } = machine()
      .reports({ tempsC: [84.9] })
      .reports({ tempsC: [85] }, 31 * MINUTE);
    expect(events).toEqual(['+overTemp 15']);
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

  test('clears at once when the limit is raised above its highest temperature', () => {
    const one = machine().reports({ tempsC: [90] });
    one.rules.maxTempC = 88;
    expect(one.reports({ tempsC: [87] }).events).toEqual(['+overTemp 0']);
    one.rules.maxTempC = 91;
    expect(one.reports({ tempsC: [90] }).events).toEqual(['+overTemp 0', '-overTemp 30']);
  });

  test('is not cleared when the hot board drops out', () => {
    const { events } = machine()
      .reports({ tempsC: [90, 60] })
      .reports({ tempsC: [60] }, 10 * MINUTE);
    expect(events).toEqual(['+overTemp 0']);
  });

  test('has returned when another board overheats after the hot one dropped out', () => {
    const { returns } = machine()
      .reports({ tempsC: [100, 60] })
      .reports({ tempsC: [60] }, 10 * MINUTE)
      .reports({ tempsC: [95] }, MINUTE);
    expect(returns).toEqual(['overTemp']);
  });

  test.each([
    [{ tempsC: [90, 60] }, ['+overTemp 0', '-overTemp 15']],
    [{ chipTempsC: [74], chipLimitC: 72 }, ['+overTemp 0']],
  ])('with the hot sensor of %j gone, a higher limit gives %j', (reading, events) => {
    const one = machine().reports(reading);
    one.rules.maxTempC = 91;
    expect(one.reports({ tempsC: [60] }).events).toEqual(events);
  });

  test('is raised once by a machine that hovers', () => {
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

  test('is raised after 5 minutes under 80%, and clears after 5 minutes above', () => {
    expect(machine().reports({ hashrateThs: 80 }, 10 * MINUTE).events).toEqual([]);
    const { events } = machine()
      .reports(low, 6 * MINUTE)
      .reports({}, 6 * MINUTE);
    expect(events).toEqual(['+lowHashrate 300', '-lowHashrate 660']);
  });

  test('counts afresh after a wake, a gap or a start', () => {
    const interruptions = [
      (one) => one.order((now) => ({ disturbedAt: now })),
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

  test('worsens under half of what was last told', () => {
    const params = { percent: 70, minPercent: 80 };
    const alert = { type: 'lowHashrate', params, notified_params: params, earlier_details: [] };
    expect([35, 34.9].map((percent) => nextStep(alert, { percent }))).toEqual(['reword', 'repeat']);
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

test('hardwareFault clears after 5 minutes with no code, and silence does not count', () => {
  const one = machine()
    .reports({ errorCodes: ['110'] })
    .reports({});
  one.silence(570 * SECOND);
  expect(one.reports({}, 6 * MINUTE).events).toEqual(['+hardwareFault 0', '-hardwareFault 900']);
});

describe('unexpectedMode', () => {
  const asleep = { mode: 'hibernating', hashrateThs: 0 };
  const command = (mode) => (now) => ({ commandedMode: mode, commandedAt: now });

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

describe('poolTrouble', () => {
  const shares = (accepted, rejected) => (step) => ({
    sharesAccepted: 5000 + Math.floor(step * accepted),
    sharesRejected: Math.floor(step * rejected),
  });

  test.each([
    [0, 1, ['+poolTrouble 300']],
    [2, 3, ['+poolTrouble 300']],
    [2, 2, []],
    [0, 0.9, []],
  ])('with %d shares accepted and %d rejected a report gives %j', (accepted, rejected, events) => {
    expect(machine().reports(shares(accepted, rejected), 20 * MINUTE).events).toEqual(events);
  });

  test('is not raised by counts that begin again', () => {
    const one = machine().reports(shares(3, 0), 6 * MINUTE);
    const afresh = (step) => ({ sharesAccepted: step * 3, sharesRejected: 1 });
    expect(one.reports(afresh, 6 * MINUTE).events).toEqual([]);
  });

  test('is raised after 5 minutes on a backup slot, and clears 5 minutes after it', () => {
    const [one, pool] = [machine(), { url: 'pool.example:3333', worker: 'owner' }];
    one.order(() => ({ backupUrl: pool.url }));
    one.reports({ pool }, 6 * MINUTE).order(() => ({ backupUrl: undefined }));
    expect(one.reports({ pool }, 6 * MINUTE).events).toEqual([
      '+poolTrouble 300',
      '-poolTrouble 660',
    ]);
  });
});

describe('rebooting', () => {
  const every = (steps) => (step) => ({ uptimeS: (step % steps) * 15 });

  test('is raised at the third reboot, and clears 30 minutes after the last', () => {
    const one = machine().reports(every(6), 10 * MINUTE);
    expect(one.reports({ uptimeS: 900 }, 31 * MINUTE).events).toEqual([
      '+rebooting 270',
      '-rebooting 2340',
    ]);
  });

  test('is not raised by reboots that are far apart, or that commands asked for', () => {
    expect(machine().reports(every(61), 120 * MINUTE).events).toEqual([]);
    const one = machine();
    for (let restart = 0; restart < 5; restart++) {
      one.order((now) => ({ disturbedAt: now }));
      one.reports(every(8), 2 * MINUTE);
    }
    expect(one.events).toEqual([]);
  });
});
