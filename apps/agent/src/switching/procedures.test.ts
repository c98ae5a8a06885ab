import { describe, expect, test } from 'vitest';
import { abilitiesOf } from './abilities';
import { families } from '../drivers/testing/miners';
import { eventually, ownHost } from '../testing/fixtures';
import { switchingRig } from '../testing/switching-rig';

const hibernate = { mode: 'hibernating' };
const run = { mode: 'running' };
const pool = (name) => ({
  url: `stratum+tcp://${name}.example.com:3333`,
  worker: 'new.rig',
  password: 'x',
});

test.each(families)('%s does all that it declares, and refuses the rest', async (family) => {
  const rig = await switchingRig({ family });
  const { capabilities } = abilitiesOf(rig.driver.controls);
  const steps = [
    ['restart', {}, (state) => Date.now() - state.bootedAt < 3_600_000],
    ['locate', { on: true }, (state) => state.light],
    ['locate', { on: false }, (state) => !state.light],
    [
      'setPools',
      { pools: [pool('a')] },
      (state) => state.pools.every(({ url }) => !url || url === pool('a').url),
    ],
    ['setMode', hibernate, (state) => state.mode === 'hibernating'],
    ['setMode', run, (state) => state.mode === 'running'],
  ];
  for (const [type, payload, holds] of steps) {
    rig.machine.state.bootedAt = Date.now() - 7_200_000;
    const isDeclared = capabilities.includes(type);
    const id = await rig.begin(type, payload);
    // An Avalon Q switches some seconds later, by its own clock.
    if (isDeclared && type === 'setMode')
      await eventually(() => expect(holds(rig.machine.state)).toBe(true));
    expect([type, await rig.outcomeOf(id)]).toEqual([type, isDeclared ? 'done' : 'unsupported']);
    if (isDeclared) expect(holds(rig.machine.state), type).toBe(true);
  }
});

describe('firmware that answers OK and does nothing', () => {
  test.each([
    ['setMode', hibernate, ['sleep', 'sleep', 'sleep']],
    ['locate', { on: true }, ['light', 'light', 'light']],
    ['setPools', { pools: [pool('a')] }, ['pools', 'pools', 'pools']],
    ['restart', {}, ['reboot']],
  ])('never gets %s called done', async (type, payload, writes) => {
    const rig = await switchingRig({ family: 'antminer', faults: { ignoresWrites: true } });
    const id = await rig.begin(type, payload);
    // Its uptime has to move, as it would in real time.
    rig.machine.state.bootedAt -= 5000;
    expect(await rig.outcomeOf(id)).toBe('not_applied');
    expect(rig.writes()).toEqual(writes);
  });

  test('is not rebooted again to wake it', async () => {
    const state = { mode: 'hibernating' } as const;
    const rig = await switchingRig({ family: 'nerdqaxe', state, faults: { ignoresWrites: true } });
    expect(await rig.command('setMode', run)).toBe('not_applied');
    expect(rig.writes()).toHaveLength(1);
  });
});

describe('firmware that acts and never answers', () => {
  test.each([
    ['antminer', 'restart', {}, 'done', ['reboot']],
    ['antminer', 'setMode', hibernate, 'done', ['sleep']],
    ['bitaxe', 'setPools', { pools: [pool('a')] }, 'done', ['pools', 'reboot']],
    ['bitaxe', 'locate', { on: true }, 'unconfirmed', ['light']],
  ])('%s gets %s once', async (family, type, payload, outcome, writes) => {
    const rig = await switchingRig({ family, faults: { silentWrites: true } });
    expect(await rig.command(type, payload)).toBe(outcome);
    await rig.clock.advance(120_000);
    expect(rig.writes()).toEqual(writes);
  });
});

test.each(['vnish', 'whatsminer-v2', 'whatsminer-v3', 'avalon-a'])(
  '%s that is slow to start with its new pools is waited for, and not disturbed again',
  async (family) => {
    const rig = await switchingRig({ family });
    const id = await rig.begin('setPools', { pools: [pool('a')] });
    const writes = rig.writes();
    rig.machine.faults.booting = true;
    await rig.clock.advance(140_000);
    rig.machine.faults.booting = false;
    expect([await rig.outcomeOf(id), rig.writes()]).toEqual(['done', writes]);
  },
);

test('a machine that could not be woken is not put to sleep', async () => {
  const rig = await switchingRig({ family: 'avalon-nano' });
  expect(await rig.command('setMode', hibernate)).toBe('unsupported');
  expect(rig.writes()).toEqual([]);
});

test('waking keeps a low-power profile and the pools, also across a restart of the agent', async () => {
  const rig = await switchingRig({ family: 'antminer', state: { lowPower: true } });
  const pools = structuredClone(rig.machine.state.pools);
  await rig.command('setMode', hibernate);
  rig.crashAndRestart();
  expect(await rig.command('setMode', run)).toBe('done');
  expect(rig.machine.state).toMatchObject({ mode: 'running', lowPower: true, pools });
});

test('a running machine is not rebooted to wake it', async () => {
  const rig = await switchingRig({ family: 'avalon-a' });
  expect(await rig.command('setMode', run)).toBe('done');
  expect(rig.writes()).toEqual([]);
});

test('a configuration read while booting is not written back', async () => {
  const rig = await switchingRig({ family: 'antminer' });
  rig.machine.faults.booting = true;
  expect(await rig.command('setMode', hibernate)).toBe('not_ready');
  expect(rig.writes()).toEqual([]);
});

describe('when another miner has taken the address', () => {
  const other = { serial: 'ANOTHERMINER0001', mac: '02:00:00:00:00:99' };

  test.each([
    ['setMode', hibernate],
    ['locate', { on: true }],
    ['restart', {}],
    ['setPools', { pools: [pool('a')] }],
  ])('%s writes nothing', async (type, payload) => {
    const rig = await switchingRig({ family: 'antminer' });
    Object.assign(rig.machine.state, other);
    expect(await rig.command(type, payload)).toBe('wrong_machine');
    expect(rig.writes()).toEqual([]);
  });

  test('its state confirms nothing and is not reported', async () => {
    const rig = await switchingRig({ family: 'antminer' });
    const id = await rig.begin('setMode', hibernate);
    Object.assign(rig.machine.state, other);
    expect(await rig.outcomeOf(id)).toBe('unconfirmed');
    expect(rig.sent.map(({ type }) => type)).toEqual(['ack', 'result']);
    expect(rig.writes()).toEqual(['sleep']);
  });
});

test.each([
  ['restart', {}, 'machine_hibernating'],
  ['setPools', { pools: [pool('a')] }, 'machine_hibernating'],
  ['setPools', { pools: ['a', 'b', 'c'].map(pool) }, 'too_many_pools'],
])('a hibernating Bitaxe refuses %s', async (type, payload, error) => {
  const rig = await switchingRig({ family: 'bitaxe', state: { mode: 'hibernating' } });
  expect(await rig.command(type, payload)).toBe(error);
  expect(rig.writes()).toEqual([]);
});

test('a miner that is switched off is unreachable', async () => {
  const rig = await switchingRig({ family: 'antminer', host: ownHost() });
  await rig.machine.stop();
  expect(await rig.command('setMode', hibernate)).toBe('unreachable');
});
