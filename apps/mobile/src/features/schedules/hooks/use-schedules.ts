import { type Machine, MINUTE, type NextSwitch } from '@rigdeck/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { type ScheduleEntry } from '../rules/entries';
import { fetchNextSwitch, fetchEntries } from '../services/schedules';

/** With no machine, those of the whole account. */
export function useSchedules(machineId?: string): UseQueryResult<ScheduleEntry[]> {
  return useQuery({
    queryKey: queryKeys.schedules(machineId ?? 'all'),
    queryFn: () => fetchEntries(machineId),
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
