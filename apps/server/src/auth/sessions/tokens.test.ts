import { randomUUID } from 'node:crypto';
import { authApi, DAY, MINUTE, SECOND, type Tokens, WEB_CLIENT_HEADER } from '@rigdeck/contract';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { newFleet, newUser, startTestServer } from '../../testing';
import { openPhone } from '../../testing/phone';
import { callsTo, newEmail, outcome, subjectsTo, tally, times } from '../testing/accounts';

const server = await startTestServer();
const home = callsTo(server);
// The ten seconds of grace must not depend on how busy this computer is.
server.clock.freeze();

describe('the access token', () => {
  test('lasts ten minutes', async () => {
    const owner = await home.signUp();
    server.clock.jump(9 * MINUTE);
    expect(await outcome(home.read(owner))).toBe(200);
    server.clock.jump(MINUTE);
    expect(await outcome(home.read(owner))).toBe('invalid_token');
  });

  test('is refused when altered, unsigned or of another kind', async () => {
    const owner = await home.signUp();
    const other = await newUser(server);
    const { agent } = await newFleet(server, other);
    const claims = decodeJwt(owner.accessToken);
    const [header, , signature] = owner.accessToken.split('.');
    const altered = JSON.stringify({ ...claims, sub: other.userId, sid: other.sessionId });
    const signed = (changes: object, alg = 'HS256') =>
      new SignJWT({ ...claims, ...changes })
        .setProtectedHeader({ alg })
        .sign(server.ctx.keys.derive('access token'));
    expect(await outcome(home.read({ accessToken: await signed({}) }))).toBe(200);

    const refused = [
      [header, Buffer.from(altered).toString('base64url'), signature].join('.'),
      new UnsecuredJWT(claims).encode(),
      await signed({}, 'HS512'),
      await signed({ iss: 'other' }),
      await signed({ aud: 'other' }),
      owner.refreshToken!,
      owner.deviceKey!,
      agent.secret,
    ];
    const reads = refused.map((accessToken) => home.read({ accessToken }));
    expect(await tally(reads)).toEqual({ invalid_token: refused.length });
  });
});

describe('a refresh', () => {
  test('whose reply was lost succeeds a day later', async () => {
    const owner = await home.signUp();
    const attemptId = randomUUID();
    const lost = await home.refresh(owner, attemptId);
    expect(lost.body.refreshToken).not.toBe(owner.refreshToken);
    await server.advance(DAY);
    const { body: repeated } = await home.refresh(owner, attemptId);
    expect(repeated.refreshToken).toBe(lost.body.refreshToken);
    expect(await outcome(home.read(repeated))).toBe(200);
    expect(await outcome(home.refresh(repeated))).toBe(200);
  });

  test('ten times at once signs nobody out, and each attempt can be repeated', async () => {
    const owner = await home.signUp();
    const attemptIds = times(10, () => randomUUID());
    const refreshAll = () => Promise.all(attemptIds.map((id) => home.refresh(owner, id)));
    const replies = await refreshAll();
    server.clock.jump(DAY);
    replies.push(...(await refreshAll()));
    expect(new Set(replies.map(({ body }) => body.refreshToken)).size).toBe(1);
    expect(await outcome(home.refresh(replies[0]!.body))).toBe(200);
  });

  test('with a copied token ends that session only, and tells the owner', async () => {
    const copy = await home.signUp();
    const tablet = await home.addPhone(copy.email);
    const { body: original } = await home.refresh(copy);
    server.clock.jump(11 * SECOND);
    expect(await outcome(home.refresh(copy))).toBe('invalid_token');
    expect(await tally([home.read(original), home.refresh(original)])).toEqual({
      invalid_token: 2,
    });
    expect(await outcome(home.read(tablet))).toBe(200);
    expect((await subjectsTo(server, copy.email))[0]).toBe('A device was signed out of Rigdeck');
  });

  test('notices a copy however many rotations old', async () => {
    const copy = await home.signUp();
    let held: Tokens = copy;
    for (let count = 0; count < 4; count++) held = (await home.refresh(held)).body;
    await home.refresh(copy);
    expect(await outcome(home.read(held))).toBe('invalid_token');
  });

  test('with no or another device key, or a made-up token, fails and ends nothing', async () => {
    const owner = await home.signUp();
    const { refreshToken, deviceKey } = owner;
    const [sessionId, , tag] = refreshToken!.split('.');
    const attempts = [
      { refreshToken },
      { refreshToken, deviceKey: (await home.addPhone(owner.email)).deviceKey },
      { refreshToken: `${sessionId}.guess.${tag}`, deviceKey },
      { refreshToken: 'not.a.token', deviceKey },
      { deviceKey },
    ].map((held) => home.refresh(held));
    expect(await tally(attempts)).toEqual({ invalid_token: 5 });
    expect(await outcome(home.refresh(owner))).toBe(200);
  });

  test('fails after 30 idle days', async () => {
    const owner = await home.signUp();
    server.clock.jump(30 * DAY);
    expect(await outcome(home.refresh(owner))).toBe('invalid_token');
  });

  test('keeps a session for 90 days and no longer', async () => {
    let held: Tokens = await home.signUp();
    for (const days of [29, 29, 29, 2]) {
      await server.advance(days * DAY);
      held = (await home.refresh(held)).body;
    }
    expect(await outcome(home.read(held))).toBe(200);
    server.clock.jump(DAY);
    expect(await outcome(home.refresh(held))).toBe('invalid_token');
  });
});

describe('a browser', () => {
  function newBrowser() {
    const jar = new Map<string, string>();
    const cookie = () => [...jar].map((pair) => pair.join('=')).join('; ');
    const calls = () => callsTo(server, undefined, { origin: server.url, cookie: cookie() });
    async function keep<T extends { headers: { getSetCookie(): string[] } }>(attempt: Promise<T>) {
      for (const line of (await attempt).headers.getSetCookie()) {
        const [, name, value] = /^([^=]+)=([^;]*)/.exec(line)!;
        if (value) jar.set(name!, value);
        else jar.delete(name!);
      }
      return attempt;
    }
    async function signUp(email = newEmail()) {
      const { body: challenge } = await calls().register(email);
      return { email, ...(await keep(calls().verify(challenge, await home.codeFor(email)))) };
    }
    return { cookie, calls, keep, signUp };
  }

  test('gets the lasting secrets only in cookies that no script can read', async () => {
    const { calls, keep, signUp } = newBrowser();
    for (const { body, headers } of [await signUp(), await keep(calls().refresh({}))]) {
      expect(Object.keys(body)).toEqual(['accessToken']);
      const guarded = expect.stringMatching(/^__Host-.*; HttpOnly; Secure; SameSite=Strict$/);
      expect(headers.getSetCookie()).toEqual([guarded, guarded]);
    }
  });

  test('cannot refresh from another origin, and with none its cookies count only beside its header', async () => {
    const browser = newBrowser();
    const { email } = await browser.signUp();
    const cookie = browser.cookie();
    const webApp = { cookie, [WEB_CLIENT_HEADER.name]: WEB_CLIENT_HEADER.value };
    const foreign = callsTo(server, undefined, { ...webApp, origin: 'https://other.example' });
    expect(await outcome(foreign.refresh({}))).toBe('foreign_origin');
    const bare = callsTo(server, undefined, { cookie });
    expect(await outcome(bare.refresh({}))).toBe('invalid_token');
    expect(await outcome(bare.login(email))).toBe(202);
    expect(await outcome(callsTo(server, undefined, webApp).refresh({}))).toBe(200);
  });

  test('stays a known device after signing out, for each of two accounts', async () => {
    const { calls, keep, signUp, cookie } = newBrowser();
    const accounts = [await signUp(), await signUp()];
    await keep(calls().as(accounts[1]!.body).attempt(authApi.logout));
    expect(cookie()).not.toContain('refresh');
    for (const { email } of accounts) expect(await outcome(calls().login(email))).toBe(200);
  });
});

test('the live socket opens under a second name only if the proxy passes Host on', async () => {
  const { accessToken } = await home.signUp();
  const host = 'localhost:444';
  const origin = `https://${host}`;
  await expect(openPhone(server, accessToken, { origin })).rejects.toThrow('403');
  const { frames, socket } = await openPhone(server, accessToken, { origin, host });
  socket.close();
  expect(frames[0]).toMatchObject({ type: 'resync' });
});
