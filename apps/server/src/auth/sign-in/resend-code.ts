import { authApi } from '@rigdeck/contract';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { ApiError } from '../../platform/http/api-error';
import {
  findChallenge,
  lockChallenge,
  mailCode,
  type FoundChallenge,
} from '../challenges/challenges';
import { refuseIfLocked } from '../challenges/code-lock';
import { hasEnded, refusalDetails, secondsToResend } from '../challenges/state';
import {
  spendMailOfNetwork,
  spendRegistrationMail,
  spendSessionMail,
  spendSignInMail,
} from '../mail/limits';
import type { ChallengeRow, UserRow } from '../users/tables';
import { locateCaller, type CallerLocation } from '../location/caller-location';

function requireResendable(ctx: Context, { challenge, user }: FoundChallenge): ChallengeRow {
  if (!challenge || hasEnded(ctx, challenge)) {
    throw new ApiError('challenge_ended', refusalDetails(ctx, challenge, user));
  }
  if (user && !challenge.session_id) refuseIfLocked(ctx, user);
  const retryAfterS = secondsToResend(ctx, challenge);
  if (retryAfterS > 0) throw new ApiError('rate_limited', { retryAfterS });
  return challenge;
}

async function spendMail(
  ctx: Context,
  challenge: ChallengeRow,
  user: UserRow | undefined,
  from: CallerLocation,
): Promise<void> {
  if (challenge.session_id) return spendSessionMail(ctx, challenge.session_id);
  if (user) return spendSignInMail(ctx, user);
  await spendMailOfNetwork(ctx, from);
  return spendRegistrationMail(ctx, challenge.email);
}

export function serveResendCode(api: Api, ctx: Context): void {
  api.serve(authApi.resendCode, async ({ body: { challengeId }, request }) => {
    const found = await findChallenge(ctx.db, challengeId);
    await spendMail(
      ctx,
      requireResendable(ctx, found),
      found.user,
      await locateCaller(ctx, request),
    );
    await ctx.db.transaction().execute(async (trx) => {
      await mailCode(ctx, trx, requireResendable(ctx, await lockChallenge(trx, challengeId)));
    });
  });
}
