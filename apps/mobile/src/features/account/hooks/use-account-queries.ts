import type { Activity, User } from '@rigdeck/contract';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { readAccount, readActivity, type ActivityList } from '../services/account';

export function useAccountDetails(): UseQueryResult<User> {
  return useQuery({ queryKey: queryKeys.account, queryFn: readAccount });
}

/** Someone who opens a list may be looking for an intruder, so each visit reads it anew. */
export function useActivity(list: ActivityList): UseInfiniteQueryResult<Activity[]> {
  return useInfiniteQuery({
    queryKey: [...queryKeys.activity, list],
    queryFn: ({ pageParam }) => readActivity(list, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    staleTime: 0,
  });
}
