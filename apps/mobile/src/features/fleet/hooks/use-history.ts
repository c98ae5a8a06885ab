import { MINUTE, REPORT_INTERVAL_MS, type ReadingHistory } from '@rigdeck/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { fetchDay } from '../services/history';

/** On a line this short, every new report shows. */
const FEW_POINTS = 20;

/** The last 24 hours of a machine, or of the fleet. */
export function useDay(machineId?: string): UseQueryResult<ReadingHistory> {
  return useQuery({
    queryKey: machineId ? queryKeys.history(machineId) : queryKeys.fleetHistory,
    queryFn: () => fetchDay(machineId),
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) =>
      (state.data?.points.length ?? 0) < FEW_POINTS ? REPORT_INTERVAL_MS : MINUTE,
  });
}
