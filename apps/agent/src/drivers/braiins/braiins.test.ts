import { expect, it } from 'vitest';
import { simulated, writeContext } from '../testing/miners';

it('does not take a miner that has not started for one asleep, and Run starts it', async () => {
  const { miner } = await simulated({ family: 'braiins', state: { notStarted: true } });
  expect(await miner.read()).toMatchObject({ mode: 'running', hashrateThs: 0 });
  const mode = miner.controls.mode!;
  expect(await mode.isSleepPending!()).toBe(true);

  await mode.write('running', writeContext());
  expect(await mode.isSleepPending!()).toBe(false);
  expect((await miner.read()).hashrateThs).toBeGreaterThan(0);
});
