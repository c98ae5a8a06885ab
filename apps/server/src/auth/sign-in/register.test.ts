import { accountApi, authApi, HOUR } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import {
  BEHIND_PROXY,
  BERKELEY,
  callsTo,
  NEW_PASSWORD,
  newEmail,
  otherThan,
  outcome,
  PASSWORD,
  subjectsTo,
  tally,
  times,
} from '../testing/accounts';

const server = await startTestServer({ env: BEHIND_PROXY });
const home = callsTo(server);

test('no account exists until the code is accepted', async () => {
  const email = newEmail();
  const { body: challenge } = await home.register(` ${email.toUpperCase()} `);
  expect(await outcome(home.login(email))).toBe('invalid_credentials');
  const { body: tokens } = await home.verify(challenge, await home.codeFor(email));
  expect((await home.read(tokens)).body).toMatchObject({ email, locale: 'en' });
});

test('taken and free addresses get the same replies', async () => {
  const repliesFor = async (email: string) => {
    const registered = await home.register(email, NEW_PASSWORD);
    const replies = [
      { ...registered, body: { ...registered.body, challengeId: '' } },
      await home.login(email, { password: 'not the password' }),
      await home.forgot(email),
      await home.reset(email, '0'.repeat(16)),
      await home.verify(
        registered.body,
        otherThan(await home.codeFor(email).then((code) => code.slice(0, 6))),
      ),
      await home.notMe(registered.body),
    ];
    server.clock.jump(61_000);
    replies.push(await home.resend(registered.body));
    return replies.map(({ status, body, error, headers }) => [
      status,
      body,
      error,
      [...headers.keys()],
    ]);
  };
  expect(await repliesFor((await home.signUp()).email)).toEqual(await repliesFor(newEmail()));
});

test('registering a taken address tells its owner, and mails no code', async () => {
  const { email } = await home.signUp();
  await home.register(email, NEW_PASSWORD);
  const [mail] = await server.mailTo(email);
  expect(mail!.subject).toBe('You already have a Rigdeck account');
  expect(mail!.text).not.toMatch(/\d{6}/);
});

test("a stranger's earlier registration gives nothing once the owner finishes theirs", async () => {
  const email = newEmail();
  const { body: strangers } = await home.register(email, NEW_PASSWORD);
  const strangersCode = await home.codeFor(email);
  const { body: owners } = await home.register(email);
  const ownersCode = await home.codeFor(email);
  expect(await outcome(home.verify(strangers, ownersCode))).toBe('wrong_code');
  expect(await outcome(home.verify(owners, ownersCode))).toBe(200);
  expect(await outcome(home.verify(strangers, strangersCode))).toBe('wrong_code');
  expect(await outcome(home.login(email, { password: NEW_PASSWORD }))).toBe('invalid_credentials');
});

test("a registration's code can be guessed five times, also in parallel, and starting again works", async () => {
  const email = newEmail();
  const { body: challenge } = await home.register(email);
  const code = await home.codeFor(email);
  const guesses = times(20, () => home.verify(challenge, otherThan(code)));
  expect(await tally(guesses)).toEqual({ wrong_code: 5, challenge_ended: 15 });
  expect(await outcome(home.verify(challenge, code))).toBe('challenge_ended');
  const { error } = await home.resend(challenge);
  expect([error.challengeState, error.retryAfterS]).toEqual(['too_many_codes', undefined]);
  expect(await outcome(home.read(await home.signUp(email)))).toBe(200);
});

test.each([
  ['password1234', 'en', /common password/],
  ['P@ssw0rd1234!', 'pt-BR', /senha é comum/],
  ['relacionamento', 'pt-BR', /senha é comum/],
  ['felicidade123', 'pt-BR', /senha é comum/],
  ['aniversario123', 'pt-BR', /senha é comum/],
  ['administração', 'pt-BR', /senha é comum/],
  ['minhasenha123', 'pt-BR', /senha é comum/],
  ['aaaaaaaaaaaaaaaa', 'en', /Repeats/],
  ['abcdefghijklmnop', 'pt-BR', /sequências/],
  ['grubenlampe@example.com', 'en', /your email address/],
  ['Rigdeck12345', 'en', /about mining/],
])('%s is refused with its reason in %s', async (password, language, reason) => {
  const caller = callsTo(server, undefined, { 'accept-language': language });
  const { error } = await caller.register('grubenlampe@example.com', password);
  expect(error).toMatchObject({
    code: 'weak_password',
    fields: { password: expect.stringMatching(reason) },
  });
});

test('a password has 12 to 128 characters, and any spelling of its accents signs in', async () => {
  expect(await outcome(home.register(newEmail(), 'k9#vQ2!mZx7'))).toBe('bad_request');
  expect(await outcome(home.register(newEmail(), PASSWORD.padEnd(129, 'x')))).toBe('bad_request');
  const email = newEmail();
  const password = 'açaí pêssego trovão'.padEnd(128, '⛏');
  const { body: challenge } = await home.register(email, password.normalize('NFD'));
  const { deviceKey } = (await home.verify(challenge, await home.codeFor(email))).body;
  expect(await outcome(home.login(email, { password, deviceKey }))).toBe(200);
  const cut = password.slice(0, -1);
  expect(await outcome(home.login(email, { password: cut, deviceKey }))).toBe(
    'invalid_credentials',
  );
});

test('a password is stored as Argon2id at 19 MiB and 2 passes', async () => {
  const { email } = await home.signUp();
  const stored = server.ctx.db
    .selectFrom('users')
    .select('password_hash')
    .where('email', '=', email);
  expect((await stored.execute())[0]!.password_hash).toMatch(
    /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/,
  );
});

test("mail follows the registration's language until the user picks another", async () => {
  const owner = await callsTo(server, undefined, { 'accept-language': 'pt-BR,pt;q=0.9' }).signUp();
  await home.login(owner.email);
  await home.as(owner).call(accountApi.setLocale, { body: { locale: 'en' } });
  await home.login(owner.email);
  expect(await subjectsTo(server, owner.email)).toEqual([
    'Your Rigdeck sign-in code',
    'Seu código de acesso do Rigdeck',
    'Confirme sua conta do Rigdeck',
  ]);
});

test("a stranger can have five mails an hour sent to an address, with none of the stranger's words", async () => {
  const email = newEmail();
  const body = { email, password: PASSWORD, deviceLabel: 'Visit my shop' };
  const attempts = times(7, () => home.client.attempt(authApi.register, { body }));
  expect(await tally(attempts)).toEqual({ 202: 5, rate_limited: 2 });
  const mails = await server.mailTo(email);
  expect(mails).toHaveLength(5);
  expect(JSON.stringify(mails)).not.toContain('shop');
  server.clock.jump(HOUR);
  expect(await outcome(home.register(email))).toBe(202);
});

test('one public address can ask for thirty mails an hour', async () => {
  const stranger = callsTo(server, BERKELEY);
  expect(await tally(times(31, () => stranger.forgot(newEmail())))).toEqual({
    204: 30,
    rate_limited: 1,
  });
  expect(await outcome(stranger.register(newEmail()))).toBe('rate_limited');
});

test('closing registration also stops one that is under way, and no sign-in', async () => {
  const { email, deviceKey } = await home.signUp();
  const late = newEmail();
  const { body: challenge } = await home.register(late);
  server.config.registration = 'closed';
  await server.restart();
  const calls = callsTo(server);
  expect(await outcome(calls.register(newEmail()))).toBe('registration_closed');
  expect(await outcome(calls.verify(challenge, await calls.codeFor(late)))).toBe(
    'registration_closed',
  );
  expect(await outcome(calls.login(email, { deviceKey }))).toBe(200);
});
