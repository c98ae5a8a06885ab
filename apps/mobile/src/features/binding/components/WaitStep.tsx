import { BIND_TIMEOUT_MS, SECOND } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors, space } from '@/lib/theme';
import { AppText, FigureCard, MinerDrawing } from '@/shared/components';
import { useSecondsUntil } from '@/shared/hooks/use-seconds-until';
import { bindingStrings } from '../strings';
import { StepHeading } from './StepHeading';

export function WaitStep({ serial }: { serial: string }): ReactElement {
  const { t, format } = useStrings(bindingStrings);
  const [deadline] = useState(() => Date.now() + BIND_TIMEOUT_MS);
  const leftS = useSecondsUntil(deadline);
  return (
    <>
      <StepHeading step={3} title={t('waitTitle')} intro={t('waitIntro')} />
      <FigureCard style={styles.card}>
        {/* In a browser a bare drawing would lie under the card's gradient. */}
        <View>
          <MinerDrawing />
        </View>
        <AppText variant="heading" centered>
          {serial}
        </AppText>
        <View style={styles.countdown}>
          <ActivityIndicator color={colors.chartLine} aria-hidden />
          <AppText role="timer" muted tabular>
            {t('timeLeft', { span: format.duration(leftS * SECOND) })}
          </AppText>
        </View>
      </FigureCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.md, paddingVertical: space.xl },
  countdown: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
