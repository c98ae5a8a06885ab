import { useNavigation } from '@react-navigation/native';
import { authApi } from '@rigdeck/contract';
import { useState } from 'react';
import { failedWith } from '@/lib/api-error';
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

export function useNewPassword(): {
  form: Form<Required<NewPasswordWithCode>>;
  needsAuthenticator: boolean;
} {
  const navigation = useNavigation();
  const typedEmail = useSession((session) => session.typedEmail);
  const [needsAuthenticator, setNeedsAuthenticator] = useState(false);
  const form = useForm({
    schema: authApi.resetPassword.body,
    initial: { email: typedEmail, code: '', password: '', authenticatorCode: '' },
    toInput: (values) => ({ ...values, authenticatorCode: values.authenticatorCode || undefined }),
    fieldOfError: {
      wrong_code: 'code',
      authenticator_required: 'authenticatorCode',
      recovery_code_required: 'authenticatorCode',
    },
    onSubmit: async (body) => {
      await redeemResetCode(body).catch((error: unknown) => {
        if (failedWith(error, 'authenticator_required')) setNeedsAuthenticator(true);
        throw error;
      });
      // A new Sign in screen, since the one beneath still holds the old password.
      navigation.reset({ routes: [{ name: 'SignIn' }] });
    },
  });
  return { form, needsAuthenticator };
}
