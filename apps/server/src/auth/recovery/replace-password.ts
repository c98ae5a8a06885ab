import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { NO_LOCKS } from '../challenges/code-lock';
import { revokeAllAccess } from '../sessions/revocation';
import type { SessionRow } from '../users/tables';

/** Ends whatever the old password opened, except the `kept` session. Needs `lockUser`. */
export async function replacePassword(
  ctx: Context,
  trx: Db,
  userId: string,
  passwordHash: string,
  kept?: SessionRow,
): Promise<void> {
  await trx
    .updateTable('users')
    .set({ password_hash: passwordHash, password_disabled: false, ...NO_LOCKS })
    .where('id', '=', userId)
    .execute();
  await revokeAllAccess(ctx, trx, userId, kept);
  // Otherwise whoever had the old password could disable the new one with "Not me".
  await trx.deleteFrom('challenges').where('user_id', '=', userId).execute();
  await trx.deleteFrom('reset_codes').where('user_id', '=', userId).execute();
}
