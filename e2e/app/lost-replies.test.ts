import { authApi } from '@rigdeck/contract';
import { callsTo, outcome } from '../../apps/server/src/auth/testing/accounts';
import {
  accountTab,
  EMAIL,
  fill,
  fillReset,
  loseNextReply,
  NEW_PASSWORD,
  press,
  register,
  sees,
  sendCode,
  signIn,
} from './account-steps';
import { expect, PASSWORD, test } from './harness';

const NO_REPLY = 'Cannot reach the server';

test('a reset and a verification whose replies were lost succeed when tried again', async ({
  page,
  server,
}) => {
  await callsTo(server).signUp(EMAIL);
  await page.goto('/app/forgot-password');
  await fillReset(page, server);
  await loseNextReply(page, server, authApi.resetPassword.path);
  await press(page, 'Save password');
  await sees(page, NO_REPLY);
  await press(page, 'Save password');
  await sees(page, 'Your password is changed.');

  await signIn(page, NEW_PASSWORD);
  await loseNextReply(page, server, authApi.verifyCode.path);
  await sendCode(page, server);
  await sees(page, NO_REPLY);
  await press(page, 'Verify');
  await sees(page, 'Review your account');
});

test('so does a password change, and a deletion is told as done', async ({
  page,
  server,
  owner,
}) => {
  await page.goto('/app/account');
  await press(page, 'Change password');
  await fill(page, 'Current password', PASSWORD);
  await fill(page, 'New password', NEW_PASSWORD);
  await loseNextReply(page, server, authApi.changePassword.path);
  await press(page, 'Save');
  await sees(page, NO_REPLY);
  await press(page, 'Save');
  await sees(page, 'Password changed');

  await press(page, 'Delete my data');
  await fill(page, 'Password', NEW_PASSWORD);
  await loseNextReply(page, server, '/account/delete');
  await press(page, 'Delete for good');
  await sees(page, 'Your account is closed');
  expect(await outcome(owner.attempt(authApi.listSessions))).toBe('invalid_token');
});

test('a sign-in does not wait for a sign-out that is never answered, and ends that session', async ({
  page,
  owner,
}) => {
  await page.goto('/app/account');
  await page.route('**/auth/logout', () => {});
  const logout = page.waitForRequest('**/auth/logout');
  // With no timeout, a sign-in that waited would wait for ever.
  await page.evaluate(
    () => Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }) && null,
  );
  await press(page, 'Sign out');
  await sees(page, 'Sign out of this device?');
  await press(page, 'Sign out');
  await logout;
  await signIn(page, PASSWORD, owner.email);
  await expect(accountTab(page)).toBeVisible();
  expect(await outcome(owner.attempt(authApi.listSessions))).toBe('invalid_token');
  await page.goto('/app/account');
  await sees(page, /^Since /);
});

test('a browser whose Origin is stripped stays signed in over a reload', async ({
  page,
  server,
}) => {
  await page.route('**/auth/*', async (route) => {
    const headers = route.request().headers();
    delete headers.origin;
    await route.fulfill({ response: await route.fetch({ headers }) });
  });
  await register(page, server);
  await page.goto('/app/account');
  await sees(page, /^Since /);
});
