import { tokenScopeSchema } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import {
  AppText,
  Banner,
  Button,
  ChipChoice,
  CopyButton,
  FormFailure,
  Sheet,
  TextField,
} from '@/shared/components';
import { useNewToken } from '../hooks/use-api-tokens';
import { tokenStrings } from '../token-strings';
import { SecretBox } from './SecretBox';

export function NewTokenSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useStrings(tokenStrings);
  const { form, secret } = useNewToken();
  if (secret) {
    return (
      <Sheet title={t('createdTitle')} onClose={onClose}>
        <Banner tone="warning" message={t('shownOnce')} />
        <SecretBox text={secret} />
        <CopyButton label={t('copy')} text={secret} />
        <AppText muted>{t('usage')}</AppText>
        <Button label={t('done')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('add')} dirty={form.dirty} onClose={onClose}>
      <TextField label={t('label')} hint={t('labelHint')} {...form.field('label')} />
      <ChipChoice
        label={t('scope')}
        options={tokenScopeSchema.options}
        nameOf={t}
        value={form.values.scope}
        onChange={(scope) => form.set('scope', scope)}
      />
      <AppText muted>{t(`${form.values.scope}Meaning`)}</AppText>
      <FormFailure form={form} />
      <Button label={t('create')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
