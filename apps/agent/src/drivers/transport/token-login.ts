import { MinerError } from '../driver';
import { dig, textOf } from '../parsing/values';
import { jsonOf, type HttpClient } from './http';

/** Logs in when a page answers 401, and keeps the token until that happens again. */
export function withTokenLogin(
  client: HttpClient,
  login: { path: string; json: unknown; tokenPrefix: string },
): HttpClient {
  let authorization: string | undefined;
  let loggingIn: Promise<void> | undefined;

  async function logIn(): Promise<void> {
    const reply = await client({ method: 'POST', path: login.path, json: login.json });
    const token = textOf(dig(jsonOf(reply), 'token'));
    if (!token) throw new MinerError('wrong_password');
    authorization = login.tokenPrefix + token;
  }

  return async (request) => {
    const reply = await client({ ...request, authorization });
    if (reply.status !== 401) return reply;
    await (loggingIn ??= logIn().finally(() => (loggingIn = undefined)));
    return client({ ...request, authorization });
  };
}
