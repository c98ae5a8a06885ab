import { authenticatorApi, type AuthenticatorStatus } from '@rigdeck/contract';
import { randomUUID } from 'expo-crypto';
import { callApi } from '@/lib/api';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';

export interface Enrolment {
  uri: string;
  /** The same secret, for typing. */
  key: string;
  attemptId: string;
}

const reload = (): Promise<void> =>
  queryCache.invalidateQueries({ queryKey: queryKeys.authenticator });

export const readAuthenticator = (): Promise<AuthenticatorStatus> => callApi(authenticatorApi.read);

export async function startEnrolment(): Promise<Enrolment> {
  const { uri } = await callApi(authenticatorApi.start);
  return { uri, key: new URL(uri).searchParams.get('secret') ?? '', attemptId: randomUUID() };
}

/** Resolves with the recovery codes. */
export async function confirmEnrolment({ attemptId }: Enrolment, code: string): Promise<string[]> {
  const { recoveryCodes } = await callApi(authenticatorApi.confirm, { body: { code, attemptId } });
  void reload();
  return recoveryCodes;
}

export async function removeAuthenticator(body: {
  password: string;
  authenticatorCode: string;
}): Promise<void> {
  await callApi(authenticatorApi.remove, { body });
  await reload();
}
