import { authApi } from '@rigdeck/contract';
import { beforeEndingAbandoned } from '@/lib/abandoned-sessions';
import { callApi } from '@/lib/api';
import { deviceLabel } from '@/lib/device-label';
import { awaitCode } from '@/lib/pending-verification';
import { beginSession } from '@/lib/session';
import { vault } from '@/lib/vault';

export interface Credentials {
  email: string;
  password: string;
}

export function signIn({ email, password }: Credentials): Promise<void> {
  return beforeEndingAbandoned(async () => {
    const deviceKey = await vault.readDeviceKey(email);
    const reply = await callApi(authApi.login, {
      body: { email, password, deviceKey, deviceLabel: deviceLabel() },
    });
    if ('challengeId' in reply) awaitCode(reply, email, 'signIn');
    else await beginSession(reply, email);
  });
}

/** The account exists only once the mailed code is accepted. */
export async function startRegistration({ email, password }: Credentials): Promise<void> {
  const challenge = await callApi(authApi.register, {
    body: { email, password, deviceLabel: deviceLabel() },
  });
  awaitCode(challenge, email, 'register');
}
