import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { Button, FormFailure, NewPasswordField, TextField } from '@/shared/components';
import { useServerInfo } from '@/shared/hooks/use-server-info';
import { AuthPage } from '../components/AuthPage';
import { useRegistration } from '../hooks/use-registration';
import { authStrings } from '../strings';

export function RegisterScreen(): ReactElement {
  const { t } = useStrings(authStrings);
  const navigation = useNavigation();
  const closed = useServerInfo()?.registration === 'closed';
  const form = useRegistration();
  const passwordInput = useRef<TextInput>(null);

  if (closed) {
    return (
      <AuthPage
        icon="lock-closed-outline"
        title={t('registrationClosed')}
        message={t('registrationClosedMessage')}
      >
        <Button
          label={t('backToSignIn')}
          onPress={() => navigation.dispatch(StackActions.popTo('SignIn'))}
        />
      </AuthPage>
    );
  }
  return (
    <AuthPage icon="person-add-outline" title={t('registerTitle')} message={t('registerMessage')}>
      <TextField label={t('email')} kind="email" next={passwordInput} {...form.field('email')} />
      <NewPasswordField
        ref={passwordInput}
        label={t('password')}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <FormFailure form={form} />
      <Button label={t('register')} busy={form.busy} onPress={form.submit} />
    </AuthPage>
  );
}
