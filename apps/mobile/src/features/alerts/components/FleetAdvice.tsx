import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LearnedAccountsBanner } from '@/features/pools/components/LearnedAccountsBanner';
import { useLearnedAccounts } from '@/features/pools/hooks/use-trusted-pools';
import { useStrings } from '@/lib/i18n';
import { Banner } from '@/shared/components';
import { destinationStrings } from '../destination-strings';
import { useClosedAppWarning } from '../hooks/use-closed-app-reach';

/** What Fleet says once, so that alerts can be relied on. One at a time, to keep the list in sight. */
export function FleetAdvice(): ReactElement | null {
  const { t } = useStrings(destinationStrings);
  const navigation = useNavigation();
  const { accounts } = useLearnedAccounts();
  const { isDue, markSeen } = useClosedAppWarning();
  if (accounts.length > 0) return <LearnedAccountsBanner />;
  if (!isDue) return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      message={t('closedAppWarning')}
      action={{ label: t('setUp'), onPress: () => navigation.navigate('AlertSettings') }}
      dismissal={{ label: t('notNow'), onPress: markSeen }}
    />
  );
}
