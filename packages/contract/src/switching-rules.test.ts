import { expect, test } from 'vitest';
import { parsePoolUrl } from './pools';
import { refusalOf } from './refusal';
import { scheduleConflictOf } from './schedule-conflicts';
import type { Schedule, ScheduleAction } from './schedules';

const now = new Date('2027-01-06');

function rule(action: ScheduleAction, day: number, time: string, timezone = 'UTC'): Schedule {
  return { id: 'rule', machineId: 'machine', action, days: [day], time, timezone, enabled: true };
}

test.each([
  [rule('powerOff', 1, '22:00'), rule('hibernate', 1, '22:00'), 'same_time'],
  [rule('powerOff', 1, '22:00'), rule('hibernate', 2, '22:00'), undefined],
  [rule('powerOff', 6, '23:58'), rule('powerOn', 0, '00:01'), 'too_soon'],
  [rule('powerOff', 6, '23:58'), rule('powerOn', 0, '00:03'), undefined],
  [rule('powerOff', 6, '23:58'), rule('wake', 6, '23:59'), 'too_soon'],
  [rule('powerOn', 6, '23:58'), rule('powerOff', 0, '00:01'), undefined],
  [rule('wake', 6, '22:00', 'America/Sao_Paulo'), rule('hibernate', 0, '01:00'), 'same_time'],
  [rule('wake', 1, '08:00', 'America/New_York'), rule('hibernate', 1, '12:00'), 'same_time'],
  [rule('wake', 1, '08:00', 'America/New_York'), rule('hibernate', 1, '13:00'), 'same_time'],
])('conflict case %#', (one, other, reason) => {
  expect(scheduleConflictOf(one, [other], now)?.reason).toBe(reason);
  expect(scheduleConflictOf(other, [one], now)?.reason).toBe(reason);
  expect(scheduleConflictOf({ ...one, enabled: false }, [other], now)).toBeNull();
});

test('a pool URL needs a stratum scheme and a port from 1 to 65535', () => {
  expect(parsePoolUrl('stratum+ssl://pool:65535')).toMatchObject({ encrypted: true, port: 65535 });
  for (const url of ['http://pool:80', 'stratum+tcp://pool:0', 'stratum+tcp://pool:65536']) {
    expect(parsePoolUrl(url)).toBeNull();
  }
});

test('a hibernating machine refuses only what would wake it', () => {
  const machine: Parameters<typeof refusalOf>[0] = {
    capabilities: ['restart', 'setPools'],
    whileHibernating: ['setPools'],
    poolSlots: 2,
    mode: 'hibernating',
  };
  expect(refusalOf(machine, 'restart')).toBe('machine_hibernating');
  expect(refusalOf(machine, 'setPools', 2)).toBeNull();
  expect(refusalOf(machine, 'setPools', 3)).toBe('too_many_pools');
  expect(refusalOf(machine, 'locate')).toBe('unsupported');
});
