import { DAY, SECOND } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { switchingRig } from '../testing/switching-rig';

async function lit(family = 'antminer') {
  const rig = await switchingRig({ family, rebootMs: 0 });
  expect(await rig.command('locate', { on: true })).toBe('done');
  const advanceTo = (seconds) => rig.clock.advance(seconds * SECOND - rig.clock.monotonicMs());
  return { rig, advanceTo, state: rig.machine.state };
}

test.each([
  ['with no word from the server', () => {}],
  ['across a restart', (rig) => rig.crashAndRestart()],
  ['when the wall clock jumps', (rig) => (rig.clock.wallOffsetMs += DAY)],
])('the light goes off after 300 s %s', async (_, interfere) => {
  const { rig, advanceTo, state } = await lit();
  await advanceTo(100);
  interfere(rig);
  await advanceTo(299);
  expect(state.light).toBe(true);
  await advanceTo(900);
  expect(state.light).toBe(false);
  expect(rig.writes()).toEqual(['light', 'light']);
});

test('a wall clock set back during a restart keeps it on for 300 s at most', async () => {
  const { rig, advanceTo, state } = await lit();
  rig.clock.wallOffsetMs -= DAY;
  rig.crashAndRestart();
  await advanceTo(302);
  expect(state.light).toBe(false);
});

test('a second locate counts from its own start, and an early off ends the count', async () => {
  const { rig, advanceTo, state } = await lit();
  await advanceTo(200);
  await rig.command('locate', { on: true });
  await advanceTo(400);
  expect(state.light).toBe(true);
  await rig.command('locate', { on: false });
  await advanceTo(900);
  expect(rig.writes()).toHaveLength(3);
});

test('it is tried again when the machine cannot be told at 300 s', async () => {
  const { advanceTo, state } = await lit();
  const { serial } = state;
  state.serial = 'ANOTHERMINER0001';
  await advanceTo(400);
  expect(state.light).toBe(true);
  state.serial = serial;
  await advanceTo(420);
  expect(state.light).toBe(false);
});

test('off does not wait for an on that is still being read back', async () => {
  const rig = await switchingRig({ family: 'antminer', faults: { ignoresWrites: true } });
  const on = await rig.begin('locate', { on: true });
  expect(await rig.command('locate', { on: false })).toBe('done');
  expect(rig.resultsOf(on)).toEqual(['unconfirmed']);
  expect(rig.writes()).toHaveLength(2);
});

test("a restart ends a Bitaxe's greeting for good, as it ends the app's countdown", async () => {
  const { rig, state } = await lit('bitaxe');
  expect(await rig.command('restart')).toBe('done');
  await rig.clock.advance(60 * SECOND);
  expect(state.light).toBe(false);
});

test('a restart that is refused leaves the light on', async () => {
  const { rig, state } = await lit();
  state.mode = 'hibernating';
  expect(await rig.command('restart')).toBe('machine_hibernating');
  await rig.clock.advance(60 * SECOND);
  expect(state.light).toBe(true);
});

test('a light that is switched on during a restart stays on', async () => {
  const { rig, state } = await lit();
  const restart = await rig.begin('restart');
  await rig.begin('locate', { on: true });
  expect(await rig.outcomeOf(restart)).toBe('done');
  await rig.clock.advance(60 * SECOND);
  expect(state.light).toBe(true);
});

test("a Bitaxe's greeting is renewed after each lapse, and ended at 300 s", async () => {
  const { rig, advanceTo, state } = await lit('bitaxe');
  for (let renewal = 1; renewal <= 9; renewal += 1) {
    await advanceTo(renewal * 31 - 1);
    state.light = false;
    await advanceTo(renewal * 31);
    expect(state.light).toBe(true);
  }
  await advanceTo(300);
  expect(state.light).toBe(false);
  await advanceTo(900);
  expect(rig.writes()).toHaveLength(11);
});
