import { authenticatorApi, type AuthenticatorStatus } from '@rigdeck/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { useForm, type Form } from '@/shared/hooks/use-form';
import {
  confirmEnrolment,
  readAuthenticator,
  removeAuthenticator,
  startEnrolment,
  type Enrolment,
} from '../services/authenticator';

export type { Enrolment };

export function useAuthenticatorStatus(): UseQueryResult<AuthenticatorStatus> {
  return useQuery({ queryKey: queryKeys.authenticator, queryFn: readAuthenticator, staleTime: 0 });
}

export function useEnrolmentStart(): UseMutationResult<Enrolment, Error, void> {
  // The secret must not stay in the cache once its screen is left.
  return useMutation({ mutationFn: startEnrolment, gcTime: 0 });
}

const firstCodeSchema = authenticatorApi.confirm.body.pick({ code: true });

export function useEnrolmentForm(
  enrolment: Enrolment,
  onEnrolled: (recoveryCodes: string[]) => void,
): Form<{ code: string }> {
  return useForm({
    schema: firstCodeSchema,
    initial: { code: '' },
    fieldOfError: { wrong_code: 'code' },
    onSubmit: ({ code }) => confirmEnrolment(enrolment, code).then(onEnrolled),
  });
}

export function useRemovalForm(
  onRemoved: () => void,
): Form<{ password: string; authenticatorCode: string }> {
  return useForm({
    schema: authenticatorApi.remove.body,
    initial: { password: '', authenticatorCode: '' },
    fieldOfError: { wrong_password: 'password' },
    onSubmit: (proof) => removeAuthenticator(proof).then(onRemoved),
  });
}
