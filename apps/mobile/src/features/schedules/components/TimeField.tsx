import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type Localized } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { colors } from '@/lib/theme';
import { AppText, Tappable } from '@/shared/components';
import { scheduleStrings } from '../strings';
import { fieldBox, fieldText, type TimeFieldProps } from './field-look';

// The pickers take a date. This day has every minute in every zone, which today may not.
const ORDINARY_DAY = '2024-01-10';

/** The app tells time in 24 hours, as British English does. */
const pickerLocales: Localized = { en: 'en-GB', 'pt-BR': 'pt-BR' };

const twoDigits = (part: number): string => String(part).padStart(2, '0');

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const { t, locale } = useStrings(scheduleStrings);
  const picker = {
    mode: 'time',
    value: new Date(`${ORDINARY_DAY}T${value}:00`),
    onValueChange: (_: unknown, picked: Date): void =>
      onChange(`${twoDigits(picked.getHours())}:${twoDigits(picked.getMinutes())}`),
  } as const;
  if (Platform.OS === 'ios') {
    return (
      <View style={styles.box}>
        <DateTimePicker
          {...picker}
          display="compact"
          locale={pickerLocales[locale]}
          accentColor={colors.chartLine}
          accessibilityLabel={label}
        />
      </View>
    );
  }
  return (
    <Tappable
      aria-label={`${label} ${value}`}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...picker,
          is24Hour: true,
          positiveButton: { label: t('pickerDone') },
          negativeButton: { label: commonStrings[locale]('cancel') },
        })
      }
      style={styles.box}
    >
      <AppText tabular style={fieldText}>
        {value}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: { ...fieldBox, alignItems: 'flex-start', justifyContent: 'center' },
});
