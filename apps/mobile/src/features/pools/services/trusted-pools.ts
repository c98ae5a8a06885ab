import { trustedPoolApi, type LearnedAccount, type Machine } from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';
import { presentPools } from '../rules/profile-use';

/** Keeps a request under the server's size limit. */
const MACHINES_PER_REQUEST = 1000;

export async function trustPresentPools(shown: readonly Machine[]): Promise<void> {
  const waiting = shown.map((machine) => ({ id: machine.id, pools: presentPools(machine) }));
  while (waiting.length > 0) {
    await callApi(trustedPoolApi.trust, {
      body: { machines: waiting.splice(0, MACHINES_PER_REQUEST) },
    });
  }
}

export async function fetchLearnedAccounts(): Promise<LearnedAccount[]> {
  return (await callApi(trustedPoolApi.listLearned)).items;
}

export async function markAccountsSeen(accounts: LearnedAccount[]): Promise<void> {
  await callApi(trustedPoolApi.markLearnedSeen, { body: { ids: accounts.map(({ id }) => id) } });
  await queryCache.invalidateQueries({ queryKey: queryKeys.learnedAccounts });
}
