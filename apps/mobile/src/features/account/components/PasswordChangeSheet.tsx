import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { showToast } from '@/lib/toast';
import {
  AppText,
  Button,
  FormFailure,
  NewPasswordField,
  Sheet,
  TextField,
} from '@/shared/components';
import { usePasswordChangeForm } from '../hooks/use-account-forms';
import { accountStrings } from '../strings';

export function PasswordChangeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useStrings(accountStrings);
  const common = useStrings(commonStrings).t;
  const newPasswordInput = useRef<TextInput>(null);
  const form = usePasswordChangeForm(() => {
    onClose();
    showToast(t('passwordChanged'));
  });
  return (
    <Sheet title={t('changePassword')} dirty={form.dirty} onClose={onClose}>
      <AppText muted>{t('changeEndsOthers')}</AppText>
      <TextField
        label={t('currentPassword')}
        kind="password"
        next={newPasswordInput}
        {...form.field('currentPassword')}
      />
      <NewPasswordField
        ref={newPasswordInput}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <FormFailure form={form} />
      <Button label={common('save')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
