import { randomUUID } from 'node:crypto';
import { accountApi, authApi, DAY, MINUTE, type Tokens } from '@rigdeck/contract';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { revokeSessionsOf } from './host-remedies';
import { callsTo, NEW_PASSWORD, outcome, PASSWORD, tally, times } from '../testing/accounts';
import { furnishedAccount } from '../testing/furnished-account';

const server = await startTestServer();
const home = callsTo(server);
const THIRD_PASSWORD = 'quartz badger window thimble';

async function resetCodeFor(email: string) {
  await home.forgot(email);
  return home.codeFor(email);
}

const changePassword = (tokens: Tokens, currentPassword: string, password: string) =>
  home.as(tokens).attempt(authApi.changePassword, { body: { currentPassword, password } });

describe('"Not me"', () => {
  test('ends every session and challenge, forgets every device and returns nothing', async () => {
    const owner = await home.signUp();
    const { email, deviceKey } = owner;
    const tablet = await home.addPhone(email);
    const pending = await home.challenge(email);
    const pendingCode = await home.codeFor(email);

    const { status, body, headers } = await home.notMe(await home.challenge(email));
    expect([status, body, headers.getSetCookie()]).toEqual([204, undefined, []]);
    const afterwards = [owner, tablet].flatMap((tokens) => [
      home.read(tokens),
      home.refresh(tokens),
    ]);
    expect(await tally(afterwards)).toEqual({ invalid_token: 4 });
    expect(await outcome(home.verify(pending, pendingCode))).toBe('wrong_code');

    await home.reset(email, await resetCodeFor(email));
    expect(await outcome(home.login(email, { deviceKey, password: NEW_PASSWORD }))).toBe(202);
  });

  test('leaves the old password unable to sign in or to be chosen again', async () => {
    const { email } = await home.signUp();
    await home.notMe(await home.challenge(email));
    expect(await outcome(home.login(email))).toBe('password_reset_required');
    const code = await resetCodeFor(email);
    expect(await outcome(home.reset(email, code, PASSWORD))).toBe('weak_password');
    expect(await outcome(home.reset(email, code))).toBe(204);
    expect(await outcome(home.login(email))).toBe('invalid_credentials');
    expect(await outcome(home.reset(email, await resetCodeFor(email), PASSWORD))).toBe(
      'weak_password',
    );
  });

  test("changes nothing with a registration's or an invented challenge, and says so", async () => {
    const owner = await home.signUp();
    const challenges = [
      (await home.register(owner.email, NEW_PASSWORD)).body,
      { challengeId: randomUUID() },
    ];
    expect(await tally(challenges.map(home.notMe))).toEqual({ challenge_ended: 2 });
    expect(await outcome(home.read(owner))).toBe(200);
    expect(await outcome(home.login(owner.email, { deviceKey: owner.deviceKey }))).toBe(200);
  });

  test.each([
    [7 * DAY - MINUTE, 204, 'password_reset_required'],
    [7 * DAY, 'challenge_ended', 202],
  ])('after %i ms gives %s, also when pressed twice', async (spanMs, answer, signIn) => {
    const { email } = await home.signUp();
    const challenge = await home.challenge(email);
    await server.advance(spanMs);
    expect(await tally(times(2, () => home.notMe(challenge)))).toEqual({ [answer]: 2 });
    expect(await outcome(home.login(email))).toBe(signIn);
  });

  test('cannot disable a password that was chosen since', async () => {
    const { email } = await home.signUp();
    const challenge = await home.challenge(email);
    await home.reset(email, await resetCodeFor(email));
    expect(await outcome(home.notMe(challenge))).toBe('challenge_ended');
    expect(await outcome(home.login(email, { password: NEW_PASSWORD }))).toBe(202);
  });

  test('leaves no session to sign-ins that race it', async () => {
    const { email, deviceKey } = await home.signUp();
    const challenge = await home.challenge(email);
    const signIns = times(8, () => home.login(email, { deviceKey }));
    await Promise.race(signIns);
    await home.notMe(challenge);
    const granted = (await Promise.all(signIns)).filter(({ status }) => status === 200);
    const reads = granted.map(({ body }) => home.read(body as Tokens));
    expect(await tally(reads)).toEqual({ invalid_token: granted.length });
  });
});

describe('the mailed link', () => {
  const press = (link: URL) =>
    home.client.attempt(authApi.notMeByLink, { body: { token: link.hash.slice(1) } });

  async function intrusion() {
    const { email } = await home.signUp();
    const intruder = await home.addPhone(email);
    const { text } = (await server.mailTo(email))[0]!;
    return { email, intruder, link: new URL(/https:\S+/.exec(text)![0]) };
  }

  test('does nothing when opened, and its button works once', async () => {
    const { intruder, link } = await intrusion();
    const page = await home.client.fetch(link.href, { headers: { 'accept-language': 'pt-BR' } });
    expect(await page.text()).toContain('<button type="button">Não fui eu</button>');
    expect(link.search).toBe('');
    expect(await outcome(home.read(intruder))).toBe(200);
    expect(await tally(times(3, () => press(link)))).toEqual({ 204: 1, not_found: 2 });
    expect(await outcome(home.read(intruder))).toBe('invalid_token');
  });

  test('works after the password was changed, and bars both passwords', async () => {
    const { email, intruder, link } = await intrusion();
    await changePassword(intruder, PASSWORD, NEW_PASSWORD);
    await server.advance(7 * DAY - MINUTE);
    expect(await outcome(press(link))).toBe(204);
    const code = await resetCodeFor(email);
    expect(await outcome(home.reset(email, code, PASSWORD))).toBe('weak_password');
    expect(await outcome(home.reset(email, code, NEW_PASSWORD))).toBe('weak_password');
    expect(await outcome(home.reset(email, code, THIRD_PASSWORD))).toBe(204);
  });

  test('lapses after 7 days', async () => {
    const { link } = await intrusion();
    server.clock.jump(7 * DAY);
    expect(await outcome(press(link))).toBe('not_found');
  });
});

describe('a reset', () => {
  test("asked for by strangers neither ends sessions nor voids the owner's code", async () => {
    const owner = await home.signUp();
    const code = await resetCodeFor(owner.email);
    expect(await tally(times(12, () => home.forgot(owner.email)))).toEqual({ 204: 12 });
    const mails = await server.mailTo(owner.email);
    expect(mails.filter(({ subject }) => subject.includes('reset code'))).toHaveLength(5);
    expect(await outcome(home.read(owner))).toBe(200);
    expect(await outcome(home.reset(owner.email, code.toLowerCase()))).toBe(204);
  });

  test('works once, and ends the sessions, sign-ins and other codes from before it', async () => {
    const owner = await home.signUp();
    const { email } = owner;
    const pending = await home.challenge(email);
    const pendingCode = await home.codeFor(email);
    const [first, second] = [await resetCodeFor(email), await resetCodeFor(email)];
    const racing = [NEW_PASSWORD, THIRD_PASSWORD].map((password) =>
      home.reset(email, first, password),
    );
    expect(await tally(racing)).toEqual({ 204: 1, wrong_code: 1 });
    expect(await outcome(home.reset(email, second))).toBe('wrong_code');
    expect(await outcome(home.read(owner))).toBe('invalid_token');
    expect(await outcome(home.verify(pending, pendingCode))).toBe('wrong_code');
  });

  test('can be repeated after a lost reply, but that never undoes "Not me"', async () => {
    const { email } = await home.signUp();
    const code = await resetCodeFor(email);
    expect(await tally(times(2, () => home.reset(email, code)))).toEqual({ 204: 2 });
    await home.notMe((await home.login(email, { password: NEW_PASSWORD })).body);
    expect(await outcome(home.reset(email, code))).toBe('wrong_code');
  });

  test('leads to a review of the pool and schedule changes of the last 30 days', async () => {
    const { user } = await furnishedAccount(server);
    expect((await user.call(accountApi.read)).reviewDue).toBe(false);
    await home.reset(user.email, await resetCodeFor(user.email));
    server.clock.jump(29 * DAY);
    const { body: challenge } = await home.login(user.email, { password: NEW_PASSWORD });
    const { body: tokens } = await home.verify(challenge, await home.codeFor(user.email));
    expect((await home.read(tokens)).body.reviewDue).toBe(true);
    const { items } = await home.as(tokens).call(accountApi.listChangesToReview);
    expect(items.map(({ kind }) => kind)).toEqual(['schedule_saved', 'pool_saved']);

    server.clock.jump(DAY);
    const later = home.as((await home.refresh(tokens)).body);
    expect((await later.call(accountApi.listChangesToReview)).items).toEqual([]);
    await later.call(accountApi.finishReview);
    expect((await later.call(accountApi.read)).reviewDue).toBe(false);
  });

  test('takes no late code, none of another account, and no old or weak password', async () => {
    const { email } = await home.signUp();
    const code = await resetCodeFor(email);
    expect(await outcome(home.reset((await home.signUp()).email, code))).toBe('wrong_code');
    expect(await outcome(home.reset(email, code, PASSWORD))).toBe('weak_password');
    expect(await outcome(home.reset(email, code, 'password1234'))).toBe('weak_password');
    server.clock.jump(30 * MINUTE);
    expect(await outcome(home.reset(email, code))).toBe('wrong_code');
  });

  test("lifts the throttle that strangers' guesses left", async () => {
    const { email } = await home.signUp();
    await tally(times(10, () => home.login(email, { password: 'a guess' })));
    await home.reset(email, await resetCodeFor(email));
    expect(await outcome(home.login(email, { password: NEW_PASSWORD }))).toBe(202);
  });
});

test('a password change needs the old one, can be repeated, forgets other devices and is mailed', async () => {
  const owner = await home.signUp();
  const tablet = await home.addPhone(owner.email);
  expect(await outcome(changePassword(owner, 'a guess', NEW_PASSWORD))).toBe('wrong_password');
  expect(await outcome(changePassword(owner, PASSWORD, 'password1234'))).toBe('weak_password');
  expect(await outcome(changePassword(owner, PASSWORD, NEW_PASSWORD))).toBe(204);
  expect(await outcome(home.read(owner))).toBe(200);
  expect(await outcome(home.read(tablet))).toBe('invalid_token');
  expect(await outcome(changePassword(owner, PASSWORD, NEW_PASSWORD))).toBe(204);
  expect(await outcome(changePassword(owner, PASSWORD, THIRD_PASSWORD))).toBe('wrong_password');
  expect(await outcome(home.login(owner.email))).toBe('invalid_credentials');
  expect((await server.mailTo(owner.email))[0]!.subject).toBe('Your Rigdeck password was changed');
  const signIns = [owner, tablet].map(({ deviceKey }) =>
    outcome(home.login(owner.email, { deviceKey, password: NEW_PASSWORD })),
  );
  expect(await Promise.all(signIns)).toEqual([200, 202]);
});

test("the host's remedy ends every session, and the next sign-in needs a code", async () => {
  const owner = await home.signUp();
  await home.addPhone(owner.email);
  expect(await revokeSessionsOf(server.ctx, 'nobody@example.com')).toBeNull();
  expect(await revokeSessionsOf(server.ctx, owner.email.toUpperCase())).toBe(2);
  expect(await outcome(home.read(owner))).toBe('invalid_token');
  expect(await outcome(home.login(owner.email, { deviceKey: owner.deviceKey }))).toBe(202);
});
