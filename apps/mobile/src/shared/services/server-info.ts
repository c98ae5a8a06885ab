import { serverApi, type ServerInfo } from '@rigdeck/contract';
import { callApi } from '@/lib/api';

export const fetchServerInfo = (): Promise<ServerInfo> => callApi(serverApi.info);
