// The verification screen as a pure state machine. Times are by this device's clock.
//
//   code ---right code, authenticator enrolled---> authenticator ---right code---> signed in
//   code, authenticator ---10 minutes---> codeExpired ---resend---> code
//   code, authenticator ---a sign-in's fifth wrong code---> locked ---15 minutes---> codeExpired
//   any step ---the server says that it is over---> an Ending, which only leads off the screen
import {
  type Challenge,
  type ChallengeState,
  CODE_LIFETIME_S,
  type ErrorBody,
  RESEND_COOLDOWN_S,
  SECOND,
} from '@rigdeck/contract';

export type Ending =
  | 'signInEnded'
  | 'registrationEnded'
  | 'registrationFailed'
  | 'sessionRevoked'
  | 'resetRequired'
  | 'notMeFailed';

export type VerificationStep = 'code' | 'authenticator' | 'codeExpired' | 'locked' | Ending;

export interface Verification {
  challenge: Challenge;
  email: string;
  reason: 'signIn' | 'register' | 'newCountry';
  /** Sent with every answer, so that one whose reply was lost can be repeated. */
  attemptId: string;
  codeExpiresAt: number;
  resendAt: number;
  lockedUntil: number;
  needsAuthenticator: boolean;
  ending: Ending | null;
  /** When it last changed. */
  changedAt: number;
}

type Refusal = { code: string } & Pick<
  ErrorBody['error'],
  'challengeState' | 'resetRequired' | 'retryAfterS' | 'fields'
>;

export type VerificationEvent =
  { type: 'resent' } | { type: 'refused' | 'notMeRefused'; refusal: Refusal };

export function startVerification(
  facts: Pick<Verification, 'challenge' | 'email' | 'reason' | 'attemptId'>,
  now: number,
): Verification {
  return {
    ...facts,
    codeExpiresAt: now + facts.challenge.codeExpiresInS * SECOND,
    resendAt: now + facts.challenge.resendInS * SECOND,
    lockedUntil: 0,
    needsAuthenticator: false,
    ending: null,
    changedAt: now,
  };
}

function endingOf(reason: Verification['reason'], state: ChallengeState): Ending {
  if (reason === 'register')
    return state === 'too_many_codes' ? 'registrationFailed' : 'registrationEnded';
  return reason === 'signIn' ? 'signInEnded' : 'sessionRevoked';
}

function afterRefusal(before: Verification, refusal: Refusal, now: number): Verification | null {
  const { code, challengeState, resetRequired, retryAfterS, fields } = refusal;
  // The session has ended, or was verified in another tab. Its next request shows which.
  if (before.reason === 'newCountry' && challengeState === 'ended') return null;
  const next = { ...before, changedAt: now };
  if (code === 'authenticator_required') next.needsAuthenticator = true;
  if (code === 'wrong_code') next.needsAuthenticator = Boolean(fields?.authenticatorCode);
  if (retryAfterS && code === 'rate_limited') {
    next.resendAt = now + retryAfterS * SECOND;
  } else if (retryAfterS) {
    next.lockedUntil = now + retryAfterS * SECOND;
    next.needsAuthenticator = false;
  }
  if (challengeState === 'code_expired') next.codeExpiresAt = next.resendAt = now;
  else if (challengeState) next.ending = endingOf(before.reason, challengeState);
  if (resetRequired || code === 'password_reset_required') next.ending = 'resetRequired';
  return next;
}

/** Null when the screen is no longer needed. */
export function nextVerification(
  before: Verification,
  event: VerificationEvent,
  now: number,
): Verification | null {
  switch (event.type) {
    case 'resent':
      return {
        ...before,
        codeExpiresAt: now + CODE_LIFETIME_S * SECOND,
        resendAt: now + RESEND_COOLDOWN_S * SECOND,
        needsAuthenticator: false,
        changedAt: now,
      };
    case 'refused':
      return afterRefusal(before, event.refusal, now);
    case 'notMeRefused':
      return event.refusal.code === 'challenge_ended'
        ? { ...before, ending: 'notMeFailed', lockedUntil: 0 }
        : before;
  }
}

export function stepOf(verification: Verification, now: number): VerificationStep {
  if (verification.ending) return verification.ending;
  if (now < verification.lockedUntil) return 'locked';
  if (verification.needsAuthenticator) return 'authenticator';
  return now < verification.codeExpiresAt ? 'code' : 'codeExpired';
}
