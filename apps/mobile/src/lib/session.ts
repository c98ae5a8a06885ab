import AsyncStorage from '@react-native-async-storage/async-storage';
import { authApi, errorCatalog, SECOND, type Tokens } from '@rigdeck/contract';
import { randomUUID } from 'expo-crypto';
import { jwtDecode } from 'jwt-decode';
import { Platform } from 'react-native';
import { useSession, type SignedInAccount, type SignedOutNotice } from '@/stores/session';
import { abandonSession, endAbandonedSessions } from './abandoned-sessions';
import { ApiError, failedWith } from './api-error';
import { sendRequest } from './http';
import { currentLocale } from './i18n';
import { runSignOutHooks } from './sign-out-hooks';
import { vault } from './vault';
import type { HeldTokens } from './vault-types';

/** Holds no secret. It lets a cold start count as signed in with no network or a locked vault. */
const ACCOUNT_ITEM = 'rigdeck.account';
const EXPIRY_MARGIN_MS = 30 * SECOND;

interface AccessClaims {
  sub: string;
  sid: string;
  iat: number;
  exp: number;
}

let renewal: { account: SignedInAccount; token: Promise<string> } | null = null;

export function sessionEnded(): ApiError {
  const message = errorCatalog.invalid_token[currentLocale()];
  return new ApiError(401, { code: 'invalid_token', message });
}

function toHeld(tokens: Tokens, deviceKey = tokens.deviceKey): HeldTokens {
  const { iat, exp } = jwtDecode<AccessClaims>(tokens.accessToken);
  // Counted from now, so that a phone with a wrong clock neither refreshes always nor never.
  return { ...tokens, deviceKey, expiresAt: Date.now() + (exp - iat) * SECOND };
}

function usableToken({ accessToken, expiresAt = 0 }: HeldTokens): string | undefined {
  return expiresAt - Date.now() > EXPIRY_MARGIN_MS ? accessToken : undefined;
}

function requestRotation(
  { refreshToken, deviceKey }: HeldTokens,
  attemptId: string,
): Promise<Tokens> {
  return sendRequest(authApi.refresh, { body: { refreshToken, deviceKey, attemptId } });
}

/** For `.catch`: a session that turned up in a new country moves to the verification screen. */
export function noticeVerification(error: unknown): never {
  const { account } = useSession.getState();
  if (account && failedWith(error, 'verification_required') && error.challenge) {
    const pending = {
      challenge: error.challenge,
      email: account.email,
      reason: 'newCountry',
    } as const;
    useSession.setState({ phase: 'verifying', pending });
  }
  throw error;
}

async function rotate(account: SignedInAccount, staleToken: string | undefined): Promise<string> {
  const isCurrent = (): boolean => useSession.getState().account === account;
  const held = await vault.read();
  if (!isCurrent()) throw sessionEnded();
  const newer = usableToken(held);
  if (newer && newer !== staleToken) return newer;

  // Saved first: if the reply is lost, the same attempt gets the same answer at any later time.
  const attemptId = held.attemptId ?? randomUUID();
  await vault.write({ ...held, attemptId });
  const tokens = await requestRotation(held, attemptId).catch(async (error: unknown) => {
    if (!isCurrent()) throw error;
    if (error instanceof ApiError && error.status === 401) await forgetSession('expired');
    return noticeVerification(error);
  });
  if (!isCurrent()) throw sessionEnded();
  await vault.write(toHeld(tokens, tokens.deviceKey ?? held.deviceKey));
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

/** Takes the tokens of a sign-in or of an accepted code. */
export async function beginSession(tokens: Tokens, email: string): Promise<void> {
  const { sub, sid } = jwtDecode<AccessClaims>(tokens.accessToken);
  const account = { userId: sub, sessionId: sid, email };
  if (tokens.deviceKey) await vault.writeDeviceKey(email, tokens.deviceKey);
  await vault.write(toHeld(tokens, await vault.readDeviceKey(email)));
  await AsyncStorage.setItem(ACCOUNT_ITEM, JSON.stringify(account));
  useSession.setState({ phase: 'signedIn', account, pending: null, notice: null, typedEmail: '' });
}

/** Needs no network: the first request refreshes, and only a 401 from that signs out. */
export async function restoreSession(): Promise<void> {
  const saved = await AsyncStorage.getItem(ACCOUNT_ITEM);
  if (saved) useSession.setState({ phase: 'signedIn', account: JSON.parse(saved) });
}

async function dropFromMemory(notice: SignedOutNotice | null): Promise<void> {
  useSession.setState({ phase: 'signedOut', account: null, pending: null, notice });
  await Promise.allSettled([vault.clear(), runSignOutHooks()]);
}

/** Wipes this device's side of a session that the server has already ended. */
export async function forgetSession(notice: SignedOutNotice | null = null): Promise<void> {
  await Promise.allSettled([dropFromMemory(notice), AsyncStorage.removeItem(ACCOUNT_ITEM)]);
}

/** Signs out here at once, also with no network. The server is told as soon as it can be reached. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([abandonSession()]);
  await forgetSession();
  await endAbandonedSessions();
}

/** A browser's tabs share one cookie, so a sign-in or a sign-out in one holds for all. */
export function followOtherTabs(): void {
  if (Platform.OS !== 'web') return;
  window.addEventListener('storage', async ({ key }) => {
    if (key !== ACCOUNT_ITEM) return;
    await dropFromMemory(null);
    await restoreSession();
  });
}
