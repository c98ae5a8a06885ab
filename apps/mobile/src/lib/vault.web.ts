import type { HeldTokens, Vault } from './vault-types';

const ATTEMPT_ITEM = 'rigdeck.refreshAttempt';
const ABANDONED_ITEM = 'rigdeck.abandoned';
const VERIFICATION_ITEM = 'rigdeck.verification';

let inMemory: HeldTokens = {};

/** The refresh token and the device key are HttpOnly cookies, which no script sees. */
export const vault: Vault = {
  read: async () => ({ ...inMemory, attemptId: localStorage.getItem(ATTEMPT_ITEM) ?? undefined }),
  write: async ({ accessToken, expiresAt, attemptId }) => {
    // A new token means that the cookie is a live session's, which must not be ended.
    if (accessToken && !attemptId) localStorage.removeItem(ABANDONED_ITEM);
    inMemory = { accessToken, expiresAt };
    if (attemptId) localStorage.setItem(ATTEMPT_ITEM, attemptId);
    else localStorage.removeItem(ATTEMPT_ITEM);
  },
  clear: () => vault.write({}),
  readAbandoned: async () => JSON.parse(localStorage.getItem(ABANDONED_ITEM) ?? '[]'),
  writeAbandoned: async (sessions) =>
    localStorage.setItem(ABANDONED_ITEM, JSON.stringify(sessions)),
  readVerification: async () => JSON.parse(localStorage.getItem(VERIFICATION_ITEM) ?? 'null'),
  writeVerification: async (pending) =>
    localStorage.setItem(VERIFICATION_ITEM, JSON.stringify(pending)),
  exclusively: async (work) => await navigator.locks.request('rigdeck.refresh', work),
  readDeviceKey: async () => undefined,
  writeDeviceKey: async () => {},
};
