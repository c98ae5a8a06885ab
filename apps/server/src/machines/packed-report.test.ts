import { expect, test } from 'vitest';
import { unpackReport } from './packed-report';

test('a row that release 0.1.0 stored reads as it did', () => {
  const row = '[95.5,100,[60,61],[4800],3250,3600,["110"],[70],95,"stratum+tcp://a:1","me.1",true]';
  const ownColumns = { serial: 'SERIAL01', ts: '2026-03-01T12:00:00.000Z', mode: 'running' };
  expect(unpackReport(row, ownColumns)).toEqual({
    ...ownColumns,
    hashrateThs: 95.5,
    expectedHashrateThs: 100,
    tempsC: [60, 61],
    fanRpm: [4800],
    powerW: 3250,
    uptimeS: 3600,
    errorCodes: ['110'],
    chipTempsC: [70],
    chipLimitC: 95,
    pool: { url: 'stratum+tcp://a:1', worker: 'me.1' },
    starting: true,
  });
});
