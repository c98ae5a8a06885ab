import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { families, simulated, writeContext } from './testing/miners';

const ascii = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));
const troublesome = ['x, d=65536', 'Pw!(1)~', 'a%2Cb', 'a%25b', 'null', 'senha-çã', '矿机', '⛏️🙂'];
const text = fc
  .string({
    unit: fc.oneof(
      { arbitrary: fc.constantFrom(...ascii), weight: 8 },
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    ),
    minLength: 1,
  })
  .filter((drawn) => drawn === drawn.trim());
const punctuation = ascii.filter((character) => /\W/.test(character)).map((mark) => `a${mark}b`);
const examples = [...troublesome, ...punctuation].map((field) => [field, field]);
const runs = { seed: 4028, examples, numRuns: examples.length + 25 };
const url = 'stratum+tcp://new.example.com:4444';

/** Whether it was written. The only refusal allowed is one that wrote nothing. */
async function isWritten(machine, write) {
  machine.writes.length = 0;
  const refusal = await write().then(
    () => undefined,
    (error) => error.message,
  );
  if (refusal) expect([refusal, machine.writes]).toEqual(['pool_field_rejected', []]);
  return !refusal;
}

describe.each(families)('a simulated %s', (family) => {
  it('stores any worker and password exactly, or refuses them before writing', async () => {
    const { machine, miner } = await simulated({ family, state: { lowPower: true }, rebootMs: 0 });
    const { settings } = structuredClone(machine.state);
    const { write, needsReboot } = miner.controls.pools!;
    let stored = 0;
    const property = fc.asyncProperty(text, text, async (worker, password) => {
      const pool = { url, worker, password };
      if (!(await isWritten(machine, () => write([pool], writeContext())))) return;
      if (needsReboot) machine.powerCycle();
      const { pools, ...state } = machine.state;
      expect(pools).toEqual(Array(pools.length || 1).fill(pool));
      expect([state.settings, state.lowPower, state.mode]).toEqual([settings, true, 'running']);
      stored += 1;
    });
    await fc.assert(property, runs);
    expect(stored).toBeGreaterThan(runs.numRuns / 2);
  });

  // The Q switches five seconds late, and the Nano has no sleep.
  it.runIf(!/^avalon-(q|nano)/.test(family))(
    'changes nothing but its mode in a sleep and a wake',
    async () => {
      const { machine, miner } = await simulated({
        family,
        state: { lowPower: true },
        rebootMs: 0,
      });
      const { settings } = structuredClone(machine.state);
      const context = writeContext();
      const property = fc.asyncProperty(text, text, async (worker, password) => {
        const pools = [{ url, worker, password }];
        machine.state.pools = structuredClone(pools);
        for (const mode of ['hibernating', 'running'] as const) {
          if (!(await isWritten(machine, () => miner.controls.mode!.write(mode, context)))) return;
          expect(machine.state).toMatchObject({ mode, pools, settings, lowPower: true });
        }
      });
      await fc.assert(property, runs);
    },
  );
});
