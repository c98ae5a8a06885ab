import { describe, expect, it } from 'vitest';
import { recognise } from '../recognise';
import { answering, simulated, writeContext } from '../testing/miners';
import { v2Token, v3Token } from './cipher';

it('seals a v2 command as the known vector has it', () => {
  const token = v2Token('admin', 'BQ5hoXV9', 'jbzkfQls', '5626');
  const sealed = token.seal({ cmd: 'power_on' });
  expect(sealed).toBe(
    'WVz5U209eNn5F0vAECDsXvdTMCkkTwM5rcSXxsJKt2ZilMuWHdwG4167X10OiWCL06NhUKKDCJpGZkZeScEoOg==',
  );
  expect(token.open(sealed)).toBe('{"cmd":"power_on","token":"w.BNbkCV6n1aNWgiBWLzT/"}');
});

it('seals v3 pools as the known vector has it', () => {
  const { token, seal } = v3Token('set.miner.pools', 'super', 'BQ5hoXV9', 1700000000);
  expect(token).toBe('gOTO6XUg');
  expect(seal([{ pool: 'stratum+tcp://pool.example:3333', worker: 'w.1', passwd: 'x' }])).toBe(
    'e0EwJwAVHR1MO4+OrpmipCr/LmyDqc0rM8v4NwwvV71mhgmmtyljgv0jlmEOH/dwYnvv5bqS6QoWX7MMP83spbtBHsxD1ueHvPIIJhhGOXo=',
  );
});

describe.each(['whatsminer-v2', 'whatsminer-v3'] as const)('a simulated %s', (family) => {
  it('says that its write API is off, until the owner switches it on', async () => {
    const { machine, miner } = await simulated({ family, faults: { writeApiOff: true } });
    const sleep = () => miner.controls.mode!.write('hibernating', writeContext());
    await expect(sleep()).rejects.toThrow('write_api_off');
    expect(miner.limitation).toBe('write_api_off');

    machine.faults.writeApiOff = false;
    expect(await sleep()).toBe('accepted');
    expect(miner.limitation).toBeUndefined();
  });

  it('takes more writes than it has tokens for', async () => {
    const { machine, miner } = await simulated({ family });
    for (let count = 0; count < 40; count++)
      await miner.controls.light!.write(true, writeContext());
    expect(machine.writes).toHaveLength(40);
  });
});

const status = { STATUS: 'S', Code: 131, Msg: { mineroff: 'false' } };

it('reads the newer shape of the summary, in TH/s', async () => {
  const summary = { Msg: { 'MHS 1m': 126.5, 'Chip Temp Max': 91, Elapsed: 60 } };
  const miner = await recognise(await answering({ 'tcp status': status, 'tcp summary': summary }));
  expect(await miner.read()).toMatchObject({ hashrateThs: 126.5, chipTempsC: [91], uptimeS: 60 });
});

it('is faulty, not offline, when its list of faults is too long to arrive whole', async () => {
  const cut = '{"STATUS":"S","Msg":{"error_code":[{"110":"2024';
  const miner = await recognise(
    await answering({ 'tcp status': status, 'tcp get_error_code': cut }),
  );
  expect((await miner.read()).errorCodes).toEqual(['fault_list_unreadable']);
});

it('is not offered a sleep in which it could not be identified', async () => {
  const summary = { SUMMARY: [{ MAC: '02:00:00:00:00:01' }] };
  const miner = await recognise(await answering({ 'tcp status': status, 'tcp summary': summary }));
  expect(Object.keys(miner.controls).sort()).toEqual(['pools', 'restart']);
});

it('is known and read in its sleep when it hangs up on the mining commands', async () => {
  const miner = await recognise(
    await answering({
      'tcp status': { ...status, Msg: { mineroff: 'true' } },
      'tcp get_miner_info': { Msg: { mac: '02:00:00:00:00:01' } },
      'tcp devdetails': '',
      'tcp summary': '',
    }),
  );
  expect((await miner.identify()).mac).toBe('02:00:00:00:00:01');
  expect(await miner.read()).toMatchObject({ mode: 'hibernating', hashrateThs: 0 });
});

it.each([
  ['owner.rig', 'x58', 'owner.rig'],
  ['owner', '.x58', 'owner'],
  ['owner', '2.rig', 'owner2.rig'],
])('reads the worker %s with the suffix %s as %s', async (worker, suffix, shown) => {
  const pools = [{ url: 'stratum+tcp://pool.example.com:3333', worker, password: 'x' }];
  const state = { pools, settings: { 'btrom-worker-suffix': suffix } };
  const { miner } = await simulated({ family: 'whatsminer-v3', state });
  expect(await miner.controls.pools!.read()).toMatchObject([{ worker: shown }]);
  expect((await miner.read()).pools).toMatchObject([{ worker: shown }]);
});
