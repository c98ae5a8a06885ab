import { DAY, MINUTE } from '@rigdeck/contract';
import { recordActivity, type Actor } from '../../activity/activity';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { jsonb, type Db } from '../../platform/db/database';
import { ApiError } from '../../platform/http/api-error';
import { secondsUntil } from '../../platform/throttle';
import type { UserRow } from '../users/tables';
import { warnOwner } from '../mail/warn-owner';

export const WRONG_CODES_TO_LOCK = 5;
const LOCK_MS = 15 * MINUTE;
const WRONG_CODES_TO_CLOSE = 20;
const CLOSING_WINDOW_MS = 30 * DAY;

export const NO_LOCKS = {
  wrong_codes: 0,
  wrong_code_times: jsonb<number[]>([]),
  locked_until: null,
  sign_in_closed: false,
};

/** The refusal that a new sign-in would get now. Sessions are never locked. */
export function signInLock(ctx: Context, user: UserRow): ApiError | undefined {
  if (user.sign_in_closed || user.password_disabled) return new ApiError('password_reset_required');
  const { locked_until: end } = user;
  if (!end || end <= ctx.clock.now()) return undefined;
  return new ApiError('account_locked', { retryAfterS: secondsUntil(ctx, end) });
}

export function refuseIfLocked(ctx: Context, user: UserRow): void {
  const lock = signInLock(ctx, user);
  if (lock) throw lock;
}

/** Returns the account as it is afterwards. Needs `lockUser`. */
export async function countWrongCode(
  ctx: Context,
  trx: Db,
  user: UserRow,
  actor: Actor,
): Promise<UserRow> {
  const now = ctx.clock.now();
  const recent = [...user.wrong_code_times, now.getTime()]
    .filter((time) => time > now.getTime() - CLOSING_WINDOW_MS)
    .slice(-WRONG_CODES_TO_CLOSE);
  const locks = user.wrong_codes + 1 >= WRONG_CODES_TO_LOCK;
  const closes = recent.length >= WRONG_CODES_TO_CLOSE && !user.sign_in_closed;
  const counted = await trx
    .updateTable('users')
    .set({
      wrong_code_times: jsonb(recent),
      wrong_codes: locks ? 0 : user.wrong_codes + 1,
      ...(locks && { locked_until: after(now, LOCK_MS) }),
      ...(closes && { sign_in_closed: true }),
    })
    .where('id', '=', user.id)
    .returningAll()
    .executeTakeFirstOrThrow();

  await recordActivity(ctx, trx, actor, { kind: 'code_failed' });
  if (!locks && !closes) return counted;
  await recordActivity(ctx, trx, actor, { kind: 'locked' });
  await warnOwner(ctx, trx, user, closes ? 'closed' : 'locked', actor);
  return counted;
}
