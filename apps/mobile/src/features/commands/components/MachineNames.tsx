import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { radius, space, tones, type Tone } from '@/lib/theme';
import { AppText } from '@/shared/components';
import { batchStrings } from '../batch-strings';

const NAMES_SHOWN = 8;

interface MachineNamesProps {
  title: string;
  names: string[];
  reason: string;
  tone: Tone;
}

/** Machines that an order will not reach as asked, and why. */
export function MachineNames({ title, names, reason, tone }: MachineNamesProps): ReactElement {
  const { t } = useStrings(batchStrings);
  const { text, fill } = tones[tone];
  const first = names.slice(0, NAMES_SHOWN).join(', ');
  const rest = names.length - NAMES_SHOWN;
  return (
    <View style={[styles.group, { backgroundColor: fill }]}>
      <AppText variant="strong" color={text}>
        {title}
      </AppText>
      <AppText>{rest > 0 ? t('andMore', { names: first, count: rest }) : first}</AppText>
      <AppText variant="caption" color={text}>
        {reason}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2, padding: space.md, borderRadius: radius.cell },
});
