import { DAY } from '@rigdeck/contract';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { revokeSessions } from './sessions/revocation';
import { lockUser } from './users/users';

const DEVICE_KNOWN_FOR_MS = 365 * DAY;

/** Tidies up. Sessions, codes and links are refused from their expiry on, whenever this runs. */
export async function dropExpiredCredentials(ctx: Context): Promise<void> {
  const { db, clock } = ctx;
  const now = clock.now();
  const lapsed = await db
    .selectFrom('sessions')
    .select(['id', 'user_id'])
    .where('expires_at', '<=', now)
    .execute();
  for (const { id, user_id } of lapsed) {
    await db.transaction().execute(async (trx) => {
      await lockUser(trx, user_id);
      await revokeSessions(ctx, trx, user_id, { only: id, forced: false });
    });
  }
  for (const table of ['challenges', 'reset_codes', 'not_me_links'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
  await db
    .deleteFrom('devices')
    .where('signed_in_at', '<', after(now, -DEVICE_KNOWN_FOR_MS))
    .where('id', 'not in', db.selectFrom('sessions').select('device_id'))
    .execute();
}
