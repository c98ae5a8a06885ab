import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, sizes, space } from '@/lib/theme';
import { AppText, FieldProblem } from '@/shared/components';
import { useEcho } from '@/shared/hooks/use-echo';
import { codeAfterEdit, DIGITS } from './code-edit';

interface CodeFieldProps {
  label: string;
  value: string;
  error: string | undefined;
  onChangeText: (code: string) => void;
  onSubmitEditing: () => void;
}

/** One real input lies over six drawn boxes, so that paste, autofill and screen readers work. */
export function CodeField({
  label,
  value,
  error,
  onChangeText,
  onSubmitEditing,
}: CodeFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const [shown, echo] = useEcho(value);
  // A refused code is taken off the screen, so that the next one cannot mix with it.
  const digits = error && shown === value && value.length === DIGITS ? '' : shown;
  const take = (text: string): void => {
    const code = codeAfterEdit(digits, text);
    echo(code);
    onChangeText(code);
  };
  return (
    <View style={styles.field}>
      <AppText variant="strong" aria-hidden style={styles.label}>
        {label}
      </AppText>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: DIGITS }, (_, place) => (
            <View
              key={place}
              style={[
                styles.box,
                focused && place === Math.min(digits.length, DIGITS - 1) && styles.next,
                Boolean(error) && styles.invalid,
              ]}
            >
              <AppText variant="figure" maxFontSizeMultiplier={1.6}>
                {digits[place]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={digits}
          onChangeText={take}
          onSubmitEditing={error ? undefined : onSubmitEditing}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldProblem message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm - 2 },
  label: { paddingHorizontal: space.xs },
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.cell,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.field,
  },
  next: { borderColor: colors.ink, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
  // iOS gives no touches to a view that is fully transparent, and Android offers no Paste
  // in a field with `caretHidden`.
  input: {
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
