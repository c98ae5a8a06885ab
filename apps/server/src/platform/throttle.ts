import { SECOND } from '@rigdeck/contract';
import { after } from './clock';
import type { Context } from './context';
import type { Db } from './db/database';
import { ApiError } from './http/api-error';

export interface Throttle {
  /** What is counted and for whom, such as `claim:${userId}`. Only its HMAC is stored. */
  key: string;
  limit: number;
  windowMs: number;
}

/** For `retryAfterS`. */
export const secondsUntil = (ctx: Context, instant: Date): number =>
  Math.max(1, Math.ceil((instant.getTime() - ctx.clock.now().getTime()) / SECOND));

const storedKey = (ctx: Context, { key }: Throttle): string => ctx.keys.hmac('throttle', key);

/**
 * Counts an attempt before it is judged, so that parallel ones cannot pass the limit together,
 * and throws a 429 past it. Call it outside a transaction: a rollback would undo the count.
 */
export async function spendAttempt(ctx: Context, throttle: Throttle): Promise<void> {
  const now = ctx.clock.now();
  const windowEnd = after(now, throttle.windowMs);
  const { hits, resets_at } = await ctx.db
    .insertInto('throttles')
    .values({ key: storedKey(ctx, throttle), hits: 1, resets_at: windowEnd })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => {
        const ifLapsed = eb.case().when('throttles.resets_at', '<=', now);
        const counted = eb.fn<number>('least', ['throttles.hits', eb.val(throttle.limit)]);
        // A window that began under a wrong date lasts no longer than any other.
        const resetsAt = eb.fn<Date>('least', ['throttles.resets_at', 'excluded.resets_at']);
        return {
          hits: ifLapsed
            .then(1)
            .else(eb(counted, '+', 1))
            .end(),
          resets_at: ifLapsed.then(eb.ref('excluded.resets_at')).else(resetsAt).end(),
        };
      }),
    )
    .returning(['hits', 'resets_at'])
    .executeTakeFirstOrThrow();
  if (hits <= throttle.limit) return;
  throw new ApiError('rate_limited', { retryAfterS: secondsUntil(ctx, resets_at) });
}

/** Takes back an attempt that turned out to be right. */
export async function refundAttempt(ctx: Context, db: Db, throttle: Throttle): Promise<void> {
  await db
    .updateTable('throttles')
    .set((eb) => ({ hits: eb(eb.fn<number>('least', ['hits', eb.val(throttle.limit)]), '-', 1) }))
    .where('hits', '>', 0)
    .where('key', '=', storedKey(ctx, throttle))
    .execute();
}

export async function dropLapsedThrottles(ctx: Context): Promise<void> {
  await ctx.db.deleteFrom('throttles').where('resets_at', '<=', ctx.clock.now()).execute();
}
