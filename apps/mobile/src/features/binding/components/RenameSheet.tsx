import type { Agent, Machine } from '@rigdeck/contract';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { Button, FormFailure, Sheet, TextField } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { useRenameAgent, useRenameMachine, type NameForm } from '../hooks/use-rename';
import { upkeepStrings } from '../upkeep-strings';

interface Closable {
  onClose: () => void;
}

function NameSheet({
  title,
  form,
  onClose,
}: Closable & { title: string; form: NameForm }): ReactElement {
  const { t } = useStrings(upkeepStrings);
  const { t: common } = useStrings(commonStrings);
  const online = useOnline();
  const input = useRef<TextInput>(null);
  return (
    <Sheet title={title} dirty={form.dirty} firstInput={input} onClose={onClose}>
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

export function RenameSheet({ machine, onClose }: Closable & { machine: Machine }): ReactElement {
  const { t } = useStrings(upkeepStrings);
  const form = useRenameMachine(machine, onClose);
  return <NameSheet title={t('renameTitle')} form={form} onClose={onClose} />;
}

export function RenameAgentSheet({ agent, onClose }: Closable & { agent: Agent }): ReactElement {
  const { t } = useStrings(upkeepStrings);
  const form = useRenameAgent(agent, onClose);
  return <NameSheet title={t('renameAgentTitle')} form={form} onClose={onClose} />;
}
