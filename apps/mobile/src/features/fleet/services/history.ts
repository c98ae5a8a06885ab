import { historyApi, type ReadingHistory } from '@rigdeck/contract';
import { callApi } from '@/lib/api';

/** With no machine, the whole fleet's. */
export const fetchDay = (machineId?: string): Promise<ReadingHistory> =>
  machineId
    ? callApi(historyApi.machine, { params: { id: machineId } })
    : callApi(historyApi.fleet);
