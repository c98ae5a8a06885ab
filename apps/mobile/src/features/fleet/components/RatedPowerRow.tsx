import type { Machine } from '@rigdeck/contract';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import {
  AppText,
  Button,
  FormFailure,
  GroupRow,
  RowGroup,
  Sheet,
  TextField,
} from '@/shared/components';
import { useCanSwitch } from '@/stores/fleet';
import { detailStrings } from '../detail-strings';
import { useRatedPowerForm } from '../hooks/use-rated-power';

function RatedPowerSheet({
  machine,
  onClose,
}: {
  machine: Machine;
  onClose: () => void;
}): ReactElement {
  const { t, locale } = useStrings(detailStrings);
  const form = useRatedPowerForm(machine, onClose);
  const input = useRef<TextInput>(null);
  return (
    <Sheet title={t('ratedPower')} dirty={form.dirty} firstInput={input} onClose={onClose}>
      <AppText muted>{t('ratedPowerAdvice', { model: machine.model })}</AppText>
      <TextField
        ref={input}
        kind="integer"
        label={t('ratedWatts')}
        hint={t('ratedWattsHint')}
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.field('watts')}
      />
      <FormFailure form={form} />
      <Button label={commonStrings[locale]('save')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}

/** Only for a machine that reports no watts. */
export function RatedPowerRow({ machine }: { machine: Machine }): ReactElement | null {
  const { t, format } = useStrings(detailStrings);
  const disabled = !useCanSwitch();
  const [editing, setEditing] = useState(false);
  const { latest, ratedPowerW } = machine;
  if (latest?.powerW !== null && !editing) return null;
  return (
    <>
      <RowGroup>
        <GroupRow
          icon="flash-outline"
          title={t('ratedPower')}
          subtitle={
            ratedPowerW ? t('rated', { watts: format.power(ratedPowerW).text }) : t('notRated')
          }
          disabled={disabled}
          onPress={() => setEditing(true)}
        />
      </RowGroup>
      {editing && <RatedPowerSheet machine={machine} onClose={() => setEditing(false)} />}
    </>
  );
}
