import { expect, test } from '@jest/globals';
import { entriesOf } from './entries';
import { allTimeZones, searchTimeZones } from './time-zones';

const group = (action, time, days, machineIds = ['a', 'b']) => ({
  rule: { action, time, days, timezone: 'UTC', enabled: true },
  machineIds,
});
const rowsOf = (...groups) => entriesOf(groups).map(({ rule, wake }) => [rule.time, wake?.time]);

test('each sleep is paired with the first wake after it, also past the end of the week', () => {
  expect(
    rowsOf(
      group('wake', '06:00', [0]),
      group('hibernate', '22:00', [6]),
      group('wake', '14:00', [6]),
      group('hibernate', '12:00', [6]),
    ),
  ).toEqual([
    ['12:00', '14:00'],
    ['22:00', '06:00'],
  ]);
});

test.each([
  ['days', group('wake', '21:00', [1, 2])],
  ['machines', group('wake', '21:00', [1], ['a'])],
])('a wake with other %s keeps a row of its own', (_, wake) => {
  expect(rowsOf(group('hibernate', '18:00', [1]), wake)).toEqual([
    ['18:00', undefined],
    ['21:00', undefined],
  ]);
});

test.each([
  ['America/São_Paulo', 'America/Sao_Paulo'],
  ['rio de janeiro', 'America/Sao_Paulo'],
  ['brasil recife', 'America/Recife'],
  ['alemanha', 'Europe/Berlin'],
  ['utc', 'UTC'],
])('searching for %s finds %s first', (search, name) => {
  expect(searchTimeZones(allTimeZones('pt-BR'), search)[0].name).toBe(name);
});
