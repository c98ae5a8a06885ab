import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors, radius, space } from '@/lib/theme';
import { AppText } from '@/shared/components';
import { bindingStrings } from '../strings';

const STEPS = [1, 2, 3];

interface StepHeadingProps {
  step: number;
  title: string;
  intro: string;
}

export function StepHeading({ step, title, intro }: StepHeadingProps): ReactElement {
  const { t } = useStrings(bindingStrings);
  return (
    <View style={styles.heading}>
      <View style={styles.track} aria-hidden>
        {STEPS.map((each) => (
          <View key={each} style={[styles.segment, each <= step && styles.reached]} />
        ))}
      </View>
      <AppText variant="label" muted>
        {t('stepOf', { step, steps: STEPS.length })}
      </AppText>
      <AppText variant="title" aria-live="polite">
        {title}
      </AppText>
      <AppText muted>{intro}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  track: { flexDirection: 'row', gap: space.xs, marginBottom: space.md },
  segment: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.hairline },
  reached: { backgroundColor: colors.accent },
});
