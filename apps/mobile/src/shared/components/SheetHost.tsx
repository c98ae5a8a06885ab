import { useId, useLayoutEffect, useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, space } from '@/lib/theme';
import { SheetPanel, type SheetContent } from './SheetPanel';
import { Toast } from './Toast';

type OpenSheets = ReadonlyMap<string, SheetContent>;

/** In the order in which they were opened. */
const useOpenSheets = create<{ sheets: OpenSheets }>(() => ({ sheets: new Map() }));

/** Has the host show this sheet for as long as it is mounted. */
export function HostedSheet(content: SheetContent): null {
  const id = useId();
  useLayoutEffect(() => {
    useOpenSheets.setState(({ sheets }) => ({ sheets: new Map(sheets).set(id, content) }));
  }, [id, content]);
  useLayoutEffect(
    () => () =>
      useOpenSheets.setState(({ sheets }) => ({
        sheets: new Map([...sheets].filter(([other]) => other !== id)),
      })),
    [id],
  );
  return null;
}

function SheetWindow({ sheets, top }: { sheets: OpenSheets; top: SheetContent }): ReactElement {
  const insets = useSafeAreaInsets();
  const [windowUp, setWindowUp] = useState(false);
  return (
    // The modal itself is not animated: iOS drops one that opens while another is still closing.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={top.title}
      onRequestClose={top.onClose}
      onShow={() => setWindowUp(true)}
    >
      <View style={styles.scrim} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={top.onClose}
          style={[styles.fill, { minHeight: insets.top + space.xl }]}
        />
        {[...sheets].map(([id, sheet]) => (
          <SheetPanel key={id} {...sheet} onTop={sheet === top} windowUp={windowUp} />
        ))}
      </KeyboardAvoidingView>
      <Toast />
    </Modal>
  );
}

/**
 * The app's only native Modal, since iOS can freeze when two of them overlap. It shows the newest
 * sheet and keeps the others as they are. The toast is drawn above whatever is on top.
 */
export function SheetHost(): ReactElement {
  const { sheets } = useOpenSheets();
  const top = [...sheets.values()].at(-1);
  return top ? <SheetWindow sheets={sheets} top={top} /> : <Toast />;
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  fill: { flex: 1 },
});
