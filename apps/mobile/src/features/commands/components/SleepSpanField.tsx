import { MINUTE } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppText, Banner, Chip, TextField } from '@/shared/components';
import { holdStrings } from '../hold-strings';
import type { SleepSpan, SpanChoice } from '../hooks/use-hold';

const HOLD_CHOICES: SpanChoice[] = ['untilWoken', 60, 120, 240, 'otherSpan'];

interface SleepSpanFieldProps {
  span: SleepSpan;
  /** Also offers to hibernate with no hold. */
  optional?: boolean;
}

export function SleepSpanField({ span, optional }: SleepSpanFieldProps): ReactElement {
  const { t, format } = useStrings(holdStrings);
  const { choice, hold, heldLongerCount: count } = span;
  const choices = optional ? HOLD_CHOICES.concat('untilRule') : HOLD_CHOICES;
  return (
    <View style={styles.field}>
      <AppText variant="strong" aria-hidden>
        {t('howLong')}
      </AppText>
      <View role="radiogroup" aria-label={t('howLong')} style={styles.choices}>
        {choices.map((each) => (
          <Chip
            key={each}
            label={typeof each === 'number' ? format.duration(each * MINUTE) : t(each)}
            selected={each === choice}
            onPress={() => span.choose(each)}
          />
        ))}
      </View>
      {choice === 'otherSpan' && (
        <TextField kind="integer" autoFocus label={t('minutes')} {...span.minutesField} />
      )}
      {hold !== undefined && (
        <AppText variant="caption" muted>
          {hold?.until
            ? t('timedHint', { when: format.dateTime(hold.until) })
            : t(hold ? 'untilWokenHint' : 'untilRuleHint')}
        </AppText>
      )}
      {count > 0 && <Banner tone="warning" message={t('heldLonger', { count })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
