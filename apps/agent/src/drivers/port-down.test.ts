import { describe, expect, it } from 'vitest';
import { recognise } from './recognise';
import { simulated, writeContext } from './testing/miners';

describe.each(['antminer', 'antminer-17', 'braiins', 'vnish'] as const)(
  'a %s whose web server is down',
  (family) => {
    const faults = { downPort: 'http', frozen: true } as const;

    it('is watched, says what is down, and is recognised afresh once that is back', async () => {
      const { machine, miner, address } = await simulated({ family, faults });
      expect([miner.controls, miner.limitation]).toEqual([{}, 'web_server_down']);
      expect(await miner.identify()).toMatchObject({ serial: null, mac: null });
      expect(await miner.read()).toMatchObject({
        hashrateThs: machine.state.hashrateThs,
        pools: { length: 2 },
      });

      machine.faults.downPort = undefined;
      await expect(miner.read()).rejects.toThrow('unknown_firmware');
      expect((await recognise(address)).controls).toHaveProperty('mode');
    });

    it('gives no report while it does not hash, since it may be asleep or broken', async () => {
      const { miner } = await simulated({ family, faults, state: { hashrateThs: 0 } });
      await expect(miner.read()).rejects.toThrow('web_server_down');
    });
  },
);

it.each(['antminer', 'braiins', 'vnish', 'whatsminer-v3'] as const)(
  'a %s whose port 4028 is down is read and switched as ever',
  async (family) => {
    const { machine, miner } = await simulated({
      family,
      faults: { downPort: 'cgminer', frozen: true },
    });
    expect(await miner.read()).toMatchObject({
      hashrateThs: machine.state.hashrateThs,
      pools: { length: 2 },
    });
    expect(miner.controls).toHaveProperty('mode');
  },
);

it('offers no sleep through the older API of a WhatsMiner whose port 4433 is down', async () => {
  const faults = { downPort: 'whatsminer' } as const;
  const { machine, miner, address } = await simulated({ family: 'whatsminer-v3', faults });
  expect([miner.controls.mode, miner.limitation]).toEqual([undefined, 'api_port_down']);
  expect((await miner.read()).mode).toBe('running');

  machine.faults.downPort = undefined;
  await expect(miner.read()).rejects.toThrow('unknown_firmware');
  expect((await recognise(address)).firmware).toBe('whatsminer-v3');
});

it('still wakes a sleeping WhatsMiner whose port 4433 is down', async () => {
  const { machine, miner } = await simulated({
    family: 'whatsminer-v3',
    // API v2 signs in as another account than v3 does.
    state: { mode: 'hibernating', password: 'admin' },
    faults: { downPort: 'whatsminer' },
  });
  await miner.controls.mode!.write('running', writeContext());
  await expect(miner.controls.mode!.write('hibernating', writeContext())).rejects.toThrow(
    'refused',
  );
  expect([machine.state.mode, machine.writes.length]).toEqual(['running', 1]);
});

it.each([
  ['whatsminer-v3', 'whatsminer'],
  ['antminer', 'http'],
] as const)(
  'a %s that misses one answer on its %s port keeps its controls',
  async (family, port) => {
    const { machine, address } = await simulated({ family });
    // Port 4028 is asked first: three questions for a WhatsMiner, and two for an Antminer.
    let requests = family === 'antminer' ? 3 : 4;
    Object.defineProperty(machine.faults, 'downPort', {
      get: () => (requests-- > 0 ? port : undefined),
    });
    const miner = await recognise(address);
    expect([miner.firmware, miner.limitation]).toEqual([family, undefined]);
  },
);
