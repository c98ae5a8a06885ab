import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { signAccessToken } from '../../apps/server/src/auth/sessions/access-token';
import { ApiClient } from '../../apps/server/src/testing/client';
import { startStandIn, type StandIn } from '../../apps/server/src/testing/stand-in';
import { PASSWORD } from '../../apps/server/src/testing/users';

export { newAgent, newFleet } from '../../apps/server/src/testing/fleets';
export { until } from '../../apps/server/src/testing/until';
export { newUser } from '../../apps/server/src/testing/users';
export { expect, PASSWORD };

/** The newest code that was mailed to this address. */
export async function mailedCode(server: StandIn, email: string) {
  return (await server.mailTo(email)).find(({ code }) => code)!.code!;
}

/**
 * Registers an account and leaves the browser signed in to it, without the screens.
 * The result calls the API as that same session. Then open a screen: `page.goto('/app/')`.
 */
export async function signUp(page: Page, server: StandIn) {
  const email = `owner-${randomUUID().slice(0, 4)}@example.com`;
  const language = await page.evaluate(() => navigator.language);
  const post = async (path: string, data: object) => {
    const headers = { origin: server.url, 'accept-language': language };
    const response = await page.request.post(server.url + path, { data, headers });
    expect(response.ok(), await response.text()).toBe(true);
    return response.json();
  };
  const registration = { email, password: PASSWORD, deviceLabel: 'Chrome · Linux' };
  const { challengeId } = await post('/auth/register', registration);
  const code = await mailedCode(server, email);
  const { accessToken } = await post('/auth/verify-code', { challengeId, code });

  const claims = JSON.parse(Buffer.from(accessToken.split('.')[1], 'base64url').toString());
  const account = { userId: claims.sub, sessionId: claims.sid, email };
  await page.goto(`${server.url}/health`);
  await page.evaluate(
    (saved) => localStorage.setItem('rigdeck.account', saved),
    JSON.stringify(account),
  );
  const client = new ApiClient(server.url, server.ca, async () => ({
    authorization: `Bearer ${await signAccessToken(server.ctx, account)}`,
  }));
  return Object.assign(client, account);
}

export const test = base.extend<{
  /** More RIGDECK_ settings, through `test.use`. */
  serverEnv: Record<string, string>;
  /** The real server with the web build, new for each test. */
  server: StandIn;
  owner: Awaited<ReturnType<typeof signUp>>;
}>({
  serverEnv: [{}, { option: true }],
  server: async ({ serverEnv }, use) => {
    const server = await startStandIn({
      env: { RIGDECK_TRUSTED_PROXIES: '127.0.0.1,::1', ...serverEnv },
      webRoot: resolve(process.env.WEB_ROOT ?? 'dist/web'),
    });
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.url),
  page: async ({ page }, use) => {
    const crashes: string[] = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await use(page);
    expect(crashes).toEqual([]);
  },
  owner: async ({ page, server }, use) => use(await signUp(page, server)),
});
