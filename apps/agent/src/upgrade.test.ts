import { expect, test } from 'vitest';
import { simulated } from './drivers/testing/miners';
import { Roster } from './fleet/roster';
import { scratchDataFolder } from './testing/fixtures';
import { noteEarlierSleeps } from './upgrade';

const serial = '02C01B63D85F';
const [hibernate, run] = [{ mode: 'hibernating' }, { mode: 'running' }];

/** An idle A1246, and the folder that release 0.1.0 leaves after these commands. */
async function idleAvalonAfter(commands) {
  const { machine, miner } = await simulated({
    family: 'avalon-a',
    state: { notStarted: true },
    rebootMs: 0,
  });
  const folder = await scratchDataFolder();
  const listed = { serial, model: (await miner.identify()).model, capabilities: ['setMode'] };
  const known = {
    listed,
    marks: { serial: null, mac: serial },
    addressKey: null,
    bound: true,
    notes: {},
  };
  await folder.replace('machines.json', JSON.stringify([known]));
  const entries = commands.flatMap(({ mode, error }, index) => [
    { stage: 'started', id: `${index}`, serial, mode },
    { stage: 'ended', id: `${index}`, error },
  ]);
  await folder.replace('journal', entries.map((entry) => `\n${JSON.stringify(entry)}`).join(''));

  async function modeAfterStart() {
    const roster = await Roster.open(folder);
    await noteEarlierSleeps(folder, roster);
    return (await miner.read(roster.notesOf(roster.get(serial)))).mode;
  }
  return { machine, modeAfterStart };
}

test.each([
  ['hibernating', [run, hibernate]],
  ['hibernating', [{ ...hibernate, error: 'unconfirmed' }]],
  ['hibernating', [hibernate, { ...run, error: 'unconfirmed' }]],
  ['running', [hibernate, run]],
  ['running', [{ ...hibernate, error: 'unreachable' }]],
  ['running', []],
])('an idle Avalon is %s after 0.1.0 carried out %j', async (mode, commands) => {
  const { modeAfterStart } = await idleAvalonAfter(commands);
  expect([await modeAfterStart(), await modeAfterStart()]).toEqual([mode, mode]);
});

test('a sleep from 0.1.0 ends for good with a reboot', async () => {
  const { machine, modeAfterStart } = await idleAvalonAfter([hibernate]);
  expect(await modeAfterStart()).toBe('hibernating');
  machine.powerCycle();
  machine.state.notStarted = true;
  expect([await modeAfterStart(), await modeAfterStart()]).toEqual(['running', 'running']);
});

test('a sleep from 0.1.0 ends for good when the machine is seen at work', async () => {
  const { machine, modeAfterStart } = await idleAvalonAfter([hibernate]);
  machine.state.notStarted = false;
  await modeAfterStart();
  machine.state.notStarted = true;
  expect(await modeAfterStart()).toBe('running');
});
