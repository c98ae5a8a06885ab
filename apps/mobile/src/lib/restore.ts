import { restoreLocale } from './i18n';
import { restoreVerification } from './pending-verification';
import { restoreServer } from './server-address';
import { restoreSession } from './session';

let restoring: Promise<unknown> | undefined;

/** Reads what the last run saved, once. The app and any background task await it first. */
export function restoreSavedState(): Promise<unknown> {
  restoring ??= Promise.allSettled([
    restoreLocale(),
    restoreServer().then(restoreSession).then(restoreVerification),
  ]);
  return restoring;
}
