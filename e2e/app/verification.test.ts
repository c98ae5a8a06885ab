import type { Page } from '@playwright/test';
import { authApi, HOUR, MINUTE } from '@rigdeck/contract';
import { callsTo, otherThan, outcome } from '../../apps/server/src/auth/testing/accounts';
import type { StandIn } from '../../apps/server/src/testing/stand-in';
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
  signIn,
  signInButton,
} from './account-steps';
import { expect, mailedCode, PASSWORD, test } from './harness';

const codeField = (page: Page) => page.getByLabel('Verification code');

/** The owner is signed in elsewhere, and this browser has given the password. */
async function reachCodeScreen(page: Page, server: StandIn) {
  const calls = callsTo(server);
  const owner = await calls.signUp(EMAIL);
  await page.goto('/app/');
  await signIn(page, PASSWORD);
  await expect(codeField(page)).toBeVisible();
  return { calls, owner };
}

async function passTime(page: Page, server: StandIn, spanMs: number) {
  await server.advance(spanMs);
  await page.clock.fastForward(spanMs);
}

async function enterWrongCodes(page: Page, server: StandIn, count: number) {
  await expect(codeField(page)).toBeVisible();
  const wrong = otherThan(await mailedCode(server, EMAIL));
  for (let tries = 1; tries <= count; tries++) {
    await fill(page, 'Verification code', wrong);
    await press(page, 'Verify');
    if (tries < 5) await sees(page, 'That code is wrong');
  }
}

async function pressNotMe(page: Page) {
  await press(page, 'Not me');
  await press(page, 'Sign out everywhere');
}

async function travel(page: Page, server: StandIn) {
  await page.setExtraHTTPHeaders(RIO);
  await register(page, server);
  await page.setExtraHTTPHeaders(BERLIN);
  await page.reload();
  await sees(page, 'This device is in a new country.');
}

test('after 61 minutes a resend says that the sign-in has ended, and "Not me" still works', async ({
  page,
  server,
}) => {
  await page.clock.install();
  const { calls, owner } = await reachCodeScreen(page, server);
  await passTime(page, server, 61 * MINUTE);
  await sees(page, 'The code that we sent has expired.');
  await press(page, 'Send a new code');
  await sees(page, 'This sign-in has ended');
  await pressNotMe(page);
  await sees(page, 'the old password no longer works');
  expect(await outcome(calls.refresh(owner))).toBe('invalid_token');
  expect(await outcome(calls.login(EMAIL))).toBe('password_reset_required');
});

test('a second "Not me" leads to the reset like the first', async ({ page, server }) => {
  const { calls } = await reachCodeScreen(page, server);
  await pressNotMe(page);
  await sees(page, 'Reset your password');
  await calls.forgot(EMAIL);
  await calls.reset(EMAIL, await calls.codeFor(EMAIL), NEW_PASSWORD);
  await press(page, 'Back');
  await signIn(page, NEW_PASSWORD);
  await pressNotMe(page);
  await sees(page, 'Reset your password');
});

test('once an intruder has changed the password, "Not me" says that it changed nothing', async ({
  page,
  server,
}) => {
  const { calls, owner } = await reachCodeScreen(page, server);
  const body = { currentPassword: PASSWORD, password: 'quartz badger window thimble' };
  await calls.as(owner).call(authApi.changePassword, { body });
  await pressNotMe(page);
  await sees(page, 'Nothing was changed');
  await press(page, 'Reset password');
  await fillReset(page, server);
  await press(page, 'Save password');
  await sees(page, 'Your password is changed.');
  expect(await outcome(calls.read(owner))).toBe('invalid_token');
});

test('five wrong codes lock a sign-in, and after the wait a new code works', async ({
  page,
  server,
}) => {
  await page.clock.install();
  await reachCodeScreen(page, server);
  await enterWrongCodes(page, server, 5);
  await sees(page, /locked. Try again in 1[45] min/);
  await passTime(page, server, 15 * MINUTE);
  await press(page, 'Send a new code');
  await enterCode(page, server);
});

test('five wrong codes abroad tell of the ended session and the lock, and "Not me" works', async ({
  page,
  server,
}) => {
  await travel(page, server);
  await enterWrongCodes(page, server, 5);
  await sees(page, 'This device was signed out');
  await sees(page, /locked. Try again in 1[45] min/);
  await pressNotMe(page);
  await sees(page, 'Reset your password');
  expect(await outcome(callsTo(server).login(EMAIL))).toBe('password_reset_required');
});

test('a phone seen abroad and opened at home two hours later gets a new code at once', async ({
  page,
  server,
}) => {
  await travel(page, server);
  await server.advance(2 * HOUR);
  await page.setExtraHTTPHeaders(RIO);
  await page.reload();
  await sees(page, 'The code that we sent has expired.');
  await press(page, 'Send a new code');
  await enterCode(page, server);
});

test('five wrong registration codes lead to starting again', async ({ page, server }) => {
  await page.goto('/app/register');
  await fill(page, 'Email', EMAIL);
  await fill(page, 'Password', PASSWORD);
  await press(page, 'Create account');
  await enterWrongCodes(page, server, 5);
  await sees(page, 'No account was created.');
  await press(page, 'Start again');
  await fill(page, 'Password', PASSWORD);
  await press(page, 'Create account');
  await enterCode(page, server);
});

test('the code screen outlives a restart, until it is left', async ({ page, server }) => {
  await reachCodeScreen(page, server);
  await page.reload();
  await press(page, 'Back');
  await expect(signInButton(page)).toBeVisible();
  await page.goto('/app/');
  await signIn(page, PASSWORD);
  await expect(codeField(page)).toBeVisible();
  await page.goto('/app/sign-in');
  await enterCode(page, server);
  await page.reload();
  await expect(accountTab(page)).toBeVisible();
});

test('a code that is typed or pasted does not mix with an earlier one', async ({
  page,
  server,
}) => {
  await reachCodeScreen(page, server);
  await enterWrongCodes(page, server, 1);
  await codeField(page).click({ position: { x: 25, y: 20 } });
  await page.keyboard.type('123456');
  await expect(codeField(page)).toHaveValue('123456');
  await codeField(page).click({ position: { x: 25, y: 20 } });
  await page.keyboard.insertText('987 650');
  await expect(codeField(page)).toHaveValue('987650');
});

test('a long address stays on a small screen', async ({ page }) => {
  const email = `${'averylongname'.repeat(4)}@${'mining'.repeat(6)}.example.com`;
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/app/register');
  await fill(page, 'Email', email);
  await fill(page, 'Password', PASSWORD);
  await press(page, 'Create account');
  const mentions = page.getByText(email).filter({ visible: true });
  await expect(mentions).toHaveCount(2);
  for (const mention of await mentions.all()) {
    const right = await mention.evaluate(
      (text) => text.getBoundingClientRect().left + text.scrollWidth,
    );
    expect(right).toBeLessThan(360);
  }
});
