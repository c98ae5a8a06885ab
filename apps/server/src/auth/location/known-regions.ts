import { DAY } from '@rigdeck/contract';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { LOCAL_NETWORK } from '../../platform/geo';

const KNOWN_FOR_MS = 90 * DAY;

export async function knowsRegion(
  ctx: Context,
  db: Db,
  userId: string,
  region: string,
): Promise<boolean> {
  const known = await db
    .selectFrom('known_regions')
    .select('region')
    .where('user_id', '=', userId)
    .where('region', '=', region)
    .where('known_until', '>', ctx.clock.now())
    .executeTakeFirst();
  return known !== undefined;
}

/** Lapsed regions count too, so an account adopts a country only once. */
export async function isKnownOnlyLocally(db: Db, userId: string): Promise<boolean> {
  const elsewhere = await db
    .selectFrom('known_regions')
    .select('region')
    .where('user_id', '=', userId)
    .where('region', '<>', LOCAL_NETWORK.region)
    .executeTakeFirst();
  return elsewhere === undefined;
}

/** Adds a region, or renews it. */
export async function rememberRegion(
  ctx: Context,
  db: Db,
  userId: string,
  region: string,
): Promise<void> {
  await db
    .insertInto('known_regions')
    .values({ user_id: userId, region, known_until: after(ctx.clock.now(), KNOWN_FOR_MS) })
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'region']).doUpdateSet({
        known_until: ({ fn }) =>
          fn<Date>('greatest', ['known_regions.known_until', 'excluded.known_until']),
      }),
    )
    .execute();
}
