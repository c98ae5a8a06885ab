import { DAY, HOUR, MINUTE, SECOND } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { Clock } from './clock';

const START = Date.parse('2030-01-01');

function newComputer() {
  let uptimeMs = 0;
  let errorMs = 0;
  const clock = new Clock({
    now: () => new Date(START + uptimeMs + errorMs),
    uptimeMs: () => uptimeMs,
  });
  /** Sets the date this far off, lets time pass, and tells how the clock then stands. */
  function run(offByMs, forMs) {
    errorMs = offByMs;
    clock.now();
    uptimeMs += forMs;
    return {
      offBy: clock.now() - START - uptimeMs,
      steady: clock.isSteady(),
      certain: clock.isCertain(),
    };
  }
  return { clock, run };
}

test.each([3 * HOUR, -3 * HOUR, 40 * DAY])(
  'a jump of %i ms that is soon undone is never seen',
  (jumpMs) => {
    const { clock, run } = newComputer();
    expect(run(jumpMs, 59 * SECOND)).toEqual({ offBy: 0, steady: false, certain: false });
    expect(run(0, 59 * SECOND)).toEqual({ offBy: 0, steady: false, certain: false });
    expect(run(0, SECOND)).toEqual({ offBy: 0, steady: true, certain: true });
    expect(clock.setBackMs).toBe(0);
  },
);

test('a new date counts after a minute, and is certain after an hour', () => {
  const { clock, run } = newComputer();
  expect(run(DAY, MINUTE)).toEqual({ offBy: DAY, steady: true, certain: false });
  expect(run(DAY, 59 * MINUTE).certain).toBe(false);
  expect(run(DAY, MINUTE).certain).toBe(true);
  expect(run(0, MINUTE)).toEqual({ offBy: 0, steady: true, certain: false });
  expect(clock.setBackMs).toBe(DAY);
});

test('drift is followed at once', () => {
  expect(newComputer().run(2 * SECOND, 0)).toEqual({
    offBy: 2 * SECOND,
    steady: true,
    certain: true,
  });
});

test('a start long after the last certain time is doubted for an hour', () => {
  const { clock, run } = newComputer();
  clock.resumeFrom(new Date(START - 40 * DAY));
  expect(run(0, 59 * MINUTE)).toEqual({ offBy: 0, steady: true, certain: false });
  expect(run(0, MINUTE).certain).toBe(true);
});

test('a start before the last certain time counts on from that time, for a minute', () => {
  const { clock, run } = newComputer();
  clock.resumeFrom(new Date(START + HOUR));
  expect(run(0, 59 * SECOND)).toEqual({ offBy: HOUR, steady: false, certain: false });
  expect(run(0, SECOND)).toEqual({ offBy: 0, steady: true, certain: false });
});
