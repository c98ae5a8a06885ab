import { recordActivity } from '../../activity/activity';
import type { Context } from '../../platform/context';
import { revokeAllAccess } from '../sessions/revocation';
import { findUser, lockUser } from '../users/users';

/** Ends every session and forgets every device. Says how many ended, or null for no such account. */
export async function revokeSessionsOf(ctx: Context, email: string): Promise<number | null> {
  const user = await findUser(ctx.db, 'email', email.trim().toLowerCase());
  if (!user) return null;
  return ctx.db.transaction().execute(async (trx) => {
    if (!(await lockUser(trx, user.id))) return null;
    await recordActivity(ctx, trx, { userId: user.id }, { kind: 'session_revoked' });
    return revokeAllAccess(ctx, trx, user.id);
  });
}
