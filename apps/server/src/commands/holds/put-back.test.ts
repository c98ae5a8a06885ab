import { alertApi, HOUR, MINUTE } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { hibernate, holdFor, newSite, ruleIn } from '../testing/site';

const server = await startTestServer();
server.clock.freeze();

async function sleepingSite() {
  const site = await newSite(server);
  await site.send(hibernate);
  await site.settle();
  let uptimeS = 3600;
  async function wakes({ byReboot }: { byReboot: boolean }) {
    site.agent.set(site.machine.serial, {
      mode: 'running',
      uptimeS: byReboot ? --uptimeS : uptimeS,
    });
    await site.settle();
  }
  return { ...site, wakes };
}

test('a machine that forgets its sleep in a power cut is put back, and its alert says so', async () => {
  const site = await sleepingSite();
  await site.wakes({ byReboot: true });
  expect([site.running(), await site.hold()]).toEqual([[], null]);
  expect((await site.history())[0]).toMatchObject({ source: 'reboot', state: 'done' });
  expect((await site.user.call(alertApi.list)).items).toMatchObject([
    { type: 'unexpectedMode', params: { putBackToSleep: true } },
  ]);
});

test('one that was woken at its own page is left running, also after a later reboot', async () => {
  const site = await sleepingSite();
  await site.wakes({ byReboot: false });
  site.agent.set(site.machine.serial, { mode: 'hibernating' });
  await site.settle();
  await site.wakes({ byReboot: true });
  expect([site.running(), site.proceeded().length]).toEqual([[0], 1]);
});

test('one whose wake fell due during the power cut is left running', async () => {
  const site = await sleepingSite();
  await site.addRule(ruleIn(server, 5, 'wake'));
  await server.advance(5 * MINUTE);
  await server.advance(20 * MINUTE);
  await site.wakes({ byReboot: true });
  expect(site.running()).toEqual([0]);
});

test('after three tries in an hour the owner is told, and only a held machine is tried again, hourly', async () => {
  const [held, free] = [await sleepingSite(), await sleepingSite()];
  await held.setHold(holdFor(server, null));
  for (const site of [held, free]) {
    for (let count = 0; count < 4; count += 1) await site.wakes({ byReboot: site === free });
    expect([site.running(), site.proceeded().length]).toEqual([[0], 4]);
    expect(await site.notices('keepsWaking')).toMatchObject([{ severity: 'critical' }]);
  }
  await held.settle(HOUR - 1);
  expect(held.running()).toEqual([0]);
  await held.settle(1);
  await free.settle();
  expect([held.running(), free.running()]).toEqual([[], [0]]);
  await held.wakes({ byReboot: true });
  expect(held.running()).toEqual([0]);
  await held.settle(HOUR);
  expect(held.running()).toEqual([]);
});

test.each(['manual', 'repair'] as const)(
  'a machine that is offline at its %s hold sleeps when it returns',
  async (reason) => {
    const site = await newSite(server);
    await server.advance(5 * MINUTE);
    await site.setHold({ reason, until: null });
    await server.advance(HOUR);
    await site.settle();
    expect(await site.history()).toMatchObject([
      { source: 'hold', state: 'done' },
      { state: 'expired' },
    ]);
    expect(site.running()).toEqual([]);
  },
);
