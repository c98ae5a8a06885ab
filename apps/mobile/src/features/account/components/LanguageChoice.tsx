import { localeSchema, type Locale, type Localized } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { chooseLocale, useStrings } from '@/lib/i18n';
import { queryCache } from '@/lib/query-cache';
import { space } from '@/lib/theme';
import { Chip, RowGroup } from '@/shared/components';
import { accountStrings } from '../strings';

const ownNames: Localized = { en: 'English', 'pt-BR': 'Português (Brasil)' };

async function switchLanguage(locale: Locale): Promise<void> {
  await chooseLocale(locale);
  // Some of what is cached was worded by the server.
  await queryCache.invalidateQueries();
}

export function LanguageChoice(): ReactElement {
  const { t, locale } = useStrings(accountStrings);
  return (
    <RowGroup title={t('language')}>
      <View role="radiogroup" aria-label={t('language')} style={styles.choices}>
        {localeSchema.options.map((option) => (
          <Chip
            key={option}
            label={ownNames[option]}
            selected={option === locale}
            onPress={() => switchLanguage(option)}
          />
        ))}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingVertical: space.sm },
});
