import { authApi, SECOND } from '@rigdeck/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, type Form } from '@/shared/hooks/use-form';
import { stepOf, type Verification, type VerificationStep } from '@/stores/verification';
import { answerChallenge, mailAnotherCode, reportNotMe } from '../services/challenge';

export interface VerificationView {
  step: VerificationStep;
  /** Both are 0 when there is nothing to wait for. */
  lockedForMs: number;
  resendInMs: number;
  /** Its data says whether a code was sent. */
  resend: UseMutationResult<boolean, Error, void>;
  notMe: () => Promise<void>;
}

export function useVerification(pending: Verification): VerificationView {
  const [lastTick, setLastTick] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setLastTick(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);
  const now = Math.max(lastTick, pending.changedAt);
  return {
    step: stepOf(pending, now),
    lockedForMs: Math.max(0, pending.lockedUntil - now),
    resendInMs: Math.max(0, pending.resendAt - now),
    resend: useMutation({ mutationFn: () => mailAnotherCode(pending) }),
    notMe: () => reportNotMe(pending),
  };
}

const codesSchema = authApi.verifyCode.body.pick({ code: true, authenticatorCode: true });

export function useCodeEntry(
  pending: Verification,
): Form<{ code: string; authenticatorCode: string }> {
  return useForm({
    schema: codesSchema,
    initial: { code: '', authenticatorCode: '' },
    toInput: (codes) => (pending.needsAuthenticator ? codes : { code: codes.code }),
    fieldOfError: { wrong_code: 'code' },
    onSubmit: (codes) => answerChallenge(pending, codes),
  });
}
