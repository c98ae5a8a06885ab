import { accountApi, authApi } from '@rigdeck/contract';
import { useForm, type Form } from '@/shared/hooks/use-form';
import { eraseAccount, replacePassword } from '../services/account';

export function usePasswordChangeForm(
  onChanged: () => void,
): Form<{ currentPassword: string; password: string }> {
  return useForm({
    schema: authApi.changePassword.body,
    initial: { currentPassword: '', password: '' },
    fieldOfError: { wrong_password: 'currentPassword' },
    onSubmit: (passwords) => replacePassword(passwords).then(onChanged),
  });
}

export function useDeletionForm(): Form<{ password: string }> {
  return useForm({
    schema: accountApi.requestDeletion.body,
    initial: { password: '' },
    fieldOfError: { wrong_password: 'password' },
    onSubmit: eraseAccount,
  });
}
