import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { AppText, Button, FormFailure, Sheet, TextField } from '@/shared/components';
import { settleStepUp, useStepUp } from '@/stores/step-up';
import { useStepUpForm } from '../hooks/use-step-up-form';
import { authStrings } from '../strings';

function PasswordSheet(): ReactElement {
  const { t } = useStrings(authStrings);
  const { t: common } = useStrings(commonStrings);
  const input = useRef<TextInput>(null);
  const form = useStepUpForm();
  return (
    <Sheet firstInput={input} title={t('stepUpTitle')} onClose={() => settleStepUp(false)}>
      <AppText muted>{t('stepUpMessage')}</AppText>
      <TextField
        label={t('password')}
        kind="password"
        ref={input}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <FormFailure form={form} />
      <Button label={common('continue')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}

/** Opens by itself when a request needs the password again. */
export function StepUpPrompt(): ReactElement | null {
  const wanted = useStepUp(({ waiting }) => waiting.length > 0);
  return wanted ? <PasswordSheet /> : null;
}
