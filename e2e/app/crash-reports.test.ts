import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { SECOND } from '@rigdeck/contract';
import { readConfig } from '../../apps/server/src/platform/config';
import { loadTls } from '../../apps/server/src/platform/tls';
import { button } from './control-steps';
import { test as base, expect, mailedCode, newFleet, PASSWORD } from './harness';

const POOL_PASSWORD = 'pool-secret-marker';

const test = base.extend<{ sentry: { dsn: string; envelopes: string[]; stop: () => void } }>({
  // eslint-disable-next-line no-empty-pattern
  sentry: async ({}, use) => {
    const dataDir = await mkdtemp(join(tmpdir(), 'rigdeck-sentry-'));
    const envelopes: string[] = [];
    const tls = await loadTls(readConfig({ RIGDECK_DATA_DIR: dataDir }));
    const standIn = createServer(tls, async (request, response) => {
      envelopes.push(await text(request));
      response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
    });
    await once(standIn.listen(0, '127.0.0.1'), 'listening');
    const { port } = standIn.address() as AddressInfo;
    const stop = () => standIn.close().closeAllConnections();
    await use({ dsn: `https://public@127.0.0.1:${port}/1`, envelopes, stop });
    stop();
    await rm(dataDir, { recursive: true });
  },
  serverEnv: ({ sentry }, use) => use({ EXPO_PUBLIC_SENTRY_DSN: sentry.dsn }),
});

/** Logs the secret and throws it, as careless code would. */
const crash = (page: Page, type: 'RangeError' | 'SyntaxError' | 'TypeError', secret: string) =>
  page.evaluate(
    (thrown) => {
      console.log(thrown.secret);
      setTimeout(() => {
        throw new globalThis[thrown.type](`Could not use ${thrown.secret}`);
      });
    },
    { type, secret },
  );

test('Sentry gets failures and no secret, and the app carries on without it', async ({
  browser,
  context,
  server,
  owner,
  sentry,
}) => {
  const { agent, machines } = await newFleet(server, owner, 1, true);
  agent.policy = 'ignore';
  // A page of its own, since the usual one fails the test on any crash.
  const page = await context.newPage();
  await page.goto(`/app/machines/${machines[0].id}`);
  const accepted = page.waitForResponse((reply) => reply.status() === 202);
  await page.getByRole('button', { name: /^Locate/ }).click();
  await accepted;
  await server.advance(61 * SECOND);
  await expect.poll(() => sentry.envelopes.join()).toContain('Command locate expired: no_ack');

  await page.goto('/app/pools');
  await button(page, 'Add profile').click();
  await page.getByLabel('Pool password').fill(POOL_PASSWORD);
  await crash(page, 'RangeError', POOL_PASSWORD);
  await expect.poll(() => sentry.envelopes.join()).toContain('RangeError');
  const cookies = (await context.cookies()).map(({ value }) => value);

  const newcomer = await browser.newPage();
  await newcomer.goto(`${server.url}/app/`);
  await newcomer.getByLabel('Email').fill(owner.email);
  await newcomer.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(newcomer, 'Sign in').click();
  await expect(newcomer.getByLabel('Verification code')).toBeVisible();
  const code = await mailedCode(server, owner.email);
  await newcomer.getByLabel('Verification code').fill(code);
  await crash(newcomer, 'SyntaxError', `${PASSWORD} ${code}`);
  await expect.poll(() => sentry.envelopes.join()).toContain('SyntaxError');

  for (const secret of [PASSWORD, POOL_PASSWORD, owner.email, 'eyJ', ...cookies]) {
    expect(sentry.envelopes.join()).not.toContain(secret);
  }
  // Alone and not a column, since ids, times and stack frames hold runs of digits.
  expect(sentry.envelopes.join()).not.toMatch(
    new RegExp(`(?<![\\da-f]|"colno":)${code}(?![\\da-f])`),
  );

  sentry.stop();
  const lostReport = newcomer.waitForEvent('requestfailed', (request) =>
    request.url().includes('/envelope/'),
  );
  await crash(newcomer, 'TypeError', 'anything');
  await lostReport;
  await button(newcomer, 'Verify').click();
  await expect(newcomer.getByRole('tab', { name: 'Account' })).toBeVisible();
  await newcomer.close();
});
