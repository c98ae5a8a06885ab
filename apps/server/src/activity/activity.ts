import { DAY, type Activity, type ActivityKind, type ListPage } from '@rigdeck/contract';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import type { Caller } from '../platform/http/api';
import { olderThan, readPage } from '../platform/http/paging';

const PAGE_SIZE = 50;
const KEPT_FOR_MS = 180 * DAY;
const KEPT_PER_KIND = 200;

/** Whose account, and from which device and place when that is known. */
export type Actor = Pick<Caller, 'userId'> & Partial<Pick<Caller, 'deviceLabel' | 'place'>>;

export async function recordActivity(
  ctx: Context,
  db: Db,
  actor: Actor,
  activity: { kind: ActivityKind; subject?: string; count?: number },
): Promise<void> {
  await db
    .insertInto('activity')
    .values({
      ...activity,
      user_id: actor.userId,
      device_label: actor.deviceLabel,
      place: actor.place,
      created_at: ctx.clock.now(),
    })
    .execute();
}

export function listActivity(
  db: Db,
  userId: string,
  afterId?: string,
  only?: { kinds: ActivityKind[]; since: Date },
): Promise<ListPage<Activity>> {
  return readPage(PAGE_SIZE, async (limit) => {
    let query = db
      .selectFrom('activity')
      .selectAll()
      .where('user_id', '=', userId)
      .where(olderThan('activity', ['user_id', userId], afterId))
      .orderBy('seq', 'desc')
      .limit(limit);
    if (only) query = query.where('kind', 'in', only.kinds).where('created_at', '>', only.since);
    const rows = await query.execute();
    return rows.map((row) => ({
      id: row.id,
      kind: row.kind,
      subject: row.subject,
      count: row.count,
      deviceLabel: row.device_label,
      location: row.place,
      createdAt: row.created_at.toISOString(),
    }));
  });
}

/** The cap is for each kind, so that a stranger's failed sign-ins cannot push out the rest. */
export async function dropOldActivity({ db, clock }: Context): Promise<void> {
  const ranked = db.selectFrom('activity').select(({ fn }) => [
    'id',
    fn
      .agg<number>('row_number')
      .over((rows) => rows.partitionBy(['user_id', 'kind']).orderBy('seq', 'desc'))
      .as('position'),
  ]);
  const oldest = after(clock.now(), -KEPT_FOR_MS);
  await db
    .deleteFrom('activity')
    .using(ranked.as('ranked'))
    .whereRef('activity.id', '=', 'ranked.id')
    .where((eb) => eb('position', '>', KEPT_PER_KIND).or('created_at', '<', oldest))
    .execute();
}
