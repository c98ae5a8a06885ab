import { ACK_WINDOW_MS, displayNameOf, goesInWaves, GRACE_MS, type Order } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { batchStrings } from '../batch-strings';
import { holdStrings } from '../hold-strings';
import { reasonStrings } from '../reason-strings';
import type { Forecast } from '../rules/forecast';
import { MachineNames } from './MachineNames';

interface ForecastGroupsProps {
  order: Order;
  forecast: Forecast;
  /** The machines will be held. */
  holding: boolean;
}

/** Names the machines, by how each will fare. */
export function ForecastGroups({ order, forecast, holding }: ForecastGroupsProps): ReactElement {
  const { t, locale, format } = useStrings(batchStrings);
  const { changing, unchanged, offline, unable } = forecast;
  const wait = format.duration(goesInWaves(order) ? GRACE_MS : ACK_WINDOW_MS);
  return (
    <>
      <MachineNames
        tone="good"
        title={t('readyGroup', { count: changing.length })}
        names={changing.map(displayNameOf)}
      />
      <MachineNames
        tone="neutral"
        title={t('unchangedGroup', { count: unchanged.length })}
        names={unchanged.map(displayNameOf)}
      />
      <MachineNames
        tone="neutral"
        title={t('offlineGroup', { count: offline.length })}
        names={offline.map(displayNameOf)}
        reason={
          holding
            ? holdStrings[locale]('sleepsOnReturn', { count: offline.length })
            : t('offlineWaits', { wait })
        }
      />
      {[...unable].map(([obstacle, group]) => (
        <MachineNames
          key={obstacle}
          tone="warning"
          title={t('unableGroup', { count: group.length })}
          names={group.map(displayNameOf)}
          reason={reasonStrings[locale](obstacle)}
        />
      ))}
    </>
  );
}
