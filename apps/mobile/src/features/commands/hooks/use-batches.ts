import type { Batch, BatchSummary, WaveSettings } from '@rigdeck/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { fetchActiveBatches, fetchBatch, fetchWaveSettings } from '../services/batches';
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

export function useActiveBatches(): BatchSummary[] {
  const pollInterval = usePollInterval();
  const { data } = useQuery({
    queryKey: queryKeys.batches,
    queryFn: fetchActiveBatches,
    refetchInterval: ({ state }) => Boolean(state.data?.length) && pollInterval,
  });
  return data ?? [];
}

export function useWaveSettings(): UseQueryResult<WaveSettings> {
  return useQuery({ queryKey: queryKeys.waveSettings, queryFn: fetchWaveSettings });
}
