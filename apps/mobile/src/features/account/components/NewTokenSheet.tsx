import { tokenScopeSchema } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import {
  AppText,
  Banner,
  Button,
  Chip,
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
      <View style={styles.scope}>
        <AppText variant="strong" aria-hidden>
          {t('scope')}
        </AppText>
        <View role="radiogroup" aria-label={t('scope')} style={styles.choices}>
          {tokenScopeSchema.options.map((scope) => (
            <Chip
              key={scope}
              label={t(scope)}
              selected={scope === form.values.scope}
              onPress={() => form.set('scope', scope)}
            />
          ))}
        </View>
        <AppText variant="caption" muted>
          {t(`${form.values.scope}Meaning`)}
        </AppText>
      </View>
      <FormFailure form={form} />
      <Button label={t('create')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scope: { gap: space.xs, paddingHorizontal: space.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
