import type { PoolProfile } from '@rigdeck/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { fetchProfileToApply } from '../services/profile-to-apply';

interface ProfileToApply {
  profile: PoolProfile | undefined;
  /** The server has not yet said what the profile holds now. */
  unconfirmed: boolean;
  error: Error | null;
}

/** The server applies a profile as it is now, and another phone may have changed its wallet. */
export function useProfileToApply(known: PoolProfile | undefined): ProfileToApply {
  const { data, error } = useQuery({
    queryKey: [...queryKeys.pools, known?.id],
    queryFn: known ? () => fetchProfileToApply(known.id) : skipToken,
    gcTime: 0,
  });
  return { profile: data ?? known, unconfirmed: known !== undefined && data === undefined, error };
}
