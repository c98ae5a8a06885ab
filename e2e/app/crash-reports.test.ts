import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { SECOND } from '@rigdeck/contract';
import { readConfig } from '../../apps/server/src/platform/config';
import { loadTls } from '../../apps/server/src/platform/tls';
import { test as base, expect, newFleet, PASSWORD } from './harness';

const test = base.extend<{ sentry: { dsn: string; envelopes: string[] } }>({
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
    await use({ dsn: `https://public@127.0.0.1:${port}/1`, envelopes });
    standIn.close().closeAllConnections();
    await rm(dataDir, { recursive: true });
  },
  serverEnv: ({ sentry }, use) => use({ EXPO_PUBLIC_SENTRY_DSN: sentry.dsn }),
});

test('Sentry gets a failed command and a crash, and no secret', async ({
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

  await page.evaluate((secret) => {
    console.log(secret);
    setTimeout(() => {
      throw new RangeError(`Could not use ${secret}`);
    });
  }, PASSWORD);
  await expect.poll(() => sentry.envelopes.join()).toContain('RangeError');
  const cookies = (await context.cookies()).map(({ value }) => value);
  for (const secret of [PASSWORD, owner.email, 'eyJ', ...cookies]) {
    expect(sentry.envelopes.join()).not.toContain(secret);
  }
});
