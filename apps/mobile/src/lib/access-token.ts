import { authApi, errorCatalog, SECOND } from '@rigdeck/contract';
import { randomUUID } from 'expo-crypto';
import { useSession, type SignedInAccount } from '@/stores/session';
import { ApiError, isUnauthorized } from './api-error';
import { sendRequest } from './http';
import { currentLocale } from './i18n';
import { forgetSession, holdTokens } from './session';
import { vault } from './vault';
import type { HeldTokens } from './vault-types';

const EXPIRY_MARGIN_MS = 30 * SECOND;

let renewal: { account: SignedInAccount; token: Promise<string> } | null = null;

export function sessionEnded(): ApiError {
  const message = errorCatalog.invalid_token[currentLocale()];
  return new ApiError(401, { code: 'invalid_token', message });
}

function usableToken({ accessToken, expiresAt = 0 }: HeldTokens): string | undefined {
  return expiresAt - Date.now() > EXPIRY_MARGIN_MS ? accessToken : undefined;
}

async function rotate(account: SignedInAccount, staleToken: string | undefined): Promise<string> {
  const isCurrent = (): boolean => useSession.getState().account === account;
  const held = await vault.read();
  if (!isCurrent()) throw sessionEnded();
  const newer = usableToken(held);
  if (newer && newer !== staleToken) return newer;

  // Saved first: if the reply is lost, the same attempt gets the same answer at any later time.
  const { refreshToken, deviceKey, attemptId = randomUUID() } = held;
  await vault.write({ ...held, attemptId });
  const body = { refreshToken, deviceKey, attemptId };
  // The old access token lets a refusal say whether the account was deleted.
  const tokens = await sendRequest(authApi.refresh, { body }, held.accessToken).catch(
    async (error: unknown) => {
      if (isCurrent() && isUnauthorized(error)) {
        await forgetSession(error.accountDeleted ? 'deleted' : 'expired');
      }
      throw error;
    },
  );
  if (!isCurrent()) throw sessionEnded();
  await holdTokens(tokens, tokens.deviceKey ?? deviceKey);
  return tokens.accessToken;
}

/** A token other than the one that the server refused. Parallel callers share one refresh. */
export async function renewAccessToken(staleToken?: string): Promise<string> {
  const { account } = useSession.getState();
  if (!account) throw sessionEnded();
  if (renewal?.account !== account) {
    const token = vault
      .exclusively(() => rotate(account, staleToken))
      .finally(() => {
        if (renewal?.token === token) renewal = null;
      });
    renewal = { account, token };
  }
  return renewal.token;
}

export async function freshAccessToken(): Promise<string> {
  if (!useSession.getState().account) throw sessionEnded();
  return usableToken(await vault.read()) ?? renewAccessToken();
}
