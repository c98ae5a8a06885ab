import type { Agent } from '@rigdeck/contract';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { fetchRelays } from '../services/bind';

/** Offers are a shortcut, so while they are unknown there simply are none. */
export function useRelays(): Agent[] {
  return useQuery({ queryKey: queryKeys.relays, queryFn: fetchRelays, staleTime: 0 }).data ?? [];
}
