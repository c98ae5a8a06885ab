import { authApi, HOUR } from '@rigdeck/contract';
import { recordActivity } from '../../activity/activity';
import type { Context } from '../../platform/context';
import type { Api, Caller } from '../../platform/http/api';
import { confirmPassword, lockIfSamePassword } from '../passwords/check';
import { refuseWeakPassword, refuseOldPassword } from '../passwords/strength';
import { hashPassword, passwordMatches } from '../passwords/hashing';
import { replacePassword } from './replace-password';
import { findSession, lockSession } from '../sessions/sessions';
import { warnOwner } from '../mail/warn-owner';

async function hasJustReplaced(ctx: Context, caller: Caller, password: string): Promise<boolean> {
  const change = (await findSession(ctx, ctx.db, caller.sessionId))?.last_password_change;
  if (!change || ctx.clock.now().getTime() - change.at > HOUR) return false;
  return passwordMatches(change.replacedHash, password);
}

export function serveChangePassword(api: Api, ctx: Context): void {
  api.serve(authApi.changePassword, async ({ caller, body, locale }) => {
    // The same change again, as after a lost reply, succeeds if its new password is in force.
    if (await hasJustReplaced(ctx, caller, body.currentPassword)) {
      await confirmPassword(ctx, caller, body.password);
      return;
    }
    const user = await confirmPassword(ctx, caller, body.currentPassword);
    await refuseWeakPassword(body.password, user.email, locale);
    await refuseOldPassword(body.password, user, locale);
    const passwordHash = await hashPassword(body.password);
    await ctx.db.transaction().execute(async (trx) => {
      await lockIfSamePassword(trx, user, 'wrong_password');
      const { session } = await lockSession(ctx, trx, caller);
      await replacePassword(ctx, trx, user.id, passwordHash, session);
      const now = ctx.clock.now();
      await trx
        .updateTable('sessions')
        .set({
          password_given_at: now,
          last_password_change: { replacedHash: user.password_hash, at: now.getTime() },
        })
        .where('id', '=', session.id)
        .execute();
      await recordActivity(ctx, trx, caller, { kind: 'password_changed' });
      await warnOwner(ctx, trx, user, 'passwordChanged', caller);
    });
  });
}
