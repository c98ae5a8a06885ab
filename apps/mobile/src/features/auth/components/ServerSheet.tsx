import type { ReactElement } from 'react';
import { z } from 'zod';
import { useStrings } from '@/lib/i18n';
import { chooseServer, httpsOriginOf, useServerAddress } from '@/lib/server-address';
import { Button, FormFailure, Sheet, TextField } from '@/shared/components';
import { useForm } from '@/shared/hooks/use-form';
import { authStrings } from '../strings';

export function ServerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useStrings(authStrings);
  const { origin } = useServerAddress();
  const form = useForm({
    schema: z.object({ address: z.string(t('serverInvalid')) }),
    initial: { address: origin ?? '' },
    toInput: ({ address }) => ({ address: httpsOriginOf(address) }),
    onSubmit: ({ address }) => chooseServer(address).then(onClose),
  });
  return (
    <Sheet title={t('server')} dirty={form.dirty} onClose={onClose}>
      <TextField
        label={t('serverAddress')}
        kind="url"
        placeholder="https://"
        hint={t('serverHint')}
        onSubmitEditing={form.submit}
        {...form.field('address')}
      />
      <FormFailure form={form} />
      <Button label={t('useServer')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
