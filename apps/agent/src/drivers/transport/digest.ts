import { createHash, randomBytes } from 'node:crypto';
import type { HttpClient, HttpRequest } from './http';

const md5 = (...parts: string[]): string => createHash('md5').update(parts.join(':')).digest('hex');

/** HTTP Digest with MD5. The nonce is kept, so that a request normally takes one round trip. */
export function withDigest(client: HttpClient, username: string, password: string): HttpClient {
  const cnonce = randomBytes(8).toString('hex');
  let challenge = '';
  let uses = 0;

  const offered = (name: string): string | undefined =>
    new RegExp(`\\b${name}="([^"]*)"`).exec(challenge)?.[1];

  function authorize({ method, path }: HttpRequest): string | undefined {
    const [realm, nonce, opaque] = ['realm', 'nonce', 'opaque'].map(offered);
    if (realm === undefined || nonce === undefined) return undefined;
    uses += 1;
    const nc = uses.toString(16).padStart(8, '0');
    const secret = md5(username, realm, password);
    const response = md5(secret, nonce, nc, cnonce, 'auth', md5(method ?? 'GET', path));
    const quoted = Object.entries({ username, realm, nonce, uri: path, cnonce, response, opaque })
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => `${name}=${JSON.stringify(value)}`);
    return `Digest ${quoted.join(', ')}, algorithm=MD5, qop=auth, nc=${nc}`;
  }

  return async (request) => {
    const reply = await client({ ...request, authorization: authorize(request) });
    if (reply.status !== 401) return reply;
    // A request that was answered with 401 did not run, so even a write may go again.
    challenge = reply.challenge;
    uses = 0;
    return client({ ...request, authorization: authorize(request) });
  };
}
