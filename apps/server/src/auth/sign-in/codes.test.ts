import { randomUUID } from 'node:crypto';
import { authApi, DAY, MINUTE, SECOND } from '@rigdeck/contract';
import { describe, expect, test } from 'vitest';
import { onPostgres, startSecondServer, startTestServer } from '../../testing';
import {
  callsTo,
  NEW_PASSWORD,
  otherThan,
  outcome,
  PASSWORD,
  subjectsTo,
  tally,
  times,
} from '../testing/accounts';

const server = await startTestServer();
const home = callsTo(server);

async function challenged() {
  const owner = await home.signUp();
  const challenge = await home.challenge(owner.email);
  return { ...owner, challenge, code: await home.codeFor(owner.email) };
}

describe('a code', () => {
  test('works once, also when sent ten times at once', async () => {
    const { challenge, code } = await challenged();
    expect(await tally(times(10, () => home.verify(challenge, code)))).toEqual({
      200: 1,
      wrong_code: 9,
    });
  });

  test.each([
    [9, 200],
    [10, 'wrong_code'],
  ])('after %i minutes gives %s', async (minutes, expected) => {
    const { challenge, code } = await challenged();
    server.clock.jump(minutes * MINUTE);
    expect(await outcome(home.verify(challenge, code))).toBe(expected);
  });

  test('is replaced by a resend, of which there is one a minute', async () => {
    const { email, challenge, code } = await challenged();
    expect(await outcome(home.resend(challenge))).toBe('rate_limited');
    server.clock.jump(60 * SECOND);
    expect(await tally(times(4, () => home.resend(challenge)))).toEqual({
      204: 1,
      rate_limited: 3,
    });
    expect(await outcome(home.verify(challenge, code))).toBe('wrong_code');
    expect(await outcome(home.verify(challenge, await home.codeFor(email)))).toBe(200);
  });

  test('whose reply was lost gives the same attempt the same tokens, until they are used', async () => {
    const { challenge, code } = await challenged();
    const attempt = { attemptId: randomUUID() };
    const { refreshToken, deviceKey } = (await home.verify(challenge, code, attempt)).body;
    expect((await home.verify(challenge, code, attempt)).body).toMatchObject({
      refreshToken,
      deviceKey,
    });
    const others = [
      home.verify(challenge, code, { attemptId: randomUUID() }),
      home.verify(challenge, otherThan(code), attempt),
    ];
    expect(await tally(others)).toEqual({ wrong_code: 2 });
    expect(await outcome(home.refresh({ refreshToken, deviceKey }))).toBe(200);
    expect(await outcome(home.verify(challenge, code, attempt))).toBe('wrong_code');
  });

  test('fits only its own challenge', async () => {
    const { email, challenge, code } = await challenged();
    expect(await outcome(home.verify(await home.challenge(email), code))).toBe('wrong_code');
    expect(await outcome(home.verify(challenge, code))).toBe(200);
  });

  test('can be asked for twenty times an hour', async () => {
    const { email } = await home.signUp();
    for (let count = 0; count < 20; count++) expect(await outcome(home.login(email))).toBe(202);
    expect(await outcome(home.login(email))).toBe('rate_limited');
  });
});

describe('the lock', () => {
  test('counts across challenges, resends and a restart, and then refuses the right code', async () => {
    const { email, deviceKey } = await home.signUp();
    await home.guessWrong(email, 2);
    const challenge = await home.guessWrong(email, 1);
    server.clock.jump(MINUTE);
    await home.resend(challenge);
    const code = await home.codeFor(email);
    expect((await home.verify(challenge, otherThan(code))).error.retryAfterS).toBeUndefined();
    await server.restart();
    const calls = callsTo(server);
    expect((await calls.verify(challenge, otherThan(code))).error).toMatchObject({
      code: 'wrong_code',
      retryAfterS: expect.closeTo(900, -2),
    });

    const { error } = await calls.verify(challenge, code);
    expect(error).toMatchObject({ code: 'account_locked', retryAfterS: expect.closeTo(900, -2) });
    expect(await outcome(calls.login(email, { deviceKey }))).toBe('account_locked');
    expect(await outcome(calls.login(email, { password: 'a guess' }))).toBe('invalid_credentials');
    expect((await subjectsTo(server, email))[0]).toMatch(/locked for 15 minutes/);
    server.clock.jump(15 * MINUTE);
    expect(await outcome(calls.login(email, { deviceKey }))).toBe(200);
  });

  test('never stops "Not me" or a reset, which clears it', async () => {
    const { email } = await home.signUp();
    await home.notMe(await home.guessWrong(email, 5));
    expect(await subjectsTo(server, email)).toContain('Reset your Rigdeck password');
    await home.forgot(email);
    expect(await outcome(home.reset(email, await home.codeFor(email)))).toBe(204);
    expect(await outcome(home.login(email, { password: NEW_PASSWORD }))).toBe(202);
  });

  async function lockFourTimes(gapMs: number) {
    const owner = await home.signUp();
    for (let round = 0; round < 4; round++) {
      await home.guessWrong(owner.email, 5);
      // Mail that is still unsent after a day is given up.
      await server.advance(0);
      server.clock.jump(gapMs);
    }
    return owner;
  }

  test('twenty wrong codes in 30 days close sign-in until the password changes', async () => {
    const owner = await lockFourTimes(7 * DAY);
    const { email, deviceKey } = owner;
    expect(await outcome(home.login(email, { deviceKey }))).toBe('password_reset_required');
    expect((await subjectsTo(server, email))[0]).toBe('Change your Rigdeck password');

    const body = { currentPassword: PASSWORD, password: NEW_PASSWORD };
    await home.as((await home.refresh(owner)).body).call(authApi.changePassword, { body });
    expect(await outcome(home.login(email, { deviceKey, password: NEW_PASSWORD }))).toBe(200);
  });

  test('twenty over a longer time do not', async () => {
    const { email, deviceKey } = await lockFourTimes(11 * DAY);
    expect(await outcome(home.login(email, { deviceKey }))).toBe(200);
  });

  // Last, since the second server takes some of the mail into its own spool.
  test('gives fifty parallel guesses five comparisons, over every challenge and server', async () => {
    const { email } = await home.signUp();
    const opened = [];
    for (let count = 0; count < 5; count++) {
      opened.push({ challenge: await home.challenge(email), code: await home.codeFor(email) });
    }
    const servers = [home, onPostgres ? callsTo(await startSecondServer(server)) : home];
    const guesses = opened.flatMap(({ challenge, code }) =>
      servers.flatMap((calls) => times(5, () => calls.verify(challenge, otherThan(code)))),
    );
    expect(await tally(guesses)).toEqual({ wrong_code: 5, account_locked: 45 });
  });
});
