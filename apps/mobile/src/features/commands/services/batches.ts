import {
  type Batch,
  type BatchRequest,
  type BatchSummary,
  type Command,
  commandApi,
  type ListPage,
  setsMode,
  type WaveSettings,
} from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';
import { advanceBatch } from '../rules/progress';
import { noticeEnds } from './own-commands';
import { sendSafely } from './send-safely';

/** Live frames may have brought newer results than the reply's. All else comes only in replies. */
function withWhatIsKnown(reply: Batch): Batch {
  const known = queryCache.getQueryData<Batch>(queryKeys.batch(reply.id));
  const { results, pending } = known ? advanceBatch(known, reply.results) : reply;
  return { ...reply, results, pending };
}

function refreshList(): void {
  const list = { queryKey: queryKeys.batches, exact: true };
  void queryCache.invalidateQueries(list, { cancelRefetch: false });
}

function keep(reply: Batch): void {
  queryCache.setQueryData(queryKeys.batch(reply.id), withWhatIsKnown(reply));
  refreshList();
}

export async function startBatch(body: BatchRequest): Promise<void> {
  keep(await sendSafely(body.id, () => callApi(commandApi.sendBatch, { body })));
}

export async function restoreBatch(id: string, newId: string): Promise<void> {
  const input = { params: { id }, body: { id: newId } };
  keep(await sendSafely(newId, () => callApi(commandApi.restoreBatch, input)));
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

export const fetchBatches = (after?: string): Promise<ListPage<BatchSummary>> =>
  callApi(commandApi.listBatches, { query: { after } });

export function hearBatchCommands(commands: readonly Command[]): void {
  const batchIds = new Set(commands.flatMap(({ batchId }) => batchId ?? []));
  for (const id of batchIds) {
    const queryKey = queryKeys.batch(id);
    const results = commands.filter(({ batchId }) => batchId === id);
    const batch = queryCache.setQueryData<Batch>(
      queryKey,
      (known) => known && advanceBatch(known, results),
    );
    // Only the server knows the load that was shed. Ask once the machines within reach are through.
    const atAgents = batch?.results.some(({ state }) => state === 'sent' || state === 'acked');
    if (batch && setsMode(batch, 'hibernating') && !atAgents)
      void queryCache.invalidateQueries({ queryKey });
  }
  if (batchIds.size > 0) refreshList();
}

export const fetchWaveSettings = (): Promise<WaveSettings> => callApi(commandApi.readWaves);

export async function saveWaveSettings(body: Partial<WaveSettings>): Promise<void> {
  queryCache.setQueryData(queryKeys.waveSettings, await callApi(commandApi.saveWaves, { body }));
}
