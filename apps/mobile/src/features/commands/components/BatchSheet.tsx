import {
  ACK_WINDOW_MS,
  goesInWaves,
  GRACE_MS,
  type Order,
  type PoolProfile,
} from '@rigdeck/contract';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { ConfirmSheet } from '@/shared/components';
import { useCanSwitch, useFleet } from '@/stores/fleet';
import { batchStrings } from '../batch-strings';
import { reasonStrings } from '../reason-strings';
import { forecastOf } from '../rules/forecast';
import { nameOfOrder } from '../rules/orders';
import { startBatch } from '../services/batches';
import { commandStrings } from '../strings';
import { ForecastCard } from './ForecastCard';
import { MachineNames } from './MachineNames';
import { PoolLines } from './PoolLines';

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
  const { t, locale, format } = useStrings(batchStrings);
  const canSwitch = useCanSwitch();
  const fleet = useFleet((state) => state.machines);
  // Fixed while the sheet is open, so that confirming again after a lost reply is the same batch.
  const [batch] = useState(() => ({ id: randomUUID(), machineIds }));
  const machines = batch.machineIds.flatMap((id) => fleet.get(id) ?? []);
  const forecast = forecastOf(machines, order, profile?.pools);
  const { ready, offline, unable } = forecast;
  const name = nameOfOrder(order);
  return (
    <ConfirmSheet
      title={t(`${name}Title`, { count: batch.machineIds.length })}
      confirmLabel={
        profile ? t('applyProfile', { label: profile.label }) : commandStrings[locale](name)
      }
      disabled={!canSwitch || ready.length + offline.length === 0}
      onConfirm={() =>
        startBatch(batch.id, batch.machineIds, order).then(() => onStarted(batch.id))
      }
      onClose={onClose}
    >
      {profile && <PoolLines pools={profile.pools} />}
      <ForecastCard order={order} forecast={forecast} />
      {ready.length > 0 && (
        <MachineNames
          tone="good"
          title={t('readyGroup', { count: ready.length })}
          names={ready.map((machine) => machine.name)}
        />
      )}
      {offline.length > 0 && (
        <MachineNames
          tone="neutral"
          title={t('offlineGroup', { count: offline.length })}
          names={offline.map((machine) => machine.name)}
          reason={t('offlineWaits', {
            wait: format.duration(goesInWaves(order) ? GRACE_MS : ACK_WINDOW_MS),
          })}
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
