import { useNavigation } from '@react-navigation/native';
import { authApi } from '@rigdeck/contract';
import { useForm, type Form } from '@/shared/hooks/use-form';
import { signIn, type Credentials } from '../services/sign-in';

const credentialsSchema = authApi.login.body.pick({ email: true, password: true });

export function useSignIn(): Form<Credentials> {
  const navigation = useNavigation();
  return useForm({
    schema: credentialsSchema,
    initial: { email: '', password: '' },
    onSubmit: async (credentials) => {
      if ((await signIn(credentials)) === 'needsCode') navigation.navigate('Verify');
    },
  });
}
