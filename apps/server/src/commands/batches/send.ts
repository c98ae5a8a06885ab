import { isDeepStrictEqual } from 'node:util';
import {
  isPendingState,
  type Batch,
  type BatchResult,
  type BatchSummary,
  type ListPage,
  type Order,
} from '@rigdeck/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { jsonb, type Db } from '../../platform/db/database';
import type { Caller } from '../../platform/http/api';
import { ApiError, notFound, refuseTakenId } from '../../platform/http/api-error';
import { olderThan, readPage } from '../../platform/http/paging';
import { cancelWhere } from '../cancel';
import { inCommandTransaction } from '../store/transaction';
import { inCallersTransaction, placeOrder } from '../send';
import { isPending } from '../tables';
import { orderOf, PAGE_SIZE } from '../view';

const plainBatch = {
  source: 'user',
  requestedBy: null,
  hold: null,
  restores: null,
  restoredBy: null,
} as const;

export async function readBatch(db: Db, userId: string, id: string): Promise<Batch> {
  const batch = await db
    .selectFrom('batches')
    .selectAll()
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow(notFound);
  const commands = await db
    .selectFrom('commands')
    .select(['machine_id as machineId', 'state', 'waiting_for as waitingFor', 'error'])
    .where('batch_id', '=', id)
    .where('user_id', '=', userId)
    .execute();
  const byMachine = new Map(commands.map((command) => [command.machineId, command]));
  // A machine with neither a command nor a reason is not the account's, or no longer.
  const results = batch.machine_ids.map(
    (machineId): BatchResult =>
      byMachine.get(machineId) ?? {
        machineId,
        state: 'skipped',
        waitingFor: null,
        error: batch.skipped[machineId] ?? 'not_found',
      },
  );
  return {
    id,
    ...orderOf(batch),
    createdAt: batch.created_at.toISOString(),
    ...plainBatch,
    shed: null,
    total: batch.total,
    pending: commands.filter(({ state }) => isPendingState(state)).length,
    results,
  };
}

export function listBatches(
  db: Db,
  userId: string,
  afterId: string | undefined,
): Promise<ListPage<BatchSummary>> {
  const pendingCount = sql<number>`(
    select count(*)::int from commands where batch_id = batches.id and ${isPending})`;
  return readPage(PAGE_SIZE, async (limit) => {
    const rows = await db
      .selectFrom('batches')
      .select(['id', 'type', 'payload', 'created_at', 'total', pendingCount.as('pending')])
      .where('user_id', '=', userId)
      .where(olderThan('batches', ['user_id', userId], afterId))
      .orderBy('seq', 'desc')
      .limit(limit)
      .execute();
    return rows.map(({ id, total, pending, created_at, ...order }) => ({
      id,
      ...orderOf(order),
      createdAt: created_at.toISOString(),
      ...plainBatch,
      total,
      pending,
    }));
  });
}

export async function sendBatch(
  ctx: Context,
  caller: Caller,
  { id, machineIds: named, ...asked }: Order & { id: string; machineIds: string[] },
): Promise<Batch> {
  const order = orderOf(asked);
  const machineIds = [...new Set(named)];
  await inCallersTransaction(ctx, caller, async (tx) => {
    const { trx } = tx;
    const known = await trx
      .selectFrom('batches')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (known) {
      const isRepeat = isDeepStrictEqual(
        [known.user_id, orderOf(known), known.machine_ids.toSorted()],
        [caller.userId, order, machineIds.toSorted()],
      );
      if (isRepeat) return;
      throw new ApiError('id_taken');
    }
    const queues = await tx.load(machineIds);
    const skipped: Record<string, string> = {};
    for (const [queue, outcome] of await placeOrder(tx, caller, queues, { order, batchId: id })) {
      if (typeof outcome === 'string') skipped[queue.machine.id] = outcome;
    }
    await trx
      .insertInto('batches')
      .values({
        id,
        user_id: caller.userId,
        ...order,
        total: machineIds.length,
        machine_ids: jsonb(machineIds),
        skipped,
        created_at: tx.now,
      })
      .execute()
      .catch(refuseTakenId);
  });
  return readBatch(ctx.db, caller.userId, id);
}

export async function stopBatch(ctx: Context, userId: string, id: string): Promise<Batch> {
  await inCommandTransaction(ctx, [userId], (tx) =>
    cancelWhere(tx, sql<boolean>`batch_id = ${id}`),
  );
  return readBatch(ctx.db, userId, id);
}
