import { MINUTE, type Access } from '@rigdeck/contract';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { anyOf } from '../platform/db/database';
import type { Location } from '../platform/geo';
import type { Caller } from '../platform/http/api';
import { ApiError } from '../platform/http/api-error';
import { readAccessToken } from './sessions/access-token';
import { reviewTrust } from './sessions/trust';
import { findSession } from './sessions/sessions';
import type { SessionRow } from './users/tables';
import { lockUser } from './users/users';
import { locateCaller } from './location/caller-location';

const STEP_UP_MS = 10 * MINUTE;
const REVIEW_EVERY_MS = MINUTE;

async function requireTrust(ctx: Context, seen: SessionRow, location: Location): Promise<void> {
  // The usual request: its region was found known a moment ago, so it needs no other query.
  const isFresh = after(seen.last_seen_at, REVIEW_EVERY_MS) > ctx.clock.now();
  if (seen.trusted && seen.region === location.region && isFresh) return;

  const challenge = await ctx.db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, seen.user_id);
    const session = await findSession(ctx, trx, seen.id);
    if (!user || !session) throw new ApiError('invalid_token');
    const owed = await reviewTrust(ctx, trx, user, session, location);
    // Having been seen is not worth a tap's wait for the disk: the next request notes it again.
    if (!owed) await sql`set local synchronous_commit = off`.execute(trx);
    return owed;
  });
  if (challenge) throw new ApiError('verification_required', { challenge });
}

/** A socket passes its token. For a route it is the bearer header. */
export async function authenticate(
  ctx: Context,
  request: FastifyRequest,
  access: Exclude<Access, 'public'>,
  token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '',
): Promise<Caller> {
  const location = await locateCaller(ctx, request);
  const subject = await readAccessToken(ctx, token);
  const session = await findSession(ctx, ctx.db, subject.sessionId);
  if (!session) throw new ApiError('invalid_token');
  if (access !== 'anySession') await requireTrust(ctx, session, location);
  if (access === 'stepUp' && after(session.password_given_at, STEP_UP_MS) < ctx.clock.now()) {
    throw new ApiError('step_up_required');
  }
  return { ...subject, deviceLabel: session.device_label, place: location.place, isScript: false };
}

/** Whether each session that has not ended is still trusted. Open sockets are held against this. */
export async function trustOfSessions(ctx: Context, ids: string[]): Promise<Map<string, boolean>> {
  const sessions = await ctx.db
    .selectFrom('sessions')
    .select(['id', 'trusted'])
    .where('id', '=', anyOf(ids))
    .where('expires_at', '>', ctx.clock.now())
    .execute();
  return new Map(sessions.map(({ id, trusted }) => [id, trusted]));
}
