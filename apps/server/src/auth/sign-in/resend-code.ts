import { authApi, RESEND_COOLDOWN_S, SECOND } from '@rigdeck/contract';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { ApiError, notFound } from '../../platform/http/api-error';
import { secondsUntil } from '../../platform/throttle';
import { findChallenge, lockChallenge, mailCode } from '../challenges/challenges';
import { refuseIfLocked } from '../challenges/code-lock';
import {
  spendMailOfNetwork,
  spendRegistrationMail,
  spendSessionMail,
  spendSignInMail,
} from '../mail/limits';
import type { ChallengeRow } from '../users/tables';
import { findUser } from '../users/users';
import { locateCaller, type CallerLocation } from '../location/caller-location';

function dueForResend(ctx: Context, challenge: ChallengeRow | undefined): ChallengeRow {
  if (!challenge) throw notFound();
  const due = after(challenge.code_sent_at, RESEND_COOLDOWN_S * SECOND);
  if (due <= ctx.clock.now()) return challenge;
  throw new ApiError('rate_limited', { retryAfterS: secondsUntil(ctx, due) });
}

async function spendMail(
  ctx: Context,
  challenge: ChallengeRow,
  from: CallerLocation,
): Promise<void> {
  if (challenge.session_id) return spendSessionMail(ctx, challenge.session_id);
  if (challenge.registration) {
    await spendMailOfNetwork(ctx, from);
    return spendRegistrationMail(ctx, challenge.email);
  }
  const user = await findUser(ctx.db, 'email', challenge.email);
  if (!user) throw notFound();
  refuseIfLocked(ctx, user);
  return spendSignInMail(ctx, user);
}

export function serveResendCode(api: Api, ctx: Context): void {
  api.serve(authApi.resendCode, async ({ body: { challengeId }, request }) => {
    const seen = dueForResend(ctx, await findChallenge(ctx, ctx.db, challengeId));
    await spendMail(ctx, seen, await locateCaller(ctx, request));
    await ctx.db.transaction().execute(async (trx) => {
      const { challenge } = await lockChallenge(ctx, trx, challengeId);
      await mailCode(ctx, trx, dueForResend(ctx, challenge));
    });
  });
}
