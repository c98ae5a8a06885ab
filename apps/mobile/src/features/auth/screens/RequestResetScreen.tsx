import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { Banner, Button, FormFailure, TextField } from '@/shared/components';
import { carryEmail, useSession } from '@/stores/session';
import { AuthPage } from '../components/AuthPage';
import { useResetRequest } from '../hooks/use-password-reset';
import { authStrings } from '../strings';

export function RequestResetScreen(): ReactElement {
  const { t } = useStrings(authStrings);
  const navigation = useNavigation();
  const disowned = useSession((session) => session.notice === 'disowned');
  const form = useResetRequest();
  const skipToCode = (): void => {
    carryEmail(form.values.email);
    navigation.navigate('ResetPassword');
  };
  return (
    <AuthPage icon="key-outline" title={t('forgotTitle')} message={t('forgotMessage')}>
      {disowned && <Banner tone="good" icon="shield-checkmark" message={t('disowned')} />}
      <TextField
        label={t('email')}
        kind="email"
        returnKeyType="send"
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
      <FormFailure form={form} />
      <Button label={t('sendResetCode')} busy={form.busy} onPress={form.submit} />
      <Button variant="plain" label={t('haveResetCode')} onPress={skipToCode} />
    </AuthPage>
  );
}
