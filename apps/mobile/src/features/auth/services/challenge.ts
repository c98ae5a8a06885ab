import { authApi } from '@rigdeck/contract';
import { beforeEndingAbandoned } from '@/lib/abandoned-sessions';
import { callApi } from '@/lib/api';
import { ApiError } from '@/lib/api-error';
import { beginSession, forgetSession } from '@/lib/session';
import { carryEmail, useSession } from '@/stores/session';
import {
  nextVerification,
  stepOf,
  type Verification,
  type VerificationEvent,
} from '@/stores/verification';

async function advance(event: VerificationEvent): Promise<void> {
  const { pending, account } = useSession.getState();
  if (!pending) return;
  const next = nextVerification(pending, event, Date.now());
  if (!next) useSession.setState({ phase: 'signedIn', pending: null });
  else if (next.ending && account) await forgetSession(null, next);
  else useSession.setState({ pending: next });
}

function currentStep(): string | null {
  const { pending } = useSession.getState();
  return pending && stepOf(pending, Date.now());
}

/** A refusal that leads to another step is explained by that step. Any other is thrown on. */
async function advanceOrThrow(type: 'refused' | 'notMeRefused', error: unknown): Promise<void> {
  const before = currentStep();
  if (error instanceof ApiError) await advance({ type, refusal: error });
  if (currentStep() === before) throw error;
}

export function answerChallenge(
  { challenge: { challengeId }, attemptId, email }: Verification,
  codes: { code: string; authenticatorCode?: string },
): Promise<void> {
  const body = { challengeId, attemptId, ...codes };
  return beforeEndingAbandoned(async () =>
    beginSession(await callApi(authApi.verifyCode, { body }), email),
  ).catch((error: unknown) => advanceOrThrow('refused', error));
}

/** Resolves with whether a code was sent. */
export async function mailAnotherCode({
  challenge: { challengeId },
}: Verification): Promise<boolean> {
  try {
    await callApi(authApi.resendCode, { body: { challengeId } });
  } catch (error) {
    await advanceOrThrow('refused', error);
    return false;
  }
  await advance({ type: 'resent' });
  return true;
}

export async function reportNotMe({
  challenge: { challengeId },
  email,
}: Verification): Promise<void> {
  try {
    await callApi(authApi.notMe, { body: { challengeId } });
  } catch (error) {
    return advanceOrThrow('notMeRefused', error);
  }
  carryEmail(email);
  await forgetSession('disowned');
}
