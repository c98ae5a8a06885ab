import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { addToFeed } from './feed';
import type { Notice } from './notice';
import { queuePushes } from './pushes';

/** Sends a notice to the account's feed, phones and destinations, if `trx` commits. Mail is apart. */
export async function sendNotice(
  ctx: Context,
  trx: Db,
  userId: string,
  notice: Notice,
): Promise<void> {
  await addToFeed(ctx, trx, userId, notice);
  await queuePushes(ctx, trx, userId, notice);
}
