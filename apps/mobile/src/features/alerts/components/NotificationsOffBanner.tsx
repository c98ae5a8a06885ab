import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { Banner } from '@/shared/components';
import { turnOnNotifications, usePermission } from '../services/permission';
import { alertStrings } from '../strings';

export function NotificationsOffBanner(): ReactElement | null {
  const { t } = useStrings(alertStrings);
  const permission = usePermission();
  if (permission !== 'askable' && permission !== 'blocked') return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      message={t('notificationsOff')}
      action={{ label: t('turnOn'), onPress: () => void turnOnNotifications(permission) }}
    />
  );
}
