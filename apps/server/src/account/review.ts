import { DAY, type Activity, type ActivityKind, type ListPage } from '@rigdeck/contract';
import { listActivity } from '../activity/activity';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';

const REVIEWED_SPAN_MS = 30 * DAY;

/** What an intruder may have left behind, and signing them out does not undo. */
const kinds: ActivityKind[] = [
  'pool_saved',
  'pool_deleted',
  'pool_applied',
  'pool_trusted',
  'pool_guard_off',
  'schedule_saved',
  'schedule_deleted',
];

export function listChangesToReview(
  ctx: Context,
  userId: string,
  afterId: string | undefined,
): Promise<ListPage<Activity>> {
  const since = after(ctx.clock.now(), -REVIEWED_SPAN_MS);
  return listActivity(ctx.db, userId, afterId, { kinds, since });
}

export async function finishReview(db: Db, userId: string): Promise<void> {
  await db.updateTable('users').set({ review_due: false }).where('id', '=', userId).execute();
}
