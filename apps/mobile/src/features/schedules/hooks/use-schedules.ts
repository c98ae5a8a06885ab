import type { Schedule } from '@rigdeck/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { fetchSchedules } from '../services/schedules';

export function useSchedules(machineId: string): UseQueryResult<Schedule[]> {
  return useQuery({
    queryKey: queryKeys.schedules(machineId),
    queryFn: () => fetchSchedules(machineId),
  });
}
