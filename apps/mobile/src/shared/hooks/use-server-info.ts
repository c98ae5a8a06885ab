import { serverApi, type ServerInfo } from '@rigdeck/contract';
import { useQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/api';
import { queryKeys } from '@/lib/query-keys';
import { useServerAddress } from '@/lib/server-address';

/** Undefined until the chosen server has answered. */
export function useServerInfo(): ServerInfo | undefined {
  const { origin } = useServerAddress();
  return useQuery({
    queryKey: [...queryKeys.serverInfo, origin],
    queryFn: () => callApi(serverApi.info),
  }).data;
}
