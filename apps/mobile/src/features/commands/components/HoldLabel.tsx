import type { Machine } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/lib/i18n';
import { space, tones } from '@/lib/theme';
import { AppText, Icon } from '@/shared/components';
import { holdLooks, wordHold } from '../rules/holds';

/** For a row of a list. Nothing for a machine that is not held. */
export function HoldLabel({
  machine: { hold },
}: {
  machine: Pick<Machine, 'hold'>;
}): ReactElement | null {
  const locale = useLocale();
  if (!hold) return null;
  const { icon, tone } = holdLooks[hold.reason];
  return (
    <View style={styles.label}>
      <Icon name={icon} size={12} color={tones[tone].text} />
      <AppText variant="label" color={tones[tone].text} style={styles.words}>
        {wordHold(hold, locale)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
