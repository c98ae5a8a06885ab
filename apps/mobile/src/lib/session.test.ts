import { expect, jest, test } from '@jest/globals';
import { authApi, machineApi } from '@rigdeck/contract';
import * as SecureStore from 'expo-secure-store';
import { useConnectivity } from '@/stores/connectivity';
import { useSession } from '@/stores/session';
import {
  aChallenge,
  answer,
  issueTokens,
  NO_REPLY,
  owner,
  refuse,
  signInAsOwner,
} from '@/testing/fake-server';
import { endAbandonedSessions } from './abandoned-sessions';
import { callApi } from './api';
import { chooseServer, httpsOriginOf } from './server-address';
import { restoreSession, signOut } from './session';
import { setSignOutHooks } from './sign-out-hooks';
import { vault } from './vault';

const phase = () => useSession.getState().phase;
const listAgents = () => callApi(machineApi.listAgents);
const signInExpired = () => signInAsOwner(issueTokens(0));
const empty = { items: [], next: null };

test('requests that meet a 401 together share one refresh and are sent again', async () => {
  const old = await signInAsOwner();
  const next = issueTokens();
  const refreshes = answer(authApi.refresh, next);
  answer(machineApi.listAgents, ({ headers }) =>
    headers.Authorization === `Bearer ${next.accessToken}` ? empty : refuse('invalid_token'),
  );
  expect(await Promise.all(Array.from({ length: 10 }, listAgents))).toEqual(Array(10).fill(empty));
  expect(refreshes).toHaveLength(1);
  expect(refreshes[0].body).toMatchObject({
    refreshToken: old.refreshToken,
    deviceKey: old.deviceKey,
  });
});

test('a second 401 neither loops nor signs out', async () => {
  await signInAsOwner();
  const refreshes = answer(authApi.refresh, issueTokens());
  answer(machineApi.listAgents, refuse('invalid_token'));
  await expect(listAgents()).rejects.toMatchObject({ code: 'invalid_token' });
  expect([refreshes.length, phase()]).toEqual([1, 'signedIn']);
});

test('a refresh whose reply was lost is repeated with its saved attemptId', async () => {
  await signInExpired();
  const lost = answer(authApi.refresh, NO_REPLY);
  await expect(listAgents()).rejects.toMatchObject({ code: 'network' });
  expect(useConnectivity.getState().serverAnswers).toBe(false);

  const repeated = answer(authApi.refresh, () => issueTokens(0));
  answer(machineApi.listAgents, empty);
  await listAgents();
  await listAgents();
  expect(repeated[0].body).toEqual(lost[0].body);
  expect(repeated[1].body.attemptId).not.toBe(lost[0].body.attemptId);
  expect(useConnectivity.getState().serverAnswers).toBe(true);
});

test.each(['rate_limited', 'internal', 'unavailable'])(
  '%s from refresh keeps the session',
  async (code) => {
    await signInExpired();
    answer(authApi.refresh, refuse(code));
    await expect(listAgents()).rejects.toMatchObject({ code });
    expect(phase()).toBe('signedIn');
  },
);

test('a failed read of the secure store keeps the session', async () => {
  await signInAsOwner();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('locked'));
  await expect(listAgents()).rejects.toThrow('locked');
  expect(phase()).toBe('signedIn');
});

test('secrets stay on this device, under names that the secure store takes', async () => {
  await signInAsOwner();
  expect(SecureStore.setItemAsync).toHaveBeenCalledTimes(2);
  for (const [name, , { keychainAccessible }] of SecureStore.setItemAsync.mock.calls) {
    expect(name).toMatch(/^[\w.-]+$/);
    expect(keychainAccessible).toBe(SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
  }
});

test('a 401 from refresh signs out', async () => {
  await signInExpired();
  answer(authApi.refresh, refuse('invalid_token'));
  await expect(listAgents()).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState()).toMatchObject({ phase: 'signedOut', notice: 'expired' });
  expect(await vault.read()).toEqual({});
});

test('a new country moves the session to verification', async () => {
  await signInAsOwner();
  const challenge = aChallenge();
  answer(machineApi.listAgents, refuse('verification_required', { challenge }));
  await expect(listAgents()).rejects.toMatchObject({ challenge });
  expect(useSession.getState()).toMatchObject({ phase: 'verifying', pending: { challenge } });
});

test('a cold start with no network counts as signed in', async () => {
  await signInAsOwner();
  useSession.setState(useSession.getInitialState());
  await restoreSession();
  expect(useSession.getState()).toMatchObject({ phase: 'signedIn', account: owner });
});

test('signing out offline wipes the caches and keeps the device key for that server and account', async () => {
  const wipe = jest.fn();
  setSignOutHooks([wipe]);
  await signInAsOwner();
  await signOut();
  await restoreSession();
  expect([phase(), wipe.mock.calls.length, await vault.read()]).toEqual(['signedOut', 1, {}]);
  expect(await vault.readDeviceKey(owner.email)).toBe('device-key');
  expect(await vault.readDeviceKey('other@example.com')).toBeUndefined();
  await chooseServer('https://127.0.0.1:9443');
  expect(await vault.readDeviceKey(owner.email)).toBeUndefined();
});

test('signing out with an expired token still ends the session on the server', async () => {
  await signInExpired();
  const next = issueTokens();
  answer(authApi.refresh, next);
  const logouts = answer(authApi.logout);
  await signOut();
  expect(logouts[0].headers.Authorization).toBe(`Bearer ${next.accessToken}`);
  expect(await vault.read()).toEqual({});
});

test('a session signed out offline is ended once the server can be reached', async () => {
  const { refreshToken } = await signInAsOwner();
  await signOut();
  const refreshes = answer(authApi.refresh, issueTokens());
  const logouts = answer(authApi.logout);
  await endAbandonedSessions();
  await endAbandonedSessions();
  expect(refreshes).toMatchObject([{ body: { refreshToken } }]);
  expect([logouts.length, await vault.readAbandoned()]).toEqual([1, []]);
});

test('a refresh that lands after signing out stores nothing', async () => {
  await signInExpired();
  answer(authApi.refresh, async () => {
    answer(authApi.refresh, NO_REPLY);
    await signOut();
    return issueTokens();
  });
  await expect(listAgents()).rejects.toMatchObject({ code: 'invalid_token' });
  expect(await vault.read()).toEqual({});
});

test.each([
  [' Localhost:8443/app/ ', 'https://localhost:8443'],
  ['http://localhost:8443', null],
  ['https://user:secret@localhost', null],
  ['', null],
])('the server address "%s" becomes %s', (typed, origin) => {
  expect(httpsOriginOf(typed)).toBe(origin);
});
