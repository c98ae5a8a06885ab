import { useNavigation } from '@react-navigation/native';
import { authApi } from '@rigdeck/contract';
import { useForm, type Form } from '@/shared/hooks/use-form';
import { useSession } from '@/stores/session';
import {
  mailResetCode,
  redeemResetCode,
  type NewPasswordWithCode,
} from '../services/password-reset';

export function useResetRequest(): Form<{ email: string }> {
  const navigation = useNavigation();
  const typedEmail = useSession((session) => session.typedEmail);
  return useForm({
    schema: authApi.forgotPassword.body,
    initial: { email: typedEmail },
    onSubmit: async ({ email }) => {
      await mailResetCode(email);
      navigation.navigate('ResetPassword');
    },
  });
}

export function useNewPassword(): Form<NewPasswordWithCode> {
  const navigation = useNavigation();
  const typedEmail = useSession((session) => session.typedEmail);
  return useForm({
    schema: authApi.resetPassword.body,
    initial: { email: typedEmail, code: '', password: '' },
    fieldOfError: { wrong_code: 'code' },
    onSubmit: async (body) => {
      await redeemResetCode(body);
      // A new Sign in screen, since the one beneath still holds the old password.
      navigation.reset({ routes: [{ name: 'SignIn' }] });
    },
  });
}
