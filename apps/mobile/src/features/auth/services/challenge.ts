import { authApi } from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { beginSession, forgetSession } from '@/lib/session';
import { carryEmail, type PendingChallenge } from '@/stores/session';

export async function answerChallenge(
  { challenge: { challengeId }, email }: PendingChallenge,
  code: string,
): Promise<void> {
  await beginSession(await callApi(authApi.verifyCode, { body: { challengeId, code } }), email);
}

export async function mailAnotherCode({ challenge }: PendingChallenge): Promise<void> {
  await callApi(authApi.resendCode, { body: { challengeId: challenge.challengeId } });
}

/** "Not me". */
export async function disownChallenge({ challenge, email }: PendingChallenge): Promise<void> {
  await callApi(authApi.notMe, { body: { challengeId: challenge.challengeId } });
  carryEmail(email);
  await forgetSession('disowned');
}
