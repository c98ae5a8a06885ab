import {
  CODE_LIFETIME_S,
  RESEND_COOLDOWN_S,
  SECOND,
  type Challenge,
  type ChallengeState,
} from '@rigdeck/contract';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { ApiError } from '../../platform/http/api-error';
import { NOT_ME_LIFETIME_MS } from '../mail/warn-owner';
import type { ChallengeRow, UserRow } from '../users/tables';
import { signInLock, WRONG_CODES_TO_LOCK } from './code-lock';

function secondsLeft(ctx: Context, { code_sent_at }: ChallengeRow, spanS: number): number {
  const ageS = (ctx.clock.now().getTime() - code_sent_at.getTime()) / SECOND;
  return Math.max(0, Math.ceil(spanS - ageS));
}

export const secondsToResend = (ctx: Context, challenge: ChallengeRow): number =>
  secondsLeft(ctx, challenge, RESEND_COOLDOWN_S);

export const viewChallenge = (ctx: Context, challenge: ChallengeRow): Challenge => ({
  challengeId: challenge.id,
  deviceLabel: challenge.device_label,
  location: challenge.place,
  codeExpiresInS: secondsLeft(ctx, challenge, CODE_LIFETIME_S),
  resendInS: secondsToResend(ctx, challenge),
});

/** Undefined while the challenge takes a code. */
export function stateOf(ctx: Context, challenge: ChallengeRow): ChallengeState | undefined {
  // A sign-in has no limit of its own, since the account's lock covers it.
  const hasOwnLimit = challenge.registration !== null || challenge.session_id !== null;
  if (hasOwnLimit && challenge.wrong_codes >= WRONG_CODES_TO_LOCK) return 'too_many_codes';
  if (challenge.ended || challenge.expires_at <= ctx.clock.now()) return 'ended';
  return secondsLeft(ctx, challenge, CODE_LIFETIME_S) === 0 ? 'code_expired' : undefined;
}

/** True when not even a new code would help. */
export function hasEnded(ctx: Context, challenge: ChallengeRow): boolean {
  const state = stateOf(ctx, challenge);
  return state === 'ended' || state === 'too_many_codes';
}

export const allowsNotMe = (ctx: Context, challenge: ChallengeRow): boolean =>
  !hasEnded(ctx, challenge) || after(challenge.code_sent_at, NOT_ME_LIFETIME_MS) > ctx.clock.now();

/** What the app needs to offer a way on: the challenge's state, and any lock on signing in. */
export function refusalDetails(
  ctx: Context,
  challenge: ChallengeRow | undefined,
  user?: UserRow,
): ApiError['details'] {
  if (!challenge) return { challengeState: 'ended' };
  const isSignedIn = challenge.session_id !== null && !hasEnded(ctx, challenge);
  const lock = user && !isSignedIn ? signInLock(ctx, user) : undefined;
  return {
    challengeState: stateOf(ctx, challenge),
    ...(lock?.code === 'password_reset_required' ? { resetRequired: true } : lock?.details),
  };
}
