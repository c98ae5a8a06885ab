import type { ReactElement, ReactNode, RefObject } from 'react';
import { Modal, StyleSheet, View, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { colors, columnLook, radius, space } from '@/lib/theme';
import { AppText } from './AppText';
import { RoundButton } from './Button';
import { SheetBody } from './SheetBody';

interface SheetFrameProps {
  title: string;
  onClose: () => void;
  /** Drawn over the whole window. */
  above?: ReactNode;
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

/** The window and panel of an open sheet. Features use `Sheet`. */
export function SheetFrame({
  title,
  onClose,
  above,
  firstInput,
  children,
}: SheetFrameProps): ReactElement {
  const { t } = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  return (
    // The modal itself is not animated: iOS drops one that opens while another is still closing.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      onShow={() => setTimeout(() => firstInput?.current?.focus(), rise.animationDuration)}
    >
      <View style={styles.scrim} />
      <KeyboardAvoidingView behavior="padding" style={styles.window}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[styles.outside, { minHeight: insets.top + space.xl }]}
        />
        <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, !still && rise]}>
          <View style={styles.head}>
            <AppText variant="section" style={styles.title}>
              {title}
            </AppText>
            <RoundButton variant="plain" icon="close" label={t('close')} onPress={onClose} />
          </View>
          <SheetBody>{children}</SheetBody>
        </Animated.View>
      </KeyboardAvoidingView>
      {above}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  window: { flex: 1 },
  outside: { flex: 1 },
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
