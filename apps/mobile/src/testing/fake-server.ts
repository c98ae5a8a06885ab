import { randomUUID } from 'node:crypto';
import {
  checkInput,
  errorCatalog,
  type Endpoint,
  type ErrorBody,
  type ErrorCode,
} from '@rigdeck/contract';
import { httpClient } from '@/lib/http';
import { beginSession } from '@/lib/session';

export const owner = { userId: randomUUID(), sessionId: randomUUID(), email: 'owner@example.com' };

class Refusal {
  constructor(readonly error: ErrorBody['error']) {}
}

/** Return it from a handler to answer with one of the contract's errors. */
export const refuse = (code: ErrorCode, extra = {}) =>
  new Refusal({ code, message: errorCatalog[code].en, ...extra });

/** Return it from a handler to lose the reply. */
export const NO_REPLY = Symbol('no reply');

let routes = [];

/**
 * Answers an endpoint with a value, or with what a (possibly async) handler returns. The newest
 * answer wins, and a route with none acts as an unreachable server. Returns the requests so far.
 */
export function answer(endpoint: Endpoint, reply?: unknown) {
  const requests = [];
  const pattern = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  routes.unshift({ endpoint, pattern, reply, requests });
  return requests;
}

export function resetFakeServer() {
  routes = [];
  httpClient.defaults.adapter = async (config) => {
    const [path, search] = config.url.split('?');
    const route = routes.find(
      ({ endpoint, pattern }) =>
        endpoint.method === config.method.toUpperCase() && pattern.test(path),
    );
    if (!route) throw new Error('Network Error');
    const { endpoint, pattern, reply, requests } = route;
    const request = {
      origin: config.baseURL,
      params: { ...pattern.exec(path).groups },
      query: Object.fromEntries(new URLSearchParams(search)),
      body: config.data && JSON.parse(config.data),
      headers: config.headers.toJSON(),
    };
    requests.push(request);
    const checked = endpoint.body && checkInput(endpoint.body, request.body, 'en');
    let data = reply;
    if (checked?.ok === false) data = refuse('bad_request', { fields: checked.fields });
    else if (typeof reply === 'function') data = await reply(request);
    if (data === NO_REPLY) throw new Error('Network Error');
    const status =
      data instanceof Refusal
        ? errorCatalog[data.error.code].status
        : data === undefined
          ? 204
          : 200;
    return { status, statusText: '', headers: {}, config, data: JSON.stringify(data) };
  };
}

export function issueTokens(lifetimeS = 600) {
  const claims = {
    sub: owner.userId,
    sid: owner.sessionId,
    jti: randomUUID(),
    iat: 1000,
    exp: 1000 + lifetimeS,
  };
  return {
    accessToken: `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`,
    refreshToken: randomUUID(),
    deviceKey: 'device-key',
  };
}

export async function signInAsOwner(tokens = issueTokens()) {
  await beginSession(tokens, owner.email);
  return tokens;
}

export const aChallenge = () => ({
  challengeId: randomUUID(),
  deviceLabel: 'Test phone',
  location: { kind: 'located', city: 'Berlin', country: 'DE' },
  codeExpiresInS: 600,
  resendInS: 60,
});
