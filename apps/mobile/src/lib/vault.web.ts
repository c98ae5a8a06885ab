import type { HeldTokens, Vault } from './vault-types';

const ATTEMPT_ITEM = 'rigdeck.refreshAttempt';

let inMemory: HeldTokens = {};

/** The refresh token and the device key are HttpOnly cookies, which no script sees. */
export const vault: Vault = {
  read: async () => ({ ...inMemory, attemptId: localStorage.getItem(ATTEMPT_ITEM) ?? undefined }),
  write: async ({ accessToken, expiresAt, attemptId }) => {
    inMemory = { accessToken, expiresAt };
    if (attemptId) localStorage.setItem(ATTEMPT_ITEM, attemptId);
    else localStorage.removeItem(ATTEMPT_ITEM);
  },
  clear: () => vault.write({}),
  readDeviceKey: async () => undefined,
  writeDeviceKey: async () => {},
};
