import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { useStrings } from '@/lib/i18n';
import { colors, space } from '@/lib/theme';
import { AppText, Icon } from '@/shared/components';
import { scheduleStrings } from '../strings';
import { fieldBox, fieldText } from './field-look';

interface ChoiceFieldProps<Value extends string> {
  /** Read out, not shown. */
  label: string;
  value: Value;
  choices: { value: Value; label: string }[];
  onChange: (value: Value) => void;
}

/** The platform's own picker (a wheel, a dialog, a select) behind a face of ours. */
export function ChoiceField<Value extends string>({
  label,
  value,
  choices,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  const { t } = useStrings(scheduleStrings);
  const chosen = choices.find((choice) => choice.value === value)?.label;
  const named = { accessibilityLabel: label, accessibilityValue: { text: chosen } };
  return (
    <View>
      <View aria-hidden style={styles.face}>
        <AppText numberOfLines={1} style={styles.chosen}>
          {chosen}
        </AppText>
        <Icon name="chevron-down" size={18} color={colors.muted} />
      </View>
      <View style={StyleSheet.absoluteFill}>
        <PickerSelect
          items={choices}
          value={value}
          placeholder={{}}
          // It also calls this when `value` or `items` change, and Android does on mounting.
          onValueChange={(picked: Value) => picked !== value && onChange(picked)}
          doneText={t('pickerDone')}
          fixAndroidTouchableBug
          touchableWrapperProps={named}
          pickerProps={{
            accessibilityLabel: label,
            prompt: label,
            itemStyle: { color: colors.ink },
          }}
          style={pickerLook}
        >
          <View style={styles.target} />
        </PickerSelect>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { ...fieldBox, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  chosen: { ...fieldText, flex: 1 },
  target: { height: fieldBox.minHeight },
});

const pickerLook = {
  inputWeb: { ...fieldText, height: fieldBox.minHeight, opacity: 0 },
  chevronContainer: { opacity: 0 },
  done: { color: colors.ink },
  modalViewBottom: { backgroundColor: colors.field },
} as const;
