import { createHash } from 'node:crypto';
import { loginToken } from './login-token';
import type { Machine } from './machine';
import type { WebReply, WebRequest } from './servers';

const REALM = 'antMiner Configuration';

const md5 = (text: string): string => createHash('md5').update(text).digest('hex');

/** Gives the 401 for a request without root's digest. A reboot makes earlier nonces stale. */
export function digestGuard(machine: Machine): (request: WebRequest) => WebReply | undefined {
  const currentNonce = loginToken(machine);
  return ({ route, authorization }) => {
    const nonce = currentNonce();
    const given = Object.fromEntries(
      [...authorization.matchAll(/(\w+)="?([^",]*)/g)].map(([, name, value]) => [name, value]),
    );
    const secret = md5(`root:${REALM}:${machine.state.password}`);
    const target = md5(route.replace(' ', ':'));
    const expected = md5(`${secret}:${nonce}:${given.nc}:${given.cnonce}:auth:${target}`);
    if (given.username === 'root' && given.response === expected) return undefined;
    const challenge = `Digest realm="${REALM}", nonce="${nonce}", qop="auth"`;
    return { status: 401, headers: { 'WWW-Authenticate': challenge } };
  };
}
