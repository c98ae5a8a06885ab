import { authApi, type EndpointRequest, type Locale, type Place } from '@rigdeck/contract';
import { recordActivity } from '../../activity/activity';
import { mailNotice } from '../../activity/mail-notice';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { ApiError } from '../../platform/http/api-error';
import { spendAttempt } from '../../platform/throttle';
import { findAuthenticator, spendCode, wrongAuthenticatorCode } from '../authenticator/codes';
import { checkAuthenticatorForReset } from '../authenticator/reset-check';
import { locateCaller } from '../location/caller-location';
import { spendMailOfNetwork } from '../mail/limits';
import { wordMail } from '../mail/wording';
import { hashPassword, passwordMatches } from '../passwords/hashing';
import { refuseOldPassword, refuseWeakPassword } from '../passwords/strength';
import { findUser, lockUser } from '../users/users';
import { replacePassword } from './replace-password';
import {
  mailResetCode,
  RESET_CODE_LIFETIME_MS,
  resetCodeState,
  storeResetCode,
} from './reset-codes';

type Reset = EndpointRequest<typeof authApi.resetPassword>['body'];

/** Returns false unless the reset code is right and unused. */
async function resetPassword(
  ctx: Context,
  { email, code, authenticatorCode, password }: Reset,
  place: Place,
  locale: Locale,
): Promise<boolean> {
  const user = await findUser(ctx.db, 'email', email);
  // An 80-bit code needs no limit on guesses, and one would let a stranger block the reset.
  if ((await resetCodeState(ctx, ctx.db, user?.id, code)) !== 'unused' || !user) return false;
  const actor = { userId: user.id, place };
  await checkAuthenticatorForReset(ctx, actor, authenticatorCode, locale);
  await refuseWeakPassword(password, email, locale);
  await refuseOldPassword(password, user, locale);
  const passwordHash = await hashPassword(password);

  return ctx.db.transaction().execute(async (trx) => {
    if (!(await lockUser(trx, user.id))) return false;
    if ((await resetCodeState(ctx, trx, user.id, code)) !== 'unused') return false;
    const authenticator = await findAuthenticator(trx, user.id);
    if (
      authenticator &&
      !(await spendCode(ctx, trx, authenticator, authenticatorCode ?? '', actor))
    ) {
      throw wrongAuthenticatorCode(locale);
    }
    await replacePassword(ctx, trx, user.id, passwordHash);
    await storeResetCode(ctx, trx, user.id, { code, used: true });
    await trx.updateTable('users').set({ review_due: true }).where('id', '=', user.id).execute();
    await recordActivity(ctx, trx, actor, { kind: 'password_reset' });
    await mailNotice(ctx, trx, user.id, (language) => wordMail('passwordReset', language, {}));
    return true;
  });
}

/** True if this very reset has worked already, as when its reply was lost. */
async function isAlreadyDone(ctx: Context, { email, code, password }: Reset): Promise<boolean> {
  const user = await findUser(ctx.db, 'email', email);
  if ((await resetCodeState(ctx, ctx.db, user?.id, code)) !== 'used' || !user) return false;
  // Otherwise a used code would let its holder guess the new password without limit.
  await spendAttempt(ctx, {
    key: `reset repeat ${code}`,
    limit: 10,
    windowMs: RESET_CODE_LIFETIME_MS,
  });
  return !user.password_disabled && passwordMatches(user.password_hash, password);
}

export function serveResetPassword(api: Api, ctx: Context): void {
  api.serve(authApi.forgotPassword, async ({ body, request }) => {
    await spendMailOfNetwork(ctx, await locateCaller(ctx, request));
    const user = await findUser(ctx.db, 'email', body.email);
    if (user) await ctx.db.transaction().execute((trx) => mailResetCode(ctx, trx, user.id));
  });

  api.serve(authApi.resetPassword, async ({ body, locale, request }) => {
    const { place } = await locateCaller(ctx, request);
    if (await resetPassword(ctx, body, place, locale)) return;
    if (!(await isAlreadyDone(ctx, body))) throw new ApiError('wrong_code');
  });
}
