import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { MINUTE, serverApi } from '@rigdeck/contract';
import { getNetworkStateAsync } from 'expo-network';
import { isOnline, useConnectivity } from '@/stores/connectivity';
import { answer, NO_REPLY } from '@/testing/fake-server';
import { moveApp } from '@/testing/phone';
import { watchConnectivity } from './watch-connectivity';

const online = () => isOnline(useConnectivity.getState());
let stop;

beforeEach(() => {
  jest.useFakeTimers();
  moveApp('active');
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });
  stop = watchConnectivity();
});
afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('a phone that wrongly says it has no network is online once the server answers', async () => {
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(online()).toBe(false);
  const probes = answer(serverApi.health, { status: 'ok' });
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect([online(), probes.length]).toEqual([true, 1]);
});

test('nothing is probed in the background, and the way back probes at once', async () => {
  const lost = answer(serverApi.health, NO_REPLY);
  useConnectivity.setState({ serverAnswers: false });
  moveApp('background');
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(lost).toEqual([]);
  answer(serverApi.health, { status: 'ok' });
  moveApp('active');
  await jest.advanceTimersByTimeAsync(1);
  expect(online()).toBe(true);
});
