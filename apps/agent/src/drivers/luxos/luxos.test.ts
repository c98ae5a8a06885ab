import { expect, it } from 'vitest';
import { simulated, writeContext } from '../testing/miners';
import { cgminerClient } from '../transport/cgminer';

const pools = ['a', 'b', 'c'].map((host) => ({
  url: `stratum+tcp://${host}.example.com:3333`,
  worker: 'owner.rig',
  password: '',
}));

it("waits for another client's session, and never takes it", async () => {
  const { machine, miner, address } = await simulated({ family: 'luxos' });
  const other = cgminerClient(address);
  const [{ SessionID }] = (await other({ command: 'logon' })).SESSION;
  const startBy = AbortSignal.timeout(100);
  await expect(
    miner.controls.mode!.write('hibernating', writeContext({ startBy })),
  ).rejects.toThrow('timeout');
  expect(machine.writes).toEqual([]);

  const writing = miner.controls.mode!.write('hibernating', writeContext());
  expect(await other({ command: 'logoff', parameter: SessionID })).toMatchObject({
    STATUS: [{ STATUS: 'S' }],
  });
  expect([await writing, machine.state.mode]).toEqual(['accepted', 'hibernating']);
});

it('shares the one session between its own writes, and gives it back', async () => {
  const { machine, miner, address } = await simulated({ family: 'luxos' });
  const { mode, light } = miner.controls;
  await Promise.all([
    mode!.write('hibernating', writeContext()),
    light!.write(true, writeContext()),
  ]);
  expect(machine.state).toMatchObject({ mode: 'hibernating', light: true });
  expect(await cgminerClient(address)({ command: 'logon' })).toHaveProperty('SESSION');
});

it.each([false, true])(
  'always has a pool while they are replaced, with lost replies: %s',
  async (silentWrites) => {
    const { machine, miner } = await simulated({ family: 'luxos', faults: { silentWrites } });
    const lists = [machine.state.pools];
    Object.defineProperty(machine.state, 'pools', {
      get: () => lists.at(-1),
      set: (list) => lists.push(list),
    });
    await miner.controls.pools!.write(pools, writeContext());
    expect(lists.map(({ length }) => length)).toEqual([2, 3, 4, 5, 4, 3]);
    expect(machine.state.pools).toEqual(pools);
  },
);

it('removes no pool when the new ones were not added', async () => {
  const { machine, miner } = await simulated({ family: 'luxos', faults: { ignoresWrites: true } });
  expect(await miner.controls.pools!.write(pools, writeContext())).toBe('silent');
  expect(machine.writes).toHaveLength(1);
});

it('refuses new pools while it splits its hashrate between groups', async () => {
  const state = { settings: { groupPerPool: true } };
  const { machine, miner } = await simulated({ family: 'luxos', state });
  await expect(miner.controls.pools!.write(pools, writeContext())).rejects.toThrow('refused');
  expect(machine.writes).toEqual([]);
});
