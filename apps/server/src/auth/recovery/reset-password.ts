import { randomInt } from 'node:crypto';
import { authApi, CROCKFORD_ALPHABET, groupInFours, MINUTE } from '@rigdeck/contract';
import { recordActivity } from '../../activity/activity';
import { mailNotice } from '../../activity/mail-notice';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Api } from '../../platform/http/api';
import { ApiError } from '../../platform/http/api-error';
import { spendMailOfNetwork } from '../mail/limits';
import { wordMail } from '../mail/wording';
import { refuseWeakPassword, refuseOldPassword } from '../passwords/strength';
import { hashPassword } from '../passwords/hashing';
import { replacePassword } from './replace-password';
import { hashSecret } from '../users/secrets';
import { findUser, lockUser } from '../users/users';
import { locateCaller } from '../location/caller-location';

const CODE_LENGTH = 16;
const CODE_LIFETIME_MS = 30 * MINUTE;
/** No more is mailed while the owner holds this many, so the limit never leaves them with none. */
const MAX_LIVE_CODES = 5;

async function liveCodeHashes(ctx: Context, db: Db, userId: string | null): Promise<string[]> {
  const codes = await db
    .selectFrom('reset_codes')
    .select('code_hash')
    .where('user_id', '=', userId)
    .where('expires_at', '>', ctx.clock.now())
    .execute();
  return codes.map(({ code_hash }) => code_hash);
}

async function mailResetCode(ctx: Context, trx: Db, userId: string): Promise<void> {
  if (!(await lockUser(trx, userId))) return;
  if ((await liveCodeHashes(ctx, trx, userId)).length >= MAX_LIVE_CODES) return;
  const code = Array.from(
    { length: CODE_LENGTH },
    () => CROCKFORD_ALPHABET[randomInt(CROCKFORD_ALPHABET.length)],
  ).join('');
  await trx
    .insertInto('reset_codes')
    .values({
      code_hash: hashSecret(ctx, 'reset code', code),
      user_id: userId,
      expires_at: after(ctx.clock.now(), CODE_LIFETIME_MS),
    })
    .execute();
  const facts = { code: groupInFours(code) };
  await mailNotice(
    ctx,
    trx,
    userId,
    (locale) => wordMail('reset', locale, facts),
    CODE_LIFETIME_MS,
  );
}

export function serveResetPassword(api: Api, ctx: Context): void {
  api.serve(authApi.forgotPassword, async ({ body, request }) => {
    await spendMailOfNetwork(ctx, await locateCaller(ctx, request));
    const user = await findUser(ctx.db, 'email', body.email);
    if (user) await ctx.db.transaction().execute((trx) => mailResetCode(ctx, trx, user.id));
  });

  // An 80-bit code needs no limit on guesses, and one would let a stranger block the reset.
  api.serve(authApi.resetPassword, async ({ body: { email, code, password }, locale, request }) => {
    const user = await findUser(ctx.db, 'email', email);
    const codeFits = async (db: Db): Promise<boolean> =>
      (await liveCodeHashes(ctx, db, user?.id ?? null)).includes(
        hashSecret(ctx, 'reset code', code),
      );
    if (!(await codeFits(ctx.db)) || !user) throw new ApiError('wrong_code');
    refuseWeakPassword(password, email, locale);
    await refuseOldPassword(password, user, locale);
    const passwordHash = await hashPassword(password);
    const { place } = await locateCaller(ctx, request);

    await ctx.db.transaction().execute(async (trx) => {
      if (!(await lockUser(trx, user.id)) || !(await codeFits(trx)))
        throw new ApiError('wrong_code');
      await replacePassword(ctx, trx, user.id, passwordHash);
      await recordActivity(ctx, trx, { userId: user.id, place }, { kind: 'password_reset' });
      await mailNotice(ctx, trx, user.id, (language) => wordMail('passwordReset', language, {}));
    });
  });
}
