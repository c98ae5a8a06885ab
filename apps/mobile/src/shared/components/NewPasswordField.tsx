import { limits } from '@rigdeck/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { TextField } from './TextField';

const { min, max } = limits.password;

export function NewPasswordField(field: Partial<ComponentProps<typeof TextField>>): ReactElement {
  const { t } = useStrings(commonStrings);
  return (
    <TextField
      label={t('newPassword')}
      kind="newPassword"
      hint={t('passwordHint', { min })}
      passwordRules={`minlength: ${min}; maxlength: ${max};`}
      returnKeyType="go"
      {...field}
    />
  );
}
