import type { MachineAlert } from '@rigdeck/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { liveChanges } from '@/lib/live-changes';
import { queryKeys } from '@/lib/query-keys';
import { fetchAlertPage, takeAlertChanges } from '../services/alerts';
import { alertsOf } from '../services/feed';

export function useAlertFeed(): UseInfiniteQueryResult<MachineAlert[]> {
  useEffect(() => liveChanges.subscribe(takeAlertChanges), []);
  return useInfiniteQuery({
    queryKey: queryKeys.alerts,
    queryFn: ({ pageParam }) => fetchAlertPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => alertsOf(pages),
    // It compares by position, so one new alert on top would copy every other one.
    structuralSharing: false,
  });
}
