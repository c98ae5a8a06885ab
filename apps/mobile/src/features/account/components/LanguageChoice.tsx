import { localeSchema, type Localized } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { Chip, RowGroup } from '@/shared/components';
import { useChooseLanguage } from '../hooks/use-language';
import { accountStrings } from '../strings';

const ownNames: Localized = { en: 'English', 'pt-BR': 'Português (Brasil)' };

export function LanguageChoice(): ReactElement {
  const { t, locale } = useStrings(accountStrings);
  const choose = useChooseLanguage();
  return (
    <RowGroup title={t('language')}>
      <View role="radiogroup" aria-label={t('language')} style={styles.choices}>
        {localeSchema.options.map((option) => (
          <Chip
            key={option}
            label={ownNames[option]}
            selected={option === locale}
            onPress={() => choose(option)}
          />
        ))}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingVertical: space.sm },
});
