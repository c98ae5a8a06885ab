import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { chooseLocale, useStrings } from '@/lib/i18n';
import { canChooseServer, useServerAddress } from '@/lib/server-address';
import { space } from '@/lib/theme';
import { Button } from '@/shared/components';
import { authStrings } from '../strings';
import { ServerSheet } from './ServerSheet';

/** Each language is offered in its own words. */
const otherLanguage = {
  en: { locale: 'pt-BR', name: 'Português' },
  'pt-BR': { locale: 'en', name: 'English' },
} as const;

/** What can be set before signing in: the language and, on a phone, the server. */
export function SignInFooter(): ReactElement {
  const { t, locale } = useStrings(authStrings);
  const { origin } = useServerAddress();
  const [choosing, setChoosing] = useState(canChooseServer && !origin);
  const other = otherLanguage[locale];
  return (
    <View style={styles.footer}>
      {canChooseServer && (
        <Button
          compact
          variant="secondary"
          icon="server-outline"
          label={origin ? new URL(origin).host : t('chooseServer')}
          onPress={() => setChoosing(true)}
        />
      )}
      <Button
        compact
        variant="secondary"
        icon="language-outline"
        label={other.name}
        onPress={() => chooseLocale(other.locale)}
      />
      {choosing && <ServerSheet onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});
