import { ratedPowerApi } from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';
import { readFleet } from './read-fleet';

export async function saveRatedPower(body: { model: string; watts: number | null }): Promise<void> {
  await callApi(ratedPowerApi.save, { body });
  void queryCache.invalidateQueries({ queryKey: queryKeys.allHistory });
  void readFleet();
}
