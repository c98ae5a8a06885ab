import { accountApi, authApi, type Activity, type ListPage, type User } from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';
import { forgetSession } from '@/lib/session';

export const readAccount = (): Promise<User> => callApi(accountApi.read);

const activityLists = { all: accountApi.listActivity, toReview: accountApi.listChangesToReview };
export type ActivityList = keyof typeof activityLists;

export const readActivity = (list: ActivityList, after?: string): Promise<ListPage<Activity>> =>
  callApi(activityLists[list], { query: { after } });

export async function finishReview(): Promise<void> {
  await callApi(accountApi.finishReview);
  await queryCache.invalidateQueries({ queryKey: queryKeys.account });
}

export async function replacePassword(body: {
  currentPassword: string;
  password: string;
}): Promise<void> {
  await callApi(authApi.changePassword, { body });
  void queryCache.invalidateQueries({ queryKey: queryKeys.sessions });
}

export async function eraseAccount(body: { password: string }): Promise<void> {
  await callApi(accountApi.requestDeletion, { body });
  await forgetSession('deleted');
}
