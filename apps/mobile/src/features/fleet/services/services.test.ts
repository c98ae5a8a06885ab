import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { authApi, liveCloseCodes, machineApi } from '@rigdeck/contract';
import { forgetSession } from '@/lib/session';
import { replaceFleet, upsertMachines, useFleet } from '@/stores/fleet';
import { answer, issueTokens, owner, signInAsOwner } from '@/testing/fake-server';
import { moveApp } from '@/testing/phone';
import { aMiner, aPage, aPicture, SEEN_AT } from '../testing/machines';
import { startLiveLink } from './live-link';
import { loadSnapshot, saveSnapshot } from './snapshot';

beforeEach(async () => void (await signInAsOwner()));

describe('the live link', () => {
  let sockets, stop;
  const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
  const receive = (frame) =>
    sockets.at(-1).onmessage({ data: JSON.stringify({ serverTime: SEEN_AT, ...frame }) });
  const [first, second] = [aMiner('FIRST001'), aMiner('SECOND01')];

  beforeEach(async () => {
    jest.useFakeTimers();
    sockets = [];
    globalThis.WebSocket = jest.fn(
      () => (sockets[sockets.length] = { send: jest.fn(), close: jest.fn() }),
    );
    stop = startLiveLink();
    await pass();
  });
  afterEach(() => {
    stop();
    jest.useRealTimers();
  });

  test('reads every page, and keeps a change that overtook the reply', async () => {
    answer(machineApi.list, ({ query }) => {
      if (!query.after) return aPage([first], first.id);
      receive({
        type: 'changes',
        readings: [{ id: first.id, lastSeenAt: SEEN_AT, status: 'offline' }],
      });
      return aPage([second]);
    });
    receive({ type: 'resync' });
    await pass(10);
    const statuses = [...useFleet.getState().machines.values()].map(({ status }) => status);
    expect(statuses).toEqual(['offline', 'online']);
  });

  test('drops a silent socket, and polls until another works', async () => {
    const reads = answer(machineApi.list, aPage([first]));
    receive({ type: 'resync' });
    await pass(24_000);
    expect([sockets.length, reads.length]).toEqual([1, 1]);
    await pass(2_100);
    expect([sockets.length, reads.length]).toEqual([2, 2]);
    await pass(15_000);
    expect(reads).toHaveLength(3);
  });

  test('returns with a new token after one was refused', async () => {
    answer(machineApi.list, aPage([]));
    const tokens = issueTokens();
    answer(authApi.refresh, tokens);
    sockets[0].onclose({ code: liveCloseCodes.unauthorized });
    await pass(1_100);
    sockets[1].onopen();
    expect(sockets[1].send).toHaveBeenCalledWith(expect.stringContaining(tokens.accessToken));
  });
});

describe('the snapshot', () => {
  const picture = aPicture([
    aMiner('CHIPS001', { chipTempsC: [80], chipLimitC: 95, pool: null }),
    aMiner('PLAIN001'),
    aMiner(
      'BOARDS01',
      { boards: [{ number: 6, hashrateThs: 0, tempC: null, chipTempC: 71 }] },
      {
        address: '127.0.0.9',
        pools: ['site.BOARDS01', 'spare'].map((worker, slot) => ({
          url: `localhost:${slot}`,
          worker,
        })),
      },
    ),
    aMiner('SILENT01', {}, { status: 'offline', latest: null, lastSeenAt: null }),
  ]);

  test('comes back whole, for its own account only, until sign-out', async () => {
    await saveSnapshot(owner.userId, picture);
    expect(await loadSnapshot(owner.userId)).toEqual(picture);
    expect(await loadSnapshot('another account')).toBeNull();
    await forgetSession();
    expect((await AsyncStorage.getAllKeys()).join()).not.toContain('snapshot');
  });

  test('keeps what a sleeping machine drew while it hashed, also past the next read', async () => {
    const running = aMiner('SLEEPY01');
    const asleep = aMiner('SLEEPY01', { mode: 'hibernating', powerW: 20 }, { id: running.id });
    useFleet.setState(aPicture([running]));
    upsertMachines([asleep]);
    await saveSnapshot(owner.userId, useFleet.getState());
    useFleet.setState(await loadSnapshot(owner.userId));
    await replaceFleet(async () => aPicture([asleep]));
    expect(useFleet.getState().machines.get(running.id)).toEqual({ ...asleep, runningW: 3250 });
  });

  test('opens when release 0.1.0 saved it', async () => {
    const part =
      '[[{"userId":"u1","agentId":"a1","model":"Antminer S19","bindState":"bound","bindError":null,"status":"online","mode":"running","activePoolProfileId":null,"locateUntil":null,"capabilities":["setMode"],"whileHibernating":[],"poolSlots":3,"limitation":null,"latest":{"mode":"running","errorCodes":[],"pool":{"url":"stratum+tcp://localhost:3333"}}}],[[0,"m1","OLD00001","Garage",1772366400000,[1772366400000,95.5,100,null,3600,[60,61],[4800],null,"me.1"],null]]]';
    const totals = { online: 1, offline: 0, faulty: 0, hibernating: 0, powerW: null };
    const manifest = { userId: owner.userId, parts: ['rigdeck.snapshot.old.0'], totals };
    await AsyncStorage.setItem('rigdeck.snapshot.old.0', part);
    await AsyncStorage.setItem('rigdeck.snapshot.1', JSON.stringify(manifest));
    const saved = await loadSnapshot(owner.userId);
    expect(saved.totals).toEqual({ ...totals, estimatedPowerW: 0, unknownPowerCount: 1 });
    expect(saved.machines.get('m1')).toMatchObject({
      name: 'Garage',
      hold: null,
      address: null,
      latest: { hashrateThs: 95.5, tempsC: [60, 61], pool: { worker: 'me.1' } },
    });
  });

  test('is saved with no timer once the app is left, also when it was under way', async () => {
    const machines = Array.from({ length: 250 }, (_, index) => aMiner(`SERIAL00${index}`));
    jest.useFakeTimers();
    const saving = saveSnapshot(owner.userId, aPicture(machines));
    while (jest.getTimerCount() === 0) await Promise.resolve();
    moveApp('background');
    await saving;
    jest.useRealTimers();
    moveApp('active');
    expect((await loadSnapshot(owner.userId)).machines.size).toBe(250);
  });

  test('stays as it was when a newer one is cut short', async () => {
    await saveSnapshot(owner.userId, picture);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
    await expect(saveSnapshot(owner.userId, aPicture([aMiner('NEWER001')]))).rejects.toThrow();
    expect(await loadSnapshot(owner.userId)).toEqual(picture);
  });

  test('keeps the totals and the faulty machines of a fleet that does not fit', async () => {
    const machines = Array.from({ length: 25_000 }, (_, index) => aMiner(`SERIAL00${index}`));
    machines.at(-1).status = 'faulty';
    await saveSnapshot(owner.userId, aPicture(machines));
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(stored.flat().join('').length).toBeLessThan(2_100_000);
    const { machines: saved, totals } = await loadSnapshot(owner.userId);
    expect(saved.size).toBeGreaterThan(5_000);
    expect(saved.has(machines.at(-1).id)).toBe(true);
    expect(totals).toMatchObject({ online: 24_999, faulty: 1 });
  });
});
