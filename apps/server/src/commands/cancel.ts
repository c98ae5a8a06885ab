import type { Command } from '@rigdeck/contract';
import type { Expression, SqlBool } from 'kysely';
import { sql } from 'kysely';
import type { Context } from '../platform/context';
import { anyOf, type Db } from '../platform/db/database';
import { ApiError, notFound } from '../platform/http/api-error';
import { inCommandTransaction, CommandTransaction } from './store/transaction';
import { isPending } from './tables';
import { commandOf, selectCommands } from './view';

/** Cancels those of the tx's commands that match and are not acked. */
export async function cancelWhere(
  tx: CommandTransaction,
  matches: Expression<SqlBool>,
): Promise<void> {
  const found = await tx.trx
    .selectFrom('commands')
    .select(['id', 'machine_id'])
    .where('user_id', '=', anyOf(tx.userIds))
    .where(isPending)
    .where(matches)
    .execute();
  const ids = new Set(found.map(({ id }) => id));
  for (const queue of await tx.load(found.map((row) => row.machine_id))) {
    for (const command of queue.pending) if (ids.has(command.id)) queue.cancel(command);
  }
  await tx.settle();
}

/** A command that has already ended without starting is returned as it is. */
export function cancelCommand(
  ctx: Context,
  userId: string,
  machineId: string,
  id: string,
): Promise<Command> {
  return inCommandTransaction(ctx, [userId], async (tx) => {
    const isIt = sql<boolean>`id = ${id} and machine_id = ${machineId} and user_id = ${userId}`;
    await cancelWhere(tx, isIt);
    const command = await selectCommands(tx.trx).where(isIt).executeTakeFirstOrThrow(notFound);
    if (command.acked_at) throw new ApiError('already_started');
    return commandOf(command);
  });
}

/** For a forced sign-out, after the sessions' rows were deleted. A hibernate is left to run. */
export async function cancelCommandsOfSessions(
  ctx: Context,
  trx: Db,
  sessionIds: string[],
): Promise<void> {
  const matches = sql<boolean>`session_id = ${anyOf(sessionIds)}
    and payload->>'mode' is distinct from 'hibernating'`;
  const owners = await trx
    .selectFrom('commands')
    .select('user_id')
    .distinct()
    .where(isPending)
    .where(matches)
    .execute();
  if (owners.length === 0) return;
  const userIds = owners.map((row) => row.user_id);
  await cancelWhere(await CommandTransaction.open(ctx, trx, userIds, false), matches);
}
