import { randomUUID } from 'node:crypto';
import {
  accountApi,
  authApi,
  type Challenge,
  tokenApi,
  type Tokens,
  type TokenScope,
} from '@rigdeck/contract';
import type { ApiClient } from '../../testing/client';
import type { StandIn } from '../../testing/stand-in';
import { PASSWORD } from '../../testing/users';

export { PASSWORD };
export const NEW_PASSWORD = 'otter lantern gravel meadow';

/** Lets a test say where it calls from. These addresses are only ever header values. */
export const BEHIND_PROXY = { RIGDECK_TRUSTED_PROXIES: '127.0.0.1,::1' };
export const RIO = '200.147.67.142';
export const SAO_PAULO_V6 = '2001:12ff::1';
export const BERLIN = '141.20.1.1';
export const BERKELEY = '128.32.0.1';

export const newEmail = () => `${randomUUID()}@example.com`;
export const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
export const times = <T>(count: number, make: () => T) => Array.from({ length: count }, make);

/** The account routes as an app calls them, from an address or from the local network. */
export function callsTo(server: StandIn, address?: string, headers: Record<string, string> = {}) {
  const client = server.anonymous.with({
    ...(address && { 'x-forwarded-for': address }),
    ...headers,
  });
  const deviceLabel = 'Pixel 9';
  const codeFor = async (email: string) =>
    (await server.mailTo(email)).find((mail) => mail.code)!.code!;
  const verify = (
    { challengeId }: Challenge,
    code: string,
    more: { authenticatorCode?: string; attemptId?: string } = {},
  ) => client.attempt(authApi.verifyCode, { body: { challengeId, code, ...more } });
  const register = (email: string, password = PASSWORD) =>
    client.attempt(authApi.register, { body: { email, password, deviceLabel } });
  const login = (
    email: string,
    given: { password?: string; deviceKey?: string; deviceLabel?: string } = {},
  ) =>
    client.attempt(authApi.login, { body: { email, password: PASSWORD, deviceLabel, ...given } });
  const challenge = async (email: string) => (await login(email)).body as Challenge;
  const as = ({ accessToken }: Tokens) => client.with({ authorization: `Bearer ${accessToken}` });
  return {
    client,
    codeFor,
    verify,
    register,
    login,
    challenge,
    as,
    async signUp(email = newEmail()) {
      const { body: tokens } = await verify((await register(email)).body, await codeFor(email));
      return { email, ...tokens };
    },
    /** Signs in on one more device. */
    async addPhone(email: string) {
      return (await verify(await challenge(email), await codeFor(email))).body;
    },
    read: (tokens: Tokens) => as(tokens).attempt(accountApi.read),
    resend: ({ challengeId }: Challenge) =>
      client.attempt(authApi.resendCode, { body: { challengeId } }),
    notMe: ({ challengeId }: Pick<Challenge, 'challengeId'>) =>
      client.attempt(authApi.notMe, { body: { challengeId } }),
    /** Presses the button behind the newest mail's link. */
    async pressMailedNotMe(email: string) {
      const token = /not-me#(\S+)/.exec((await server.mailTo(email))[0]!.text)![1]!;
      return client.attempt(authApi.notMeByLink, { body: { token } });
    },
    refresh: ({ refreshToken, deviceKey }: Partial<Tokens>, attemptId: string = randomUUID()) =>
      client.attempt(authApi.refresh, { body: { refreshToken, deviceKey, attemptId } }),
    forgot: (email: string) => client.attempt(authApi.forgotPassword, { body: { email } }),
    reset: (email: string, code: string, password = NEW_PASSWORD, authenticatorCode?: string) =>
      client.attempt(authApi.resetPassword, { body: { email, code, password, authenticatorCode } }),
    async guessWrong(email: string, count: number) {
      const opened = await challenge(email);
      const wrong = otherThan(await codeFor(email));
      for (let guess = 0; guess < count; guess++) await verify(opened, wrong);
      return opened;
    },
  };
}

/** Calls with a new token of the owner's. */
export async function newScript(owner: ApiClient, scope: TokenScope) {
  const made = await owner.call(tokenApi.create, { body: { label: 'Script', scope } });
  return Object.assign(owner.with({ authorization: `Bearer ${made.token}` }), made);
}

/** A refusal's code, or else the status. */
export async function outcome(attempt: Promise<{ status: number; error?: { code: string } }>) {
  const { status, error } = await attempt;
  return error?.code ?? status;
}

export async function tally(attempts: Parameters<typeof outcome>[0][]) {
  const counts: Record<string, number> = {};
  for (const seen of await Promise.all(attempts.map(outcome)))
    counts[seen] = (counts[seen] ?? 0) + 1;
  return counts;
}

export const subjectsTo = async (server: StandIn, email: string) =>
  (await server.mailTo(email)).map(({ subject }) => subject);
