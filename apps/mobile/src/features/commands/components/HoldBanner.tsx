import type { Machine } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { Banner } from '@/shared/components';
import { holdStrings } from '../hold-strings';
import { holdLooks, wordHold } from '../rules/holds';

/** Goes above the power button, whose one tap ends the hold. */
export function HoldBanner({ machine: { hold } }: { machine: Machine }): ReactElement | null {
  const { t, locale } = useStrings(holdStrings);
  if (!hold) return null;
  const message = `${wordHold(hold, locale)}. ${t(`${hold.reason}Advice`)}`;
  return <Banner {...holdLooks[hold.reason]} message={message} />;
}
