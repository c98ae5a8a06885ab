import type { MachineAlert } from '@rigdeck/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { liveChanges } from '@/lib/live-changes';
import { queryKeys } from '@/lib/query-keys';
import { useFleet } from '@/stores/fleet';
import { alertsOf, inView, type AlertView } from '../rules/feed';
import { fetchAlertPage, takeAlertChanges } from '../services/alerts';

const SCREENFUL = 20;

export interface AlertFeed {
  query: UseInfiniteQueryResult<MachineAlert[]>;
  /** Those of the view that are loaded, newest first. */
  alerts: MachineAlert[];
  /** Undefined once no later page can hold another. */
  loadMore: (() => void) | undefined;
}

export function useAlertFeed(view: AlertView): AlertFeed {
  useEffect(() => liveChanges.subscribe(takeAlertChanges), []);
  const query = useInfiniteQuery({
    queryKey: queryKeys.alerts,
    queryFn: ({ pageParam }) => fetchAlertPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => alertsOf(pages),
    // It compares by position, so one new alert on top would copy every other one.
    structuralSharing: false,
  });
  const { data: loaded = [], hasNextPage, isFetching, isError, fetchNextPage } = query;
  const activeCount = useFleet(({ totals }) => totals?.activeAlertCount ?? Infinity);
  const alerts = inView(loaded, view);
  const hasMore = hasNextPage && (view === 'all' || inView(loaded, 'active').length < activeCount);

  // The one that matters may lie under pages of others, which leave nothing here to scroll through.
  const mustDig = hasMore && alerts.length < SCREENFUL && !isFetching && !isError;
  useEffect(() => {
    if (mustDig) void fetchNextPage();
  }, [mustDig, fetchNextPage, loaded.length]);

  const loadMore = (): void => void fetchNextPage({ cancelRefetch: false });
  return { query, alerts, loadMore: hasMore ? loadMore : undefined };
}
