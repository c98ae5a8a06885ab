import { poolApi, type PoolProfile, type PoolProfileInput } from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';
import { selectForProfile, stopSelecting, useSelection } from '@/stores/selection';

const refresh = (): Promise<void> => queryCache.invalidateQueries({ queryKey: queryKeys.pools });

/** Fleet's Apply bar follows an edit of its profile, and goes when the profile does. */
function updateSelection(profiles: PoolProfile[]): void {
  const chosen = useSelection.getState().profile;
  if (!chosen) return;
  const current = profiles.find(({ id }) => id === chosen.id);
  if (current) selectForProfile(current);
  else stopSelecting();
}

export async function fetchPoolProfiles(): Promise<PoolProfile[]> {
  const { items } = await callApi(poolApi.list);
  updateSelection(items);
  return items;
}

export async function savePoolProfile(
  id: string,
  body: Partial<PoolProfileInput>,
): Promise<PoolProfile> {
  const saved = await callApi(poolApi.save, { params: { id }, body });
  await refresh();
  return saved;
}

export async function removePoolProfile(id: string): Promise<void> {
  await callApi(poolApi.remove, { params: { id } });
  await refresh();
}
