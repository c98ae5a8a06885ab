import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { useOnline } from '@/stores/connectivity';
import { Banner } from './Banner';

/** Says why a screen's controls are disabled. */
export function OfflineNotice(): ReactElement | null {
  const { t } = useStrings(commonStrings);
  if (useOnline()) return null;
  return <Banner tone="neutral" icon="cloud-offline" message={t('readOnlyOffline')} />;
}
