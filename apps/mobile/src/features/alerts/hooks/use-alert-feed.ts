import type { AlertView, MachineAlert } from '@rigdeck/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { liveChanges } from '@/lib/live-changes';
import { queryKeys } from '@/lib/query-keys';
import { useOnline } from '@/stores/connectivity';
import { alertsOf, inView, newestFirst } from '../rules/feed';
import { fetchAlertPage, takeAlertChanges } from '../services/alerts';
import { writeDeviceNote } from '../services/device-notes';
import { useDeviceNote } from './use-device-note';

const SAVED_FOR_OFFLINE = 300;

export interface AlertFeed {
  /** Those that are loaded, newest first. */
  data: MachineAlert[] | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
  /** Undefined at the end of the list. */
  loadMore: (() => void) | undefined;
}

/** One of the server's lists or, when the app was opened offline, what it last saw of it. */
function useAlertList(show: 'all' | 'active', enabled = true): AlertFeed {
  const { data, error, isFetching, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: queryKeys.alerts(show),
    queryFn: ({ pageParam }) => fetchAlertPage(show, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => alertsOf(pages),
    // It compares by position, so one new alert on top would copy every other one.
    structuralSharing: false,
    enabled,
  });
  const online = useOnline();
  const saved = useDeviceNote(show) ?? undefined;
  useEffect(() => {
    if (data) void writeDeviceNote(show, data.slice(0, SAVED_FOR_OFFLINE));
  }, [show, data]);

  // Every active alert is loaded, so that a fold counts, selects and acknowledges them all.
  const mustLoadMore = show === 'active' && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (mustLoadMore) void fetchNextPage({ cancelRefetch: false });
  }, [mustLoadMore, fetchNextPage, data?.length]);

  const loadMore = hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined;
  return { data: data ?? (online ? undefined : saved), error, isFetching, refetch, loadMore };
}

/** Mounted once, so that the active alerts can be read offline even if their tab was never opened. */
export function useFollowAlerts(): void {
  useEffect(() => liveChanges.subscribe(takeAlertChanges), []);
  useAlertList('active');
}

export function useAlertFeed(view: AlertView): AlertFeed {
  const active = useAlertList('active');
  const all = useAlertList('all', view === 'all');
  if (view !== 'all') return { ...active, data: active.data && inView(active.data, view) };
  const known = all.data ?? (active.data?.length ? [] : undefined);
  return {
    ...all,
    data: known && newestFirst([...known, ...(active.data ?? [])]),
    refetch: () => Promise.all([all.refetch(), active.refetch()]),
  };
}
