import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { signOut } from '@/lib/session';
import { ConfirmSheet } from '@/shared/components';
import { accountStrings } from '../strings';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useStrings(accountStrings);
  return (
    <ConfirmSheet
      title={t('signOutTitle')}
      message={t('signOutMessage')}
      confirmLabel={t('signOut')}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
