import { sql } from 'kysely';
import type { Db } from '../platform/db/database';

/** Changes to an account's bindings, commands, pools and schedules take turns, in a fixed order. */
export async function lockFleets(trx: Db, ...userIds: string[]): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended('fleet ' || id, 0))
    from unnest(${userIds.toSorted()}::text[]) as id`.execute(trx);
}
