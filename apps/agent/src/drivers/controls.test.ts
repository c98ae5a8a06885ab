import type { PoolSlot } from '@rigdeck/contract';
import type { SimulatedFamily } from '@rigdeck/simulator';
import { describe, expect, it } from 'vitest';
import { ownHost } from '../testing/fixtures';
import type { Controls, WriteContext } from './driver';
import { recognise } from './recognise';
import { families, simulated, writeContext } from './testing/miners';

const patiently = { timeout: 30_000, interval: 50 };
const pool: PoolSlot = {
  url: 'stratum+tcp://new.example.com:4444',
  worker: "owner.rig7&x=ç'",
  password: 'd=512;%20',
};

const everything = ['light', 'mode', 'pools', 'restart'];
const lacking: Partial<Record<SimulatedFamily, string>> = {
  'avalon-q': 'light',
  'avalon-nano': 'mode',
  nerdqaxe: 'light',
};
const offers = (family: SimulatedFamily, control: string) => lacking[family] !== control;

function everyWrite({ mode, light, pools, restart }: Controls) {
  const writes: (((context: WriteContext) => Promise<string>) | undefined)[] = [
    light && ((context) => light.write(true, context)),
    pools && ((context) => pools.write([pool], context)),
    mode && ((context) => mode.write('hibernating', context)),
    restart && ((context) => restart.write(context)),
  ];
  return writes.filter((write) => write !== undefined);
}

describe.each(families)('a simulated %s', (family) => {
  it('is recognised, identified and read', async () => {
    const { machine, miner } = await simulated({ family, faults: { frozen: true } });
    const { state } = machine;
    const [identity, reading] = await Promise.all([miner.identify(), miner.read()]);

    expect(miner.firmware).toBe(family === 'antminer-17' ? 'antminer' : family);
    expect(Object.keys(miner.controls).sort()).toEqual(everything.filter((c) => offers(family, c)));
    expect(identity.serial).toBe(state.serial);
    expect(identity.mac?.replaceAll(':', '').toUpperCase()).toBe(state.mac.replaceAll(':', ''));
    expect(reading).toMatchObject({
      mode: 'running',
      hashrateThs: expect.closeTo(state.hashrateThs),
      expectedHashrateThs: expect.closeTo(state.expectedHashrateThs),
      powerW: state.powerW,
      errorCodes: [],
      pool: { url: state.pools[0]?.url, worker: state.pools[0]?.worker },
    });
    expect(reading.chipTempsC[0]).toBe(family === 'luxos' ? undefined : state.chipTempC);
    expect(machine.writes).toEqual([]);
  });

  it.runIf(offers(family, 'mode'))('sleeps, and wakes as it was', async () => {
    const { machine, miner, address } = await simulated({ family, state: { lowPower: true } });
    const { pools } = structuredClone(machine.state);
    const identity = await miner.identify();
    const context = writeContext();

    await miner.controls.mode!.write('hibernating', context);
    await miner.controls.mode!.write('hibernating', { ...context, attempt: 1 });
    await expect
      .poll(() => miner.read(context.notes), patiently)
      .toMatchObject({ mode: 'hibernating', hashrateThs: 0, errorCodes: [] });

    // As after a restart of the relay, which has only its notes left.
    const asleep = await recognise(address);
    expect(await asleep.identify()).toMatchObject({ serial: identity.serial, mac: identity.mac });
    await asleep.controls.mode!.write('running', context);
    await expect
      .poll(() => asleep.read(context.notes), patiently)
      .toMatchObject({ mode: 'running' });
    expect(machine.state).toMatchObject({ mode: 'running', lowPower: true, pools });
    expect(machine.writes.at(-1)?.kind).toBe(
      asleep.controls.mode!.wakesByReboot ? 'reboot' : 'wake',
    );
  });

  it.runIf(offers(family, 'light'))('turns its light on and off', async () => {
    const { machine, miner } = await simulated({ family });
    const light = miner.controls.light!;
    const context = writeContext();
    for (const on of [true, true, false, false]) {
      expect(await light.write(on, context)).toBe('accepted');
      expect(machine.state.light).toBe(on);
      if (light.read) expect(await light.read()).toBe(on);
    }
  });

  it('restarts once, and takes writes afterwards', async () => {
    const { machine, miner } = await simulated({ family });
    await miner.controls.restart!.write(writeContext());
    await expect.poll(async () => (await miner.read()).uptimeS, patiently).toBeLessThan(60);
    expect(machine.writes.map(({ kind }) => kind)).toEqual(['reboot']);
    expect(await miner.controls.pools!.write([pool], writeContext())).toBe('accepted');
  });

  it('takes a pool letter for letter, and keeps no earlier one', async () => {
    const { machine, miner } = await simulated({ family });
    const pools = miner.controls.pools!;
    expect(await pools.write([pool], writeContext())).toBe('accepted');
    if (pools.needsReboot) await miner.controls.restart!.write(writeContext());

    const distinct = (slots: object[]) => [...new Set(slots.map((slot) => JSON.stringify(slot)))];
    await expect
      .poll(async () => distinct(await pools.read()), patiently)
      .toEqual(distinct([{ url: pool.url, worker: pool.worker }]));
    expect(distinct(machine.state.pools)).toEqual(distinct([pool]));
  });

  it('refuses no pools, or more than it has slots for', async () => {
    const { machine, miner } = await simulated({ family });
    const { write, slots } = miner.controls.pools!;
    for (const wanted of [[], Array(slots + 1).fill(pool)]) {
      await expect(write(wanted, writeContext())).rejects.toThrow('pool_field_rejected');
    }
    expect(machine.writes).toEqual([]);
  });

  it('calls a write with no reply silent, and does not repeat it', async () => {
    const { machine, miner } = await simulated({ family, faults: { silentWrites: true } });
    for (const write of everyWrite(miner.controls)) {
      machine.writes.length = 0;
      const outcome = await write(writeContext());
      const perSlot = /^(avalon|luxos)/.test(family) && machine.writes[0]?.kind === 'pools';
      // LuxOS's pools are read back after each step.
      expect(outcome).toBe(perSlot && family === 'luxos' ? 'accepted' : 'silent');
      expect(machine.writes).toHaveLength(perSlot ? 3 : 1);
    }
  });

  it('shows the old state when it says OK and does nothing', async () => {
    const { machine, miner } = await simulated({ family, faults: { ignoresWrites: true } });
    const before = structuredClone(machine.state);
    for (const write of everyWrite(miner.controls)) await write(writeContext());
    expect(machine.state).toEqual(before);
    expect(await miner.read()).toMatchObject({ mode: 'running' });
  });

  it('writes nothing once it is too late to begin', async () => {
    const { machine, miner } = await simulated({ family });
    const startBy = AbortSignal.abort(new Error('too late'));
    for (const write of everyWrite(miner.controls)) {
      await expect(write(writeContext({ startBy }))).rejects.toBe(startBy.reason);
    }
    expect(machine.writes).toEqual([]);
  });

  it('fails for certain when nothing listens', async () => {
    const { machine, miner, address } = await simulated({ family, host: ownHost() });
    await machine.stop();
    for (const write of everyWrite(miner.controls)) {
      await expect(write(writeContext())).rejects.toThrow('unreachable');
    }
    await expect(miner.read()).rejects.toThrow('unreachable');
    await expect(recognise(address)).rejects.toThrow('unreachable');
  });

  it.runIf(!/axe|luxos/.test(family))('wants the password that its owner set', async () => {
    const state = { password: 'senha-çãø' };
    const { machine, miner, address } = await simulated({ family, state });
    const refused = miner.controls.pools!.write([pool], writeContext());
    await expect(refused).rejects.toThrow('wrong_password');
    expect(machine.writes).toEqual([]);

    const known = await recognise({ ...address, ...state });
    expect(await known.controls.pools!.write([pool], writeContext())).toBe('accepted');
  });
});

it.each([
  ['antminer', 'fans'],
  ['whatsminer-v2', '110'],
  ['whatsminer-v3', '264'],
  ['avalon-a', 'ECHU1:128'],
  ['avalon-q', 'PS:2048'],
  ['avalon-nano', 'in_fault'],
  ['bitaxe', 'overheat'],
  ['nerdqaxe', 'overheat'],
  ['luxos', 'NOPIC_PROTECTION'],
  ['braiins', 'E0016'],
  ['vnish', '1003'],
] as const)('reports the fault of a simulated %s', async (family, code) => {
  const { miner } = await simulated({ family, state: { errorCodes: [code] } });
  expect((await miner.read()).errorCodes).toEqual([code]);
});

it.each([
  ['avalon-a', { worker: 'a,0,stratum+tcp://other.example.com:1' }],
  ['avalon-nano', { password: 'x,d=512' }],
  ['avalon-q', { password: 'é'.repeat(65) }],
  ['antminer', { password: 'x, d=65536' }],
  ['luxos', { password: 'x,1' }],
  ['vnish', { url: 'stratum+ssl://new.example.com:443' }],
  ['antminer-17', { worker: 'a"b' }],
  ['bitaxe', { url: 'stratum+tcp://[::1]:3333' }],
] as const)('writes no slot when a %s cannot take %o', async (family, field) => {
  const { machine, miner } = await simulated({ family });
  const writing = miner.controls.pools!.write([pool, { ...pool, ...field }], writeContext());
  await expect(writing).rejects.toThrow('pool_field_rejected');
  expect(machine.writes).toEqual([]);
});
