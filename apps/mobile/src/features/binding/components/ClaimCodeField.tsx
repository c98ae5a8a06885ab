import type { ComponentProps, ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { TextField } from '@/shared/components';
import { bindingStrings } from '../strings';

export function ClaimCodeField(
  props: Omit<ComponentProps<typeof TextField>, 'label'>,
): ReactElement {
  const { t } = useStrings(bindingStrings);
  return (
    <TextField
      label={t('claimCode')}
      kind="capitals"
      placeholder="XXXX-XXXX-XXXX"
      // At any larger size, the 14 characters would not fit a narrow phone.
      maxFontSizeMultiplier={1.3}
      returnKeyType="go"
      {...props}
    />
  );
}
