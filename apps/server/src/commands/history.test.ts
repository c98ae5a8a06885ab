import { commandApi } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { locate, newSite } from './testing/site';

const server = await startTestServer();
server.clock.freeze();

test('history and batches come in pages, newest first, unshifted by what is added meanwhile', async () => {
  const site = await newSite(server, 2);
  site.agent.policy = 'ignore';
  const batchIds: string[] = [];
  while (batchIds.length < 100) batchIds.unshift((await site.sendToAll(locate)).id);
  const params = { id: site.machine.id };
  const history = (after?: string) => site.user.call(commandApi.list, { params, query: { after } });
  const batches = (after?: string) => site.user.call(commandApi.listBatches, { query: { after } });

  const first = { history: await history(), batches: await batches() };
  await site.sendToAll(locate);
  const last = {
    history: await history(first.history.next!),
    batches: await batches(first.batches.next!),
  };

  expect(first.history.items).toHaveLength(50);
  expect([...first.history.items, ...last.history.items].map(({ batchId }) => batchId)).toEqual(
    batchIds,
  );
  expect([...first.batches.items, ...last.batches.items].map(({ id }) => id)).toEqual(batchIds);
  expect([last.history.next, last.batches.next]).toEqual([null, null]);

  const elsewhere = await site.send(locate, site.machineIds[1]);
  expect((await history(elsewhere.id)).items).toEqual([]);
});
