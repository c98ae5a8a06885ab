import { expect, it } from 'vitest';
import { recognise } from '../recognise';
import { answering } from '../testing/miners';
import { configuredPools, poolsPatch } from './pools';

const encrypted = { url: 'stratum+ssl://pool.example.com:443', worker: 'owner', password: 'x' };

it.each([
  [{ version: 'v2.4.5' }, ['pools', 'restart']],
  [{ version: 'v2.12.0' }, ['light', 'pools', 'restart']],
  [{ version: 'v2.14.1', miningPaused: false }, ['light', 'mode', 'pools', 'restart']],
])('offers for %j only %j', async (info, controls) => {
  const served = await answering({ 'GET /api/system/info': { ASICModel: 'BM1370', ...info } });
  expect(Object.keys((await recognise(served)).controls).sort()).toEqual(controls);
});

it('offers nothing on a NerdQAxe that wants one-time codes, and says why', async () => {
  const info = { ASICModel: 'BM1370', deviceModel: 'NerdQAxe++', shutdown: false, otp: true };
  const miner = await recognise(await answering({ 'GET /api/system/info': info }));
  expect([miner.controls, miner.limitation]).toEqual([{}, 'one_time_codes']);
});

it('does not send an encrypted pool to firmware that would use it in the clear', () => {
  expect(() => poolsPatch([encrypted], { stratumURL: '' })).toThrow('pool_field_rejected');
});

it('writes and reads the list of pools that came with v2.15', () => {
  const patch = poolsPatch([encrypted], { pools: [] });
  const slot = { stratumURL: 'pool.example.com', stratumPort: 443, stratumTLS: 1 };
  expect(patch).toMatchObject({
    pools: [0, 1].map((id) => ({ id, ...slot })),
    primaryPoolIndex: 0,
    secondaryPoolIndex: 1,
  });
  expect(configuredPools(patch)).toEqual(Array(2).fill({ url: encrypted.url, worker: 'owner' }));
});
