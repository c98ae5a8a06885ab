import type { Agent } from '@rigdeck/contract';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { fetchAgents } from '../services/bind';

/** Offers are a shortcut, so while they are unknown there simply are none. */
export function useAgents(): Agent[] {
  return useQuery({ queryKey: queryKeys.agents, queryFn: fetchAgents, staleTime: 0 }).data ?? [];
}
