import {
  alertApi,
  type AlertRules,
  type AlertRulesChange,
  type AlertSelection,
  type AlertView,
  type ListPage,
  type LiveChanges,
  type MachineAlert,
} from '@rigdeck/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { callApi } from '@/lib/api';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';
import { withAcknowledged, withChanges } from '../rules/feed';

type AlertPage = ListPage<MachineAlert>;

function editFeed(edit: (pages: AlertPage[]) => AlertPage[]): void {
  for (const query of queryCache.getQueryCache().findAll({ queryKey: queryKeys.allAlerts })) {
    const apply = (): unknown =>
      queryCache.setQueryData<InfiniteData<AlertPage>>(
        query.queryKey,
        (feed) => feed && { ...feed, pages: edit(feed.pages) },
      );
    // A reply that is under way may be older than this change, and would undo it.
    if (query.state.fetchStatus === 'fetching') void query.promise?.then(apply, () => {});
    apply();
  }
}

export function fetchAlertPage(show: AlertView, after: string | undefined): Promise<AlertPage> {
  return callApi(alertApi.list, { query: { show, after } });
}

export function takeAlertChanges(changes: LiveChanges): void {
  if (!changes.alerts?.length && !changes.removedMachineIds?.length) return;
  editFeed((pages) => withChanges(pages, changes));
}

/** `upTo` is the time of the newest one on the screen, so that none goes unseen. */
export async function acknowledgeAlerts(body: Pick<AlertSelection, 'upTo' | 'ids'>): Promise<void> {
  await callApi(alertApi.acknowledgeAll, { body });
  const chosen = body.ids && new Set(body.ids);
  editFeed((pages) =>
    withAcknowledged(
      pages,
      ({ id, createdAt }) => createdAt <= body.upTo && (chosen?.has(id) ?? true),
    ),
  );
}

export function fetchRules(): Promise<AlertRules> {
  return callApi(alertApi.readRules);
}

export async function saveRules(change: AlertRulesChange): Promise<void> {
  const saved = await callApi(alertApi.saveRules, { body: change });
  queryCache.setQueryData(queryKeys.alertRules, saved);
}
