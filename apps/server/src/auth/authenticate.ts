import { MINUTE, type Access } from '@rigdeck/contract';
import type { FastifyRequest } from 'fastify';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { anyOf } from '../platform/db/database';
import type { Location } from '../platform/geo';
import type { Caller } from '../platform/http/api';
import { ApiError } from '../platform/http/api-error';
import { authenticateScript } from './api-tokens/authenticate-script';
import { API_TOKEN_PREFIX } from './api-tokens/tokens';
import { commitWithoutSync, isRecentUse } from './sessions/last-use';
import { bearerOf, readAccessToken } from './sessions/access-token';
import { reviewTrust } from './sessions/trust';
import { findSession, lockSession } from './sessions/sessions';
import type { SessionRow } from './users/tables';
import { locateCaller } from './location/caller-location';

const STEP_UP_MS = 10 * MINUTE;

async function requireTrust(ctx: Context, seen: SessionRow, location: Location): Promise<void> {
  if (seen.trusted && seen.region === location.region && isRecentUse(ctx, seen.last_seen_at))
    return;
  const challenge = await ctx.urgentDb.transaction().execute(async (trx) => {
    const { user, session } = await lockSession(ctx, trx, {
      userId: seen.user_id,
      sessionId: seen.id,
    });
    const owed = await reviewTrust(ctx, trx, user, session, location);
    if (!owed) await commitWithoutSync(trx);
    return owed;
  });
  if (challenge) throw new ApiError('verification_required', { challenge });
}

/** A socket passes its token. For a route it is the bearer header. */
export async function authenticate(
  ctx: Context,
  request: FastifyRequest,
  access: Exclude<Access, 'public'>,
  token = bearerOf(request),
): Promise<Caller> {
  const location = await locateCaller(ctx, request);
  if (token.startsWith(API_TOKEN_PREFIX)) return authenticateScript(ctx, token, access, location);
  const subject = await readAccessToken(ctx, token);
  const session = subject && (await findSession(ctx, ctx.urgentDb, subject.sessionId));
  if (!session) throw new ApiError('invalid_token');
  if (access !== 'anySession') await requireTrust(ctx, session, location);
  if (access === 'stepUp' && after(session.password_given_at, STEP_UP_MS) < ctx.clock.now()) {
    throw new ApiError('step_up_required');
  }
  return { ...subject, deviceLabel: session.device_label, place: location.place, isScript: false };
}

/** Whether each session that has not ended is still trusted. Open sockets are checked against this. */
export async function trustOfSessions(ctx: Context, ids: string[]): Promise<Map<string, boolean>> {
  const sessions = await ctx.db
    .selectFrom('sessions')
    .select(['id', 'trusted'])
    .where('id', '=', anyOf(ids))
    .where('expires_at', '>', ctx.clock.now())
    .execute();
  return new Map(sessions.map(({ id, trusted }) => [id, trusted]));
}
