import { SECOND, type PushNotice } from '@rigdeck/contract';
import type { Context } from '../platform/context';

export interface PushSender {
  send(token: string, title: string, body: string, data: PushNotice['data']): Promise<void>;
}

function webhookSender(url: URL): PushSender {
  return {
    async send(token, title, body, data) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ token, title, body, data }),
        // A redirect could lead off TLS.
        redirect: 'error',
        signal: AbortSignal.timeout(10 * SECOND),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`the push gateway answered ${response.status}`);
    },
  };
}

/** The local sender only logs. Every push is in the account's feed, whichever sender is used. */
export function pushSenderOf({ config, log }: Context): PushSender {
  if (config.pushWebhookUrl) return webhookSender(config.pushWebhookUrl);
  return { send: async (_token, title, body, data) => log.info({ title, body, data }, 'push') };
}
