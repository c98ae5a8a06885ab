import type { Command, ListPage } from '@rigdeck/contract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { isPending, mergeCommands } from '../rules/progress';
import { fetchCommands, useCommandNews, type Attempt } from '../services/commands';
import { usePollInterval } from './use-poll-interval';

type CommandPages = InfiniteData<ListPage<Command>>;

interface MachineCommands {
  /** Newest first. */
  commands: Command[];
  attempt: Attempt | undefined;
  /** A request is on its way to the server. */
  sending: boolean;
  query: UseInfiniteQueryResult<CommandPages>;
}

export function useCommands(machineId: string): MachineCommands {
  const heard = useCommandNews((news) => news.heard[machineId]);
  const attempt = useCommandNews((news) => news.attempts[machineId]);
  const pollInterval = usePollInterval();
  const withNews = (data: CommandPages | undefined): Command[] =>
    mergeCommands(data?.pages.flatMap(({ items }) => items) ?? [], heard ?? []);
  const query = useInfiniteQuery({
    queryKey: queryKeys.commands(machineId),
    queryFn: ({ pageParam }) => fetchCommands(machineId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    refetchInterval: ({ state }) => withNews(state.data).some(isPending) && pollInterval,
  });
  return {
    commands: withNews(query.data),
    attempt,
    sending: Boolean(attempt && !attempt.error),
    query,
  };
}
