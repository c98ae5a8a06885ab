import { authApi } from '@rigdeck/contract';
import { useForm, type Form } from '@/shared/hooks/use-form';
import { useSession } from '@/stores/session';
import { startRegistration, type Credentials } from '../services/sign-in';
import { useOpenVerification } from './use-verification-navigation';

const registrationSchema = authApi.register.body.pick({ email: true, password: true });

export function useRegistration(): Form<Credentials> {
  const typedEmail = useSession((session) => session.typedEmail);
  useOpenVerification();
  return useForm({
    schema: registrationSchema,
    initial: { email: typedEmail, password: '' },
    onSubmit: startRegistration,
  });
}
