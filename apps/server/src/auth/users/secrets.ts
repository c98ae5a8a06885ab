import { randomBytes } from 'node:crypto';
import { CROCKFORD_ALPHABET, LONG_CODE_LENGTH } from '@rigdeck/contract';
import type { Context } from '../../platform/context';

type SecretKind =
  | 'device key'
  | 'refresh token'
  | 'email code'
  | 'reset code'
  | 'recovery code'
  | 'not-me link'
  | 'api token';

export const newSecret = (encoding: 'base64url' | 'hex' = 'base64url'): string =>
  randomBytes(32).toString(encoding);

/** The same seed gives the same secret, so a lost reply can be repeated without being stored. */
export const deriveSecret = (ctx: Context, kind: SecretKind, seed: string): string =>
  ctx.keys.hmac(`derived ${kind}`, seed);

/** Shortens a secret to a code that a person can type. */
export const typeableCode = (secret: string): string =>
  Array.from(
    Buffer.from(secret, 'base64url').subarray(0, LONG_CODE_LENGTH),
    (byte) => CROCKFORD_ALPHABET[byte % CROCKFORD_ALPHABET.length],
  ).join('');

/** Stored in place of a secret. It is keyed, so comparing it in plain SQL leaks nothing. */
export const hashSecret = (ctx: Context, kind: SecretKind, secret: string): string =>
  ctx.keys.hmac(`stored ${kind}`, secret);
