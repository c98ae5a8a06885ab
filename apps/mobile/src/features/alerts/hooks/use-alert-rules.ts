import type { AlertRules } from '@rigdeck/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { fetchRules, saveRules } from '../services/alerts';

const rulesQuery = { queryKey: queryKeys.alertRules, queryFn: fetchRules };

export const useRereadRules = (): UseQueryResult<AlertRules> =>
  useQuery({ ...rulesQuery, refetchOnMount: 'always' });

/** Null until the server has said it. */
export const useMaxTempC = (): number | null => useQuery(rulesQuery).data?.maxTempC ?? null;

/** Undefined unless the heat guard is known to be off. */
export function useTurnOnHeatGuard(): (() => Promise<void>) | undefined {
  const isOff = useQuery(rulesQuery).data?.heatGuard === false;
  return isOff ? () => saveRules({ heatGuard: true }) : undefined;
}
