import { DAY, type Locale } from '@rigdeck/contract';
import { recordActivity, type Actor } from '../../activity/activity';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Caller } from '../../platform/http/api';
import { spendAttempt } from '../../platform/throttle';
import { countWrongCode, refuseIfLocked } from '../challenges/code-lock';
import { warnOwner } from '../mail/warn-owner';
import { confirmPassword, lockIfSamePassword } from '../passwords/check';
import type { UserRow } from '../users/tables';
import { findAuthenticator, spendCode, wrongAuthenticatorCode } from './codes';

/** Needs `lockUser`. */
export async function deleteAuthenticator(
  ctx: Context,
  trx: Db,
  user: UserRow,
  actor: Actor = { userId: user.id },
): Promise<void> {
  await trx.deleteFrom('authenticators').where('user_id', '=', user.id).execute();
  await recordActivity(ctx, trx, actor, { kind: 'authenticator_removed' });
  await warnOwner(ctx, trx, user, 'authenticatorRemoved', actor);
}

export async function removeOwnAuthenticator(
  ctx: Context,
  caller: Caller,
  { password, authenticatorCode }: { password: string; authenticatorCode: string },
  locale: Locale,
): Promise<void> {
  const checked = await confirmPassword(ctx, caller, password);
  // The account's lock is not enough here: this caller could clear it by changing the password.
  await spendAttempt(ctx, { key: `authenticator removal ${checked.id}`, limit: 10, windowMs: DAY });
  const isRemoved = await ctx.db.transaction().execute(async (trx) => {
    const user = await lockIfSamePassword(trx, checked, 'wrong_password');
    const authenticator = await findAuthenticator(trx, user.id);
    if (!authenticator) return true;
    refuseIfLocked(ctx, user);
    const isRight = await spendCode(ctx, trx, authenticator, authenticatorCode, caller);
    if (isRight) await deleteAuthenticator(ctx, trx, user, caller);
    else await countWrongCode(ctx, trx, user, caller);
    return isRight;
  });
  if (!isRemoved) throw wrongAuthenticatorCode(locale);
}
