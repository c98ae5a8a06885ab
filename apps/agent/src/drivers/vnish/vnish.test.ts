import { expect, it } from 'vitest';
import { recognise } from '../recognise';
import { answering, simulated, writeContext } from '../testing/miners';

it('does not try a wrong password at every poll, which would lock its owner out', async () => {
  const { address } = await simulated({ family: 'vnish' }, { password: 'wrong' });
  for (let poll = 0; poll < 5; poll++) {
    await expect((await recognise(address)).read()).rejects.toThrow('wrong_password');
  }
  const miner = await recognise({ ...address, password: 'admin' });
  expect((await miner.read()).mode).toBe('running');
});

it('never sends the toggle of its light a second time', async () => {
  const { machine, miner } = await simulated({ family: 'vnish', faults: { ignoresWrites: true } });
  for (const attempt of [0, 1, 2])
    await miner.controls.light!.write(true, writeContext({ attempt }));
  expect(machine.writes).toHaveLength(1);
});

it('uses the newer page for its light from 1.3.3', async () => {
  const served = await answering({
    'GET /api/v1/info': { fw_name: 'Vnish', fw_version: '1.3.4' },
    'GET /api/v1/status': { find_miner: false },
    'POST /api/v1/locate-miner': { is_enabled: true },
  });
  expect(await (await recognise(served)).controls.light!.write(true, writeContext())).toBe(
    'accepted',
  );
});

it('brings new pools into use when the reply to their save is lost', async () => {
  const { machine, miner } = await simulated({ family: 'vnish', faults: { silentWrites: true } });
  const pool = { url: 'stratum+tcp://new.example.com:4444', worker: 'owner', password: 'x' };
  await miner.controls.pools!.write([pool], writeContext());
  expect(machine.state.pools).toEqual([pool, pool, pool]);
});

it.each([
  ['auto', ['fan1:lost']],
  ['immersion', []],
])('with %s cooling, a lost fan gives the faults %j', async (name, faults) => {
  const cooling = { settings: { mode: { name } }, fans: [{ id: 0, rpm: 0, status: 'lost' }] };
  const served = await answering({
    'GET /api/v1/info': { fw_name: 'Vnish' },
    'GET /api/v1/summary': { miner: { miner_status: { miner_state: 'mining' }, cooling } },
  });
  expect((await (await recognise(served)).read()).errorCodes).toEqual(faults);
});
