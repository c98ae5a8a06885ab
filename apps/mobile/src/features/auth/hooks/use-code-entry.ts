import { authApi } from '@rigdeck/contract';
import { useForm, type Form } from '@/shared/hooks/use-form';
import type { PendingChallenge } from '@/stores/session';
import { answerChallenge } from '../services/challenge';

const codeSchema = authApi.verifyCode.body.pick({ code: true });

export function useCodeEntry(pending: PendingChallenge): Form<{ code: string }> {
  return useForm({
    schema: codeSchema,
    initial: { code: '' },
    fieldOfError: { wrong_code: 'code' },
    onSubmit: ({ code }) => answerChallenge(pending, code),
  });
}
