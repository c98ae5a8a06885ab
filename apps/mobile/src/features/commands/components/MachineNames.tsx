import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { radius, space, tones, type Tone } from '@/lib/theme';
import { AppText, Button } from '@/shared/components';
import { batchStrings } from '../batch-strings';

const NAMES_AT_FIRST = 4;
/** One text of thousands of names would stall a phone. */
const NAMES_PER_TAP = 200;

interface MachineNamesProps {
  title: string;
  names: string[];
  reason?: string;
  tone: Tone;
  children?: ReactNode;
}

/** Machines that fare alike under an order, and why. */
export function MachineNames({
  title,
  names,
  reason,
  tone,
  children,
}: MachineNamesProps): ReactElement | null {
  const { t } = useStrings(batchStrings);
  const { text, fill } = tones[tone];
  const [shown, setShown] = useState(NAMES_AT_FIRST);
  if (names.length === 0) return null;
  const rest = names.length - shown;
  return (
    <View style={[styles.group, { backgroundColor: fill }]}>
      <AppText variant="strong" color={text}>
        {title}
      </AppText>
      <AppText>{names.slice(0, shown).join(', ') + (rest > 0 ? '…' : '')}</AppText>
      {reason ? (
        <AppText variant="caption" color={text}>
          {reason}
        </AppText>
      ) : null}
      {rest > 0 && (
        <Button
          variant="plain"
          label={t('moreNames', { count: rest })}
          onPress={() => setShown(shown + NAMES_PER_TAP)}
          style={styles.more}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2, padding: space.md, borderRadius: radius.cell },
  more: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -space.md },
});
