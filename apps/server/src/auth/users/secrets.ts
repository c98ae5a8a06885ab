import { randomBytes } from 'node:crypto';
import type { Context } from '../../platform/context';

type SecretKind = 'device key' | 'refresh token' | 'email code' | 'reset code' | 'not-me link';

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** What is stored in a secret's place. Being keyed, it may be looked up and compared as it is. */
export const hashSecret = (ctx: Context, kind: SecretKind, secret: string): string =>
  ctx.keys.hmac(`stored ${kind}`, secret);
