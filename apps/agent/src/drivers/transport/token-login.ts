import { MINUTE } from '@rigdeck/contract';
import { MinerError, type MinerAddress } from '../driver';
import { dig, textOf } from '../parsing/values';
import { orNothing } from './connection';
import { httpClient, jsonOf, type HttpClient } from './http';

const TOO_MANY_TRIES = 429;
const PAUSE_MS = { wrong_password: 5 * MINUTE, not_ready: MINUTE };

/** Kept by address, since the driver is made afresh after every failed poll. */
const refusals = new WeakMap<MinerAddress, { code: keyof typeof PAUSE_MS; until: number }>();

/**
 * Logs in when a page answers 401, and keeps the token until that happens again. After a refused
 * login, reads wait before the next, so that polling does not get the owner locked out.
 */
export function tokenLoginClient(
  address: MinerAddress,
  login: { path: string; json: unknown; tokenPrefix: string },
): HttpClient {
  const client = httpClient(address);
  let authorization: string | undefined;
  let loggingIn: Promise<void> | undefined;

  async function fetchToken(): Promise<void> {
    const reply = await orNothing(client({ method: 'POST', path: login.path, json: login.json }));
    // Not a NoReply, which would say that the write waiting for this token may have run.
    if (!reply) throw new MinerError('unreachable');
    const token = reply.status === 401 ? '' : textOf(dig(jsonOf(reply), 'token'));
    if (token) {
      authorization = login.tokenPrefix + token;
      refusals.delete(address);
      return;
    }
    const code =
      reply.status === TOO_MANY_TRIES
        ? (refusals.get(address)?.code ?? 'not_ready')
        : 'wrong_password';
    refusals.set(address, { code, until: performance.now() + PAUSE_MS[code] });
    throw new MinerError(code);
  }

  return async (request) => {
    const isWrite = request.method !== undefined;
    // A write with no token is sure to be turned away, so that round trip is spared.
    if (authorization || !isWrite) {
      const reply = await client({ ...request, authorization });
      if (reply.status !== 401) return reply;
    }
    const refusal = refusals.get(address);
    if (!isWrite && refusal && performance.now() < refusal.until)
      throw new MinerError(refusal.code);
    await (loggingIn ??= fetchToken().finally(() => (loggingIn = undefined)));
    return client({ ...request, authorization });
  };
}
