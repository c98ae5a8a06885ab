import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type AccessibilityProps } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { colors, space } from '@/lib/theme';
import { AppText, GroupRow, Icon, Sheet, Tappable } from '@/shared/components';
import { fieldBox, fieldText } from './field-look';

interface ChoiceFieldProps<Value extends string> {
  /** Read out, not shown. */
  label: string;
  value: Value;
  choices: { value: Value; label: string }[];
  onChange: (value: Value) => void;
}

type TargetProps<Value extends string> = ChoiceFieldProps<Value> & { named: AccessibilityProps };

/** The platform's own dialog or select. */
function PickerTarget<Value extends string>({
  label,
  value,
  choices,
  onChange,
  named,
}: TargetProps<Value>): ReactElement {
  return (
    <PickerSelect
      items={choices}
      value={value}
      placeholder={{}}
      // It also calls this when `value` or `items` change, and Android does on mounting.
      onValueChange={(picked: Value) => picked !== value && onChange(picked)}
      fixAndroidTouchableBug
      touchableWrapperProps={named}
      pickerProps={{ accessibilityLabel: label, prompt: label }}
      style={pickerLook}
    >
      <View style={styles.target} />
    </PickerSelect>
  );
}

/** For iOS, where the picker would open a native Modal of its own above the sheet host's. */
function SheetTarget<Value extends string>({
  label,
  value,
  choices,
  onChange,
  named,
}: TargetProps<Value>): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const choose = (picked: Value): void => {
    onChange(picked);
    setChoosing(false);
  };
  return (
    <>
      <Tappable {...named} onPress={() => setChoosing(true)} style={styles.target} />
      {choosing && (
        <Sheet title={label} onClose={() => setChoosing(false)}>
          <View>
            {choices.map((choice) => (
              <GroupRow
                key={choice.value}
                title={choice.label}
                trailing={choice.value === value && <Icon name="checkmark" />}
                onPress={() => choose(choice.value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

/** A face of ours, under an unseen target that offers the choices. */
export function ChoiceField<Value extends string>(field: ChoiceFieldProps<Value>): ReactElement {
  const chosen = field.choices.find(({ value }) => value === field.value)?.label;
  const named = { accessibilityLabel: field.label, accessibilityValue: { text: chosen } };
  const Target = Platform.OS === 'ios' ? SheetTarget : PickerTarget;
  return (
    <View>
      <View aria-hidden style={styles.face}>
        <AppText numberOfLines={1} style={styles.chosen}>
          {chosen}
        </AppText>
        <Icon name="chevron-down" size={18} color={colors.muted} />
      </View>
      <View style={StyleSheet.absoluteFill}>
        <Target {...field} named={named} />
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
} as const;
