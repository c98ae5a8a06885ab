import { sql } from 'kysely';
import { releaseEmptyAgents, unbindMachines } from '../machines/binding';
import type { Context } from '../platform/context';
import { anyOf, type Db, type Tables } from '../platform/db/database';
import { publish } from '../platform/events';
import { mailboxOf } from '../platform/mail/spool';
import { eraseRawReadings } from '../telemetry/retention';

const MACHINES_AT_ONCE = 200;
const ROWS_AT_ONCE = 1000;

/** Takes away, in short statements, rows that a cascade would otherwise delete in a long one. */
async function deleteAhead<Table extends keyof Tables>(
  db: Db,
  table: Table,
  column: keyof Tables[Table] & string,
  ids: string[],
  limit = ROWS_AT_ONCE,
): Promise<void> {
  const rows = sql`${sql.table(table)} where ${sql.ref(column)} = ${anyOf(ids)}`;
  const some = sql`delete from ${rows}
    and ctid = any(array(select ctid from ${rows} limit ${limit} for update skip locked))`;
  while (Number((await some.execute(db)).numAffectedRows) >= limit);
}

/** Returns false once none is left. No miner is told to do anything. */
export async function unbindSomeMachines(ctx: Context, userId: string): Promise<boolean> {
  const machines = await ctx.db
    .selectFrom('machines')
    .select('id')
    .where('user_id', '=', userId)
    .limit(MACHINES_AT_ONCE)
    .execute();
  if (machines.length === 0) return false;
  const ids = machines.map(({ id }) => id);
  for (const table of ['schedules', 'commands', 'alerts'] as const) {
    await deleteAhead(ctx.db, table, 'machine_id', ids);
  }
  await ctx.db.transaction().execute((trx) => unbindMachines(ctx, trx, { userId }, ids));
  return true;
}

async function eraseAccount(ctx: Context, userId: string, email: string): Promise<void> {
  const { db } = ctx;
  // First, so that no rule fires while a large fleet is being unbound.
  await deleteAhead(db, 'schedules', 'user_id', [userId]);
  while (await unbindSomeMachines(ctx, userId));
  await eraseRawReadings(db, userId);
  for (const table of ['fleet_rollups', 'pushes'] as const) {
    await deleteAhead(db, table, 'user_id', [userId]);
  }
  // One batch can list 25,000 machines.
  await deleteAhead(db, 'batches', 'user_id', [userId], 10);

  await db.transaction().execute(async (trx) => {
    // For a binding that was under way, and for an agent that was claimed with no machine bound.
    await unbindMachines(ctx, trx, { userId });
    const agents = await trx
      .selectFrom('agents')
      .select('id')
      .where('user_id', '=', userId)
      .execute();
    await releaseEmptyAgents(
      ctx,
      trx,
      agents.map(({ id }) => id),
    );
    const erased = await trx.deleteFrom('users').where('id', '=', userId).returning('id').execute();
    if (erased.length === 0) return;
    // Everything else goes with the user's row. These name only the address.
    await trx.deleteFrom('challenges').where('email', '=', email).execute();
    await publish(trx, 'mailbox_erased', mailboxOf(email));
  });
}

export async function eraseRequestedAccounts(ctx: Context): Promise<void> {
  const requested = await ctx.db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('deletion_requested_at', 'is not', null)
    .execute();
  for (const { id, email } of requested) await eraseAccount(ctx, id, email);
}
