import type { NoticeData, PushToken, Severity } from '@rigdeck/contract';
import type { Logger } from 'pino';
import { sendRequest } from './http-request';

interface PushRouting {
  platform: PushToken['platform'];
  /** The app has one Android notification channel for each severity. */
  channelId: Severity;
}

/** Throws to have the push tried again. */
export interface PushSender {
  send(
    token: string,
    title: string,
    body: string,
    data: NoticeData,
    routing: PushRouting,
  ): Promise<void>;
}

/** Phones get the push from the feed and the live socket, so this only leaves a record. */
export function localSender(log: Logger): PushSender {
  return { send: async (_token, title, body, data) => log.info({ title, body, data }, 'push') };
}

export function webhookSender(url: URL): PushSender {
  const post = { method: 'POST', headers: { 'content-type': 'application/json' } };
  return {
    send: (token, title, body, data, routing) =>
      sendRequest(url, post, JSON.stringify({ token, title, body, data, ...routing })),
  };
}
