import {
  isPendingState,
  setsMode,
  type Batch,
  type BatchResult,
  type BatchSummary,
  type ListPage,
} from '@rigdeck/contract';
import { sumBy } from 'es-toolkit';
import { readRatedPowers } from '../../machines/rated-power';
import type { Db } from '../../platform/db/database';
import { notFound } from '../../platform/http/api-error';
import { olderThan, readPage } from '../../platform/http/paging';
import { isPending, orderOf, PAGE_SIZE } from '../store/commands';
import type { BatchRow } from './steps';

const summaryColumns = [
  'id',
  'type',
  'payload',
  'created_at',
  'total',
  'placed',
  'source',
  'requested_by',
  'hold',
  'restores',
  'restored_by',
] as const;

function summaryOf(
  row: Pick<BatchRow, (typeof summaryColumns)[number]>,
  pending: number,
): BatchSummary {
  return {
    id: row.id,
    ...orderOf(row),
    createdAt: row.created_at.toISOString(),
    total: row.total,
    pending,
    source: row.source,
    requestedBy: row.requested_by,
    hold: row.hold,
    restores: row.restores,
    restoredBy: row.restored_by,
  };
}

/** Rated watts stand in for those machines that were put to sleep and had given none. */
async function estimateShed(
  db: Db,
  userId: string,
  batchId: string,
): Promise<{ watts: number; count: number }> {
  const rated = await readRatedPowers(db, userId);
  if (rated.size === 0) return { watts: 0, count: 0 };
  const models = await db
    .selectFrom('commands')
    .innerJoin('machines', 'machines.id', 'machine_id')
    .select(({ fn }) => ['model', fn.countAll<string>().as('count')])
    .where('batch_id', '=', batchId)
    .where('state', '=', 'done')
    .where('shed_w', 'is', null)
    .where('model', 'in', [...rated.keys()])
    .groupBy('model')
    .execute();
  return {
    watts: sumBy(models, ({ model, count }) => Number(count) * (rated.get(model) ?? 0)),
    count: sumBy(models, ({ count }) => Number(count)),
  };
}

export async function readBatch(db: Db, userId: string, id: string): Promise<Batch> {
  const batch = await db
    .selectFrom('batches')
    .select([...summaryColumns, 'machine_ids', 'skipped'])
    .select((eb) => eb('plan', 'is not', null).as('is_placing'))
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow(notFound);
  // A few long rows cost the embedded database far less than one for each machine.
  const outcomes = await db
    .selectFrom('commands')
    .select(['state', 'waiting_for', 'error'])
    .select(({ fn }) => [
      fn.agg<string[]>('json_agg', ['machine_id']).as('machine_ids'),
      fn.sum<number | null>('shed_w').as('shed_w'),
      fn.count<string>('shed_w').as('measured'),
    ])
    .where('batch_id', '=', id)
    .where('user_id', '=', userId)
    .groupBy(['state', 'waiting_for', 'error'])
    .execute();
  const byMachine = new Map<string, BatchResult>();
  for (const { state, waiting_for: waitingFor, error, machine_ids } of outcomes) {
    for (const machineId of machine_ids)
      byMachine.set(machineId, { machineId, state, waitingFor, error });
  }

  function withoutCommand(machineId: string, position: number): BatchResult {
    const isPlaced = position < batch.placed;
    if (!isPlaced && batch.is_placing)
      return { machineId, state: 'queued', waitingFor: 'turn', error: null };
    // With neither a command nor a reason, it is not the account's machine, or no longer.
    const error = isPlaced ? (batch.skipped[machineId] ?? 'not_found') : 'cancelled';
    return { machineId, state: 'skipped', waitingFor: null, error };
  }
  const results = batch.machine_ids.map(
    (each, position) => byMachine.get(each) ?? withoutCommand(each, position),
  );
  const summary = summaryOf(batch, results.filter(({ state }) => isPendingState(state)).length);
  if (!setsMode(summary, 'hibernating')) return { ...summary, results, shed: null };

  const done = outcomes.find(({ state }) => state === 'done');
  const unmeasured = done ? done.machine_ids.length - Number(done.measured) : 0;
  const estimate = unmeasured > 0 ? await estimateShed(db, userId, id) : undefined;
  const shed = {
    powerW: done?.shed_w || (unmeasured > 0 ? null : 0),
    estimatedPowerW: estimate?.watts || null,
    unknownPowerCount: unmeasured - (estimate?.count ?? 0),
  };
  return { ...summary, results, shed };
}

export function listBatches(
  db: Db,
  userId: string,
  afterId: string | undefined,
): Promise<ListPage<BatchSummary>> {
  return readPage(PAGE_SIZE, async (limit) => {
    const rows = await db
      .selectFrom('batches')
      .select(summaryColumns)
      .select((eb) => [
        eb('plan', 'is not', null).as('is_placing'),
        eb
          .selectFrom('commands')
          .select(({ fn }) => fn.countAll<string>().as('count'))
          .whereRef('batch_id', '=', 'batches.id')
          .where(isPending)
          .as('pending'),
      ])
      .where('user_id', '=', userId)
      .where(olderThan('batches', ['user_id', userId], afterId))
      .orderBy('seq', 'desc')
      .limit(limit)
      .execute();
    return rows.map((row) =>
      summaryOf(row, Number(row.pending) + (row.is_placing ? row.total - row.placed : 0)),
    );
  });
}
