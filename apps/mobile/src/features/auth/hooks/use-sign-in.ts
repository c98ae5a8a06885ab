import { StackActions, useNavigation } from '@react-navigation/native';
import { authApi } from '@rigdeck/contract';
import { useEffect } from 'react';
import { useForm, type Form } from '@/shared/hooks/use-form';
import { useSession } from '@/stores/session';
import { signIn, type Credentials } from '../services/sign-in';
import { useOpenVerification } from './use-verification-navigation';

const credentialsSchema = authApi.login.body.pick({ email: true, password: true });

export function useSignIn(): Form<Credentials> {
  const navigation = useNavigation();
  const typedEmail = useSession((session) => session.typedEmail);
  const disowned = useSession((session) => session.notice === 'disowned');

  // "Not me" goes on from here, since the reset screen exists only once the session is gone.
  useEffect(() => {
    if (!disowned) return;
    navigation.dispatch(StackActions.popTo('SignIn'));
    navigation.navigate('ForgotPassword');
  }, [disowned, navigation]);

  useOpenVerification();
  return useForm({
    schema: credentialsSchema,
    initial: { email: typedEmail, password: '' },
    onSubmit: signIn,
  });
}
