import { MINUTE } from '@rigdeck/contract';
import type { FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';

const LIFETIME_MS = 10 * MINUTE;
const ISSUER = 'rigdeck';
const AUDIENCE = 'rigdeck-app';

export interface TokenSubject {
  userId: string;
  sessionId: string;
}

export function signAccessToken(ctx: Context, subject: TokenSubject): Promise<string> {
  const now = ctx.clock.now();
  return new SignJWT({ sid: subject.sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuer(ISSUER)
    .setAudience(AUDIENCE)
    .setSubject(subject.userId)
    .setIssuedAt(now)
    .setExpirationTime(after(now, LIFETIME_MS))
    .sign(ctx.keys.derive('access token'));
}

export const bearerOf = ({ headers }: FastifyRequest): string =>
  headers.authorization?.replace(/^Bearer /i, '') ?? '';

/** Returns nothing unless this server signed the token, and it is within its lifetime. */
export async function readAccessToken(
  ctx: Context,
  token: string,
  { evenIfExpired = false } = {},
): Promise<TokenSubject | undefined> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(
      token,
      ctx.keys.derive('access token'),
      {
        algorithms: ['HS256'],
        issuer: ISSUER,
        audience: AUDIENCE,
        currentDate: ctx.clock.now(),
        clockTolerance: evenIfExpired ? '1 year' : 0,
      },
    );
    return { userId: payload.sub, sessionId: payload.sid };
  } catch {
    return undefined;
  }
}
