import { poolApi, type PoolProfile, type PoolProfileInput } from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';

const refresh = (): Promise<void> => queryCache.invalidateQueries({ queryKey: queryKeys.pools });

export async function fetchPoolProfiles(): Promise<PoolProfile[]> {
  return (await callApi(poolApi.list)).items;
}

export async function savePoolProfile(id: string, body: PoolProfileInput): Promise<void> {
  await callApi(poolApi.save, { params: { id }, body });
  await refresh();
}

export async function removePoolProfile(id: string): Promise<void> {
  await callApi(poolApi.remove, { params: { id } });
  await refresh();
}
