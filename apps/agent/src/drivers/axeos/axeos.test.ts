import { expect, it } from 'vitest';
import { recognise } from '../recognise';
import { answering, simulated, writeContext } from '../testing/miners';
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

it.each([
  ['v1.0.35', []],
  ['v1.0.36', ['mode', 'restart']],
])(
  'offers on a NerdQAxe %s that wants one-time codes only %j, and says why',
  async (version, controls) => {
    const info = {
      ASICModel: 'BM1370',
      deviceModel: 'NerdQAxe++',
      version,
      shutdown: false,
      otp: true,
    };
    const miner = await recognise(await answering({ 'GET /api/system/info': info }));
    expect([Object.keys(miner.controls).sort(), miner.limitation]).toEqual([
      controls,
      'one_time_codes',
    ]);
  },
);

it('knows a Q1370 for a NerdQAxe', async () => {
  const info = { ASICModel: 'BM1370', deviceModel: 'Q1370' };
  const miner = await recognise(await answering({ 'GET /api/system/info': info }));
  expect([miner.firmware, (await miner.identify()).model]).toEqual(['nerdqaxe', 'Q1370']);
});

it.each([
  [70, 67],
  [80, 77],
  [0, 67],
])('gives a NerdQAxe that cuts its power at %d C the limit %d', async (overheat_temp, limit) => {
  const { miner } = await simulated({ family: 'nerdqaxe', state: { settings: { overheat_temp } } });
  expect((await miner.read()).chipLimitC).toBe(limit);
});

it.each([
  [
    'bitaxe',
    { useFallbackStratum: 1, stratumProtocol: 'SV2', fallbackStratumProtocol: 'SV2' },
    'SV1',
  ],
  ['nerdqaxe', { stratumProtocol: 1, fallbackStratumProtocol: 1 }, 0],
] as const)(
  'mines to the first new pool over Stratum V1 on a %s set to %j',
  async (family, settings, v1) => {
    const { machine, miner } = await simulated({ family, state: { settings } });
    await miner.controls.pools!.write(
      [encrypted, { ...encrypted, worker: 'backup' }],
      writeContext(),
    );
    expect((await miner.read()).pool?.worker).toBe('owner');
    expect(machine.state.settings).toMatchObject({
      stratumProtocol: v1,
      fallbackStratumProtocol: v1,
    });
  },
);

it('keeps the other settings of a v2.15 pool, and the saved pools that are not in use', () => {
  const pools = [0, 1, 2, 3].map((id) => ({ id, stratumSuggestedDifficulty: 1000 + id }));
  const info = { pools, primaryPoolIndex: 3, secondaryPoolIndex: 1 };
  expect(poolsPatch([encrypted], info).pools).toMatchObject([pools[3], pools[1]]);
  expect(() => poolsPatch([{ ...encrypted, password: '*****' }], info)).toThrow(
    'pool_field_rejected',
  );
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
