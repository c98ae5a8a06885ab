import type { Activity, DeviceSession, User } from '@rigdeck/contract';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { readAccount, readActivity } from '../services/account';
import { readSessions } from '../services/sessions';

export function useAccountDetails(): UseQueryResult<User> {
  return useQuery({ queryKey: queryKeys.account, queryFn: readAccount });
}

// Someone who opens these lists may be looking for an intruder, so each visit reads them anew.
export function useDeviceSessions(): UseQueryResult<DeviceSession[]> {
  return useQuery({ queryKey: queryKeys.sessions, queryFn: readSessions, staleTime: 0 });
}

export function useActivity(): UseInfiniteQueryResult<Activity[]> {
  return useInfiniteQuery({
    queryKey: queryKeys.activity,
    queryFn: ({ pageParam }) => readActivity(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    staleTime: 0,
  });
}
