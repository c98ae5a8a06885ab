import type { Page } from '@playwright/test';
import { authApi, MINUTE } from '@rigdeck/contract';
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

async function signIn(page: Page, password: string) {
  await fill(page, 'Email', EMAIL);
  await fill(page, 'Password', password);
  await press(page, 'Sign in');
}

async function enterCode(page: Page, server: StandIn) {
  await expect(page.getByText(`rigdeck mail ${EMAIL} --code`)).toBeVisible();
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
  const body = { email: owner.email, password: PASSWORD, deviceLabel };
  const { challengeId } = (await server.anonymous.call(authApi.login, { body })) as {
    challengeId: string;
  };
  const code = await mailedCode(server, owner.email);
  await server.anonymous.call(authApi.verifyCode, { body: { challengeId, code } });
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
