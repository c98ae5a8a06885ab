import { MINUTE } from '@rigdeck/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';

/** A caller who stays in one region has it checked, and the use recorded, once a minute. */
export const isRecentUse = (ctx: Context, usedAt: Date | null): boolean =>
  usedAt !== null && Math.abs(ctx.clock.now().getTime() - usedAt.getTime()) < MINUTE;

/** Saves the request a wait for the disk. If a crash loses a recorded use, the next one records it. */
export async function commitWithoutSync(trx: Db): Promise<void> {
  await sql`set local synchronous_commit = off`.execute(trx);
}
