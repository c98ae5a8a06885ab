import { authApi } from '@rigdeck/contract';
import { recordActivity } from '../../activity/activity';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { confirmPassword, lockIfSamePassword } from '../passwords/check';
import { refuseWeakPassword, refuseOldPassword } from '../passwords/strength';
import { hashPassword } from '../passwords/hashing';
import { replacePassword } from './replace-password';
import { notePasswordGiven } from '../passwords/step-up';
import { warnOwner } from '../mail/warn-owner';

export function serveChangePassword(api: Api, ctx: Context): void {
  api.serve(authApi.changePassword, async ({ caller, body, locale }) => {
    const user = await confirmPassword(ctx, caller, body.currentPassword);
    refuseWeakPassword(body.password, user.email, locale);
    await refuseOldPassword(body.password, user, locale);
    const passwordHash = await hashPassword(body.password);
    await ctx.db.transaction().execute(async (trx) => {
      await lockIfSamePassword(trx, user, 'wrong_password');
      await replacePassword(ctx, trx, user.id, passwordHash, caller.sessionId);
      await notePasswordGiven(ctx, trx, caller.sessionId);
      await recordActivity(ctx, trx, caller, { kind: 'password_changed' });
      await warnOwner(ctx, trx, user, 'passwordChanged', caller);
    });
  });
}
