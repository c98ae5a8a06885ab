import { historyApi, type HistoryRange, type ReadingHistory } from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import type { HistorySubject } from '../rules/series';

export const fetchReadingHistory = (
  { machineId, agentId }: HistorySubject,
  range: HistoryRange,
): Promise<ReadingHistory> =>
  machineId
    ? callApi(historyApi.machine, { params: { id: machineId }, query: { range } })
    : callApi(historyApi.fleet, { query: { range, agentId } });
