import {
  NavigationContext,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { DiscardAnswers, Sheet } from './Sheet';

interface LeaveGuardProps {
  dirty: boolean;
  /** Given while the screen has an earlier step, which Back then leads to. */
  onStepBack?: () => void;
}

const GOING_BACK = ['GO_BACK', 'POP'];
/** How a screen moves on by itself once its job is done. */
const MOVING_ON = ['REPLACE', 'POP_TO'];

/** Asks before its screen is left with unsaved changes. */
export function LeaveGuard({ dirty, onStepBack }: LeaveGuardProps): ReactElement | null {
  const { t } = useStrings(commonStrings);
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(dirty || onStepBack !== undefined, ({ data: { action } }) => {
    if (onStepBack && GOING_BACK.includes(action.type)) onStepBack();
    else if (dirty && !MOVING_ON.includes(action.type)) setHeld(action);
    else navigation.dispatch(action);
  });
  if (!held) return null;
  const stay = (): void => setHeld(null);
  const leave = (): void => {
    stay();
    navigation.dispatch(held);
  };
  return (
    // It belongs to no screen, since it must also ask while its own is under another.
    <NavigationContext value={undefined}>
      <Sheet title={t('discardTitle')} onClose={stay}>
        <DiscardAnswers onKeep={stay} onDiscard={leave} />
      </Sheet>
    </NavigationContext>
  );
}
