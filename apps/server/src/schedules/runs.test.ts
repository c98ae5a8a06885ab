import { expect, test } from 'vitest';
import { runsAround } from './runs';

const next = (time: string, from: string) =>
  runsAround({ days: [0], time, timezone: 'America/New_York' }, new Date(from)).next;

test('a time that daylight saving skips runs at the first valid instant', () => {
  expect(next('02:30', '2027-03-13T00:00Z')).toEqual(new Date('2027-03-14T07:00Z'));
  expect(next('02:00', '2027-03-13T00:00Z')).toEqual(new Date('2027-03-14T07:00Z'));
  expect(next('02:30', '2027-03-14T07:00Z')).toEqual(new Date('2027-03-21T06:30Z'));
});

test('a time that occurs twice runs once', () => {
  expect(next('01:30', '2027-11-06T00:00Z')).toEqual(new Date('2027-11-07T05:30Z'));
  expect(next('01:30', '2027-11-07T05:30Z')).toEqual(new Date('2027-11-14T06:30Z'));
});
