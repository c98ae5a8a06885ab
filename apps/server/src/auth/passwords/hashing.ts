import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { ApiError } from '../../platform/http/api-error';

// The library's default variant is Argon2id. Memory is in KiB.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const MAX_WAITING = 200;

// Half of Node's thread pool, which leaves the rest to files and compression.
const inFlight = pLimit(2);

async function whenFree<T>(work: () => Promise<T>): Promise<T> {
  if (inFlight.pendingCount >= MAX_WAITING) throw new ApiError('unavailable');
  return inFlight(work);
}

export const hashPassword = (password: string): Promise<string> =>
  whenFree(() => hash(password, COST));

/** With no hash it does the same work, so that the time taken reveals no account. */
export async function passwordMatches(stored: string | undefined, given: string): Promise<boolean> {
  if (stored) return whenFree(() => verify(stored, given));
  await hashPassword(given);
  return false;
}
