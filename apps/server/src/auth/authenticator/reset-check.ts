import { DAY, LONG_CODE_LENGTH, type Locale } from '@rigdeck/contract';
import { recordActivity, type Actor } from '../../activity/activity';
import type { Context } from '../../platform/context';
import { jsonb } from '../../platform/db/database';
import { ApiError } from '../../platform/http/api-error';
import { lockUser } from '../users/users';
import { findAuthenticator, matchCode, wrongAuthenticatorCode } from './codes';

const MAX_WRONG_CODES = 10;
const COUNTED_FOR_MS = 30 * DAY;

/**
 * Throws unless the account has no authenticator or the code is right. The code is not spent yet,
 * since the new password may still be refused. Wrong ones have their own count, because the
 * account's lock never stops a reset.
 */
export async function checkAuthenticatorForReset(
  ctx: Context,
  actor: Actor,
  code: string | undefined,
  locale: Locale,
): Promise<void> {
  const passes = await ctx.db.transaction().execute(async (trx) => {
    await lockUser(trx, actor.userId);
    const authenticator = await findAuthenticator(trx, actor.userId);
    if (!authenticator) return true;
    if (!code) throw new ApiError('authenticator_required');
    const now = ctx.clock.now().getTime();
    const wrong = authenticator.wrong_reset_times.filter((time) => time > now - COUNTED_FOR_MS);
    if (wrong.length >= MAX_WRONG_CODES && code.length !== LONG_CODE_LENGTH) {
      throw new ApiError('recovery_code_required');
    }
    if (matchCode(ctx, authenticator, code)) return true;
    await trx
      .updateTable('authenticators')
      .set({ wrong_reset_times: jsonb([...wrong, now].slice(-MAX_WRONG_CODES)) })
      .where('id', '=', authenticator.id)
      .execute();
    await recordActivity(ctx, trx, actor, { kind: 'code_failed' });
    return false;
  });
  if (!passes) throw wrongAuthenticatorCode(locale);
}
