import { SECOND } from '@rigdeck/contract';
import { sql } from 'kysely';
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
  const lapsed = sql<boolean>`throttles.resets_at <= ${now}`;
  const { hits, resets_at } = await ctx.db
    .insertInto('throttles')
    .values({ key: storedKey(ctx, throttle), hits: 1, resets_at: after(now, throttle.windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        hits: sql`case when ${lapsed} then 1
          else least(throttles.hits, ${throttle.limit}) + 1 end`,
        resets_at: sql`case when ${lapsed} then excluded.resets_at else throttles.resets_at end`,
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
    .set({ hits: sql`greatest(least(hits, ${throttle.limit}) - 1, 0)` })
    .where('key', '=', storedKey(ctx, throttle))
    .execute();
}

export async function dropLapsedThrottles(ctx: Context): Promise<void> {
  await ctx.db.deleteFrom('throttles').where('resets_at', '<=', ctx.clock.now()).execute();
}
