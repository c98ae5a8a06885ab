import { MINUTE } from '@rigdeck/contract';
import { jwtVerify, SignJWT } from 'jose';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { ApiError } from '../../platform/http/api-error';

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

export async function readAccessToken(ctx: Context, token: string): Promise<TokenSubject> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(
      token,
      ctx.keys.derive('access token'),
      { algorithms: ['HS256'], issuer: ISSUER, audience: AUDIENCE, currentDate: ctx.clock.now() },
    );
    return { userId: payload.sub, sessionId: payload.sid };
  } catch {
    throw new ApiError('invalid_token');
  }
}
