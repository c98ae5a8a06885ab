import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { NO_LOCKS } from '../challenges/code-lock';
import { revokeSessions } from '../sessions/revocation';

/** Ends whatever the old password opened, but for `keptSessionId`. Needs `lockUser`. */
export async function replacePassword(
  ctx: Context,
  trx: Db,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await trx
    .updateTable('users')
    .set({ password_hash: passwordHash, password_disabled: false, ...NO_LOCKS })
    .where('id', '=', userId)
    .execute();
  await revokeSessions(ctx, trx, userId, { except: keptSessionId, forced: true });
  await trx
    .deleteFrom('challenges')
    .where('user_id', '=', userId)
    .where('session_id', 'is', null)
    .execute();
  await trx.deleteFrom('reset_codes').where('user_id', '=', userId).execute();
}
