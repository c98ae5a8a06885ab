import { randomBytes } from 'node:crypto';
import type { Machine } from './machine';

/** The token that a login hands out. A reboot makes earlier ones stale. */
export function loginToken({ state }: Machine): () => string {
  const seed = randomBytes(8).toString('hex');
  return () => `${seed}${state.bootedAt}`;
}
