import {
  commandApi,
  orderSchema,
  type Batch,
  type BatchSummary,
  type Command,
  type Order,
  type WaveSettings,
} from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';
import { advanceBatch } from '../rules/progress';
import { noticeEnds } from './own-commands';
import { sendSafely } from './send-safely';

function withWhatIsKnown(reply: Batch): Batch {
  const known = queryCache.getQueryData<Batch>(queryKeys.batch(reply.id));
  return known ? advanceBatch(known, reply.results) : reply;
}

function refreshList(): void {
  const list = { queryKey: queryKeys.batches, exact: true };
  void queryCache.invalidateQueries(list, { cancelRefetch: false });
}

function keep(reply: Batch): void {
  queryCache.setQueryData(queryKeys.batch(reply.id), withWhatIsKnown(reply));
  refreshList();
}

export async function startBatch(id: string, machineIds: string[], order: Order): Promise<void> {
  const body = { id, machineIds, ...orderSchema.parse(order) };
  keep(await sendSafely(id, () => callApi(commandApi.sendBatch, { body })));
}

export async function stopBatch(id: string): Promise<void> {
  keep(await callApi(commandApi.stopBatch, { params: { id } }));
}

export async function fetchBatch(id: string): Promise<Batch> {
  const batch = await callApi(commandApi.readBatch, { params: { id } });
  noticeEnds(
    batch.results.flatMap(({ state, ...result }) =>
      state === 'skipped' ? [] : { ...result, state, id, batchId: id, type: batch.type },
    ),
  );
  return withWhatIsKnown(batch);
}

export async function fetchActiveBatches(): Promise<BatchSummary[]> {
  const { items } = await callApi(commandApi.listBatches);
  return items.filter(({ pending }) => pending > 0);
}

export function hearBatchCommands(commands: readonly Command[]): void {
  const batchIds = new Set(commands.flatMap(({ batchId }) => batchId ?? []));
  for (const id of batchIds) {
    const results = commands.filter(({ batchId }) => batchId === id);
    queryCache.setQueryData<Batch>(
      queryKeys.batch(id),
      (batch) => batch && advanceBatch(batch, results),
    );
  }
  if (batchIds.size > 0) refreshList();
}

export const fetchWaveSettings = (): Promise<WaveSettings> => callApi(commandApi.readWaves);

export async function saveWaveSettings(body: WaveSettings): Promise<void> {
  queryCache.setQueryData(queryKeys.waveSettings, await callApi(commandApi.saveWaves, { body }));
}
