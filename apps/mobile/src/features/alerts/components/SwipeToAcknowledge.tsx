import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useStrings } from '@/lib/i18n';
import { radius, space, tones } from '@/lib/theme';
import { AppText, Icon } from '@/shared/components';
import { alertStrings } from '../strings';

interface SwipeProps {
  rowKey: string;
  enabled: boolean;
  onSwipe: () => void;
  onMoving: (moving: boolean) => void;
  children: ReactNode;
}

export function SwipeToAcknowledge({
  rowKey,
  enabled,
  onSwipe,
  onMoving,
  children,
}: SwipeProps): ReactElement {
  const { t } = useStrings(alertStrings);
  const row = useRef<SwipeableMethods>(null);
  const draggedKey = useRef<string>(null);

  // The list hands a row to another alert, even under a finger. That one was not swiped.
  useEffect(() => row.current?.reset(), [rowKey]);
  const grab = (): void => {
    draggedKey.current = rowKey;
    onMoving(true);
  };
  const release = (): void => {
    if (draggedKey.current === rowKey) onSwipe();
    row.current?.close();
  };

  const behind = (): ReactElement => (
    <View style={styles.behind} aria-hidden>
      <Icon name="checkmark-circle" size={24} color={tones.good.text} />
      <AppText variant="label" centered color={tones.good.text}>
        {t('acknowledge')}
      </AppText>
    </View>
  );

  return (
    <Swipeable
      ref={row}
      enabled={enabled}
      containerStyle={styles.lane}
      renderLeftActions={behind}
      renderRightActions={behind}
      onSwipeableOpenStartDrag={grab}
      onSwipeableClose={() => onMoving(false)}
      onSwipeableWillOpen={release}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // Visible, or the card's shadow would be cut off.
  lane: { overflow: 'visible', marginBottom: space.md },
  behind: {
    width: 120,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: tones.good.fill,
  },
});
