import type { PoolSlot } from '@rigdeck/contract';
import { isRefusal, MinerError, type WriteContext, type WriteOutcome } from '../driver';
import { NoReply } from './connection';

/**
 * Wrap the write alone: a read before it that gets no reply has certainly changed nothing.
 * `judge` throws when the reply is a plain refusal.
 */
export async function outcomeOf<T>(
  writing: Promise<T>,
  judge: (reply: T) => WriteOutcome,
): Promise<WriteOutcome> {
  try {
    return judge(await writing);
  } catch (error) {
    if (error instanceof NoReply) return 'silent';
    throw error;
  }
}

/** For a later step of a write that has begun, when no failure is certain any more. */
export function followUp(step: Promise<WriteOutcome>): Promise<WriteOutcome> {
  return step.catch(() => 'silent');
}

/**
 * For a write that builds spell in two ways. A build that refuses one gets the other at once.
 * One that ignores it gets the other when the write is repeated.
 */
export async function inEitherSpelling(
  { attempt }: WriteContext,
  write: (secondSpelling: boolean) => Promise<WriteOutcome>,
): Promise<WriteOutcome> {
  const second = attempt % 2 === 1;
  try {
    return await write(second);
  } catch (error) {
    if (isRefusal(error)) return write(!second);
    throw error;
  }
}

export const emptySlot: PoolSlot = { url: '', worker: '', password: '' };

/** Refuses no pools at all, and more than there are slots. */
export function requireSlots(pools: PoolSlot[], count: number): void {
  if (pools.length === 0 || pools.length > count || pools.some(({ url }) => !url)) {
    throw new MinerError('pool_field_rejected');
  }
}

/** Exactly `count` slots. The spare ones hold `spare`, by default a copy of the last pool. */
export function fillSlots(
  pools: PoolSlot[],
  count: number,
  spare = pools.at(-1) ?? emptySlot,
): PoolSlot[] {
  requireSlots(pools, count);
  return Array.from({ length: count }, (_, slot) => pools[slot] ?? spare);
}

/** Refuses pools with text that the firmware would take for part of its own syntax. */
export function rejectFields(pools: PoolSlot[], forbidden: RegExp): void {
  const fields = pools.flatMap(({ url, worker, password }) => [url, worker, password]);
  if (fields.some((field) => forbidden.test(field))) throw new MinerError('pool_field_rejected');
}
