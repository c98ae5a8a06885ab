import { MINUTE, type LearnedAccount, type Machine } from '@rigdeck/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import {
  fetchLearnedAccounts,
  markAccountsSeen,
  trustPresentPools,
} from '../services/trusted-pools';

export function useTrustPools(): (machines: readonly Machine[]) => Promise<void> {
  return useMutation({ mutationFn: trustPresentPools }).mutateAsync;
}

interface LearnedAccounts {
  accounts: LearnedAccount[];
  markSeen: (accounts: LearnedAccount[]) => Promise<void>;
}

/** The pool accounts that machines came with, and that the owner has not yet been shown. */
export function useLearnedAccounts(): LearnedAccounts {
  const { data: accounts = [] } = useQuery({
    queryKey: queryKeys.learnedAccounts,
    queryFn: fetchLearnedAccounts,
    // They are learned at a machine's first report, of which no live frame tells.
    refetchInterval: MINUTE,
  });
  return { accounts, markSeen: markAccountsSeen };
}
