import { MINUTE } from '@rigdeck/contract';
import { recordActivity, type Actor } from '../../activity/activity';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Caller } from '../../platform/http/api';
import { ApiError } from '../../platform/http/api-error';
import { refundAttempt, spendAttempt, type Throttle } from '../../platform/throttle';
import { passwordMatches } from './hashing';
import type { UserRow } from '../users/tables';
import { findUser, lockUser } from '../users/users';

const windowMs = 15 * MINUTE;

/** Each count belongs to one password, so a reset starts them afresh. */
export const deviceThrottles = (user: UserRow, deviceId: string): Throttle[] => [
  { key: `device guesses ${deviceId} ${user.password_hash}`, limit: 10, windowMs },
];

/** These never count a known device, so strangers cannot lock the owner's phone out. */
export const strangerThrottles = (email: string, network: string, user?: UserRow): Throttle[] => [
  { key: `network guesses ${network}`, limit: 50, windowMs },
  { key: `address guesses ${email} ${user?.password_hash}`, limit: 10, windowMs },
];

interface Guess extends Omit<Actor, 'userId'> {
  user: UserRow | undefined;
  password: string;
  throttles: Throttle[];
}

/** Returns the user if the password is right. Only wrong passwords count toward the throttles. */
export async function checkPassword(ctx: Context, guess: Guess): Promise<UserRow | undefined> {
  const { user, password, throttles, ...from } = guess;
  for (const throttle of throttles) await spendAttempt(ctx, throttle);
  if (await passwordMatches(user?.password_hash, password)) {
    for (const throttle of throttles) await refundAttempt(ctx, ctx.db, throttle);
    return user;
  }
  if (user) {
    await recordActivity(ctx, ctx.db, { ...from, userId: user.id }, { kind: 'sign_in_failed' });
  }
  return undefined;
}

/** Throws unless a signed-in caller has given the right password. */
export async function confirmPassword(
  ctx: Context,
  caller: Caller,
  password: string,
): Promise<UserRow> {
  const user = await findUser(ctx.db, 'id', caller.userId);
  const session = await ctx.db
    .selectFrom('sessions')
    .select('device_id')
    .where('id', '=', caller.sessionId)
    .executeTakeFirst();
  if (!user || !session) throw new ApiError('invalid_token');
  const throttles = deviceThrottles(user, session.device_id);
  if (await checkPassword(ctx, { ...caller, user, password, throttles })) return user;
  throw new ApiError('wrong_password');
}

/** Hashing is too slow for a transaction, so the password may have changed since it was checked. */
export async function lockIfSamePassword(
  trx: Db,
  checked: UserRow,
  refusal: 'invalid_credentials' | 'wrong_password',
): Promise<UserRow> {
  const user = await lockUser(trx, checked.id);
  if (user?.password_hash !== checked.password_hash) throw new ApiError(refusal);
  if (user.password_disabled) throw new ApiError('password_reset_required');
  return user;
}
