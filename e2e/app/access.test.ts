import type { Page } from '@playwright/test';
import { authApi, MINUTE } from '@rigdeck/contract';
import { WRONG_CODES_TO_LOCK } from '../../apps/server/src/auth/challenges/code-lock';
import type { StandIn } from '../../apps/server/src/testing/stand-in';
import { expect, mailedCode, PASSWORD, test } from './harness';

const EMAIL = 'owner@example.com';
const RIO = { 'x-forwarded-for': '200.147.67.142' };
const BERLIN = { 'x-forwarded-for': '141.20.1.1' };

const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last().click();
const fill = (page: Page, label: string, text: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
const signInButton = (page: Page) => page.getByRole('button', { name: 'Sign in', exact: true });
const accountTab = (page: Page) => page.getByRole('tab', { name: 'Account' });

async function signIn(page: Page, password: string, email = EMAIL) {
  await fill(page, 'Email', email);
  await fill(page, 'Password', password);
  await press(page, 'Sign in');
}

async function enterCode(page: Page, server: StandIn) {
  await expect(page.getByText(`rigdeck mail --code ${EMAIL}`)).toBeVisible();
  await fill(page, 'Verification code', await mailedCode(server, EMAIL));
  await press(page, 'Verify');
  await expect(accountTab(page)).toBeVisible();
}

async function register(page: Page, server: StandIn) {
  await page.goto('/app/');
  await press(page, 'Create an account');
  await fill(page, 'Email', EMAIL);
  await fill(page, 'Password', PASSWORD);
  await press(page, 'Create account');
  await enterCode(page, server);
}

async function signInElsewhere(
  server: StandIn,
  email: string,
  password: string,
  deviceLabel: string,
) {
  const body = { email, password, deviceLabel };
  const { challengeId } = (await server.anonymous.call(authApi.login, { body })) as {
    challengeId: string;
  };
  const code = await mailedCode(server, email);
  return server.anonymous.call(authApi.verifyCode, { body: { challengeId, code } });
}

test('acceptance 10: New-country sign-in', async ({ page, browser, server }) => {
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

  const newPassword = 'violet gasket harbour 82';
  await press(abroad, 'Send the code');
  await expect(abroad.getByLabel('Reset code')).toBeVisible();
  await fill(abroad, 'Reset code', await mailedCode(server, EMAIL));
  await fill(abroad, 'New password', newPassword);
  await press(abroad, 'Save password');
  await expect(abroad.getByText('Your password is changed.')).toBeVisible();
  await signIn(abroad, newPassword);
  await enterCode(abroad, server);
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

test('wrong codes lock the sign-in, and the form tells the time left', async ({
  browser,
  server,
  owner,
}) => {
  const stranger = await browser.newPage();
  await stranger.goto(`${server.url}/app/`);
  await signIn(stranger, PASSWORD, owner.email);
  await expect(stranger.getByLabel('Verification code')).toBeVisible();
  const code = await mailedCode(server, owner.email);
  await fill(stranger, 'Verification code', code === '000000' ? '111111' : '000000');
  const verify = () =>
    Promise.all([stranger.waitForResponse('**/verify-code'), press(stranger, 'Verify')]);
  for (let tries = 0; tries < WRONG_CODES_TO_LOCK; tries += 1) await verify();
  await expect(stranger.getByRole('alert')).toContainText(/is wrong.* Try again in 1[45] min\./);
  await verify();
  await expect(stranger.getByRole('alert')).toContainText(/locked.* Try again in 1[345] min\./);
  await stranger.close();
});

test('a changed password ends the other sessions, and "everywhere" this one too', async ({
  page,
  server,
  owner,
}) => {
  await signInElsewhere(server, owner.email, PASSWORD, 'Old phone');
  const newPassword = 'violet gasket harbour 82';
  await page.goto('/app/account');
  await press(page, 'Change password');
  await fill(page, 'Current password', PASSWORD);
  await fill(page, 'New password', newPassword);
  await press(page, 'Save');
  await expect(page.getByText('Password changed')).toBeVisible();
  expect((await owner.call(authApi.listSessions)).items).toMatchObject([{ current: true }]);

  const { refreshToken, deviceKey } = await signInElsewhere(
    server,
    owner.email,
    newPassword,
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
