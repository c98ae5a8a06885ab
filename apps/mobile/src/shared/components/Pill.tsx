import type { Standing } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { radius, space, tones, type Tone } from '@/lib/theme';
import { AppText } from './AppText';

export const standingTones: Record<Standing, Tone> = {
  online: 'good',
  faulty: 'danger',
  hibernating: 'info',
  offline: 'neutral',
};

/** Always a dot and a word, never colour alone. */
export function Pill({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      <View style={[styles.dot, { backgroundColor: text }]} />
      <AppText variant="label" color={text} style={styles.word}>
        {label}
      </AppText>
    </View>
  );
}

export function StandingPill({ standing }: { standing: Standing }): ReactElement {
  const { t } = useStrings(commonStrings);
  return <Pill label={t(standing)} tone={standingTones[standing]} />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm - 2,
    paddingHorizontal: space.md - 2,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  word: { flexShrink: 1 },
});
