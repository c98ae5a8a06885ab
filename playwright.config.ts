import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/programs.js';

// The server runs inside each test's process, and its database thread must read TypeScript too.
const registerTsx = new URL('scripts/register-tsx.js', import.meta.url).href;
if (!process.env.NODE_OPTIONS?.includes(registerTsx)) {
  process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --import ${registerTsx}`;
}

export default defineConfig({
  testDir: 'e2e/app',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    // Each test's server makes its own CA.
    ignoreHTTPSErrors: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
});
