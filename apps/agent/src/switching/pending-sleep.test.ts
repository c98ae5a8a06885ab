import { describe, expect, test } from 'vitest';
import { switchingRig } from '../testing/switching-rig';

const run = { mode: 'running' };

describe.each(['antminer', 'antminer-17'] as const)(
  '%s that accepts sleep and hashes on',
  (family) => {
    async function drowsyRig() {
      const state = { lowPower: true };
      const rig = await switchingRig({ family, state, faults: { hashesAsleep: true } });
      expect(await rig.command('setMode', { mode: 'hibernating' })).toBe('not_applied');
      return rig;
    }

    test('has the sleep undone by one Run, and is not disturbed by the next', async () => {
      const rig = await drowsyRig();
      expect(await rig.command('setMode', run)).toBe('done');
      expect(rig.machine.state).toMatchObject({ mode: 'running', lowPower: true });
      expect(await rig.command('setMode', run)).toBe('done');
      expect(rig.writes().filter((kind) => kind !== 'sleep')).toEqual(['wake']);
    });

    test('does not get a Run that it ignored called done', async () => {
      const rig = await drowsyRig();
      rig.machine.faults.ignoresWrites = true;
      expect(await rig.command('setMode', run)).toBe('not_applied');
    });
  },
);

test.each(['avalon-a', 'braiins'] as const)(
  'Run starts a %s that is idle after power-on',
  async (family) => {
    const rig = await switchingRig({ family, state: { notStarted: true } });
    expect(await rig.command('setMode', run)).toBe('done');
    expect(rig.machine.state.notStarted).toBe(false);
  },
);
