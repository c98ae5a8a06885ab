import { commandErrors, type Command } from '@rigdeck/contract';
import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import { version } from '../../../package.json';
import { allowedParts } from './allowed-parts';
import { findDsn } from './find-dsn';

/** With no DSN nothing is set up, and reporting does nothing. */
export async function startCrashReports(): Promise<void> {
  const dsn = await findDsn();
  if (!dsn) return;
  Sentry.init({
    dsn,
    release: `rigdeck@${version}`,
    initialScope: { tags: { system: Platform.OS } },
    // The native SDKs would send events of their own, which never pass `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: allowedParts,
  });
}

type EndedCommand = Pick<Command, 'id' | 'type' | 'state' | 'error'>;

export function reportCommandFailure({ id, type, state, error }: EndedCommand): void {
  // A firmware's own words may quote a pool password, so only our own reasons are named.
  const reason = commandErrors.find((known) => known === error) ?? 'other';
  Sentry.captureEvent({
    level: 'warning',
    tags: { command: type, commandId: id, state, reason },
  });
}
