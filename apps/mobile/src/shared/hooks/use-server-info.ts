import type { ServerInfo } from '@rigdeck/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { useServerAddress } from '@/lib/server-address';
import { fetchServerInfo } from '../services/server-info';

export function useServerInfoQuery(): UseQueryResult<ServerInfo> {
  const { origin } = useServerAddress();
  return useQuery({
    queryKey: [...queryKeys.serverInfo, origin],
    queryFn: fetchServerInfo,
  });
}

/** Undefined until the chosen server has answered. */
export const useServerInfo = (): ServerInfo | undefined => useServerInfoQuery().data;
