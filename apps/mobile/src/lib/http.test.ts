import { expect, test } from '@jest/globals';
import { authApi, serverApi } from '@rigdeck/contract';
import { useConnectivity } from '@/stores/connectivity';
import { answer } from '@/testing/fake-server';
import { sendRequest } from './http';

test('a route that keeps failing leaves coming back to the health probe', async () => {
  answer(authApi.logout, undefined);
  answer(serverApi.health, { status: 'ok' });
  const answersAfter = async (...endpoints) => {
    for (const endpoint of endpoints) await sendRequest(endpoint).catch(() => undefined);
    return useConnectivity.getState().serverAnswers;
  };
  expect(await answersAfter(serverApi.info, authApi.logout)).toBe(true);
  expect(await answersAfter(serverApi.info, authApi.logout)).toBe(false);
  expect(await answersAfter(serverApi.health)).toBe(true);
});
