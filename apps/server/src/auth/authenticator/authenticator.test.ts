import { randomUUID } from 'node:crypto';
import { authenticatorApi, DAY, MINUTE, type Challenge } from '@rigdeck/contract';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { removeAuthenticatorOf } from '../recovery/host-remedies';
import {
  BEHIND_PROXY,
  BERLIN,
  callsTo,
  NEW_PASSWORD,
  otherThan,
  outcome,
  PASSWORD,
  RIO,
  subjectsTo,
  tally,
  times,
} from '../testing/accounts';
import { enrol, lacksOathtool, startEnrolment } from '../testing/authenticator-app';

const server = await startTestServer({ env: BEHIND_PROXY });
server.clock.freeze();
const home = callsTo(server, RIO);

async function enrolled() {
  const owner = await home.signUp();
  return { ...owner, client: home.as(owner), ...(await enrol(server, home.as(owner))) };
}

/** Gives the password and reads the mail. The result takes an authenticator code. */
async function newSignIn(email: string) {
  const challenge = await home.challenge(email);
  const code = await home.codeFor(email);
  return (authenticatorCode?: string) => home.verify(challenge, code, { authenticatorCode });
}

async function newReset(email: string) {
  await home.forgot(email);
  const code = await home.codeFor(email);
  return (authenticatorCode?: string, password = NEW_PASSWORD) =>
    home.reset(email, code, password, authenticatorCode);
}

describe.skipIf(lacksOathtool)('an authenticator', () => {
  test('counts only once its first code is given, and is stored sealed', async () => {
    const owner = await home.signUp();
    const client = home.as(owner);
    const { key, nextCode } = await startEnrolment(server, client);
    const body = { code: nextCode(), attemptId: randomUUID() };
    const wrong = client.attempt(authenticatorApi.confirm, {
      body: { code: otherThan(body.code) },
    });
    expect(await outcome(wrong)).toBe('wrong_code');
    expect(await outcome((await newSignIn(owner.email))())).toBe(200);

    const { recoveryCodes } = await client.call(authenticatorApi.confirm, { body });
    expect(new Set(recoveryCodes).size).toBe(10);
    expect(await client.call(authenticatorApi.confirm, { body })).toEqual({ recoveryCodes });
    const again = [
      client.attempt(authenticatorApi.start),
      client.attempt(authenticatorApi.confirm, { body: { code: nextCode() } }),
    ];
    expect(await tally(again)).toEqual({ authenticator_exists: 2 });
    const stored = await server.ctx.db.selectFrom('authenticators').selectAll().execute();
    const kept = JSON.stringify([stored, server.logs, await server.mailTo(owner.email)]);
    expect(kept).not.toMatch(new RegExp([key, ...recoveryCodes].join('|').replaceAll('-', '-?')));
  });

  test('keeps the mailbox and the password from a new device, a new country and a reset', async () => {
    const owner = await enrolled();
    const signIn = await newSignIn(owner.email);
    const reset = await newReset(owner.email);
    const abroad = (await callsTo(server, BERLIN).read(owner)).error!.challenge!;
    const travel = home.verify(abroad, await home.codeFor(owner.email));
    expect(await tally([signIn(), reset(), reset(undefined, PASSWORD), travel])).toEqual({
      authenticator_required: 4,
    });
    expect(await outcome(signIn(owner.nextCode()))).toBe(200);
    expect(await outcome(reset(owner.nextCode()))).toBe(204);
  });

  test('does not replace the mailed code, and is not asked of a known device', async () => {
    const { email, deviceKey, nextCode } = await enrolled();
    const challenge = await home.challenge(email);
    const wrong = otherThan(await home.codeFor(email));
    expect(await outcome(home.verify(challenge, wrong, { authenticatorCode: nextCode() }))).toBe(
      'wrong_code',
    );
    expect(await outcome(home.login(email, { deviceKey }))).toBe(200);
  });

  test('takes each code and recovery code once, also in parallel', async () => {
    const { email, client, firstCode, nextCode, recoveryCodes } = await enrolled();
    expect(await outcome((await newSignIn(email))(firstCode))).toBe('wrong_code');
    for (const code of [nextCode(), recoveryCodes[3]!.toLowerCase()]) {
      const signIns = [await newSignIn(email), await newSignIn(email)];
      expect(await tally(signIns.map((signIn) => signIn(code)))).toEqual({ 200: 1, wrong_code: 1 });
    }
    expect(await client.call(authenticatorApi.read)).toMatchObject({ recoveryCodesLeft: 9 });
  });

  test('allows a clock that is 30 s off, and not 60', async () => {
    const { email, nextCode } = await enrolled();
    server.clock.jump(5 * MINUTE);
    const signIn = await newSignIn(email);
    expect(await outcome(signIn(nextCode(-60)))).toBe('wrong_code');
    expect(await outcome(signIn(nextCode(60)))).toBe('wrong_code');
    expect(await outcome(signIn(nextCode(-30)))).toBe(200);
  });

  test("has its wrong codes counted toward the account's lock", async () => {
    const { email, nextCode } = await enrolled();
    await home.guessWrong(email, 2);
    const signIn = await newSignIn(email);
    const code = nextCode();
    expect(await tally(times(8, () => signIn(otherThan(code))))).toEqual({
      wrong_code: 3,
      account_locked: 5,
    });
    expect(await outcome(signIn(code))).toBe('account_locked');
  });

  test('can be guessed ten times at a reset, which then needs a recovery code', async () => {
    const { email, deviceKey, nextCode, recoveryCodes } = await enrolled();
    const code = nextCode();
    await tally(times(3, () => home.reset(email, '0'.repeat(16), NEW_PASSWORD, otherThan(code))));
    const reset = await newReset(email);
    expect(await tally(times(12, () => reset(otherThan(code))))).toEqual({
      wrong_code: 10,
      recovery_code_required: 2,
    });
    expect(await outcome((await newReset(email))(code))).toBe('recovery_code_required');
    expect(await outcome(home.login(email, { deviceKey }))).toBe(200);
    expect(await outcome(reset(recoveryCodes[0], PASSWORD))).toBe('weak_password');
    expect(await outcome(reset(recoveryCodes[0]))).toBe(204);
  });

  test('is removed with the password and a code, or by the host, and the owner is told', async () => {
    const { email, client, nextCode } = await enrolled();
    const remove = (password: string, authenticatorCode: string) =>
      outcome(client.attempt(authenticatorApi.remove, { body: { password, authenticatorCode } }));
    const code = nextCode();
    expect(await remove('a guess', code)).toBe('wrong_password');
    expect(await remove(PASSWORD, otherThan(code))).toBe('wrong_code');
    expect(await remove(PASSWORD, code)).toBe(204);
    expect(await removeAuthenticatorOf(server.ctx, email)).toBe(false);
    await enrol(server, client);
    expect(await removeAuthenticatorOf(server.ctx, email)).toBe(true);
    const subjects = await subjectsTo(server, email);
    expect(subjects.filter((subject) => subject.includes('was removed'))).toHaveLength(2);
    expect(await outcome((await newSignIn(email))())).toBe(200);
  });

  describe('after "Not me" in the mail about its enrolment', () => {
    async function resetAfterNotMe(email: string) {
      expect(await outcome(home.pressMailedNotMe(email))).toBe(204);
      return outcome((await newReset(email))());
    }

    test('stays if it was enrolled on the device that registered', async () => {
      expect(await resetAfterNotMe((await enrolled()).email)).toBe('authenticator_required');
    });

    test.each([
      [6, 204],
      [7, 'authenticator_required'],
    ])(
      'on a device known for %i days, also abroad, leaves a reset to give %s',
      async (days, expected) => {
        const { email } = await home.signUp();
        const { deviceKey } = await home.addPhone(email);
        server.clock.jump(days * DAY);
        const berlin = callsTo(server, BERLIN);
        const challenge = (await berlin.login(email, { deviceKey })).body as Challenge;
        const { body: tokens } = await berlin.verify(challenge, await home.codeFor(email));
        await enrol(server, berlin.as(tokens));
        expect(await resetAfterNotMe(email)).toBe(expected);
      },
    );

    test("stays when it is another mail's link that is pressed", async () => {
      const { email } = await home.signUp();
      await enrol(server, home.as(await home.addPhone(email)));
      await home.challenge(email);
      expect(await resetAfterNotMe(email)).toBe('authenticator_required');
    });
  });
});
