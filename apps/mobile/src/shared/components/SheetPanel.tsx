import { useEffect, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { colors, columnLook, radius, space } from '@/lib/theme';
import { AppText } from './AppText';
import { RoundButton } from './Button';
import { SheetBody } from './SheetBody';

export interface SheetContent {
  title: string;
  onClose: () => void;
  /** Focused once the sheet is up; `autoFocus` comes before the window that takes the keyboard. */
  firstInput?: RefObject<TextInput | null>;
  children: ReactNode;
}

const rise = {
  animationName: {
    from: { transform: [{ translateY: 80 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 180,
  animationTimingFunction: 'ease-out',
} as const;

/** One sheet inside the host's window. Features use `Sheet`. */
export function SheetPanel({
  title,
  onClose,
  firstInput,
  children,
  onTop,
  windowUp,
}: SheetContent & { onTop: boolean; windowUp: boolean }): ReactElement {
  const { t } = useStrings(commonStrings);
  const still = useReducedMotion();
  useEffect(() => {
    if (!windowUp) return;
    const timer = setTimeout(() => firstInput?.current?.focus(), rise.animationDuration);
    return () => clearTimeout(timer);
  }, [windowUp, firstInput]);
  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, !still && rise, !onTop && styles.hidden]}
    >
      <View style={styles.head}>
        <AppText variant="section" style={styles.title}>
          {title}
        </AppText>
        <RoundButton variant="plain" icon="close" label={t('close')} onPress={onClose} />
      </View>
      <SheetBody>{children}</SheetBody>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  panel: {
    ...columnLook,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.edge,
    paddingRight: space.sm,
    paddingTop: space.md,
  },
  title: { flex: 1 },
});
