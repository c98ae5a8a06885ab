import type { Locale } from '@rigdeck/contract';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { hashPassword } from '../passwords/hashing';
import type { UserRow } from '../users/tables';

/** Resolves with nothing if the address is taken. */
export function insertUser(
  ctx: Context,
  db: Db,
  { email, passwordHash, locale }: { email: string; passwordHash: string; locale: Locale },
): Promise<UserRow | undefined> {
  return db
    .insertInto('users')
    .values({ email, locale, password_hash: passwordHash, created_at: ctx.clock.now() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** An account with no email proof, and so with no known device: its first sign-in needs a code. */
export async function createAccount(
  ctx: Context,
  { email, password, locale }: { email: string; password: string; locale: Locale },
): Promise<{ userId: string }> {
  const passwordHash = await hashPassword(password.normalize('NFC'));
  const user = await insertUser(ctx, ctx.db, { email, passwordHash, locale });
  if (!user) throw new Error(`${email} already has an account`);
  return { userId: user.id };
}
