import { expect, it } from 'vitest';
import { recognise } from '../recognise';
import { answering, simulated, writeContext } from '../testing/miners';
import { cgminerClient } from '../transport/cgminer';
import { reportIn } from './report';

it('is asked one thing at a time, whoever asks', async () => {
  const { miner, address } = await simulated({ family: 'avalon-a', faults: { replyDelayMs: 5 } });
  const asking = Promise.all([
    miner.read(),
    miner.controls.light!.write(true, writeContext()),
    recognise(address),
  ]);
  expect(await asking).toMatchObject([{ mode: 'running' }, 'accepted', { firmware: 'avalon-a' }]);
});

it("puts the owner's colour back on a Nano's strip", async () => {
  const { miner, address } = await simulated({ family: 'avalon-nano' });
  const strip = async () => reportIn(await cgminerClient(address)({ command: 'stats' }))?.LEDUser;
  const before = await strip();
  const context = writeContext();
  for (const on of [true, true, false]) await miner.controls.light!.write(on, context);
  expect(await strip()).toBe(before);
});

it('reads the text form, and offers no pools to firmware that has no slots', async () => {
  const report = 'Ver[1047-19101244_a] SYSTEMSTATU[Work: In Work, Hash Board: 2 ] ECHU[512 513]';
  const miner = await recognise(
    await answering({
      'tcp-text estats': `STATUS=S,Code=70|STATS=0,Elapsed=90,MM ID0=${report} PS[0 1 2 3 2400 5]|`,
      'tcp-text summary': 'STATUS=S,Code=11|SUMMARY,MHS 1m=37000000.00|',
    }),
  );
  expect(await miner.read()).toMatchObject({
    hashrateThs: 37,
    powerW: 2400,
    uptimeS: 90,
    errorCodes: ['ECHU1:1'],
  });
  expect(Object.keys(miner.controls).sort()).toEqual(['light', 'mode', 'restart']);
});

it('only watches a model whose commands are not known', async () => {
  const stats = { STATS: [{ 'MM ID0': 'Ver[Mini3-25010101_a] GHSspd[37500]' }] };
  const miner = await recognise(await answering({ 'tcp stats': stats }));
  expect([miner.controls, miner.limitation]).toEqual([{}, 'watch_only_firmware']);
  expect((await miner.read()).hashrateThs).toBe(37.5);
});

it.each([
  ['1246-83', 'hashpower'],
  ['1346-110', 'softoff'],
  ['15-194', 'softoff'],
])('puts an A%s to sleep with %s', async (model, option) => {
  const served = await answering({
    'tcp stats': { STATS: [{ 'MM ID0': `Ver[${model}-25010101_a]` }] },
    [`tcp ascset ${option}`]: { STATUS: [{ STATUS: 'S' }] },
  });
  const { controls } = await recognise(served);
  expect(await controls.mode!.write('hibernating', writeContext())).toBe('accepted');
});

it('takes idle for sleep only when sleep was asked for since it booted', async () => {
  const state = { notStarted: true };
  const { machine, miner } = await simulated({ family: 'avalon-a', state, rebootMs: 0 });
  const context = writeContext();
  expect(await miner.read(context.notes)).toMatchObject({ mode: 'running', hashrateThs: 0 });
  expect(await miner.controls.mode!.isSleepPending!()).toBe(true);

  await miner.controls.mode!.write('hibernating', context);
  expect((await miner.read(context.notes)).mode).toBe('hibernating');

  machine.powerCycle();
  machine.state.notStarted = true;
  expect((await miner.read(context.notes)).mode).toBe('running');
  machine.state.bootedAt = 0;
  expect((await miner.read(context.notes)).mode).toBe('running');
});

it('calls a wrong username a wrong login', async () => {
  const { miner } = await simulated({ family: 'avalon-nano' }, { username: 'root' });
  const pool = { url: 'stratum+tcp://new.example.com:4444', worker: 'owner', password: 'x' };
  await expect(miner.controls.pools!.write([pool], writeContext())).rejects.toThrow(
    'wrong_password',
  );
});
