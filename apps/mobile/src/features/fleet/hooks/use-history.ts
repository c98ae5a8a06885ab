import {
  MINUTE,
  REPORT_INTERVAL_MS,
  type HistoryRange,
  type ReadingHistory,
} from '@rigdeck/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import type { HistorySubject } from '../rules/series';
import { fetchReadingHistory } from '../services/history';

/** On a line this short, every new report shows. */
const FEW_POINTS = 20;

export function useReadingHistory(
  subject: HistorySubject,
  range: HistoryRange,
): UseQueryResult<ReadingHistory> {
  return useQuery({
    queryKey: queryKeys.history(subject.machineId ?? subject.agentId ?? 'fleet', range),
    queryFn: () => fetchReadingHistory(subject, range),
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) =>
      (state.data?.points.length ?? 0) < FEW_POINTS ? REPORT_INTERVAL_MS : MINUTE,
  });
}
