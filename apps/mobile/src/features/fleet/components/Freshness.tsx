import { MINUTE } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { describeError } from '@/lib/api-error';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { Banner, TabTitle } from '@/shared/components';
import { useServerNow } from '@/shared/hooks/use-server-now';
import { useOnline } from '@/stores/connectivity';
import { fleetSize, useFleet } from '@/stores/fleet';
import { clockOrDate } from '../rules/figures';
import { fleetStrings } from '../strings';

/** When a picture that is not live was last true. Null for a live one, and with none. */
function useStaleSince(): string | null {
  const { format } = useStrings(fleetStrings);
  const now = useServerNow(MINUTE) - useFleet((fleet) => fleet.clockOffsetMs);
  const since = useFleet((fleet) => (fleet.confirmed ? null : fleet.lastUpdatedAt));
  return since === null ? null : clockOrDate(since, now, format);
}

/** A short wait for the server shows in the subtitle, so that no banner shifts the page. */
export function FleetTitle({ action }: { action: ReactElement | false }): ReactElement {
  const { t, locale } = useStrings(fleetStrings);
  const when = useStaleSince();
  const online = useOnline();
  const failed = useFleet((fleet) => fleet.failure !== null);
  const live = useFleet((fleet) => fleet.confirmed) && online;
  const waiting = when !== null && online && !failed;
  const subtitle = waiting ? t('updating', { when }) : t(live ? 'live' : 'notLive');
  return <TabTitle title={commonStrings[locale]('fleet')} subtitle={subtitle} action={action} />;
}

export function StaleBanner({ whileUpdating = false }): ReactElement | null {
  const { t, locale } = useStrings(fleetStrings);
  const when = useStaleSince();
  const online = useOnline();
  const failure = useFleet((fleet) => fleet.failure);
  const saved = useFleet((fleet) => fleet.machines.size);
  const total = useFleet((fleet) => (fleet.totals ? fleetSize(fleet.totals) : 0));
  if (when === null || (online && !failure && !whileUpdating)) return null;
  const state = !online
    ? t('lastUpdated', { when })
    : failure
      ? t('refreshFailed', { when, reason: describeError(failure, locale) })
      : t('updating', { when });
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      message={saved < total ? `${state} ${t('partlySaved', { saved, total })}` : state}
    />
  );
}
