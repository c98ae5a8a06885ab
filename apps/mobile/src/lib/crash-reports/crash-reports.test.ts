import { expect, test } from '@jest/globals';
import * as Sentry from '@sentry/react-native';
import { startCrashReports } from '.';

test("a phone's report keeps the bundle's frames, and no native SDK reports past the filter", async () => {
  await startCrashReports();
  expect(Sentry.init).not.toHaveBeenCalled();
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://public@localhost/1';
  await startCrashReports();
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  const [{ enableNative, beforeSend }] = Sentry.init.mock.lastCall;
  expect(enableNative).toBe(false);

  const frames = ['app:///index.android.bundle', 'app:///main.jsbundle'].map((filename) => ({
    filename,
    function: 'anonymous',
    lineno: 1,
    colno: 52_113,
  }));
  const thrown = { type: 'TypeError', value: 'a secret', stacktrace: { frames } };
  const report = beforeSend({ exception: { values: [thrown] }, extra: { typed: 'a secret' } }, {});
  expect(report.exception.values).toEqual([{ type: 'TypeError', stacktrace: { frames } }]);
  expect(JSON.stringify(report)).not.toContain('secret');
});
