import { expect, test } from '@jest/globals';
import { authApi, serverApi } from '@rigdeck/contract';
import { AxiosError } from 'axios';
import { useConnectivity } from '@/stores/connectivity';
import { answer } from '@/testing/fake-server';
import { describeError } from './api-error';
import { httpClient, sendRequest } from './http';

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

test.each([
  ['Hostname localhost not verified:\n    certificate: sha256/AAAA', /another name/],
  ['Trust anchor for certification path not found.', /not trusted/],
  ['O certificado deste servidor é inválido.', /another name/],
  ['Failed to connect to localhost/127.0.0.1:8443', /Cannot reach the server/],
])('the system error "%s" is told as %s', async (responseText, told) => {
  httpClient.defaults.adapter = (config) =>
    Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config, { responseText }));
  const error = await sendRequest(serverApi.info).catch((thrown) => thrown);
  expect(describeError(error, 'en')).toMatch(told);
});
