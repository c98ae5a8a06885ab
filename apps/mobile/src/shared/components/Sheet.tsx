import { useState, type ComponentProps, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { space } from '@/lib/theme';
import { Button } from './Button';
import { OverlayOutlet } from './Overlays';
import { SheetFrame } from './SheetFrame';

interface SheetProps extends Omit<ComponentProps<typeof SheetFrame>, 'above'> {
  /** Holds typed text, so closing asks first. */
  dirty?: boolean;
}

export function DiscardAnswers({
  onKeep,
  onDiscard,
}: Record<'onKeep' | 'onDiscard', () => void>): ReactElement {
  const { t } = useStrings(commonStrings);
  return (
    <View style={styles.answers}>
      <Button label={t('keepEditing')} onPress={onKeep} />
      <Button variant="danger" label={t('discard')} onPress={onDiscard} />
    </View>
  );
}

/** Open for as long as it is mounted. A sheet that opens above this one must be its child. */
export function Sheet({ title, onClose, dirty, firstInput, children }: SheetProps): ReactElement {
  const { t } = useStrings(commonStrings);
  const [asking, setAsking] = useState(false);
  const requestClose = (): void => {
    if (!dirty) return onClose();
    Keyboard.dismiss();
    setAsking(!asking);
  };
  return (
    <SheetFrame
      title={asking ? t('discardTitle') : title}
      onClose={requestClose}
      firstInput={firstInput}
      above={<OverlayOutlet />}
    >
      <View style={asking ? styles.hidden : styles.content}>{children}</View>
      {asking && <DiscardAnswers onKeep={() => setAsking(false)} onDiscard={onClose} />}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg },
  answers: { gap: space.sm },
  hidden: { display: 'none' },
});
