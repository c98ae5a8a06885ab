import type { Command } from '@rigdeck/contract';
import type { Expression, SqlBool } from 'kysely';
import type { Context } from '../platform/context';
import { anyOf, jsonb, type Db } from '../platform/db/database';
import { ApiError, notFound } from '../platform/http/api-error';
import { modeOrder } from './rules/enqueue';
import { planCancellation } from './store/cancel';
import { isCancellable, selectCommands, whereCommand } from './store/commands';
import { CommandTransaction, inCommandTransaction } from './store/transaction';
import { commandOf } from './view';

async function cancelWhere(tx: CommandTransaction, matches: Expression<SqlBool>): Promise<void> {
  const { machines, applyTo } = await planCancellation(tx.trx, matches);
  applyTo(await tx.load(machines.map((row) => row.machine_id)));
  await tx.save();
}

/** A command that has already ended without starting is returned as it is. */
export function cancelCommand(
  ctx: Context,
  userId: string,
  machineId: string,
  id: string,
): Promise<Command> {
  return inCommandTransaction(ctx, [userId], async (tx) => {
    const isIt = whereCommand.and({ id, machine_id: machineId, user_id: userId });
    await cancelWhere(tx, isIt);
    const command = await selectCommands(tx.trx).where(isIt).executeTakeFirstOrThrow(notFound);
    if (command.acked_at) throw new ApiError('already_started');
    return commandOf(command);
  });
}

/** For rules that were deleted or disabled. */
export async function cancelCommandsOfRules(
  tx: CommandTransaction,
  rules: { id: string; machineId: string }[],
): Promise<void> {
  if (rules.length === 0) return;
  const onMachines = whereCommand('machine_id', '=', anyOf(rules.map((rule) => rule.machineId)));
  await cancelWhere(tx, onMachines.and('schedule_id', '=', anyOf(rules.map(({ id }) => id))));
}

/** For a forced sign-out, after the sessions' rows were deleted. A hibernate is left to run. */
export async function cancelCommandsOfSessions(
  ctx: Context,
  trx: Db,
  sessionIds: string[],
): Promise<void> {
  const hibernate = jsonb(modeOrder('hibernating').payload);
  // Batches and commands both have these two columns.
  const matches = whereCommand('session_id', '=', anyOf(sessionIds)).and(
    'payload',
    '<>',
    hibernate,
  );
  const owners = await trx
    .selectFrom('commands')
    .select('user_id')
    .where(isCancellable)
    .where(matches)
    .union(trx.selectFrom('batches').select('user_id').where('plan', 'is not', null).where(matches))
    .execute();
  if (owners.length === 0) return;
  const tx = await CommandTransaction.open(
    ctx,
    trx,
    owners.map((row) => row.user_id),
    false,
  );
  await trx
    .updateTable('batches')
    .set({ plan: null })
    .where('plan', 'is not', null)
    .where(matches)
    .execute();
  await cancelWhere(tx, matches);
}
