// Writes the README's pictures from the built web app, with made-up machines.
import { resolve } from 'node:path';
import { chromium } from '@playwright/test';
import { startStandIn } from '../apps/server/src/testing/stand-in';
import { findChromium } from '../scripts/programs.js';
import { signUp } from './app/harness';
import { furnish, settled } from './app/walkthrough';

const server = await startStandIn({ webRoot: resolve(process.env.WEB_ROOT ?? 'dist/web') });
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 1.5,
  locale: 'en-US',
  ignoreHTTPSErrors: true,
});

async function capture(name: string, path: string) {
  await page.goto(`${server.url}/app/${path}`);
  await settled(page);
  // The chart is drawn a moment after its data.
  await page.waitForTimeout(1500);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

await capture('sign-in', '');
const { healthy } = await furnish(server, await signUp(page, server));
await capture('fleet', '');
await capture('machine', `machines/${healthy.id}`);
await capture('alerts', 'alerts');
await browser.close();
await server.stop();
// The database's thread would keep the process alive.
process.exit();
