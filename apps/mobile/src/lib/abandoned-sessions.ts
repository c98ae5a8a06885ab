import { authApi } from '@rigdeck/contract';
import { randomUUID } from 'expo-crypto';
import { isUnauthorized } from './api-error';
import { sendRequest } from './http';
import { vault } from './vault';
import type { AbandonedSession } from './vault-types';

let queue: Promise<unknown> = Promise.resolve();

async function endOnServer(body: AbandonedSession): Promise<void> {
  // The access token may be days old by now. The saved attemptId makes this safe to repeat.
  const { accessToken } = await sendRequest(authApi.refresh, { body });
  await sendRequest(authApi.logout, {}, accessToken);
}

async function endEach(): Promise<void> {
  const remaining = await vault.readAbandoned();
  for (const held of [...remaining]) {
    await endOnServer(held).catch((error: unknown) => {
      if (!isUnauthorized(error)) throw error;
    });
    remaining.shift();
    await vault.writeAbandoned(remaining);
  }
}

/** Tells the server of the sessions that were signed out here. What fails is kept for next time. */
export function endAbandonedSessions(): Promise<unknown> {
  queue = queue.then(() => vault.exclusively(endEach)).catch(() => {});
  return queue;
}

export async function abandonSession(): Promise<void> {
  const { refreshToken, deviceKey, attemptId = randomUUID() } = await vault.read();
  const earlier = await vault.readAbandoned();
  await vault.writeAbandoned([...earlier, { refreshToken, deviceKey, attemptId }]);
}
