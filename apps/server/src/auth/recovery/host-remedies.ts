import { recordActivity } from '../../activity/activity';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { findAuthenticator } from '../authenticator/codes';
import { deleteAuthenticator } from '../authenticator/removal';
import { revokeAllAccess } from '../sessions/revocation';
import type { UserRow } from '../users/tables';
import { findUser, lockUser } from '../users/users';

/** Returns null if no account has the address. */
async function withAccount<T>(
  ctx: Context,
  email: string,
  work: (trx: Db, user: UserRow) => Promise<T>,
): Promise<T | null> {
  const found = await findUser(ctx.db, 'email', email.trim().toLowerCase());
  if (!found) return null;
  return ctx.db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, found.id);
    return user ? work(trx, user) : null;
  });
}

/** Returns the number of sessions that ended. */
export function revokeSessionsOf(ctx: Context, email: string): Promise<number | null> {
  return withAccount(ctx, email, async (trx, user) => {
    await recordActivity(ctx, trx, { userId: user.id }, { kind: 'session_revoked' });
    return revokeAllAccess(ctx, trx, user.id);
  });
}

/** Returns whether the account had one. */
export function removeAuthenticatorOf(ctx: Context, email: string): Promise<boolean | null> {
  return withAccount(ctx, email, async (trx, user) => {
    if (!(await findAuthenticator(trx, user.id))) return false;
    await deleteAuthenticator(ctx, trx, user);
    return true;
  });
}
