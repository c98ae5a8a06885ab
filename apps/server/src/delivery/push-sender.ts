import { SECOND, type PushNotice } from '@rigdeck/contract';
import type { Logger } from 'pino';

/** Throws to have the push tried again. */
export interface PushSender {
  send(token: string, title: string, body: string, data: PushNotice['data']): Promise<void>;
}

/** Phones get the push from the feed and the live socket, so this only leaves a record. */
export function localSender(log: Logger): PushSender {
  return { send: async (_token, title, body, data) => log.info({ title, body, data }, 'push') };
}

export function webhookSender(address: URL): PushSender {
  // fetch refuses a URL with a password in it, and would repeat it in the error.
  const url = Object.assign(new URL(address), { username: '', password: '' });
  const login = decodeURIComponent(`${address.username}:${address.password}`);
  const headers = new Headers({ 'content-type': 'application/json' });
  if (login !== ':') headers.set('authorization', `Basic ${Buffer.from(login).toString('base64')}`);
  return {
    async send(token, title, body, data) {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body: JSON.stringify({ token, title, body, data }),
        redirect: 'error',
        signal: AbortSignal.timeout(10 * SECOND),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`the push webhook answered ${response.status}`);
    },
  };
}
