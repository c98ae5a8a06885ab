import type { Command, ListPage } from '@rigdeck/contract';
import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { showErrorToast } from '@/lib/toast';
import type { Attempt, OrderRequest } from '../rules/orders';
import { isPending, mergeCommands } from '../rules/progress';
import { cancelCommand, fetchCommands, fetchRecentCommands, sendOrder } from '../services/commands';
import { usePollInterval } from './use-poll-interval';

interface MachineCommands {
  /** The recent ones, newest first. */
  commands: Command[];
  attempt: Attempt | null;
  /** A request is on its way to the server. */
  sending: boolean;
  send: (order: OrderRequest) => Promise<void>;
}

export function useCommands(machineId: string): MachineCommands {
  const pollInterval = usePollInterval();
  const { data: commands = [] } = useQuery({
    queryKey: queryKeys.commands(machineId),
    queryFn: () => fetchRecentCommands(machineId),
    refetchInterval: ({ state }) => Boolean(state.data?.some(isPending)) && pollInterval,
  });
  const { data: attempt = null } = useQuery<Attempt | null>({
    queryKey: queryKeys.attempt(machineId),
    queryFn: skipToken,
  });
  return {
    commands,
    attempt,
    sending: Boolean(attempt && !attempt.error),
    send: (order) => sendOrder(machineId, order),
  };
}

interface CommandHistory {
  commands: Command[];
  query: UseInfiniteQueryResult<InfiniteData<ListPage<Command>>>;
}

export function useCommandHistory(machineId: string): CommandHistory {
  const recent = useCommands(machineId).commands;
  const query = useInfiniteQuery({
    queryKey: queryKeys.commandHistory(machineId),
    queryFn: ({ pageParam }) => fetchCommands(machineId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
  });
  const paged = query.data?.pages.flatMap(({ items }) => items) ?? [];
  return { commands: mergeCommands(paged, recent), query };
}

export function useCancelCommand(): UseMutationResult<void, Error, Command> {
  return useMutation<void, Error, Command>({ mutationFn: cancelCommand, onError: showErrorToast });
}
