import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { disabledLook, pressedLook, sizes } from '@/lib/theme';

interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: a thumb-sized target with a pressed and a disabled look. */
export function Tappable({ style, role = 'button', ...props }: TappableProps): ReactElement {
  const dimmed = props.disabled && !props['aria-busy'];
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedLook,
        dimmed && disabledLook,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ target: { minHeight: sizes.target, minWidth: sizes.target } });
