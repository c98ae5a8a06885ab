import { DAY, SECOND, type Tokens, WEB_CLIENT_HEADER } from '@rigdeck/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../platform/context';
import { lockUser } from '../users/users';
import { signAccessToken } from './access-token';
import { sessionIdOf } from './refresh-token';
import { endSession } from './revocation';
import { findSession, type Grant } from './sessions';

const REFRESH_COOKIE = '__Host-rigdeck-refresh';
const cookieOptions = {
  httpOnly: true,
  secure: true,
  sameSite: 'strict',
  path: '/',
  // The most that browsers allow. It is the server that ends a session.
  maxAge: (400 * DAY) / SECOND,
} as const;

/** One for each account, so that two can share a browser. The name does not reveal the address. */
const deviceCookie = (ctx: Context, email: string): string =>
  `__Host-rigdeck-device-${ctx.keys.hmac('device cookie', email).slice(0, 12)}`;

/**
 * Another site can send neither: the header needs a preflight that we never allow, and a foreign
 * Origin was refused before this. A page of release 0.1.0 that is still open sends only its Origin.
 */
const isBrowser = ({ headers }: FastifyRequest): boolean =>
  headers[WEB_CLIENT_HEADER.name] === WEB_CLIENT_HEADER.value || Boolean(headers.origin);

const cookieOf = (request: FastifyRequest, name: string): string | undefined =>
  isBrowser(request) ? request.cookies[name] : undefined;

export const refreshTokenInCookie = (request: FastifyRequest): string | undefined =>
  cookieOf(request, REFRESH_COOKIE);

export const deviceKeyInCookie = (
  ctx: Context,
  request: FastifyRequest,
  email: string,
): string | undefined => cookieOf(request, deviceCookie(ctx, email));

/** A browser has one refresh cookie, so it could never again sign out of the session that it replaces. */
async function endReplacedSession(
  ctx: Context,
  request: FastifyRequest,
  newSessionId: string,
): Promise<void> {
  const id = sessionIdOf(ctx, refreshTokenInCookie(request) ?? '');
  const replaced = id && id !== newSessionId && (await findSession(ctx, ctx.db, id));
  if (!replaced) return;
  await ctx.db.transaction().execute(async (trx) => {
    await lockUser(trx, replaced.user_id);
    await endSession(trx, replaced.user_id, replaced.id);
  });
}

/** A browser gets the lasting secrets only where no script can read them. */
export async function deliverTokens(
  ctx: Context,
  reply: FastifyReply,
  grant: Grant,
): Promise<Tokens> {
  const { user, sessionId, refreshToken, deviceKey } = grant;
  const accessToken = await signAccessToken(ctx, { userId: user.id, sessionId });
  if (!isBrowser(reply.request)) return { accessToken, refreshToken, deviceKey };
  await endReplacedSession(ctx, reply.request, sessionId);
  reply.setCookie(REFRESH_COOKIE, refreshToken, cookieOptions);
  reply.setCookie(deviceCookie(ctx, user.email), deviceKey, cookieOptions);
  return { accessToken };
}

/** The device cookie stays, so the next sign-in needs no code. */
export function clearRefreshCookie(reply: FastifyReply): void {
  if (isBrowser(reply.request)) reply.clearCookie(REFRESH_COOKIE, cookieOptions);
}
