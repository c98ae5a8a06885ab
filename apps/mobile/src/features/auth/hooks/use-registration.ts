import { useNavigation } from '@react-navigation/native';
import { authApi } from '@rigdeck/contract';
import { useForm, type Form } from '@/shared/hooks/use-form';
import { useSession } from '@/stores/session';
import { startRegistration, type Credentials } from '../services/sign-in';

const registrationSchema = authApi.register.body.pick({ email: true, password: true });

export function useRegistration(): Form<Credentials> {
  const navigation = useNavigation();
  const typedEmail = useSession((session) => session.typedEmail);
  return useForm({
    schema: registrationSchema,
    initial: { email: typedEmail, password: '' },
    onSubmit: async (credentials) => {
      await startRegistration(credentials);
      navigation.navigate('Verify');
    },
  });
}
