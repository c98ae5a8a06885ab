import type { PoolProfile } from '@rigdeck/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { fetchPoolProfiles } from '../services/pools';

export function usePoolProfiles(): UseQueryResult<PoolProfile[]> {
  return useQuery({ queryKey: queryKeys.pools, queryFn: fetchPoolProfiles });
}
