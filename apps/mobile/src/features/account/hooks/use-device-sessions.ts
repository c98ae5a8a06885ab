import type { DeviceSession } from '@rigdeck/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { endEverySession, endOtherSession, readSessions } from '../services/sessions';

export function useDeviceSessions(): {
  query: UseQueryResult<DeviceSession[]>;
  endOther: typeof endOtherSession;
  endAll: typeof endEverySession;
} {
  const query = useQuery({ queryKey: queryKeys.sessions, queryFn: readSessions, staleTime: 0 });
  return { query, endOther: endOtherSession, endAll: endEverySession };
}
