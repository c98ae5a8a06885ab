import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { authApi, liveCloseCodes, machineApi } from '@rigdeck/contract';
import { forgetSession } from '@/lib/session';
import { replaceFleet, upsertMachines, useFleet } from '@/stores/fleet';
import { answer, issueTokens, owner, signInAsOwner } from '@/testing/fake-server';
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
