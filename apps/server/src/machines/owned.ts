import type { Db } from '../platform/db/database';
import { notFound } from '../platform/http/api-error';

/** Throws a 404 unless this account has this machine bound. */
export async function requireOwnMachine(db: Db, userId: string, machineId: string): Promise<void> {
  await db
    .selectFrom('machines')
    .select('id')
    .where('id', '=', machineId)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow(notFound);
}
