import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { Button, Consequences, FormFailure, Sheet, TextField } from '@/shared/components';
import { useDeletionForm } from '../hooks/use-account-forms';
import { accountStrings } from '../strings';

export function DeletionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useStrings(accountStrings);
  const common = useStrings(commonStrings).t;
  const form = useDeletionForm();
  return (
    <Sheet title={t('deleteTitle')} onClose={onClose}>
      <Consequences
        lines={[
          { icon: 'log-out-outline', tone: 'danger', text: t('deleteSessions') },
          { icon: 'unlink-outline', tone: 'danger', text: t('deleteMachines') },
          { icon: 'trash-outline', tone: 'danger', text: t('deleteRecords') },
          { icon: 'flash-outline', tone: 'good', text: t('deleteKeeps') },
        ]}
      />
      {/* The return key does not submit: a password manager may press it by itself. */}
      <TextField label={common('password')} kind="password" {...form.field('password')} />
      <FormFailure form={form} />
      <Button variant="danger" label={t('deleteConfirm')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
