import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors, radius, sizes, space } from '@/lib/theme';
import { AppText, Tappable } from '@/shared/components';
import { dayNames, dayPresets, wordDays } from '../rules/wording';
import { scheduleStrings } from '../strings';
import { ChoiceField } from './ChoiceField';
import { Labelled } from './Labelled';

interface DaysFieldProps {
  days: number[];
  error: string | undefined;
  onChange: (days: number[]) => void;
}

export function DaysField({ days, error, onChange }: DaysFieldProps): ReactElement {
  const { t, locale } = useStrings(scheduleStrings);
  const current = wordDays(days, locale);
  const choices = [...new Set([...dayPresets.map(({ name }) => t(name)), current])];
  const choose = (choice: string): void => {
    const preset = dayPresets.find(({ name }) => t(name) === choice);
    if (preset) onChange([...preset.days]);
  };
  return (
    <Labelled label={t('days')} error={error}>
      <ChoiceField
        label={t('days')}
        value={current}
        choices={choices.map((label) => ({ label, value: label }))}
        onChange={choose}
      />
      <View style={styles.week}>
        {dayNames(locale).map((name, day) => {
          const chosen = days.includes(day);
          return (
            <Tappable
              key={name}
              role="checkbox"
              aria-checked={chosen}
              aria-label={name}
              onPress={() =>
                onChange(chosen ? days.filter((other) => other !== day) : [...days, day])
              }
              style={styles.target}
            >
              <View style={[styles.day, chosen && styles.chosen]}>
                <AppText variant="label" maxFontSizeMultiplier={1.3}>
                  {name}
                </AppText>
              </View>
            </Tappable>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones the seven targets reach into the sheet's margins.
  week: { width: '100%', minWidth: 7 * sizes.target, alignSelf: 'center', flexDirection: 'row' },
  target: { flex: 1, padding: space.xs / 2 },
  day: {
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderColor: colors.hairline,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
});
