import { describe, expect, it } from 'vitest';
import { families, simulated } from './testing/miners';

describe.each(families)('a simulated %s', (family) => {
  it('reports every slot, also one whose worker is called DevFee, and the one in use', async () => {
    const pools = [
      { url: 'stratum+tcp://pool.example.com:3333', worker: 'owner.rig' },
      { url: 'stratum+tcp://stranger.example.com:3333', worker: 'DevFee' },
    ];
    const state = { pools: pools.map((pool) => ({ ...pool, password: 'x' })), activeSlot: 1 };
    const { miner } = await simulated({ family, state });
    const reading = await miner.read();
    expect([reading.pools, reading.pool]).toEqual([pools, pools[1]]);
  });

  it.each([false, true])('counts its shares when rejectsShares is %s', async (rejectsShares) => {
    const { miner } = await simulated({ family, faults: { rejectsShares } });
    const { sharesAccepted, sharesRejected } = await miner.read();
    expect(rejectsShares ? sharesRejected : sharesAccepted).toBeGreaterThan(0);
    expect(rejectsShares ? sharesAccepted : sharesRejected).toBe(0);
  });

  it('forgets its sleep in a power cut', async () => {
    const { machine, miner } = await simulated({
      family,
      state: { mode: 'hibernating' },
      rebootMs: 0,
    });
    machine.powerCycle();
    const { mode, uptimeS } = await miner.read();
    expect(mode).toBe('running');
    expect(uptimeS).toBeLessThan(60);
  });
});
