import { useState, type ReactElement, type ReactNode, type Ref, type RefObject } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { colors, fonts, radius, sizes, space } from '@/lib/theme';
import { useEcho } from '../hooks/use-echo';
import { AppText } from './AppText';
import { RoundButton } from './Button';
import { Icon, type IconName } from './Icon';

const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

/** The keypad and the autofill hints for each kind of text. */
const kinds = {
  text: {},
  verbatim,
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email', textContentType: 'username' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
  capitals: { ...verbatim, autoCapitalize: 'characters', autoComplete: 'off' },
  url: { ...verbatim, inputMode: 'url' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  search: { ...verbatim, inputMode: 'search', returnKeyType: 'search' },
} as const satisfies Record<string, TextInputProps>;

interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label is only read out, as for a search box. */
  hideLabel?: boolean;
  kind?: keyof typeof kinds;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** A unit or a button, inside the field at its end. */
  trailing?: ReactNode;
  /** The field that the return key leads to. */
  next?: RefObject<TextInput | null>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  kind = 'text',
  error,
  hint,
  icon,
  trailing,
  next,
  style,
  onFocus,
  onBlur,
  value,
  onChangeText,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useStrings(commonStrings);
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const [text, echo] = useEcho(value);
  const secret = kind === 'password' || kind === 'newPassword';
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <AppText variant="strong" aria-hidden style={styles.inset}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          kind === 'search' && styles.search,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color={colors.muted} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          secureTextEntry={secret && !revealed}
          {...kinds[kind]}
          {...(next && { returnKeyType: 'next', submitBehavior: 'submit' })}
          onSubmitEditing={() => next?.current?.focus()}
          {...input}
          value={text}
          onChangeText={(typed) => {
            echo(typed);
            onChangeText?.(typed);
          }}
          style={[styles.input, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
        {secret && (
          <RoundButton
            variant="plain"
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {error ? (
        <FieldProblem message={error} />
      ) : hint ? (
        <AppText variant="caption" muted style={styles.inset}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** The error under an input. */
export function FieldProblem({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <AppText
      role="alert"
      aria-live="polite"
      variant="label"
      color={colors.danger}
      style={styles.inset}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm - 2 },
  inset: { paddingHorizontal: space.xs },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.edge,
    paddingRight: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.field,
  },
  search: { minHeight: sizes.target, paddingLeft: space.lg, backgroundColor: colors.card },
  focused: { borderColor: colors.ink, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fonts.medium,
    // Below 16, a phone's browser zooms in on the focused field.
    fontSize: 16,
    color: colors.ink,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
