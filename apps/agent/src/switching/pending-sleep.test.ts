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

describe('Run on an Avalon', () => {
  test('wakes one that sleeps with no note of it', async () => {
    const rig = await switchingRig({ family: 'avalon-a', state: { mode: 'hibernating' } });
    expect(await rig.command('setMode', run)).toBe('done');
    expect([rig.machine.state.mode, rig.writes()]).toEqual(['running', ['reboot']]);
  });

  test('is not done when it boots and is then idle again', async () => {
    const rig = await switchingRig({ family: 'avalon-a', state: { notStarted: true } });
    const id = await rig.begin('setMode', run);
    rig.machine.faults.booting = true;
    await rig.clock.advance(5000);
    rig.machine.faults.booting = false;
    rig.machine.state.notStarted = true;
    expect([await rig.outcomeOf(id), rig.writes()]).toEqual(['not_applied', ['reboot']]);
  });

  test('waits for one that is booting, and does not reboot it', async () => {
    const rig = await switchingRig({ family: 'avalon-a', faults: { booting: true } });
    const id = await rig.begin('setMode', run);
    await rig.clock.advance(5000);
    expect(rig.resultsOf(id)).toEqual([]);
    rig.machine.faults.booting = false;
    expect([await rig.outcomeOf(id), rig.writes()]).toEqual(['done', []]);
  });
});
