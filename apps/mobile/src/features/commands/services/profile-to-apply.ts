import { poolApi, type PoolProfile } from '@rigdeck/contract';
import { callApi } from '@/lib/api';

/** Null for a profile that was deleted. */
export async function fetchProfileToApply(id: string): Promise<PoolProfile | null> {
  return (await callApi(poolApi.list)).items.find((profile) => profile.id === id) ?? null;
}
