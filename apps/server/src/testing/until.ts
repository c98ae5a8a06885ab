import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves with the first truthy value of `check`. */
export async function until<T>(check: () => T | Promise<T>, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await check();
    if (value) return value as Exclude<NonNullable<T>, false>;
    if (Date.now() > deadline) throw new Error(`Never came true: ${check.toString()}`);
    await sleep(20);
  }
}
