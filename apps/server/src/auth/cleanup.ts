import { DAY } from '@rigdeck/contract';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { NOT_ME_LIFETIME_MS } from './mail/warn-owner';
import { endSession } from './sessions/revocation';
import { lockUser } from './users/users';

const DEVICE_KNOWN_FOR_MS = 365 * DAY;

/** Only frees space: sessions, codes and links are refused once expired, even if still stored. */
export async function dropExpiredCredentials(ctx: Context): Promise<void> {
  const { db, clock } = ctx;
  const now = clock.now();
  const expired = await db
    .selectFrom('sessions')
    .select(['id', 'user_id'])
    .where('expires_at', '<=', now)
    .execute();
  for (const { id, user_id } of expired) {
    await db.transaction().execute(async (trx) => {
      await lockUser(trx, user_id);
      await endSession(trx, user_id, id);
    });
  }
  await db
    .deleteFrom('challenges')
    .where('expires_at', '<=', now)
    .where((eb) =>
      eb('user_id', 'is', null).or('code_sent_at', '<=', after(now, -NOT_ME_LIFETIME_MS)),
    )
    .execute();
  for (const table of ['reset_codes', 'not_me_links'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
  await db
    .deleteFrom('devices')
    .where((eb) =>
      eb('known', '=', false).or('signed_in_at', '<', after(now, -DEVICE_KNOWN_FOR_MS)),
    )
    .where('id', 'not in', db.selectFrom('sessions').select('device_id'))
    .execute();
}
