import type { Locale } from '@rigdeck/contract';
import type { Db } from '../platform/db/database';

/** The language that the owner last chose, for what is not written to one device. */
export async function accountLocale(db: Db, userId: string): Promise<Locale> {
  const user = await db
    .selectFrom('users')
    .select('locale')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user?.locale ?? 'en';
}
