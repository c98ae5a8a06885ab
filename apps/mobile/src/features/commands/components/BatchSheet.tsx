import { goesInWaves, type Order, type PoolProfile } from '@rigdeck/contract';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { ConfirmSheet } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { useFleet } from '@/stores/fleet';
import { batchStrings } from '../batch-strings';
import { reasonStrings } from '../reason-strings';
import { forecastOf } from '../rules/forecast';
import { nameOfOrder } from '../rules/wording';
import { startBatch } from '../services/batches';
import { runningDraws } from '../services/running-draws';
import { commandStrings } from '../strings';
import { ForecastCard } from './ForecastCard';
import { MachineNames } from './MachineNames';

interface BatchSheetProps {
  order: Order;
  machineIds: string[];
  /** For setPools, when the profile is at hand. */
  profile?: PoolProfile;
  onStarted: (batchId: string) => void;
  onClose: () => void;
}

/** Says what an order will do to many machines, and sends it once that is confirmed. */
export function BatchSheet({
  order,
  machineIds,
  profile,
  onStarted,
  onClose,
}: BatchSheetProps): ReactElement {
  const { t, locale } = useStrings(batchStrings);
  const online = useOnline();
  const fleet = useFleet((state) => state.machines);
  // Fixed while the sheet is open, so that confirming again after a lost reply is the same batch.
  const [batch] = useState(() => ({ id: randomUUID(), machineIds }));
  const machines = batch.machineIds.flatMap((id) => fleet.get(id) ?? []);
  const forecast = forecastOf(machines, order, runningDraws, profile?.pools.length);
  const { ready, offline, unable } = forecast;
  const name = nameOfOrder(order);
  return (
    <ConfirmSheet
      title={t(`${name}Title`, { count: batch.machineIds.length })}
      confirmLabel={
        profile ? t('applyProfile', { label: profile.label }) : commandStrings[locale](name)
      }
      disabled={!online || ready.length + offline.length === 0}
      onConfirm={() =>
        startBatch(batch.id, batch.machineIds, order).then(() => onStarted(batch.id))
      }
      onClose={onClose}
    >
      <ForecastCard order={order} forecast={forecast} />
      {offline.length > 0 && (
        <MachineNames
          tone="neutral"
          title={t('offlineGroup', { count: offline.length })}
          names={offline.map((machine) => machine.name)}
          reason={t(goesInWaves(order) ? 'offlineWaitsLong' : 'offlineWaits')}
        />
      )}
      {[...unable].map(([obstacle, group]) => (
        <MachineNames
          key={obstacle}
          tone="warning"
          title={t('unableGroup', { count: group.length })}
          names={group.map((machine) => machine.name)}
          reason={reasonStrings[locale](obstacle)}
        />
      ))}
    </ConfirmSheet>
  );
}
