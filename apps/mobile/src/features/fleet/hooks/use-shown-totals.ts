import { totalsOf, type Totals } from '@rigdeck/contract';
import { useStrings } from '@/lib/i18n';
import { useFleet } from '@/stores/fleet';
import { fleetStrings } from '../strings';
import type { FleetListState } from './use-fleet-list';
import { useAssumedMaxTempC } from './use-temp-limit';

export interface ShownTotals extends Omit<Totals, 'activeAlertCount'> {
  /** Says whose hashrate it is. */
  caption: string;
  isLive: boolean;
}

/** The totals of what the list shows. The whole fleet's are the server's, since a saved list may be partial. */
export function useShownTotals({ matching, site, isFiltered }: FleetListState): ShownTotals {
  const { t, format } = useStrings(fleetStrings);
  const maxTempC = useAssumedMaxTempC();
  const isLive = useFleet((fleet) => fleet.confirmed);
  const whole = useFleet((fleet) => (site || isFiltered ? null : fleet.totals));
  const machines = useFleet((fleet) => (site || isFiltered ? fleet.machines : null));
  const totals =
    whole ??
    totalsOf(
      matching.map((id) => machines?.get(id)).filter((machine) => machine !== undefined),
      maxTempC,
    );
  const count = matching.length;
  const own = isFiltered
    ? t('hashrateOfMatches', { count, shown: format.number(count) })
    : t(site ? 'siteHashrate' : 'totalHashrate');
  return { ...totals, isLive, caption: isLive ? own : t('lastTotalHashrate') };
}
