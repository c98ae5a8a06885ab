import type { Db } from '../../platform/db/database';
import type { UserRow } from './tables';

/** Does not find an account whose deletion was requested. */
export function findUser(db: Db, by: 'id' | 'email', value: string): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where(by, '=', value)
    .where('deletion_requested_at', 'is', null)
    .executeTakeFirst();
}

/**
 * Every transaction on an account's password, challenges or sessions starts here. So they take
 * turns, and what was read before the lock must be read again.
 */
export async function lockUser(trx: Db, userId: string): Promise<UserRow | undefined> {
  await trx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  return findUser(trx, 'id', userId);
}
