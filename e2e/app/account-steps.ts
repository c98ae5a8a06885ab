import type { Page } from '@playwright/test';
import { authApi } from '@rigdeck/contract';
import type { StandIn } from '../../apps/server/src/testing/stand-in';
import { expect, mailedCode, PASSWORD } from './harness';

export const EMAIL = 'owner@example.com';
export const NEW_PASSWORD = 'violet gasket harbour 82';
export const RIO = { 'x-forwarded-for': '200.147.67.142' };
export const BERLIN = { 'x-forwarded-for': '141.20.1.1' };

export const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last().click();
export const fill = (page: Page, label: string, text: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
export const sees = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true })).toBeVisible();
export const signInButton = (page: Page) =>
  page.getByRole('button', { name: 'Sign in', exact: true });
export const accountTab = (page: Page) => page.getByRole('tab', { name: 'Account' });

export async function signIn(page: Page, password: string, email = EMAIL) {
  await fill(page, 'Email', email);
  await fill(page, 'Password', password);
  await press(page, 'Sign in');
}

export async function sendCode(page: Page, server: StandIn) {
  await sees(page, `rigdeck mail --code ${EMAIL}`);
  await fill(page, 'Verification code', await mailedCode(server, EMAIL));
  await press(page, 'Verify');
}

export async function enterCode(page: Page, server: StandIn) {
  await sendCode(page, server);
  await expect(accountTab(page)).toBeVisible();
}

export async function register(page: Page, server: StandIn) {
  await page.goto('/app/');
  await press(page, 'Create an account');
  await fill(page, 'Email', EMAIL);
  await fill(page, 'Password', PASSWORD);
  await press(page, 'Create account');
  await enterCode(page, server);
}

export async function signInElsewhere(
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

/** From "Reset your password" up to saving the new one. */
export async function fillReset(page: Page, server: StandIn) {
  await fill(page, 'Email', EMAIL);
  await press(page, 'Send the code');
  await expect(page.getByLabel('Reset code')).toBeVisible();
  await fill(page, 'Reset code', await mailedCode(server, EMAIL));
  await fill(page, 'New password', NEW_PASSWORD);
}

/** The server carries out the next request to this path. Neither its reply nor its cookies arrive. */
export function loseNextReply(page: Page, server: StandIn, path: string) {
  return page.route(
    `**${path}`,
    async (route) => {
      const request = route.request();
      const headers = request.headers();
      await server.anonymous.fetch(path, { method: 'POST', headers, body: request.postData()! });
      await route.abort();
    },
    { times: 1 },
  );
}
