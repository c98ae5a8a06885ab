import { randomUUID } from 'node:crypto';
import { authApi, type EndpointRequest, type Locale } from '@rigdeck/contract';
import { recordActivity } from '../../activity/activity';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Api } from '../../platform/http/api';
import { ApiError } from '../../platform/http/api-error';
import { findAuthenticator, spendCode, wrongAuthenticatorCode } from '../authenticator/codes';
import { codeFits, lockChallenge } from '../challenges/challenges';
import { countWrongCode, signInLock } from '../challenges/code-lock';
import { hasEnded, refusalDetails, stateOf } from '../challenges/state';
import { revokeSession } from '../sessions/revocation';
import { actorOf, type Grant } from '../sessions/sessions';
import { deliverTokens } from '../sessions/token-delivery';
import type { ChallengeRow, UserRow } from '../users/tables';
import { acceptChallenge, repeatAcceptance } from './accept-challenge';
import { refuseIfRegistrationClosed } from './register';

type Answer = EndpointRequest<typeof authApi.verifyCode>['body'];

/** Counts a wrong code, and adds to its refusal any lock or end that it has just caused. */
async function countAndRefuse(
  ctx: Context,
  trx: Db,
  before: ChallengeRow,
  user: UserRow | undefined,
  { code, details }: ApiError,
): Promise<ApiError> {
  const challenge = await trx
    .updateTable('challenges')
    .set({ wrong_codes: before.wrong_codes + 1 })
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (!user) return new ApiError(code, refusalDetails(ctx, challenge));
  const actor = actorOf({ ...challenge, user_id: user.id });
  const counted = await countWrongCode(ctx, trx, user, actor);
  if (challenge.session_id && hasEnded(ctx, challenge)) {
    await revokeSession(ctx, trx, user.id, challenge.session_id);
    await recordActivity(ctx, trx, actor, { kind: 'session_revoked' });
  }
  return new ApiError(code, { ...details, ...refusalDetails(ctx, challenge, counted) });
}

/** A refusal is returned, not thrown, so that the count of wrong codes is committed. */
async function checkAnswer(
  ctx: Context,
  trx: Db,
  { challengeId, code, authenticatorCode, attemptId = randomUUID() }: Answer,
  locale: Locale,
): Promise<Grant | ApiError> {
  const { challenge, user } = await lockChallenge(trx, challengeId);
  if (!challenge) return new ApiError('wrong_code', { challengeState: 'ended' });
  const seed = `${challengeId} ${code} ${attemptId}`;
  const repeated = await repeatAcceptance(ctx, trx, challenge, seed);
  if (repeated) return repeated;

  if (challenge.registration) refuseIfRegistrationClosed(ctx);
  // The lock spares a session that waits in a new country, which has five tries of its own.
  const lock = user && !challenge.session_id && !hasEnded(ctx, challenge) && signInLock(ctx, user);
  if (lock) return lock;
  const state = stateOf(ctx, challenge);
  if (state) {
    const refusal = state === 'too_many_codes' ? 'challenge_ended' : 'wrong_code';
    return new ApiError(refusal, refusalDetails(ctx, challenge, user));
  }
  if (!codeFits(ctx, challenge, code)) {
    return countAndRefuse(ctx, trx, challenge, user, new ApiError('wrong_code'));
  }

  const authenticator = user && (await findAuthenticator(trx, user.id));
  if (authenticator) {
    if (!authenticatorCode) return new ApiError('authenticator_required');
    const actor = actorOf({ ...challenge, user_id: user.id });
    if (!(await spendCode(ctx, trx, authenticator, authenticatorCode, actor))) {
      return countAndRefuse(ctx, trx, challenge, user, wrongAuthenticatorCode(locale));
    }
  }
  const grant = await acceptChallenge(ctx, trx, challenge, user, seed);
  return grant ?? new ApiError('wrong_code', { challengeState: 'ended' });
}

export function serveVerifyCode(api: Api, ctx: Context): void {
  api.serve(authApi.verifyCode, async ({ body, locale, reply }) => {
    const outcome = await ctx.db
      .transaction()
      .execute((trx) => checkAnswer(ctx, trx, body, locale));
    if (outcome instanceof ApiError) throw outcome;
    return deliverTokens(ctx, reply, outcome);
  });
}
