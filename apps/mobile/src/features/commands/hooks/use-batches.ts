import type { Batch, BatchRequest, BatchSummary, ListPage, Order } from '@rigdeck/contract';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { queryKeys } from '@/lib/query-keys';
import { showErrorToast } from '@/lib/toast';
import { fetchBatch, fetchBatches, restoreBatch, startBatch, stopBatch } from '../services/batches';
import { usePollInterval } from './use-poll-interval';

export function useBatch(id: string): UseQueryResult<Batch> {
  const pollInterval = usePollInterval();
  return useQuery({
    queryKey: queryKeys.batch(id),
    queryFn: () => fetchBatch(id),
    // Live frames can overtake the reply that started the batch.
    refetchOnMount: 'always',
    refetchInterval: ({ state }) => Boolean(state.data?.pending) && pollInterval,
    // Comparing thousands of results on each frame costs more than it saves.
    structuralSharing: false,
  });
}

const batchesIn = (data?: InfiniteData<ListPage<BatchSummary>>): BatchSummary[] =>
  data?.pages.flatMap(({ items }) => items) ?? [];

/** Newest first. */
export function useBatchList(): UseInfiniteQueryResult<BatchSummary[]> {
  const pollInterval = usePollInterval();
  return useInfiniteQuery({
    queryKey: queryKeys.batches,
    queryFn: ({ pageParam }) => fetchBatches(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    select: batchesIn,
    refetchInterval: ({ state }) =>
      batchesIn(state.data).some(({ pending }) => pending > 0) && pollInterval,
  });
}

/** Each gives the new batch's id. */
interface NewBatch {
  start: (request: Order & Omit<BatchRequest, 'id' | keyof Order>) => Promise<string>;
  restore: (hibernateBatchId: string) => Promise<string>;
}

/** After a lost reply, the same request is the same batch, and a changed one is another. */
export function useNewBatch(): NewBatch {
  const last = useRef<{ asked: string; id: string }>(null);
  const send = (request: unknown, call: (id: string) => Promise<void>): Promise<string> => {
    const asked = JSON.stringify(request);
    const id = last.current?.asked === asked ? last.current.id : randomUUID();
    last.current = { asked, id };
    return call(id).then(() => id);
  };
  return {
    start: (request) => send(request, (id) => startBatch({ ...request, id })),
    restore: (batchId) => send(batchId, (id) => restoreBatch(batchId, id)),
  };
}

export function useStopBatch(): UseMutationResult<void, Error, string> {
  return useMutation<void, Error, string>({ mutationFn: stopBatch, onError: showErrorToast });
}
