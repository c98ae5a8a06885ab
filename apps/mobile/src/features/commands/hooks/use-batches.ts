import type { Batch, BatchRequest, BatchSummary, ListPage } from '@rigdeck/contract';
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
import { useState } from 'react';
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

interface NewBatch {
  /** Fixed while the caller is mounted, so that confirming again after a lost reply is the same batch. */
  id: string;
  start: (request: BatchRequest) => Promise<void>;
  restore: (hibernateBatchId: string) => Promise<void>;
}

export function useNewBatch(): NewBatch {
  const [id] = useState(randomUUID);
  return {
    id,
    start: startBatch,
    restore: (hibernateBatchId) => restoreBatch(hibernateBatchId, id),
  };
}

export function useStopBatch(): UseMutationResult<void, Error, string> {
  return useMutation<void, Error, string>({ mutationFn: stopBatch, onError: showErrorToast });
}
