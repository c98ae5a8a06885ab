import type { Agent } from '@rigdeck/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { liveChanges } from '@/lib/live-changes';
import { queryKeys } from '@/lib/query-keys';
import { fetchAgents, refreshAgents } from '../services/agents';

const NONE: Agent[] = [];
/** For when the live socket is down. */
const REFETCH_MS = 30_000;

/** The account's sites, oldest first. Empty while they are unknown. */
export function useAgents(): Agent[] {
  const { data } = useQuery({
    queryKey: queryKeys.agents,
    queryFn: fetchAgents,
    refetchInterval: REFETCH_MS,
  });
  return data ?? NONE;
}

/** Keeps `useAgents` in step with the live socket. Mounted once. */
export function useFollowAgents(): void {
  useEffect(
    () => liveChanges.subscribe(({ changedAgentIds }) => changedAgentIds && refreshAgents()),
    [],
  );
}
