import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { queueForDestinations } from './destination-delivery';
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
  const id = await addToFeed(ctx, trx, userId, notice);
  await queuePushes(ctx, trx, userId, notice);
  const createdAt = ctx.clock.now().toISOString();
  await queueForDestinations(ctx, trx, userId, { id, createdAt, ...notice });
}
