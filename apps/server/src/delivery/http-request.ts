import { request as plainRequest } from 'node:http';
import { request as tlsRequest, type RequestOptions } from 'node:https';
import { SECOND } from '@rigdeck/contract';

const TIMEOUT_MS = 10 * SECOND;

export class RequestRefused extends Error {
  constructor(readonly status: number) {
    super(`the answer was HTTP ${status}`);
  }
}

/**
 * Resolves on a 2xx answer. It follows no redirect and reads no reply body.
 * A user and password in the URL go as Basic authentication.
 */
export function sendRequest(url: URL, options: RequestOptions, body?: string): Promise<void> {
  const request = url.protocol === 'http:' ? plainRequest : tlsRequest;
  const fixed = { agent: false, rejectUnauthorized: true, signal: AbortSignal.timeout(TIMEOUT_MS) };
  return new Promise((resolve, reject) => {
    request(url, { ...options, ...fixed }, (response) => {
      const status = response.statusCode ?? 0;
      response.destroy();
      if (status >= 200 && status < 300) resolve();
      else reject(new RequestRefused(status));
    })
      .on('error', reject)
      .on('close', () => reject(new Error('the connection closed with no answer')))
      .end(body);
  });
}
