import { DAY, MINUTE } from '@rigdeck/contract';
import { recordActivity } from '../../activity/activity';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { jsonb, type Db } from '../../platform/db/database';
import { ApiError } from '../../platform/http/api-error';
import { secondsUntil } from '../../platform/throttle';
import type { ChallengeRow, UserRow } from '../users/tables';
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

export const lockedUntil = (ctx: Context, end: Date): ApiError =>
  new ApiError('account_locked', { retryAfterS: secondsUntil(ctx, end) });

/** For new sign-ins only. */
export function signInLock(ctx: Context, user: UserRow): ApiError | undefined {
  if (user.sign_in_closed) return new ApiError('password_reset_required');
  const { locked_until: end } = user;
  return end && end > ctx.clock.now() ? lockedUntil(ctx, end) : undefined;
}

export function refuseIfLocked(ctx: Context, user: UserRow): void {
  const lock = signInLock(ctx, user);
  if (lock) throw lock;
}

/** Needs `lockUser`. */
export async function countWrongCode(
  ctx: Context,
  trx: Db,
  user: UserRow,
  { device_label: deviceLabel, place }: ChallengeRow,
): Promise<void> {
  const now = ctx.clock.now();
  const recent = [...user.wrong_code_times, now.getTime()]
    .filter((time) => time > now.getTime() - CLOSING_WINDOW_MS)
    .slice(-WRONG_CODES_TO_CLOSE);
  const locks = user.wrong_codes + 1 >= WRONG_CODES_TO_LOCK;
  const closes = recent.length >= WRONG_CODES_TO_CLOSE && !user.sign_in_closed;
  await trx
    .updateTable('users')
    .set({
      wrong_code_times: jsonb(recent),
      wrong_codes: locks ? 0 : user.wrong_codes + 1,
      ...(locks && { locked_until: after(now, LOCK_MS) }),
      ...(closes && { sign_in_closed: true }),
    })
    .where('id', '=', user.id)
    .execute();

  const actor = { userId: user.id, deviceLabel, place };
  await recordActivity(ctx, trx, actor, { kind: 'code_failed' });
  if (!locks && !closes) return;
  await recordActivity(ctx, trx, actor, { kind: 'locked' });
  await warnOwner(ctx, trx, user, closes ? 'closed' : 'locked', actor);
}
