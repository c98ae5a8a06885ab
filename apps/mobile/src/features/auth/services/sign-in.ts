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
