import type { ActivityKind } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import type { Caller } from '../platform/http/api';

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
