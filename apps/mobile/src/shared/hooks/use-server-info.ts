import { serverApi, type ServerInfo } from '@rigdeck/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '@/lib/api';
import { queryKeys } from '@/lib/query-keys';
import { useServerAddress } from '@/lib/server-address';

export function useServerInfoQuery(): UseQueryResult<ServerInfo> {
  const { origin } = useServerAddress();
  return useQuery({
    queryKey: [...queryKeys.serverInfo, origin],
    queryFn: () => callApi(serverApi.info),
  });
}

/** Undefined until the chosen server has answered. */
export const useServerInfo = (): ServerInfo | undefined => useServerInfoQuery().data;
