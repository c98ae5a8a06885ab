import { commandTypeSchema } from '@rigdeck/contract';
import { describe, expect, test, vi } from 'vitest';
import { onPostgres, startTestServer } from '../../apps/server/src/testing';
import { crashPoints } from '../faults/relay';
import { simulate, type Plan } from '../faults/simulation';

vi.setConfig({ testTimeout: 300_000 });

const server = await startTestServer();
const slice: Plan = {
  seed: 1,
  commands: 1200,
  accounts: 2,
  relaysPerAccount: 12,
  machinesPerRelay: 8,
};

test('commands keep their promises through every fault', async () => {
  const { accepted, stored, breaches, outcomes, faults } = await simulate(server, slice);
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
      'clock skewed',
      'miners swapped addresses',
      'miner answered OK and did nothing',
      'miner acted and never answered',
    ]),
  );
});

// These try the simulation itself, for which one database is enough.
describe.runIf(onPostgres)('it notices that', () => {
  test('without the proceed step, commands run late and after being shown as stopped', async () => {
    const { breaches } = await simulate(server, { ...slice, without: 'proceed' });
    expect(breaches['ran late'].length).toBeGreaterThan(0);
    expect(breaches['ran though shown as never started'].length).toBeGreaterThan(0);
  });

  test('without the journal, commands that ran are shown as never started', async () => {
    const { breaches } = await simulate(server, { ...slice, without: 'journal' });
    expect(breaches['ran though shown as never started'].length).toBeGreaterThan(0);
  });
});
