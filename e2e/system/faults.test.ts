import { commandTypeSchema } from '@rigdeck/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { onPostgres, startTestServer } from '../../apps/server/src/testing';
import { crashPoints } from '../faults/relay';
import { simulate } from '../faults/simulation';

const sabotages = [
  ['proceed', 'ran late'],
  ['proceed', 'ran though shown as never started'],
  ['journal', 'started twice'],
  ['holds', 'woke a held machine'],
] as const;

const server = await startTestServer();
let run: Awaited<ReturnType<typeof simulate>>;

beforeAll(async () => {
  run = await simulate(server, {
    seed: 1,
    commands: 1200,
    accounts: 2,
    relaysPerAccount: 10,
    machinesPerRelay: 10,
    without: onPostgres ? sabotages : [],
  });
}, 600_000);

test('commands and holds keep their promises through every fault', () => {
  const { accepted, stored, breaches, outcomes, faults } = run;
  expect(run.heldAtEnd).toBeGreaterThan(0);
  expect(run.heldButRunning).toEqual([]);
  for (const [promise, cases] of Object.entries(breaches)) {
    expect(
      cases.map(({ command, writes }) => ({ command, writes })),
      promise,
    ).toEqual([]);
  }
  expect(stored).toBe(accepted);
  expect(Object.keys(outcomes)).toEqual(
    expect.arrayContaining([
      ...commandTypeSchema.options.flatMap((type) => [
        `done ${type} alone`,
        `done ${type} in a batch`,
      ]),
      ...['schedule', 'hold'].map((source) => `done setMode for a ${source}`),
      'failed held',
      'expired no_ack',
      'expired machine_offline',
      'failed cancelled',
      'failed not_started',
      'failed not_applied',
      'failed unconfirmed',
      'failed unreachable',
      'failed wrong_machine',
    ]),
  );
  expect(Object.keys(faults)).toEqual(
    expect.arrayContaining([
      ...crashPoints.map((point) => `relay crashed ${point}`),
      ...['queued', 'sent', 'acked'].map(
        (state) => `server restarted under a command that was ${state}`,
      ),
      ...['dropped', 'delayed', 'duplicated'].map((fate) => `frame ${fate}`),
      'link stalled',
      'relay copied',
      'batch restored',
      'backup restored',
      'miner forgot its sleep in a power cut',
      'clock skewed',
      'miners swapped addresses',
      'miner answered OK and did nothing',
      'miner acted and never answered',
    ]),
  );
});

// These try the simulation itself, for which one database is enough.
describe.runIf(onPostgres)('it notices that', () => {
  test.each(sabotages)('without %s, a command %s', (safeguard, breach) => {
    expect(run.without.get(safeguard)!.breaches[breach].length).toBeGreaterThan(0);
  });
});
