import type { Endpoint, EndpointInput, EndpointReply } from '@rigdeck/contract';
import { useSession } from '@/stores/session';
import { askForPassword } from '@/stores/step-up';
import { freshAccessToken, renewAccessToken, sessionEnded } from './access-token';
import { failedWith } from './api-error';
import { sendRequest, type RequestParts } from './http';
import { awaitCode } from './pending-verification';

type InputArgument<E extends Endpoint> =
  object extends EndpointInput<E> ? [input?: EndpointInput<E>] : [input: EndpointInput<E>];

/** For `.catch`: a session that turned up in a new country moves to the verification screen. */
function noticeVerification(error: unknown): never {
  const { account } = useSession.getState();
  if (account && failedWith(error, 'verification_required') && error.challenge) {
    awaitCode(error.challenge, account.email, 'newCountry');
  }
  throw error;
}

async function sendSignedIn<E extends Endpoint>(
  endpoint: E,
  parts?: RequestParts,
): Promise<EndpointReply<E>> {
  const { account } = useSession.getState();
  const stillOurs = <T>(value: T): T => {
    // What began under one account must not finish under the next, nor refill a wiped cache.
    if (useSession.getState().account?.userId !== account?.userId) throw sessionEnded();
    return value;
  };
  const send = async (token: string): Promise<EndpointReply<E>> =>
    stillOurs(await sendRequest(endpoint, parts, stillOurs(token)).catch(noticeVerification));

  const token = await freshAccessToken();
  return send(token).catch(async (error: unknown) => {
    if (!failedWith(error, 'invalid_token')) throw error;
    return send(await renewAccessToken(token));
  });
}

/** Calls a route of the contract. It refreshes the token, and asks for the password, as needed. */
export async function callApi<E extends Endpoint>(
  endpoint: E,
  ...[input]: InputArgument<E>
): Promise<EndpointReply<E>> {
  const parts = input as RequestParts | undefined;
  if (endpoint.access === 'public') return sendRequest(endpoint, parts);
  return sendSignedIn(endpoint, parts).catch(async (error: unknown) => {
    if (!failedWith(error, 'step_up_required') || !(await askForPassword())) throw error;
    return sendSignedIn(endpoint, parts);
  });
}
