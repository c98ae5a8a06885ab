import { pino, type Logger } from 'pino';

/** JSON lines on standard error, so that standard output holds only what a person reads. */
export function createLog(level: 'info' | 'warn' = 'info'): Logger {
  return pino(
    // A database error's detail quotes the row that it refused.
    { level, base: undefined, redact: { paths: ['err.detail', 'err.where'], remove: true } },
    process.stderr,
  );
}
