import { destinationFormatSchema, severitySchema } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { Button, ChipChoice, FormFailure, Sheet, TextField } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { destinationStrings } from '../destination-strings';
import { useNewDestinationForm } from '../hooks/use-destinations';

interface NewDestinationSheetProps {
  onAdded: (id: string) => void;
  onClose: () => void;
}

export function NewDestinationSheet({ onAdded, onClose }: NewDestinationSheetProps): ReactElement {
  const { t, locale } = useStrings(destinationStrings);
  const online = useOnline();
  const form = useNewDestinationForm(onAdded);
  const { format, minSeverity } = form.values;
  return (
    <Sheet title={t('add')} dirty={form.dirty} onClose={onClose}>
      <ChipChoice
        label={t('format')}
        options={destinationFormatSchema.options}
        nameOf={t}
        value={format}
        onChange={(chosen) => form.set('format', chosen)}
      />
      <TextField
        kind="url"
        autoComplete="off"
        label={t('url')}
        placeholder={t(`${format}Example`)}
        hint={t(`${format}Hint`)}
        {...form.field('url')}
      />
      {/* Not a password field: autofill would offer the account's password, which would then be sent out. */}
      <TextField
        kind="verbatim"
        autoComplete="off"
        label={t('token')}
        hint={t('tokenHint')}
        {...form.field('token')}
      />
      <ChipChoice
        label={t('minSeverity')}
        options={severitySchema.options}
        nameOf={t}
        value={minSeverity}
        onChange={(chosen) => form.set('minSeverity', chosen)}
      />
      <FormFailure form={form} />
      <Button
        label={commonStrings[locale]('save')}
        busy={form.busy}
        disabled={!online}
        onPress={form.submit}
      />
    </Sheet>
  );
}
