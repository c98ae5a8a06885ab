import { authApi, type DeviceSession } from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { failedWith } from '@/lib/api-error';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';
import { forgetSession } from '@/lib/session';

/** This device comes first. */
export async function readSessions(): Promise<DeviceSession[]> {
  const { items } = await callApi(authApi.listSessions);
  return items.sort((a, b) => Number(b.current) - Number(a.current));
}

export async function endOtherSession(id: string): Promise<void> {
  await callApi(authApi.endSession, { params: { id } }).catch((error: unknown) => {
    // It has ended by itself meanwhile.
    if (!failedWith(error, 'not_found')) throw error;
  });
  await queryCache.invalidateQueries({ queryKey: queryKeys.sessions });
}

export async function endEverySession(): Promise<void> {
  await callApi(authApi.logoutAll);
  await forgetSession();
}
