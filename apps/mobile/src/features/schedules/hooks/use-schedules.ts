import { type Machine, MINUTE, type NextSwitch, type Schedule } from '@rigdeck/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { fetchNextSwitch, fetchSchedules } from '../services/schedules';

export function useSchedules(machineId: string): UseQueryResult<Schedule[]> {
  return useQuery({
    queryKey: queryKeys.schedules(machineId),
    queryFn: () => fetchSchedules(machineId),
  });
}

/** Null when nothing will switch the machine, and undefined while that is not known. */
export function useNextSwitch({ id, mode, hold }: Machine): NextSwitch | null | undefined {
  const { data, isError } = useQuery({
    queryKey: [...queryKeys.nextSwitch(id), mode, hold],
    queryFn: () => fetchNextSwitch(id),
    staleTime: 0,
    refetchInterval: MINUTE,
  });
  return isError ? undefined : data;
}
