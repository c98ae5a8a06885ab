import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { showToast } from '@/lib/toast';
import { AppText, Button, FormFailure, Sheet, TextField } from '@/shared/components';
import { authenticatorStrings } from '../authenticator-strings';
import { useRemovalForm } from '../hooks/use-authenticator';
import { AuthenticatorCodeField } from './AuthenticatorCodeField';

export function AuthenticatorRemovalSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useStrings(authenticatorStrings);
  const common = useStrings(commonStrings).t;
  const form = useRemovalForm(() => {
    onClose();
    showToast(t('removed'));
  });
  return (
    <Sheet title={t('removeTitle')} onClose={onClose}>
      <AppText muted>{t('removeMessage')}</AppText>
      <TextField label={common('password')} kind="password" {...form.field('password')} />
      <AuthenticatorCodeField onSubmitEditing={form.submit} {...form.field('authenticatorCode')} />
      <FormFailure form={form} />
      <Button
        variant="danger"
        label={t('removeConfirm')}
        busy={form.busy}
        disabled={Boolean(form.errors.authenticatorCode)}
        onPress={form.submit}
      />
    </Sheet>
  );
}
