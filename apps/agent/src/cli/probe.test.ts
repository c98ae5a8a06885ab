import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { replayRecording } from '@rigdeck/simulator';
import { describe, expect, onTestFinished, test } from 'vitest';
import { spawnAgent } from '../testing/agent-process';

const captures = fileURLToPath(new URL('../../../../../shared/miners/captures', import.meta.url));

describe.skipIf(!existsSync(captures))('probe', () => {
  test.each(['antminer', 'axeos', 'whatsminer-v2'])('reads a recorded %s', async (family) => {
    const [name] = readdirSync(join(captures, family)).sort();
    const folder = join(captures, family, name);
    const expected = JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8'));
    const { host, ports, stop } = await replayRecording(folder);
    onTestFinished(stop);
    const portOptions = Object.entries(ports).map(([api, port]) => `--${api}-port=${port}`);
    const probe = spawnAgent(['probe', host, ...portOptions]);

    expect(await probe.exited).toBe(0);
    expect(JSON.parse(probe.output)).toMatchObject({
      model: expected.model,
      hashrateThs: expect.closeTo(expected.hashrateThs, 3),
      fanRpm: expected.fanRpm,
      uptimeS: expected.uptimeS,
    });
  });
});
