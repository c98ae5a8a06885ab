import { authApi } from '@rigdeck/contract';
import { endAbandonedSessions } from '@/lib/abandoned-sessions';
import { callApi } from '@/lib/api';
import { deviceLabel } from '@/lib/device-label';
import { beginSession } from '@/lib/session';
import { vault } from '@/lib/vault';
import { awaitCode } from '@/stores/session';

export interface Credentials {
  email: string;
  password: string;
}

export async function signIn({ email, password }: Credentials): Promise<'signedIn' | 'needsCode'> {
  // First, since in a browser the new session's cookie replaces the old one's.
  await endAbandonedSessions();
  const deviceKey = await vault.readDeviceKey(email);
  const reply = await callApi(authApi.login, {
    body: { email, password, deviceKey, deviceLabel: deviceLabel() },
  });
  if ('challengeId' in reply) {
    awaitCode({ challenge: reply, email, reason: 'signIn' });
    return 'needsCode';
  }
  await beginSession(reply, email);
  return 'signedIn';
}

/** The account exists only once the mailed code is accepted. */
export async function startRegistration({ email, password }: Credentials): Promise<void> {
  await endAbandonedSessions();
  const challenge = await callApi(authApi.register, {
    body: { email, password, deviceLabel: deviceLabel() },
  });
  awaitCode({ challenge, email, reason: 'register' });
}
