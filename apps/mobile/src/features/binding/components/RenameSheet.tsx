import { machineApi, type Machine } from '@rigdeck/contract';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { Button, FormFailure, Sheet, TextField } from '@/shared/components';
import { useForm } from '@/shared/hooks/use-form';
import { useOnline } from '@/stores/connectivity';
import { renameMachine } from '../services/upkeep';
import { upkeepStrings } from '../upkeep-strings';

interface RenameSheetProps {
  machine: Machine;
  onClose: () => void;
}

export function RenameSheet({ machine, onClose }: RenameSheetProps): ReactElement {
  const { t } = useStrings(upkeepStrings);
  const { t: common } = useStrings(commonStrings);
  const online = useOnline();
  const input = useRef<TextInput>(null);
  const form = useForm({
    schema: machineApi.rename.body,
    initial: { name: machine.name },
    onSubmit: ({ name }) => renameMachine(machine.id, name).then(onClose),
  });
  return (
    <Sheet title={t('renameTitle')} dirty={form.dirty} firstInput={input} onClose={onClose}>
      <TextField
        label={t('name')}
        ref={input}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      <FormFailure form={form} />
      <Button label={common('save')} busy={form.busy} disabled={!online} onPress={form.submit} />
    </Sheet>
  );
}
