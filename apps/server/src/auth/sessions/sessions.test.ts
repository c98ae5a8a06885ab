import { accountApi, authApi, DAY, HOUR, MINUTE, type Tokens } from '@rigdeck/contract';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { lockChallenge } from '../challenges/challenges';
import { replacePassword } from '../recovery/replace-password';
import {
  BEHIND_PROXY,
  BERLIN,
  callsTo,
  otherThan,
  outcome,
  PASSWORD,
  RIO,
  subjectsTo,
  tally,
  times,
} from '../testing/accounts';
import { findSession } from './sessions';

const server = await startTestServer({ env: BEHIND_PROXY });
const [home, rio, berlin] = [callsTo(server), callsTo(server, RIO), callsTo(server, BERLIN)];

const sessionsOf = async (tokens: Tokens) =>
  (await rio.as(tokens).call(authApi.listSessions)).items;

describe('in a new country', () => {
  async function traveller() {
    const owner = await rio.signUp();
    const challenge = (await berlin.read(owner)).error!.challenge!;
    return { ...owner, challenge, code: await berlin.codeFor(owner.email) };
  }

  test('a session is shut out, also back home and after a refresh, until its code is entered', async () => {
    const owner = await traveller();
    expect(owner.challenge.location).toMatchObject({ city: 'Berlin', country: 'DE' });
    expect(await outcome(rio.read(owner))).toBe('verification_required');
    const { body: refreshed } = await berlin.refresh(owner);
    expect(await outcome(berlin.read(refreshed))).toBe('verification_required');

    const { body: verified } = await berlin.verify(owner.challenge, owner.code);
    expect(await outcome(berlin.read(verified))).toBe(200);
    expect(await sessionsOf(verified)).toMatchObject([{ trusted: true, current: true }]);
    expect(await outcome(berlin.refresh(refreshed))).toBe('invalid_token');
    expect(await outcome(berlin.refresh(verified))).toBe(200);
  });

  test('a refresh alone is noticed, and the other sessions go on', async () => {
    const owner = await rio.signUp();
    const tablet = await rio.addPhone(owner.email);
    await berlin.refresh(owner);
    expect(await sessionsOf(tablet)).toMatchObject([
      { trusted: false, current: false, ipCountry: 'DE', ipCity: 'Berlin' },
      { trusted: true, current: true, ipCountry: 'BR', deviceLabel: 'Pixel 9' },
    ]);
  });

  test('parallel and later requests share one challenge and one mail', async () => {
    const owner = await rio.signUp();
    const replies = await Promise.all(times(20, () => berlin.read(owner)));
    await server.advance(5 * HOUR);
    replies.push(await berlin.read((await berlin.refresh(owner)).body));
    expect(new Set(replies.map(({ error }) => error!.challenge!.challengeId)).size).toBe(1);
    const subjects = await subjectsTo(server, owner.email);
    expect(subjects.filter((subject) => subject.includes('new location'))).toHaveLength(1);

    const { challenge } = replies[0]!.error!;
    await berlin.resend(challenge!);
    expect(await outcome(berlin.verify(challenge!, await berlin.codeFor(owner.email)))).toBe(200);
  });

  test('a session that got there during its own password change is given a new code', async () => {
    const owner = await traveller();
    // The end of a change that was let in while the session was still trusted.
    await server.ctx.db.transaction().execute(async (trx) => {
      const { challenge, user } = await lockChallenge(trx, owner.challenge.challengeId);
      const session = await findSession(server.ctx, trx, challenge!.session_id!);
      await replacePassword(server.ctx, trx, user!.id, user!.password_hash, session);
    });
    const { error } = await rio.read(owner);
    expect(error).toMatchObject({ challenge: { location: { country: 'DE' } } });
    expect(await outcome(rio.verify(error!.challenge!, await rio.codeFor(owner.email)))).toBe(200);
  });

  test('a session can still sign out, or say "Not me"', async () => {
    const leaving = await traveller();
    expect(await outcome(berlin.as(leaving).attempt(authApi.logout))).toBe(204);
    expect(await outcome(berlin.verify(leaving.challenge, leaving.code))).toBe('wrong_code');
    const robbed = await traveller();
    await rio.notMe(robbed.challenge);
    expect(await outcome(rio.login(robbed.email))).toBe('password_reset_required');
  });

  test("a stranger's wrong codes do not keep the owner from verifying", async () => {
    const { email, challenge, code } = await traveller();
    await rio.guessWrong(email, 5);
    expect(await outcome(rio.login(email))).toBe('account_locked');
    expect(await outcome(berlin.verify(challenge, code))).toBe(200);
  });

  test('five wrong codes end the session, and each later answer says so and for how long', async () => {
    const owner = await traveller();
    const guess = () => berlin.verify(owner.challenge, otherThan(owner.code));
    await tally(times(4, guess));
    const ended = { challengeState: 'too_many_codes', retryAfterS: expect.closeTo(900, -2) };
    expect((await guess()).error).toMatchObject({ code: 'wrong_code', ...ended });
    for (const { error } of [
      await berlin.verify(owner.challenge, owner.code),
      await berlin.resend(owner.challenge),
    ]) {
      expect(error).toMatchObject({ code: 'challenge_ended', ...ended });
    }
    expect(await outcome(berlin.read(owner))).toBe('invalid_token');
  });

  test('an account known only locally adopts its first country, with a notice, and no second', async () => {
    const owner = await home.signUp();
    expect(await tally(times(5, () => rio.read(owner)))).toEqual({ 200: 5 });
    expect(await subjectsTo(server, owner.email)).toEqual([
      'Rigdeck was used outside your local network',
      'Confirm your Rigdeck account',
    ]);
    expect(await outcome(berlin.read(owner))).toBe('verification_required');
  });

  test('an unknown location is not adopted', async () => {
    const read = callsTo(server, '198.18.0.1').read(await home.signUp());
    expect(await outcome(read)).toBe('verification_required');
  });
});

describe('signing out', () => {
  test('of another device needs a password given in the last ten minutes', async () => {
    const registered = await rio.signUp();
    const tablet = await rio.addPhone(registered.email);
    const params = { id: (await sessionsOf(tablet)).find(({ current }) => current)!.id };
    server.clock.jump(11 * MINUTE);
    const owner = rio.as((await rio.refresh(registered)).body);
    const tooLate = [
      owner.attempt(authApi.endSession, { params }),
      owner.attempt(authApi.logoutAll),
    ];
    expect(await tally(tooLate)).toEqual({ step_up_required: 2 });
    await owner.attempt(authApi.stepUp, { body: { password: 'a guess' } });
    expect(await outcome(owner.attempt(authApi.endSession, { params }))).toBe('step_up_required');

    await owner.call(authApi.stepUp, { body: { password: PASSWORD } });
    await owner.call(authApi.endSession, { params });
    expect(await outcome(rio.refresh(tablet))).toBe('invalid_token');
    expect(await outcome(owner.attempt(accountApi.read))).toBe(200);
  });

  test('of a lost phone makes it ask for the code again, and of oneself does not', async () => {
    const owner = await rio.signUp();
    const lost = await rio.addPhone(owner.email);
    const params = { id: (await sessionsOf(lost)).find(({ current }) => current)!.id };
    await rio.as(owner).call(authApi.endSession, { params });
    await rio.as(owner).call(authApi.logout);
    expect(await outcome(rio.login(owner.email, { deviceKey: lost.deviceKey }))).toBe(202);
    expect(await outcome(rio.login(owner.email, { deviceKey: owner.deviceKey }))).toBe(200);
  });

  test('ends this session, or all of them', async () => {
    const owner = await rio.signUp();
    const others = [await rio.addPhone(owner.email), await rio.addPhone(owner.email)];
    await rio.as(owner).call(authApi.logout);
    expect(await tally([rio.read(owner), rio.refresh(owner)])).toEqual({ invalid_token: 2 });
    await rio.as(others[0]!).call(authApi.logoutAll);
    expect(await tally(others.map(rio.read))).toEqual({ invalid_token: 2 });
  });
});

describe('activity', () => {
  test('lists what happened, newest first, with the device and the place', async () => {
    const owner = await rio.signUp();
    await berlin.login(owner.email, { password: 'a guess', deviceLabel: 'Galaxy' });
    await berlin.guessWrong(owner.email, 5);
    const { items } = await rio.as(owner).call(accountApi.listActivity);
    const kinds = [
      'locked',
      ...times(5, () => 'code_failed'),
      'code_requested',
      'sign_in_failed',
      'signed_in',
    ];
    expect(items.map(({ kind }) => kind)).toEqual(kinds);
    expect(items[7]).toMatchObject({ deviceLabel: 'Galaxy', location: { country: 'DE' } });
  });

  test('is paged, and a flood of one kind pushes out no other', async () => {
    const owner = await rio.signUp();
    const { id: user_id } = (await rio.read(owner)).body;
    const failure = { user_id, kind: 'sign_in_failed' as const, created_at: server.clock.now() };
    await server.ctx.db
      .insertInto('activity')
      .values(times(260, () => failure))
      .execute();
    await server.advance(0);
    const seen = [];
    let after: string | undefined;
    do {
      const page = await rio.as(owner).call(accountApi.listActivity, { query: { after } });
      seen.push(...page.items);
      after = page.next ?? undefined;
    } while (after);
    expect(new Set(seen.map(({ id }) => id)).size).toBe(201);
    expect(seen.at(-1)!.kind).toBe('signed_in');
  });

  test('is dropped in time, as are sessions, challenges, links and devices', async () => {
    const { email } = await rio.signUp();
    await rio.login(email);
    await rio.forgot(email);
    await server.advance(366 * DAY);
    const tables = [
      'activity',
      'sessions',
      'challenges',
      'not_me_links',
      'reset_codes',
      'devices',
    ] as const;
    for (const table of tables) {
      expect(await server.ctx.db.selectFrom(table).selectAll().execute(), table).toEqual([]);
    }
  });
});
