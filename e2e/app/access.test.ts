import { authApi, MINUTE } from '@rigdeck/contract';
import {
  accountTab,
  BERLIN,
  EMAIL,
  enterCode,
  fill,
  fillReset,
  NEW_PASSWORD,
  press,
  register,
  RIO,
  sees,
  sendCode,
  signIn,
  signInButton,
  signInElsewhere,
} from './account-steps';
import { expect, mailedCode, PASSWORD, test } from './harness';

test('a sign-in from a new country needs the code, and "Not me" ends every session', async ({
  page,
  browser,
  server,
}) => {
  await page.setExtraHTTPHeaders(RIO);
  await register(page, server);
  await accountTab(page).click();
  await press(page, 'Active sessions');
  await expect(page.getByText('Rio de Janeiro, Brazil')).toBeVisible();

  const abroad = await browser.newPage({ extraHTTPHeaders: BERLIN });
  await abroad.goto(`${server.url}/app/`);
  await signIn(abroad, PASSWORD);
  await expect(abroad.getByText('Berlin, Germany')).toBeVisible();
  await expect(abroad.getByText(/^Chrome/)).toBeVisible();
  await expect(abroad.getByRole('link', { name: 'IP Geolocation by DB-IP' })).toBeVisible();
  await press(abroad, 'Not me');
  await press(abroad, 'Sign out everywhere');
  // Well before the 15 s poll, so it is the closed socket that signs it out.
  await expect(signInButton(page)).toBeVisible({ timeout: 10_000 });
  await signIn(page, PASSWORD);
  await expect(page.getByRole('alert')).toBeVisible();

  await fillReset(abroad, server);
  await press(abroad, 'Save password');
  await expect(abroad.getByText('Your password is changed.')).toBeVisible();
  await signIn(abroad, NEW_PASSWORD);
  await sendCode(abroad, server);
  await sees(abroad, 'Review your account');
  await abroad.close();
});

test('a device label stays text, and step-up resumes ending its session', async ({
  page,
  server,
  owner,
}) => {
  const deviceLabel = '<img src=x onerror=alert(1)><b>Phone</b>';
  await signInElsewhere(server, owner.email, PASSWORD, deviceLabel);
  await server.advance(11 * MINUTE);

  await page.goto('/app/account/sessions');
  await expect(page.getByText(deviceLabel)).toBeVisible();
  await press(page, `Sign out ${deviceLabel}`);
  await press(page, 'Sign out');
  await fill(page, 'Password', PASSWORD);
  await press(page, 'Continue');
  await expect(page.getByText('Session signed out')).toBeVisible();
  expect((await owner.call(authApi.listSessions)).items).toMatchObject([{ current: true }]);
});

test('a lost phone that was signed out needs a code, and its try is listed', async ({
  page,
  browser,
  server,
}) => {
  const lost = await browser.newPage();
  await register(lost, server);
  await page.goto('/app/');
  await signIn(page, PASSWORD);
  await enterCode(page, server);
  await page.goto('/app/account/sessions');
  await page
    .getByRole('button', { name: /^Sign out (?!everywhere)/ })
    .last()
    .click();
  await press(page, 'Sign out');
  await expect(page.getByText('Session signed out')).toBeVisible();

  await expect(signInButton(lost)).toBeVisible();
  await signIn(lost, PASSWORD);
  await expect(lost.getByLabel('Verification code')).toBeVisible();
  await lost.close();
  await page.goto('/app/account/activity');
  await expect(page.getByText('Right password entered, code requested')).toHaveCount(2);
});

test('deleting the account needs the password and signs out', async ({ page, owner }) => {
  await page.goto('/app/account');
  await press(page, 'Delete my data');
  await fill(page, 'Password', 'not the password');
  await press(page, 'Delete for good');
  await expect(page.getByText('Wrong password.')).toBeVisible();
  await fill(page, 'Password', PASSWORD);
  await press(page, 'Delete for good');
  await expect(page.getByText('Your account is closed')).toBeVisible();
  expect((await owner.attempt(authApi.listSessions)).status).toBe(401);
});

test('no token is readable, and another origin cannot refresh', async ({
  page,
  context,
  server,
}) => {
  await register(page, server);
  const readable = await page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage, document.cookie]),
  );
  const cookies = await context.cookies();
  expect(cookies).toHaveLength(2);
  for (const cookie of cookies) {
    expect(cookie).toMatchObject({ httpOnly: true, secure: true, sameSite: 'Strict' });
    expect(readable).not.toContain(cookie.value);
  }
  expect(readable).not.toMatch(/eyJ[\w-]+\.eyJ/);
  const foreign = await page.request.post('/auth/refresh', {
    headers: { origin: 'https://localhost:1' },
    data: { attemptId: crypto.randomUUID() },
  });
  expect((await foreign.json()).error.code).toBe('foreign_origin');
});

test('an offline sign-out reaches the other tab at once and the server later', async ({
  page,
  context,
  owner,
}) => {
  const otherTab = await context.newPage();
  await Promise.all([page.goto('/app/account'), otherTab.goto('/app/account')]);
  for (const tab of [page, otherTab]) await expect(tab.getByText(/^Since /)).toBeVisible();
  const status = async () => (await owner.attempt(authApi.listSessions)).status;

  await context.setOffline(true);
  await press(page, 'Sign out');
  await expect(page.getByText('Sign out of this device?')).toBeVisible();
  await press(page, 'Sign out');
  await expect(signInButton(otherTab)).toBeVisible();
  expect(await status()).toBe(200);
  await context.setOffline(false);
  await expect.poll(status).toBe(401);
});

test('a session in a new country waits for a code, which can be sent again', async ({
  page,
  server,
}) => {
  await page.clock.install();
  await page.setExtraHTTPHeaders(RIO);
  await register(page, server);
  await page.setExtraHTTPHeaders(BERLIN);
  // Not a tap: a request under way may bring the verification screen up first.
  await page.reload();
  await expect(page.getByText('This device is in a new country.')).toBeVisible();
  await expect(page.getByText('Berlin, Germany')).toBeVisible();
  await expect(accountTab(page)).toBeHidden();
  await press(page, 'Back');
  await expect(page.getByText('Sign out of this device?')).toBeVisible();
  await press(page, 'Cancel');
  const firstCode = await mailedCode(server, EMAIL);

  await expect(page.getByText(/^New code in/)).toBeVisible();
  await server.advance(MINUTE);
  await page.clock.fastForward(MINUTE);
  await press(page, 'Send a new code');
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await fill(page, 'Verification code', firstCode);
  await press(page, 'Verify');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await enterCode(page, server);
});

test('a changed password ends the other sessions, and "everywhere" this one too', async ({
  page,
  server,
  owner,
}) => {
  await signInElsewhere(server, owner.email, PASSWORD, 'Old phone');
  await page.goto('/app/account');
  await press(page, 'Change password');
  await fill(page, 'Current password', PASSWORD);
  await fill(page, 'New password', NEW_PASSWORD);
  await press(page, 'Save');
  await expect(page.getByText('Password changed')).toBeVisible();
  expect((await owner.call(authApi.listSessions)).items).toMatchObject([{ current: true }]);

  const { refreshToken, deviceKey } = await signInElsewhere(
    server,
    owner.email,
    NEW_PASSWORD,
    'Tab',
  );
  await press(page, 'Active sessions');
  await press(page, 'Sign out everywhere');
  await expect(page.getByText('Sign out everywhere?')).toBeVisible();
  await press(page, 'Sign out everywhere');
  await expect(signInButton(page)).toBeVisible();
  expect((await owner.attempt(authApi.listSessions)).status).toBe(401);
  const body = { refreshToken, deviceKey, attemptId: crypto.randomUUID() };
  expect((await server.anonymous.attempt(authApi.refresh, { body })).status).toBe(401);
});
