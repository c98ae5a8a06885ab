import { useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { Button, TextField } from '@/shared/components';
import { authenticatorStrings } from '../authenticator-strings';
import { CodeField } from './CodeField';

/** Takes the six digits of the authenticator app or, on request, a recovery code. */
export function AuthenticatorCodeField(
  field: Omit<ComponentProps<typeof CodeField>, 'label'>,
): ReactElement {
  const { t } = useStrings(authenticatorStrings);
  const [recovering, setRecovering] = useState(false);
  const toggle = (): void => {
    field.onChangeText('');
    setRecovering(!recovering);
  };
  return (
    <View>
      {recovering ? (
        <TextField
          label={t('recoveryCode')}
          kind="capitals"
          placeholder="XXXX-XXXX-XXXX-XXXX"
          hint={t('lostBoth')}
          {...field}
        />
      ) : (
        <CodeField label={t('appCode')} {...field} />
      )}
      <Button variant="plain" label={t(recovering ? 'useApp' : 'useRecovery')} onPress={toggle} />
    </View>
  );
}
