import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, shadows, sizes, space, tones } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger' | 'plain';
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const color = variant === 'danger' ? colors.danger : colors.ink;
  const small = compact || variant === 'plain';
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, !small && styles.large, styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} size={small ? 18 : 20} />
      )}
      <AppText
        variant={small ? 'strong' : 'heading'}
        color={color}
        centered
        style={[styles.label, variant === 'plain' && styles.link]}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

interface RoundButtonProps {
  icon: IconName;
  /** Read out, not shown. */
  label: string;
  onPress: () => void;
  variant?: 'card' | 'primary' | 'plain';
  size?: number;
  busy?: boolean;
  disabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'card',
  size = sizes.target,
  busy,
  disabled,
}: RoundButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.round, variant !== 'plain' && styles[variant], { width: size, height: size }]}
    >
      {busy ? (
        <ActivityIndicator color={colors.ink} aria-hidden />
      ) : (
        <Icon name={icon} size={Math.round(size / 2)} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  large: { minHeight: sizes.control, paddingHorizontal: space.xl },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  primary: { backgroundColor: colors.accent, boxShadow: shadows.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.hairline },
  danger: { backgroundColor: tones.danger.fill },
  plain: { paddingHorizontal: space.sm },
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    boxShadow: shadows.card,
  },
  label: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
