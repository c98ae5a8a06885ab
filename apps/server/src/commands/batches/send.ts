import { isDeepStrictEqual } from 'node:util';
import { setsMode, type Batch, type BatchRequest, type Locale } from '@rigdeck/contract';
import { chunk } from 'es-toolkit';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Caller } from '../../platform/http/api';
import { ApiError, notFound } from '../../platform/http/api-error';
import { announceApplied } from '../../pools/notices';
import { openProfile } from '../../pools/profiles';
import { sealPools } from '../../pools/slots';
import { modeOrder } from '../rules/enqueue';
import { poolRefusalBy } from '../rules/machine';
import {
  askerOf,
  inCallersTransaction,
  requireFutureEnd,
  requirePermission,
  stopsOnlyFaulty,
} from '../store/callers';
import { orderOf } from '../store/commands';
import { loadMachines, type MachineRow } from '../store/machines';
import { MACHINES_PER_TRANSACTION } from '../store/transaction';
import { placeBatches, storeBatch, type NewBatch } from './place';
import { readBatch } from './view';

type AskedBatch = Omit<NewBatch, 'plan' | 'dueAt'>;

/** Whether this very batch is stored already. Throws when another one has its id. */
async function isRepeat(
  db: Db,
  { id, asker, order, machineIds, hold, restores }: AskedBatch,
): Promise<boolean> {
  const known = await db.selectFrom('batches').selectAll().where('id', '=', id).executeTakeFirst();
  if (!known) return false;
  const isSame = isDeepStrictEqual(
    [known.user_id, orderOf(known), known.machine_ids.toSorted(), known.hold, known.restores],
    [asker.user_id, order, machineIds.toSorted(), hold ?? null, restores ?? null],
  );
  if (!isSame) throw new ApiError('id_taken');
  return true;
}

/** `onStored` runs once, however often the request is repeated. */
function storeCallersBatch(
  ctx: Context,
  caller: Caller,
  batch: Omit<NewBatch, 'dueAt'>,
  onStored?: (trx: Db) => Promise<unknown>,
): Promise<void> {
  return inCallersTransaction(ctx, caller, async ({ trx, now }) => {
    if (await storeBatch(trx, { ...batch, dueAt: now })) await onStored?.(trx);
    else await isRepeat(trx, batch);
  });
}

async function* machinesOf(
  db: Db,
  { asker, machineIds }: AskedBatch,
): AsyncGenerator<MachineRow[]> {
  for (const some of chunk(machineIds, MACHINES_PER_TRANSACTION)) {
    yield await loadMachines(db, [asker.user_id], some);
  }
}

async function isAnswerToFaults(
  { db, clock }: Context,
  caller: Caller,
  batch: AskedBatch,
): Promise<boolean> {
  if (!setsMode(batch.order, 'hibernating')) return false;
  for await (const some of machinesOf(db, batch)) {
    if (!(await stopsOnlyFaulty(db, caller, some, clock.now()))) return false;
  }
  return true;
}

/** The batch keeps its own copy of the profile, and the owner is told before any machine gets it. */
async function storePoolBatch(
  ctx: Context,
  caller: Caller,
  batch: AskedBatch,
  profileId: string,
): Promise<void> {
  const profile = await openProfile(ctx, ctx.db, caller.userId, profileId);
  let count = 0;
  for await (const some of machinesOf(ctx.db, batch)) {
    count += some.filter((machine) => !poolRefusalBy(machine, profile.pools)).length;
  }
  const plan = {
    kind: 'request',
    sealedPools: sealPools(ctx.keys, batch.id, profile.pools),
  } as const;
  await storeCallersBatch(ctx, caller, { ...batch, plan }, async (trx) => {
    if (count > 0) await announceApplied(ctx, trx, caller, profile, count);
  });
}

export async function sendBatch(
  ctx: Context,
  caller: Caller,
  request: BatchRequest,
  locale: Locale,
): Promise<Batch> {
  requirePermission(caller, request);
  const { id, hold, includeHeld, endHold } = request;
  const order = orderOf(request);
  const batch = {
    id,
    asker: askerOf(caller),
    order,
    hold,
    machineIds: [...new Set(request.machineIds)],
  };
  if (!(await isRepeat(ctx.db, batch))) {
    requireFutureEnd(hold?.until, ctx.clock.now(), 'hold.until', locale);
    if (order.type === 'setPools')
      await storePoolBatch(ctx, caller, batch, order.payload.profileId);
    else {
      const isForFault = await isAnswerToFaults(ctx, caller, batch);
      const plan = { kind: 'request', includeHeld, endHold, isForFault } as const;
      await storeCallersBatch(ctx, caller, { ...batch, plan });
    }
  }
  await placeBatches(ctx, caller.userId);
  return readBatch(ctx.db, caller.userId, id);
}

export async function restoreBatch(
  ctx: Context,
  caller: Caller,
  restores: string,
  id: string,
): Promise<Batch> {
  const { machine_ids: machineIds, is_restorable: isRestorable } = await ctx.db
    .selectFrom('batches')
    .select(['machine_ids', 'is_restorable'])
    .where('id', '=', restores)
    .where('user_id', '=', caller.userId)
    .executeTakeFirstOrThrow(notFound);
  if (!isRestorable) throw new ApiError('not_restorable');
  const batch = { id, asker: askerOf(caller), order: modeOrder('running'), machineIds, restores };
  await storeCallersBatch(ctx, caller, { ...batch, plan: { kind: 'restore' } }, (trx) =>
    trx.updateTable('batches').set({ restored_by: id }).where('id', '=', restores).execute(),
  );
  await placeBatches(ctx, caller.userId);
  return readBatch(ctx.db, caller.userId, id);
}
