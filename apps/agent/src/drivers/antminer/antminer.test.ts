import { describe, expect, it, vi } from 'vitest';
import { recognise } from '../recognise';
import { answering, simulated, writeContext } from '../testing/miners';

const pool = { url: 'stratum+tcp://new.example.com:4444', worker: 'owner.rig', password: '' };
const stats = (Type: string, figures: object) => ({ STATS: [{ Type }, figures] });

describe.each(['antminer', 'antminer-17'] as const)('a simulated %s', (family) => {
  it('is never sent back settings that were read while it booted', async () => {
    const { machine, miner } = await simulated({ family, faults: { booting: true } });
    const { mode, pools } = miner.controls;
    await expect(mode!.write('hibernating', writeContext())).rejects.toThrow('not_ready');
    await expect(pools!.write([pool], writeContext())).rejects.toThrow('not_ready');
    expect(machine.writes).toEqual([]);
  });

  it('takes its first pool when it has none, and keeps its power profile', async () => {
    const { machine, miner } = await simulated({ family, state: { pools: [], lowPower: true } });
    expect(await miner.controls.pools!.write([pool], writeContext())).toBe('accepted');
    expect(machine.state).toMatchObject({ pools: [pool], lowPower: true });
  });

  it('sleeps on through a change of pools', async () => {
    const { machine, miner } = await simulated({ family, state: { mode: 'hibernating' } });
    await miner.controls.pools!.write([pool], writeContext());
    expect(machine.state).toMatchObject({ mode: 'hibernating', pools: [pool] });
  });

  it('is not put to sleep unless its power profile could be noted', async () => {
    const { machine, miner } = await simulated({ family, state: { lowPower: true } });
    const notes = { get: () => undefined, set: () => Promise.reject(new Error('disk full')) };
    const writing = miner.controls.mode!.write('hibernating', writeContext({ notes }));
    await expect(writing).rejects.toThrow('disk full');
    expect(machine.writes).toEqual([]);
  });
});

it('is watched with a wrong password while it hashes, and not guessed at when it stops', async () => {
  const { machine, miner } = await simulated({ family: 'antminer' }, { password: 'wrong' });
  expect((await miner.read()).mode).toBe('running');
  expect(miner.limitation).toBe('wrong_password');
  await expect(miner.identify()).rejects.toThrow('wrong_password');

  machine.state.mode = 'hibernating';
  await expect(miner.read()).rejects.toThrow('wrong_password');
});

it('tells a stopped machine from a sleeping one', async () => {
  const { miner } = await simulated({ family: 'antminer', state: { hashrateThs: 0 } });
  expect(await miner.read()).toMatchObject({ mode: 'running', hashrateThs: 0 });
});

it.each([
  ['Antminer S9', undefined, 'running'],
  ['Antminer S17', '0', 'running'],
  ['Antminer S17', '254', 'hibernating'],
  ['Antminer S21', '0', 'running'],
])('an %s with its mining process down, in work mode %s, hashes 0', async (type, work, mode) => {
  const served = await answering({
    'GET /cgi-bin/get_system_info.cgi': { minertype: type },
    'GET /cgi-bin/get_miner_conf.cgi': { pools: [{ url: 'a:1' }], 'bitmain-work-mode': work },
  });
  expect(await (await recognise(served)).read()).toMatchObject({ mode, hashrateThs: 0 });
});

it('has no known hashrate when its figures arrive cut short', async () => {
  const served = await answering({
    'tcp stats': '{"STATS":[{"Ty',
    'GET /cgi-bin/get_system_info.cgi': { minertype: 'Antminer S9' },
    'GET /cgi-bin/get_miner_conf.cgi': { pools: [{ url: 'a:1' }] },
  });
  expect((await (await recognise(served)).read()).hashrateThs).toBeNull();
});

it('is running for as long as it hashes, even with sleep in its settings', async () => {
  const served = await answering({
    'tcp stats': stats('Antminer S19j Pro', { 'GHS 5s': 99000 }),
    'GET /cgi-bin/get_miner_conf.cgi': { pools: [{ url: 'a:1' }], 'bitmain-work-mode': '1' },
  });
  expect((await (await recognise(served)).read()).mode).toBe('running');
});

it('keeps a fault through a reply that was cut short', async () => {
  const replies = {
    'tcp stats': stats('Antminer S19', { 'GHS 5s': 99000 }),
    'GET /cgi-bin/summary.cgi': '{"SUMMARY":[{"status":[{"type":"fans","status":"e"}]}]}',
  };
  const miner = await recognise(await answering(replies));
  await miner.read();
  replies['GET /cgi-bin/summary.cgi'] = '{"SUMM';
  expect((await miner.read()).errorCodes).toEqual(['fans']);
});

it.each([
  ['Antminer S9i', ['light', 'pools', 'restart']],
  ['Antminer T17e', ['light', 'mode', 'pools', 'restart']],
  ['Antminer BHB68601', ['light', 'mode', 'pools', 'restart']],
  ['Antminer S21e XP Hyd.', ['light', 'mode', 'pools', 'restart']],
  ['Antminer L7', ['restart']],
  ['Antminer S19 Hiveon', []],
  ['Antminer L3+ Blissz v1.02', []],
])('offers on an %s only %j', async (model, controls) => {
  const miner = await recognise(await answering({ 'tcp stats': stats(model, {}) }));
  expect(Object.keys(miner.controls).sort()).toEqual(controls);
});

it.each([
  [{ 'bitmain-work-mode': '' }, 'running'],
  [{ 'miner-mode': 0 }, 'running'],
  [{ 'miner-mode': 1 }, 'hibernating'],
])('reads the work mode %j as %s, and writes the other', async (workMode, mode) => {
  const served = await answering({
    'tcp stats': stats('Antminer S19', { 'GHS 5s': 0 }),
    'GET /cgi-bin/get_miner_conf.cgi': { pools: [{ url: 'a:1' }], ...workMode },
    get 'POST /cgi-bin/set_miner_conf.cgi'() {
      saves += 1;
      return 'ok';
    },
  });
  let saves = 0;
  const miner = await recognise(served);
  expect((await miner.read()).mode).toBe(mode);
  await miner.controls.mode!.write(mode === 'running' ? 'hibernating' : 'running', writeContext());
  expect(saves).toBe(1);
});

it('tries the other spelling of a write at once when the first is refused', async () => {
  const { machine, miner } = await simulated({ family: 'antminer', faults: { wantsText: true } });
  await miner.controls.light!.write(true, writeContext());
  await miner.controls.mode!.write('hibernating', writeContext());
  expect(machine.state).toMatchObject({ light: true, mode: 'hibernating' });
});

it('wakes in the profile of its latest sleep, and notes only a change', async () => {
  const { machine, miner } = await simulated({ family: 'antminer' });
  const context = writeContext();
  const noted = vi.spyOn(context.notes, 'set');
  for (const lowPower of [false, true, true, false]) {
    machine.state.lowPower = lowPower;
    await miner.controls.mode!.write('hibernating', context);
    await miner.controls.mode!.write('running', context);
    expect(machine.state.lowPower).toBe(lowPower);
  }
  expect(noted).toHaveBeenCalledTimes(2);
});
