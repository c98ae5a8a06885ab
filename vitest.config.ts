import { defineConfig } from 'vitest/config';

const shared = {
  testTimeout: 60_000,
  hookTimeout: 120_000,
  execArgv: ['--import', new URL('scripts/register-tsx.js', import.meta.url).href],
};
const serverTests = ['apps/server/src/**/*.test.ts', 'e2e/system/**/*.test.ts'];

export default defineConfig({
  test: {
    projects: [
      { test: { ...shared, name: 'unit', include: ['{packages/*,apps/agent}/src/**/*.test.ts'] } },
      { test: { ...shared, name: 'embedded', include: serverTests } },
      {
        test: {
          ...shared,
          name: 'postgres',
          include: serverTests,
          globalSetup: 'apps/server/src/testing/postgres-setup.ts',
        },
      },
    ],
  },
});
