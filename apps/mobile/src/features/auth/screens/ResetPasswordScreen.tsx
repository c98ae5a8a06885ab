import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { AuthenticatorCodeField } from '@/features/account/components/AuthenticatorCodeField';
import { useStrings } from '@/lib/i18n';
import { AppText, Button, FormFailure, NewPasswordField, TextField } from '@/shared/components';
import { AuthPage } from '../components/AuthPage';
import { SpoolNotice } from '../components/SpoolNotice';
import { useNewPassword } from '../hooks/use-password-reset';
import { authStrings } from '../strings';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useStrings(authStrings);
  const { form, needsAuthenticator } = useNewPassword();
  const passwordInput = useRef<TextInput>(null);
  return (
    <AuthPage icon="key-outline" title={t('resetTitle')} message={t('resetMessage')}>
      <TextField label={t('email')} kind="email" {...form.field('email')} />
      <SpoolNotice email={form.values.email} />
      <TextField
        label={t('resetCode')}
        kind="capitals"
        placeholder="XXXX-XXXX-XXXX-XXXX"
        next={passwordInput}
        {...form.field('code')}
      />
      <NewPasswordField
        ref={passwordInput}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      {needsAuthenticator && (
        <AuthenticatorCodeField
          onSubmitEditing={form.submit}
          {...form.field('authenticatorCode')}
        />
      )}
      <FormFailure form={form} />
      <Button
        label={t('savePassword')}
        busy={form.busy}
        disabled={Boolean(form.errors.authenticatorCode)}
        onPress={form.submit}
      />
      <AppText variant="caption" muted centered>
        {t('resetSignsOut')}
      </AppText>
    </AuthPage>
  );
}
