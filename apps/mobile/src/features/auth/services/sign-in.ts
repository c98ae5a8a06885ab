import { authApi } from '@rigdeck/contract';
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
  const challenge = await callApi(authApi.register, {
    body: { email, password, deviceLabel: deviceLabel() },
  });
  awaitCode({ challenge, email, reason: 'register' });
}
