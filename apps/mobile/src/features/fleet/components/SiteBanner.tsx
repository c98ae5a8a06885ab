import { MINUTE } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { Banner } from '@/shared/components';
import { useServerNow } from '@/shared/hooks/use-server-now';
import type { FleetSite } from '../hooks/use-sites';
import { clockOrDate } from '../rules/figures';
import { siteStrings } from '../site-strings';

/** Says whether the relay or its miners are silent. Nothing for a site that is heard from. */
export function SiteBanner({ site }: { site: FleetSite }): ReactElement | null {
  const { t, format } = useStrings(siteStrings);
  const now = useServerNow(MINUTE);
  const { silence, name, lastContactAt, boundCount } = site;
  if (!silence) return null;
  const message =
    silence === 'agentSilent' && lastContactAt
      ? t('agentSilentSince', { name, when: clockOrDate(lastContactAt, now, format) })
      : t(silence, { name, machines: format.number(boundCount) });
  return (
    <Banner icon={silence === 'agentSilent' ? 'cloud-offline' : 'flash-off'} message={message} />
  );
}
