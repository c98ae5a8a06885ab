import { defineConfig } from 'vitest/config';

const shared = {
  testTimeout: 60_000,
  hookTimeout: 120_000,
  execArgv: ['--import', new URL('scripts/register-tsx.js', import.meta.url).href],
};
const server = {
  ...shared,
  include: ['apps/server/src/**/*.test.ts', 'e2e/{system,upgrade}/**/*.test.ts'],
  // Loading the server anew for each file would take longer than most files' tests.
  isolate: false,
  setupFiles: 'apps/server/src/testing/each-file.ts',
};

export default defineConfig({
  test: {
    projects: [
      { test: { ...shared, name: 'unit', include: ['{packages/*,apps/agent}/src/**/*.test.ts'] } },
      { test: { ...server, name: 'embedded' } },
      {
        test: {
          ...server,
          name: 'postgres',
          globalSetup: 'apps/server/src/testing/postgres-setup.ts',
        },
      },
      {
        // Installing from git builds everything again.
        test: {
          ...shared,
          name: 'packages',
          include: ['e2e/packages/*.test.ts'],
          testTimeout: 1_800_000,
        },
      },
    ],
  },
});
