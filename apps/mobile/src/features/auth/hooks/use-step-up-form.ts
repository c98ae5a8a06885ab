import { authApi } from '@rigdeck/contract';
import { useForm, type Form } from '@/shared/hooks/use-form';
import { givePassword } from '../services/step-up';

export function useStepUpForm(): Form<{ password: string }> {
  return useForm({
    schema: authApi.stepUp.body,
    initial: { password: '' },
    fieldOfError: { wrong_password: 'password' },
    onSubmit: givePassword,
  });
}
