import { authApi } from '@rigdeck/contract';
import { randomUUID } from 'expo-crypto';
import { isUnauthorized } from './api-error';
import { sendRequest } from './http';
import { vault } from './vault';
import type { AbandonedSession } from './vault-types';

let queue: Promise<unknown> = Promise.resolve();
let interruption = new AbortController();

async function endOnServer(body: AbandonedSession, signal: AbortSignal): Promise<void> {
  // The access token may be days old by now. The saved attemptId makes this safe to repeat.
  const { accessToken } = await sendRequest(authApi.refresh, { body, signal });
  await sendRequest(authApi.logout, { signal }, accessToken);
}

async function endEach(signal: AbortSignal): Promise<void> {
  const remaining = await vault.readAbandoned();
  for (const held of [...remaining]) {
    await endOnServer(held, signal).catch((error: unknown) => {
      if (!isUnauthorized(error)) throw error;
    });
    remaining.shift();
    await vault.writeAbandoned(remaining);
  }
}

/** Tells the server of the sessions that were signed out here. What fails is kept for next time. */
export function endAbandonedSessions(): Promise<unknown> {
  const { signal } = interruption;
  queue = queue.then(() => vault.exclusively(() => endEach(signal))).catch(() => {});
  return queue;
}

/**
 * Starts a sign-in at once, and ends abandoned sessions only after it. In a browser the two share a
 * cookie, so they must not overlap, and there the sign-in itself ends the session that it replaces.
 */
export function beforeEndingAbandoned<T>(signIn: () => Promise<T>): Promise<T> {
  interruption.abort();
  interruption = new AbortController();
  const result = signIn();
  queue = Promise.allSettled([queue, result]);
  void endAbandonedSessions();
  return result;
}

export async function abandonSession(): Promise<void> {
  const { refreshToken, deviceKey, attemptId = randomUUID() } = await vault.read();
  const earlier = await vault.readAbandoned();
  await vault.writeAbandoned([...earlier, { refreshToken, deviceKey, attemptId }]);
}
