import { localeOf } from '@rigdeck/contract';
import type { Command } from 'commander';

/** Picks the wording for the terminal's language (LANG or LC_ALL). */
export function say(en: string, pt: string): string {
  return localeOf(Intl.DateTimeFormat().resolvedOptions().locale) === 'pt-BR' ? pt : en;
}

/** A failure that the person at the terminal can mend. It names the cause and the remedy. */
export class RemedyError extends Error {
  constructor(en: string, pt: string, options?: ErrorOptions) {
    super(say(en, pt), options);
  }
}

/** Runs a program, and ends a failure with its message and no stack trace. */
export async function runProgram(program: Command): Promise<void> {
  try {
    await program.parseAsync();
  } catch (error) {
    console.error(`${program.name()}: ${error instanceof Error ? error.message : String(error)}`);
    process.exit(1);
  }
}

/** Resolves on the first SIGINT or SIGTERM. A second one ends the process at once. */
export function shutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    const stop = (): void => {
      process.off('SIGINT', stop).off('SIGTERM', stop);
      resolve();
    };
    process.on('SIGINT', stop).on('SIGTERM', stop);
  });
}
