import { expect, test } from '@jest/globals';
import { aMiner } from '../testing/machines';
import { sortMachines } from './sorting';

const machines = [
  aMiner('asleep', { mode: 'hibernating', hashrateThs: 0, tempsC: [] }, { mode: 'hibernating' }),
  aMiner('bitaxe', { chipTempsC: [70], chipLimitC: 72, powerW: 1500 }),
  aMiner('faulty', { hashrateThs: 90, tempsC: [63] }, { status: 'faulty' }),
  aMiner('offline', { hashrateThs: 1, tempsC: [99] }, { status: 'offline' }),
  aMiner('rated', { powerW: null, chipTempsC: [90], chipLimitC: 110 }, { ratedPowerW: 9000 }),
  aMiner('slow', { hashrateThs: 66 }, { openAlerts: ['lowHashrate'] }),
];

test.each([
  ['attention', 'faulty offline slow bitaxe rated asleep'],
  ['hashrate', 'slow faulty bitaxe rated asleep offline'],
  ['temperature', 'bitaxe rated faulty slow asleep offline'],
  ['efficiency', 'rated slow faulty bitaxe asleep offline'],
  ['name', 'asleep bitaxe faulty offline rated slow'],
])('sorting by %s gives %s', (order, names) => {
  expect(sortMachines(machines, order, 85).map(({ name }) => name)).toEqual(names.split(' '));
});
