import { timingSafeEqual } from 'node:crypto';
import type { Context } from '../../platform/context';
import { newSecret } from '../users/secrets';

// A token is `session.secret.tag`. The tag tells a spent token of any age from an invented one,
// with no list of spent ones.
function tagged(ctx: Context, sessionId: string, secret: string): string {
  const body = `${sessionId}.${secret}`;
  return `${body}.${ctx.keys.hmac('refresh tag', body)}`;
}

export const firstRefreshToken = (ctx: Context, sessionId: string, secret = newSecret()): string =>
  tagged(ctx, sessionId, secret);

/** Always the same for the same token, so a lost reply can be given again without being stored. */
export const successorOf = (ctx: Context, sessionId: string, token: string): string =>
  tagged(ctx, sessionId, ctx.keys.hmac('refresh successor', token));

/** The session for which this server made the token, whether or not it is spent. */
export function sessionIdOf(ctx: Context, token: string): string | undefined {
  const [sessionId = '', secret = ''] = token.split('.');
  const given = Buffer.from(token);
  const genuine = Buffer.from(tagged(ctx, sessionId, secret));
  return given.length === genuine.length && timingSafeEqual(given, genuine) ? sessionId : undefined;
}
