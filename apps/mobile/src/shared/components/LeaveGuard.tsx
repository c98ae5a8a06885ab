import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Asks before its screen is left with unsaved changes. */
export function LeaveGuard({ dirty }: { dirty: boolean }): ReactElement | null {
  const { t } = useStrings(commonStrings);
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(dirty, ({ data }) => setHeld(data.action));
  if (!held) return null;
  const stay = (): void => setHeld(null);
  const leave = (): void => {
    stay();
    navigation.dispatch(held);
  };
  return (
    <Sheet title={t('discardTitle')} onClose={stay}>
      <Button label={t('keepEditing')} onPress={stay} />
      <Button variant="danger" label={t('discard')} onPress={leave} />
    </Sheet>
  );
}
