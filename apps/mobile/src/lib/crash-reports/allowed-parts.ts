import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { ApiError } from '../api-error';

const matching = (pattern: RegExp, text: string | undefined): string | undefined =>
  pattern.exec(text ?? '')?.[0];

// A message of several lines is parsed into frames too, so a frame must point into a bundle.
function allowedFrame({ filename, function: name, lineno, colno }: StackFrame): StackFrame[] {
  const bundle = matching(/[\w.-]+\.(js|bundle|jsbundle)$/, filename);
  if (!bundle || !lineno) return [];
  return [{ filename: `app:///${bundle}`, function: matching(/^[\w$.<>]+$/, name), lineno, colno }];
}

/** The message stays behind: a parser's error, for one, quotes its input. */
function allowedException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type: matching(/^[A-Za-z]*Error$/, type) ?? 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.flatMap(allowedFrame) },
  };
}

/** Builds the report anew from parts that cannot hold what a user typed or a server sent. */
export function allowedParts(
  event: ErrorEvent,
  { originalException: thrown }: { originalException?: unknown },
): ErrorEvent {
  const { event_id, timestamp, platform, level, release, environment } = event;
  const { system, command, commandId, state, reason } = event.tags ?? {};
  const refusal = thrown instanceof ApiError ? thrown.code : undefined;
  return {
    type: undefined,
    event_id,
    timestamp,
    platform,
    level,
    release,
    environment,
    tags: { system, command, commandId, state, reason, refusal },
    message: command ? `Command ${String(command)} ${String(state)}: ${String(reason)}` : undefined,
    exception: event.exception && { values: event.exception.values?.map(allowedException) },
  };
}
