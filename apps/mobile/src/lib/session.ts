import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND, type Tokens } from '@rigdeck/contract';
import { jwtDecode } from 'jwt-decode';
import { Platform } from 'react-native';
import { useSession, type SignedOutNotice } from '@/stores/session';
import type { Verification } from '@/stores/verification';
import { abandonSession, endAbandonedSessions } from './abandoned-sessions';
import { runSignOutHooks } from './sign-out-hooks';
import { vault } from './vault';

/** Holds no secret. It lets a cold start count as signed in with no network or a locked vault. */
const ACCOUNT_ITEM = 'rigdeck.account';

interface AccessClaims {
  sub: string;
  sid: string;
  iat: number;
  exp: number;
}

export function holdTokens(tokens: Tokens, deviceKey: string | undefined): Promise<void> {
  const { iat, exp } = jwtDecode<AccessClaims>(tokens.accessToken);
  // Counted from now, so that a phone with a wrong clock neither refreshes always nor never.
  return vault.write({ ...tokens, deviceKey, expiresAt: Date.now() + (exp - iat) * SECOND });
}

/** Takes the tokens of a sign-in or of an accepted code. */
export async function beginSession(tokens: Tokens, email: string): Promise<void> {
  const { sub, sid } = jwtDecode<AccessClaims>(tokens.accessToken);
  const account = { userId: sub, sessionId: sid, email };
  if (tokens.deviceKey) await vault.writeDeviceKey(email, tokens.deviceKey);
  await holdTokens(tokens, await vault.readDeviceKey(email));
  await AsyncStorage.setItem(ACCOUNT_ITEM, JSON.stringify(account));
  useSession.setState({ phase: 'signedIn', account, pending: null, notice: null, typedEmail: '' });
}

/** Needs no network: the first request refreshes, and only a 401 from that signs out. */
export async function restoreSession(): Promise<void> {
  const saved = await AsyncStorage.getItem(ACCOUNT_ITEM);
  if (saved) useSession.setState({ phase: 'signedIn', account: JSON.parse(saved) });
}

async function dropFromMemory(
  notice: SignedOutNotice | null,
  pending: Verification | null = null,
): Promise<void> {
  useSession.setState({ phase: 'signedOut', account: null, pending, notice });
  await Promise.allSettled([vault.clear(), runSignOutHooks()]);
}

/** Wipes this device's side of a session that the server has already ended. */
export async function forgetSession(
  notice: SignedOutNotice | null = null,
  keptOnScreen?: Verification,
): Promise<void> {
  await Promise.allSettled([
    dropFromMemory(notice, keptOnScreen),
    AsyncStorage.removeItem(ACCOUNT_ITEM),
  ]);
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
