import fc from 'fast-check';
import { expect, test } from 'vitest';
import { statusOf, totalsOf } from './status';

const healthy = { tempsC: [60], errorCodes: [], hashrateThs: 100, powerW: 3000 };

test.each([
  [{}, 59_999, 'online'],
  [{}, 60_000, 'offline'],
  [{ tempsC: [60, 84.9] }, 0, 'online'],
  [{ tempsC: [60, 85] }, 0, 'faulty'],
  [{ tempsC: [99] }, 60_000, 'offline'],
  [{ tempsC: [] }, 0, 'online'],
  [{ errorCodes: ['110'] }, 0, 'faulty'],
  [{ chipTempsC: [85] }, 0, 'faulty'],
  [{ chipTempsC: [96], chipLimitC: 110 }, 0, 'online'],
  [{ chipTempsC: [72], chipLimitC: 72 }, 0, 'faulty'],
  [{ tempsC: [85], chipTempsC: [96], chipLimitC: 110 }, 0, 'faulty'],
])('%j after %i ms of silence is %s', (reading, silentForMs, status) => {
  expect(statusOf({ ...healthy, ...reading }, silentForMs, 85)).toBe(status);
});

test('the counts add up to the fleet, and an offline machine adds to no figure', () => {
  const figure = fc.option(fc.integer({ min: 0, max: 500 }));
  const machine = fc.record({
    status: fc.constantFrom('online', 'offline', 'faulty'),
    mode: fc.constantFrom('running', 'hibernating'),
    latest: fc.record({ hashrateThs: figure, powerW: figure, tempsC: fc.array(fc.nat(99)) }),
  });
  fc.assert(
    fc.property(fc.array(machine), (fleet) => {
      const totals = totalsOf(fleet, 85);
      expect(totals.online + totals.offline + totals.faulty + totals.hibernating).toBe(
        fleet.length,
      );
      const reachable = fleet.filter(({ status }) => status !== 'offline');
      expect({ ...totals, offline: 0 }).toEqual(totalsOf(reachable, 85));
    }),
    { seed: 1 },
  );
});

test('a figure that no machine reports is null, not zero', () => {
  const latest = { ...healthy, tempsC: [], powerW: null };
  expect(totalsOf([{ status: 'online', mode: 'running', latest }], 85)).toMatchObject({
    hashrateThs: 100,
    avgTempC: null,
    powerW: null,
  });
});

test('power is measured, estimated while a rated machine hashes, or counted as lacking', () => {
  const machine = (reading, ratedPowerW = null, status = 'online') => ({
    status,
    ratedPowerW,
    latest: { ...healthy, mode: 'running', powerW: null, ...reading },
  });
  const fleet = [
    machine({ powerW: 3000 }, 9999),
    machine({}, 3250),
    machine({}),
    machine({ hashrateThs: 0 }, 3250),
    machine({ mode: 'hibernating', hashrateThs: 0 }, 3250),
    machine({}, 3250, 'offline'),
  ];
  expect(totalsOf(fleet, 85)).toMatchObject({
    powerW: 3000,
    estimatedPowerW: 3250,
    unknownPowerCount: 2,
  });
});

test('a chip that is over its own limit counts, and not the cooler board beside it', () => {
  const latest = { ...healthy, chipTempsC: [74], chipLimitC: 72 };
  expect(totalsOf([{ status: 'faulty', mode: 'running', latest }], 85).avgTempC).toBe(74);
});
