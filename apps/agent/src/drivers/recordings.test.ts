import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { reportSchema, statusOf } from '@rigdeck/contract';
import { replayRecording } from '@rigdeck/simulator';
import { describe, expect, it, onTestFinished } from 'vitest';
import { recognise } from './recognise';
import { lastingFaults } from './testing/miners';
import { recordings, recordingsFolder } from './testing/recordings';

const DEFAULT_MAX_TEMP_C = 85;

const firmwareByFolder: Record<string, RegExp> = {
  antminer: /^antminer$/,
  axeos: /^(bitaxe|nerdqaxe)$/,
  avalon: /^avalon-/,
};

function near(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(near);
  return typeof value === 'number' ? expect.closeTo(value, 3) : value;
}

describe.skipIf(recordings.length === 0)('recorded machines', () => {
  it.each(recordings)('reads %s', async (name) => {
    const expected = JSON.parse(
      readFileSync(join(recordingsFolder, name, 'expected.json'), 'utf8'),
    );
    const served = await replayRecording(join(recordingsFolder, name));
    onTestFinished(served.stop);

    const miner = await recognise(served);
    const reading = await miner.read();

    const family = dirname(name);
    expect(miner.firmware).toMatch(firmwareByFolder[family] ?? family);
    expect((await miner.identify()).model).toBe(expected.model);
    expect({ ...reading, activePoolUrl: reading.pool?.url ?? null }).toMatchObject({
      hashrateThs: near(expected.hashrateThs),
      expectedHashrateThs: near(expected.expectedHashrateThs),
      tempsC: near(expected.boardTempsC),
      chipTempsC: near(expected.chipTempsC),
      fanRpm: expected.fanRpm,
      powerW: near(expected.powerW),
      uptimeS: expected.uptimeS,
      // A report always has a mode, and only the firmware's word makes it hibernating.
      mode: expected.mode ?? 'running',
      activePoolUrl: expected.activePoolUrl,
      errorCodes: expected.errorCodes,
    });
    const report = reportSchema.parse({ ...reading, serial: 'RECORDED', ts: new Date().toJSON() });
    expect(statusOf(report, 0, DEFAULT_MAX_TEMP_C)).toBe(
      expected.errorCodes.length ? 'faulty' : 'online',
    );
    if (expected.errorCodes.length === 0) expect(lastingFaults(reading)).toEqual([]);
    if (reading.pool) expect(reading.pools).toContainEqual(reading.pool);
  });
});
