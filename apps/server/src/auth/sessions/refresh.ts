import { authApi, SECOND } from '@rigdeck/contract';
import type { FastifyRequest } from 'fastify';
import { recordActivity } from '../../activity/activity';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Api } from '../../platform/http/api';
import { ApiError } from '../../platform/http/api-error';
import { bearerOf, readAccessToken } from './access-token';
import { findDevice } from './devices';
import { deviceKeyInCookie, deliverTokens, refreshTokenInCookie } from './token-delivery';
import { sessionIdOf, successorOf } from './refresh-token';
import { revokeSession } from './revocation';
import { hashSecret } from '../users/secrets';
import { reviewTrust } from './trust';
import { actorOf, findSession } from './sessions';
import type { SessionRow } from '../users/tables';
import { findUser, lockUser } from '../users/users';
import { warnOwner } from '../mail/warn-owner';
import { locateCaller } from '../location/caller-location';

const RACE_GRACE_MS = 10 * SECOND;
const REMEMBERED_ATTEMPTS = 20;

/** Returns the rotation to store for this attempt, or null if it reuses a spent token. */
function rotationWith(
  { refresh_hash, last_rotation: last }: SessionRow,
  spentHash: string,
  attemptId: string,
  now: number,
): SessionRow['last_rotation'] {
  if (spentHash === refresh_hash) return { spentHash, at: now, attemptIds: [attemptId] };
  if (spentHash !== last?.spentHash) return null;
  if (last.attemptIds.includes(attemptId)) return last;
  if (now - last.at > RACE_GRACE_MS) return null;
  return { ...last, attemptIds: [...last.attemptIds, attemptId].slice(0, REMEMBERED_ATTEMPTS) };
}

/** Gives the next token, or nothing if this one was spent before. */
async function rotate(
  ctx: Context,
  trx: Db,
  session: SessionRow,
  token: string,
  attemptId: string,
): Promise<string | undefined> {
  const spentHash = hashSecret(ctx, 'refresh token', token);
  const last_rotation = rotationWith(session, spentHash, attemptId, ctx.clock.now().getTime());
  if (!last_rotation) return undefined;
  const successor = successorOf(ctx, session.id, token);
  await trx
    .updateTable('sessions')
    .set({ last_rotation, refresh_hash: hashSecret(ctx, 'refresh token', successor) })
    .where('id', '=', session.id)
    .execute();
  return successor;
}

/** An app that never got the reply to its deletion learns here that it worked. */
async function refusal(ctx: Context, request: FastifyRequest): Promise<ApiError> {
  const subject = await readAccessToken(ctx, bearerOf(request), { evenIfExpired: true });
  const accountDeleted = subject && !(await findUser(ctx.db, 'id', subject.userId));
  return new ApiError('invalid_token', { accountDeleted });
}

export function serveRefresh(api: Api, ctx: Context): void {
  api.serve(authApi.refresh, async ({ body, request, reply }) => {
    const token = body.refreshToken ?? refreshTokenInCookie(request) ?? '';
    const sessionId = sessionIdOf(ctx, token);
    const seen = sessionId && (await findSession(ctx, ctx.db, sessionId));
    if (!seen) throw await refusal(ctx, request);
    const location = await locateCaller(ctx, request);

    const grant = await ctx.db.transaction().execute(async (trx) => {
      const user = await lockUser(trx, seen.user_id);
      const session = await findSession(ctx, trx, seen.id);
      if (!user || !session) return undefined;
      const key = body.deviceKey ?? deviceKeyInCookie(ctx, request, user.email);
      const device = await findDevice(ctx, trx, user.id, key);
      if (device?.id !== session.device_id) return undefined;

      const refreshToken = await rotate(ctx, trx, session, token, body.attemptId);
      if (refreshToken) {
        // In a new country the tokens are still given: all that they allow is to sign out.
        await reviewTrust(ctx, trx, user, session, location);
        return { user, sessionId: session.id, refreshToken, deviceKey: device.key };
      }
      const actor = actorOf({ ...session, place: location.place });
      await revokeSession(ctx, trx, user.id, session.id);
      await recordActivity(ctx, trx, actor, { kind: 'token_reused' });
      await warnOwner(ctx, trx, user, 'tokenReused', actor);
      return undefined;
    });
    if (!grant) throw await refusal(ctx, request);
    return deliverTokens(ctx, reply, grant);
  });
}
