// The notices that the app reads for itself: over the live socket, or in its background check.
import { DAY, inEachLocale, type Localized, type PushNotice } from '@rigdeck/contract';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { anyOf, type Db } from '../platform/db/database';
import { publish } from '../platform/events';
import type { Notice } from './notice';

const FEED_LENGTH = 50;
const KEPT_FOR_MS = 7 * DAY;

/** Gives the notice's id. */
export async function addToFeed(
  ctx: Context,
  trx: Db,
  userId: string,
  { severity, words, data }: Notice,
): Promise<string> {
  const { id } = await trx
    .insertInto('pushes')
    .values({ severity, words, data, user_id: userId, created_at: ctx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await publish(trx, 'pushes', userId, [id]);
  return id;
}

/** Newest first. */
export async function readPushes(
  db: Db,
  userId: string,
  { since, ids }: { since?: string; ids?: string[] },
): Promise<Localized<PushNotice[]>> {
  let query = db.selectFrom('pushes').selectAll().where('user_id', '=', userId);
  if (since) query = query.where('created_at', '>', new Date(since));
  if (ids) query = query.where('id', '=', anyOf(ids));
  const rows = await query.orderBy('created_at', 'desc').limit(FEED_LENGTH).execute();
  return inEachLocale((locale) =>
    rows.map(({ id, severity, words, data, created_at }) => ({
      id,
      severity,
      ...words[locale],
      data,
      createdAt: created_at.toISOString(),
    })),
  );
}

export async function dropOldNotices({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('pushes')
    .where('created_at', '<', after(clock.now(), -KEPT_FOR_MS))
    .execute();
}
