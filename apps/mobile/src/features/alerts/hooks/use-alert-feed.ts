import type { AlertView, MachineAlert } from '@rigdeck/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { liveChanges } from '@/lib/live-changes';
import { queryKeys } from '@/lib/query-keys';
import { alertsOf, inView } from '../rules/feed';
import { fetchAlertPage, takeAlertChanges } from '../services/alerts';

export interface AlertFeed {
  query: UseInfiniteQueryResult<MachineAlert[]>;
  /** Those of the view that are loaded, newest first. */
  alerts: MachineAlert[];
  /** Undefined at the end of the list. */
  loadMore: (() => void) | undefined;
}

export function useAlertFeed(view: AlertView): AlertFeed {
  useEffect(() => liveChanges.subscribe(takeAlertChanges), []);
  const query = useInfiniteQuery({
    queryKey: queryKeys.alerts(view),
    queryFn: ({ pageParam }) => fetchAlertPage(view, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => alertsOf(pages),
    // It compares by position, so one new alert on top would copy every other one.
    structuralSharing: false,
  });
  const { data: loaded = [], hasNextPage, isFetching, isError, fetchNextPage } = query;
  const alerts = inView(loaded, view);

  // When all that was loaded has left the view, there is nothing to scroll to the next page with.
  const hasRunDry = hasNextPage && alerts.length === 0 && !isFetching && !isError;
  useEffect(() => {
    if (hasRunDry) void fetchNextPage();
  }, [hasRunDry, fetchNextPage, loaded.length]);

  const loadMore = (): void => void fetchNextPage({ cancelRefetch: false });
  return { query, alerts, loadMore: hasNextPage ? loadMore : undefined };
}
