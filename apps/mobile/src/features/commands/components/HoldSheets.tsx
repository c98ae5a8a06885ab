import { displayNameOf, type Machine } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { Banner, ConfirmSheet } from '@/shared/components';
import { useCanSwitch } from '@/stores/fleet';
import { holdStrings } from '../hold-strings';
import { useSaveHold, useSleepSpan } from '../hooks/use-hold';
import { obstacleTo } from '../rules/orders';
import { SleepSpanField } from './SleepSpanField';

interface HoldSheetProps {
  machine: Machine;
  onClose: () => void;
}

function OfflineNote({ machine }: { machine: Machine }): ReactElement | null {
  const { t } = useStrings(holdStrings);
  if (machine.status !== 'offline') return null;
  return <Banner tone="neutral" message={t('sleepsOnReturn', { count: 1 })} />;
}

export function KeepAsleepSheet({ machine, onClose }: HoldSheetProps): ReactElement {
  const { t } = useStrings(holdStrings);
  const canSwitch = useCanSwitch();
  const saveHold = useSaveHold(machine.id);
  const span = useSleepSpan([machine]);
  return (
    <ConfirmSheet
      title={t('keepAsleepTitle', { name: displayNameOf(machine) })}
      confirmLabel={t('keepAsleep')}
      disabled={!canSwitch || !span.hold || span.heldLongerCount > 0}
      onConfirm={() => span.hold && saveHold(span.hold)}
      onClose={onClose}
    >
      <SleepSpanField span={span} />
      <OfflineNote machine={machine} />
    </ConfirmSheet>
  );
}

export function RepairSheet({ machine, onClose }: HoldSheetProps): ReactElement {
  const { t } = useStrings(holdStrings);
  const canSwitch = useCanSwitch();
  const saveHold = useSaveHold(machine.id);
  const hibernates = obstacleTo(machine, 'setMode') === null;
  return (
    <ConfirmSheet
      title={t('repairTitle', { name: displayNameOf(machine) })}
      message={`${t(hibernates ? 'repairHibernates' : 'repairCannotHibernate')} ${t('repairAdvice')}`}
      confirmLabel={t('startRepair')}
      disabled={!canSwitch}
      onConfirm={() => saveHold({ reason: 'repair', until: null })}
      onClose={onClose}
    >
      {hibernates && <OfflineNote machine={machine} />}
    </ConfirmSheet>
  );
}

export function EndHoldSheet({ machine, onClose }: HoldSheetProps): ReactElement {
  const { t } = useStrings(holdStrings);
  const canSwitch = useCanSwitch();
  const saveHold = useSaveHold(machine.id);
  const ending = machine.hold?.reason === 'repair' ? 'endRepair' : 'endHold';
  return (
    <ConfirmSheet
      title={t(`${ending}Title`)}
      message={t('endMessage')}
      confirmLabel={t(ending)}
      disabled={!canSwitch}
      onConfirm={() => saveHold(null)}
      onClose={onClose}
    />
  );
}
