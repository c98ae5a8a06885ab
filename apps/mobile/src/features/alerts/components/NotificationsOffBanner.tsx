import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { Banner } from '@/shared/components';
import { useTurnOnNotifications } from '../hooks/use-permission';
import { alertStrings } from '../strings';

export function NotificationsOffBanner(): ReactElement | null {
  const { t } = useStrings(alertStrings);
  const turnOn = useTurnOnNotifications();
  if (!turnOn) return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      message={t('notificationsOff')}
      action={{ label: t('turnOn'), onPress: turnOn }}
    />
  );
}
