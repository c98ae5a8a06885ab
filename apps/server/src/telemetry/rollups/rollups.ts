import { MINUTE, OFFLINE_AFTER_MS, SECOND } from '@rigdeck/contract';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { DatabaseUnavailable } from '../../platform/db/database';
import { Bucket, readAccount } from './bucket';
import { BUCKET_MS, type Partitions } from '../partitions';
import { eachSpan } from './spans';

/** After a bucket's end, the reports that close its last spans are on their way for this long. */
export const SETTLE_MS = OFFLINE_AFTER_MS;
/** A server that took a bucket this long ago has died over it. */
const TAKEN_FOR_MS = 2 * MINUTE;
export const ROLL_UP_EVERY_MS = 20 * SECOND;

async function rollOne(ctx: Context, key: { ts: Date; user_id: string }): Promise<void> {
  const { db } = ctx;
  const now = ctx.clock.now();
  const taken = await db
    .updateTable('unrolled_buckets')
    .set({ taken_at: now })
    .where((eb) => eb.and(key))
    .where((eb) =>
      eb('taken_at', 'is', null).or(
        eb.not(eb.between('taken_at', after(now, -TAKEN_FOR_MS), after(now, TAKEN_FOR_MS))),
      ),
    )
    .returning('marks')
    .executeTakeFirst();
  if (!taken) return;

  const account = await readAccount(db, { userId: key.user_id });
  const bucket = new Bucket(account, key.ts);
  const period = { fromMs: key.ts.getTime(), toMs: key.ts.getTime() + BUCKET_MS };
  await eachSpan(ctx, account, period, (reading, fromS, toS) => bucket.add(reading, fromS, toS));
  await bucket.store(db);

  const { numDeletedRows } = await db
    .deleteFrom('unrolled_buckets')
    .where((eb) => eb.and({ ...key, ...taken }))
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) return;
  // More readings came meanwhile, so the next round adds it up again.
  await db
    .updateTable('unrolled_buckets')
    .set({ taken_at: null })
    .where((eb) => eb.and(key))
    .execute();
}

/** Adds up each ended bucket that has new readings. Several servers share the work. */
export async function rollUp(ctx: Context, partitions: Partitions): Promise<void> {
  const due = await ctx.db
    .selectFrom('unrolled_buckets')
    .select(['ts', 'user_id'])
    .where('ts', '<=', after(ctx.clock.now(), -BUCKET_MS - SETTLE_MS))
    .orderBy('ts')
    .execute();
  await partitions.ensure(
    ctx.db,
    due.map(({ ts }) => ts.getTime()),
  );
  for (const key of due) {
    await rollOne(ctx, key).catch((err: unknown) => {
      if (err instanceof DatabaseUnavailable) throw err;
      ctx.log.warn({ err }, 'a rollup failed, and will be tried again');
    });
  }
}
