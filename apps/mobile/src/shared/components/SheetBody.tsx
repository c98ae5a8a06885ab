import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/lib/theme';

/** Below the field, for its error. */
const ROOM_BELOW = 2 * space.edge;

/** A sheet's scrolling content. When the keyboard shrinks it, the focused field stays in view. */
export function SheetBody({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const shownHeight = useRef(0);

  // Android's scroll view and browsers do this by themselves.
  const revealFocused = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const shrank = layout.height < shownHeight.current;
    shownHeight.current = layout.height;
    if (Platform.OS !== 'ios' || !shrank || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = top + height + ROOM_BELOW - layout.height;
        if (y > 0) scroller.current?.scrollTo({ y, animated: false });
      },
    );
  };

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={revealFocused}>
      <View
        ref={content}
        collapsable={false}
        style={[styles.content, { paddingBottom: insets.bottom + space.edge }]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingHorizontal: space.edge, paddingTop: space.sm },
});
