import { limits } from './limits';

/** What comes before a worker's first dot says who is paid. */
export const accountOfWorker = (worker: string): string => worker.split('.', 1)[0] ?? '';

/** Puts a machine's serial in place of `{serial}`, but never in the part that says who is paid. */
export function fillWorker(worker: string, serial: string): string {
  const account = accountOfWorker(worker);
  return account + worker.slice(account.length).replaceAll('{serial}', serial);
}

export const keepsBraces = (worker: string): boolean => /[{}]/.test(fillWorker(worker, ''));

/** Serials differ in length, so whether a worker fits is known only for a given machine. */
export function workerRefusalOf(
  pools: readonly { worker: string }[],
  serial: string,
): 'worker_too_long' | 'worker_has_braces' | null {
  if (pools.some(({ worker }) => keepsBraces(worker))) return 'worker_has_braces';
  const fits = pools.every(({ worker }) => fillWorker(worker, serial).length <= limits.worker.max);
  return fits ? null : 'worker_too_long';
}
