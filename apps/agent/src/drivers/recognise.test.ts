import type { Replies } from '@rigdeck/simulator';
import { describe, expect, it } from 'vitest';
import { recognise } from './recognise';
import { answering, simulated, writeContext } from './testing/miners';
import { handWritten } from './testing/replies';

const cases: [string, Replies][] = Object.entries(handWritten);

describe.each(cases)('%s', (name, replies) => {
  const [firmware] = name.split(' ');

  it('is recognised from its address, and read', async () => {
    const miner = await recognise(await answering(replies));
    expect(miner.firmware).toBe(firmware);
    expect(await miner.read()).toMatchObject({
      hashrateThs: 95,
      mode: 'running',
      errorCodes: [],
      pool: { url: 'stratum+tcp://pool.example.com:3333', worker: 'owner.rig' },
      pools: [{ worker: 'owner.rig' }],
    });
  });

  it('stops being read once any other firmware answers there', async () => {
    const served = { ...replies };
    const miner = await recognise(await answering(served));
    for (const [other, theirs] of cases.filter(([other]) => !other.startsWith(firmware!))) {
      for (const key of Object.keys(served)) delete served[key];
      Object.assign(served, theirs);
      await expect(miner.read(), other).rejects.toThrow(/unknown_firmware|unreachable/);
    }
  });
});

it('does not know a web server that is no miner', async () => {
  const served = await answering({ 'GET /api/system/info': '<html>Printer</html>' });
  await expect(recognise(served)).rejects.toThrow('unknown_firmware');
});

it('calls a miner unreachable while it reboots', async () => {
  const { miner, address } = await simulated({ family: 'antminer', rebootMs: 600_000 });
  await miner.controls.restart!.write(writeContext());
  await expect(recognise(address)).rejects.toThrow('unreachable');
});

it('names the password when only a locked Antminer page answers', async () => {
  const { address } = await simulated({ family: 'antminer' }, { password: 'wrong' });
  const ports = { ...address.ports, cgminer: address.ports.whatsminer };
  await expect(recognise({ ...address, ports })).rejects.toThrow('wrong_password');
});

it('counts a Braiins fault only while it is recent', async () => {
  const errors = [{ timestamp: new Date().toJSON(), error_codes: [{ code: 'E0016' }] }];
  const replies = { ...handWritten['braiins by REST'], 'GET /api/v1/miner/errors': { errors } };
  const miner = await recognise(await answering(replies));
  expect((await miner.read()).errorCodes).toEqual(['E0016']);
});
