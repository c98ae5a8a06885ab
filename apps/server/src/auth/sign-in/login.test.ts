import { accountApi, authApi, DAY, MINUTE, type Challenge } from '@rigdeck/contract';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import {
  BEHIND_PROXY,
  BERKELEY,
  BERLIN,
  callsTo,
  newEmail,
  outcome,
  RIO,
  SAO_PAULO_V6,
  tally,
  times,
} from '../testing/accounts';

const [server, direct] = await Promise.all([
  startTestServer({ env: BEHIND_PROXY }),
  startTestServer(),
]);
const rio = callsTo(server, RIO);
const berlin = callsTo(server, BERLIN);
const wrong = { password: 'not the password' };

describe('known devices and countries', () => {
  test('only the key makes a device known, and only to its own account', async () => {
    const { email, deviceKey } = await rio.signUp();
    expect(await outcome(rio.login(email, { deviceKey }))).toBe(200);
    expect(await outcome(rio.login(email))).toBe(202);
    expect(await outcome(rio.login(email, { deviceKey: (await rio.signUp()).deviceKey }))).toBe(
      202,
    );
  });

  test.each([
    [89, 200],
    [91, 202],
  ])('a country last seen %i days ago gives %i', async (days, status) => {
    const { email, deviceKey } = await rio.signUp();
    await server.advance(days * DAY);
    expect(await outcome(rio.login(email, { deviceKey }))).toBe(status);
  });

  test('signed-in use renews a country', async () => {
    const owner = await rio.signUp();
    await server.advance(20 * DAY);
    await rio.refresh(owner);
    await server.advance(80 * DAY);
    expect(await outcome(rio.login(owner.email, { deviceKey: owner.deviceKey }))).toBe(200);
  });

  test('only an accepted code adds a country', async () => {
    const { email, deviceKey } = await rio.signUp();
    await berlin.login(email, { deviceKey });
    const again = await berlin.login(email, { deviceKey });
    expect(again.body).toMatchObject({
      deviceLabel: 'Pixel 9',
      location: { kind: 'located', city: 'Berlin', country: 'DE' },
    });
    await berlin.verify(again.body as Challenge, await berlin.codeFor(email));
    expect(await outcome(berlin.login(email, { deviceKey }))).toBe(200);
  });

  test("the code's mail names the device and the place, and links to the public URL", async () => {
    const { email } = await rio.signUp();
    const forged = callsTo(server, BERLIN, { 'x-forwarded-host': 'other.example' });
    await forged.login(email, { deviceLabel: '<b>Galaxy</b> & co' });
    const { text } = (await server.mailTo(email))[0]!;
    expect(text).toContain('Device: "<b>Galaxy</b> & co"\nApproximate location: Berlin, Germany');
    expect(text).toContain('IP Geolocation by DB-IP');
    expect(text).toContain(`${server.url}/not-me#`);
  });

  test('the country decides, whatever the city or the address family', async () => {
    const { email, deviceKey } = await rio.signUp();
    const saoPaulo = callsTo(server, SAO_PAULO_V6);
    expect((await saoPaulo.challenge(email)).location).toMatchObject({
      city: 'Sao Paulo',
      country: 'BR',
    });
    expect(await outcome(saoPaulo.login(email, { deviceKey }))).toBe(200);
    expect((await callsTo(server, `::ffff:${BERLIN}`).challenge(email)).location.country).toBe(
      'DE',
    );
  });

  test('private, loopback and carrier-grade NAT addresses are one place', async () => {
    const { email, deviceKey } = await callsTo(server).signUp();
    for (const address of ['192.168.1.20', '10.0.0.7', '100.64.3.2', 'fd00::7']) {
      expect(await outcome(callsTo(server, address).login(email, { deviceKey }))).toBe(200);
    }
    expect(await outcome(rio.login(email, { deviceKey }))).toBe(202);
  });

  test.each([
    ['198.18.0.1', '198.18.200.9', '198.19.0.1'],
    ['2001:db8:1::1', '2001:db8:1:ff::9', '2001:db8:2::1'],
  ])('the unknown place %s is kept apart by its network', async (first, near, far) => {
    const { email, deviceKey } = await callsTo(server, first).signUp();
    expect(await outcome(callsTo(server, near).login(email, { deviceKey }))).toBe(200);
    const { body } = await callsTo(server, far).login(email, { deviceKey });
    expect(body).toMatchObject({ location: { kind: 'unknown', country: null } });
  });
});

describe('proxies', () => {
  test('a caller cannot put its own address before the one that the proxy saw', async () => {
    const { email, deviceKey } = await rio.signUp();
    const { body } = await callsTo(server, `${RIO}, ${BERLIN}`).login(email, { deviceKey });
    expect(body).toMatchObject({ location: { country: 'DE' } });
  });

  test.each([
    ['an unlisted proxy', direct, { 'x-forwarded-for': BERLIN }],
    ['one with another header', direct, { forwarded: `for=${BERLIN}` }],
    ['one behind a listed one', server, { 'x-forwarded-for': `${BERLIN}, 10.0.0.2` }],
  ])('through %s the code is always needed, and the host is told', async (_, target, headers) => {
    const { email, deviceKey } = await callsTo(target).signUp();
    target.logs.length = 0;
    const { body } = await callsTo(target, undefined, headers).login(email, { deviceKey });
    expect(body).toMatchObject({ location: { kind: 'local' } });
    expect(target.logs.join()).toContain('RIGDECK_TRUSTED_PROXIES');
  });

  test('an address that cannot be read never becomes known', async () => {
    const garbled = callsTo(server, 'unknown');
    const { email, deviceKey } = await garbled.signUp();
    expect(await outcome(garbled.login(email, { deviceKey }))).toBe(202);
  });

  test("fifty failures stop one peer, whatever its headers claim, but not the owner's phone", async () => {
    const { email, deviceKey } = await callsTo(direct).signUp();
    let host = 0;
    const guesses = times(53, () => callsTo(direct, `198.18.0.${++host}`).login(newEmail(), wrong));
    expect(await tally(guesses)).toEqual({ invalid_credentials: 50, rate_limited: 3 });
    expect(await outcome(callsTo(direct).login(email, { deviceKey }))).toBe(200);
  });
});

describe('password guessing', () => {
  test('ten failures shut strangers out for 15 minutes, and leave the known device in', async () => {
    const { email, deviceKey } = await rio.signUp();
    const guesses = times(12, () => berlin.login(email, wrong));
    expect(await tally(guesses)).toEqual({ invalid_credentials: 10, rate_limited: 2 });
    const refused = await callsTo(server, BERKELEY).login(email);
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(13 * 60);
    expect(await outcome(rio.login(email, { deviceKey }))).toBe(200);
    server.clock.jump(15 * MINUTE);
    expect(await outcome(berlin.login(email))).toBe(202);
  });

  test('a free address is throttled like a taken one', async () => {
    const email = newEmail();
    const guesses = times(11, () => berlin.login(email, wrong));
    expect(await tally(guesses)).toEqual({ invalid_credentials: 10, rate_limited: 1 });
  });

  test('each known device has its own ten, shared with its password prompts', async () => {
    const owner = await rio.signUp();
    const { email, deviceKey } = owner;
    const tablet = await rio.addPhone(email);
    const guesses = [
      ...times(6, () => rio.login(email, { ...wrong, deviceKey })),
      ...times(4, () => rio.as(owner).attempt(authApi.stepUp, { body: wrong })),
    ];
    expect(await tally(guesses)).toEqual({ invalid_credentials: 6, wrong_password: 4 });
    expect(await outcome(rio.login(email, { deviceKey }))).toBe('rate_limited');
    expect(await outcome(rio.login(email, { deviceKey: tablet.deviceKey }))).toBe(200);
    const { items } = await rio.as(owner).call(accountApi.listActivity);
    expect(items.filter(({ kind }) => kind === 'sign_in_failed')).toHaveLength(10);
  });

  test('right passwords are not counted', async () => {
    const { email, deviceKey } = await rio.signUp();
    for (let count = 0; count < 11; count++) {
      expect(await outcome(rio.login(email, { deviceKey }))).toBe(200);
    }
  });
});
