import {
  displayNameOf,
  orderSchema,
  setsMode,
  type HoldRequest,
  type Order,
  type PoolProfile,
} from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { ConfirmSheet, OnOffRow, RequestFailure } from '@/shared/components';
import { useCanSwitch, useMachines } from '@/stores/fleet';
import { batchStrings } from '../batch-strings';
import { useNewBatch } from '../hooks/use-batches';
import { useSleepSpan } from '../hooks/use-hold';
import { useProfileToApply } from '../hooks/use-profile-to-apply';
import { useWakeConsents } from '../hooks/use-wake-consents';
import { forecastOf } from '../rules/forecast';
import { nameOfOrder } from '../rules/orders';
import { commandStrings } from '../strings';
import { ForecastCard } from './ForecastCard';
import { ForecastGroups } from './ForecastGroups';
import { MachineNames } from './MachineNames';
import { PoolLines } from './PoolLines';
import { SleepSpanField } from './SleepSpanField';

interface BatchSheetProps {
  order: Order;
  machineIds: string[];
  /** For setPools, when the profile is at hand. */
  profile?: PoolProfile;
  /** For a hibernate that is tried again. Without it, the sheet asks for how long. */
  earlierHold?: HoldRequest | null;
  onStarted: (batchId: string) => void;
  onClose: () => void;
}

/** Says what an order will do to many machines, and sends it once that is confirmed. */
export function BatchSheet({
  order,
  machineIds: givenIds,
  profile: knownProfile,
  earlierHold,
  onStarted,
  onClose,
}: BatchSheetProps): ReactElement {
  const { t, locale } = useStrings(batchStrings);
  const canSwitch = useCanSwitch();
  const { start } = useNewBatch();
  const [machineIds] = useState(givenIds);
  const machines = useMachines(machineIds);
  const { profile, unconfirmed, error } = useProfileToApply(knownProfile);

  const span = useSleepSpan(machines);
  const asksHowLong = setsMode(order, 'hibernating') && earlierHold === undefined;
  const hold = asksHowLong ? span.hold : (earlierHold ?? null);
  const heldGroups = useWakeConsents(setsMode(order, 'running') ? machines : []);
  const consents = Object.fromEntries(heldGroups.map(({ consent, given }) => [consent, given]));

  const forecast = forecastOf(machines, order, { ...consents, pools: profile?.pools });
  const reachedCount =
    forecast.changing.length + forecast.unchanged.length + forecast.offline.length;
  const name = nameOfOrder(order);
  return (
    <ConfirmSheet
      title={t(`${name}Title`, { count: machineIds.length })}
      confirmLabel={
        profile ? t('applyProfile', { label: profile.label }) : commandStrings[locale](name)
      }
      disabled={!canSwitch || unconfirmed || reachedCount === 0 || hold === undefined}
      onConfirm={() => {
        span.pinEnd();
        return start({ machineIds, ...orderSchema.parse(order), hold, ...consents }).then(
          onStarted,
        );
      }}
      onClose={onClose}
    >
      <RequestFailure error={error} />
      {profile && <PoolLines pools={profile.pools} />}
      <ForecastCard order={order} forecast={forecast} selectedCount={machineIds.length} />
      {asksHowLong && <SleepSpanField optional span={span} />}
      {heldGroups.map(({ consent, machines: held, given, give }) => (
        <MachineNames
          key={consent}
          tone={consent === 'endHold' ? 'danger' : 'info'}
          title={t(`${consent}Group`, { count: held.length })}
          names={held.map(displayNameOf)}
        >
          <OnOffRow title={t(consent)} value={given} onChange={give} />
        </MachineNames>
      ))}
      <ForecastGroups order={order} forecast={forecast} holding={hold !== null} />
    </ConfirmSheet>
  );
}
