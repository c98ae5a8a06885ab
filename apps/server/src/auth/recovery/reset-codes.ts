import { groupInFours, MINUTE } from '@rigdeck/contract';
import { mailNotice } from '../../activity/mail-notice';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { wordMail } from '../mail/wording';
import { hashSecret, newSecret, typeableCode } from '../users/secrets';
import { lockUser } from '../users/users';

export const RESET_CODE_LIFETIME_MS = 30 * MINUTE;
/** No more is mailed while the owner holds this many, so the limit never leaves them with none. */
const MAX_UNUSED_CODES = 5;

function storedCodes(
  ctx: Context,
  db: Db,
  userId: string | undefined,
): Promise<{ code_hash: string; used: boolean }[]> {
  return db
    .selectFrom('reset_codes')
    .select(['code_hash', 'used'])
    .where('user_id', '=', userId ?? null)
    .where('expires_at', '>', ctx.clock.now())
    .execute();
}

export async function resetCodeState(
  ctx: Context,
  db: Db,
  userId: string | undefined,
  code: string,
): Promise<'unused' | 'used' | 'wrong'> {
  const hash = hashSecret(ctx, 'reset code', code);
  const stored = (await storedCodes(ctx, db, userId)).find(({ code_hash }) => code_hash === hash);
  if (!stored) return 'wrong';
  return stored.used ? 'used' : 'unused';
}

export async function storeResetCode(
  ctx: Context,
  trx: Db,
  userId: string,
  { code, used }: { code: string; used: boolean },
): Promise<void> {
  await trx
    .insertInto('reset_codes')
    .values({
      code_hash: hashSecret(ctx, 'reset code', code),
      user_id: userId,
      used,
      expires_at: after(ctx.clock.now(), RESET_CODE_LIFETIME_MS),
    })
    .execute();
}

export async function mailResetCode(ctx: Context, trx: Db, userId: string): Promise<void> {
  if (!(await lockUser(trx, userId))) return;
  const unused = (await storedCodes(ctx, trx, userId)).filter(({ used }) => !used);
  if (unused.length >= MAX_UNUSED_CODES) return;
  const code = typeableCode(newSecret());
  await storeResetCode(ctx, trx, userId, { code, used: false });
  const facts = { code: groupInFours(code) };
  await mailNotice(
    ctx,
    trx,
    userId,
    (locale) => wordMail('reset', locale, facts),
    RESET_CODE_LIFETIME_MS,
  );
}
