import { tokenApi, type ApiToken } from '@rigdeck/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { queryKeys } from '@/lib/query-keys';
import { useForm, type Form } from '@/shared/hooks/use-form';
import {
  approveTokenRegion,
  createApiToken,
  readApiTokens,
  revokeApiToken,
  type TokenRequest,
} from '../services/api-tokens';

export function useApiTokens(): {
  query: UseQueryResult<ApiToken[]>;
  approve: typeof approveTokenRegion;
  revoke: typeof revokeApiToken;
} {
  const query = useQuery({ queryKey: queryKeys.apiTokens, queryFn: readApiTokens, staleTime: 0 });
  return { query, approve: approveTokenRegion, revoke: revokeApiToken };
}

const blankRequest: TokenRequest = { label: '', scope: 'watch' };

/** `secret` is the new token, once it is made. It is kept nowhere else. */
export function useNewToken(): { form: Form<TokenRequest>; secret: string | null } {
  const [secret, setSecret] = useState<string | null>(null);
  const form = useForm({
    schema: tokenApi.create.body,
    initial: blankRequest,
    onSubmit: (request) => createApiToken(request).then(setSecret),
  });
  return { form, secret };
}
