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
  const faulty = [];
  for (const [at, { id, serial }] of fleet.machines.entries()) {
    const served = await replayRecording(join(recordingsFolder, recordings[at]));
    const reading = await (await recognise(served)).read();
    await served.stop();
    fleet.agent.set(serial, reading);
    if (reading.errorCodes.length > 0) faulty.push(`${id} hardwareFault`);
  }
  for (let spent = 0; spent < 12 * MINUTE; spent += 45 * SECOND) await step(45 * SECOND, [fleet]);

  const raised = (await fleet.alerts()).map(({ machineId, type }) => `${machineId} ${type}`);
  expect(raised.sort()).toEqual(faulty.sort());
  expect(await fleet.notices()).toMatchObject([{ data: { count: faulty.length } }]);
});
