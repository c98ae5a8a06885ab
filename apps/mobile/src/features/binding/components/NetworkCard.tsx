import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppText, Chip } from '@/shared/components';
import { bindingStrings } from '../strings';
import { TaskCard } from './TaskCard';

const NETWORKS = ['ethernet', 'wifi'] as const;

export function NetworkCard(): ReactElement {
  const { t } = useStrings(bindingStrings);
  const [network, setNetwork] = useState<(typeof NETWORKS)[number]>('ethernet');
  return (
    <TaskCard icon="wifi-outline" title={t('networkTask')}>
      <View role="radiogroup" aria-label={t('networkTask')} style={styles.choices}>
        {NETWORKS.map((each) => (
          <Chip
            key={each}
            label={t(each)}
            selected={each === network}
            onPress={() => setNetwork(each)}
          />
        ))}
      </View>
      <AppText muted>{t(`${network}How`)}</AppText>
    </TaskCard>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
