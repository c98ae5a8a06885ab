import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { space } from '@/lib/theme';
import { useInFront } from '../hooks/use-in-front';
import { Button } from './Button';
import { HostedSheet } from './SheetHost';
import type { SheetContent } from './SheetPanel';

interface SheetProps extends SheetContent {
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

/** Shown while it is mounted and its screen is in front. A later one takes its place until it closes. */
export function Sheet({
  title,
  onClose,
  dirty,
  firstInput,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useStrings(commonStrings);
  const [asking, setAsking] = useState(false);
  const requestClose = (): void => {
    if (!dirty) return onClose();
    Keyboard.dismiss();
    setAsking(!asking);
  };
  // The host is outside the screen, so the content takes the screen's navigation along.
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  // A tapped notification can put another machine's page on top, which this sheet is not about.
  if (!useInFront()) return null;
  return (
    <HostedSheet
      title={asking ? t('discardTitle') : title}
      onClose={requestClose}
      firstInput={firstInput}
    >
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View style={asking ? styles.hidden : styles.content}>{children}</View>
          {asking && <DiscardAnswers onKeep={() => setAsking(false)} onDiscard={onClose} />}
        </NavigationRouteContext>
      </NavigationContext>
    </HostedSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg },
  answers: { gap: space.sm },
  hidden: { display: 'none' },
});
