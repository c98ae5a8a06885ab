import { join } from 'node:path';
import { MINUTE, SECOND } from '@rigdeck/contract';
import { replayRecording } from '@rigdeck/simulator';
import { expect, test } from 'vitest';
import { recognise } from '../../apps/agent/src/drivers/recognise';
import { recordings, recordingsFolder } from '../../apps/agent/src/drivers/testing/recordings';
import {
  newWatchedFleet,
  startSteppedServer,
} from '../../apps/server/src/alerts/testing/watched-fleet';

test.skipIf(recordings.length === 0)('no healthy recorded miner raises an alert', async () => {
  const { server, step } = await startSteppedServer();
  const fleet = await newWatchedFleet(server, recordings.length);
  const names = new Map();
  for (const [at, { id, serial }] of fleet.machines.entries()) {
    const served = await replayRecording(join(recordingsFolder, recordings[at]));
    fleet.agent.set(serial, await (await recognise(served)).read());
    await served.stop();
    names.set(id, recordings[at]);
  }
  for (let spent = 0; spent < 12 * MINUTE; spent += 45 * SECOND) await step(45 * SECOND, [fleet]);

  const raised = (await fleet.alerts()).map(
    (alert) => `${names.get(alert.machineId)}: ${alert.type} ${alert.message}`,
  );
  expect(raised.sort()).toEqual([]);
});
