import { authApi } from '@rigdeck/contract';
import { recordActivity } from '../../activity/activity';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Api } from '../../platform/http/api';
import { ApiError } from '../../platform/http/api-error';
import { codeFits, hasLiveCode, lockChallenge } from '../challenges/challenges';
import {
  countWrongCode,
  lockedUntil,
  signInLock,
  WRONG_CODES_TO_LOCK,
} from '../challenges/code-lock';
import { insertUser } from './create-account';
import { addDevice } from '../sessions/devices';
import { deliverTokens } from '../sessions/token-delivery';
import { refuseIfRegistrationClosed } from './register';
import { revokeSessions } from '../sessions/revocation';
import { restoreTrust } from '../sessions/trust';
import { actorOf, openSession, type Grant } from '../sessions/sessions';
import type { ChallengeRow, UserRow } from '../users/tables';

/** The account's lock spares a session that waits in a new country: it has five tries of its own. */
function barOn(ctx: Context, challenge: ChallengeRow, user?: UserRow): ApiError | undefined {
  if (!challenge.registration)
    return user && !challenge.session_id ? signInLock(ctx, user) : undefined;
  const isSpent = challenge.wrong_codes >= WRONG_CODES_TO_LOCK;
  return isSpent ? lockedUntil(ctx, challenge.expires_at) : undefined;
}

async function reject(
  ctx: Context,
  trx: Db,
  challenge: ChallengeRow,
  user?: UserRow,
): Promise<void> {
  const wrong_codes = challenge.wrong_codes + 1;
  await trx.updateTable('challenges').set({ wrong_codes }).where('id', '=', challenge.id).execute();
  if (!user) return;
  await countWrongCode(ctx, trx, user, challenge);
  if (challenge.session_id && wrong_codes >= WRONG_CODES_TO_LOCK) {
    await revokeSessions(ctx, trx, user.id, { only: challenge.session_id, forced: true });
    const actor = actorOf({ ...challenge, user_id: user.id });
    await recordActivity(ctx, trx, actor, { kind: 'session_revoked' });
  }
}

async function accept(
  ctx: Context,
  trx: Db,
  challenge: ChallengeRow,
  existing?: UserRow,
): Promise<Grant | undefined> {
  const { email, registration, session_id, place, region } = challenge;
  const user = registration ? await insertUser(ctx, trx, { email, ...registration }) : existing;
  if (!user) return undefined;
  await trx.deleteFrom('challenges').where('id', '=', challenge.id).execute();
  await trx.updateTable('users').set({ wrong_codes: 0 }).where('id', '=', user.id).execute();
  if (session_id) return restoreTrust(ctx, trx, user, session_id, challenge);
  return openSession(ctx, trx, user, {
    device: await addDevice(ctx, trx, user.id),
    deviceLabel: challenge.device_label,
    place,
    region,
    passwordGivenAt: challenge.created_at,
  });
}

/** A wrong code's refusal is returned, not thrown, so that its count is committed. */
async function judgeCode(
  ctx: Context,
  trx: Db,
  { challengeId, code }: { challengeId: string; code: string },
): Promise<Grant | ApiError | undefined> {
  const { challenge, user } = await lockChallenge(ctx, trx, challengeId);
  if (!challenge) return undefined;
  if (challenge.registration) refuseIfRegistrationClosed(ctx);
  const bar = barOn(ctx, challenge, user);
  if (bar || !hasLiveCode(ctx, challenge)) return bar;
  if (codeFits(ctx, challenge, code)) return accept(ctx, trx, challenge, user);
  await reject(ctx, trx, challenge, user);
  // The code that brings the lock also tells how long it lasts.
  const counted = await lockChallenge(ctx, trx, challengeId);
  const newBar = counted.challenge && barOn(ctx, counted.challenge, counted.user);
  return new ApiError('wrong_code', newBar?.details);
}

export function serveVerifyCode(api: Api, ctx: Context): void {
  api.serve(authApi.verifyCode, async ({ body, reply }) => {
    const outcome = await ctx.db.transaction().execute((trx) => judgeCode(ctx, trx, body));
    if (!outcome || outcome instanceof ApiError) throw outcome ?? new ApiError('wrong_code');
    return deliverTokens(ctx, reply, outcome);
  });
}
