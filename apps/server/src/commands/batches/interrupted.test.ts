import { randomUUID } from 'node:crypto';
import { commandApi, HOUR, SECOND, type Order } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { serverAsks } from '../rules/command';
import { hibernate, newSite, wake } from '../testing/site';
import { storeBatch } from './place';

const server = await startTestServer();
server.clock.freeze();

/** What a server leaves behind when it dies just after accepting a batch. */
async function leaveUnplaced(site: Awaited<ReturnType<typeof newSite>>, order: Order, agoMs = 0) {
  const batch = { id: randomUUID(), machineIds: site.machineIds };
  await storeBatch(server.ctx.db, {
    ...batch,
    order,
    asker: serverAsks(site.user.userId, 'user'),
    plan: { kind: 'request' },
    dueAt: new Date(+server.clock.now() - agoMs),
  });
  return { ...batch, ...order };
}

test('an interrupted batch ends whole and once, while the server and two retries all take it up', async () => {
  const site = await newSite(server, 600);
  const body = await leaveUnplaced(site, hibernate);
  const retry = () => site.user.call(commandApi.sendBatch, { body });
  await Promise.all([server.advance(0), retry(), retry()]);
  await site.settle();
  expect([await site.tally(body), site.proceeded().length]).toEqual([{ done: 600 }, 600]);
});

test('it does not run hours late', async () => {
  const site = await newSite(server, 2);
  const batch = await leaveUnplaced(site, wake, HOUR);
  await site.settle();
  expect(await site.tally(batch)).toEqual({ not_started: 2 });
});

test('its wake does not undo a later tap', async () => {
  const site = await newSite(server, 2);
  await site.reaches(await site.send(hibernate), 'done');
  const batch = await leaveUnplaced(site, wake, SECOND);
  await site.settle();
  expect([await site.tally(batch), site.running()]).toEqual([{ cancelled: 1, done: 1 }, [1]]);
});
