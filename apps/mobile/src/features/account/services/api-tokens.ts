import { tokenApi, type ApiToken, type TokenScope } from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { failedWith } from '@/lib/api-error';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';

export interface TokenRequest {
  label: string;
  scope: TokenScope;
}

const reload = (): Promise<void> => queryCache.invalidateQueries({ queryKey: queryKeys.apiTokens });

export const readApiTokens = async (): Promise<ApiToken[]> => (await callApi(tokenApi.list)).items;

export async function createApiToken(body: TokenRequest): Promise<string> {
  const { token } = await callApi(tokenApi.create, { body });
  void reload();
  return token;
}

export async function approveTokenRegion(id: string, region: string): Promise<void> {
  await callApi(tokenApi.approve, { params: { id }, body: { region } });
  await reload();
}

export async function revokeApiToken(id: string): Promise<void> {
  await callApi(tokenApi.revoke, { params: { id } }).catch((error: unknown) => {
    // It is revoked already.
    if (!failedWith(error, 'not_found')) throw error;
  });
  await reload();
}
